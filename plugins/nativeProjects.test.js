import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { AndroidConfig, IOSConfig, XML } from "expo/config-plugins.js";
import { parseNative, syntaxErrorsIn } from "../test/nativeSyntax.js";
import { prepareLinks } from "./withFreshLinks.cjs";
import { excludeDatabaseFromBackup } from "./withNoBackups.cjs";
import { addSceneDelegate } from "./withScenes.cjs";

const plist = require("@expo/plist").default;

const ROOT = path.join(__dirname, "..");
const MAPS_KEY = "key-from-the-environment";
const project = fs.mkdtempSync(path.join(process.env.TEST_SCRATCH, "prebuild-"));

const read = (file) => fs.readFileSync(path.join(project, file), "utf8");
const readIos = (file) => read(`ios/FuelConsumptionAnalyzer/${file}`);
const readXml = (file) => XML.parseXMLAsync(read(`android/app/src/${file}`));
const nameOf = ({ $ }) => $["android:name"].replace("android.permission.", "");

const declaration = (root, kind, regex) => root.find({ rule: { kind, regex } });
const callsIn = (node) =>
  node.findAll({ rule: { kind: "call_expression" } }).map((call) => call.child(0).text());

const runExpo = (folder, words, mapsKey) =>
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...words], {
    cwd: folder,
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_ANDROID_MAPS_KEY: mapsKey,
    },
  });

let manifest, application, infoPlist;

// The projects that a phone build compiles, generated from the template that ships with Expo.
beforeAll(async () => {
  for (const name of ["app.config.js", "package.json", "plugins", "src/assets"]) {
    fs.cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(project, "node_modules"));
  const template = path.join(ROOT, "node_modules/expo/template.tgz");
  runExpo(project, ["prebuild", "--no-install", "--template", template], MAPS_KEY);
  const parsed = await readXml("main/AndroidManifest.xml");
  manifest = parsed.manifest;
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(parsed);
  infoPlist = plist.parse(readIos("Info.plist"));
}, 300_000);

describe("the Android project", () => {
  const declared = (removed) =>
    manifest["uses-permission"].filter(({ $ }) => ($["tools:node"] === "remove") === removed);

  it("asks for what recording, pairing and billing need, and nothing else", () => {
    expect(declared(false).map(nameOf).sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACTIVITY_RECOGNITION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "com.android.vending.BILLING",
    ]);
  });

  it("removes every other permission that a library's own manifest would merge in", () => {
    const { dependencies } = require("../package.json");
    const fromLibraries = Object.keys(dependencies)
      .map((name) => path.join(ROOT, "node_modules", name, "android/src/main/AndroidManifest.xml"))
      .filter((file) => fs.existsSync(file))
      .flatMap((file) => [
        ...fs.readFileSync(file, "utf8").matchAll(/android:name="android\.permission\.(\w+)/g),
      ]);
    const accountedFor = manifest["uses-permission"].map(nameOf);
    const others = fromLibraries.map(([, name]) => name).filter((name) => !accountedFor.includes(name));
    expect([...new Set(others)]).toEqual(["ACCESS_NETWORK_STATE"]);
    expect(declared(true).map(nameOf)).toEqual(
      expect.arrayContaining(["SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"]),
    );
  });

  it("asks for location once, and for every Android version", () => {
    const entries = [...manifest["uses-permission"], ...(manifest["uses-permission-sdk-23"] ?? [])];
    const location = entries.filter((entry) => /^ACCESS_(FINE|COARSE)_LOCATION/.test(nameOf(entry)));
    expect(location.map(({ $ }) => $)).toEqual([
      { "android:name": "android.permission.ACCESS_COARSE_LOCATION" },
      { "android:name": "android.permission.ACCESS_FINE_LOCATION" },
    ]);
  });

  it("installs on a phone without Bluetooth", () => {
    expect(manifest["uses-feature"].map(({ $ }) => [$["android:name"], $["android:required"]])).toEqual([
      ["android.hardware.bluetooth", "false"],
      ["android.hardware.bluetooth_le", "false"],
    ]);
  });

  it("takes part in neither backups nor device transfer", async () => {
    expect(application.$["android:allowBackup"]).toBe("false");
    expect(application.$["android:fullBackupContent"]).toBeUndefined();
    const file = `main/res/${application.$["android:dataExtractionRules"].slice(1)}.xml`;
    const rules = (await readXml(file))["data-extraction-rules"];
    const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
      $: { domain, path: "." },
    }));
    expect(rules).toEqual({ "cloud-backup": [{ exclude }], "device-transfer": [{ exclude }] });
  });

  it("forbids clear text, except in the debug build that talks to Metro", async () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
    expect((await readXml("debug/AndroidManifest.xml")).manifest.application[0].$).toMatchObject({
      "android:usesCleartextTraffic": "true",
      "tools:replace": "android:usesCleartextTraffic",
    });
  });

  it("signs a release with the upload key, and makes no bundle for the store without one", () => {
    const gradle = read("android/app/build.gradle");
    expect(gradle.match(/signingConfigs\.\w+/g).pop()).toBe("signingConfigs.upload");
    expect(gradle).toMatch(/else if [^\n]*bundleRelease[^\n]*\n\s*throw /);
  });

  it("gives the recording's notification an icon of its own", () => {
    const icon = application["meta-data"].find((entry) => nameOf(entry).endsWith("foreground_service_icon"));
    const name = icon.$["android:resource"].replace("@drawable/", "");
    expect(read(`android/app/src/main/res/drawable-xxhdpi/${name}.png`)).toContain("PNG");
  });

  it("carries a maps key only when the environment gives one", () => {
    expect(application["meta-data"].map(({ $ }) => $)).toContainEqual({
      "android:name": "com.google.android.geo.API_KEY",
      "android:value": MAPS_KEY,
    });
    const withoutKey = String(runExpo(ROOT, ["config", "--type", "introspect", "--json"], ""));
    expect(withoutKey).toContain("android:dataExtractionRules");
    expect(withoutKey).not.toContain("geo.API_KEY");
  });
});

describe("the iOS project", () => {
  it("runs in the background for location and Bluetooth only", () => {
    expect([...infoPlist.UIBackgroundModes].sort()).toEqual(["bluetooth-central", "location"]);
    expect(infoPlist.UIRequiredDeviceCapabilities).toEqual(["arm64"]);
  });

  it("gives a reason of its own for each permission, and asks for no others", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(keys.sort()).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      // The development launcher's, which removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationAlwaysAndWhenInUseUsageDescription",
      "NSLocationAlwaysUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
    for (const key of keys) expect(infoPlist[key]).not.toContain("PRODUCT_NAME");
  });

  it("has no entitlement, and opens its files and purchase history to nothing", () => {
    expect(plist.parse(readIos("FuelConsumptionAnalyzer.entitlements"))).toEqual({});
    const opened = /FileSharing|DocumentsInPlace|ExcludeFromBackup|IncludeConsumable/;
    expect(Object.keys(infoPlist).filter((key) => opened.test(key))).toEqual([]);
  });

  it("flags the database's folder before React Native starts, once", () => {
    const swift = readIos("AppDelegate.swift");
    expect(swift).toMatch(
      /didFinishLaunching[^}]*"SQLite"[^}]*isExcludedFromBackup = true[^}]*ReactNativeDelegate/,
    );
    expect(excludeDatabaseFromBackup(swift)).toBe(swift);
    const library = fs.readFileSync(
      path.join(ROOT, "node_modules/expo-sqlite/ios/SQLiteModule.swift"),
      "utf8",
    );
    expect(library).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });

  it("fails the build if the launch method cannot be found", () => {
    expect(() => excludeDatabaseFromBackup("class AppDelegate {}")).toThrow("iCloud backups");
  });

  it("allows clear text only to the local network, and withdraws that outside Debug", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    const phases = IOSConfig.XcodeUtils.getPbxproj(project).hash.project.objects.PBXShellScriptBuildPhase;
    const scripts = Object.values(phases).filter((phase) =>
      phase.shellScript?.includes("NSAllowsLocalNetworking"),
    );
    expect(scripts).toHaveLength(1);
    const script = JSON.parse(scripts[0].shellScript).replace("/usr/libexec/PlistBuddy", "echo");
    const build = (CONFIGURATION) =>
      String(
        execFileSync("sh", ["-c", script], {
          env: { CONFIGURATION, TARGET_BUILD_DIR: "out", INFOPLIST_PATH: "Info.plist" },
        }),
      );
    expect(build("Debug")).toBe("");
    expect(build("Release")).toBe(
      "-c Set :NSAppTransportSecurity:NSAllowsLocalNetworking false out/Info.plist\n",
    );
  });

  it("declares no tracking, and an AI Report's figures as its only collected data, in its privacy manifest", () => {
    const declaration = plist.parse(readIos("PrivacyInfo.xcprivacy"));
    expect(declaration).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeOtherDataTypes",
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
        },
      ],
    });
    expect(declaration.NSPrivacyAccessedAPITypes).toHaveLength(4);
  });
});

describe("Android's activity", () => {
  const source = () => read("android/app/src/main/java/com/example/fuelanalyzer/MainActivity.kt");
  const method = (name) =>
    declaration(parseNative("MainActivity.kt", source()), "function_declaration", `fun ${name}\\(`);

  it("is generated as Kotlin that parses, once, or fails the build", () => {
    expect(syntaxErrorsIn(parseNative("MainActivity.kt", source()))).toEqual([]);
    expect(prepareLinks(source())).toBe(source());
    expect(() => prepareLinks("class MainActivity {}")).toThrow("could start a trip");
  });

  it("prepares each intent before the libraries read it, and drops the link of one that comes again", () => {
    expect(callsIn(method("onCreate"))[0]).toBe("prepareLink");
    expect(method("onCreate").text()).toContain("prepareLink(intent, savedInstanceState != null)");
    expect(callsIn(method("onNewIntent"))).toEqual(["prepareLink", "super.onNewIntent"]);
    expect(method("prepareLink").text()).toMatch(
      /isRestored \|\|.*LAUNCHED_FROM_HISTORY.*setData\(null\)\s*}$/,
    );
  });

  it("reads the icon's menu through what expo-quick-actions makes public", () => {
    const folder = "node_modules/expo-quick-actions/android/src/main/java/expo/modules.quickactions";
    const library = fs.readFileSync(path.join(ROOT, folder, "ExpoQuickActionsModule.kt"), "utf8");
    expect(library).toMatch(/^ +fun convertShortcutIntent\(intent: Intent\): ActionObject\?/m);
    expect(callsIn(method("prepareLink"))).toContain("ExpoQuickActionsModule.convertShortcutIntent");
  });
});

describe("the iOS scene", () => {
  const appDelegate = () => parseNative("AppDelegate.swift", readIos("AppDelegate.swift"));
  const sceneDelegate = () => declaration(appDelegate(), "class_declaration", "^class SceneDelegate");
  const method = (regex) => declaration(sceneDelegate(), "function_declaration", regex);

  it("is generated as Swift that parses", () => {
    expect(syntaxErrorsIn(appDelegate())).toEqual([]);
    const cutOff = readIos("AppDelegate.swift").trimEnd().slice(0, -1);
    expect(syntaxErrorsIn(parseNative("AppDelegate.swift", cutOff))).not.toEqual([]);
  });

  it("is declared once, with a delegate that exists", () => {
    const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
      infoPlist.UIApplicationSceneManifest;
    expect(UIApplicationSupportsMultipleScenes).toBe(false);
    const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(UISceneDelegateClassName).toBe(`$(PRODUCT_MODULE_NAME).${sceneDelegate().field("name").text()}`);
    expect(addSceneDelegate(readIos("AppDelegate.swift"))).toBe(readIos("AppDelegate.swift"));
  });

  it("leaves starting React Native to the launch, which a relaunch in the background also runs", () => {
    const launch = declaration(appDelegate(), "function_declaration", "didFinishLaunchingWithOptions");
    expect(callsIn(launch)).toContain("factory.startReactNative");
    expect(callsIn(method("willConnectTo"))).toEqual([
      "window?.makeKeyAndVisible",
      "self.scene",
      "self.windowScene",
    ]);
    expect(() => addSceneDelegate("class AppDelegate {}")).toThrow("resume in the background");
  });

  it("opens an item of the icon's menu as a link, also the one that launches the app", () => {
    expect(method("willConnectTo").text()).toMatch(/connectionOptions.shortcutItem {\s*self.windowScene/);
    expect(callsIn(method("performActionFor shortcutItem"))).toEqual([
      "URL",
      "appDelegate.application",
      "completionHandler",
    ]);
  });

  it("overrides and calls only what Expo's scene delegate leaves open", () => {
    const file = path.join(ROOT, "node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift");
    const library = fs.readFileSync(file, "utf8").replace(/\s+/g, " ");
    const signatures = sceneDelegate()
      .text()
      .replace(/\s+/g, " ")
      .match(/override func .*? {/g);
    expect(signatures).toHaveLength(2);
    for (const signature of signatures) expect(library).toContain(signature.replace("override", "open"));
    expect(library).toContain("open func scene(_ scene: UIScene, openURLContexts ");
    expect(library).toContain("open var window: UIWindow?");
  });
});

it("gives both stores the package's version and one build number", () => {
  const gradle = read("android/app/build.gradle");
  const { version } = require("../package.json");
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(Number(infoPlist.CFBundleVersion)).toBeGreaterThan(1);
  expect(gradle).toContain(`versionCode ${infoPlist.CFBundleVersion}\n`);
});

it("has no tracking, advertising, update or hosted-service package installed", () => {
  const unwanted =
    /analytics|sentry|firebase|crashlytics|bugsnag|amplitude|mixpanel|@segment|posthog|datadog|newrelic|appsflyer|react-native-adjust|onesignal|admob|mobile-ads|fbsdk|supabase|amplify|revenuecat|react-native-purchases|code-push|geocod|mapbox|expo-(updates|insights|observe|notifications|tracking-transparency)$/;
  const installed = Object.keys(require("../package-lock.json").packages);
  expect(installed).toContain("node_modules/expo-sqlite");
  expect(installed.filter((name) => unwanted.test(name))).toEqual([]);
});
