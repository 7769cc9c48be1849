import { ANSWER_CHANNELS, channelsOf } from "../../shapes/channels.js";
import { DRIVING_KMH, MAX_BRIDGE_S } from "../motion.js";
import { bridge, hasReadings, perSecond, runsOf, unknowns } from "../series.js";
import { findFrozen } from "./silences.js";
import { dropSpikes } from "./spikes.js";

/** Temperatures and voltage are read in rotation, so their readings lie further apart. */
const SLOW_HOLE_S = 60;
/** Wheel readings further apart than this miss what the driver did, so GPS fills in between them. */
const WHEEL_HOLE_S = 2;
const isEither = (test) => (a, b) => test(a) !== test(b);
const always = () => true;

/** A lone reading that stands `leap` above both of its neighbours, a large engine's full throttle, is garbled. */
const dropLeaps = (leap) => (values) => {
  let before = null;
  let suspect = null;
  for (let t = 0; t < values.length; t++) {
    if (values[t] === null) continue;
    if (suspect !== null && values[suspect] - values[t] > leap) values[suspect] = null;
    suspect = before !== null && values[t] - before > leap ? t : null;
    before = values[t];
  }
};

/** How each channel's holes are bridged, where not by a slope over `MAX_BRIDGE_S`, and what is dropped first. */
const CARE = {
  wheelSpeedKmh: { holeS: WHEEL_HOLE_S, drop: dropSpikes },
  rpm: { isSwitch: isEither((rpm) => rpm === 0) },
  fuelRateLh: { drop: dropLeaps(60) },
  otherAppFuelLh: { drop: dropLeaps(60) },
  mafGs: { drop: dropLeaps(200) },
  lambda: { isSwitch: always },
  fuelStatus: { isSwitch: always },
  engineLoadPct: { isSwitch: always },
  intakeC: { holeS: SLOW_HOLE_S },
  coolantC: { holeS: SLOW_HOLE_S, isSwitch: always },
  voltageV: { holeS: SLOW_HOLE_S },
};

const LOST_WHILE_DRIVING_S = 5;
/** A stopped engine's sensors read less than this. */
const STOPPED_ENGINE = { mafGs: 2, fuelRateLh: 0.5 };
const DEAD_RPM_S = 30;

/** An engine that never turns, or that stands while it goes on breathing, is a dead rpm reading. */
export const dropDeadRpm = ({ rpm, mafGs, fuelRateLh }, { fuelType }) => {
  if (fuelType !== "hybrid" && !rpm.some((value) => value > 0)) rpm.fill(null);
  const [flow, stopped] = hasReadings(mafGs)
    ? [mafGs, STOPPED_ENGINE.mafGs]
    : [fuelRateLh, STOPPED_ENGINE.fuelRateLh];
  for (const { from, to } of runsOf(rpm.length, (t) => rpm[t] === 0)) {
    // Some cars go on giving the last flow that they measured, so only one that changes counts.
    let flowingS = 0;
    for (let t = from + 1; t < to; t++) if (flow[t] > stopped && flow[t] !== flow[t - 1]) flowingS++;
    if (flowingS >= Math.max(DEAD_RPM_S, (to - from) / 4)) rpm.fill(null, from, to);
  }
};

/** One engine channel as one value a second. */
export const readChannel = (samples, name) => {
  const { t } = samples;
  if (!hasReadings(samples[name])) return unknowns(t[t.length - 1] - t[0] + 1);
  const { holeS = MAX_BRIDGE_S, isSwitch, drop } = CARE[name] ?? {};
  const values = perSecond(samples, name);
  drop?.(values);
  return bridge(values, holeS, isSwitch);
};

/**
 * Every engine channel, and in `answered` the seconds in which the car said anything. `phoneKmh`, the phone's own
 * speed in each second, gives away readings that were frozen. Those count as silence.
 */
export const readEngine = async (samples, vehicle, { phoneKmh = [], pause } = {}) => {
  const { t } = samples;
  const engine = { answered: new Uint8Array(t[t.length - 1] - t[0] + 1) };
  const heard = [];
  for (const name of channelsOf("engine")) {
    engine[name] = readChannel(samples, name);
    if (!hasReadings(samples[name])) continue;
    if (ANSWER_CHANNELS.includes(name)) heard.push(name);
    await pause?.();
  }
  const answers = heard.map((name) => samples[name]);
  for (let i = 0; i < t.length; i++) {
    let k = 0;
    while (k < answers.length && answers[k][i] === null) k++;
    if (k < answers.length) engine.answered[t[i] - t[0]] = 1;
  }
  if (!heard.length) return engine;
  for (const { from, to } of findFrozen(engine, heard, phoneKmh)) {
    engine.answered.fill(0, from + 1, to);
    for (const name of channelsOf("engine")) engine[name].fill(null, from + 1, to);
  }
  dropDeadRpm(engine, vehicle);
  return engine;
};

/** Whether the car, having answered, fell silent while it was being driven. */
export const lostWhileMoving = (answered, speedKmh) =>
  runsOf(answered.length, (t) => !answered[t]).some(({ from, to }) => {
    if (from === 0 || to - from <= MAX_BRIDGE_S) return false;
    const inGap = speedKmh[from] === null && speedKmh[from - 1] >= DRIVING_KMH;
    return (
      inGap || speedKmh.slice(from, to).filter((kmh) => kmh >= DRIVING_KMH).length >= LOST_WHILE_DRIVING_S
    );
  });
