import { DRIVING_KMH, KMH_PER_MS, MAX_BRIDGE_S, STANDING_KMH, isEngineRunning } from "../motion.js";
import { runsOf, sumOver } from "../series.js";
import { MAX_SPEED_KMH, metresBetween } from "./fixes.js";

/** Driving pace must last this long and this far before it counts as the car moving. */
const DRIVING_FOR = { seconds: 5, metres: 40 };
/** Getting out of a parking space or into one. Anything slow for longer may be the driver on foot. */
const MANOEUVRE_S = 30;
const SHORTEST_TRAVELLED_GAP_M = 100;

/** The straight line across a gap, less what the seconds around it have already counted. */
const metresAcross = ({ from, to }, speedKmh, positionAt) => {
  const before = positionAt[from - 1];
  const lastTry = Math.min(to + MAX_BRIDGE_S, speedKmh.length - 1);
  let t = to;
  while (t < lastTry && positionAt[t]?.second < to) t++;
  const after = positionAt[t];
  if (!before || before.second >= from || from - before.second > MAX_BRIDGE_S + 1 || after.second < to)
    return 0;
  const countedM =
    (sumOver(speedKmh, before.second, from) + sumOver(speedKmh, to, after.second)) / KMH_PER_MS;
  const metres = metresBetween(before, after) - countedM;
  return metres > 0 && (metres / (to - from)) * KMH_PER_MS <= MAX_SPEED_KMH ? metres : 0;
};

/** The runs without a speed that have one on both sides, each with its length in `metres`. */
export const findGaps = (speedKmh, positionAt) =>
  runsOf(speedKmh.length, (t) => speedKmh[t] === null)
    .filter(({ from, to }) => from > 0 && to < speedKmh.length)
    .map((gap) => ({ ...gap, metres: metresAcross(gap, speedKmh, positionAt) }));

const travelSpan = ({ speedKmh, fromWheels, gaps }) => {
  const { length } = speedKmh;
  const stretches = [
    ...runsOf(length, (t) => speedKmh[t] >= DRIVING_KMH).filter(
      ({ from, to }) =>
        to - from >= DRIVING_FOR.seconds && sumOver(speedKmh, from, to) / KMH_PER_MS >= DRIVING_FOR.metres,
    ),
    ...runsOf(length, (t) => fromWheels[t] && speedKmh[t] >= STANDING_KMH),
    ...gaps
      .filter(
        ({ from, to, metres }) =>
          metres >= Math.max(SHORTEST_TRAVELLED_GAP_M, ((to - from) * DRIVING_KMH) / KMH_PER_MS),
      )
      .map(({ from, to }) => ({ from: from - 1, to: to + 1 })),
  ];
  if (!stretches.length) return null;
  return {
    first: stretches.reduce((first, { from }) => Math.min(first, from), length),
    last: stretches.reduce((last, { to }) => Math.max(last, to - 1), 0),
  };
};

/** Follows the car out to its standstill, then for as long as the engine is known to have run. */
const widen = (edge, step, speedKmh, engine) => {
  let t = edge;
  while (speedKmh[t] >= STANDING_KMH && speedKmh[t + step] != null && Math.abs(t - edge) < MANOEUVRE_S)
    t += step;
  for (let next = t + step; next >= 0 && next < speedKmh.length; next += step) {
    const running = isEngineRunning({
      rpm: engine.rpm[next],
      fuelRateLh: engine.fuelRateLh[next],
      mafGs: engine.mafGs[next],
    });
    if (running === null) break;
    if (running) t = next;
  }
  return t;
};

/** The seconds `{ from, to }` that are the trip, without the wait before and after it; null if the car never moved. */
export const findTrip = (motion, engine) => {
  const span = travelSpan(motion);
  return (
    span && {
      from: widen(span.first, -1, motion.speedKmh, engine),
      to: widen(span.last, 1, motion.speedKmh, engine) + 1,
    }
  );
};
