import { FUEL_TYPES, MASS_CLASSES } from "../../constants/vehicles.js";
import { countOf } from "../../utils/format.js";

const SERIES_WORDS = {
  speedKmh: "speed",
  gradePct: "slope",
  fuelRateLh: "fuel rate",
  rpm: "engine speed",
  coolantC: "coolant temperature",
};
const VALUES_PER_LINE = 60;

const describeAverage = ({ metric, average, tripCount }, format) => {
  const figure =
    metric === "lPer100" ? format.consumption(average) : `a Driving Score of ${Math.round(average)}`;
  return `The average of ${countOf(tripCount, "earlier trip")}: ${figure}.`;
};

/** The payload in words, read from the payload itself. */
export const describePayload = ({ vehicle, phases, recentAverage, perSecond }, format) => {
  const measured = Object.keys(perSecond).filter((name) => perSecond[name].some((value) => value !== null));
  const kind =
    `${MASS_CLASSES[vehicle.massClass].label}, ${FUEL_TYPES[vehicle.fuelType].label}`.toLowerCase();
  const totals = phases.some(({ fuelL }) => fuelL !== null) ? "time and fuel" : "time";
  return [
    `For each second of ${format.duration(perSecond.speedKmh.length)}, counted from the start: ${measured.map((name) => SERIES_WORDS[name]).join(", ")}.`,
    `The ${totals} spent in each driving phase.`,
    `The kind of car: ${kind}.`,
    ...(recentAverage ? [describeAverage(recentAverage, format)] : []),
  ];
};

const seriesLines = (name, values, isLast) => {
  const lines = [`"${name}": [`];
  for (let from = 0; from < values.length; from += VALUES_PER_LINE) {
    const end = from + VALUES_PER_LINE;
    lines.push(values.slice(from, end).map(String).join(", ") + (end < values.length ? "," : ""));
  }
  return [...lines, isLast ? "]" : "],"];
};

/** The payload's JSON in short pieces, a minute of one series each. Only the white space differs from what is sent. */
export const payloadLines = ({ perSecond, ...summary }) => [
  JSON.stringify(summary, null, 2).replace(/\n\}$/, ","),
  '  "perSecond": {',
  ...Object.entries(perSecond).flatMap(([name, values], index, all) =>
    seriesLines(name, values, index === all.length - 1),
  ),
  "}}",
];
