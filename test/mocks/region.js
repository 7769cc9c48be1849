// A test moves the phone with `getLocales.mockReturnValueOnce`.
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ regionCode: "IE" }]) }));
