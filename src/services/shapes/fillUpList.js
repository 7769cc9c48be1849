/**
 * @typedef {"km" | "mi"} DistanceUnit
 * @typedef {"L" | "usGal" | "ukGal"} FuelUnit
 * @typedef {"dayFirst" | "monthFirst" | "yearFirst"} DateOrder
 *
 * @typedef {object} Stated What one part of a file says of the units. Each list holds all that it can mean.
 * @property {DistanceUnit[]} [distance]
 * @property {FuelUnit[]} [fuel]
 * @property {("metric" | "us" | "uk" | "kmPerL")[]} [consumption] By the unit system that shows it so.
 * @property {DateOrder[]} [dateOrder]
 * @property {string} [currency] A code or a sign.
 *
 * @typedef {object} ListRow A row's wanted cells. A number is in the file's unit: null if empty, and NaN if unreadable.
 * @property {number} line
 * @property {string} car
 * @property {string} dateText
 * @property {ReturnType<import("../driveFiles/stamps.js").readDayAndTime>} date
 * @property {number | null} amount
 * @property {number | null} odometer
 * @property {number | null} trip The distance since the fill-up before.
 * @property {number | null} distance One of those two, by its column's name.
 * @property {number | null} consumption
 * @property {number | null} cost The total.
 * @property {number | null} unitPrice
 * @property {number | null} price One of those two, by its column's name.
 * @property {Stated} stated By the words beside its numbers, and by its currency's cell.
 * @property {boolean} full
 * @property {boolean} followsMissed
 * @property {"liquid" | "lpg" | "gas" | "noFuel"} fuel "gas" is sold by weight. "noFuel" is AdBlue or a charge.
 * @property {"cells" | "invalid" | "flag" | "car" | "sum" | null} fault "sum" is a heading or a total.
 *
 * @typedef {object} FillUpList A file of fill-ups, before its units are settled. It holds no station, note or position.
 * @property {string | null} app Null for a spreadsheet.
 * @property {boolean} isNewestFirst As that app writes it.
 * @property {Record<string, Stated>} columns Those that it has, by field.
 * @property {boolean} mayBeMoney Its amounts are named only "Amount", and no other column is named as their cost.
 * @property {Stated} declared By the part before the table.
 * @property {ListRow[]} rows In the file's order.
 *
 * @typedef {object} Reading One way to read a list.
 * @property {string} car
 * @property {DateOrder} dateOrder
 * @property {"odometer" | "trip"} distanceIs What the `distance` column holds.
 * @property {DistanceUnit} distance
 * @property {FuelUnit} fuel
 * @property {"total" | "perUnit"} priceIs What the `price` column holds.
 *
 * @typedef {object} ListQuestion What the file leaves open.
 * @property {keyof Reading} kind
 * @property {string[]} options The likeliest first.
 * @property {string | null} answer
 * @property {string | number} [example] From the file.
 *
 * @typedef {object} RowRemark Why a row was skipped, or for "currency" and "price" only its cost.
 * @property {ListRow["fault"] | "date" | "amount" | "odometer" | "unit" | "otherFuel" | "noFuel" | "form"
 *   | "money" | "falling" | "currency" | "price"} kind
 * @property {number} line
 * @property {string} dateText
 * @property {string} [message] The form's.
 *
 * @typedef {object} ListPreview What saving a list would do. An open question counts as its likeliest option.
 * @property {FillUpList} list
 * @property {ListQuestion[]} questions
 * @property {Reading} reading
 * @property {ListedFillUp[]} fillUps Oldest first, with those that are here already.
 * @property {number} newCount
 * @property {number | null} lPer100 Over its tanks.
 * @property {RowRemark[]} skipped
 * @property {RowRemark[]} unpriced
 *
 * @typedef {Pick<import("./fillUp.js").FillUp, "vehicleId" | "atMs" | "litres" | "odometerKm" | "sinceKm" | "full" | "cost"
 *   | "follows"> & { isTimed: boolean }} ListedFillUp One that is not timed stands at noon.
 */

export {};
