import { FUEL_TYPES } from "../../constants/vehicles.js";
import { median } from "../../utils/median.js";
import { readAppCells } from "./appCells.js";
import { checkLanguage, chooseColumns } from "./columns.js";
import { decimalMarkOf } from "./csvNumbers.js";
import { checkLines, quoted, readCell } from "./csvRows.js";
import { momentOf } from "./stamps.js";

/** A mixture whose median is above this is an air-to-fuel ratio, and not lambda. */
const LEAST_AIR_FUEL_RATIO = 9;
const MARK_SAMPLE = 500;
const POSITION = ["lat", "lon"];
const MOVEMENT = ["wheelSpeedKmh", "gpsSpeedKmh", ...POSITION];
/** In the other channels, zeros before the first other value are no readings. */
const CAN_BE_ZERO = ["wheelSpeedKmh", "gpsSpeedKmh", "rpm", "mafGs", "fuelRateLh", "appFuelRate"];

const readValues = ({ label, channel, cells, rowAt, convert }, { lines, decimalMark, fuel, format }) => {
  const spelling = { name: label, channel, decimalMark };
  let isAwaited = format.startsAtZero && !CAN_BE_ZERO.includes(channel);
  return cells.map((cell, i) => {
    const value = readCell(cell, spelling, lines[rowAt[i]]);
    if (value) isAwaited = false;
    return value === null || isAwaited ? null : convert(value, fuel);
  });
};

const asLambda = (values) => {
  const isRatio = median(values.filter(Boolean)) > LEAST_AIR_FUEL_RATIO;
  return isRatio ? values.map((value) => value && value / FUEL_TYPES.petrol.airFuelRatio) : values;
};

/** `{ originMs, times, zones }`, with `times` in seconds from `originMs`, which is null if nothing gives the date. */
const placeStamps = (stamps, namedMs) => {
  const zones = [];
  if (stamps[0].wallMs === undefined) {
    const firstS = Math.floor(stamps[0].seconds);
    const times = stamps.map(({ seconds }) => seconds - firstS);
    return { originMs: namedMs === null ? null : momentOf(namedMs), times, zones };
  }
  // A row from before the first fix has the zone of that fix.
  let { utcOffsetMin } = stamps.findLast((stamp) => stamp.utcOffsetMin !== undefined) ?? {};
  const moments = new Array(stamps.length);
  for (let i = stamps.length - 1; i >= 0; i--) {
    utcOffsetMin = stamps[i].utcOffsetMin ?? utcOffsetMin;
    moments[i] = momentOf(stamps[i].wallMs, utcOffsetMin);
    if (zones[zones.length - 1]?.utcOffsetMin !== utcOffsetMin)
      zones.push({ untilMs: moments[i], utcOffsetMin });
  }
  const originMs = Math.floor(moments[0] / 1000) * 1000;
  return { originMs, times: moments.map((ms) => (ms - originMs) / 1000), zones: zones.reverse() };
};

const checkMovement = (columns) => {
  const known = columns.filter(({ channel }) => channel);
  // Latitude and Longitude stay in English when all else is translated.
  const isAllStrange =
    known.every(({ channel }) => POSITION.includes(channel)) &&
    columns.some(({ channel, label }) => !channel && label.includes("("));
  if (isAllStrange) {
    throw new Error(
      "It holds no speed under an English name. Either it is no drive, or its names are in a language that this app " +
        "does not know: then switch the app that wrote it to English, and export it again.",
    );
  }
  const movement = known.filter(({ channel, cells }) => MOVEMENT.includes(channel) && cells.length);
  if (!movement.length) throw new Error("It holds no speed and no position, so there is no drive in it.");
  if (!movement.some(({ convert }) => convert))
    throw new Error(`The unit of ${quoted(movement[0].label)} is not one that this app knows.`);
};

/** The first row that holds anything after each of the places `headersAt`. */
const firstAfter = (rows, headersAt) => {
  const [places, firsts] = [new Set(headersAt), new Set()];
  let isDue = false;
  for (let at = 0; at < rows.length; at++) {
    isDue ||= places.has(at);
    if (!isDue || !rows[at]) continue;
    firsts.add(rows[at]);
    isDue = false;
  }
  return firsts;
};

/**
 * Another app's CSV as `{ rows, afterHeader, originMs, zones, notes }`: drive rows in the file's order and the channels' units.
 *
 * @param {import("./formats.js").Format} format
 */
export const readAppCsv = async (text, format, start, { namedMs, fuelType, onProgress }) => {
  checkLines(text);
  const { columns, stamps, lines, headersAt, untimed } = await readAppCells(text, format, start, {
    namedMs,
    onProgress,
  });
  checkLanguage(columns);
  checkMovement(columns);
  const filled = columns.filter(({ cells }) => cells.length);
  const someCells = filled.flatMap(({ cells }) => [
    ...cells.slice(0, MARK_SAMPLE),
    ...cells.slice(-MARK_SAMPLE),
  ]);
  const decimalMark = decimalMarkOf(someCells, start.delimiter);
  const context = { lines, decimalMark, fuel: FUEL_TYPES[fuelType], format };
  // A value that the car lacks can be logged as 0 throughout.
  const usable = filled.filter(({ convert, cells }) => convert && cells.some((cell) => /[1-9]/.test(cell)));
  const chosen = chooseColumns(usable, fuelType);

  const { times, ...placed } = placeStamps(stamps, namedMs);
  const rows = new Array(times.length);
  for (const [channel, { channel: source, rank }] of Object.entries(chosen)) {
    // A repeated header can name the same value in another unit.
    for (const column of usable.filter((each) => each.channel === source && each.rank === rank)) {
      const read = readValues(column, context);
      const values = channel === "lambda" ? asLambda(read) : read;
      for (let i = 0; i < values.length; i++) {
        const at = column.rowAt[i];
        if (values[i] !== null) (rows[at] ??= { tS: times[at] })[channel] = values[i];
      }
      await onProgress(1);
    }
  }
  const notes = [
    ...filled
      .filter(({ channel, convert }) => !convert && !chosen[channel])
      .map(({ label }) => ({ kind: "unknownUnit", label: quoted(label) })),
    ...(chosen.fuelRateLh?.channel === "appFuelRate" ? [{ kind: "appFuel" }] : []),
    ...(untimed ? [{ kind: "untimed", count: untimed }] : []),
  ];
  // Rows with a date need no header to tell their drives apart.
  const afterHeader = firstAfter(rows, stamps[0].wallMs === undefined ? headersAt : []);
  return { ...placed, rows: rows.filter(Boolean), afterHeader, notes };
};
