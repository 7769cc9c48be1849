import { bearingDeg, degreesEast } from "../../utils/geo.js";
import { metresBetween } from "../analysis/cleaning/fixes.js";
import { paceKmh, provenMetres } from "./pace.js";

// Movement below driving pace is the car in a queue, or the driver on foot. Steps tell which. Where the phone
// is not counting them, as on a locked Android, a walk shows as leaving the line of the road and never pausing.

/** Anything slower is standing, as a drifting receiver sees it. */
export const CREEP_KMH = 2.5;
export const WALK = { seconds: 90, metres: 80 };
/** The course is taken over this distance. A right angle turns it by at least 45°, wherever the corner falls. */
const COURSE = { metres: 80, turnDeg: 40 };
/** A queue that moves up a car's length at a time holds no pace. It shows by getting this much further than before. */
const GAINED_M = 25;
/** A step counter that is at work reports well within this time, also when it counts none. */
const COUNTER_S = 30;

/** These are kept in the GPS track. */
export const SLOW_MOTION = {
  hasStood: false,
  walkFrom: null,
  walkKmh: null,
  course: null,
  turnedT: null,
  /** `{ from, metres }`: where the car last travelled, and the furthest from there that it has crept. */
  reach: null,
  /** When the step counter last reported. */
  countedT: null,
  /** When the car last crept on, and when the driver was last seen walking. */
  creptT: null,
  leftT: null,
};

const followCourse = (track, from, to) => {
  const course = (track.course ??= { from, deg: null });
  if (metresBetween(course.from, to) < COURSE.metres) return;
  const deg = bearingDeg(course.from, to);
  if (Math.abs(degreesEast(course.deg ?? deg, deg)) > COURSE.turnDeg) track.turnedT = to.t;
  track.course = { from: to, deg };
};

/** Drift wanders about one place, so it soon stops doing this. */
const gainsGround = ({ reach }, to) => {
  const metres = provenMetres(reach.from, to);
  if (metres < reach.metres + GAINED_M) return false;
  reach.metres = metres;
  return true;
};

export const isCounted = ({ countedT }, t) => countedT !== null && t - countedT <= COUNTER_S;

/** Whether the way to this fix was long enough for a walk, with no pause and no touch of driving pace. */
export const hasWalked = ({ walkFrom }, to) =>
  Boolean(walkFrom) && to.t - walkFrom.t >= WALK.seconds && metresBetween(walkFrom, to) >= WALK.metres;

/** Takes in the leg between two fixes, covered at a mean speed of `kmh`. */
export const followSlowMotion = (track, from, to, kmh) => {
  const isMoving = kmh >= CREEP_KMH;
  if (isMoving) followCourse(track, from, to);
  if (track.travelT >= from.t) return void (track.reach = null);
  track.reach ??= { from, metres: 0 };
  if (!isMoving) Object.assign(track, { hasStood: true, walkFrom: null });
  else if (track.hasStood) Object.assign(track, { walkFrom: track.walkFrom ?? from, walkKmh: kmh });

  const mayBeOnFoot = track.turnedT > track.travelT && !isCounted(track, to.t);
  if (!mayBeOnFoot) {
    if (gainsGround(track, to) || (isMoving && paceKmh(from, to) >= CREEP_KMH)) track.creptT = to.t;
  } else if (hasWalked(track, to)) {
    track.leftT = to.t;
  }
};
