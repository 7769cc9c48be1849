import { bridge, clamp, movingMean, unknowns } from "../series.js";

/** Height is kept along the road, one node so many metres, since a standing phone's height wanders. */
export const NODE_M = 20;
const SMOOTHING_NODES = 3;
const MAX_HOLE_NODES = 25;
const GRADE_OVER_M = 100;
const STEEPEST_PCT = 30;
/** A receiver that changes its mind about the height leaps by more than this, beyond any road's slope. */
const LEAP_M = 12;

const averageIntoNodes = (riseM, alongM) => {
  const count = Math.round(alongM[alongM.length - 1] / NODE_M) + 1;
  const sums = new Float64Array(count);
  const weights = new Float64Array(count);
  for (let t = 0; t < alongM.length; t++) {
    if (riseM[t] === null) continue;
    const node = Math.round(alongM[t] / NODE_M);
    sums[node] += riseM[t];
    weights[node]++;
  }
  const nodes = unknowns(count);
  for (let i = 0; i < count; i++) if (weights[i]) nodes[i] = sums[i] / weights[i];
  return nodes;
};

/** Replaces each height by the middle of it and its neighbours, then takes out the leaps that remain. */
const removeLeaps = (nodes) => {
  const known = [];
  for (let i = 0; i < nodes.length; i++) if (nodes[i] !== null) known.push(i);
  const heights = known.map((node) => nodes[node]);
  let offsetM = 0;
  let lastM = heights[0];
  for (let k = 1; k < known.length; k++) {
    const a = heights[k - 1];
    const c = heights[k + 1] ?? heights[k];
    const height = a < c ? clamp(heights[k], a, c) : clamp(heights[k], c, a);
    const runM = (known[k] - known[k - 1]) * NODE_M;
    if (Math.abs(height - lastM) > LEAP_M + (runM * STEEPEST_PCT) / 100) offsetM += height - lastM;
    lastM = height;
    nodes[known[k]] = height - offsetM;
  }
  return nodes;
};

const heightAt = (nodes, metres) => {
  const at = metres / NODE_M;
  const node = Math.floor(at);
  const low = nodes[node];
  const high = nodes[node + 1];
  if (low == null) return null;
  return high == null ? low : low + (high - low) * (at - node);
};

/**
 * The road's smoothed height every `NODE_M` metres, and each second's grade.
 * `riseM` is each second's height, and `alongM` how far the car had come by then.
 */
export const measureHeight = (riseM, alongM) => {
  const raw = bridge(removeLeaps(averageIntoNodes(riseM, alongM)), MAX_HOLE_NODES);
  const nodes = movingMean(movingMean(raw, SMOOTHING_NODES), SMOOTHING_NODES);
  // The smoothing narrows towards an edge, where one fix would then decide, so the road counts as level there.
  for (let i = 0; i < nodes.length; i++) {
    if (nodes[i] === null) continue;
    const first = i;
    while (i < nodes.length && nodes[i] !== null) i++;
    const edge = Math.min(SMOOTHING_NODES, (i - first - 1) >> 1);
    nodes.fill(nodes[first + edge], first, first + edge).fill(nodes[i - 1 - edge], i - edge, i);
  }
  const heightM = alongM.map((metres) => heightAt(nodes, metres));
  const gradePct = alongM.map((metres, t) => {
    if (heightM[t] === null) return null;
    const behindM = heightAt(nodes, metres - GRADE_OVER_M / 2) ?? heightM[t];
    const aheadM = heightAt(nodes, metres + GRADE_OVER_M / 2) ?? heightM[t];
    return clamp(((aheadM - behindM) / GRADE_OVER_M) * 100, -STEEPEST_PCT, STEEPEST_PCT);
  });
  return { nodes, gradePct };
};
