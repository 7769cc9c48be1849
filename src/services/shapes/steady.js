/**
 * @typedef {object} SteadyCurve Consumption by steady speed, on a level road with a warm engine.
 * @property {SteadyBin[]} bins Those that qualify, slowest first.
 * @property {{ fromKmh: number, seconds: number }[]} thinBins The others.
 * @property {number} missingS The least steady driving that would give an answer.
 * @property {number | null} bestKmh The `kmh` of the lowest bin. Null without an answer.
 * @property {{ fromKmh: number, toKmh: number } | null} tie The range of speeds that may be as good.
 * @property {"slowest" | "fastest" | null} edge Set when the best is just the end of what was driven.
 * @property {GearSaving | null} gear
 */

/**
 * @typedef {object} SteadyBin
 * @property {number} fromKmh
 * @property {number} kmh The speed that its figures are for, which is one that was driven.
 * @property {number} seconds
 * @property {boolean} electric Driven mostly on a hybrid's battery. It shows what was burnt, and never wins.
 * @property {number} lPer100
 * @property {number | null} low The band, meant to hold the truth nine times in ten. Null when `electric`.
 * @property {number | null} high
 */

/**
 * @typedef {object} GearSaving One speed that was driven at two engine speeds, where the lower clearly used less.
 * @property {number} kmh
 * @property {number} lowRpm
 * @property {number} highRpm
 * @property {number} savedShare Of the fuel at `highRpm`.
 * @property {number} highShare Of the time at the two, that at `highRpm`.
 */

/**
 * @typedef {object} FuelBySpeed The measured curve where there is one, carried on by the car's model. It names no best speed.
 * @property {[number, number]} reachKmh The slowest and the fastest speed to ask it for.
 * @property {(kmh: number) => SpeedFuel} at
 * @property {(slowerKmh: number, fasterKmh: number) => SpeedSaving} saving
 */

/**
 * @typedef {object} SpeedFuel
 * @property {number} kmh
 * @property {number} lPer100
 * @property {[number, number]} range Meant to hold the truth nine times in ten.
 * @property {boolean} isMeasured It is at a bin's speed, or between two neighbours'. Electric bins do not count.
 */

/**
 * @typedef {object} SpeedSaving What the slower of two speeds saves. Below 0, it uses more.
 * @property {number} lPer100
 * @property {[number, number]} range Narrower than the two speeds' own ranges suggest, since they share most of their error.
 */

/**
 * @typedef {object} LoadedCurve All that is known of one vehicle's steady speeds. `loadCurve` makes it.
 * @property {object} vehicle
 * @property {import("./car.js").Car} car
 * @property {SteadyCurve} curve Over all its trips, true to the pump.
 * @property {FuelBySpeed | null} bySpeed Null while only the class is known.
 * @property {SpeedFuel[]} estimate `bySpeed` at every 5 km/h from 50 to 150. Empty without it.
 * @property {boolean} hasTrips Without one, nothing shows what driving an average is for.
 * @property {string | null} missingFuel Why it has no steady driving at all: "phone", or a report's `fuel.missing`.
 * @property {number | null} pricePerL The latest.
 */

export {};
