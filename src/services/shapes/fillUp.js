/**
 * @typedef {object} FillUp One payment at the pump, as the driver entered it. It holds no place.
 * @property {string} id
 * @property {string} vehicleId
 * @property {number} atMs Milliseconds since 1970.
 * @property {number} litres
 * @property {number | null} odometerKm
 * @property {number | null} sinceKm The distance since the fill-up before, from a list that has no reading for it.
 * @property {boolean} full Whether the tank was full afterwards.
 * @property {number | null} cost The total paid, in whatever currency the driver uses.
 * @property {"missed" | "newOdometer" | null} follows What parts it from the fill-up before: one that was never
 * entered, or an odometer that counts afresh.
 * @property {boolean} confirmed The form questioned it, and the driver said that it is right.
 * @property {number | null} agreedFactor A large correction of a sensor that the driver agreed to at this fill-up, or 1 if
 *   they said that the sensor is right.
 */

/**
 * @typedef {object} FillUpRow A fill-up, and what the car makes of it.
 * @property {FillUp} fillUp
 * @property {import("./car.js").Tank | null} tank The one that it ends.
 * @property {boolean} isInTank Its fuel counts in a tank.
 * @property {"twice" | "odometer" | null} doubt
 * @property {boolean} hasOddPrice
 */

export const FOLLOWS = ["missed", "newOdometer"];
