// The clipboard is the phone's, and outlives a launch. A test reads it with `getStringAsync` of expo-clipboard.
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async (text) => {
    globalThis.phoneClipboard = text;
    return true;
  }),
  getStringAsync: async () => globalThis.phoneClipboard ?? "",
}));
