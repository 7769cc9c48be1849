import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from "expo-battery";
import { getBackgroundPermissionsAsync } from "expo-location";

/** The settings that may stop a recording once the phone is locked. None of them blocks Start. */
export const readBackgroundLimits = async () => {
  const [always, optimised, saving] = await Promise.all([
    getBackgroundPermissionsAsync(),
    isBatteryOptimizationEnabledAsync(),
    isLowPowerModeEnabledAsync(),
  ]);
  return [!always.granted && "whileUsing", optimised && "batteryOptimised", saving && "batterySaver"].filter(
    Boolean,
  );
};
