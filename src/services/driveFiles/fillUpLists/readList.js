import { greatest, group } from "d3-array";
import Papa from "papaparse";
import { errorOfKind } from "../../../utils/errors.js";
import { remember } from "../../../utils/remember.js";
import { decimalMarkOf, findDecimalMark } from "../csvNumbers.js";
import {
  COMMENT,
  HEAD_LENGTH,
  checkLines,
  findHeader,
  lineError,
  plainName,
  rowBatches,
} from "../csvRows.js";
import { checkAlike, checkCars, checkFillUps } from "../limits.js";
import { readDayAndTime } from "../stamps.js";
import { LIST_APPS } from "./apps.js";
import { asCode, createLevelReader, readAnswer, readFigure, saysPartial } from "./cells.js";
import { matchHeader, unitsIn } from "./columns.js";

const DELIMITERS = [",", ";", "\t", "|"];
/** Room for a title and a few sums above the header. */
const HEAD_LINES = 50;
const MOST_COLUMNS = 200;
/** Whether each may have three decimals, as in the form. */
const FIGURES = {
  amount: true,
  odometer: false,
  trip: false,
  distance: false,
  consumption: false,
  cost: false,
  unitPrice: true,
  price: true,
};
const CODES = ["full", "partial", "missed", "kind", "fuel", "tank"];
const MONEY = ["cost", "unitPrice", "price"];
const LONGEST_TEXT = 40;
const HAS_DATE = new RegExp(LIST_APPS.flatMap(({ columns }) => columns.date.split(", ")).join("|"), "i");
const SUM = /total|sum|gesamt|average/i;

/** The header with most columns that are known, since a summary may stand above it. */
const findTable = (text) => {
  const tables = [];
  let index = 0;
  for (const [i, row] of text.slice(0, HEAD_LENGTH).split("\n", HEAD_LINES).entries()) {
    const end = index + row.length;
    for (const delimiter of HAS_DATE.test(row) ? DELIMITERS : []) {
      const [cells] = Papa.parse(row, { delimiter }).data;
      const apps = LIST_APPS.filter(({ sign }) => sign?.test(text.slice(0, end)) ?? true);
      const found = cells.length <= MOST_COLUMNS && matchHeader({ cells, line: i + 1 }, apps);
      if (found) tables.push({ ...found, index, delimiter, header: cells, line: i + 1 });
    }
    index = end + 1;
  }
  return tables.find(({ app }) => app.app) ?? greatest(tables, ({ columns }) => Object.keys(columns).length);
};

/** The row under the header that holds `key`, by its columns' plain names. */
const readVehicle = (text, key) => {
  const start = key && findHeader(text, key);
  if (!start) return {};
  const [names, cells = []] = Papa.parse(text.slice(start.index), {
    ...start,
    skipEmptyLines: "greedy",
  }).data;
  return Object.fromEntries(names.map((name, i) => [plainName(name), cells[i]?.trim()]));
};

/** Each row's `line`, and the `text` of its wanted cells by field. One that has lost or gained cells `isAskew`. */
const readBody = (text, table) => {
  const { columns, header } = table;
  const fields = Object.entries(columns);
  const body = [];
  for (const { rows } of rowBatches(text, table)) {
    for (const { cells, line } of rows) {
      if (cells[columns.date.index] === header[columns.date.index] || COMMENT.test(cells[0])) continue;
      const cellsByField = {};
      // A € or £ that was not saved as UTF-8 has become U+FFFD.
      for (const [field, { index }] of fields)
        cellsByField[field] = (cells[index] ?? "").replaceAll("\ufffd", "").trim();
      if (!columns.full && !columns.partial && saysPartial(cells)) cellsByField.full = "partial";
      const isAskew = cells.slice(header.length).some((cell) => cell.trim());
      body.push({ line, text: cellsByField, isAskew, isShort: cells.length < header.length });
    }
    checkFillUps(body.length);
  }
  // A file may leave out empty cells at the end of its rows, but one short row among full ones has lost some.
  const short = body.filter(({ isShort }) => isShort);
  if (short.length === 1 && body.length > 1) short[0].isAskew = true;
  return body;
};

const readRows = (body, { app, columns, delimiter }, vehicle) => {
  const numbers = Object.keys(FIGURES).filter((field) => columns[field]);
  const cellsOf = (field) => body.map(({ text }) => text[field] ?? "");
  // No amount has thousands, so it settles a file whose every number has three decimals.
  const decimalMark =
    decimalMarkOf(numbers.flatMap(cellsOf), delimiter) ?? /\d([.,])\d/.exec(body[0].text.amount)?.[1];
  // People group an odometer's digits with whichever mark, and give it no three decimals.
  const markOf = remember((field) =>
    !app.app && ["odometer", "distance"].includes(field) ? findDecimalMark(cellsOf(field)) : decimalMark,
  );
  const codeOf = remember((cell) => asCode(cell, decimalMark));
  for (const { text } of body) for (const field of CODES) text[field] &&= codeOf(text[field]);
  const levelOf = ({ text }) => text.full ?? text.partial ?? "";
  const readLevel = createLevelReader(body.map(levelOf), { reversed: !columns.full });
  const car = (app.declares?.(vehicle).car ?? "").slice(0, LONGEST_TEXT);

  return body.map((cells) => {
    const { text, line, isAskew } = cells;
    const row = {
      line,
      car: text.car?.slice(0, LONGEST_TEXT) ?? car,
      dateText: text.date.slice(0, LONGEST_TEXT),
      date: (text.time && readDayAndTime(`${text.date} ${text.time}`)) || readDayAndTime(text.date),
      stated: text.currency ? { currency: text.currency } : {},
      full: readLevel(levelOf(cells)),
      followsMissed: text.missed ? readAnswer(text.missed) : false,
    };
    for (const field in FIGURES) {
      const { value = null, word } = text[field]
        ? readFigure(text[field], markOf(field), FIGURES[field])
        : {};
      row[field] = value;
      if (!word) continue;
      const { stated, rest } = unitsIn(word);
      if (MONEY.includes(field)) row.stated.currency ??= word.split("/")[0];
      else if (rest || !Object.keys(stated).length) row[field] = NaN;
      else Object.assign(row.stated, stated);
    }
    const { fuel = "liquid", ...meant } = app.meaning?.(text, vehicle) ?? {};
    const isSum = !row.date && !row.odometer && (!row.amount || SUM.test(text.date));
    const fault = row.full === undefined || row.followsMissed === undefined ? "flag" : null;
    return Object.assign(
      row,
      { fuel, fault },
      meant,
      isAskew && { fault: "cells" },
      isSum && { fault: "sum" },
    );
  });
};

/**
 * The list of fill-ups that a file's text holds, whichever app wrote it, or null if it is no such list.
 * @returns {import("../../shapes/fillUpList.js").FillUpList | null}
 */
export const readList = (text) => {
  const table = findTable(text);
  if (!table) return null;
  const { app, columns, index, line } = table;
  try {
    const before = text.slice(0, index);
    const tidied = app.tidy ? before + app.tidy(text.slice(index)) : text;
    checkLines(tidied);
    const body = readBody(tidied, table);
    if (!body.length) throw lineError(line, "no rows follow the header");
    const vehicle = readVehicle(before, app.vehicleKey);
    const rows = readRows(body, table, vehicle);
    checkCars(new Set(rows.map(({ car }) => car)).size);
    for (const keyOf of [({ date }) => date?.dayFirst ?? date?.monthFirst, ({ odometer }) => odometer])
      for (const alike of group(rows.filter(keyOf), keyOf).values()) checkAlike(alike.length);
    const { car, ...declared } = app.declares?.(vehicle) ?? {};
    return {
      app: app.app,
      isNewestFirst: Boolean(app.isNewestFirst),
      columns: Object.fromEntries(Object.entries(columns).map(([field, { stated }]) => [field, stated])),
      mayBeMoney: columns.amount.name === "amount" && !columns.amount.stated.fuel && !columns.cost,
      declared,
      rows,
    };
  } catch (error) {
    throw errorOfKind("badLog", `Read as ${app.app ?? "a list of fill-ups"}. ${error.message}`);
  }
};
