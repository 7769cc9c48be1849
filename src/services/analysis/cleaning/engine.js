import { DRIVING_KMH, MAX_BRIDGE_S } from "../motion.js";
import { bridge, runsOf, unknowns } from "../series.js";

/** Temperatures and voltage are read in rotation, so their readings lie further apart. */
const SLOW_HOLE_S = 60;
const isEither = (test) => (a, b) => test(a) !== test(b);
const always = () => true;

/**
 * What each reading can truly be, and how long a hole in it is bridged. A switch is never bridged by a slope.
 * A lone reading that stands `leap` above both of its neighbours, a large engine's full throttle, is garbled.
 */
const READINGS = {
  rpm: { min: 0, max: 10_000, holeS: MAX_BRIDGE_S, isSwitch: isEither((rpm) => rpm === 0) },
  fuelRateLh: { min: 0, max: 200, holeS: MAX_BRIDGE_S, leap: 60 },
  mafGs: { min: 0, max: 600, holeS: MAX_BRIDGE_S, leap: 200 },
  mapKpa: { min: 1, max: 400, holeS: MAX_BRIDGE_S },
  lambda: { min: 0.01, max: 100, holeS: MAX_BRIDGE_S, isSwitch: always },
  fuelStatus: { min: 0, max: 255, holeS: MAX_BRIDGE_S, isSwitch: always },
  engineLoadPct: { min: 0, max: 100, holeS: MAX_BRIDGE_S, isSwitch: always },
  intakeC: { min: -39, max: 150, holeS: SLOW_HOLE_S },
  coolantC: { min: -39, max: 150, holeS: SLOW_HOLE_S, isSwitch: always },
  voltageV: { min: 6, max: 18, holeS: SLOW_HOLE_S },
};

/** The adapter measures the voltage itself, so a voltage is no sign that the car answers. */
const ANSWERS = ["wheelSpeedKmh", ...Object.keys(READINGS).filter((field) => field !== "voltageV")];
const LOST_WHILE_DRIVING_S = 5;

const dropLeaps = (values, leap) => {
  const known = [];
  for (let t = 0; t < values.length; t++) if (values[t] !== null) known.push(t);
  for (let k = 1; k < known.length - 1; k++)
    if (
      values[known[k]] > leap &&
      values[known[k]] - Math.max(values[known[k - 1]], values[known[k + 1]]) > leap
    )
      values[known[k]] = null;
};

/** Each engine reading as one value a second, and in `answered` the seconds in which the car said anything. */
export function* readEngine(samples, length) {
  const { t } = samples;
  const answered = new Uint8Array(length);
  for (const column of ANSWERS.map((field) => samples[field]))
    for (let i = 0; i < t.length; i++) if (column[i] !== null) answered[t[i] - t[0]] = 1;

  const engine = { answered };
  for (const [field, { min, max, holeS, isSwitch, leap }] of Object.entries(READINGS)) {
    yield;
    const column = samples[field];
    const values = unknowns(length);
    for (let i = 0; i < t.length; i++)
      if (column[i] !== null && column[i] >= min && column[i] <= max) values[t[i] - t[0]] = column[i];
    if (leap) dropLeaps(values, leap);
    engine[field] = bridge(values, holeS, isSwitch);
  }
  return engine;
}

/** Whether the car, having answered, fell silent while it was being driven. */
export const lostWhileMoving = (answered, speedKmh) =>
  runsOf(answered.length, (t) => !answered[t]).some(({ from, to }) => {
    if (from === 0 || to - from <= MAX_BRIDGE_S) return false;
    const inGap = speedKmh[from] === null && speedKmh[from - 1] >= DRIVING_KMH;
    return (
      inGap || speedKmh.slice(from, to).filter((kmh) => kmh >= DRIVING_KMH).length >= LOST_WHILE_DRIVING_S
    );
  });
