import { channelsOf } from "../shapes/channels.js";
import { measureHeight } from "./cleaning/height.js";
import { asChannel, followTrack, innerHoles } from "./cleaning/track.js";
import { distanceAlong } from "./cleaning/trim.js";
import { KMH_PER_MS } from "./motion.js";
import { sumOver, unknowns } from "./series.js";

/** @typedef {import("../shapes/channels.js").Samples} Samples */

const SHARPENING_ROUNDS = 6;

const withTrack = (samples, channels) => ({
  ...samples,
  ...Object.fromEntries(channelsOf("position").map((name) => [name, unknowns(samples.t.length)])),
  ...channels,
});

/**
 * The samples with no place or height above sea level, from which the analysis gives the same figures.
 * `pause` is awaited between steps.
 * @returns {Promise<Samples>}
 */
export const withoutPositions = async (samples, pause) =>
  withTrack(samples, (await followTrack(samples, pause)).channels);

const climbAlong = (gradePct, alongM) => {
  let heightM = 0;
  return gradePct.map((pct, t) => {
    if (pct === null) return null;
    if (t > 0) heightM += ((alongM[t] - alongM[t - 1]) * (pct + (gradePct[t - 1] ?? pct))) / 200;
    return heightM;
  });
};

/** Heights that give these grades. The analysis smooths them again, so each round adds back what that takes off. */
const risesFor = (gradePct, alongM) => {
  let sharpPct = gradePct;
  for (let round = 0; round < SHARPENING_ROUNDS; round++) {
    const smoothPct = measureHeight(climbAlong(sharpPct, alongM), alongM).gradePct;
    sharpPct = sharpPct.map((pct, t) => (pct === null ? null : pct + gradePct[t] - (smoothPct[t] ?? pct)));
  }
  return climbAlong(sharpPct, alongM);
};

/**
 * Gives a track back to samples whose positions release 1.0.0 erased, from the trip's stored series, which
 * begins at second `startT`. What `distanceKm` has beyond the series is shared among its gaps by their time.
 * @returns {Samples}
 */
export const restoreTrack = (samples, { startT, speedKmh, gradePct, distanceKm }) => {
  const holes = innerHoles(speedKmh);
  const unseenM = Math.max(0, distanceKm * 1000 - sumOver(speedKmh) / KMH_PER_MS);
  const unseenS = sumOver(holes.map(({ from, to }) => to - from));
  const gaps = holes.map((hole) => ({ ...hole, metres: (unseenM * (hole.to - hole.from)) / unseenS }));
  const acrossM = unknowns(speedKmh.length);
  for (const { to, metres } of gaps) acrossM[to] = metres;
  const track = { trackKmh: speedKmh, acrossM, riseM: risesFor(gradePct, distanceAlong(speedKmh, gaps)) };
  return withTrack(
    samples,
    Object.fromEntries(
      Object.entries(track).map(([name, values]) => [name, asChannel(name, values, samples.t, startT)]),
    ),
  );
};
