import { createLiveFuel } from "../analysis/liveFuel.js";
import { MAX_BRIDGE_S, STANDING_KMH } from "../analysis/motion.js";
import { distanceSoFarM, judgeEnd, lastSpeed } from "./endRule.js";

/** Values that are asked for only now and then, and change slowly, stay good for longer. */
const SLOW_VALUES = { fields: ["intakeC", "coolantC"], seconds: 120 };

export const IDLE_STATUS = {
  state: "idle",
  tripId: null,
  elapsedS: 0,
  distanceKm: 0,
  speedKmh: null,
  fuelRateLh: null,
  adapter: "none",
  adapterFailure: null,
  hasFix: false,
  mayReopen: false,
  problem: null,
};

/** The newest value of each engine field, for as long as it can be believed. */
export const createLatestValues = () => {
  const values = {};
  const readAtMs = {};
  const lifeMs = (field) => (SLOW_VALUES.fields.includes(field) ? SLOW_VALUES.seconds : MAX_BRIDGE_S) * 1000;
  const fuel = createLiveFuel();
  const valuesAt = (nowMs) =>
    Object.fromEntries(
      Object.entries(values).filter(([field]) => Math.abs(nowMs - readAtMs[field]) <= lifeMs(field)),
    );
  return {
    add: (reading, speedKmh) => {
      if (!reading.faultCodes) fuel.add(Math.round(reading.atMs / 1000), reading, speedKmh);
      for (const field in reading) {
        values[field] = reading[field];
        readAtMs[field] = reading.atMs;
      }
    },
    fuelRateLh: (nowMs, vehicle) => fuel.rateLh(valuesAt(nowMs), vehicle),
  };
};

/** The figures on the driving screen. The report works its own out afresh, from the samples. */
export const liveFigures = ({ session, vehicle, latest, nowMs }) => {
  const nowT = Math.max(session.time.nowT, (nowMs - session.time.originMs) / 1000);
  const isFresh = (t) => t != null && nowT - t <= MAX_BRIDGE_S;
  const speed = lastSpeed(session);
  const speedKmh = isFresh(speed.t) ? speed.kmh : null;
  return {
    elapsedS: Math.floor(nowT),
    distanceKm: distanceSoFarM(session) / 1000,
    speedKmh: speedKmh !== null && speedKmh < STANDING_KMH ? 0 : speedKmh,
    fuelRateLh: latest.fuelRateLh(nowMs, vehicle),
    hasFix: isFresh(session.gps.last?.t),
    mayReopen: Boolean(session.end) && !session.closed && nowT <= judgeEnd(session).closeT,
  };
};
