import { DRIVING_KMH, ELSEWHERE_M, KMH_PER_MS } from "../motion.js";
import { runsOf, unknowns } from "../series.js";
import { canBridge, metresBetween, placedOf } from "./fixes.js";
import { quartiles } from "./quartiles.js";
import { dropSpikes } from "./spikes.js";
import { speedsAlong } from "./trackSpeed.js";

/** Speeds are held against the positions over legs this long. So many condemn them all, or those of one stretch. */
const LEGS = { seconds: 10, forAll: 5, forStretch: 2 };
/** The nearest wrong units, mph and knots, are out by 1.6 and 1.85. */
const MOST_RATIO = 1.35;
/** Zeros are false where the track is at driving pace for this share of them, or so many. Jitter at a light is not. */
const CLEARLY_MOVING = { share: 0.75, fixes: 30 };
/** Positions are smoothed so many at a time, with a margin on each side. */
const SMOOTHED = { atOnce: 5000, margin: 10 };

/** The legs of `{ t, lat, lon, gpsSpeedKmh }`, each with its straight line, and what the speeds claim if none is 0. */
export const legsOf = (positions) => {
  const legs = [];
  let from = positions[0];
  let sum = 0;
  for (let i = 1, { length } = positions; i < length; i++) {
    const a = positions[i - 1];
    const b = positions[i];
    sum += a.gpsSpeedKmh && b.gpsSpeedKmh ? (a.gpsSpeedKmh + b.gpsSpeedKmh) * (b.t - a.t) : NaN;
    if (b.t - from.t < LEGS.seconds) continue;
    legs.push({ fromT: from.t, toT: b.t, metres: metresBetween(from, b), claimedM: sum / 2 / KMH_PER_MS });
    from = b;
    sum = 0;
  }
  return legs;
};

/** Whether the speeds are all out by one factor, as when km/h is written for m/s. */
export const areMisscaled = (legs) => {
  const ratios = legs
    .filter(
      ({ fromT, toT, metres, claimedM }) => claimedM && metres * KMH_PER_MS >= DRIVING_KMH * (toT - fromT),
    )
    .map(({ metres, claimedM }) => claimedM / metres);
  if (ratios.length < LEGS.forAll) return false;
  const [low, , high] = quartiles(ratios);
  return high / low < MOST_RATIO && (low > MOST_RATIO || high < 1 / MOST_RATIO);
};

/** The receiver's speeds by second, without those that claim far more than the positions show. */
const borneOut = (fixes, legs, length) => {
  const speedKmh = unknowns(length);
  if (areMisscaled(legs)) return speedKmh;
  for (let i = 0; i < fixes.length; i++) speedKmh[fixes[i].t] = fixes[i].gpsSpeedKmh;
  const isTooFast = (i) => legs[i].claimedM > MOST_RATIO * legs[i].metres + ELSEWHERE_M;
  // The fault begins and ends somewhere in the legs on either side.
  for (const { from, to } of runsOf(legs.length, isTooFast))
    if (to - from >= LEGS.forStretch)
      speedKmh.fill(null, (legs[from - 1] ?? legs[from]).fromT, (legs[to] ?? legs[to - 1]).toT + 1);
  return speedKmh;
};

/** Calls `take(t, kmh)` for each placed fix of a run, with its speed by the positions alone. */
const followPositions = async (fixes, run, take, pause) => {
  for (let from = run.from; from < run.to; from += SMOOTHED.atOnce) {
    if (from > run.from) await pause?.();
    const to = Math.min(run.to, from + SMOOTHED.atOnce);
    const around = placedOf(fixes.slice(Math.max(0, from - SMOOTHED.margin), to + SMOOTHED.margin));
    speedsAlong(around).forEach((kmh, i) => {
      const { t } = around[i];
      if (t >= fixes[from].t && t <= fixes[to - 1].t) take(t, kmh);
    });
  }
};

/** Android reports an unknown speed as 0. */
const areFalseZeros = async (fixes, run, pause) => {
  const enough = Math.min(CLEARLY_MOVING.fixes, CLEARLY_MOVING.share * (run.to - run.from));
  // Smoothing only shortens steps, so it is spared where they are too short as they are.
  let longSteps = 0;
  for (let i = Math.max(1, run.from); i < run.to; i++)
    if (fixes[i].stepM * KMH_PER_MS >= DRIVING_KMH * (fixes[i].t - fixes[i - 1].t)) longSteps++;
  if (longSteps < enough) return false;
  let moving = 0;
  await followPositions(fixes, run, (_, kmh) => kmh >= DRIVING_KMH && moving++, pause);
  return moving >= enough;
};

/** One speed a second, read off the line between the fixes at their own times. */
const resample = (fixes, atFixKmh) => {
  const speedKmh = atFixKmh.slice();
  let a = null;
  for (let i = 0; i < fixes.length; i++) {
    const b = fixes[i];
    if (atFixKmh[b.t] === null) continue;
    if (a !== null && (a.timeS !== a.t || b.timeS !== a.t + 1) && canBridge(a, b)) {
      const slope = (atFixKmh[b.t] - atFixKmh[a.t]) / (b.timeS - a.timeS);
      for (let t = Math.ceil(a.timeS); t < b.timeS; t++) speedKmh[t] = atFixKmh[a.t] + slope * (t - a.timeS);
    }
    a = b;
  }
  return speedKmh;
};

/**
 * The phone's speed for each of `length` seconds, or null: the receiver's own where the positions bear it out, and
 * theirs where it has none for longer than can be bridged.
 */
export const phoneSpeed = async (fixes, positions, length, pause) => {
  const atFixKmh = dropSpikes(borneOut(fixes, legsOf(positions), length));
  for (const run of runsOf(fixes.length, (i) => atFixKmh[fixes[i].t] === 0))
    if (await areFalseZeros(fixes, run, pause))
      atFixKmh.fill(null, fixes[run.from].t, fixes[run.to - 1].t + 1);
  await pause?.();
  for (const run of runsOf(fixes.length, (i) => atFixKmh[fixes[i].t] === null)) {
    if (canBridge(fixes[run.from - 1], fixes[run.to])) continue;
    await followPositions(fixes, run, (t, kmh) => (atFixKmh[t] = kmh), pause);
  }
  return resample(fixes, atFixKmh);
};
