import { bisectLeft } from "d3-array";
import { knownRuns } from "../runs.js";
import { bridge, clamp, movingMean, unknowns } from "../series.js";

/** Height is kept along the road, one node so many metres, since a standing phone's height wanders. */
export const NODE_M = 20;
const SMOOTHING_NODES = 3;
const MAX_HOLE_NODES = 25;
/** The spec takes grade over 100 m. */
const GRADE_NODES = 100 / NODE_M;
const STEEPEST_PCT = 30;
/** A receiver that changes its mind about the height leaps by more than this, beyond any road's slope. */
const LEAP_M = 12;

/** The nodes that have any fix, `at`, and the mean of each one's `heights`. */
const averageIntoNodes = (riseM, alongM) => {
  const [at, heights] = [[], []];
  for (let t = 0, { length } = alongM; t < length;) {
    const node = (alongM[t] / NODE_M + 0.5) | 0;
    const endM = (node + 0.5) * NODE_M;
    let sumM = 0;
    let count = 0;
    do {
      if (riseM[t] === null) continue;
      sumM += riseM[t];
      count++;
    } while (alongM[++t] < endM);
    if (!count) continue;
    at.push(node);
    heights.push(sumM / count);
  }
  return { at, heights };
};

const middleOf = (a, b, c) => (a < b ? clamp(c, a, b) : clamp(c, b, a));

/** All `count` nodes. Each height becomes the middle of it and its neighbours, and the leaps that remain are taken out. */
const withoutLeaps = ({ at, heights }, count) => {
  const nodes = unknowns(count);
  let offsetM = 0;
  let lastM = heights[0];
  if (at.length) nodes[at[0]] = lastM;
  for (let k = 1, { length } = at; k < length; k++) {
    const height = middleOf(heights[k - 1], heights[k], heights[k + 1] ?? heights[k]);
    const slopeM = ((at[k] - at[k - 1]) * NODE_M * STEEPEST_PCT) / 100;
    if (Math.abs(height - lastM) > LEAP_M + slopeM) offsetM += height - lastM;
    lastM = height;
    nodes[at[k]] = height - offsetM;
  }
  return nodes;
};

/** The smoothing narrows towards a run's ends, where one fix would then decide, so the road counts as level there. */
const levelEnds = (nodes, { from, to }) => {
  const edge = Math.min(SMOOTHING_NODES, (to - from - 1) >> 1);
  nodes.fill(nodes[from + edge], from, from + edge).fill(nodes[to - 1 - edge], to - edge, to);
};

/** Fills in the grade of the seconds that lie on a run of nodes. Beyond its ends the road is level. */
const gradeAlong = (gradePct, alongM, nodes, { from, to }) => {
  const pad = (heightM) => Array(GRADE_NODES).fill(heightM);
  const heights = pad(nodes[from]).concat(nodes.slice(from, to), pad(nodes[to - 1]));
  const shift = GRADE_NODES / 2 - from;
  const pctPerM = 100 / (GRADE_NODES * NODE_M);
  for (let t = bisectLeft(alongM, from * NODE_M), end = bisectLeft(alongM, to * NODE_M); t < end; t++) {
    const behind = alongM[t] / NODE_M + shift;
    const i = behind | 0;
    const riseM = heights[i + GRADE_NODES] - heights[i];
    const nextRiseM = heights[i + 1 + GRADE_NODES] - heights[i + 1];
    const pct = (riseM + (nextRiseM - riseM) * (behind - i)) * pctPerM;
    gradePct[t] = pct > STEEPEST_PCT ? STEEPEST_PCT : pct < -STEEPEST_PCT ? -STEEPEST_PCT : pct;
  }
};

/**
 * The road's smoothed height every `NODE_M` metres, and each second's grade.
 * `riseM` is each second's height, and `alongM` how far the car had come by then.
 */
export const measureHeight = (riseM, alongM) => {
  const count = Math.round(alongM[alongM.length - 1] / NODE_M) + 1;
  const raw = bridge(withoutLeaps(averageIntoNodes(riseM, alongM), count), MAX_HOLE_NODES);
  const runs = knownRuns(raw);
  const nodes = movingMean(movingMean(raw, SMOOTHING_NODES, runs), SMOOTHING_NODES, runs);
  const gradePct = unknowns(alongM.length);
  for (const run of runs) {
    levelEnds(nodes, run);
    gradeAlong(gradePct, alongM, nodes, run);
  }
  return { nodes, gradePct };
};
