import { FUEL_TYPES } from "../../../constants/vehicles.js";
import { median } from "../../../utils/median.js";
import { DRIVING_KMH } from "../motion.js";
import { overlap, secondsIn, splitAt } from "../runs.js";
import { hasReadings, runsOf } from "../series.js";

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

/** The runs in which the car stood with a warm engine that is known to have turned faster than `aboveRpm`. */
const warmIdles = ({ rpm, coolantC }, standstills, aboveRpm) =>
  standstills.flatMap(({ from, to }) =>
    runsOf(to - from, (i) => rpm[from + i] > aboveRpm && coolantC[from + i] >= WARM_C).map((run) => ({
      from: from + run.from,
      to: from + run.to,
    })),
  );

const isSustained = ({ from, to }) => to - from >= HIGH_IDLE.forS;

const highIdle = (series, idles) => {
  const high = warmIdles(series, idles, HIGH_IDLE.rpm);
  const sustained = high.find(isSustained);
  if (!sustained || secondsIn(high) < HIGH_IDLE.share * secondsIn(idles)) return null;
  return { kind: "high_idle_rpm", t: sustained.from, value: typical(series.rpm, sustained).toFixed(0) };
};

/**
 * The engine's `signals`, and in `engineChecks` what the lack of one means. `warmUp` and `idle` are each "signal",
 * "fine", or "unknown" where the readings could not have shown one. Where neither is looked at, `skipped` says why:
 * a hybrid runs its engine to its own plan, so neither its idle nor its warm-up means anything is wrong.
 */
export const checkEngine = (series, { standstills, warmUp }, { fuelType }) => {
  const { speedKmh, rpm } = series;
  const skip = (skipped) => ({ signals: [], engineChecks: { skipped } });
  if (warmUp.firstT === null && !hasReadings(rpm)) return skip("unread");
  if (fuelType === "hybrid") return skip("hybrid");
  const idles = warmIdles(series, standstills, 0);
  const [slow, high] = [slowWarmUp(series, fuelType), highIdle(series, idles)];
  const drivenColdS = speedKmh
    .slice(0, warmUp.warmupS ?? 0)
    .filter((kmh) => kmh === null || kmh >= DRIVING_KMH).length;
  const warmedInTime =
    warmUp.coldStart && warmUp.warmupS !== null && drivenColdS < SLOW_WARM_UP_S[FUEL_TYPES[fuelType].family];
  const idledLow = idles.some((run) => isSustained(run) && typical(rpm, run) <= HIGH_IDLE.rpm);
  const outcome = (signal, isFine) => (signal ? "signal" : isFine ? "fine" : "unknown");
  return {
    signals: [slow, high].filter(Boolean),
    engineChecks: { warmUp: outcome(slow, warmedInTime), idle: outcome(high, idledLow) },
  };
};

export const electricalSignals = ({ voltageV, rpm }, faultCodes) => {
  const { below } = splitAt(LOW_VOLTAGE.volts, voltageV);
  const low =
    below.length &&
    overlap(
      below,
      runsOf(rpm.length, (t) => rpm[t] > 0),
    ).find(({ from, to }) => to - from >= LOW_VOLTAGE.forS);
  const codes = [...new Set(faultCodes.map(({ code }) => code))].sort();
  return [
    codes.length && { kind: "dtc_present", t: faultCodes[0].t, value: codes.join(", ") },
    low && { kind: "low_voltage", t: low.from, value: typical(voltageV, low).toFixed(1) },
  ].filter(Boolean);
};
