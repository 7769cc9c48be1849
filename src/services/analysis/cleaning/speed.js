import { least, range } from "d3-array";
import { median } from "../../../utils/median.js";
import { DRIVING_KMH, KMH_PER_MS, MAX_BRIDGE_S, STANDING_KMH } from "../motion.js";
import { bridge, hasReadings, meanOver, perSecond, runsOf, sumOver } from "../series.js";
import { LONGEST_STEP_S, fillStep, isLogsOwnStep } from "./longSteps.js";
import { quartiles } from "./quartiles.js";

// The receiver, the wheels and the positions are judged in turn, because their errors are not noise. A robust smoother
// over all three takes a long run of false zeros, a parked phone's drift or a walk to the till for the truth, and costs
// several times as much.

/** The two speeds are compared on so many seconds, spread over the trip. */
const COMPARED = { fewest: 5, most: 400 };
const PHONE_LAGS_S = [0, 1, 2, 3, -1, -2];
/** Tyres put a speedometer out by less than this. */
const TYRE_RATIO = 1.25;
/** The middle half of the ratios of two sound speeds lie within this of each other. */
const STEADY_RATIO = 1.06;
/** Two speeds that are this far apart, beyond what tyres explain, are at odds. After so long, one of them is faulty. */
const AT_ODDS = { kmh: 15, seconds: 8, unsureSeconds: 120 };
/** The errors of coarse fixes mostly cancel over so many seconds. */
const COARSE_S = 90;
/** The step between the two speeds at a switch fades at this rate, far below a harsh event. */
const FADE_KMH_PER_S = 1;

const isByTyres = (scale) => scale <= TYRE_RATIO && scale >= 1 / TYRE_RATIO;
const areAtOdds = (a, b) =>
  a !== null && b !== null && Math.abs(a - b) > Math.max(AT_ODDS.kmh, (TYRE_RATIO - 1) * Math.min(a, b));

/** Wheels that keep to one speed while the phone contradicts them have stopped updating. */
const dropStuck = (wheel, phone, isSure) => {
  const lined = bridge(wheel.slice(), MAX_BRIDGE_S);
  for (const { from, to } of runsOf(wheel.length, (t) => lined[t] !== null && lined[t] === lined[t + 1])) {
    if (to - from < AT_ODDS.seconds) continue;
    let proof = 0;
    for (let t = from; t <= to; t++) {
      if (!areAtOdds(phone[t], lined[t])) continue;
      if (isSure(t)) proof += 1 / AT_ODDS.seconds;
      else if (phone[t] > lined[t]) proof += 1 / AT_ODDS.unsureSeconds;
    }
    if (proof >= 1) wheel.fill(null, from, to + 1);
  }
};

/** Some seconds in which the wheels turn and the phone moves: at driving pace, unless the trip is mostly a crawl. */
const secondsToCompare = (wheel, phone) => {
  const both = [];
  for (let t = 0; t < wheel.length; t++) if (wheel[t] > 0 && phone[t] >= STANDING_KMH) both.push(t);
  const moving = range(0, both.length, Math.ceil(both.length / COMPARED.most)).map((i) => both[i]);
  const driving = moving.filter((t) => phone[t] >= DRIVING_KMH);
  return 2 * driving.length >= moving.length ? driving : moving;
};

/** The phone's speed over the wheels' in these `seconds`: its middle, and how widely it scatters. */
const ratioIn = (seconds, wheel, phone) => {
  if (seconds.length < COMPARED.fewest) return { scale: 1, scatter: Infinity };
  const [low, scale, high] = quartiles(seconds.map((t) => phone[t] / wheel[t]));
  return { scale, scatter: high / low };
};

/**
 * What the wheels must be multiplied by. Measured speeds give it from their faster half, where rounding and lag matter
 * least. Positions alone give it only if it is steady, or clearly more than tyres explain.
 */
const scaleOf = (wheel, phone, measured, byPositions) => {
  const turning = measured.filter((t) => wheel[t] !== null);
  const middleKmh = median(turning, (t) => wheel[t]);
  const faster = turning.filter((t) => wheel[t] >= middleKmh);
  if (faster.length >= COMPARED.fewest) return ratioIn(faster, wheel, phone).scale;
  const { scale, scatter } = byPositions;
  return scatter < (isByTyres(scale) ? STEADY_RATIO : TYRE_RATIO) ? scale : 1;
};

/** The phone's speed moved in time to where it best matches the wheels. Phones filter it, which delays it. */
const inStepWith = (wheel, phone, seconds, scale) => {
  const lagS = least(PHONE_LAGS_S, (lag) =>
    seconds.reduce((sum, t) => sum + (scale * wheel[t] - (phone[t + lag] ?? phone[t])) ** 2, 0),
  );
  return lagS ? phone.map((kmh, t) => (kmh === null ? null : (phone[t + lagS] ?? kmh))) : phone;
};

const faded = (stepKmh, seconds) =>
  Math.sign(stepKmh) * Math.max(0, Math.abs(stepKmh) - FADE_KMH_PER_S * seconds);

/** Fills a hole in the wheel speed from the phone's, shifted so that it meets the wheels at each sound end. */
const fillFromPhone = (wheel, phone, { from, to }) => {
  const stepAt = (t) =>
    wheel[t] == null || phone[t] === null || areAtOdds(wheel[t], phone[t]) ? 0 : wheel[t] - phone[t];
  const [stepIn, stepOut] = [stepAt(from - 1), stepAt(to)];
  const span = to - from + 1;
  for (let t = from; t < to; t++) {
    if (phone[t] === null) continue;
    const share = (t - from + 1) / span;
    const shift =
      span <= MAX_BRIDGE_S
        ? stepIn + (stepOut - stepIn) * share
        : faded(stepIn, t - from + 1) + faded(stepOut, to - t);
    wheel[t] = Math.max(0, phone[t] + shift);
  }
};

/** Fills each step of a log that is seldom written, from wheel speed to wheel speed, with the phone's metres if any. */
const fillWheelSteps = (speedKmh, phone, t) => {
  for (let i = 1; i < t.length; i++) {
    const to = t[i] - t[0];
    if (speedKmh[to - 1] !== null || speedKmh[to] === null || !isLogsOwnStep(t, i)) continue;
    const from = t[i - 1] - t[0] + 1;
    if (speedKmh[from - 1] === null) continue;
    const metres = phone.slice(from, to).includes(null) ? 0 : sumOver(phone, from, to) / KMH_PER_MS;
    fillStep(speedKmh, { from, to, metres });
  }
};

/**
 * The phone's speed where the receiver measured a movement and the positions bore it out, else null. The rest was worked
 * out from positions, which may be coarse, and is weak evidence against the car. With no wheel speed it is not needed.
 */
export const measuredPart = (phoneKmh, samples) => {
  if (!hasReadings(samples.wheelSpeedKmh)) return [];
  const measuredKmh = bridge(perSecond(samples, "gpsSpeedKmh"), MAX_BRIDGE_S);
  for (let t = 0, { length } = phoneKmh; t < length; t++) {
    const offKmh = measuredKmh[t] - phoneKmh[t];
    const agrees = phoneKmh[t] > 0 && measuredKmh[t] > 0 && offKmh < STANDING_KMH && offKmh > -STANDING_KMH;
    measuredKmh[t] = agrees ? phoneKmh[t] : null;
  }
  return measuredKmh;
};

/**
 * The phone's speed as evidence against the car's readings. Worked out from positions, it may waver around a steady
 * cruise, so against wheels that turn it counts only where it is unbroken and its mean is at odds with them.
 */
export const surestPart = (phoneKmh, measuredKmh, samples) => {
  if (hasReadings(measuredKmh)) return measuredKmh;
  if (!hasReadings(samples.wheelSpeedKmh)) return phoneKmh;
  const wheelKmh = bridge(perSecond(samples, "wheelSpeedKmh"), LONGEST_STEP_S);
  const surestKmh = phoneKmh.slice();
  for (const start of range(0, phoneKmh.length, COARSE_S)) {
    const to = Math.min(start + COARSE_S, phoneKmh.length);
    const from = Math.max(0, to - COARSE_S);
    const isWhole = !phoneKmh.slice(from, to).includes(null);
    if (isWhole && areAtOdds(meanOver(wheelKmh, from, to), meanOver(phoneKmh, from, to))) continue;
    for (let t = start; t < to; t++) if (wheelKmh[t] > 0) surestKmh[t] = null;
  }
  return surestKmh;
};

/**
 * One `speedKmh` a second, null in a gap, and the `wheelKmh` that was believed. The phone is the ruler; the wheels,
 * scaled to it, give the second-by-second shape, since they neither lag behind the fuel nor drift at a standstill.
 * `t` are the seconds of the samples.
 */
export const mergeSpeeds = (readKmh, { phoneKmh, measuredKmh, t }) => {
  if (!readKmh.some((kmh) => kmh > 0)) return { speedKmh: phoneKmh, wheelKmh: readKmh };
  const isMeasured = (second) => measuredKmh[second] !== null;
  const seconds = secondsToCompare(readKmh, phoneKmh);
  const measured = seconds.filter(isMeasured);
  const byPositions = ratioIn(
    seconds.filter((second) => !isMeasured(second)),
    readKmh,
    phoneKmh,
  );
  const wheelKmh = readKmh.slice();
  // Positions that follow the wheels closely elsewhere are not coarse.
  const arePositionsFine =
    Math.max(byPositions.scatter, byPositions.scale, 1 / byPositions.scale) < STEADY_RATIO;
  dropStuck(wheelKmh, phoneKmh, (second) => isMeasured(second) || (arePositionsFine && phoneKmh[second] > 0));
  const scale = scaleOf(wheelKmh, phoneKmh, measured, byPositions);
  // Wheels in another unit still tell a crawl from a walk.
  if (!isByTyres(scale))
    return {
      speedKmh: phoneKmh,
      wheelKmh: phoneKmh.map((kmh, second) => (wheelKmh[second] > 0 ? kmh : null)),
    };

  const speedKmh = wheelKmh.map((kmh) => kmh && kmh * scale);
  if (!speedKmh.includes(null)) return { speedKmh, wheelKmh };
  const phone = inStepWith(readKmh, phoneKmh, measured, scale);
  fillWheelSteps(speedKmh, phoneKmh, t);
  // A short hole is better bridged than filled from a doubtful phone.
  const isSoundIn = ({ from, to }) =>
    (from === 0 || to === speedKmh.length || range(from, to).some(isMeasured)) &&
    [from - 1, to].every((end) => !areAtOdds(phone[end], speedKmh[end]));
  for (const hole of runsOf(speedKmh.length, (second) => speedKmh[second] === null))
    if (hole.to - hole.from > MAX_BRIDGE_S || isSoundIn(hole)) fillFromPhone(speedKmh, phone, hole);
  return { speedKmh: bridge(speedKmh, MAX_BRIDGE_S), wheelKmh };
};
