import { provenMetres } from "./pace.js";
import { WALK, hasWalked, isCounted } from "./slowMotion.js";

// The car's link says that the driver has just got in. That undoes any earlier sign of leaving, and neither de-icing
// nor paying at the gate is a new one: only a walk that leads away from the car.

/** How long a car may take to set off. */
export const NEVER_MOVED_S = 45 * 60;
const NEAR_THE_CAR_M = 100;
/** With no step count a walk looks like a crawl, and real cars have kept one up for 400 m. This outlasts that. */
const BENEFIT_OF_DOUBT_S = 5 * 60;
/** A walker takes nearly two steps a second. Bumps in the road make fewer than this. */
const STEPS_PER_S = 1;

/**
 * A drive is expected until `untilT`. `place` is the first fix since `t`, `seatedT` the last second at which the driver
 * was known not to be walking, and `hasLeft` whether steps have proved a walk.
 */
export const createBoarding = (t) => ({
  t,
  untilT: t + NEVER_MOVED_S,
  place: null,
  seatedT: t,
  hasLeft: false,
});

/** The phone has counted `count` steps from `fromT` to `t`. */
export const followSteps = (boarding, { fromT, t, count }) => {
  if (count < (t - fromT) * STEPS_PER_S) boarding.seatedT = t;
};

/** Call it once the GPS track has followed a fix. */
export const followBoarding = (boarding, gps) => {
  const { last } = gps;
  if (!(last?.t >= boarding.t) || boarding.hasLeft) return;
  boarding.place ??= last;
  if (provenMetres(boarding.place, last) < NEAR_THE_CAR_M) {
    boarding.untilT = boarding.t + NEVER_MOVED_S;
  } else if (hasWalked(gps, last) && last.t - boarding.seatedT >= WALK.seconds) {
    boarding.hasLeft = isCounted(gps, last.t);
    boarding.untilT = Math.min(boarding.untilT, last.t + (boarding.hasLeft ? 0 : BENEFIT_OF_DOUBT_S));
  }
};
