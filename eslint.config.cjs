const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const appRules = require("./eslint/appRules.cjs");

const TESTS = ["**/*.test.js", "test/**"];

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
  ...appRules.map((entry) => ({ ...entry, ignores: TESTS })),
  {
    files: ["**/*.cjs", "*.config.js", "server/**", "scripts/**", "e2e/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
