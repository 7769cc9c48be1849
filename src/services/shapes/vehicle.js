/**
 * @typedef {object} Vehicle
 * @property {string} id
 * @property {string} name
 * @property {string} fuelType A key of `FUEL_TYPES`.
 * @property {string} massClass A key of `MASS_CLASSES`.
 * @property {number | null} displacementL
 * @property {number | null} tankL
 * @property {number | null} pricePerL As typed, for a vehicle without priced fill-ups.
 * @property {number | null} averageLPer100 What the driver says that it usually uses.
 * @property {number | null} averageAtMs When that was said. It is about the car as it then was.
 * @property {{ lPer100: number, atMs: number }[]} earlierAverages What was said before, oldest first, for the trips
 *   before a change. They go when the average is cleared.
 * @property {number | null} agreedFactor The large correction of its sensor that the driver agreed to, or 1 if they
 *   said that the sensor is right. It lapses when the average or the adapter changes.
 * @property {string | null} adapterId
 * @property {string[]} supportedPids
 * @property {string | null} saidFuelType A fuel that the car names and the driver has overruled. It lapses when the
 *   fuel type or the adapter changes, and when the car agrees with the vehicle.
 * @property {boolean} archived
 * @property {boolean} demo
 * @property {boolean} hasTrips
 * @property {number} createdAt
 */

export {};
