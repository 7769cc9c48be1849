const NETWORK_MODULE = "src/services/aiReport/reportClient.js";

const ANALYSIS = ["car", "analysis"];
const TRIPS = [...ANALYSIS, "storage", "trips"];
/** The services that run unchanged on the phone, in the browser and in Node, and the others that each may import. */
const PURE_SERVICES = {
  shapes: [],
  obd: [],
  log: [],
  credits: [],
  car: [],
  analysis: ["car"],
  wording: ANALYSIS,
  driveFiles: [...ANALYSIS, "obd"],
  storage: [...ANALYSIS, "aiReport", "driveFiles"],
  trips: TRIPS,
  recording: [...TRIPS, "driveFiles"],
  aiReport: [...TRIPS, "wording"],
  simulation: [...TRIPS, "obd", "recording"],
};
const SERVICES = [...Object.keys(PURE_SERVICES), "device", "runtime"];
const SCREEN_FOLDERS = ["hooks", "components", "screens", "navigation"];

/** The native packages that draw. Any other, also one that is added later, belongs in `device`. */
const DRAWING = [
  "expo-(blur|font|splash-screen|status-bar)$",
  "@expo/vector-icons",
  "react-native-(gesture-handler|modal|reanimated|safe-area-context|svg)",
  "@react-native-(picker/picker|community/datetimepicker)",
];
const TO_DEVICE = "Reach the phone through src/services/device.";

/** Expo and React Native keep their own network clients below their roots. */
const network = {
  regex: "^(axios|expo/|react-native/|[^.].*fetch)",
  message: `Only ${NETWORK_MODULE} may use the network.`,
};
const nativeModules = [
  { regex: `^(?!${DRAWING.join("|")})(@?expo[-/]|@?react-native-)`, message: TO_DEVICE },
  {
    regex: "^react-native$",
    importNames: ["AppState", "Linking", "NativeModules", "PermissionsAndroid", "Share"],
    message: TO_DEVICE,
  },
];
const hosts = {
  regex: "^(@?react|@?expo|zustand|node:)",
  message: "This folder runs unchanged on the phone, in the browser and in Node: hand it what it needs.",
};
const folders = (names, message = "Data goes one way: see docs/architecture.md.") => ({
  regex: `^\\.\\.?/(.*/)?(${names.join("|")})/`,
  message,
});
const simulation = folders(["simulation"], "Only the demo and the browser's stand-ins load the simulation.");

const tooling = folders(["server", "scripts", "test", "node_modules"], "The app loads only what is in src.");

const forbid = (files, ...patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [tooling, ...patterns.flat(2)] }] },
});
const pureImports = (allowed) => [
  hosts,
  folders([
    ...SERVICES.filter((name) => !["shapes", ...allowed].includes(name)),
    "stores",
    ...SCREEN_FOLDERS,
  ]),
];
const pureService = (name) => pureImports([name, ...PURE_SERVICES[name]]);
const deviceImports = [network, folders(["runtime", "stores", ...SCREEN_FOLDERS])];
const runtimeImports = [network, nativeModules, folders(SCREEN_FOLDERS)];

/** A later entry replaces an earlier one for the files that both match. */
module.exports = [
  forbid(["src/**"], network, nativeModules, simulation),
  forbid(["src/stores/**"], network, nativeModules, simulation, folders(["runtime", ...SCREEN_FOLDERS])),
  forbid(["src/utils/**", "src/constants/**"], network, pureImports([])),
  ...Object.keys(PURE_SERVICES).map((name) =>
    forbid([`src/services/${name}/**`], network, pureService(name)),
  ),
  forbid([NETWORK_MODULE], pureService("aiReport")),
  forbid(["src/services/device/**"], deviceImports, simulation),
  forbid(["src/services/device/*.web.js"], deviceImports),
  forbid(["src/services/runtime/**"], runtimeImports, simulation),
  forbid(["src/services/runtime/demo.js"], runtimeImports),
];
