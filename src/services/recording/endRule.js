import { max } from "d3-array";
import { MAX_BRIDGE_S, ROAD_KMH, STANDING_KMH } from "../analysis/motion.js";
import { NEVER_MOVED_S } from "./boarding.js";

export const WATCH_S = 10 * 60;
export const RESUME_WITHIN_S = 10 * 60;
const IGNITION_OFF_S = 2 * 60;
const TUNNEL_S = 30 * 60;
/** A queue that creeps on keeps the watch going, for up to this much longer. */
const LONGEST_CREEP_S = 60 * 60;
export const STEPS_TO_LEAVE = 30;

/** The last second in which the car was travelling, or undefined if it has yet to move. */
export const lastTravelT = ({ gps, engine }) => max([gps.travelT, engine.travelT]);

/** The latest speed from either source, as `{ t, kmh }`. The wheels are believed first. */
export const lastSpeed = ({ gps, engine }) =>
  engine.wheelT !== null && !(gps.last?.t > engine.wheelT + 2)
    ? { t: engine.wheelT, kmh: engine.wheelKmh }
    : { t: gps.last?.t ?? null, kmh: gps.speedKmh };

export const distanceSoFarM = ({ gps, engine }) => Math.max(gps.distanceM, engine.distanceM);

/** The driver's boarding at this stop, if the car's link has told of one. */
export const boardingOf = (session) => (lastTravelT(session) > session.boarding?.t ? null : session.boarding);

const hasDriverLeft = (session) => {
  const boarding = boardingOf(session);
  if (boarding) return boarding.hasLeft;
  const { gps, steps } = session;
  const travelT = lastTravelT(session);
  return gps.leftT > travelT || (steps.t > travelT && steps.count >= STEPS_TO_LEAVE);
};

const isIgnitionOff = ({ gps, engine }) =>
  engine.lost && engine.wheelKmh <= STANDING_KMH && gps.travelT <= engine.answeredT;

/** A trip was `endedBy` parking or Stop only if it was followed up to there. Otherwise it was cut short. */
export const truthOf = (session, endedBy) =>
  session.unseen && !hasDriverLeft(session) ? "interrupted" : endedBy;

const final = (endT, endedBy) => ({ endT, fixesUntilT: endT, closeT: endT, endedBy });

/** Once the driver has left, the phone may be on a bus. Only the car's own wheels can then show it driving on. */
const watchAfter = (session, endT) => {
  if (hasDriverLeft(session))
    return { fixesUntilT: endT, closeT: session.engine.wheelT === null ? endT : endT + WATCH_S };
  const crawledT = Math.min(max([endT, session.gps.creptT]), endT + LONGEST_CREEP_S);
  const closeT = max([crawledT + WATCH_S, boardingOf(session)?.untilT]);
  return { fixesUntilT: closeT, closeT };
};

const byMotion = (session) => {
  const travelT = lastTravelT(session);
  if (travelT === undefined) return final(session.boarding?.untilT ?? NEVER_MOVED_S, "parked");

  const speed = lastSpeed(session);
  if (speed.kmh >= ROAD_KMH && speed.t - travelT <= MAX_BRIDGE_S)
    return final(speed.t + TUNNEL_S, "interrupted");

  const ignitionT = isIgnitionOff(session) ? session.engine.answeredT + IGNITION_OFF_S : Infinity;
  const parkedT = Math.min(travelT + session.autoEndS, ignitionT);
  return { ...watchAfter(session, parkedT), endT: parkedT, endedBy: "parked" };
};

/**
 * What happens if nothing more is heard, in trip time: the trip ends at `endT`. Driving on reopens it until
 * `closeT`, and fixes can show that until `fixesUntilT`. It depends on what was measured, never on when that arrived.
 */
export const judgeEnd = (session) =>
  session.killedAfterT === null
    ? byMotion(session)
    : { ...final(session.killedAfterT + RESUME_WITHIN_S - 1, "parked"), isOverdue: true };
