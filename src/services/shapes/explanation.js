/**
 * @typedef {"whole" | "partial" | "mostlyMissing" | "battery"} Standing What a trip's figures are worth. Only a
 * "whole" trip has a verdict, and only it and a "partial" one have causes. "battery" also covers any trip that burnt
 * next to nothing.
 */

/** @typedef {{ standing: Standing, fuel: Fuel }} Appraisal What `appraise` decides. Its `fuel` has no range or price. */

/**
 * @typedef {object} Account What needs no other trip.
 * @property {Standing} standing
 * @property {Fuel} fuel
 * @property {import("./analysis.js").TripSums["shares"]} shares
 * @property {Added | null} added Null where the standing allows no causes.
 * @property {number} styleCostL What uneven speed added, whatever the standing.
 */

/**
 * @typedef {Account & Explained} Explanation What `explainTrip` makes of a trip, its car and the trips before it.
 * All litres are true to the pump. Every `cost` is null without a price.
 *
 * @typedef {object} Explained The last three are empty unless the trip's report was given.
 * @property {Usual | null} usual Null for a trip that gets no verdict.
 * @property {LastingRest | null} lastingRest
 * @property {Change[]} changes Largest saving first.
 * @property {Stretch[]} stretches Up to three, costliest first.
 * @property {Recent | null} recent Null with no bar to draw.
 * @property {Charts | null} charts
 */

/**
 * @typedef {object} Fuel
 * @property {import("./cleanTrip.js").FuelSource | null} source Null where all of it is the model's.
 * @property {number} knownShare Of the way, in whole percents: what has a fuel rate or, with no source, was recorded.
 * @property {number} totalL The whole trip's: `measuredL`, and the model's litres for the rest of the way.
 * @property {number | null} measuredL What the source gave.
 * @property {boolean} isEstimate There is no source, or one that only estimates.
 * @property {number} estimatedL The part of `totalL` that comes from the model or from such a source.
 * @property {[number, number] | null} rangeL Holds the true `totalL` nine times in ten. Null unless the model's part
 * is what makes it uncertain.
 * @property {number | null} lPer100 Of the measured part if there is one, else estimated. Null under 1 km.
 * @property {boolean} showsLitres False while `totalL` rests on an estimate for a car that is not known yet.
 * @property {number | null} correction The pump's factor, which every figure here already holds. Null when no tank
 * corrects this trip.
 * @property {number | null} pricePerL
 * @property {number | null} cost Of `totalL`.
 */

/**
 * @typedef {object} Charts The stored figures of the same names, true to the pump.
 * @property {import("./report.js").Timeline} timeline
 * @property {import("./report.js").Report["breakdown"]} breakdown
 * @property {import("./report.js").PhaseTotal[]} phases
 * @property {number} gapFuelL
 * @property {import("./steady.js").SteadyCurve} steady
 */

/**
 * @typedef {object} Added `steadyL`, the causes and `restL` add up to the trip's `totalL`.
 * @property {number} steadyL The same distance at the roads' own pace, level, warm and without a stop.
 * @property {Cause[]} causes Largest first; those of no size are left out. Only "hills" can be negative.
 * @property {number} restL What the driving does not explain, of either sign. 0 for the model's estimate.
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
 * @typedef {object} UsualInBrief The trip against up to five comparable ones before it. More fuel is positive, and
 * every `LPer100` is litres for 100 km of `km`.
 * @property {"journey" | "alike"} by On a journey litres are compared, and between trips that are only alike, consumption.
 * @property {string[]} tripIds Those trips, newest first. A journey's all went by its usual way, if it has one.
 * @property {number} km A journey's usual distance, and else the trip's own.
 * @property {{ isOther: boolean, extraKm: number } | null} way On a journey: whether the trip went by another way, and
 * how much longer it was. On the usual way that comes from where the recordings began and ended, and is no choice.
 * @property {number} usualLPer100
 * @property {number} differenceLPer100
 * @property {number} scatterLPer100 A difference up to this is ordinary for those trips. A tenth never is.
 * @property {"better" | "same" | "worse"} trend The verdict. It is "same" within the scatter, and also where the
 * `extraKm` of the usual way are most of the difference, and the rest is within it.
 */

/** @typedef {Appraisal & { usual: UsualInBrief | null }} ExplanationInBrief What a row of the list is given. */

/**
 * @typedef {UsualInBrief & Differences} Usual
 *
 * @typedef {object} Differences The causes and the rest add up to the difference.
 * @property {number | null} usualL For `km`. This and the next two are null while the trip's litres are held back.
 * @property {number | null} differenceL
 * @property {number | null} usualDurationS On a journey.
 * @property {boolean} isWayToAvoid The trip left a way that the driver repeats, for one that is no call somewhere else and
 * has not proved as lean.
 * @property {Difference[]} causes Every kind, "pace" (slower or faster roads) and, on a journey, "way", by size whatever
 * the sign.
 * @property {number} restLPer100 It holds what a change to the car did since the usual's trips.
 * @property {import("./carChange.js").CarChange | null} carChange The marked change that accounts for most of the rest.
 * @property {TripParts[]} history This trip's, then those of the usual, then up to five more of their kind.
 */

/**
 * @typedef {object} LastingRest Up to this trip the car has burnt more than the driving explains, and no change is
 * marked for it.
 * @property {number} sinceMs The start of the first such trip or tank.
 * @property {number} share Over those before it.
 * @property {"trips" | "tanks"} by
 * @property {number} count Of those since.
 */

/**
 * @typedef {object} TripParts
 * @property {number} km
 * @property {number} countedKm What its litres are divided by: a journey's usual distance, and else `km`.
 * @property {string | null} wayId Null unless the usual is a journey's.
 * @property {Object<string, import("./analysis.js").Measure>} measures
 * @property {number} totalL
 * @property {Object<string, number>} litres By cause, and for "pace".
 * @property {{ speed: number, waiting: number }} chances Kilometres of fast road, and seconds of long waits.
 */

/**
 * @typedef {object} Recent The comparison bar, which gives no verdict.
 * @property {"lPer100" | "drivingScore"} metric
 * @property {number} value This trip's.
 * @property {number} average Of the `earlier` ones, weighted by distance.
 * @property {number} averageAsMeasured The same before the pump, for the AI payload.
 * @property {{ id: string, startedAt: number, value: number }[]} earlier Newest first.
 * @property {number} otherRoadCount How many of them were other journeys or, with no route, of another length or pace.
 * @property {number} skippedCount Trips passed over, since they have no such figure for the whole way.
 */

/**
 * @typedef {object} Difference
 * @property {Cause["kind"] | "pace" | "way"} kind "way" is what the extra distance took, and what goes with another way's
 * roads, or with the ends of the usual one. Its measure is `{ km }`.
 * @property {"driver" | "road"} owner A fall in one of the driver's causes is the road's if less was at stake.
 * @property {number} lPer100
 * @property {import("./analysis.js").Measure} measure This trip's.
 * @property {import("./analysis.js").Measure} usualMeasure The earlier trips': their mean on a journey, and
 * else over this trip's distance.
 */

/**
 * @typedef {object} Change A change of driving. It never saves more than its cause cost.
 * @property {"smooth" | "slower" | "switchOff"} kind
 * @property {"uneven" | "speed" | "waiting"} cause
 * @property {number} savedL
 * @property {number} share Of the trip's `totalL`.
 * @property {number | null} cost
 * @property {{ km: number, savedL: number, cost: number | null } | null} yearly Over the car's `Year`, as Progress
 * has it. Null where that shows no such habit, and while litres are held back.
 * @property {number} [fromKmh] For "slower", with `toKmh` and the `addedS` that it takes.
 * @property {number} [seconds] For "switchOff".
 */

/**
 * @typedef {import("./analysis.js").CandidateStretch & { fuelL: number, cost: number | null }} Stretch
 * `fuelL` is what its cause added there.
 */

export {};
