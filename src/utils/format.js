import { UNIT_SYSTEMS } from "./units.js";

const UNKNOWN = "–";

const createQuantity = ({ unit, convert, digits }) => {
  const number = (metric) => {
    const value = metric == null ? NaN : convert(metric);
    // A trip on the battery alone has no finite mpg.
    if (value === Infinity) return "∞";
    if (!Number.isFinite(value)) return UNKNOWN;
    return value.toFixed(digits(Math.abs(value))).replace(/^-(?=[0.]+$)/, "");
  };
  const text = (metric) => (metric == null ? UNKNOWN : `${number(metric)} ${unit}`);
  return Object.assign(text, { unit, convert, number });
};

/** "45 s", "12 min", "1 h 5 min". */
const duration = (seconds) => {
  if (Math.round(seconds) < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ""}`;
};

/** "4:07", "1:04:07". */
const elapsed = (seconds) => {
  const pad = (value) => String(Math.floor(value) % 60).padStart(2, "0");
  const lead =
    seconds < 3600 ? Math.floor(seconds / 60) : `${Math.floor(seconds / 3600)}:${pad(seconds / 60)}`;
  return `${lead}:${pad(seconds)}`;
};

const percent = (share) => `${Math.round(share * 100)}%`;

export const countOf = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;

const createFormat = (units) => ({
  units,
  duration,
  elapsed,
  percent,
  ...Object.fromEntries(
    Object.entries(UNIT_SYSTEMS[units]).map(([name, spec]) => [name, createQuantity(spec)]),
  ),
});

/**
 * Turns metric values into the driver's units. Each quantity is a function with three extras:
 * `speed(100)` is "62 mph", `speed.number(100)` "62", `speed.convert(100)` 62.137 and `speed.unit` "mph".
 */
export const FORMATS = { metric: createFormat("metric"), us: createFormat("us") };
