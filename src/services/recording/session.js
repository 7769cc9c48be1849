import { MAX_BRIDGE_S } from "../analysis/motion.js";
import { createBoarding, followBoarding, followSteps } from "./boarding.js";
import {
  RESUME_WITHIN_S,
  STEPS_TO_LEAVE,
  WATCH_S,
  boardingOf,
  judgeEnd,
  lastTravelT,
  truthOf,
} from "./endRule.js";
import { createEngineTrack, followReading, forgetLink, noticeSilence } from "./engineTrack.js";
import { createGpsTrack, followFix } from "./gpsTrack.js";
import { provenMetres } from "./pace.js";
import { createTripClock } from "./tripClock.js";

// The state machine. A session is plain JSON of a fixed size, stored with every sample, so that a new
// JavaScript runtime carries on from it. It is recording, then ended (`end`), then `closed`; until it
// is closed it can go back to recording. What has to be stored is put in the `outbox`.

/** While fixes keep arriving, their stamps decide the end, and the clock waits for them to catch up. */
const FIXES_FLOW_S = 20;
/** How long fixes that are still on their way get, after the clock alone has ended a trip. */
const LATE_FIXES_S = 30;
/** Prompt fixes are no later than this, and no further apart. */
const LONGEST_PAUSE_S = 10;
/** Android can hold fixes back for minutes. */
const BUNCHED_FIXES_S = 5 * 60;
/** A phone that turns up this near to where it was lost shows that the car stayed there. */
const SAME_PLACE_M = 100;

export const createSession = ({ tripId, originMs, autoEndS, adapterId }) => ({
  tripId,
  adapterId,
  autoEndS,
  time: createTripClock(originMs),
  gps: createGpsTrack(),
  engine: createEngineTrack(),
  steps: { t: null, count: 0 },
  boarding: null,
  lastStoredT: 0,
  newestFixT: null,
  fixArrivedT: null,
  /** What the wheels had counted at the last usable fix. */
  wheelMAtFix: 0,
  /** When a fix last came late, or after a pause. */
  unevenT: 0,
  /** `{ t, fix }`: where the app lost sight of the car, by a kill or with location withdrawn, until it is found again. */
  unseen: null,
  /** The last second before the latest restart. */
  restartedAfterT: null,
  /** The last second before a kill that lasted too long to resume from, unless late fixes fill it. */
  killedAfterT: null,
  end: null,
  closed: false,
});

/** Whether something that was read back is whole enough to carry on from. */
export const isSession = ({ time, gps, engine, steps, autoEndS, lastStoredT }) =>
  Boolean(gps && engine && steps) &&
  [time?.originMs, time?.nowT, autoEndS, lastStoredT].every(Number.isFinite);

/** `held` are the samples after the end: they are stored only if the trip reopens. */
export const createOutbox = () => ({
  samples: [],
  held: [],
  faultCodes: [],
  namedFuelType: null,
  notices: [],
  change: null,
});

export const inOrderOfTime = (a, b) => a.t - b.t || (a.fixOffsetS ?? 1) - (b.fixOffsetS ?? 1);

const store = (session, outbox, sample) => {
  outbox.samples.push(sample);
  session.lastStoredT = Math.max(session.lastStoredT, sample.t);
};

const end = (session, outbox, { endT, fixesUntilT = endT, endedBy }) => {
  if (session.end) return;
  session.end = {
    t: Math.min(endT, fixesUntilT),
    by: truthOf(session, endedBy),
    noticedT: session.time.nowT,
  };
  outbox.change = "ended";
};

const reopen = (session, outbox) => {
  session.end = null;
  outbox.change = "reopened";
  for (const sample of outbox.held.splice(0).sort(inOrderOfTime)) takeSample(session, outbox, sample);
};

const keep = (session, outbox, sample) =>
  sample.t > session.end?.t ? outbox.held.push(sample) : store(session, outbox, sample);

const isFoundAgain = (session, { t, fix }) => {
  const { last } = session.gps;
  return lastTravelT(session) > t || (fix && last.t > t && provenMetres(fix, last) < SAME_PLACE_M);
};

/** The trip goes on after all if what was just heard moved its end, or came late and belongs before it. */
const reconsider = (session, outbox, t) => {
  if (t > session.killedAfterT) session.killedAfterT = null;
  if (session.unseen && isFoundAgain(session, session.unseen)) session.unseen = null;
  const plan = judgeEnd(session);
  if (session.end && t <= plan.endT) reopen(session, outbox);
  return plan;
};

const takeFix = (session, outbox, sample) => {
  const { t } = sample;
  if (t > session.newestFixT + LONGEST_PAUSE_S || t < session.time.nowT - LONGEST_PAUSE_S)
    session.unevenT = session.time.nowT;
  session.newestFixT = Math.max(session.newestFixT, t);
  let plan = judgeEnd(session);
  if (t <= plan.fixesUntilT) {
    followFix(session.gps, sample);
    if (session.gps.last?.t === t) session.wheelMAtFix = session.engine.distanceM;
    if (boardingOf(session)) followBoarding(session.boarding, session.gps);
    noticeSilence(session.engine, t);
    plan = reconsider(session, outbox, t);
  }
  if (t > plan.endT) end(session, outbox, plan);
  keep(session, outbox, sample);
};

const areFixesFlowing = ({ fixArrivedT, time }) =>
  fixArrivedT !== null && time.nowT - fixArrivedT < FIXES_FLOW_S;

/** The last fixes from before a night underground can arrive in the morning, and look as if more were coming. */
export const stopAwaitingFixes = (session) => {
  session.fixArrivedT = null;
};

const endByClock = (session, outbox, plan, t) => {
  if (plan.isOverdue || (t > plan.endT && !areFixesFlowing(session))) end(session, outbox, plan);
};

const takeReading = (session, outbox, sample) => {
  const before = judgeEnd(session);
  if (sample.t > before.closeT) endByClock(session, outbox, before, sample.t);
  if (!session.end || sample.t <= before.closeT) {
    followReading(session.engine, sample);
    reconsider(session, outbox, sample.t);
  }
  keep(session, outbox, sample);
};

export const takeSample = (session, outbox, sample) =>
  (sample.fixOffsetS === undefined ? takeReading : takeFix)(session, outbox, sample);

/** Bumps in the road make steps too, so they count from the car's last movement, and a few are forgotten at a pause. */
export const takeSteps = (session, t, count) => {
  const { steps, boarding } = session;
  if (boarding) followSteps(boarding, { fromT: steps.t ?? 0, t, count });
  const carriesOn = steps.t > lastTravelT(session) && (count > 0 || steps.count >= STEPS_TO_LEAVE);
  steps.count = (carriesOn ? steps.count : 0) + count;
  steps.t = session.gps.countedT = t;
};

/** Whether the car's next drive would still belong to this trip. */
export const mayCarryOn = (session) => {
  const { end: ended, time } = session;
  return !ended || (!session.closed && time.nowT <= Math.min(judgeEnd(session).closeT, ended.t + WATCH_S));
};

export const takeBoarding = (session) => {
  session.boarding = createBoarding(Math.floor(session.time.nowT));
};

const stopWatchingT = (session, plan) => {
  const lateT = session.end.noticedT + LATE_FIXES_S;
  if (plan.isOverdue) return lateT;
  const fixesWereComing = session.newestFixT > session.end.t;
  return Math.max(
    lateT,
    Math.max(plan.endT + WATCH_S, plan.closeT) + (fixesWereComing ? BUNCHED_FIXES_S : 0),
  );
};

/** Fixes that were held back are let go in any order, so older ones may still follow the one that passed. */
const haveFixesPassed = (session, plan) => {
  const { end: ended, time } = session;
  if (session.newestFixT <= plan.closeT) return false;
  ended.passedT ??= time.nowT;
  return time.nowT - Math.min(session.unevenT, ended.passedT) >= LONGEST_PAUSE_S;
};

/** Ends or closes the trip if it is time. Runs at every wake-up, after what came with it. */
export const takeTime = (session, outbox) => {
  const { nowT } = session.time;
  noticeSilence(session.engine, nowT);
  const plan = judgeEnd(session);
  if (session.newestFixT > plan.endT) end(session, outbox, plan);
  else endByClock(session, outbox, plan, nowT);
  if (!session.end) return;
  const hasWaited = nowT >= stopWatchingT(session, plan) && !areFixesFlowing(session);
  session.closed = hasWaited || haveFixesPassed(session, plan);
};

export const takeStop = (session, outbox) => {
  end(session, outbox, {
    endT: Math.max(session.lastStoredT, Math.ceil(session.time.nowT)),
    endedBy: "stop",
  });
  session.closed = true;
};

/** The app could not follow the car since its last sample, so silence does not mean that it has parked. */
export const takeLostSight = (session) => {
  if (!session.end) session.unseen ??= { t: session.lastStoredT, fix: session.gps.last };
};

/** A new runtime has taken the session over, after a kill. */
export const takeRestart = (session) => {
  const downS = session.time.nowT - session.lastStoredT;
  if (downS > MAX_BRIDGE_S) takeLostSight(session);
  if (downS >= RESUME_WITHIN_S && !session.end) session.killedAfterT = session.lastStoredT;
  session.restartedAfterT = session.lastStoredT;
  session.fixArrivedT = session.time.nowT;
  forgetLink(session.engine);
};
