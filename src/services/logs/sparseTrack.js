import { pairs, sum } from "d3-array";
import { degreesEast, distanceM } from "../../utils/geo.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../analysis/motion.js";
import { checkLogged } from "./limits.js";

/** A longer step is a gap to any logger. */
const LONGEST_STEP_S = 120;
/** A track is sparse if this share of its time lies in steps that the analysis would take for gaps. */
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

/** Some loggers write a point only every 10 to 50 s. Gives their track a row a second, and any other as it is. */
export const fillSparseTrack = (rows) => {
  const steps = pairs(rows, stepBetween);
  const followed = steps.filter(({ kmh }) => kmh !== null);
  const long = followed.filter(({ seconds }) => seconds > MAX_BRIDGE_S);
  const [longS, allS] = [long, followed].map((some) => sum(some, ({ seconds }) => seconds));
  if (long.length < FEWEST_SPARSE_STEPS || longS < SPARSE_SHARE * allS) return rows;
  checkLogged(allS);
  return [
    ...steps.flatMap((step, i) =>
      step.kmh === null ? [step.from] : fillStep(step, steps[i - 1], steps[i + 1]),
    ),
    rows[rows.length - 1],
  ];
};
