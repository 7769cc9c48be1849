/**
 * @typedef {object} Analysis What `analyseTrip` makes of one recording. It never depends on another trip.
 * @property {number} startT The recording's second at which the trip starts.
 * @property {import("./report.js").Figures} figures
 * @property {TripSums} sums
 * @property {Lessons} lessons
 * @property {import("./report.js").Report} report
 * @property {import("./report.js").PhaseTotal[]} phases
 * @property {import("./report.js").EngineSignal[]} signals
 * @property {import("./report.js").Route | null} route The only part that holds positions.
 * @property {import("./cleanTrip.js").Series} series With `accelMs2` and `phase`. It is not stored.
 */

/**
 * @typedef {number[]} Terms Totals of the fuel model's terms, in the order of `car/terms.js`.
 * Their product with a car's coefficients is litres.
 */

/**
 * @typedef {object} TripSums About 1 KB of JSON, from which any car gives the trip's litres and causes.
 * @property {number} km
 * @property {{ source: string, fuelL: number, km: number, lPer100: number | null } | null} measured
 * @property {Terms} driven The whole drive.
 * @property {Terms | null} unmeasured The part of it that has no fuel rate.
 * @property {Object<string, Terms>} causes What each cause added to steady driving.
 * @property {Terms} eased What easing off on the fast stretches would take away.
 * @property {{ kmh: number, addedS: number }} easing The mean speed that this leaves, and the time it takes.
 * @property {Object<string, Measure>} measures By cause.
 * @property {{ recordedTime: number, recordedWay: number, electricWay: number | null }} shares Of the trip's time and
 * distance, what lies outside gaps; and of a hybrid's recorded distance, what it covered with its engine stopped.
 * @property {number} fastRoadKm Driven where high speed was a choice.
 * @property {number} switchedOffS Of long waits, what was spent with the engine off.
 */

/**
 * @typedef {object} Measure What a cause amounts to in plain terms. Each kind has its own fields:
 * - uneven: `slowdowns`, the times that speed was gained and lost again between stops.
 * - speed: `seconds` above `FAST_KMH`, and their mean `kmh`.
 * - waiting: `seconds` of long standstills in which the engine ran, or may have.
 * - stops: `count`, and the `seconds` stood at them.
 * - crawling: `seconds` moving below `CRAWL_KMH`, in spells too long to be a mere stop.
 * - hills: `climbM`, and `riseM` from start to end, which is negative downhill. Null without heights.
 * - cold: `startC` and the `seconds` before the engine was warm. Null where the coolant is unknown:
 *   the cause is then what this car's starts usually cost.
 * - pace: the `kmh` that the roads allowed, apart from stops, crawling and high speed.
 */

/**
 * @typedef {Object<string, number[]>} Lessons What a trip teaches of its car. Vectors of one name have one length,
 * and add up over trips element by element. A trip has only some of the names, or none.
 */

/**
 * @typedef {object} CandidateStretch A part of the trip in which one of the driver's causes was at work.
 * @property {"uneven" | "speed" | "waiting"} kind
 * @property {number} fromS From the trip's start.
 * @property {number} toS
 * @property {number} share Of that cause's fuel.
 * @property {number} lowKmh
 * @property {number} meanKmh
 * @property {number} topKmh
 * @property {number} slowdowns
 */

export {};
