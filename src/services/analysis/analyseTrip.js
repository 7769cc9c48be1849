import { buildElevation, buildTimeline } from "./chartData.js";
import { lostWhileMoving, readEngine } from "./cleaning/engine.js";
import { believedPositions, positionsBySecond, readFixes } from "./cleaning/fixes.js";
import { measureFuel } from "./cleaning/fuel.js";
import { gpsSpeed } from "./cleaning/gpsSpeed.js";
import { measureHeight } from "./cleaning/height.js";
import { mergeSpeeds } from "./cleaning/speed.js";
import { findGaps, findTrip } from "./cleaning/trim.js";
import { measureInPasses } from "./measureSeries.js";
import { electricalSignals } from "./measuring/engineHealth.js";
import { KMH_PER_MS } from "./motion.js";
import { buildRoute } from "./route.js";
import { clamp, sumOver, roundTo } from "./series.js";
import { measureSteady } from "./steady/tripCurve.js";

export const SHORTEST_TRIP = { metres: 200, seconds: 60 };
/** A trip shorter than this is analysed too quickly to be felt, so pausing would only slow it down. */
const PAUSE_FROM_S = 1800;

/** Rounds as the stored series does, so that figures worked out from it later come out the same. */
const rounded = (values, scale) => values.map((value) => roundTo(value, scale));

/** Rounds to hundredths, passing each remainder on, so that a steady rate does not lose the same amount every second. */
const roundedRates = (ratesLh) => {
  let owedLh = 0;
  return ratesLh.map((lh) => {
    if (!lh) return lh;
    const storedLh = Math.max(0, Math.round((lh + owedLh) * 100) / 100);
    owedLh += lh - storedLh;
    return storedLh;
  });
};

/** Metres from the trip's start at each second. A gap's straight line is spread over its seconds. */
const distanceAlong = (speedKmh, gaps) => {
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

/** From raw samples to one believed value a second, cut to the trip itself. Null when that is too short. */
function* clean(samples) {
  const length = samples.t[samples.t.length - 1] - samples.t[0] + 1;
  const fixes = readFixes(samples);
  yield;
  const positions = believedPositions(fixes);
  yield;
  const track = { fixes, positions, positionAt: positionsBySecond(positions, length) };
  yield;
  const gps = yield* gpsSpeed(track, length);
  yield;
  const motion = yield* mergeSpeeds(samples, gps);
  const wholeEngine = yield* readEngine(samples, length);
  const allGaps = findGaps(motion.speedKmh, track.positionAt);
  const span = findTrip({ ...motion, gaps: allGaps }, wholeEngine);
  if (!span || span.to - span.from < SHORTEST_TRIP.seconds) return null;
  yield;

  const { from, to } = span;
  const speedKmh = rounded(motion.speedKmh.slice(from, to), 10);
  const gaps = allGaps
    .filter((gap) => gap.from > from && gap.to < to)
    .map((gap) => ({ ...gap, from: gap.from - from, to: gap.to - from }));
  const alongM = distanceAlong(speedKmh, gaps);
  if (alongM[alongM.length - 1] < SHORTEST_TRIP.metres) return null;
  const engine = Object.fromEntries(
    Object.entries(wholeEngine).map(([name, all]) => [name, all.slice(from, to)]),
  );
  return {
    from,
    track,
    speedKmh,
    alongM,
    engine,
    gapKm: gaps.reduce((sum, gap) => sum + gap.metres, 0) / 1000,
  };
}

/** An engine that never turns is a dead rpm reading, unless the car can drive on its battery. */
const believedRpm = (rpm, { fuelType }) =>
  fuelType === "hybrid" || rpm.some((value) => value > 0) ? rounded(rpm, 1) : rpm.fill(null);

/** The share of the distance that a hybrid covered with its engine stopped. */
const electricShare = ({ speedKmh, rpm }, { fuelType }) =>
  fuelType === "hybrid"
    ? sumOver(speedKmh.filter((_, t) => rpm[t] === 0)) / Math.max(1, sumOver(speedKmh))
    : null;

function* analyse({ samples, vehicle, faultCodes = [] }) {
  const trip = samples.t.length ? yield* clean(samples) : null;
  if (!trip) return null;
  const { from, track, speedKmh, alongM, gapKm } = trip;
  const startT = samples.t[0] + from;
  yield;
  const engine = { ...trip.engine, rpm: believedRpm(trip.engine.rpm, vehicle) };
  const { fuelRateLh, fuel } = yield* measureFuel(engine, speedKmh, vehicle);
  yield;
  const { nodes, gradePct } = yield* measureHeight(track.positions, from, alongM);
  yield;
  const series = {
    speedKmh,
    gradePct: rounded(gradePct, 10),
    fuelRateLh: roundedRates(fuelRateLh),
    rpm: engine.rpm,
    coolantC: engine.coolantC,
  };
  yield;
  const measured = yield* measureInPasses(series, vehicle, gapKm);
  const { basis, totals, breakdown, deductions, added, events, startCoolantC, perSecond } = measured;
  yield;
  const route = buildRoute(track, from, alongM, measured);
  yield;
  const timeline = buildTimeline(series, perSecond.part, basis === "fuel");
  yield;
  const codes = faultCodes.map(({ t, code }) => ({ code, t: clamp(t - startT, 0, speedKmh.length - 1) }));
  const harshBrakingCount = events.harsh.filter(({ braking }) => braking).length;

  return {
    startT,
    figures: {
      ...totals,
      mode: engine.answered.includes(1) ? "adapter" : "phone",
      mixed: lostWhileMoving(engine.answered, speedKmh),
    },
    phases: measured.phases,
    signals: [...electricalSignals(engine, codes), ...measured.signals],
    report: {
      ...{ basis, breakdown, deductions, added, fuel, startCoolantC, harshBrakingCount, timeline },
      electricShare: electricShare(series, vehicle),
      elevation: buildElevation(nodes),
    },
    route,
    series: { ...series, accelMs2: perSecond.accelMs2, phase: perSecond.phase },
  };
}

/**
 * Turns a trip's samples into everything that its report shows, or null when the trip is too short to keep.
 * `pause` is awaited between passes, so that a long trip does not freeze the screen.
 */
export const analyseTrip = async (trip, options = {}) => {
  const { t } = trip.samples;
  const pause = t[t.length - 1] - t[0] >= PAUSE_FROM_S ? options.pause : undefined;
  const passes = analyse(trip);
  let step = passes.next();
  for (; !step.done; step = passes.next()) await pause?.();
  if (!step.value) return null;

  const result = step.value;
  await pause?.();
  const { sums, curve } = measureSteady(result.series, trip.vehicle);
  return {
    ...result,
    figures: { ...result.figures, bestSteadyKmh: curve.bestKmh },
    report: { ...result.report, steady: curve },
    steadySums: sums,
  };
};
