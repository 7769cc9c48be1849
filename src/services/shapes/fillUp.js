/**
 * @typedef {object} FillUp One visit to the pump, as the driver entered it. It holds no place.
 * @property {string} id
 * @property {string} vehicleId
 * @property {number} atMs Milliseconds since 1970.
 * @property {number} litres
 * @property {number} odometerKm
 * @property {boolean} full Whether the tank was full afterwards.
 * @property {number | null} cost The total paid, in whatever currency the driver uses.
 */

export {};
