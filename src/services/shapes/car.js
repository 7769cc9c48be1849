/**
 * @typedef {object} Car All that is known of one vehicle's fuel use. `learnCar` makes it.
 * @property {"petrol" | "diesel" | "hybrid"} family
 * @property {number[]} coefficients Litres for each of the model's terms, true to the pump.
 * @property {number[]} uncorrected The same before the pump had its say.
 * @property {number[][]} covariance Of the coefficients.
 * @property {number} tripSpread How far one trip strays from the model, as a standard deviation of its logarithm.
 * @property {Object<string, number>} corrections The pump's factor by fuel source, and for `estimate`.
 * A source that no tank has corrected is absent.
 * @property {Tank[]} tanks Those that the corrections were judged on, oldest first.
 * @property {{ atMs: number, perL: number }[]} prices Oldest first.
 * @property {number | null} kmPerYear By the odometer, else by the recent trips.
 * @property {Known} known
 */

/**
 * @typedef {object} Known How well the car is known.
 * @property {"class" | "learning" | "known"} level At "class", estimated litres are not shown.
 * @property {number} tripCount Trips with measured fuel that taught it.
 * @property {number} measuredKm
 * @property {number} tankCount Tanks that correct it.
 * @property {number} margin A typical estimate is within this share of the truth, nine times in ten.
 * @property {"adapterOrFillUps" | "moreTrips" | "fastRoads" | "town" | "fillUps" | "moreFillUps" | null} next
 * What would teach it most.
 */

/**
 * @typedef {object} Tank From one full fill-up to the next, partial ones included.
 * @property {string} fillUpId The full fill-up that ends it.
 * @property {number} fromMs
 * @property {number} toMs
 * @property {number} km By the odometer.
 * @property {number} litres
 * @property {number | null} pumpLPer100
 * @property {number | null} appLPer100 Of its recorded trips, before any correction. Null with none.
 * @property {number} recordedShare Of `km`.
 * @property {string[]} sources The fuel sources, or "estimate", behind a good part of the app's figure.
 * @property {number | null} ratio The pump's fuel over the app's.
 * @property {number[]} estimatedTerms Of its driving that had no measured fuel.
 * @property {"tooShort" | "tooLittleRecorded" | "odometer" | "implausible" | "disagrees" | null} unused
 * Why it corrects nothing. "odometer": more was recorded than the odometer shows. "implausible": too far from the
 * app's figure for any sensor. "disagrees": too far from the other tanks. The last two suggest a missing or
 * mistyped fill-up.
 */

export {};
