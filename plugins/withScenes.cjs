const { withAppDelegate, withInfoPlist, withPlugins } = require("expo/config-plugins");

// iOS 27 stops an app that has not adopted scenes: https://github.com/expo/expo/issues/46664
//
// Expo's own scene delegate starts React Native when a scene connects. A relaunch in the background connects
// none, so location would run with no JavaScript to store it. React Native therefore still starts in
// didFinishLaunching, and this subclass only shows the window that was made there.
const SCENE_DELEGATE = `
class SceneDelegate: ExpoAppSceneDelegate {
  // Does not call super, which would start React Native a second time.
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    guard let windowScene = scene as? UIWindowScene,
      let appDelegate = UIApplication.shared.delegate as? AppDelegate
    else {
      return
    }
    window = appDelegate.window
    window?.windowScene = windowScene
    window?.makeKeyAndVisible()

    // A link that launches the app arrives here, and not in the launch options.
    self.scene(scene, openURLContexts: connectionOptions.urlContexts)
    if let item = connectionOptions.shortcutItem {
      self.windowScene(windowScene, performActionFor: item, completionHandler: { _ in })
    }
  }

  // An item of the icon's menu holds a link as its type. expo-linking keeps a link until JavaScript asks for it,
  // while expo-quick-actions would announce the item at launch before anything listens.
  override func windowScene(
    _ windowScene: UIWindowScene,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let appDelegate = UIApplication.shared.delegate as? AppDelegate,
      let link = URL(string: shortcutItem.type)
    {
      _ = appDelegate.application(UIApplication.shared, open: link, options: [:])
    }
    completionHandler(true)
  }
}
`;

const STARTS_AT_LAUNCH = /didFinishLaunchingWithOptions[^}]*window = UIWindow[^}]*startReactNative/;

const addSceneDelegate = (swift) => {
  if (!STARTS_AT_LAUNCH.test(swift)) {
    throw new Error(
      "AppDelegate.swift no longer starts React Native at launch, so a trip could not resume in the background.",
    );
  }
  return swift.includes(SCENE_DELEGATE) ? swift : swift + SCENE_DELEGATE;
};

const withSceneDelegate = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = addSceneDelegate(mod.modResults.contents);
    return mod;
  });

const withSceneManifest = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: "Main",
            UISceneDelegateClassName: "$(PRODUCT_MODULE_NAME).SceneDelegate",
          },
        ],
      },
    };
    return mod;
  });

module.exports = (config) => withPlugins(config, [withSceneDelegate, withSceneManifest]);
module.exports.addSceneDelegate = addSceneDelegate;
