jest.mock(
  "../../node_modules/expo-file-system/src/ExpoFileSystem",
  () => jest.requireActual("../fakeFiles.js").nativeFileSystem,
);
jest.mock(
  "../../node_modules/expo-sharing/build/SharingNativeModule",
  () => jest.requireActual("../fakeFiles.js").nativeSharing,
);
jest.mock(
  "../../node_modules/expo-document-picker/build/ExpoDocumentPicker",
  () => jest.requireActual("../fakeFiles.js").nativePicker,
);
