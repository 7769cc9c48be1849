import { FUEL_TYPES } from "../../../constants/vehicles.js";
import { median } from "../../../utils/median.js";
import { DRIVING_KMH } from "../motion.js";
import { runsOf } from "../series.js";

const COLD_C = 40;
export const WARM_C = 70;
/** A warm reading later than this says nothing about how the engine started. */
const START_WITHIN_S = 120;
/** Control units that are still waking up report 0 °C, and then leap to the truth. */
const WAKING = { withinS: 60, leapC: 8 };

/** Driving time after which an engine should be warm. A diesel wastes less heat, so it takes longer. */
const SLOW_WARM_UP_S = { petrol: 15 * 60, diesel: 25 * 60 };
const HIGH_IDLE = { rpm: 1150, forS: 30, share: 0.5 };
/** Alternators that save fuel let the voltage fall nearly this far on purpose. */
const LOW_VOLTAGE = { volts: 12, forS: 60 };

const firstTrueReading = (coolantC) => {
  let first = coolantC.findIndex((celsius) => celsius !== null);
  if (first < 0) return null;
  for (let t = first + 1, until = first + WAKING.withinS; t < until && t < coolantC.length; t++)
    if (
      coolantC[t] !== null &&
      coolantC[t - 1] !== null &&
      Math.abs(coolantC[t] - coolantC[t - 1]) > WAKING.leapC
    )
      first = t;
  return first;
};

/** `startC` and `coldStart` are null when unknown; `warmupS` when the engine started warm or never got there. */
export const measureWarmUp = (coolantC) => {
  const first = firstTrueReading(coolantC);
  if (first === null || (first > START_WITHIN_S && coolantC[first] >= COLD_C))
    return { firstT: first, startC: null, coldStart: null, warmupS: null };
  const startC = coolantC[first];
  const warmT = coolantC.findIndex((celsius, t) => t >= first && celsius >= WARM_C);
  return { firstT: first, startC, coldStart: startC < COLD_C, warmupS: warmT > first ? warmT : null };
};

const slowWarmUp = ({ speedKmh, coolantC }, fuelType) => {
  let drivenS = 0;
  for (let t = 0; t < coolantC.length && !(coolantC[t] >= WARM_C); t++) {
    if (coolantC[t] === null || !(speedKmh[t] >= DRIVING_KMH)) continue;
    if (++drivenS >= SLOW_WARM_UP_S[FUEL_TYPES[fuelType].family])
      return { kind: "coolant_slow", t, value: coolantC[t].toFixed(0) };
  }
  return null;
};

const typical = (values, { from, to }) => median(values.slice(from, to));

const warmIdleTest =
  ({ rpm, coolantC }, part) =>
  (t) =>
    part[t] === "idle" && coolantC[t] >= WARM_C && rpm[t] !== null;

const highIdle = (series, part) => {
  const { rpm } = series;
  const isWarmIdle = warmIdleTest(series, part);
  const seconds = (runs) => runs.reduce((sum, { from, to }) => sum + to - from, 0);
  const high = runsOf(part.length, (t) => rpm[t] > HIGH_IDLE.rpm && isWarmIdle(t));
  const sustained = high.find(({ from, to }) => to - from >= HIGH_IDLE.forS);
  if (!sustained || seconds(high) < HIGH_IDLE.share * seconds(runsOf(part.length, isWarmIdle))) return null;
  return { kind: "high_idle_rpm", t: sustained.from, value: typical(rpm, sustained).toFixed(0) };
};

/** A hybrid runs its engine to its own plan, so neither its idle nor its warm-up means anything is wrong. */
export const engineSignals = (series, part, { fuelType }) =>
  fuelType === "hybrid" ? [] : [slowWarmUp(series, fuelType), highIdle(series, part)].filter(Boolean);

/**
 * What the lack of a signal means. `warmUp` and `idle` are each "signal", "fine", or "unknown" where the readings
 * could not have shown one. Where neither is looked at, `skipped` says why.
 */
export const engineChecks = (series, { part, warmUp, signals }, { fuelType }) => {
  const { speedKmh, rpm } = series;
  if (warmUp.firstT === null && rpm.every((value) => value === null)) return { skipped: "unread" };
  if (fuelType === "hybrid") return { skipped: "hybrid" };
  const outcome = (kind, isFine) =>
    signals.some((signal) => signal.kind === kind) ? "signal" : isFine ? "fine" : "unknown";
  const drivenColdS = speedKmh
    .slice(0, warmUp.warmupS ?? 0)
    .filter((kmh) => kmh === null || kmh >= DRIVING_KMH).length;
  const warmedInTime =
    warmUp.coldStart && warmUp.warmupS !== null && drivenColdS < SLOW_WARM_UP_S[FUEL_TYPES[fuelType].family];
  const idledLow = runsOf(part.length, warmIdleTest(series, part)).some(
    (run) => run.to - run.from >= HIGH_IDLE.forS && typical(rpm, run) <= HIGH_IDLE.rpm,
  );
  return { warmUp: outcome("coolant_slow", warmedInTime), idle: outcome("high_idle_rpm", idledLow) };
};

export const electricalSignals = ({ voltageV, rpm }, faultCodes) => {
  const low = runsOf(
    rpm.length,
    (t) => rpm[t] > 0 && voltageV[t] !== null && voltageV[t] < LOW_VOLTAGE.volts,
  ).find(({ from, to }) => to - from >= LOW_VOLTAGE.forS);
  const codes = [...new Set(faultCodes.map(({ code }) => code))].sort();
  return [
    codes.length && { kind: "dtc_present", t: faultCodes[0].t, value: codes.join(", ") },
    low && { kind: "low_voltage", t: low.from, value: typical(voltageV, low).toFixed(1) },
  ].filter(Boolean);
};
