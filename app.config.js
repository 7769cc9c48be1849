export default {
  name: "Fuel Consumption Analyzer",
  slug: "fuel-consumption-analyzer",
  version: "1.0.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "com.example.fuelanalyzer" },
  android: { package: "com.example.fuelanalyzer" },
  web: { output: "single" },
};
