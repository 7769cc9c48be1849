import { Platform } from "react-native";
import "react-native-gesture-handler/jestSetup";
import "./mocks/bluetooth.js";
import "./mocks/clipboard.js";
import "./mocks/files.js";
import "./mocks/location.js";
import "./mocks/maps.js";
import "./mocks/modal.js";
import "./mocks/pickers.js";
import "./mocks/region.js";
import "./mocks/store.js";

// React Native's own switch: an animation ends at once, so a sheet draws no frames after the step that opened it.
Object.defineProperty(Platform, "isDisableAnimations", { value: true });

// Metro takes the source, whose callbacks Babel makes worklets of. Jest would take the compiled copy, where it cannot.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock(
  "@react-native-async-storage/async-storage",
  () =>
    (globalThis.phoneKeyValues ??= jest.requireActual(
      "@react-native-async-storage/async-storage/jest/async-storage-mock",
    )),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => {
  const { randomUUID, webcrypto } = jest.requireActual("node:crypto");
  return { randomUUID, getRandomValues: (array) => webcrypto.getRandomValues(array) };
});
jest.mock("../node_modules/expo-sqlite/build/ExpoSQLite", () => jest.requireActual("./nativeSqlite.js"));
jest.mock("../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
