import { PART_LABELS, PHASES } from "../../../constants/phases.js";
import { DRIVING_KMH, KMH_PER_MS, SECONDS_PER_HOUR, STANDING_KMH, isEngineRunning } from "../motion.js";
import { knownRuns, overlap, splitAt } from "../runs.js";
import { unknowns } from "../series.js";
import { cruiseTest } from "./cruise.js";

const STANDSTILL_S = 3;
const PULL_AWAY = { fromKmh: 5, toKmh: 30, accelMs2: 0.5 };
const CLIMB_GRADE_PCT = 3;

const PHASE_OF_PART = {
  idle: "idle",
  stopped: "idle",
  engineOff: "idle",
  pullaway: "pullaway",
  climb: "climb",
  cruise: "cruise",
  speedingUp: "decel",
  slowingDown: "decel",
  gap: null,
};

/** @typedef {import("../runs.js").Run} Run */

/**
 * The runs in which the speed is `known`, and those of them that are `fuelled`. They divide into `legs` on the move and
 * `stands`, of which the longer are `standstills`.
 * @returns {Record<"known" | "fuelled" | "legs" | "stands" | "standstills", Run[]>}
 */
export const findRuns = ({ speedKmh, fuelRateLh }) => {
  const known = knownRuns(speedKmh);
  const { below: stands, above: legs } = splitAt(STANDING_KMH, speedKmh, known);
  const standstills = stands.filter(({ from, to }) => to - from >= STANDSTILL_S);
  return { known, fuelled: overlap(known, knownRuns(fuelRateLh)), legs, stands, standstills };
};

/** The standstills that follow real driving and are followed by more: creeping up a queue makes no new stop. */
export const findStops = (speedKmh, standstills) => {
  const stops = [];
  let t = 0;
  for (const { from } of standstills) {
    while (t < from && !(speedKmh[t] > DRIVING_KMH)) t++;
    if (t < from) stops.push(from);
    t = from;
  }
  let lastDriven = speedKmh.length - 1;
  while (lastDriven >= 0 && !(speedKmh[lastDriven] > DRIVING_KMH)) lastDriven--;
  return stops.filter((second) => second < lastDriven);
};

const markPullAways = (part, speedKmh, known) => {
  const { fromKmh, toKmh } = PULL_AWAY;
  for (const { from, to } of known) {
    let start = null;
    for (let t = from; t < to; t++) {
      const kmh = speedKmh[t];
      if (kmh < fromKmh) start = t;
      else if (start !== null && kmh >= toKmh) {
        const meanMs2 = (kmh - speedKmh[start]) / KMH_PER_MS / (t - start);
        if (meanMs2 > PULL_AWAY.accelMs2) part.fill("pullaway", start, t + 1);
        start = null;
      }
    }
  }
};

const standingPart = (rpm, fuelRateLh) => {
  const running = isEngineRunning({ rpm, fuelRateLh });
  return running === null ? "stopped" : running ? "idle" : "engineOff";
};

/** Each second's part, as the driver sees it. */
export const classify = ({ speedKmh, gradePct, fuelRateLh, rpm }, accelMs2, { known, standstills }) => {
  const part = Array(speedKmh.length).fill("gap");
  for (const { from, to } of known) part.fill(null, from, to);
  markPullAways(part, speedKmh, known);
  for (const { from, to } of standstills)
    for (let t = from; t < to; t++) part[t] = standingPart(rpm[t], fuelRateLh[t]);
  const isCruising = cruiseTest(speedKmh);
  for (let t = 0, { length } = part; t < length; t++) {
    if (part[t] !== null) continue;
    if (gradePct[t] > CLIMB_GRADE_PCT && speedKmh[t] >= STANDING_KMH) part[t] = "climb";
    else if (isCruising(t)) part[t] = "cruise";
    else
      part[t] =
        accelMs2[t] > 0 || (accelMs2[t] === 0 && part[t - 1] === "speedingUp") ? "speedingUp" : "slowingDown";
  }
  return part;
};

/** Each part's sums, and each second's `phase`. */
const sumByPart = (part, { speedKmh, fuelRateLh }) => {
  const { length } = part;
  const phase = unknowns(length);
  let hasFuel = false;
  const byPart = Object.fromEntries(
    Object.keys(PART_LABELS).map((name) => [name, { seconds: 0, sumLh: 0, fuelledKmh: 0 }]),
  );
  for (let t = 0; t < length;) {
    const from = t;
    const name = part[t];
    let sumLh = 0;
    let fuelledKmh = 0;
    for (; part[t] === name; t++) {
      const lh = fuelRateLh[t];
      if (lh === null) continue;
      hasFuel = true;
      sumLh += lh;
      fuelledKmh += speedKmh[t];
    }
    const total = byPart[name];
    total.seconds += t - from;
    total.sumLh += sumLh;
    total.fuelledKmh += fuelledKmh;
    phase.fill(PHASE_OF_PART[name], from, t);
  }
  return { byPart, phase, hasFuel };
};

/**
 * Seconds and fuel by part, for the parts that occurred, and by phase, for all five, with each second's `phase`.
 * `fuelledKm` is the distance that a part's fuel covered.
 */
export const totalByPart = (part, series) => {
  const { byPart, phase, hasFuel } = sumByPart(part, series);
  const add = (names) => ({
    seconds: names.reduce((sum, name) => sum + byPart[name].seconds, 0),
    fuelL: hasFuel ? names.reduce((sum, name) => sum + byPart[name].sumLh, 0) / SECONDS_PER_HOUR : null,
  });
  const names = Object.keys(byPart);
  return {
    breakdown: names
      .filter((name) => byPart[name].seconds)
      .map((name) => ({ part: name, ...add([name]), fuelledKm: byPart[name].fuelledKmh / SECONDS_PER_HOUR })),
    phases: PHASES.map((each) => ({
      phase: each,
      ...add(names.filter((name) => PHASE_OF_PART[name] === each)),
    })),
    phase,
  };
};
