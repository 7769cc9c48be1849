const expoPreset = require("jest-expo/jest-preset");

const ESM_PACKAGES = "d3-|internmap|cookie/|age-encryption|@noble|@scure";
/** Jest runs CommonJS, so even an `import()` must become a `require`. */
const DYNAMIC_IMPORTS = [
  "@babel/plugin-transform-dynamic-import",
  "@babel/plugin-transform-modules-commonjs",
];
const NEEDS_REACT_NATIVE = [
  "src/screens/",
  "src/components/",
  "src/navigation/",
  "src/hooks/",
  "src/stores/",
  "src/services/device/",
  "src/services/runtime/",
  "test/",
].map((folder) => `<rootDir>/${folder}`);

module.exports = {
  testTimeout: 120_000,
  // Each relaunch of the app leaves its modules behind, and a worker that has grown large is too slow to exit.
  workerIdleMemoryLimit: "400MB",
  globalSetup: "<rootDir>/test/scratchFolder.cjs",
  projects: [
    {
      displayName: "core",
      testMatch: ["<rootDir>/**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", ...NEEDS_REACT_NATIVE],
      transform: {
        "\\.m?js$": [
          "babel-jest",
          { plugins: ["@babel/plugin-transform-export-namespace-from", ...DYNAMIC_IMPORTS] },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
      sandboxInjectedGlobals: ["Math"],
    },
    {
      displayName: "app",
      preset: "jest-expo",
      testMatch: NEEDS_REACT_NATIVE.map((folder) => `${folder}**/*.test.js`),
      setupFiles: ["<rootDir>/test/setup.js"],
      setupFilesAfterEnv: ["<rootDir>/test/setupAfterEnv.js"],
      transform: {
        "locking/loadAge\\.js$": ["babel-jest", { plugins: DYNAMIC_IMPORTS }],
        "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"],
      },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
      ),
    },
  ],
};
