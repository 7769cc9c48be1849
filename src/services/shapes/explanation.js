/**
 * @typedef {object} Explanation What `explainTrip` makes of a trip, its car and the trips before it.
 * All litres are true to the pump. Every `cost` is null without a price.
 * @property {Fuel} fuel
 * @property {Added} added
 * @property {Usual | null} usual Null with no earlier trip to compare, under 1 km, or with partly measured fuel.
 * @property {Change[]} changes Largest saving first.
 * @property {Stretch[]} stretches Up to three, costliest first.
 */

/**
 * @typedef {object} Fuel
 * @property {"measured" | "partial" | "estimated"} basis "partial": measured over under 90% of the distance.
 * @property {number} totalL The whole trip: `measuredL` and `estimatedL` together.
 * @property {number | null} measuredL
 * @property {number | null} estimatedL For what was not measured. Null when the basis is "measured".
 * @property {[number, number] | null} rangeL Holds the true `totalL` nine times in ten. Null likewise.
 * @property {number | null} lPer100 Of the measured part if there is one, else estimated. Null under 1 km.
 * @property {boolean} showsLitres False while `totalL` rests on an estimate for a car that is not known yet.
 * @property {number | null} correction The pump's factor, by which the report's measured rates and phases are
 * still to be multiplied. Null when no tank corrects this trip.
 * @property {number | null} pricePerL
 * @property {number | null} cost Of `totalL`.
 */

/**
 * @typedef {object} Added `steadyL`, the causes and `restL` add up to the trip's `totalL`.
 * @property {number} steadyL The same distance at the roads' own pace, level, warm and without a stop.
 * @property {Cause[]} causes Largest first; those of no size are left out. Only "hills" can be negative.
 * @property {number} restL What the driving does not explain, of either sign. 0 for an estimate.
 * @property {{ fuelL: number, share: number, lPer100: number }} driver The driver's causes together.
 * @property {number} styleCostL The "uneven" cause, or 0.
 */

/**
 * @typedef {object} Cause
 * @property {"uneven" | "speed" | "waiting" | "stops" | "crawling" | "hills" | "cold"} kind
 * @property {"driver" | "road"} owner The first three kinds are the driver's.
 * @property {number} fuelL
 * @property {number} share Of the trip's `totalL`.
 * @property {number | null} cost
 * @property {import("./analysis.js").Measure} measure
 */

/**
 * @typedef {object} Usual The trip against up to five before it. More fuel is positive, and the causes and the
 * rest add up to the difference.
 * @property {"measured" | "estimated"} basis
 * @property {number} tripCount
 * @property {{ id: string, startedAt: number, drivingScore: number, km: number, lPer100: number }[]} earlier
 * Those trips, newest first.
 * @property {number} skippedCount Trips passed over, since their fuel was not known in the same way.
 * @property {number} usualLPer100
 * @property {number} lPer100
 * @property {number} differenceLPer100
 * @property {number} differenceShare Of `usualLPer100`.
 * @property {"better" | "same" | "worse"} trend
 * @property {Difference[]} causes Every kind, and "pace" (slower or faster roads), by size whatever the sign.
 * @property {number} restLPer100
 * @property {{ km: number, litres: Object<string, number> }[]} history Litres by cause: this trip's, then the
 * earlier ones'.
 * @property {{ tripCount: number, share: number } | null} lastingRest The latest trips, this one included, each
 * burnt more than the driving explains, by about this share over the trips before them.
 */

/**
 * @typedef {object} Difference
 * @property {string} kind
 * @property {"driver" | "road"} owner
 * @property {number} lPer100
 * @property {import("./analysis.js").Measure} measure This trip's.
 * @property {import("./analysis.js").Measure} usualMeasure The earlier trips', over this trip's distance.
 */

/**
 * @typedef {object} Change A change of driving. It never saves more than its cause cost.
 * @property {"smooth" | "slower" | "switchOff"} kind
 * @property {"uneven" | "speed" | "waiting"} cause
 * @property {number} savedL
 * @property {number} share Of the trip's `totalL`.
 * @property {number | null} cost
 * @property {{ km: number, savedL: number, cost: number | null } | null} yearly Over a year of driving like this,
 * once the odometer or a week of trips tells how far that is.
 * @property {number} [fromKmh] For "slower", with `toKmh` and the `addedS` that it takes.
 * @property {number} [seconds] For "switchOff".
 */

/**
 * @typedef {import("./analysis.js").CandidateStretch & { fuelL: number, cost: number | null }} Stretch
 * `fuelL` is what its cause added there.
 */

export {};
