import "../fakePhone/phone.js";

const mockNative = (name) => jest.requireActual("../fakePhone/nativeModules.js")[name];
const mockDefault = (name) => ({ __esModule: true, default: mockNative(name) });

jest.mock("../../node_modules/expo-location/build/ExpoLocation", () => mockDefault("location"));
jest.mock("../../node_modules/expo-task-manager/build/ExpoTaskManager", () => mockDefault("taskManager"));
jest.mock("../../node_modules/expo-sensors/build/ExponentPedometer", () => mockDefault("pedometer"));
jest.mock("../../node_modules/expo-battery/build/ExpoBattery", () => mockDefault("battery"));
jest.mock("../../node_modules/expo-linking/build/ExpoLinking", () => mockDefault("linking"));
jest.mock("../../node_modules/expo-linking/build/RNLinking", () => mockDefault("linking"));
jest.mock("expo-quick-actions", () => mockNative("quickActions"));
jest.mock("react-native/Libraries/AppState/AppState", () => mockDefault("appState"));
jest.mock("../../src/services/device/clock.js", () => ({ systemClock: mockNative("clock") }));
jest.mock("../../node_modules/expo/src/environment/ExpoGo", () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
