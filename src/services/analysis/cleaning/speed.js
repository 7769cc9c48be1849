import { least } from "d3-array";
import { median } from "../../../utils/median.js";
import { MAX_BRIDGE_S } from "../motion.js";
import { bridge, hasReadings, runsOf } from "../series.js";

const CALIBRATION = { minKmh: 25, minSeconds: 30, minRatio: 0.8, maxRatio: 1.25 };
/** The two sources are compared on at most this many seconds, spread over the trip. */
const COMPARED_SECONDS = 1500;
const GPS_LAGS_S = [0, 1, 2, 3, -1, -2];
/** A car that says 0 while GPS says this for this long has stopped updating its speed. */
const STUCK = { gpsKmh: 25, seconds: 8 };
/** The step between the two sources at a switch fades at this rate, far below a harsh event. */
const FADE_KMH_PER_S = 1;

/** GPS speed moved in time to where it best matches the wheels. Phones filter it, which delays it. */
const inStepWith = (wheel, gps) => {
  const stride = Math.ceil(wheel.length / COMPARED_SECONDS);
  const mismatchKmh = (lagS) => {
    let sum = 0;
    let count = 0;
    for (let t = 0; t < wheel.length; t += stride) {
      if (wheel[t] === null || gps[t + lagS] == null) continue;
      sum += (wheel[t] - gps[t + lagS]) ** 2;
      count++;
    }
    return count ? sum / count : Infinity;
  };
  const lagS = least(GPS_LAGS_S, mismatchKmh);
  return gps.map((kmh, t) => (kmh === null ? null : (gps[t + lagS] ?? kmh)));
};

/** GPS speed over wheel speed. Tyre size and wear put a speedometer out by a few percent. */
const wheelRatio = (wheel, gps) => {
  const ratios = [];
  const stride = Math.ceil(wheel.length / COMPARED_SECONDS);
  for (let t = 0; t < wheel.length; t += stride)
    if (wheel[t] !== null && gps[t] >= CALIBRATION.minKmh) ratios.push(gps[t] / Math.max(1, wheel[t]));
  return ratios.length * stride < CALIBRATION.minSeconds ? 1 : median(ratios);
};

const faded = (stepKmh, seconds) =>
  Math.sign(stepKmh) * Math.max(0, Math.abs(stepKmh) - FADE_KMH_PER_S * seconds);

/** Fills a hole in the wheel speed from GPS, shifted so that it meets the wheels at both ends. */
const fillFromGps = (wheel, gps, { from, to }) => {
  const stepAt = (t) => (wheel[t] == null || gps[t] === null ? 0 : wheel[t] - gps[t]);
  const [stepIn, stepOut] = [stepAt(from - 1), stepAt(to)];
  const span = to - from + 1;
  for (let t = from; t < to; t++) {
    if (gps[t] === null) continue;
    const share = (t - from + 1) / span;
    const shift =
      span <= MAX_BRIDGE_S
        ? stepIn + (stepOut - stepIn) * share
        : faded(stepIn, t - from + 1) + faded(stepOut, to - t);
    wheel[t] = Math.max(0, gps[t] + shift);
  }
};

/**
 * One speed a second, null in a gap. GPS is the ruler; the wheels, scaled to it, give the second-by-second
 * shape, since they neither lag behind the fuel nor drift at a standstill.
 */
export const mergeSpeeds = (wheelKmh, phoneKmh) => {
  const fromWheels = new Uint8Array(phoneKmh.length);
  const phoneOnly = { speedKmh: phoneKmh, fromWheels };
  if (!hasReadings(wheelKmh)) return phoneOnly;
  const wheel = wheelKmh.slice();
  const gps = inStepWith(wheel, phoneKmh);
  const ratio = wheelRatio(wheel, gps);
  if (ratio < CALIBRATION.minRatio || ratio > CALIBRATION.maxRatio) return phoneOnly;

  for (const { from, to } of runsOf(gps.length, (t) => wheel[t] === 0)) {
    const contradictedS = gps.slice(from, to).filter((kmh) => kmh >= STUCK.gpsKmh).length;
    if (contradictedS >= STUCK.seconds) wheel.fill(null, from, to);
  }
  for (let t = 0; t < wheel.length; t++) {
    if (wheel[t] === null) continue;
    wheel[t] *= ratio;
    fromWheels[t] = 1;
  }
  for (const hole of runsOf(wheel.length, (t) => wheel[t] === null)) fillFromGps(wheel, gps, hole);
  return { speedKmh: bridge(wheel, MAX_BRIDGE_S), fromWheels };
};
