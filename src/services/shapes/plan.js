/**
 * @typedef {object} Plan One distance at two steady speeds, unrounded. `planDrive` makes it.
 * @property {number} km
 * @property {number | null} pricePerL
 * @property {[PlannedSpeed, PlannedSpeed]} speeds The slower first.
 * @property {[number, number]} savedRangeL What the slower one saves, nine times in ten. Below 0, it uses more.
 */

/**
 * @typedef {object} PlannedSpeed
 * @property {number} kmh
 * @property {boolean} isMeasured
 * @property {number} fuelL
 * @property {number} seconds
 * @property {number | null} tankKm How far a full tank goes. Null without the tank's size.
 */

/**
 * @typedef {object} PlanSources What a plan is made from, beside a `LoadedCurve`. `loadPlan` gives both as one.
 * @property {import("./journey.js").JourneyInBrief[]} journeys Those that have a `fastPart`.
 */

export {};
