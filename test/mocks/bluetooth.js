jest.mock("../../node_modules/react-native-ble-plx/src/BleModule", () => {
  const { nativeModule, EventEmitter } = jest.requireActual("../fakeBluetooth.js");
  return { BleModule: nativeModule, EventEmitter };
});
jest.mock("react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid", () => ({
  __esModule: true,
  default: jest.requireActual("../fakeBluetooth.js").androidPermissions,
}));
