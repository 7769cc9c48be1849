/**
 * @typedef {object} CarChange A change to the car that the driver has marked, such as new tyres or a roof box.
 * @property {string} id
 * @property {string} vehicleId
 * @property {number} atMs Trips that start from then on are of the changed car.
 * @property {string} name In the driver's words.
 */

export {};
