const { withAndroidManifest, withInfoPlist, withPlugins } = require("expo/config-plugins");

const OPTIONAL_HARDWARE = ["android.hardware.bluetooth", "android.hardware.bluetooth_le"];

// Google Play takes a Bluetooth permission to mean required hardware, but the phone alone records too.
const withOptionalBluetooth = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest["uses-feature"] = [
      ...(manifest["uses-feature"] ?? []).filter(({ $ }) => !OPTIONAL_HARDWARE.includes($["android:name"])),
      ...OPTIONAL_HARDWARE.map((name) => ({ $: { "android:name": name, "android:required": "false" } })),
    ];
    return mod;
  });

// react-native-ble-plx declares location a second time, for Android 6 and later.
const withLocationOnce = (config) =>
  withAndroidManifest(config, (mod) => {
    delete mod.modResults.manifest["uses-permission-sdk-23"];
    return mod;
  });

// expo-task-manager adds this mode to every app. The location task does not need it.
const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withOptionalBluetooth, withLocationOnce, withoutBackgroundFetch]);
