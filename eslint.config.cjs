const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const borders = require("./eslint/borders.cjs");
const hermesRules = require("./eslint/hermesRules.cjs");

const TESTS = ["**/*.test.js", "test/**"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const BROWSER_GLOBALS = ["window", "document", "navigator", "localStorage", "Buffer", "Intl"];
const forbidGlobals = (names) => ({ "no-restricted-globals": ["error", ...names] });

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
      ...forbidGlobals([...NETWORK_GLOBALS, ...BROWSER_GLOBALS]),
    },
  },
  { files: ["src/**/*.web.js"], rules: forbidGlobals(NETWORK_GLOBALS) },
  ...borders.map((border) => ({ ...border, ignores: TESTS })),
  {
    files: ["**/*.cjs", "*.config.js", "server/**", "scripts/**", "e2e/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
