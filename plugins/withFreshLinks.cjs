const { withMainActivity } = require("expo/config-plugins");

// A link can start a trip, so on Android each must arrive exactly once, and the icon's menu must arrive as one.
// expo-linking reads the activity's intent whenever that is created, also from Recents. expo-quick-actions keeps an
// item as a constant, which a runtime that has outlived its activity never reads again.
const IMPORTS = [
  "android.content.Intent",
  "android.net.Uri",
  "expo.modules.quickactions.ExpoQuickActionsModule",
];
const ON_CREATE = "  override fun onCreate(savedInstanceState: Bundle?) {\n";
const WITH_LINKS = `  private fun prepareLink(intent: Intent, isRestored: Boolean) {
    try {
      val item = ExpoQuickActionsModule.convertShortcutIntent(intent)
      if (item != null) intent.setAction(Intent.ACTION_VIEW).setData(Uri.parse(item.id))
    } catch (malformed: RuntimeException) {
      // Any app can send this intent, and the library would crash on it too.
      intent.setAction(Intent.ACTION_MAIN)
    }
    if (isRestored || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.setData(null)
  }

  override fun onNewIntent(intent: Intent) {
    prepareLink(intent, false)
    super.onNewIntent(intent)
  }

${ON_CREATE}    prepareLink(intent, savedInstanceState != null)
`;

const prepareLinks = (kotlin) => {
  if (kotlin.includes(WITH_LINKS)) return kotlin;
  if (!kotlin.includes(ON_CREATE) || kotlin.includes("onNewIntent")) {
    throw new Error("MainActivity.kt cannot be patched, so reopening the app could start a trip.");
  }
  return kotlin
    .replace(/^import /m, `${IMPORTS.map((name) => `import ${name}\n`).join("")}import `)
    .replace(ON_CREATE, WITH_LINKS);
};

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = prepareLinks(mod.modResults.contents);
    return mod;
  });
module.exports.prepareLinks = prepareLinks;
