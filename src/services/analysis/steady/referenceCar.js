// A fixed yardstick that is never shown. Every fuel rate is divided by this car's at the same speed, which
// puts all speeds in one unit. Stored sums are in that unit, so changing a figure here needs a migration.
const ENGINE_LH = 1;
const ROLLING_LH_PER_KMH = 0.0129;
const DRAG_LH_PER_KMH3 = 3.16e-6;

/** One second's scatter, as variances: a part that grows with the fuel rate, and one in L/h that does not. */
const SECOND_VARIANCE = 0.15;
const SECOND_VARIANCE_LH = 2.5;
const TYPICAL_HEADWIND_KMH = 6;
/** Load, air conditioning, tyres and weather. */
const TYPICAL_DAY_SPREAD = 0.03;

/** On a level road. */
export const referenceRateLh = (kmh) => ENGINE_LH + kmh * (ROLLING_LH_PER_KMH + DRAG_LH_PER_KMH3 * kmh * kmh);

export const referenceLPer100 = (kmh) => (100 * referenceRateLh(kmh)) / kmh;

/** The shares of that rate that keep the engine turning, roll the tyres and push the air aside. */
export const referenceShares = (kmh) =>
  [ENGINE_LH, ROLLING_LH_PER_KMH * kmh, DRAG_LH_PER_KMH3 * kmh ** 3].map((lh) => lh / referenceRateLh(kmh));

/** How far one second strays from its bin's level. A wrong height costs as much at any speed, so slow is noisier. */
export const secondVariance = (kmh) => SECOND_VARIANCE + SECOND_VARIANCE_LH / referenceRateLh(kmh) ** 2;

/** How far a whole trip is off through what no sensor shows, so that more of the same trip does not help. */
export const dayVariance = (kmh) =>
  TYPICAL_DAY_SPREAD ** 2 + ((2 * TYPICAL_HEADWIND_KMH * referenceShares(kmh)[2]) / kmh) ** 2;
