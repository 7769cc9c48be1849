import { FUEL_SOURCES, rateFrom } from "../fuelRate.js";
import { hasReadings, unknowns } from "../series.js";
import { LONG_FLAT_S, failsToRise, flatRuns, workChanged } from "./stuck.js";
import { EFFORT } from "./work.js";

// One judgement for every fuel source: it rises with the work that the car does, its size is possible for
// that work, and it roughly agrees with the next source.

export const SHORTEST_FUEL_S = 30;
/** Litres over a typical car's for the same work. Sound sources on real cars gave 0.6 to 1.6. */
const POSSIBLE_SIZE = { least: 0.4, leastWithoutRpm: 0.15, most: 3 };
/** An estimate's size must be this many times as likely to unseat a better source. */
const DOUBT = { airflow: 1, pressure: 1.15, otherApp: 1.15 };

const isAboveZero = (value) => value > 0;

/** The sources that the car has. One that reads 0 throughout is none, unless a hybrid's engine never started. */
export const sourcesOf = (engine, { fuelType }) => {
  const neverStarted = fuelType === "hybrid" && hasReadings(engine.rpm) && !engine.rpm.some(isAboveZero);
  const sources = FUEL_SOURCES.filter(({ channel }) =>
    neverStarted ? hasReadings(engine[channel]) : engine[channel].some(isAboveZero),
  );
  // Another app's sum is made from the car's rate or air flow where there is one, and shares its faults.
  const isMeasured = sources.some(({ name }) => name === "engine" || name === "airflow");
  return isMeasured ? sources.filter(({ name }) => name !== "otherApp") : sources;
};

const ratesOf = (source, engine, { speedKmh }, { burner, lambda }) => {
  const { rpm, intakeC, fuelStatus, engineLoadPct, [source.channel]: readings } = engine;
  const rates = unknowns(readings.length);
  const values = {};
  for (let t = 0; t < rates.length; t++) {
    if (readings[t] === null) continue;
    values[source.channel] = readings[t];
    values.speedKmh = speedKmh[t];
    values.rpm = rpm[t];
    values.intakeC = intakeC[t];
    values.lambda = lambda[t];
    values.fuelStatus = fuelStatus[t];
    values.engineLoadPct = engineLoadPct[t];
    rates[t] = rateFrom(source, values, burner);
  }
  return rates;
};

const wrongSize = (rates, { from, to }, { rpm, work, isHybrid }) => {
  let [seconds, revvedS, lh, expectedLh, poweredLh, leastLh] = [0, 0, 0, 0, 0, 0];
  for (let t = from; t < to; t++) {
    if (rates[t] === null || work.expectedLh[t] === null) continue;
    seconds++;
    if (rpm[t] !== null) revvedS++;
    lh += rates[t];
    expectedLh += work.expectedLh[t];
    // A car that coasts may burn nothing.
    if (work.effort[t] === EFFORT.coasting) continue;
    poweredLh += rates[t];
    leastLh += work.leastLh[t];
  }
  if (seconds < SHORTEST_FUEL_S) return null;
  if (lh > POSSIBLE_SIZE.most * expectedLh) return "tooHigh";
  // With no rpm, nothing tells a hybrid's battery from a sensor that reads low.
  const least = 2 * revvedS >= seconds ? POSSIBLE_SIZE.least : isHybrid ? 0 : POSSIBLE_SIZE.leastWithoutRpm;
  return poweredLh < least * leastLh ? "tooLow" : null;
};

/** A flat reading is stuck if the work changed under it, or it stays for long at an impossible size. */
const isStuck = (run, readsNothing, rates, car) => {
  if (workChanged(run, readsNothing, car)) return true;
  const size = run.to - run.from >= LONG_FLAT_S && wrongSize(rates, run, car);
  if (size !== "tooLow") return size === "tooHigh";
  // Minutes without fuel may be a mountain's descent, unless the grade is known and the car was not coasting.
  const [effort, gradePct] = [car.work.effort, car.work.gradePct].map((all) => all.slice(run.from, run.to));
  return (
    hasReadings(gradePct) && 2 * effort.filter((kind) => kind === EFFORT.coasting).length < effort.length
  );
};

const countKnown = (values) => values.reduce((count, value) => (value === null ? count : count + 1), 0);

/** A source's L/h for each second that it is believed in, and `why` it is not believed in some, or in all. */
export const judgeSource = (source, engine, work, mixture, { fuelType }) => {
  const car = { rpm: engine.rpm, work, isHybrid: fuelType === "hybrid" };
  const readings = engine[source.channel];
  const rates = ratesOf(source, engine, work, mixture);
  const rejected = (why) => ({ source, rates: null, why });
  if (!hasReadings(rates)) return rejected(null);
  if (failsToRise(readings, car)) return rejected("stuck");

  const stuck = flatRuns(readings, source).filter((run) =>
    isStuck(run, readings[run.from] <= source.flicker, rates, car),
  );
  for (const { from, to } of stuck) rates.fill(null, from, to);
  if (stuck.length && countKnown(rates) < SHORTEST_FUEL_S) return rejected("stuck");
  const size = wrongSize(rates, { from: 0, to: rates.length }, car);
  return size ? rejected(size) : { source, rates, why: stuck.length ? "stuck" : null };
};

/** Of two that disagree, the one whose size is less likely, else null. Coasting is left out: air flows without fuel. */
const oddOneOut = (better, next, { effort, expectedLh }) => {
  let [seconds, betterLh, nextLh, typicalLh] = [0, 0, 0, 0];
  for (let t = 0; t < effort.length; t++) {
    if (effort[t] < EFFORT.gentle || expectedLh[t] === null) continue;
    if (better.rates[t] === null || next.rates[t] === null) continue;
    seconds++;
    betterLh += better.rates[t];
    nextLh += next.rates[t];
    typicalLh += expectedLh[t];
  }
  const timesApart = (a, b) => Math.max(a / b, b / a);
  if (seconds < SHORTEST_FUEL_S || !(timesApart(betterLh, nextLh) > next.source.agreesWithin)) return null;
  const isBetterOdd =
    timesApart(betterLh, typicalLh) > DOUBT[next.source.name] * timesApart(nextLh, typicalLh);
  return isBetterOdd ? better : next;
};

/** The verdicts, best first, once each source that is believed has been held against the next such. */
export const settleOdds = (verdicts, work) => {
  const believed = verdicts.filter(({ rates }) => rates);
  const odd = believed.length > 1 && oddOneOut(believed[0], believed[1], work);
  if (!odd) return verdicts;
  return settleOdds(
    verdicts.map((verdict) => (verdict === odd ? { ...odd, rates: null, why: "atOdds" } : verdict)),
    work,
  );
};
