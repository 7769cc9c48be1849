/**
 * @typedef {object} Progress A vehicle's recent driving. Days are those of `utils/calendar.js`.
 * @property {boolean} showsLitres False while the car is not known, when only comparisons may be shown.
 * @property {Period[]} weeks From the first with a trip to this one, without a gap. Empty with no trips.
 * @property {{ now: Period, before: Period }} week
 * @property {{ now: Period, before: Period }} month
 * @property {Period | null} lately The latest weeks that hold enough driving to judge, or else all of them.
 * @property {Course | null} course Null until `lately` and the weeks before it have enough such driving.
 */

/**
 * @typedef {object} Period The trips that started on its days. Litres are true to the pump.
 * @property {number} fromDay
 * @property {number} tripCount
 * @property {number} pendingCount Trips whose report is being made again. They add only their distance.
 * @property {number} km
 * @property {number} measuredL
 * @property {number} estimatedL From the car's model, or from a source that only estimates.
 * @property {number | null} cost Null without a price.
 * @property {number | null} lPer100 Null under 1 km, like `driverLPer100`.
 * @property {number | null} driverLPer100 What the driver's own causes added, on the trips that have causes.
 */

/**
 * @typedef {object} Course `lately` against the weeks before it, by their comparable trips of one fuel source.
 * @property {"better" | "same" | "worse" | "otherRoads"} driver The last where the roads were of another pace.
 * @property {"better" | "same" | "worse"} fuel
 * @property {number} fuelShare The change in consumption. More fuel is positive.
 */

export {};
