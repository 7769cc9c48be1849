/**
 * @typedef {object} Journey One vehicle's trips from about the same place to about the same place, in that direction.
 * It holds no position.
 * @property {string} id
 * @property {string} vehicleId
 * @property {string | null} name As the driver typed it.
 */

export {};
