import { addTo } from "../../../utils/matrix.js";
import { TERM, addMoving, noTerms, steadyTerms } from "../../car/terms.js";
import { STANDING_KMH } from "../motion.js";
import { runsOf } from "../series.js";
import {
  CRAWL_KMH,
  FAST_KMH,
  LONGEST_LIGHT_S,
  SETTLING_S,
  SHORTEST_CRAWL_S,
  TOWN_KMH,
  easedKmh,
} from "./causeRules.js";
import { standingTerm } from "./drivenTerms.js";

/** The road's own pace is the highest held speed in a step of this length and the steps on both sides. */
const PACE_STEP_S = 10;

/** 1 for each moving second of a crawl. Standing in the queue does not end one. */
export const markCrawling = (speedKmh) => {
  const crawling = new Uint8Array(speedKmh.length);
  for (const { from, to } of runsOf(
    speedKmh.length,
    (t) => speedKmh[t] !== null && speedKmh[t] < CRAWL_KMH,
  )) {
    let movingS = 0;
    for (let t = from; t < to; t++) movingS += crawling[t] = speedKmh[t] >= STANDING_KMH ? 1 : 0;
    if (movingS < SHORTEST_CRAWL_S) crawling.fill(0, from, to);
  }
  return crawling;
};

/** The drive with its speed evened out, on the road as it was. `powerKw` is each second's power. */
export const sumEven = (speedKmh, even, gradePct) => {
  const terms = noTerms();
  const powerKw = new Float64Array(speedKmh.length);
  for (let t = 0; t < speedKmh.length; t++)
    if (speedKmh[t] >= STANDING_KMH)
      powerKw[t] = addMoving(terms, even.kmh[t], even.accelMs2[t], gradePct[t] ?? 0);
  return { terms, powerKw };
};

/** The evened drive on a level road, its crawls apart from the rest. */
export const sumLevel = (speedKmh, even, crawling) => {
  const level = { flowing: noTerms(), crawling: noTerms() };
  for (let t = 0; t < speedKmh.length; t++)
    if (speedKmh[t] >= STANDING_KMH)
      addMoving(crawling[t] ? level.crawling : level.flowing, even.kmh[t], even.accelMs2[t], 0);
  return level;
};

/** The terms for covering some distance at a steady speed. Distances here are in km/h times seconds. */
const covering = (distance, kmh, terms = noTerms()) => addTo(terms, steadyTerms(kmh), distance / kmh);

const distanceByPace = (speedKmh, { kmh: evenKmh, heldKmh }, crawling) => {
  const tops = [];
  for (let t = 0; t < speedKmh.length; t++) {
    const step = Math.floor(t / PACE_STEP_S);
    if (!(tops[step] >= heldKmh[t])) tops[step] = heldKmh[t] ?? 0;
  }
  const paces = tops.map((top, step) =>
    Math.round(Math.min(FAST_KMH, Math.max(CRAWL_KMH, top, tops[step - 1] ?? 0, tops[step + 1] ?? 0))),
  );
  const byPace = new Map();
  const crawl = { distance: 0, seconds: 0 };
  for (let t = 0; t < speedKmh.length; t++) {
    if (!(speedKmh[t] >= STANDING_KMH)) continue;
    const kmh = evenKmh[t];
    if (crawling[t]) {
      crawl.distance += kmh;
      crawl.seconds++;
      continue;
    }
    const pace = heldKmh[t] > FAST_KMH ? Math.round(heldKmh[t]) : paces[Math.floor(t / PACE_STEP_S)];
    byPace.set(pace, (byPace.get(pace) ?? 0) + kmh);
  }
  return { byPace, crawl };
};

/**
 * The same distance held steadily at the road's own pace. `speed` is what the part above `FAST_KMH` adds to that,
 * and `eased` what easing off takes away.
 */
export const sumSteady = (speedKmh, even, crawling) => {
  const { byPace, crawl } = distanceByPace(speedKmh, even, crawling);
  const [held, speed, eased] = [noTerms(), noTerms(), noTerms()];
  const flow = { distance: 0, seconds: 0 };
  const fast = { distance: 0, seconds: 0, easedS: 0 };
  for (const [kmh, distance] of byPace) {
    covering(distance, kmh, held);
    flow.distance += distance;
    flow.seconds += distance / Math.min(kmh, FAST_KMH);
    if (kmh <= FAST_KMH) continue;
    covering(-distance, FAST_KMH, covering(distance, kmh, speed));
    covering(-distance, easedKmh(kmh), covering(distance, kmh, eased));
    fast.distance += distance;
    fast.seconds += distance / kmh;
    fast.easedS += distance / easedKmh(kmh);
  }
  return { held, speed, eased, flow, fast, crawl, uncrawled: covering(crawl.distance, TOWN_KMH) };
};

/** The first second of a standstill that is the driver's own wait, and the first after it. */
const waitWithin = ({ from, to }, length) => {
  if (from === 0) return { from, to: to - SETTLING_S };
  return { from: from + (to === length ? SETTLING_S : LONGEST_LIGHT_S), to };
};

/** The long waits: their terms, and 1 in `waiting` for each of their seconds. `stoodS` is the rest of the stops. */
export const sumWaiting = (series, standstills) => {
  const { length } = series.speedKmh;
  const terms = noTerms();
  const waiting = new Uint8Array(length);
  let stoodS = 0;
  for (const standstill of standstills) {
    const { from, to } = waitWithin(standstill, length);
    if (standstill.from > 0 && standstill.to < length) stoodS += Math.min(from, to) - standstill.from;
    for (let t = from; t < to; t++) {
      const term = standingTerm(series, t);
      if (term === null) continue;
      terms[term]++;
      waiting[t] = 1;
    }
  }
  return { terms, waiting, seconds: terms[TERM.idling] + terms[TERM.standing], stoodS };
};
