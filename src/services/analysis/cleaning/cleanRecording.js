import { ELSEWHERE_M, KMH_PER_MS } from "../motion.js";
import { roundTo, sumOver } from "../series.js";
import { findCarried } from "./carried.js";
import { readEngine } from "./engine.js";
import { measureHeight } from "./height.js";
import { withoutJumps } from "./heightJumps.js";
import { measureEngine } from "./measureEngine.js";
import { mergeSpeeds } from "./speed.js";
import { followTrack, readTrack } from "./track.js";
import { distanceAlong, findGaps, findTrip } from "./trim.js";

export const SHORTEST_TRIP = { metres: 200, seconds: 60 };

/** Rounds as the AI payload does, so that figures worked out from it come out the same. */
const rounded = (values, scale) => values.map((value) => roundTo(value, scale));

const totalKm = (stretches) => sumOver(stretches.map(({ metres }) => metres)) / 1000;
const totalS = (stretches) => sumOver(stretches.map(({ from, to }) => to - from));
const inside = (span, stretches) =>
  stretches
    .filter(({ from, to }) => from > span.from && to < span.to)
    .map((stretch) => ({ ...stretch, from: stretch.from - span.from, to: stretch.to - span.from }));

/** A carried stretch becomes a gap that has no length. */
const leaveOut = (carried, track, engine) => {
  for (const { from, to } of carried) {
    for (const values of [track.speedKmh, track.riseM, engine.wheelSpeedKmh]) values.fill(null, from, to);
    for (const hole of track.holes)
      hole.metres *=
        1 - Math.max(0, Math.min(to, hole.to) - Math.max(from, hole.from)) / (hole.to - hole.from);
  }
};

/** The straight line across the gaps before and after the trip, in which the phone may have been walked. */
const uncountedKm = (gaps, span) =>
  totalKm(
    gaps.filter(({ from, to, metres }) => metres >= ELSEWHERE_M && !(from > span.from && to < span.to)),
  );

/** Whether the trip's first or last driving was unseen: a gap, with no distance to speak of beyond it. */
const describeGaps = (gaps, speedKmh) => {
  const travelled = gaps.filter(({ metres }) => metres > 0);
  const isShort = (from, to) => sumOver(speedKmh, from, to) / KMH_PER_MS < SHORTEST_TRIP.metres;
  return {
    km: totalKm(gaps),
    atStart: travelled.length > 0 && isShort(0, travelled[0].from),
    atEnd: travelled.length > 0 && isShort(travelled[travelled.length - 1].to, speedKmh.length),
  };
};

/** How the car moved through the whole recording, and the `span` of it that is the trip, if any is. */
const followCar = async ({ samples, vehicle }, pause) => {
  const { channels, ...positions } = await followTrack(samples, pause);
  await pause?.();
  const track = readTrack({ t: samples.t, ...channels });
  const wholeEngine = await readEngine(samples, vehicle, { phoneKmh: track.speedKmh, pause });
  await pause?.();
  const carried = findCarried(track, wholeEngine, vehicle);
  leaveOut(carried, track, wholeEngine);
  await pause?.();
  const motion = mergeSpeeds(wholeEngine.wheelSpeedKmh, track.speedKmh, samples);
  await pause?.();
  const allGaps = findGaps(motion.speedKmh, track.holes);
  const span = findTrip({ ...motion, gaps: allGaps }, wholeEngine);
  return { positions, wholeEngine, track, carried, motion, allGaps, span };
};

/**
 * From raw samples to one believed value a second, cut to the trip itself. `pause` is awaited between steps.
 * @returns {Promise<import("../../shapes/cleanTrip.js").CleanTrip | null>} Null when the trip is too short to keep.
 */
export const cleanRecording = async ({ samples, vehicle }, pause) => {
  if (!samples.t.length) return null;
  const { positions, wholeEngine, track, carried, motion, allGaps, span } = await followCar(
    { samples, vehicle },
    pause,
  );
  if (!span || span.to - span.from < SHORTEST_TRIP.seconds) return null;

  const cut = (values) => values.slice(span.from, span.to);
  const speedKmh = rounded(cut(motion.speedKmh), 10);
  const gaps = inside(span, allGaps);
  const alongM = distanceAlong(speedKmh, gaps);
  if (alongM[alongM.length - 1] < SHORTEST_TRIP.metres) return null;
  await pause?.();
  const riseM = withoutJumps(cut(track.riseM), alongM);
  await pause?.();
  const height = measureHeight(riseM, alongM);
  await pause?.();
  const road = { speedKmh, gradePct: rounded(height.gradePct, 10) };
  const { series, ...fromEngine } = await measureEngine(wholeEngine, span, road, vehicle, pause);
  await pause?.();

  return {
    startT: samples.t[0] + span.from,
    series: { ...road, ...series },
    ...fromEngine,
    alongM,
    heightNodes: height.nodes,
    track: { ...positions, from: span.from },
    gaps: { ...describeGaps(gaps, speedKmh), uncountedKm: uncountedKm(allGaps, span) },
    carried: carried.length
      ? { km: totalKm(carried), seconds: totalS(carried), gapS: totalS(inside(span, carried)) }
      : null,
  };
};
