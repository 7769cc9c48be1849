/**
 * @typedef {object} Journey One vehicle's trips from about the same place to about the same place, in that direction.
 * It holds no position.
 * @property {string} id
 * @property {string} vehicleId
 * @property {string | null} name As the driver typed it.
 */

/**
 * @typedef {object} JourneyInBrief A row of Progress.
 * @property {Journey} journey
 * @property {JourneyCost | null} usual What its next trip would be held against. Null with no whole trip.
 * @property {number} km The usual one, else of its latest trip.
 * @property {number | null} minuteOfDay When most of its trips leave, by the local clock. Null if at no one time.
 * @property {FastPart | null} fastPart Null if few of its latest trips had one.
 * @property {number | null} tripsAYear Null until its trips show a habit, and once it has been given up.
 */

/** @typedef {{ km: number, kmh: number }} FastPart What is driven above `FAST_KMH` on one trip, and its mean speed. */

/**
 * @typedef {JourneyInBrief & JourneyDetail} LoadedJourney All that a journey's page shows.
 *
 * @typedef {object} JourneyDetail
 * @property {boolean} isWaiting Some of its latest trips are left out until their reports are made again.
 * @property {Choice} choice
 * @property {JourneyTrip[]} trips Those that were read and are whole or on the battery, oldest first.
 * @property {Way[]} ways Its usual way and its latest few, in the order in which they were first driven.
 */

/**
 * @typedef {object} JourneyAmount Fuel, true to the pump.
 * @property {number | null} fuelL Null while litres are held back, since the car is known only by its class.
 * @property {number | null} cost Null then too, and without a price.
 * @property {number} share Of the journey's usual fuel, so 1.1 is a tenth more. A saving's is of the worse option's.
 * @property {boolean} estimated
 */

/** @typedef {JourneyAmount & { km: number, durationS: number }} JourneyCost What one trip takes. */

/**
 * @typedef {JourneyCost & TripOfJourney} JourneyTrip Priced as its own report is.
 *
 * @typedef {object} TripOfJourney
 * @property {string} id
 * @property {number} startedAt
 * @property {number | null} utcOffsetMin
 * @property {string | null} letter Its way's. Null for a way that is not among the `ways`.
 */

/**
 * @typedef {JourneyCost & WayOfJourney} Way Its fuel and time are the journey's usual, plus what it adds to the usual
 * way like for like.
 *
 * @typedef {object} WayOfJourney
 * @property {string} id
 * @property {string} letter "A" for the first of the `ways`.
 * @property {boolean} isUsual The journey's usual goes by it.
 * @property {number} tripCount How many of the `trips` took it.
 * @property {import("./report.js").Route | null} route Of its latest trip that still has one.
 */

/**
 * @typedef {object} Choice The one thing that a journey's trips show. Its `kind` is:
 * - "change": taking `better` in place of `worse` would save most.
 * - "settled": `better` beats `worse`, and the driver already takes it.
 * - "tooFew": about `moreTrips` more would tell `better` from `worse`, which is only how they stand so far.
 * - "alike": the two are much the same.
 * - "tangled": the two were driven at other hours or times of year, so more of the same would not tell.
 * - "unclear": the gap is too small for the journey's scatter, with as many trips as are ever read.
 * - "untried": there is one way and one hour. It has no other field.
 * @property {"change" | "settled" | "tooFew" | "alike" | "tangled" | "unclear" | "untried"} kind
 * @property {"way" | "hour" | "pace"} [about]
 * @property {Option} [better]
 * @property {Option} [worse]
 * @property {JourneyAmount} [saved] On one trip, for "change" and "settled".
 * @property {number} [addedS] What the better one takes longer. Negative if it is quicker.
 * @property {(JourneyAmount & { tripCount: number }) | null} [yearly] For "change", over the `tripCount` trips a year on
 * which the worse one is taken. Null until the trips tell how often that is.
 * @property {number} [moreTrips]
 */

/**
 * @typedef {{ letter: string, km: number } | { minuteOfDay: number } | { kmh: number }} Option A way, a time of leaving
 * by the local clock, or the mean speed on the fast stretches.
 */

export {};
