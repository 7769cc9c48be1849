import { accelerations, movingMean } from "../series.js";

const HALF_WINDOW_S = 15;

/**
 * The drive with each of its `legs` evened out. `kmh` keeps the leg's distance and time, so it runs a little above
 * `heldKmh`, the speed that was really held around each second.
 */
export const smoothDrive = (drivenKmh, legs) => {
  const heldKmh = movingMean(drivenKmh, HALF_WINDOW_S, legs);
  const kmh = heldKmh.slice();
  for (const { from, to } of legs) {
    let driven = 0;
    let held = 0;
    for (let t = from; t < to; t++) {
      driven += drivenKmh[t];
      held += heldKmh[t];
    }
    const scale = driven / held;
    for (let t = from; t < to; t++) kmh[t] *= scale;
  }
  return { kmh, heldKmh, accelMs2: accelerations(kmh) };
};
