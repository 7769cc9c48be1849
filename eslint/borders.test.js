import { Linter } from "eslint";
import borders from "./borders.cjs";
import hermesRules from "./hermesRules.cjs";

const config = [{ files: ["**/*.js"], rules: hermesRules }, ...borders];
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
