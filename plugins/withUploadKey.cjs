const { withAppBuildGradle } = require("expo/config-plugins");

// The template signs a release with the debug key, which everyone has. That will do for an APK on one's own
// phone, but not for the bundle that goes to Google Play.
const SIGNING = `
if (project.hasProperty("uploadStoreFile")) {
    android {
        signingConfigs {
            upload {
                storeFile file(project.property("uploadStoreFile"))
                storePassword project.property("uploadStorePassword")
                keyAlias project.property("uploadKeyAlias")
                keyPassword project.property("uploadKeyPassword")
            }
        }
        buildTypes.release.signingConfig = signingConfigs.upload
    }
} else if (gradle.startParameter.taskNames.any { it.endsWith("bundleRelease") }) {
    throw new GradleException("A bundle for Google Play needs your upload key. See docs/releasing.md.")
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
