import { DRIVING_KMH, KMH_PER_MS, STANDING_KMH } from "../motion.js";
import { runsOf, sumOver } from "../series.js";

/** Coasting with the engine off, or pushing the car, is over sooner than this. */
const CARRIED_FOR = { seconds: 150, metres: 300 };
/** No engine that idles this slowly for minutes is driving a car whose wheels say that they stand. */
const IDLE_RPM = 1100;
/** A car that starts its engine on the move this often is a hybrid, whatever it was saved as. */
const HYBRID_STARTS = 3;

/** How fast the car was going by any sign: the phone, the straight line across a hole in that, or the wheels. */
const paceOf = ({ speedKmh, holes }, wheelSpeedKmh) => {
  const paceKmh = speedKmh.slice();
  for (const { from, to, metres } of holes) paceKmh.fill((metres / (to - from)) * KMH_PER_MS, from, to);
  for (let t = 0; t < paceKmh.length; t++) if (wheelSpeedKmh[t] > paceKmh[t]) paceKmh[t] = wheelSpeedKmh[t];
  return paceKmh;
};

const startsOnTheMove = ({ rpm, wheelSpeedKmh }) =>
  runsOf(rpm.length, (t) => rpm[t] === 0).filter(({ to }) => rpm[to] > 0 && wheelSpeedKmh[to] >= DRIVING_KMH)
    .length;

/** The stretches `{ from, to, metres }` in which the car moved and was not being driven: a ferry, a train, a tow. */
export const findCarried = (track, engine, { fuelType }) => {
  const { rpm, wheelSpeedKmh, fuelRateLh, mafGs } = engine;
  if (!engine.answered.includes(1)) return [];
  const hasBattery = fuelType === "hybrid" || startsOnTheMove(engine) >= HYBRID_STARTS;
  const wheelsWork = wheelSpeedKmh.some((kmh) => kmh > 0);
  const isUnpowered = (t) =>
    wheelsWork && wheelSpeedKmh[t] === 0
      ? rpm[t] === null
        ? (mafGs[t] ?? fuelRateLh[t]) === 0
        : rpm[t] < IDLE_RPM
      : rpm[t] === 0 && !hasBattery;
  const long = runsOf(rpm.length, isUnpowered).filter(({ from, to }) => to - from >= CARRIED_FOR.seconds);
  if (!long.length) return [];

  const paceKmh = paceOf(track, wheelSpeedKmh);
  return long.flatMap(({ from, to }) => {
    const moves = runsOf(to - from, (i) => paceKmh[from + i] >= STANDING_KMH);
    const movingS = sumOver(moves.map((move) => move.to - move.from));
    const metres = sumOver(paceKmh, from, to) / KMH_PER_MS;
    if (movingS < CARRIED_FOR.seconds || metres < CARRIED_FOR.metres) return [];
    return { from: from + moves[0].from, to: from + moves[moves.length - 1].to, metres };
  });
};
