import { areMisscaled, legsOf } from "../analysis/cleaning/gpsSpeed.js";

/**
 * Some loggers write km/h where m/s is meant. Such GPS speeds go before a drive's samples are cut into trips, where a
 * speed that is far too low would pass for a parked car.
 */
export const dropMisscaledSpeeds = (samples) => {
  if (!areMisscaled(legsOf(samples.filter(({ lat }) => lat !== undefined)))) return;
  for (const sample of samples) sample.gpsSpeedKmh = undefined;
};
