import { addTo } from "../../../utils/matrix.js";
import { noTerms, steadyTerms } from "../../car/terms.js";
import { STANDING_KMH } from "../motion.js";
import { secondsIn, splitAt, without } from "../runs.js";
import { sumOver } from "../series.js";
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
/** The steady terms of each whole km/h, kept once they have been worked out. */
const TERMS_AT = [];

/** The `legs` divided into those `crawling` and those `flowing`. Standing in the queue does not end a crawl. */
export const findCrawls = (speedKmh, { known, legs }) => {
  const crawling = splitAt(CRAWL_KMH, speedKmh, known)
    .below.filter(({ from, to }) => to - from >= SHORTEST_CRAWL_S)
    .map((slow) => splitAt(STANDING_KMH, speedKmh, [slow]).above)
    .filter((moving) => secondsIn(moving) >= SHORTEST_CRAWL_S)
    .flat();
  return { crawling, flowing: without(legs, crawling) };
};

/** The terms for covering some distance at a steady speed. Distances here are in km/h times seconds. */
const covering = (distance, kmh, terms = noTerms()) =>
  addTo(terms, (TERMS_AT[kmh] ??= steadyTerms(kmh)), distance / kmh);

/** The distance of the `flowing` runs at each whole km/h of the road's own pace. */
const distanceByPace = ({ kmh, heldKmh }, flowing) => {
  const tops = [];
  for (let from = 0, { length } = kmh; from < length; from += PACE_STEP_S) {
    let top = CRAWL_KMH;
    for (let t = from, to = from + PACE_STEP_S; t < to; t++) if (heldKmh[t] > top) top = heldKmh[t];
    tops.push(top);
  }
  const byPace = [];
  const add = (pace, distance) => (byPace[pace] = (byPace[pace] ?? 0) + distance);
  for (const { from, to } of flowing) {
    for (let t = from, step = Math.floor(from / PACE_STEP_S); t < to; step++) {
      let distance = 0;
      for (const end = Math.min(to, (step + 1) * PACE_STEP_S); t < end; t++)
        if (heldKmh[t] > FAST_KMH) add(Math.round(heldKmh[t]), kmh[t]);
        else distance += kmh[t];
      const top = Math.max(tops[step], tops[step - 1] ?? 0, tops[step + 1] ?? 0);
      add(top < FAST_KMH ? Math.round(top) : FAST_KMH, distance);
    }
  }
  return byPace;
};

/**
 * The same distance held steadily at the road's own pace. `speed` is what the part above `FAST_KMH` adds to that,
 * and `eased` what easing off takes away.
 */
export const sumSteady = (even, { flowing, crawling }) => {
  const [held, speed, eased] = [noTerms(), noTerms(), noTerms()];
  const flow = { distance: 0, seconds: 0 };
  const fast = { distance: 0, seconds: 0, easedS: 0 };
  distanceByPace(even, flowing).forEach((distance, kmh) => {
    flow.distance += distance;
    flow.seconds += distance / Math.min(kmh, FAST_KMH);
    covering(distance, kmh, kmh > FAST_KMH ? speed : held);
    if (kmh <= FAST_KMH) return;
    covering(-distance, easedKmh(kmh), eased);
    fast.distance += distance;
    fast.seconds += distance / kmh;
    fast.easedS += distance / easedKmh(kmh);
  });
  // So far `speed` holds all of the fast driving.
  for (const terms of [held, eased]) addTo(terms, speed);
  covering(-fast.distance, FAST_KMH, speed);
  const crawled = sumOver(crawling.map(({ from, to }) => sumOver(even.kmh, from, to)));
  return { held, speed, eased, flow, fast, uncrawled: covering(crawled, TOWN_KMH) };
};

/** The first second of a standstill that is the driver's own wait, and the first after it. */
const waitWithin = ({ from, to }, length) => {
  if (from === 0) return { from, to: to - SETTLING_S };
  return { from: from + (to === length ? SETTLING_S : LONGEST_LIGHT_S), to };
};

/** The long waits: their terms, and their seconds in `waitingT`. `stoodS` is the rest of the stops. */
export const sumWaiting = (series, standstills) => {
  const { length } = series.speedKmh;
  const terms = noTerms();
  const waitingT = [];
  let stoodS = 0;
  for (const standstill of standstills) {
    const { from, to } = waitWithin(standstill, length);
    if (standstill.from > 0 && standstill.to < length) stoodS += Math.min(from, to) - standstill.from;
    for (let t = from; t < to; t++) {
      const term = standingTerm(series, t);
      if (term === null) continue;
      terms[term]++;
      waitingT.push(t);
    }
  }
  return { terms, waitingT, stoodS };
};
