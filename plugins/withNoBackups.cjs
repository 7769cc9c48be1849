const fs = require("node:fs");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUSIONS = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_METHOD = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;
// Documents/SQLite is where expo-sqlite keeps databases. The flag on a folder covers all that it holds.
const EXCLUDE_DATABASE = `    // Keeps trips out of iCloud and computer backups.
    var databaseFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var backupSetting = URLResourceValues()
    backupSetting.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(backupSetting)

`;

const excludeDatabaseFromBackup = (swift) => {
  if (swift.includes(EXCLUDE_DATABASE)) return swift;
  if (!LAUNCH_METHOD.test(swift)) {
    throw new Error(
      "AppDelegate.swift has no launch method to patch, so trips would go into iCloud backups.",
    );
  }
  return swift.replace(LAUNCH_METHOD, (opening) => opening + EXCLUDE_DATABASE);
};

const withExcludedFolder = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabaseFromBackup(mod.modResults.contents);
    return mod;
  });

// From Android 12, allowBackup="false" no longer stops a phone-to-phone transfer. These rules do.
const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

module.exports = (config) => withPlugins(config, [withExcludedFolder, withRulesFile, withRulesInManifest]);
module.exports.excludeDatabaseFromBackup = excludeDatabaseFromBackup;
