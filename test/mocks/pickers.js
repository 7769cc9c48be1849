// Jest resolves a library's files as for iOS, so a fake Android phone would get the stubs that iOS gets.
jest.mock("@react-native-picker/picker/dist/commonjs/PickerAndroid", () =>
  jest.requireActual("@react-native-picker/picker/dist/commonjs/PickerAndroid.android.js"),
);
jest.mock("@react-native-community/datetimepicker/src/DateTimePickerAndroid", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
