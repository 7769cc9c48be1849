const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// Node needs ".js" on relative imports, and Metro finds a ".web.js" twin only without it.
config.resolver.resolveRequest = (context, name, platform) => {
  const isOurs = name.startsWith(".") && !context.originModulePath.includes("node_modules");
  return context.resolveRequest(context, isOurs ? name.replace(/\.js$/, "") : name, platform);
};

// These settings are written into the code as it is transformed, and Metro's cache does not know of them.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = JSON.stringify([config.cacheVersion, publicSettings.sort()]);

module.exports = config;
