import { DRIVING_KMH, MAX_BRIDGE_S } from "../motion.js";
import { bridge, runsOf, unknowns } from "../series.js";

/** Temperatures and voltage are read in rotation, so their readings lie further apart. */
const SLOW_HOLE_S = 60;
const isEither = (test) => (a, b) => test(a) !== test(b);
const always = () => true;

/** What each reading can truly be, and how long a hole in it is bridged. A switch is never bridged by a slope. */
const READINGS = {
  rpm: { min: 0, max: 10_000, holeS: MAX_BRIDGE_S, isSwitch: isEither((rpm) => rpm === 0) },
  fuelRateLh: { min: 0, max: 200, holeS: MAX_BRIDGE_S },
  mafGs: { min: 0, max: 600, holeS: MAX_BRIDGE_S },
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

/** Each engine reading as one value a second, and in `answered` the seconds in which the car said anything. */
export function* readEngine(samples, length) {
  const { t } = samples;
  const engine = { answered: new Uint8Array(length) };
  for (const field of new Set([...ANSWERS, ...Object.keys(READINGS)])) {
    const column = samples[field];
    const { min, max, holeS, isSwitch } = READINGS[field] ?? {};
    const isAnswer = ANSWERS.includes(field);
    const values = unknowns(length);
    let count = 0;
    for (let i = 0; i < column.length; i++) {
      const value = column[i];
      if (value === null) continue;
      const second = t[i] - t[0];
      if (isAnswer) engine.answered[second] = 1;
      if (!(value >= min && value <= max)) continue;
      values[second] = value;
      count++;
    }
    engine[field] = count ? bridge(values, holeS, isSwitch) : values;
    yield;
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
