import { CURRENCY_CODES, currencyOf } from "../../../utils/regions.js";
import { remember } from "../../../utils/remember.js";
import { UNIT_WORDS } from "../../../utils/units.js";
import { lineError, plainName, quoted } from "../csvRows.js";

const anyOf = (words) => `(?:${words.join("|")})`;
const GALLON = anyOf(UNIT_WORDS.gal.typed);
const [US, UK] = ["(?:us|u s)", "(?:uk|imp|imperial)"];
const inRegion = (region, unit) => `${region} ?${unit}|${unit} ${region}`;

/** Each is taken out of a name in this order, so that the "km" of "km/l" is not read again. */
const UNITS = [
  ["l (?:per )?100 ?km", { consumption: ["metric"] }],
  ["km per l|kmpl", { consumption: ["kmPerL"] }],
  [inRegion(US, "mpg"), { consumption: ["us"] }],
  [inRegion(UK, "mpg"), { consumption: ["uk"] }],
  ["mpg", { consumption: ["us", "uk"] }],
  [inRegion(US, GALLON), { fuel: ["usGal"] }],
  [inRegion(UK, GALLON), { fuel: ["ukGal"] }],
  [GALLON, { fuel: ["usGal", "ukGal"] }],
  [anyOf([...UNIT_WORDS.L.typed, "ltrs", "litros", "litri"]), { fuel: ["L"] }],
  ["kg|kwh|m3", { fuel: [] }],
  [anyOf([...UNIT_WORDS.km.typed, "kilometer"]), { distance: ["km"] }],
  [anyOf(UNIT_WORDS.mi.typed), { distance: ["mi"] }],
  ["dd? (?:per )?mm? (?:per )?y+", { dateOrder: ["dayFirst"] }],
  ["mm? (?:per )?dd? (?:per )?y+", { dateOrder: ["monthFirst"] }],
].map(([words, stated]) => ({ pattern: new RegExp(`(?:^| )(?:${words})(?= |$)`), stated }));

/** The kinds of unit that a field's name may hold. */
const TAKES = {
  date: ["dateOrder"],
  odometer: ["distance"],
  trip: ["distance"],
  distance: ["distance"],
  amount: ["fuel"],
  consumption: ["consumption"],
  cost: ["currency"],
  price: ["currency"],
  unitPrice: ["fuel", "currency"],
};

const MONEY_SIGNS = new Set(
  CURRENCY_CODES.map(currencyOf)
    .flatMap(({ code, symbol, symbolNative }) => [code, code.toLowerCase(), symbol, symbolNative])
    .filter((sign) => !/^[a-z]$|^km$/i.test(sign)),
);
const BRACKETS = /\([^)]*\)|\[[^\]]*\]/g;
const FILLERS = /(?:^| )(?:in|p|pence|cents)(?= |$)/g;
/** "Litres added" and "Current odometer" say no more than "Litres" and "Odometer". */
const IDLE_WORDS = new RegExp(
  "\\b(?:fuel|petrol|diesel|gas|gasoline|tank|getankt|fill|fillup|fuelup|up|filled|refuel|added|pumped|bought|" +
    "purchased?|current|reading|no|number|of|at|to|is|the)\\b ?",
  "g",
);
const LONGEST_NAME = 60;

/** The `stated` units in a text, and the `rest` of its words. */
export const unitsIn = (text) => {
  let rest = plainName(text.replace(/\/| pro /gi, " per ")).replace(/_/g, " ");
  const stated = {};
  for (const unit of UNITS) {
    if (!unit.pattern.test(rest)) continue;
    rest = rest.replace(unit.pattern, "");
    Object.assign(stated, unit.stated);
  }
  return { stated, rest: rest.replace(FILLERS, "").trim() };
};

/** "Price (€/L)" has the `name` "price", and has `stated` a currency and a unit of fuel. */
const readName = (cell) => {
  const currency = cell
    .replace(/[€£]/g, " $& ")
    .split(/[\s()[\]/_]+/)
    .find((word) => MONEY_SIGNS.has(word));
  const text = (currency ? cell.replace(currency, " ") : cell).replace(/([a-z]{2})([A-Z])/g, "$1 $2");
  return {
    name: unitsIn(text.replace(BRACKETS, " ")).rest,
    stated: { ...unitsIn(text).stated, ...(currency && { currency }) },
    isPerUnit: /(?:\/|\bper )\s*(?:l|g|u[sk] g)|^(?:lit|gal)\w+ price/i.test(text),
  };
};

const namesOf = remember((names) => names.split(",").map((name) => readName(name).name));

/** The place of a column's name among a field's `names`, or −1. */
const rankOf = ({ name, stated, isPerUnit }, field, names) => {
  const kinds = Object.keys(stated);
  if (!kinds.every((kind) => TAKES[field]?.includes(kind)) || !(name || kinds.length)) return -1;
  const isInBrackets = isPerUnit && field === "unitPrice" && !/\bper\b/.test(name);
  const [known, whole] = [namesOf(names), isInBrackets ? `${name} per`.trim() : name];
  if (known.includes(whole)) return known.indexOf(whole);
  const core = whole.replace(IDLE_WORDS, "").trim();
  return (core || kinds.length) && known.includes(core) ? known.length + known.indexOf(core) : -1;
};

/** "Amount (L)" is the amount, whatever "Fuel" beside it holds, and litres are surer than either gallon. */
const namesFuel = ({ column }) => 1 / (column.stated.fuel?.length || Infinity);

/**
 * The first of `apps` whose header these `cells` are, as `{ app, columns }`, or null. Each column is `{ index, name, stated }`,
 * by its field.
 */
export const matchHeader = ({ cells, line }, apps) => {
  const named = cells.flatMap((cell, index) =>
    cell.length <= LONGEST_NAME ? { index, ...readName(cell.normalize("NFKC")) } : [],
  );
  for (const app of apps) {
    const [columns, twins, free] = [{}, [], new Set(named)];
    for (const [field, names] of Object.entries(app.columns)) {
      const [best, next] = [...free]
        .map((column) => ({ column, rank: rankOf(column, field, names) }))
        .filter(({ rank }) => rank >= 0)
        .sort((a, b) => namesFuel(b) - namesFuel(a) || a.rank - b.rank);
      if (!best) continue;
      const { index, stated } = (columns[field] = best.column);
      free.delete(best.column);
      if (next?.rank === best.rank && JSON.stringify(next.column.stated) === JSON.stringify(stated))
        twins.push([index, next.column.index]);
    }
    if (!app.needs.every((field) => columns[field])) continue;
    if (twins.length) {
      const [a, b] = twins[0].map((index) => quoted(cells[index]));
      throw lineError(
        line,
        `the columns ${a} and ${b} could hold the same thing. Rename the one that is not meant`,
      );
    }
    if (columns.amount.stated.fuel?.length === 0)
      throw lineError(
        line,
        `the fuel is in ${quoted(cells[columns.amount.index])}, and the app counts litres or gallons`,
      );
    return { app, columns };
  }
  return null;
};
