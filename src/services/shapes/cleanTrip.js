/**
 * @typedef {import("../analysis/cleaning/fixes.js").Fix} Fix
 *
 * @typedef {object} Series One believed value a second, null where it is unknown.
 * @property {(number | null)[]} speedKmh Null in a gap.
 * @property {(number | null)[]} gradePct
 * @property {(number | null)[]} fuelRateLh
 * @property {(number | null)[]} rpm
 * @property {(number | null)[]} coolantC
 *
 * @typedef {"engine" | "airflow" | "pressure" | "otherApp"} FuelSource
 *
 * @typedef {object} FuelAccount Where a trip's litres came from, or why it has none.
 * @property {FuelSource | null} source
 * @property {null | "phone" | "adapterLost" | "rejected" | "needsLambda" | "needsDisplacement" | "noSource"} missing
 *   `adapterLost`: the car answered too briefly to tell. `rejected`: it has a source, and none was believed.
 * @property {{ source: FuelSource, why: "stuck" | "tooLow" | "tooHigh" | "atOdds", partly: boolean }[]} rejected
 *   Best first; `partly` if it was believed for the rest of the trip.
 *   `stuck`: it does not follow the car's work. `tooLow`, `tooHigh`: for that work. `atOdds`: with the next source.
 * @property {number | null} ceilingL With `needsLambda`, what the air would have burnt at the exact mix.
 * @property {number | null} ethanolPct The share that the car reported, where it set the blend.
 * @property {boolean} looksDiesel The engine behaved as a diesel and was taken for one, though saved with another fuel.
 *
 * @typedef {object} CleanTrip A recording, cleaned and cut to the trip itself.
 * @property {number} startT The recording's second at which the series begin.
 * @property {Series} series
 * @property {Record<string, (number | null)[]>} engine Each engine channel, second by second as the series.
 * @property {number[]} alongM How far the car had come at each second.
 * @property {(number | null)[]} heightNodes The road's relative height at even steps along it.
 * @property {{ positions: Fix[], positionAt: (Fix | null)[], from: number }} track The believed positions, for the
 *   route. They count seconds from the first sample, which is `from` seconds before the series.
 * @property {"adapter" | "phone"} mode
 * @property {boolean} mixed The adapter was lost while the car was moving.
 * @property {FuelAccount} fuel
 * @property {{ km: number, atStart: boolean, atEnd: boolean, uncountedKm: number }} gaps The distance across gaps,
 *   and whether the trip begins or ends with one. `uncountedKm` is no part of the trip: it lies across gaps before or
 *   after it, where the car stood on both sides and the way could have been walked.
 * @property {{ km: number, seconds: number, gapS: number } | null} carried What was left out as a ferry or a tow.
 *   `gapS` of its seconds lie inside the trip, where they count as a gap with no length.
 */

export {};
