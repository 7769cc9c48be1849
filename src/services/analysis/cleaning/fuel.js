import { airToFuelLh } from "../fuelRate.js";
import { MAX_BRIDGE_S, SECONDS_PER_HOUR } from "../motion.js";
import { knownRuns, secondsIn, without } from "../runs.js";
import { bridge, hasReadings, roundTo, sumOver, unknowns } from "../series.js";
import { judgeMixture } from "./mixture.js";
import { judgeSources } from "./sources.js";
import { SHORTEST_FUEL_S } from "./stuck.js";
import { measureWork } from "./work.js";

/** A car that answered for less than this has not shown what it can report. */
const SHORTEST_TRIAL_S = 2 * SHORTEST_FUEL_S;

const PHONE_ONLY = {
  source: null,
  missing: "phone",
  rejected: [],
  ceilingL: null,
  ethanolPct: null,
  looksDiesel: false,
};

const whyMissing = (verdicts, { answered, rpm }, { fuel, displacementL }) => {
  const has = (name) => verdicts.some(({ source }) => source.name === name);
  const isDiesel = fuel.family === "diesel";
  if (verdicts.some(({ why }) => why)) return "rejected";
  if (sumOver(answered) < SHORTEST_TRIAL_S) return "adapterLost";
  if (isDiesel && has("airflow")) return "needsLambda";
  return has("pressure") && hasReadings(rpm) && !displacementL && !isDiesel
    ? "needsDisplacement"
    : "noSource";
};

/** What the air would have burnt at the exact mix: more than any diesel really did. */
const ceilingL = ({ mafGs, rpm }, { fuel }) => {
  const airG = sumOver(mafGs.map((gs, t) => (rpm[t] === 0 ? 0 : gs)));
  return roundTo(airToFuelLh(airG, fuel) / SECONDS_PER_HOUR, 1000);
};

/** Each second's rate from the best source that has one, and the verdict that gave the most seconds. */
const mergeRates = (verdicts, length) => {
  const [best, ...others] = verdicts.filter(({ rates }) => rates);
  const merged = best?.rates ?? [];
  let [main, mainS] = [best, secondsIn(knownRuns(merged))];
  for (const verdict of others) {
    const added = without(knownRuns(verdict.rates), knownRuns(merged));
    for (const { from, to } of added) for (let t = from; t < to; t++) merged[t] = verdict.rates[t];
    if (secondsIn(added) > mainS) [main, mainS] = [verdict, secondsIn(added)];
  }
  return secondsIn(knownRuns(merged)) >= SHORTEST_FUEL_S
    ? { merged, main }
    : { merged: unknowns(length), main: null };
};

/** Rounds in place, passing each remainder on, so that a steady rate does not lose the same amount every second. */
const inHundredths = (ratesLh) => {
  const { length } = ratesLh;
  const { round } = Math;
  let owedLh = 0;
  for (let t = 0; t < length; t++) {
    const lh = ratesLh[t];
    if (!lh) continue;
    const dueLh = lh + owedLh;
    const storedLh = dueLh > 0 ? round(dueLh * 100) / 100 : 0;
    ratesLh[t] = storedLh;
    owedLh = dueLh - storedLh;
  }
  return ratesLh;
};

/**
 * L/h for each second, and the report's account of where it came from. Whether fuel is known is decided here, once.
 * @returns {Promise<{ fuelRateLh: (number | null)[], fuel: import("../../shapes/cleanTrip.js").FuelAccount }>}
 */
export const measureFuel = async (engine, motion, vehicle, pause) => {
  const { length } = motion.speedKmh;
  if (!engine.answered.includes(1)) return { fuelRateLh: unknowns(length), fuel: PHONE_ONLY };
  const work = measureWork(motion, engine.rpm, vehicle);
  await pause?.();
  const mixture = judgeMixture(engine, work, vehicle);
  await pause?.();
  const verdicts = judgeSources(engine, work, mixture, vehicle);
  await pause?.();
  const { merged, main } = mergeRates(verdicts, length);
  const missing = main ? null : whyMissing(verdicts, engine, mixture.burner);
  // What is wrong with a source that was not needed is no news to the driver.
  const passedOver = main ? verdicts.slice(0, verdicts.indexOf(main) + 1) : verdicts;
  return {
    fuelRateLh: inHundredths(bridge(merged, MAX_BRIDGE_S)),
    fuel: {
      source: main?.source.name ?? null,
      missing,
      rejected: passedOver
        .filter(({ why }) => why)
        .map(({ source, why, rates }) => ({ source: source.name, why, partly: rates !== null })),
      ceilingL: missing === "needsLambda" ? ceilingL(engine, mixture.burner) : null,
      ethanolPct: mixture.ethanolPct,
      looksDiesel: mixture.looksDiesel,
    },
  };
};
