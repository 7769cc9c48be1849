const APP_ID = "com.example.fuelanalyzer";
/** Both stores refuse an upload whose number is not higher than the last one's. */
const BUILD_NUMBER = 4;
const ICON_BACKGROUND = "#0A1A33";

const LOCATION_REASON =
  "Your position and speed are recorded during a trip, to work out where the fuel went. They stay on this phone.";
const BACKGROUND_REASON =
  "A trip keeps recording with the screen locked, and resumes if the system closes the app. Your route stays on this phone.";
const MOTION_REASON =
  "Your steps show that you have left the car, so that the trip can end. They stay on this phone.";
const BLUETOOTH_REASON = "Bluetooth connects to the OBD-II adapter that reads fuel use from your engine.";

const permissions = (...names) => names.map((name) => `android.permission.${name}`);

/** What React Native and the libraries declare in their own privacy manifests. */
const SYSTEM_API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"],
};

export default {
  name: "Fuel Consumption Analyzer",
  slug: "fuel-consumption-analyzer",
  version: "1.4.0",
  scheme: "fuelanalyzer",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      // An AI Report's figures reach the model's vendor, which may keep them for a time.
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeOtherDataTypes",
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
        },
      ],
      NSPrivacyAccessedAPITypes: Object.entries(SYSTEM_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: "./src/assets/adaptive-icon.png", backgroundColor: ICON_BACKGROUND },
    allowBackup: false,
    // Fixes arrive through jobs that persist over a reboot. Without RECEIVE_BOOT_COMPLETED the first one crashes the app.
    permissions: permissions("RECEIVE_BOOT_COMPLETED", "POST_NOTIFICATIONS", "ACTIVITY_RECOGNITION"),
    blockedPermissions: permissions(
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "ACCESS_WIFI_STATE",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ),
  },
  web: { output: "single", favicon: "./src/assets/favicon.png" },
  plugins: [
    // A plugin listed earlier has the last word on a native file.
    "./plugins/withFreshLinks.cjs",
    "./plugins/withNoBackups.cjs",
    "./plugins/withNoClearText.cjs",
    "./plugins/withOnlyWhatIsUsed.cjs",
    "./plugins/withScenes.cjs",
    "./plugins/withUploadKey.cjs",
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_REASON,
        locationAlwaysPermission: BACKGROUND_REASON,
        motionUsagePermission: MOTION_REASON,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // Android draws only an icon's outline there, so the launcher's would be a blank shape.
        androidForegroundServiceIcon: "./src/assets/splash-icon.png",
      },
    ],
    ["expo-sensors", { motionPermission: MOTION_REASON }],
    // isBackgroundEnabled would make Bluetooth required hardware, and neverForLocation would cap GPS at Android 11.
    ["react-native-ble-plx", { modes: ["central"], bluetoothAlwaysPermission: BLUETOOTH_REASON }],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./src/assets/splash-icon.png", imageWidth: 160, backgroundColor: ICON_BACKGROUND },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
    "expo-iap",
  ],
};
