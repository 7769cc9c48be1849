const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require("expo/config-plugins");

const PHASE_NAME = "Forbid clear text outside Debug";
const BUILT_PLIST = "${TARGET_BUILD_DIR}/${INFOPLIST_PATH}";
const PHASE_SCRIPT = [
  'if [ "$CONFIGURATION" != "Debug" ]',
  `then /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "${BUILT_PLIST}"`,
  "fi",
].join("; ");

// The template's debug manifest replaces this value, which is how a development build reaches Metro.
const withAndroidRule = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:usesCleartextTraffic"] =
      "false";
    return mod;
  });

// iOS has one Info.plist for every configuration, so Metro's exception is withdrawn as the app is built.
const withMetroException = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true };
    return mod;
  });

const withReleasePhase = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (!firstTarget.buildPhases.some(({ comment }) => comment === PHASE_NAME)) {
      project.addBuildPhase([], "PBXShellScriptBuildPhase", PHASE_NAME, uuid, {
        shellPath: "/bin/sh",
        shellScript: PHASE_SCRIPT,
        inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      });
    }
    return mod;
  });

module.exports = (config) => withPlugins(config, [withAndroidRule, withMetroException, withReleasePhase]);
