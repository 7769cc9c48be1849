import { extent, groups } from "d3-array";
import { countOf } from "../../utils/format.js";

const DATED_ROWS = 5;

const LABELS = {
  km: "Kilometres",
  mi: "Miles",
  L: "Litres",
  usGal: "US gallons",
  ukGal: "UK gallons",
  dayFirst: "Day first",
  monthFirst: "Month first",
  yearFirst: "Year first",
  odometer: "The odometer",
  trip: "Since the last fill-up",
  total: "The total paid",
  perUnit: "The price of one unit",
};
const UNIT_NAMES = { km: "kilometres", mi: "miles", L: "litres", usGal: "US gallons", ukGal: "UK gallons" };

const QUESTIONS = {
  car: () => "Which of the file's cars is it?",
  dateOrder: (example) => `How is a date like ${example} written?`,
  distanceIs: (example) => `What is a distance like ${example}?`,
  fuel: (example) => `In which unit is an amount like ${example}?`,
  distance: (example) => `In which unit is a distance like ${example}?`,
  priceIs: (example) => `What is a price like ${example}?`,
};

/**
 * A question's `text`, and its `options` as `{ value, label }`.
 * @param {import("../shapes/fillUpList.js").ListQuestion} question
 */
export const questionInWords = ({ kind, options, example }) => ({
  text: QUESTIONS[kind](example),
  options: options.map((value) => ({ value, label: kind === "car" ? value : LABELS[value] })),
});

const REASONS = {
  cells: () => "It has more or fewer cells than the header.",
  invalid: () => "It is marked as invalid.",
  flag: () => "Its full or missed mark is neither yes nor no.",
  car: () => "It names no car.",
  sum: () => "It is a heading or a total.",
  money: () => 'The column "Amount" could be fuel or money. Name it Litres, Gallons or Cost.',
  falling: () =>
    "The odometer falls again and again. If the file holds several cars, name them in a column Car.",
  date: () => "Its date is missing or cannot be read.",
  amount: () => "It has no amount above 0.",
  odometer: () => "Its odometer reading cannot be read.",
  unit: () => "It is in another unit than the rest.",
  otherFuel: () => "It is another fuel than this vehicle's.",
  noFuel: () => "It is AdBlue or a charge.",
  form: ({ message }) => `The fill-up form refuses it: ${message}`,
  currency: (_, code) => `It was paid in another currency than ${code}, which is the one in Settings.`,
  price: (_, code) => `Its cost cannot be read, or is not what fuel costs in ${code}.`,
};

/** "Line 4 (13.11.2025)", or with many "Lines 4, 9–15, 21". */
const rowsInWords = (remarks) => {
  const sorted = [...remarks].sort((a, b) => a.line - b.line);
  const parts =
    sorted.length <= DATED_ROWS
      ? sorted.map(({ line, dateText }) => (dateText ? `${line} (${dateText})` : line))
      : groups(sorted, ({ line }, i) => line - i).map(([, run]) =>
          [...new Set(extent(run, ({ line }) => line))].join("–"),
        );
  return `${sorted.length > 1 ? "Lines" : "Line"} ${parts.join(", ")}`;
};

/**
 * Each reason once, as `{ rows, reason }`.
 * @param {import("../shapes/fillUpList.js").RowRemark[]} remarks
 */
export const remarksByReason = (remarks, format) =>
  groups(remarks, (remark) => REASONS[remark.kind](remark, format.money.currency.code)).map(
    ([reason, alike]) => ({
      rows: rowsInWords(alike),
      reason,
    }),
  );

/** @param {import("../shapes/fillUpList.js").ListPreview} preview */
export const foundInWords = ({ fillUps, newCount, skipped }, format) => {
  if (!fillUps.length) return "No row of this file is a fill-up that can be added.";
  const dates = new Set(extent(fillUps, ({ atMs }) => atMs).map(format.date));
  const hereCount = fillUps.length - newCount;
  return [
    `${countOf(fillUps.length, "fill-up")} ${dates.size > 1 ? "from" : "on"} ${[...dates].join(" to ")}.`,
    hereCount && `${countOf(hereCount, "is", "are")} already here.`,
    skipped.length && `${countOf(skipped.length, "row is", "rows are")} skipped.`,
  ]
    .filter(Boolean)
    .join(" ");
};

/** How the file was read, and what it does not say. */
export const readingInWords = ({ list, reading, fillUps }, format) => {
  const hasDistance = fillUps.some(({ odometerKm, sinceKm }) => odometerKm || sinceKm);
  const units = [hasDistance && UNIT_NAMES[reading.distance], UNIT_NAMES[reading.fuel]].filter(Boolean);
  const paid = fillUps.filter(({ cost }) => cost).pop();
  const saysLevel = list.columns.full || list.columns.partial || list.columns.kind;
  return [
    `Read as ${list.app ? `${list.app}'s list` : "a spreadsheet"}${reading.car && ` for "${reading.car}"`}, in ${units.join(" and ")}.`,
    paid
      ? `The last price is ${format.price(paid.cost / paid.litres)}.`
      : `It gives no price in ${format.money.currency.code}.`,
    !hasDistance && "It gives no distances, and so no average.",
    !saysLevel && "It has no Full column, so each counts as a full tank unless its row says partial.",
  ]
    .filter(Boolean)
    .join(" ");
};
