const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push("wasm");

// Node needs ".js" on relative imports, and Metro finds a ".web.js" twin only without it.
config.resolver.resolveRequest = (context, name, platform) => {
  const isOurs = name.startsWith(".") && !context.originModulePath.includes("node_modules");
  return context.resolveRequest(context, isOurs ? name.replace(/\.js$/, "") : name, platform);
};

module.exports = config;
