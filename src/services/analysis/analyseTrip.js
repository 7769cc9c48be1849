import { buildElevation, buildTimeline } from "./chartData.js";
import { cleanRecording } from "./cleaning/cleanRecording.js";
import { measureSeries } from "./measureSeries.js";
import { electricalSignals } from "./measuring/engineHealth.js";
import { buildRoute } from "./route.js";
import { clamp } from "./series.js";
import { measureSteady } from "./steady/tripCurve.js";

/** A trip shorter than this is analysed too quickly to be felt, so pausing would only slow it down. */
const PAUSE_FROM_S = 1800;

/**
 * Turns a trip's samples into everything that its report shows, or null when the trip is too short to keep.
 * `options.pause` is awaited between passes, so that a long trip does not freeze the screen.
 * @returns {Promise<import("../shapes/analysis.js").Analysis | null>}
 */
export const analyseTrip = async ({ samples, vehicle, faultCodes = [] }, options = {}) => {
  const isLong = samples.t[samples.t.length - 1] - samples.t[0] >= PAUSE_FROM_S;
  const pause = (isLong && options.pause) || (() => {});
  const trip = await cleanRecording({ samples, vehicle }, pause);
  if (!trip) return null;

  const { startT, engine, track, alongM, fuel, gaps, carried } = trip;
  const measured = await measureSeries(trip.series, vehicle, {
    gapKm: gaps.km,
    carriedS: carried?.gapS,
    source: fuel.source,
    pause,
  });
  const { totals, breakdown, deductions, stretches, engineChecks, startCoolantC, perSecond } = measured;
  const series = { ...trip.series, accelMs2: perSecond.accelMs2, phase: perSecond.phase };
  await pause();
  const route = buildRoute(track, track.from, alongM, measured);
  await pause();
  const timeline = buildTimeline(series, perSecond.part, totals.fuelUsedL !== null);
  await pause();
  const steady = measureSteady(series, vehicle, { taught: measured.lessons, source: fuel.source });
  const codes = faultCodes.map(({ t, code }) => ({ code, t: clamp(t - startT, 0, totals.durationS - 1) }));

  return {
    startT,
    figures: { ...totals, mode: trip.mode, mixed: trip.mixed, bestSteadyKmh: steady.curve.bestKmh },
    sums: measured.sums,
    lessons: { ...measured.lessons, ...steady.lessons },
    phases: measured.phases,
    signals: [...electricalSignals(engine, codes), ...measured.signals],
    report: {
      ...{ breakdown, deductions, stretches, engineChecks, fuel, startCoolantC, timeline, gaps, carried },
      elevation: buildElevation(trip.heightNodes),
      steady: steady.curve,
    },
    route,
    series,
  };
};
