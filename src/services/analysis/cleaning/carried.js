import { range, sum } from "d3-array";
import { DRIVING_KMH, KMH_PER_MS, STANDING_KMH, isEngineRunning } from "../motion.js";
import { bridge, runsOf } from "../series.js";
import { LONGEST_STEP_S } from "./longSteps.js";

/** Coasting with the engine off, or pushing the car, is over sooner than this. */
const CARRIED_FOR = { seconds: 150, metres: 300 };
/** No engine this slow for minutes is driving a car whose wheels say that they stand. A hybrid's charges its battery. */
const IDLE_RPM = { plain: 1100, hybrid: 1500 };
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

/** Whether, in second `t`, the car says that its engine is not moving it. */
const unpoweredTest = (engine, { fuelType }) => {
  const { rpm, fuelRateLh, mafGs } = engine;
  const wheelSpeedKmh = bridge(engine.wheelSpeedKmh.slice(), LONGEST_STEP_S);
  const isHybrid = fuelType === "hybrid" || startsOnTheMove(engine) >= HYBRID_STARTS;
  const idleRpm = isHybrid ? IDLE_RPM.hybrid : IDLE_RPM.plain;
  const wheelsWork = wheelSpeedKmh.some((kmh) => kmh > 0);
  return (t) => {
    if (!wheelsWork || wheelSpeedKmh[t] !== 0) return rpm[t] === 0 && !isHybrid;
    return rpm[t] === null ? (mafGs[t] ?? fuelRateLh[t]) === 0 : rpm[t] < idleRpm;
  };
};

/**
 * The stretches `{ from, to, metres }` in which the car moved and was not being driven: a ferry, a train, a tow.
 * A car whose engine is off soon stops answering. Once it was seen to be carried, it stays so through a silence,
 * if it is still unpowered when it next answers.
 */
export const findCarried = (track, engine, vehicle) => {
  const { answered, wheelSpeedKmh, rpm, fuelRateLh, mafGs } = engine;
  if (!answered.includes(1)) return [];
  const isUnpowered = unpoweredTest(engine, vehicle);
  const showsNoDriving = (t) =>
    !(wheelSpeedKmh[t] > 0) && !isEngineRunning({ rpm: rpm[t], fuelRateLh: fuelRateLh[t], mafGs: mafGs[t] });
  const long = runsOf(answered.length, (t) => isUnpowered(t) || showsNoDriving(t)).filter(
    ({ from, to }) => to - from >= CARRIED_FOR.seconds,
  );
  if (!long.length) return [];

  const paceKmh = paceOf(track, wheelSpeedKmh);
  return long.flatMap((run) => {
    const seconds = range(run.from, run.to);
    const lastSeenT = seconds.filter(isUnpowered).pop();
    const moving = seconds.filter((t) => t <= lastSeenT && paceKmh[t] >= STANDING_KMH);
    const seen = moving.filter(isUnpowered);
    const carried = moving.filter((t) => t >= seen[0]);
    const metresIn = (some) => sum(some, (t) => paceKmh[t]) / KMH_PER_MS;
    if (carried.length < CARRIED_FOR.seconds || metresIn(seen) < CARRIED_FOR.metres) return [];
    return { from: carried[0], to: carried[carried.length - 1] + 1, metres: metresIn(carried) };
  });
};
