import { pairs, sum } from "d3-array";
import { degreesEast, distanceM } from "../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../analysis/motion.js";
import { runsOf } from "../analysis/series.js";
import { checkLogged } from "./limits.js";

/** A longer step is a gap to any logger. */
const LONGEST_STEP_S = 120;
/** A stretch is sparse if this share of its time lies in steps that the analysis would take for gaps. */
const SPARSE_SHARE = 0.25;
const FEWEST_SPARSE_STEPS = 5;

const stepBetween = (from, to) => {
  const seconds = to.tS - from.tS;
  const isFollowed = seconds > 0 && seconds <= LONGEST_STEP_S;
  const kmh = isFollowed ? (distanceM(from.lat, from.lon, to.lat, to.lon) / seconds) * KMH_PER_MS : null;
  return { from, to, seconds, kmh };
};

/** The harmonic mean, 2ab / (a + b): it is 0 beside a standstill, and never above twice either pace. */
const speedBetween = ({ kmh }, other) => {
  const otherKmh = other?.kmh ?? kmh;
  return (2 * kmh * otherKmh) / (kmh + otherKmh) || 0;
};

/**
 * A row for each second of a step. The speed runs in straight lines from v0 through m to v1, with
 * m = 2 × pace − (v0 + v1) / 2, so that it never jumps and still covers the step's own distance.
 */
const fillStep = (step, before, after) => {
  const { from, to, seconds, kmh } = step;
  const [startKmh, endKmh] = [speedBetween(step, before), speedBetween(step, after)];
  const middleKmh = 2 * kmh - (startKmh + endKmh) / 2;
  const rows = [];
  for (let elapsedS = 0; elapsedS < seconds; elapsedS++) {
    const isEarly = elapsedS < seconds / 2;
    const [edgeKmh, fromEdge] = isEarly ? [startKmh, elapsedS / seconds] : [endKmh, 1 - elapsedS / seconds];
    const gpsSpeedKmh = edgeKmh + (middleKmh - edgeKmh) * 2 * fromEdge;
    const edgeShare = kmh ? (((edgeKmh + gpsSpeedKmh) / 2) * fromEdge) / kmh : 0;
    const share = isEarly ? edgeShare : 1 - edgeShare;
    rows.push({
      tS: from.tS + elapsedS,
      lat: from.lat + (to.lat - from.lat) * share,
      lon: degreesEast(0, from.lon + degreesEast(from.lon, to.lon) * share),
      altM: from.altM && to.altM ? from.altM + (to.altM - from.altM) * share : undefined,
      gpsSpeedKmh,
    });
  }
  return rows;
};

const isSparse = (steps) => {
  const long = steps.filter(({ seconds }) => seconds > MAX_BRIDGE_S);
  const [longS, allS] = [long, steps].map((some) => sum(some, ({ seconds }) => seconds));
  return long.length >= FEWEST_SPARSE_STEPS && longS >= SPARSE_SHARE * allS;
};

/**
 * Some loggers write a point only every 10 to 50 s. Gives each such stretch of a track a row a second. A track with
 * none comes back as it is.
 */
export const fillSparseTrack = (rows) => {
  const steps = pairs(rows, stepBetween);
  const sparse = runsOf(steps.length, (i) => steps[i].seconds <= LONGEST_STEP_S)
    .map(({ from, to }) => steps.slice(from, to))
    .filter(isSparse);
  if (!sparse.length) return rows;
  const filled = new Set(sparse.flat());
  checkLogged(sum([...filled], ({ seconds }) => seconds));
  return [
    ...steps.flatMap((step, i) =>
      filled.has(step) ? fillStep(step, steps[i - 1], steps[i + 1]) : [step.from],
    ),
    rows[rows.length - 1],
  ];
};
