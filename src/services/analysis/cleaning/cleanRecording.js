import { ELSEWHERE_M, KMH_PER_MS } from "../motion.js";
import { sumOver } from "../series.js";
import { findCarried } from "./carried.js";
import { readEngine } from "./engine.js";
import { measureHeight } from "./height.js";
import { withoutJumps } from "./heightJumps.js";
import { measureEngine } from "./measureEngine.js";
import { measuredPart, mergeSpeeds, surestPart } from "./speed.js";
import { followTrack, readTrack } from "./track.js";
import { distanceAlong, findGaps, findTrip } from "./trim.js";

export const SHORTEST_TRIP = { metres: 200, seconds: 60 };

/** Rounds as the AI payload does, so that figures worked out from it come out the same. */
const inTenths = (values) => values.map((value) => value && Math.round(value * 10) / 10);

const totalKm = (stretches) => sumOver(stretches.map(({ metres }) => metres)) / 1000;
const totalS = (stretches) => sumOver(stretches.map(({ from, to }) => to - from));
const isInside = (span, { from, to }) => from > span.from && to < span.to;
const inside = (span, stretches) =>
  stretches
    .filter((stretch) => isInside(span, stretch))
    .map((stretch) => ({ ...stretch, from: stretch.from - span.from, to: stretch.to - span.from }));
const leadsElsewhere = ({ metres }) => metres >= ELSEWHERE_M;

/** A carried stretch becomes a gap that has no length. */
const leaveOut = (carried, track, engine) => {
  for (const { from, to } of carried) {
    for (const values of [track.speedKmh, track.riseM, engine.wheelSpeedKmh]) values.fill(null, from, to);
    for (const hole of track.holes)
      hole.metres *=
        1 - Math.max(0, Math.min(to, hole.to) - Math.max(from, hole.from)) / (hole.to - hole.from);
  }
};

/** Whether the trip's first or last driving was unseen: a gap, with no distance to speak of beyond it. */
const describeGaps = (gaps, speedKmh) => {
  const travelled = gaps.filter(leadsElsewhere);
  const isShort = (from, to) => sumOver(speedKmh, from, to) / KMH_PER_MS < SHORTEST_TRIP.metres;
  return {
    km: totalKm(gaps),
    atStart: travelled.length > 0 && isShort(0, travelled[0].from),
    atEnd: travelled.length > 0 && isShort(travelled[travelled.length - 1].to, speedKmh.length),
  };
};

/**
 * From raw samples to one believed value a second, cut to the trip itself. `pause` is awaited between steps.
 * @returns {Promise<import("../../shapes/cleanTrip.js").CleanTrip | null>} Null when the trip is too short to keep.
 */
export const cleanRecording = async ({ samples, vehicle }, pause) => {
  if (!samples.t.length) return null;
  const { channels, ...positions } = await followTrack(samples, pause);
  await pause?.();
  const track = readTrack({ t: samples.t, ...channels });
  const measuredKmh = measuredPart(track.speedKmh, samples);
  await pause?.();
  const surestKmh = surestPart(track.speedKmh, measuredKmh, samples);
  const wholeEngine = await readEngine(samples, vehicle, { phoneKmh: surestKmh, pause });
  await pause?.();
  const carried = findCarried(track, wholeEngine, vehicle);
  leaveOut(carried, track, wholeEngine);
  await pause?.();
  const motion = mergeSpeeds(wholeEngine.wheelSpeedKmh, {
    phoneKmh: track.speedKmh,
    measuredKmh,
    t: samples.t,
  });
  await pause?.();
  const allGaps = findGaps(motion.speedKmh, track.holes);
  const span = findTrip({ ...motion, gaps: allGaps }, wholeEngine);
  if (!span || span.to - span.from < SHORTEST_TRIP.seconds) return null;

  const cut = (values) => values.slice(span.from, span.to);
  const speedKmh = inTenths(cut(motion.speedKmh));
  const gaps = inside(span, allGaps);
  const alongM = distanceAlong(speedKmh, gaps);
  if (alongM[alongM.length - 1] < SHORTEST_TRIP.metres) return null;
  await pause?.();
  const riseM = withoutJumps(cut(track.riseM), alongM);
  await pause?.();
  const height = measureHeight(riseM, alongM);
  await pause?.();
  const road = { speedKmh, gradePct: inTenths(height.gradePct) };
  const driven = { ...road, phoneKmh: cut(track.speedKmh) };
  const { series, ...fromEngine } = await measureEngine(wholeEngine, span, driven, vehicle, pause);
  await pause?.();

  return {
    startT: samples.t[0] + span.from,
    series: { ...road, ...series },
    ...fromEngine,
    alongM,
    heightNodes: height.nodes,
    track: { ...positions, from: span.from },
    gaps: {
      ...describeGaps(gaps, speedKmh),
      uncountedKm: totalKm(allGaps.filter((gap) => leadsElsewhere(gap) && !isInside(span, gap))),
    },
    carried: carried.length
      ? { km: totalKm(carried), seconds: totalS(carried), gapS: totalS(inside(span, carried)) }
      : null,
  };
};
