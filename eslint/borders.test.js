import { Linter } from "eslint";
import appRules from "./appRules.cjs";

const config = [{ files: ["**/*.js"] }, ...appRules];
const faultsIn = (file, code) =>
  new Linter().verify(code, config, `src/${file}.js`).map(({ ruleId }) => ruleId);

test.each([
  ["components/Card", "expo-battery"],
  ["components/Card", "react-native-any-new-module"],
  ["stores/tripStore", "../services/runtime/storage.js"],
  ["services/runtime/recorder", "../simulation/demo.js"],
  ["services/runtime/wipe", "@react-native-async-storage/async-storage"],
  ["services/analysis/cleaning/speed", "../../wording/causes.js"],
  ["services/car/fitCar", "../analysis/series.js"],
  ["services/wording/causes", "react"],
  ["services/aiReport/requester", "axios"],
  ["services/device/files", "axios/dist/axios.js"],
  ["services/device/files", "expo/fetch"],
  ["services/device/files.web", "whatwg-fetch"],
  ["services/device/files", "react-native/Libraries/Network/XMLHttpRequest"],
  ["services/device/files", "../../../node_modules/axios/index.js"],
  ["constants/theme", "../services/runtime/storage.js"],
  ["constants/theme", "../services/analysis/series.js"],
  ["constants/theme", "react-native"],
  ["screens/StoreScreen", "../../server/templateWriter.js"],
])("%s may not import %s", (file, source) => {
  expect(faultsIn(file, `import "${source}";`)).toEqual(["no-restricted-imports"]);
});

test.each([
  ["components/Card", "expo-blur"],
  ["services/device/steps", "expo-sensors"],
  ["services/runtime/demo", "../simulation/demo.js"],
  ["services/analysis/cleaning/speed", "../../car/classCar.js"],
  ["services/aiReport/reportClient", "axios"],
])("%s may import %s", (file, source) => {
  expect(faultsIn(file, `import "${source}";`)).toEqual([]);
});

test.each([
  "list.toSorted()",
  "Object.groupBy(list, key)",
  "map.values().some(test)",
  'import { median } from "d3-array"',
])("the app may not use %s, which fails on a phone", (code) => {
  expect(faultsIn("utils/any", code)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test.each([
  ["services/device/files", "fetch(url)"],
  ["services/device/files", "globalThis.fetch(url)"],
  ["services/device/files", "const { fetch: send } = global"],
  ["components/Card", "const all = self; all.fetch(url)"],
  ["services/device/files", "File.downloadFileAsync(url, folder)"],
  ["services/device/files", "file.upload(url)"],
  ["services/device/files", 'import { UploadTask as Task } from "expo-file-system"'],
  ["services/device/files.web", "window.fetch(url)"],
  ["services/device/files.web", "navigator.sendBeacon(url)"],
  ["services/analysis/series", 'import("axios")'],
  ["components/Card", 'require("expo-location")'],
])("%s may not go round the borders by %s", (file, code) => {
  expect(faultsIn(file, code)).toEqual([expect.stringMatching(/^no-restricted-/)]);
});

test("a browser's twin may use the browser", () => {
  const code = "navigator.geolocation.clearWatch(1); window.addEventListener(name, listener)";
  expect(faultsIn("services/device/any.web", code)).toEqual([]);
});
