jest.mock("../../node_modules/expo-iap/build/ExpoIapModule", () => {
  const { nativeIap } = jest.requireActual("../fakeStore.js");
  return { __esModule: true, default: nativeIap, getNativeModule: () => nativeIap, NATIVE_ERROR_CODES: {} };
});
jest.mock(
  "../../node_modules/expo-secure-store/build/ExpoSecureStore",
  () => jest.requireActual("../fakeStore.js").nativeKeychain,
);
jest.mock(
  "../../node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule",
  () => jest.requireActual("../fakeStore.js").nativeNetInfo,
);
// Jest has no XMLHttpRequest, so requests go through axios's adapter for Node.
jest.mock("axios", () => jest.requireActual("../../node_modules/axios/dist/node/axios.cjs"));
