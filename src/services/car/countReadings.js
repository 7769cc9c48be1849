import { pairs } from "d3-array";

/**
 * Gives a reading to each of the `stops` that has only the distance since the one before. Where that one has no reading
 * either, the count starts at 0 as an odometer of its own, so that no real reading is ever held against it.
 * @param {import("./stops.js").Stop[]} stops
 */
export const countReadings = (stops) => {
  let [newOdometers, isOwnCount] = [0, false];
  for (const [before, stop] of pairs(stops)) {
    if (stop.odometerKm === null && stop.sinceKm && stop.missed === before.missed) {
      if (before.odometerKm === null) {
        before.odometerKm = 0;
        before.odometer++;
        newOdometers++;
        isOwnCount = true;
      }
      stop.odometerKm = before.odometerKm + stop.sinceKm;
    } else if (stop.odometerKm !== null && isOwnCount) {
      newOdometers++;
      isOwnCount = false;
    }
    stop.odometer += newOdometers;
  }
};
