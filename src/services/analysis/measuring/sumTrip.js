import { addTo, scaled } from "../../../utils/matrix.js";
import { TERM, addMoving, noTerms } from "../../car/terms.js";
import { SECONDS_PER_HOUR } from "../motion.js";
import { secondsIn, without } from "../runs.js";
import { accelerations, movingMean, roundTo } from "../series.js";
import { findCrawls, sumSteady, sumWaiting } from "./causeTerms.js";
import { findWarming, sumDriven, teach } from "./drivenTerms.js";
import { WARM_C } from "./engineHealth.js";
import { smoothDrive } from "./smoothDrive.js";
import { countSlowdowns, findStretches } from "./stretches.js";

/** A phone's height lags and wanders, so the model sees the slope over this many seconds on each side. */
const GRADE_HALF_S = 10;
const STORED_SCALE = 1e6;

const minus = (terms, ...others) => others.reduce((left, other) => addTo(left, other, -1), [...terms]);
const only = (terms, names) =>
  names.reduce((kept, name) => Object.assign(kept, { [TERM[name]]: terms[TERM[name]] }), noTerms());
const stored = (terms) => terms.map((seconds) => roundTo(seconds / SECONDS_PER_HOUR, STORED_SCALE) + 0);
const meanKmh = (distance, seconds) => (seconds ? roundTo(distance / seconds, 10) : null);

/** A gap's distance is taken to be driven like the rest of the trip, unless its fuel was measured. */
const gapTerms = ({ speedKmh, fuelRateLh }, moving, { distanceKm, gapKm }) => {
  let [gapS, unfuelledS] = [0, 0];
  for (let t = 0; gapKm && t < speedKmh.length; t++) {
    if (speedKmh[t] !== null) continue;
    gapS++;
    if (fuelRateLh[t] === null) unfuelledS++;
  }
  const whole = scaled(moving, distanceKm > gapKm ? gapKm / (distanceKm - gapKm) : 0);
  return { whole, unmeasured: scaled(whole, gapS && unfuelledS / gapS) };
};

/**
 * Takes the drive apart one cause at a time: warm the engine, even out the speed, level the road, end the long
 * waits, let the crawls flow, take out the stops, and hold the speed to `FAST_KMH`. Each cause is the difference
 * between two steps, so no fuel is counted twice. `runs` are from `findRuns`, and `trip` holds the figures so far.
 */
export const sumTrip = async (series, runs, trip, pause) => {
  const { speedKmh } = series;
  // Noise in the speed would read as ceaseless speeding up and braking.
  const kmh = movingMean(speedKmh, 1, runs.known);
  const gradePct = movingMean(series.gradePct, GRADE_HALF_S);
  const accelMs2 = accelerations(kmh);
  await pause();
  const drivenRuns = { ...runs, ...findWarming(series.coolantC, runs.known, trip.warmUp.firstT) };
  const driven = sumDriven(series, { kmh, accelMs2, gradePct }, drivenRuns);
  await pause();
  const lessons = teach(series, driven, drivenRuns, trip.source);
  await pause();
  // A crawl is left as it was, since its waves are the traffic's.
  const { flowing, crawling } = findCrawls(speedKmh, runs);
  const even = smoothDrive(kmh, flowing);
  await pause();
  const evenKw = Array(kmh.length).fill(0);
  const evened = addMoving(noTerms(), { ...even, gradePct }, runs.legs, evenKw);
  await pause();
  const level = {
    flowing: addMoving(noTerms(), even, flowing),
    crawling: addMoving(noTerms(), even, crawling),
  };
  await pause();
  const { held, speed, eased, uncrawled, flow, fast } = sumSteady(even, { flowing, crawling });
  const waits = sumWaiting(series, runs.standstills);
  await pause();

  const all = addTo([...driven.measured], driven.unmeasured);
  const cold = only(all, ["cold", "starting"]);
  const standing = only(all, ["idling", "standing", "ends"]);
  const moving = minus(all, cold, standing);
  const gap = gapTerms(series, moving, trip);
  const unmeasured = addTo(gap.unmeasured, driven.unmeasured);
  const causes = {
    uneven: minus(moving, evened),
    speed,
    waiting: waits.terms,
    stops: minus(addTo(standing, level.flowing), waits.terms, held),
    crawling: minus(level.crawling, uncrawled),
    hills: minus(evened, level.flowing, level.crawling),
    cold,
  };
  const { startC, warmupS } = trip.warmUp;
  const sums = {
    km: trip.distanceKm,
    measured:
      trip.fuelUsedL === null
        ? null
        : {
            source: trip.source,
            fuelL: trip.fuelUsedL,
            km: trip.fuelShare * trip.distanceKm,
            lPer100: trip.lPer100,
          },
    driven: stored(addTo(all, gap.whole)),
    unmeasured: unmeasured.some(Boolean) ? stored(unmeasured) : null,
    causes: Object.fromEntries(Object.entries(causes).map(([kind, terms]) => [kind, stored(terms)])),
    eased: stored(eased),
    easing: { kmh: meanKmh(fast.distance, fast.easedS), addedS: Math.round(fast.easedS - fast.seconds) },
    measures: {
      uneven: { slowdowns: countSlowdowns(kmh, without(runs.known, crawling)) },
      speed: { seconds: Math.round(fast.seconds), kmh: meanKmh(fast.distance, fast.seconds) },
      waiting: { seconds: waits.waitingT.length },
      stops: { count: trip.stopCount, seconds: waits.stoodS },
      crawling: { seconds: secondsIn(crawling) },
      hills: {
        climbM: roundTo(trip.climbM, 10),
        riseM: trip.riseM && roundTo(trip.riseM, 10) + 0,
      },
      cold: {
        startC,
        seconds: startC === null ? null : (warmupS ?? (startC < WARM_C ? speedKmh.length : 0)),
      },
      pace: { kmh: meanKmh(flow.distance, flow.seconds) },
    },
  };
  await pause();
  const stretches = findStretches({
    speedKmh,
    heldKmh: even.heldKmh,
    drivenKw: driven.powerKw,
    evenKw,
    waitingT: waits.waitingT,
  });
  return { sums, lessons, stretches };
};
