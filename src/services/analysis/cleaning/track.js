import { pairs } from "d3-array";
import { CHANNELS } from "../../shapes/channels.js";
import { KMH_PER_MS, MAX_BRIDGE_S } from "../motion.js";
import { knownRuns } from "../runs.js";
import { bridge, hasReadings, perSecond, roundTo, sumOver, unknowns } from "../series.js";
import { settleDrift } from "./drift.js";
import { MAX_SPEED_KMH, metresBetween, positionsBySecond, readFixes } from "./fixes.js";
import { phoneSpeed } from "./gpsSpeed.js";
import { fillOwnSteps } from "./longSteps.js";
import { dropStrays } from "./strays.js";

// All that the figures need from the positions is three channels. The rest of the analysis reads only those,
// so a recording that has them in place of its positions gives the same figures.

const NO_POSITIONS = { positions: [], positionAt: [] };

/** The straight line across a hole, less what the seconds around it have counted. It is 0 only if it is unknown. */
const metresAcross = ({ from, to }, speedKmh, positionAt) => {
  const before = positionAt[from - 1];
  const lastTry = Math.min(to + MAX_BRIDGE_S, speedKmh.length - 1);
  let t = to;
  while (t < lastTry && positionAt[t]?.t < to) t++;
  const after = positionAt[t];
  if (!before || before.t >= from || from - before.t > MAX_BRIDGE_S + 1 || after.t < to) return 0;
  const countedM = (sumOver(speedKmh, before.t, from) + sumOver(speedKmh, to, after.t)) / KMH_PER_MS;
  const metres = metresBetween(before, after) - countedM;
  return (metres / (to - from)) * KMH_PER_MS <= MAX_SPEED_KMH ? Math.max(1, metres) : 0;
};

/** The runs without a speed that have one on both sides. */
export const innerHoles = (speedKmh) => pairs(knownRuns(speedKmh), (a, b) => ({ from: a.to, to: b.from }));

const acrossHoles = (speedKmh, positionAt) => {
  const acrossM = unknowns(speedKmh.length);
  for (const hole of innerHoles(speedKmh)) acrossM[hole.to] = metresAcross(hole, speedKmh, positionAt);
  return acrossM;
};

const rises = (fixes, length) => {
  const riseM = unknowns(length);
  const firstM = fixes.find(({ altM }) => altM !== null)?.altM;
  for (let i = 0; i < fixes.length; i++)
    if (fixes[i].altM !== null) riseM[fixes[i].t] = fixes[i].altM - firstM;
  return riseM;
};

/** Values of one a second, the first at `startT`, as a channel would store them in the rows `t`. */
export const asChannel = (name, values, t, startT = t[0]) => {
  const { scale } = CHANNELS[name];
  const column = unknowns(t.length);
  for (let i = 0; i < t.length; i++) {
    const value = values[t[i] - startT];
    if (value != null) column[i] = roundTo(value, scale) || 0;
  }
  return column;
};

/** The `channels` of the track, and the believed positions behind them, if the samples still have any. */
export const followTrack = async (samples, pause) => {
  const { t, trackKmh, acrossM, riseM } = samples;
  if (!t.length || hasReadings(trackKmh)) return { ...NO_POSITIONS, channels: { trackKmh, acrossM, riseM } };

  const length = t[t.length - 1] - t[0] + 1;
  const fixes = readFixes(samples);
  await pause?.();
  const positions = dropStrays(fixes);
  const positionAt = positionsBySecond(positions, length);
  await pause?.();
  const speedKmh = settleDrift(await phoneSpeed(fixes, positions, length, pause), positionAt);
  await pause?.();
  const channels = {
    trackKmh: asChannel("trackKmh", speedKmh, t),
    acrossM: asChannel("acrossM", acrossHoles(speedKmh, positionAt), t),
    riseM: asChannel("riseM", rises(fixes, length), t),
  };
  return { positions, positionAt, channels };
};

/** The track's channels as one value a second. Each hole in the speed has the `metres` across it. */
export const readTrack = (samples) => {
  const readKmh = perSecond(samples, "trackKmh");
  const speedKmh = bridge(readKmh.slice(), MAX_BRIDGE_S);
  const acrossM = perSecond(samples, "acrossM");
  const holes = innerHoles(speedKmh).map((hole) => ({ ...hole, metres: acrossM[hole.to] ?? 0 }));
  return { speedKmh, holes: fillOwnSteps(speedKmh, holes, readKmh), riseM: perSecond(samples, "riseM") };
};
