/**
 * @typedef {object} Figures A trip's columns, which outlast its report. Litres are as measured, before the pump.
 * @property {"adapter" | "phone"} mode
 * @property {boolean} mixed The adapter was lost while the car was moving.
 * @property {number} distanceKm
 * @property {number} durationS
 * @property {number | null} fuelUsedL
 * @property {number | null} lPer100 Over the seconds that have a fuel rate.
 * @property {number | null} fuelShare Their share of the distance.
 * @property {number} drivingScore
 * @property {number} styleCostL For a car of its class.
 * @property {number} idleS
 * @property {number} stopCount
 * @property {number} harshCount
 * @property {number} maxSpeedKmh
 * @property {number | null} climbM
 * @property {number} gapS With `gapFuelL`, what lies in gaps and so in no phase.
 * @property {boolean | null} coldStart
 * @property {number | null} warmupS
 * @property {number | null} bestSteadyKmh
 */

/**
 * @typedef {object} Report What the screens need of one trip, at a size that does not grow with it. Its fuel is as
 * measured: what is shown comes from the `charts` of its explanation.
 * A `part` is how a second was driven, as `analysis/measuring/phases.js` names it: a finer phase, or a gap.
 * @property {{ part: string, seconds: number, fuelL: number | null }[]} breakdown
 * @property {{ harsh: number, idle: number, uneven: number, fast: number }} deductions The points that the score lost.
 * @property {import("./analysis.js").CandidateStretch[]} stretches
 * @property {{ skipped: "unread" | "hybrid" } | { warmUp: string, idle: string }} engineChecks Each is "signal",
 *   "fine" or "unknown".
 * @property {import("./cleanTrip.js").FuelAccount} fuel
 * @property {number | null} startCoolantC
 * @property {Timeline} timeline
 * @property {object} gaps With `carried`, as in `CleanTrip`.
 * @property {{ stepKm: number, heightM: (number | null)[] } | null} elevation Heights count from the start.
 * @property {import("./steady.js").SteadyCurve} steady
 */

/**
 * @typedef {object} Timeline One value for every `stepS` seconds: their mean, or the trip's peak if they hold it.
 * @property {number} stepS
 * @property {(number | null)[]} speedKmh
 * @property {(number | null)[] | null} fuelRateLh
 * @property {string[]} part
 */

/**
 * @typedef {object} Route The line to draw, as one array for each of a point's values.
 * @property {number[]} lat
 * @property {number[]} lon
 * @property {number[]} t Seconds from the trip's start.
 * @property {string[]} part How the road from there on was driven.
 * @property {{ kind: "stop" | "harsh", lat: number, lon: number, count: number }[]} pins
 */

/** @typedef {{ phase: string, seconds: number, fuelL: number | null }} PhaseTotal */

/** @typedef {{ kind: string, t: number, value: string }} EngineSignal A hint about the engine, seen at second `t`. */

export {};
