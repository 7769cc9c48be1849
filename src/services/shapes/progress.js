/**
 * @typedef {object} Calendar Days and weekdays are those of `utils/calendar.js`.
 * @property {number} today
 * @property {number} firstWeekday
 */

/**
 * @typedef {Progress & { vehicle: import("./vehicle.js").Vehicle, car: import("./car.js").Car,
 *   journeys: import("./journey.js").JourneyInBrief[] }} LoadedProgress
 *
 * @typedef {Sum & RecentDriving} Progress
 *
 * @typedef {object} RecentDriving
 * @property {boolean} showsLitres False while the car is known only by its class, when only shares may be shown.
 * @property {(Period & { fromDay: number })[]} weeks From the first with a trip to this one. Empty with no trips.
 * @property {(Period & { fromDay: number })[]} months The last, and this one.
 *
 * @typedef {{ year: Year, soFar: null, wait: null } | { year: null, soFar: Period, wait: Wait }} Sum
 *
 * @typedef {object} Wait What a year still needs.
 * @property {number} moreTrips
 * @property {number | null} fromDay The earliest for the last of them. Null with no dated trip.
 */

/**
 * @typedef {object} Worth Fuel, true to the pump.
 * @property {number} fuelL
 * @property {number | null} cost Null without a price.
 * @property {number} share Of all the fuel of its year or period.
 */

/**
 * @typedef {object} Period Some trips, added up as their reports price them.
 * @property {number} tripCount
 * @property {number} pendingCount Trips whose report is being made again. They add only their distance.
 * @property {number} km
 * @property {Worth} fuel
 * @property {Worth} driver What the driver's own causes added.
 * @property {number} estimatedL From the car's model, or from a source that only estimates.
 * @property {number | null} lPer100 Null under 1 km.
 */

/**
 * @typedef {object} Year A year like the car's recent weeks, by the car as it is and at today's price.
 * @property {Worth} fuel
 * @property {Worth} driver The sum of the `causes`.
 * @property {(Worth & { cause: string })[]} causes The driver's, the largest first.
 * @property {(Worth & { cause: string, addedS: number })[]} changes What cutting a cause would save, where that counts,
 * the largest first. `addedS` is the time that it takes on a trip where it matters.
 * @property {boolean} showsLitres
 * @property {boolean} estimated Some of its trips' fuel was not measured.
 * @property {number} km
 * @property {boolean} isByOdometer
 * @property {number} unrecordedKm What the odometer shows beyond the trips.
 * @property {number} onceKm Of unusually long days and holidays, which count once.
 * @property {number} pausedWeeks A break in the driving, which counts once too.
 * @property {number} tripCount Those that it rests on, from `fromDay` to `toDay`.
 * @property {number} fromDay
 * @property {number} toDay
 * @property {(Partial<PricedTrip> & { trip: object, day: number, times: number })[]} recorded Its trips, each with how
 * often it is driven in the year. One whose report waits is not priced.
 */

/**
 * @typedef {import("./explanation.js").Appraisal & TripParts} PricedTrip Its `fuel` also has the day's `pricePerL` and `cost`.
 *
 * @typedef {object} TripParts
 * @property {Object<string, number>} byKind Litres by cause. Empty for a trip that has no causes.
 * @property {number} driverL
 * @property {Object<string, { kind: string, savedL: number }>} savings By the driver's cause, the change that cuts it.
 * @property {number} sinceThen The car as it is would take so many times these litres.
 */

export {};
