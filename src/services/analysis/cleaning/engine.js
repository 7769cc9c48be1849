import { ANSWER_CHANNELS, ENGINE_SERIES } from "../../shapes/channels.js";
import { MAX_BRIDGE_S } from "../motion.js";
import { bridge, hasReadings, perSecond, unknowns } from "../series.js";
import { readByFuel } from "./byFuel.js";
import { findFrozen } from "./frozen.js";
import { isLogsOwnStep } from "./longSteps.js";
import { dropSpikes } from "./spikes.js";

/** Temperatures and voltage are read in rotation, so their readings lie further apart. */
const SLOW_HOLE_S = 60;
/** Wheel readings further apart than this miss what the driver did, so GPS fills in between them. */
const WHEEL_HOLE_S = 2;
const startsOrStops = (rpmBefore, rpmAfter) => (rpmBefore === 0) !== (rpmAfter === 0);
const always = () => true;

/** A lone reading that stands `leap` above both of its neighbours, a large engine's full throttle, is garbled. */
const dropLeaps = (leap) => (values) => {
  const nearest = (from, step) => {
    let t = from + step;
    while (values[t] === null) t += step;
    return values[t];
  };
  for (let t = 0, { length } = values; t < length; t++) {
    const value = values[t];
    if (value > leap && value - nearest(t, -1) > leap && value - nearest(t, 1) > leap) values[t] = null;
  }
};

const RATE = { drop: dropLeaps(60) };

/** How each channel's holes are bridged, where not by a slope over `MAX_BRIDGE_S`, and what is dropped first. */
const CARE = {
  wheelSpeedKmh: { drop: dropSpikes },
  rpm: { isSwitch: startsOrStops },
  fuelRateLh: RATE,
  otherAppFuelLh: RATE,
  mafGs: { drop: dropLeaps(200) },
  lambda: { isSwitch: always },
  fuelStatus: { isSwitch: always },
  engineLoadPct: { isSwitch: always },
  intakeC: { holeS: SLOW_HOLE_S },
  coolantC: { holeS: SLOW_HOLE_S, isSwitch: always },
  voltageV: { holeS: SLOW_HOLE_S },
};

/** A stopped engine's sensors read less than this. */
const STOPPED_ENGINE = { mafGs: 2, fuelRateLh: 0.5 };
const DEAD_RPM_S = 30;

/** An engine that never turns, or that stands while it goes on breathing, is a dead rpm reading. */
const dropDeadRpm = ({ rpm, mafGs, fuelRateLh }, { fuelType }) => {
  if (fuelType !== "hybrid" && !rpm.some((value) => value > 0)) rpm.fill(null);
  const [flow, stopped] = hasReadings(mafGs)
    ? [mafGs, STOPPED_ENGINE.mafGs]
    : [fuelRateLh, STOPPED_ENGINE.fuelRateLh];
  for (let from = rpm.indexOf(0), to; from >= 0; from = rpm.indexOf(0, to)) {
    // Some cars go on giving the last flow that they measured, so only one that changes counts.
    let flowingS = 0;
    for (to = from + 1; rpm[to] === 0; to++) if (flow[to] > stopped && flow[to] !== flow[to - 1]) flowingS++;
    if (flowingS >= Math.max(DEAD_RPM_S, (to - from) / 4)) rpm.fill(null, from, to);
  }
};

const lengthOf = ({ t }) => t[t.length - 1] - t[0] + 1;

/** The longest hole that is no silence. It is longer in a log that is only written now and then. */
const longestHoleS = (samples) => {
  const { t } = samples;
  let stepS = 0;
  if (lengthOf(samples) > t.length)
    for (let i = 1; i < t.length; i++)
      if (t[i] - t[i - 1] > stepS + 1 && isLogsOwnStep(t, i)) stepS = t[i] - t[i - 1];
  return stepS + MAX_BRIDGE_S;
};

/** The runs in which the car answered, with no silence longer than `holeS`. */
const findAnswers = (samples, names, holeS) => {
  const { t } = samples;
  const columns = names.map((name) => samples[name]);
  const count = columns.length;
  const runs = [];
  let run = { to: -Infinity };
  for (let i = 0, { length } = t, firstT = t[0]; i < length; i++) {
    let k = 0;
    while (k < count && columns[k][i] === null) k++;
    if (k === count) continue;
    const second = t[i] - firstT;
    if (second - run.to > holeS) runs.push((run = { from: second, to: second }));
    run.to = second + 1;
  }
  return runs;
};

const readChannel = (samples, name, holeS) => {
  const care = CARE[name] ?? {};
  const values = perSecond(samples, name);
  care.drop?.(values);
  const longestS = name === "wheelSpeedKmh" ? WHEEL_HOLE_S : Math.max(holeS, care.holeS ?? 0);
  return bridge(values, longestS, care.isSwitch);
};

/** The channels of `readEngine`, at once, for the few minutes that the driving screen goes by. */
export const readChannels = (samples, vehicle) => {
  const engine = {};
  for (const name of ENGINE_SERIES)
    engine[name] = hasReadings(samples[name])
      ? readChannel(samples, name, MAX_BRIDGE_S)
      : unknowns(lengthOf(samples));
  dropDeadRpm(engine, vehicle);
  return engine;
};

/**
 * Every engine channel as one value a second, and 1 in `answered` for the seconds in which the car was answering.
 * `phoneKmh`, the phone's own speed in each second, gives away readings that were frozen. Those count as silence.
 */
export const readEngine = async (stored, vehicle, { phoneKmh = [], pause } = {}) => {
  const samples = readByFuel(stored, vehicle);
  const length = lengthOf(samples);
  const heard = ENGINE_SERIES.filter((name) => hasReadings(samples[name]));
  const engine = Object.fromEntries(ENGINE_SERIES.map((name) => [name, unknowns(length)]));
  engine.answered = new Uint8Array(length);
  if (!heard.length) return engine;

  const holeS = longestHoleS(samples);
  for (const name of heard) {
    engine[name] = readChannel(samples, name, holeS);
    await pause?.();
  }
  const fromCar = heard.filter((name) => ANSWER_CHANNELS.includes(name));
  const answers = findAnswers(samples, fromCar, holeS);
  for (const { from, to } of answers) engine.answered.fill(1, from, to);
  for (const { from, to } of findFrozen(engine, fromCar, answers, phoneKmh)) {
    engine.answered.fill(0, from + 1, to);
    for (const name of heard) engine[name].fill(null, from + 1, to);
  }
  dropDeadRpm(engine, vehicle);
  return engine;
};
