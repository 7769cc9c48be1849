import { addTo, scaled } from "../../../utils/matrix.js";
import { lessonsFrom } from "../../car/lessons.js";
import { FULLY_WARM_C, TERM, addMoving, coldness, freshness, noTerms } from "../../car/terms.js";
import { SECONDS_PER_HOUR, STANDING_KMH, isEngineRunning } from "../motion.js";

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

/**
 * The model's terms as the trip was driven, summed over seconds: `measured` for those with a fuel rate and
 * `unmeasured` for the rest. `blocks` cuts the first into minutes, and `powerKw` is each second's power.
 */
export const sumDriven = (series, { kmh, accelMs2, gradePct }, trueCoolantFromT) => {
  const { speedKmh, fuelRateLh, rpm, coolantC } = series;
  const blocks = [];
  const unmeasured = noTerms();
  const powerKw = new Float64Array(kmh.length);
  let block = null;
  let wasWarm = false;
  for (let t = 0; t < kmh.length; t++) {
    if (kmh[t] === null) continue;
    let terms = unmeasured;
    if (fuelRateLh[t] !== null) {
      if (block === null || t >= block.endT)
        blocks.push((block = { endT: t + BLOCK_S, terms: noTerms(), sumLh: 0 }));
      block.sumLh += fuelRateLh[t];
      terms = block.terms;
    }
    if (speedKmh[t] >= STANDING_KMH) powerKw[t] = addMoving(terms, kmh[t], accelMs2[t], gradePct[t] ?? 0);
    else {
      const term = standingTerm(series, t);
      if (term !== null) terms[term]++;
    }
    if (coolantC[t] === null || t < trueCoolantFromT) {
      if (t < FRESH_FOR_S && !wasWarm) terms[TERM.starting] += freshness(t);
    } else if (coolantC[t] >= FULLY_WARM_C) wasWarm = true;
    else if (rpm[t] !== 0) terms[TERM.cold] += coldness(coolantC[t]);
  }
  for (const t of [0, kmh.length - 1])
    if (standingTerm(series, t) === TERM.standing) unmeasured[TERM.ends] += SECONDS_PER_HOUR / 2;
  const measured = blocks.reduce((total, { terms }) => addTo(total, terms), noTerms());
  return { blocks, measured, unmeasured, powerKw };
};

/** What the seconds with a fuel rate teach of the car. */
export const teach = (series, { blocks, measured }, { source, trueCoolantFromT }) => {
  const { speedKmh, fuelRateLh, coolantC } = series;
  const tally = {
    km: 0,
    town: 0,
    fast: 0,
    stood: 0,
    ran: 0,
    endsRan: 0,
    fresh: 0,
    cold: measured[TERM.cold],
  };
  let ranHere = 0;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    if (kmh === null || fuelRateLh[t] === null) continue;
    if (t < FRESH_FOR_S && t >= trueCoolantFromT && coolantC[t] !== null) tally.fresh += freshness(t);
    if (kmh < STANDING_KMH) {
      tally.stood++;
      if (standingTerm(series, t) !== null) ranHere++;
      continue;
    }
    if (!tally.km) tally.endsRan += Math.min(ranHere, USUAL_END_S);
    tally.ran += ranHere;
    ranHere = 0;
    tally.km += kmh;
    if (kmh < TEACHES.townKmh) tally.town++;
    else if (kmh >= TEACHES.fastKmh) tally.fast++;
  }
  tally.ran += ranHere;
  tally.endsRan += Math.min(ranHere, USUAL_END_S);
  for (const name in tally) tally[name] /= SECONDS_PER_HOUR;
  if (tally.km < LEAST_TAUGHT_KM) return {};
  const inHours = ({ terms, sumLh }) => ({
    terms: scaled(terms, 1 / SECONDS_PER_HOUR),
    fuelL: sumLh / SECONDS_PER_HOUR,
  });
  return lessonsFrom(blocks.map(inHours), tally, source);
};
