import { buildElevation, buildTimeline } from "./chartData.js";
import { cleanRecording } from "./cleaning/cleanRecording.js";
import { measureInPasses } from "./measureSeries.js";
import { electricalSignals } from "./measuring/engineHealth.js";
import { buildRoute } from "./route.js";
import { clamp, sumOver } from "./series.js";
import { measureSteady } from "./steady/tripCurve.js";

/** A trip shorter than this is analysed too quickly to be felt, so pausing would only slow it down. */
const PAUSE_FROM_S = 1800;

/** The share of the distance that a hybrid covered with its engine stopped. */
const electricShare = ({ speedKmh, rpm }, { fuelType }) =>
  fuelType === "hybrid"
    ? sumOver(speedKmh.filter((_, t) => rpm[t] === 0)) / Math.max(1, sumOver(speedKmh))
    : null;

function* analyse(trip, { vehicle, faultCodes = [] }) {
  const { startT, series, engine, track, alongM, fuel, gaps, carried } = trip;
  const { speedKmh } = series;
  const measured = yield* measureInPasses(series, vehicle, gaps.km);
  const { basis, totals, breakdown, deductions, added, events, startCoolantC, perSecond } = measured;
  yield;
  const route = buildRoute(track, track.from, alongM, measured);
  yield;
  const timeline = buildTimeline(series, perSecond.part, basis === "fuel");
  yield;
  const codes = faultCodes.map(({ t, code }) => ({ code, t: clamp(t - startT, 0, speedKmh.length - 1) }));
  const harshBrakingCount = events.harsh.filter(({ braking }) => braking).length;

  return {
    startT,
    figures: {
      ...totals,
      mode: trip.mode,
      mixed: trip.mixed,
    },
    phases: measured.phases,
    signals: [...electricalSignals(engine, codes), ...measured.signals],
    report: {
      ...{ basis, breakdown, deductions, added, fuel, startCoolantC, harshBrakingCount, timeline },
      electricShare: electricShare(series, vehicle),
      elevation: buildElevation(trip.heightNodes),
      gaps,
      carried,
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
  const clean = await cleanRecording(trip, pause);
  if (!clean) return null;
  const passes = analyse(clean, trip);
  let step = passes.next();
  for (; !step.done; step = passes.next()) await pause?.();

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
