const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TESTS = ["**/*.test.js", "test/**"];
const NETWORK_MODULE = "src/services/aiReport/reportClient.js";

const network = { group: ["axios"], message: `Only ${NETWORK_MODULE} may use the network.` };
const nativeModules = {
  group: [
    "expo-location",
    "expo-localization",
    "expo-task-manager",
    "expo-sensors",
    "expo-sqlite",
    "expo-file-system",
    "expo-sharing",
    "expo-document-picker",
    "expo-secure-store",
    "expo-iap",
    "react-native-ble-plx",
    "react-native-maps",
    "@react-native-community/netinfo",
  ],
  message: "Reach the phone through src/services/device.",
};
const appLayers = {
  regex:
    "^(react|expo|@react-|@expo|zustand|node:)|/(device|runtime|stores|hooks|components|screens|navigation)/",
  message: "This folder runs unchanged on the phone, in the browser and in Node: hand it what it needs.",
};
const brokenOnHermes = {
  name: "d3-array",
  importNames: ["median", "quantile"],
  message: "Hermes can make these return undefined. Use utils/median.js.",
};
const forbidImports = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns, paths: [brokenOnHermes] }],
});
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const BROWSER_GLOBALS = ["window", "document", "navigator", "localStorage", "Buffer", "Intl"];
const forbidGlobals = (names) => ({ "no-restricted-globals": ["error", ...names] });

const NOT_ON_HERMES = "The phone's JavaScript engine lacks this.";
const ITERATOR = "CallExpression[callee.property.name=/^(keys|values|entries)$/][arguments.length=0]";
const ITERATOR_HELPER = "/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/";
const hermesRules = {
  "no-restricted-properties": [
    "error",
    ...[
      { property: "toSorted" },
      { object: "Object", property: "groupBy" },
      { object: "Map", property: "groupBy" },
      { object: "Array", property: "fromAsync" },
      { object: "Iterator" },
      ...["fromBase64", "fromHex"].map((property) => ({ object: "Uint8Array", property })),
    ].map((lacking) => ({ ...lacking, message: NOT_ON_HERMES })),
  ],
  "no-restricted-syntax": [
    "error",
    ...[ITERATOR, "CallExpression[callee.property.name='matchAll']"].map((iterator) => ({
      selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${iterator}.object`,
      message: `${NOT_ON_HERMES} Spread the iterator into an array first.`,
    })),
  ],
};

module.exports = defineConfig([
  { ignores: ["dist/", ".expo/", "ios/", "android/", "test-results/"] },
  expoConfig,
  {
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/extensions": ["error", "ignorePackages"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "index.js"],
    ignores: TESTS,
    rules: {
      "no-console": "error",
      ...hermesRules,
      ...forbidImports(network, nativeModules),
      ...forbidGlobals([...NETWORK_GLOBALS, ...BROWSER_GLOBALS]),
    },
  },
  { files: ["src/**/*.web.js"], rules: forbidGlobals(NETWORK_GLOBALS) },
  { files: ["src/services/device/**"], ignores: TESTS, rules: forbidImports(network) },
  {
    files: ["src/services/{analysis,recording,obd,storage,credits,aiReport,simulation}/**", "src/utils/**"],
    ignores: TESTS,
    rules: forbidImports(network, appLayers),
  },
  { files: [NETWORK_MODULE], rules: forbidImports(appLayers) },
  {
    files: ["*.cjs", "*.config.js", "server/**", "scripts/**", "plugins/**", "e2e/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
