import { provenMetres } from "./pace.js";

// The car's link says that the driver has just got in. That undoes any earlier sign of leaving, and the steps of
// loading or de-icing are no new one: only those that are taken away from the car count.

export const STEPS_TO_LEAVE = 30;
const NEAR_THE_CAR_M = 100;

/** `place` is the first fix since, `awayT` when the phone left its surroundings, and `leftT` when that proved a walk. */
export const createBoarding = (t) => ({ t, place: null, awayT: null, leftT: null });

/** Call it once the GPS track has followed a fix. */
export const followBoarding = (boarding, { gps, steps }) => {
  const { last } = gps;
  if (!(last?.t >= boarding.t) || boarding.leftT !== null) return;
  boarding.place ??= last;
  if (provenMetres(boarding.place, last) < NEAR_THE_CAR_M) boarding.awayT = null;
  else if (boarding.awayT === null) [boarding.awayT, steps.count] = [last.t, 0];
  else if (steps.count >= STEPS_TO_LEAVE || gps.leftT > boarding.awayT) boarding.leftT = last.t;
};
