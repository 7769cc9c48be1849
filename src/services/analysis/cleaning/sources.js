import { sum } from "d3-array";
import { factorBetween } from "../../../utils/factorBetween.js";
import { FUEL_SOURCES, ratesFrom } from "../fuelRate.js";
import { knownRuns, secondsIn, without } from "../runs.js";
import { hasReadings } from "../series.js";
import { SHORTEST_FUEL_S, flatRuns, ignoresWork } from "./stuck.js";
import { EFFORTS, sumAt } from "./work.js";

// One judgement for every fuel source: it rises with the work that the car does, its size is possible for
// that work, and it roughly agrees with the next source.

/**
 * @typedef {object} Verdict
 * @property {(typeof FUEL_SOURCES)[number]} source
 * @property {(number | null)[] | null} rates L/h in the seconds that it is believed in, or null if there are none.
 * @property {"stuck" | "tooLow" | "tooHigh" | "atOdds" | null} why It is not believed in some, or in all.
 */

/** Litres over a typical car's for the same work. Sound sources on real cars gave 0.6 to 1.6. */
const POSSIBLE_SIZE = { least: 0.4, leastWithoutRpm: 0.15, most: 3 };
/** A flat reading is stuck as well if it stays this long at an impossible size. */
const LONG_FLAT_S = 120;
/** An estimate's size must be this many times as likely to unseat a better source. */
const ESTIMATE_DOUBT = 1.15;

const isAboveZero = (value) => value > 0;

/** The sources that the car has. One that reads 0 throughout is none, unless a hybrid's engine never started. */
const sourcesOf = (engine, isHybrid) => {
  const neverStarted = isHybrid && hasReadings(engine.rpm) && !engine.rpm.some(isAboveZero);
  const has = ({ channel }) =>
    neverStarted ? hasReadings(engine[channel]) : engine[channel].some(isAboveZero);
  const sources = FUEL_SOURCES.filter(has);
  // Another app's sum is made from the car's rate or air flow where there is one, and shares its faults.
  const isMeasured = sources.some(({ isEstimate }) => !isEstimate);
  return isMeasured ? sources.filter(({ name }) => name !== "otherApp") : sources;
};

/** `sums` holds `sumAt` of each effort, with the rates as `a`. */
const wrongSize = (sums, isHybrid) => {
  const total = (name) => sum(Object.values(sums), (each) => each[name]);
  if (total("seconds") < SHORTEST_FUEL_S) return null;
  if (total("a") > POSSIBLE_SIZE.most * total("typicalLh")) return "tooHigh";
  // With no rpm, nothing tells a hybrid's battery from a sensor that reads low.
  const hasRpm = 2 * total("revvedS") >= total("seconds");
  const least = hasRpm ? POSSIBLE_SIZE.least : isHybrid ? 0 : POSSIBLE_SIZE.leastWithoutRpm;
  // A car that coasts may burn nothing.
  const powered = (name) => total(name) - sums.coasting[name];
  return powered("a") < least * powered("leastLh") ? "tooLow" : null;
};

/** @returns {Verdict} */
const judgeAlone = ({ source, rates }, readings, work, isHybrid) => {
  const sumsOver = (run) =>
    Object.fromEntries(EFFORTS.map((effort) => [effort, sumAt(effort, work, [rates, readings], run)]));
  const isStuck = (run) => {
    const sums = sumsOver(run);
    if (ignoresWork(sums, source, true)) return true;
    const size = run.to - run.from >= LONG_FLAT_S && wrongSize(sums, isHybrid);
    if (size !== "tooLow") return size === "tooHigh";
    // Minutes without fuel may be a mountain's descent, unless the grade is known and the car was not coasting.
    return (
      hasReadings(work.gradePct.slice(run.from, run.to)) && 2 * sums.coasting.seconds < run.to - run.from
    );
  };
  const rejected = (why) => ({ source, rates: null, why });
  if (!hasReadings(rates)) return rejected(null);
  const whole = sumsOver();
  // A hybrid's engine charges the battery while the car stands, so it need not work less then.
  if (!isHybrid && ignoresWork(whole, source)) return rejected("stuck");

  const stuck = flatRuns(readings, source).filter(isStuck);
  for (const { from, to } of stuck) rates.fill(null, from, to);
  if (stuck.length && secondsIn(knownRuns(rates)) < SHORTEST_FUEL_S) return rejected("stuck");
  const size = wrongSize(stuck.length ? sumsOver() : whole, isHybrid);
  return size ? rejected(size) : { source, rates, why: stuck.length ? "stuck" : null };
};

/**
 * Whether two sources `agree`, else the `odd` one, whose size is less likely. Neither is set if they have too little in
 * common. Only powered driving counts, since air flows without fuel while the car coasts.
 */
const compare = (better, next, work) => {
  const sums = ["gentle", "pulling"].map((effort) => sumAt(effort, work, [better.rates, next.rates]));
  const [seconds, a, b, typical] = ["seconds", "a", "b", "typicalLh"].map((name) =>
    sum(sums, (each) => each[name]),
  );
  if (seconds < SHORTEST_FUEL_S) return {};
  if (!(factorBetween(a, b) > next.source.agreesWithin)) return { agree: true };
  const doubt = next.source.isEstimate ? ESTIMATE_DOUBT : 1;
  return { odd: factorBetween(a, typical) > doubt * factorBetween(b, typical) ? better : next };
};

/**
 * The verdicts, best first. The best source that is believed is held against the next such. Once one bears it out and
 * has no second to add, the rest are not needed.
 * @returns {Verdict[]}
 */
export const judgeSources = (engine, work, { burner, lambda }, { fuelType }) => {
  const isHybrid = fuelType === "hybrid";
  const verdicts = [];
  let best = null;
  let isSettled = false;
  for (const source of sourcesOf(engine, isHybrid)) {
    const rates = ratesFrom(source, { ...engine, lambda, speedKmh: work.speedKmh }, burner);
    const addsNothing = best && !without(knownRuns(rates), knownRuns(best.rates)).length;
    if (addsNothing && (isSettled || compare(best, { source, rates }, work).agree)) break;
    const verdict = judgeAlone({ source, rates }, engine[source.channel], work, isHybrid);
    verdicts.push(verdict);
    if (!verdict.rates || isSettled) continue;
    const { odd } = best ? compare(best, verdict, work) : {};
    if (odd) Object.assign(odd, { rates: null, why: "atOdds" });
    isSettled = Boolean(best) && !odd;
    best = verdicts.find(({ rates }) => rates);
  }
  return verdicts;
};
