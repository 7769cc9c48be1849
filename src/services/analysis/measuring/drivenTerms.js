import { addTo, scaled } from "../../../utils/matrix.js";
import { lessonsFrom } from "../../car/lessons.js";
import { FULLY_WARM_C, TERM, addMoving, coldness, freshnessOver, noTerms } from "../../car/terms.js";
import { SECONDS_PER_HOUR, isEngineRunning } from "../motion.js";
import { knownRuns, overlap, secondsIn, splitAt, without } from "../runs.js";
import { sumOver } from "../series.js";

/** Long enough to hide the lag between speed and fuel. */
const BLOCK_S = 60;
/** By now nothing is left of a cold start. */
const FRESH_FOR_S = 1800;
/** Idling for longer than this before or after a drive is an exception, not a habit. */
const USUAL_END_S = 60;
/** Less than this teaches nothing of a car. */
const LEAST_TAUGHT_KM = 0.5;
/** Driving below the first teaches the engine's own losses, and above the second the air's. */
const TEACHES = { townKmh: 50, fastKmh: 80 };

/** The term that a second of standing falls under, or null when the engine is off. */
export const standingTerm = ({ rpm, fuelRateLh }, t) => {
  const running = isEngineRunning({ rpm: rpm[t], fuelRateLh: fuelRateLh[t] });
  return running === null ? TERM.standing : running ? TERM.idling : null;
};

/** The runs in minutes, each counted from the first second that the one before left over. */
const inMinutes = (runs) => {
  const minutes = [];
  let endT = 0;
  for (const { from, to } of runs) {
    for (let t = from; t < to; t = endT) {
      if (t >= endT) {
        minutes.push([]);
        endT = t + BLOCK_S;
      }
      minutes[minutes.length - 1].push({ from: t, to: Math.min(to, endT) });
    }
  }
  return minutes;
};

/**
 * The runs in which the engine's coldness was `read`, those of them in which it was `cold`, and those in which it is
 * taken to be `fresh`, since no reading says otherwise.
 */
export const findWarming = (coolantC, known, firstTrueT) => {
  const read = overlap(overlap(known, knownRuns(coolantC)), [{ from: firstTrueT ?? 0, to: Infinity }]);
  const { below: cold, above: warm } = splitAt(FULLY_WARM_C, coolantC, read);
  const beforeWarm = { from: 0, to: Math.min(FRESH_FOR_S, warm[0]?.from ?? Infinity) };
  return { read, cold, fresh: overlap(without(known, read), [beforeWarm]) };
};

/**
 * The model's terms as the trip was driven, summed over seconds: `measured` for those with a fuel rate and
 * `unmeasured` for the rest. `blocks` cuts the first into minutes, and `powerKw` is each second's power.
 */
export const sumDriven = (series, drive, { known, legs, stands, fuelled, cold, fresh }) => {
  const { speedKmh, fuelRateLh, rpm, coolantC } = series;
  const powerKw = Array(speedKmh.length).fill(0);
  const termsOf = (runs) => {
    const terms = addMoving(noTerms(), drive, overlap(runs, legs), powerKw);
    for (const { from, to } of overlap(runs, stands)) {
      for (let t = from; t < to; t++) {
        const term = standingTerm(series, t);
        if (term !== null) terms[term]++;
      }
    }
    for (const { from, to } of overlap(runs, cold))
      for (let t = from; t < to; t++) if (rpm[t] !== 0) terms[TERM.cold] += coldness(coolantC[t]);
    for (const run of overlap(runs, fresh)) terms[TERM.starting] += freshnessOver(run);
    return terms;
  };
  const blocks = inMinutes(fuelled).map((runs) => ({
    terms: termsOf(runs),
    sumLh: runs.reduce((total, { from, to }) => total + sumOver(fuelRateLh, from, to), 0),
  }));
  const unmeasured = termsOf(without(known, fuelled));
  for (const t of [0, speedKmh.length - 1])
    if (standingTerm(series, t) === TERM.standing) unmeasured[TERM.ends] += SECONDS_PER_HOUR / 2;
  const measured = blocks.reduce((total, { terms }) => addTo(total, terms), noTerms());
  return { blocks, measured, unmeasured, powerKw };
};

const tallyMoving = (speedKmh, legs) => {
  const { townKmh, fastKmh } = TEACHES;
  let [km, town, fast] = [0, 0, 0];
  for (const { from, to } of legs) {
    for (let t = from; t < to; t++) {
      const kmh = speedKmh[t];
      km += kmh;
      if (kmh < townKmh) town++;
      else if (kmh >= fastKmh) fast++;
    }
  }
  return { km, town, fast };
};

/** What the `fuelled` seconds teach of the car. */
export const teach = (series, { blocks, measured }, { legs, stands, fuelled, read }, source) => {
  const [moved, stood] = [overlap(legs, fuelled), overlap(stands, fuelled)];
  const moving = tallyMoving(series.speedKmh, moved);
  if (moving.km / SECONDS_PER_HOUR < LEAST_TAUGHT_KM) return {};
  const ranAtEnd = (end) => {
    let ranS = 0;
    for (const { from, to } of overlap(stood, [end]))
      for (let t = from; t < to; t++) if (standingTerm(series, t) !== null) ranS++;
    return Math.min(ranS, USUAL_END_S);
  };
  const warming = overlap(overlap(fuelled, read), [{ from: 0, to: FRESH_FOR_S }]);
  const tally = {
    ...moving,
    stood: secondsIn(stood),
    ran: measured[TERM.idling],
    endsRan:
      ranAtEnd({ from: 0, to: moved[0].from }) + ranAtEnd({ from: moved[moved.length - 1].to, to: Infinity }),
    fresh: sumOver(warming.map(freshnessOver)),
    cold: measured[TERM.cold],
  };
  for (const name in tally) tally[name] /= SECONDS_PER_HOUR;
  const inHours = ({ terms, sumLh }) => ({
    terms: scaled(terms, 1 / SECONDS_PER_HOUR),
    fuelL: sumLh / SECONDS_PER_HOUR,
  });
  return lessonsFrom(blocks.map(inHours), tally, source);
};
