// A test moves the phone with `getLocales.mockReturnValueOnce` and `getCalendars.mockReturnValue`. Both systems number
// the weekdays from 1 for Sunday.
jest.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2, SATURDAY: 7 },
  getLocales: jest.fn(() => [{ regionCode: "IE", languageTag: "en-IE" }]),
  getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
}));
