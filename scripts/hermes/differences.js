/** The engines' sine, power and logarithm differ in the last digit, and a fit carries that a few digits up. */
const TOLERANCE = 1e-9;

const isObject = (value) => typeof value === "object" && value !== null;
const isClose = (a, b) =>
  typeof a === "number" && typeof b === "number" && Math.abs(a - b) <= TOLERANCE * Math.max(1, Math.abs(a));
const shown = (value) => String(JSON.stringify(value)).slice(0, 200);

/** Each place at which two JSON values differ, in words. */
export const differencesBetween = (a, b, place = "") => {
  if (isObject(a) && isObject(b))
    return Object.keys({ ...a, ...b }).flatMap((key) =>
      differencesBetween(a[key], b[key], `${place}/${key}`),
    );
  return a === b || isClose(a, b) ? [] : [`${place}: ${shown(a)} against ${shown(b)}`];
};
