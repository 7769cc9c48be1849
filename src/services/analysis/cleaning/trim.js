import { max, min } from "d3-array";
import { DRIVING_KMH, KMH_PER_MS, STANDING_KMH, isEngineRunning, wasDrivenAcross } from "../motion.js";
import { runsOf, sumOver } from "../series.js";
import { innerHoles } from "./track.js";

/** Driving pace must last this long and this far before it counts as the car moving. */
const DRIVING_FOR = { seconds: 5, metres: 40 };
/** Getting out of a parking space or into one. Anything slow for longer may be the driver on foot. */
const MANOEUVRE_S = 30;

/**
 * The runs without a speed that have one on both sides, each with its length in `metres`: its share of the
 * straight line across the phone's hole, less what the wheels counted inside that hole.
 */
export const findGaps = (speedKmh, holes) => {
  const perSecondM = new Float64Array(speedKmh.length);
  for (const { from, to, metres } of holes) {
    const unseenS = speedKmh.slice(from, to).filter((kmh) => kmh === null).length;
    const unseenM = metres - sumOver(speedKmh, from, to) / KMH_PER_MS;
    if (unseenS && unseenM > 0) perSecondM.fill(unseenM / unseenS, from, to);
  }
  return innerHoles(speedKmh).map((gap) => ({ ...gap, metres: sumOver(perSecondM, gap.from, gap.to) }));
};

/** Metres from the trip's start at each second. A gap's straight line is spread over its seconds. */
export const distanceAlong = (speedKmh, gaps) => {
  const alongM = speedKmh.map((kmh) => kmh / KMH_PER_MS);
  for (const { from, to, metres } of gaps) alongM.fill(metres / (to - from), from, to);
  let totalM = 0;
  for (let t = 0; t < alongM.length; t++) {
    const stepM = alongM[t];
    alongM[t] = totalM + stepM / 2;
    totalM += stepM;
  }
  return alongM;
};

const travelSpan = ({ speedKmh, wheelKmh, gaps }) => {
  const { length } = speedKmh;
  const driving = [
    ...runsOf(length, (t) => speedKmh[t] >= DRIVING_KMH).filter(
      ({ from, to }) =>
        to - from >= DRIVING_FOR.seconds && sumOver(speedKmh, from, to) / KMH_PER_MS >= DRIVING_FOR.metres,
    ),
    ...runsOf(length, (t) => wheelKmh[t] >= STANDING_KMH),
  ];
  const drivenGaps = gaps.filter(({ from, to, metres }) =>
    wasDrivenAcross({ metres, seconds: to - from, beforeKmh: speedKmh[from - 1], afterKmh: speedKmh[to] }),
  );
  const stretches = [...driving, ...drivenGaps.map(({ from, to }) => ({ from: from - 1, to: to + 1 }))];
  if (!stretches.length) return null;
  return { first: min(stretches, ({ from }) => from), last: max(stretches, ({ to }) => to - 1) };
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
