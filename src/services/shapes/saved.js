/**
 * @typedef {object} Saved The driver's own part of the fuel, against what the driving of the first weeks would have
 * added on the same trips. Less fuel is positive.
 * @property {"saved" | "grown" | "unclear"} verdict "unclear": it is within what chance and traffic can do.
 * @property {SavedAmount} amount
 * @property {[SavedAmount, SavedAmount]} range Meant to hold it at least nine times in ten. It spans 0 just when that
 * is "unclear".
 * @property {"uneven" | "speed" | "waiting" | null} cause The one that makes up most of it, if one does.
 * @property {number} tripCount The trips that it was saved on.
 * @property {number} km Of those.
 * @property {number} firstTripCount The trips of the first weeks that they are held against.
 * @property {number | null} fromDay Where the history is too long to read, the day from which it is counted.
 */

/**
 * @typedef {object} SavedAmount
 * @property {number | null} fuelL Null while litres are held back.
 * @property {number | null} cost At the prices of those trips. Null without litres or a price.
 * @property {number} share Of what those trips would have burnt.
 * @property {boolean} estimated Some of their fuel was not measured.
 */

export {};
