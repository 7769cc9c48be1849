const borders = require("./borders.cjs");
const hermes = require("./hermesRules.cjs");

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
/** Any global could be reached through these. */
const GLOBAL_OBJECTS = ["globalThis", "global", "self"];
const BROWSER_GLOBALS = ["window", "document", "navigator", "localStorage", "Buffer", "Intl"];

const NO_NETWORK = "Only the AI Report's client may use the network.";
/** expo-file-system can send and fetch files. */
const FILE_TRANSFERS = {
  selector:
    ":matches(CallExpression > .callee > .property, ImportSpecifier > .imported)[name=/(up|down)load/i]",
  message: NO_NETWORK,
};
const UNSEEN_IMPORTS = {
  // The library for locked files is slow to load, so it waits until one is met.
  selector: "ImportExpression[source.value!='age-encryption'], CallExpression[callee.name='require']",
  message: "The borders see only `import … from`.",
};
const WHAT_TWINS_USE = [
  { object: "window", allowProperties: ["addEventListener", "location"], message: NO_NETWORK },
  { object: "navigator", allowProperties: ["geolocation"], message: NO_NETWORK },
];

/** The rules for what ships in the app. A later entry replaces an earlier one's rule of the same name. */
module.exports = [
  {
    files: ["src/**", "index.js"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS, ...GLOBAL_OBJECTS, ...BROWSER_GLOBALS],
      "no-restricted-properties": ["error", ...hermes.properties, ...WHAT_TWINS_USE],
      "no-restricted-syntax": ["error", ...hermes.syntax],
    },
  },
  {
    files: ["src/**"],
    rules: { "no-restricted-syntax": ["error", ...hermes.syntax, FILE_TRANSFERS, UNSEEN_IMPORTS] },
  },
  {
    files: ["src/**/*.web.js"],
    rules: { "no-restricted-globals": ["error", ...NETWORK_GLOBALS, ...GLOBAL_OBJECTS] },
  },
  ...borders,
];
