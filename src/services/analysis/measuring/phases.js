import { PART_LABELS, PHASES } from "../../../constants/phases.js";
import { DRIVING_KMH, KMH_PER_MS, SECONDS_PER_HOUR, STANDING_KMH, isEngineRunning } from "../motion.js";
import { runsOf, unknowns } from "../series.js";

const STANDSTILL_S = 3;
const PULL_AWAY = { fromKmh: 5, toKmh: 30, accelMs2: 0.5 };
const CLIMB_GRADE_PCT = 3;
const CRUISE = { windowS: 10, rangeShare: 0.1 };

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

/** The change of speed across each second's two neighbours, or across the one that it has. */
export const accelerations = (speedKmh) =>
  speedKmh.map((kmh, t) => {
    if (kmh === null) return null;
    return ((speedKmh[t + 1] ?? kmh) - (speedKmh[t - 1] ?? kmh)) / (2 * KMH_PER_MS);
  });

export const findStandstills = (speedKmh) =>
  runsOf(speedKmh.length, (t) => speedKmh[t] !== null && speedKmh[t] < STANDING_KMH).filter(
    ({ from, to }) => to - from >= STANDSTILL_S,
  );

/** The standstills that follow real driving and are followed by more: creeping up a queue makes no new stop. */
export const findStops = (speedKmh, standstills) => {
  const stops = [];
  let t = 0;
  let armed = false;
  for (const standstill of standstills) {
    for (; t < standstill.from; t++) if (speedKmh[t] > DRIVING_KMH) armed = true;
    if (armed) stops.push(standstill.from);
    armed = false;
  }
  let lastDriven = speedKmh.length - 1;
  while (lastDriven >= 0 && !(speedKmh[lastDriven] > DRIVING_KMH)) lastDriven--;
  return stops.filter((second) => second < lastDriven);
};

const markPullAways = (part, speedKmh) => {
  let start = null;
  for (let t = 0; t < speedKmh.length; t++) {
    if (speedKmh[t] === null) start = null;
    else if (speedKmh[t] < PULL_AWAY.fromKmh) start = t;
    else if (start !== null && speedKmh[t] >= PULL_AWAY.toKmh) {
      const meanMs2 = (speedKmh[t] - speedKmh[start]) / KMH_PER_MS / (t - start);
      if (meanMs2 > PULL_AWAY.accelMs2) part.fill("pullaway", start, t + 1);
      start = null;
    }
  }
};

const isCruising = (speedKmh, t) => {
  const from = t - CRUISE.windowS / 2;
  let low = Infinity;
  let high = 0;
  let sum = 0;
  let count = 0;
  for (let i = from < 0 ? 0 : from; i < from + CRUISE.windowS; i++) {
    const kmh = speedKmh[i];
    if (kmh == null) continue;
    if (kmh < low) low = kmh;
    if (kmh > high) high = kmh;
    sum += kmh;
    count++;
  }
  return (
    count * 2 >= CRUISE.windowS && low >= STANDING_KMH && high - low <= (CRUISE.rangeShare * sum) / count
  );
};

const standingPart = (rpm, fuelRateLh) => {
  const running = isEngineRunning({ rpm, fuelRateLh });
  return running === null ? "stopped" : running ? "idle" : "engineOff";
};

/** Each second's part, as the driver sees it, and its phase. */
export const classify = ({ speedKmh, gradePct, fuelRateLh, rpm }, accelMs2, standstills) => {
  const part = unknowns(speedKmh.length);
  markPullAways(part, speedKmh);
  for (const { from, to } of standstills)
    for (let t = from; t < to; t++) part[t] = standingPart(rpm[t], fuelRateLh[t]);
  for (let t = 0; t < part.length; t++) {
    if (part[t] !== null) continue;
    if (speedKmh[t] === null) part[t] = "gap";
    else if (gradePct[t] > CLIMB_GRADE_PCT && speedKmh[t] >= STANDING_KMH) part[t] = "climb";
    else if (isCruising(speedKmh, t)) part[t] = "cruise";
    else
      part[t] =
        accelMs2[t] > 0 || (accelMs2[t] === 0 && part[t - 1] === "speedingUp") ? "speedingUp" : "slowingDown";
  }
  return { part, phase: part.map((name) => PHASE_OF_PART[name]) };
};

/** Seconds and fuel by part, for the parts that occurred, and by phase, for all five. `fuelledKm` is the distance that a part's fuel covered. */
export const totalByPart = (part, { speedKmh, fuelRateLh }, hasFuel) => {
  const byPart = Object.fromEntries(
    Object.keys(PART_LABELS).map((name) => [name, { seconds: 0, sumLh: 0, sumKmh: 0 }]),
  );
  for (let t = 0; t < part.length; t++) {
    const total = byPart[part[t]];
    total.seconds++;
    if (fuelRateLh[t] === null) continue;
    total.sumLh += fuelRateLh[t];
    total.sumKmh += speedKmh[t] ?? 0;
  }
  const add = (names) => ({
    seconds: names.reduce((sum, name) => sum + byPart[name].seconds, 0),
    fuelL: hasFuel ? names.reduce((sum, name) => sum + byPart[name].sumLh, 0) / SECONDS_PER_HOUR : null,
  });
  const names = Object.keys(byPart);
  return {
    breakdown: names
      .filter((name) => byPart[name].seconds)
      .map((name) => ({ part: name, ...add([name]), fuelledKm: byPart[name].sumKmh / SECONDS_PER_HOUR })),
    phases: PHASES.map((phase) => ({ phase, ...add(names.filter((name) => PHASE_OF_PART[name] === phase)) })),
  };
};
