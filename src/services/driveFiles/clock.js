import { secondsInDay, secondsInHour } from "date-fns/constants";
import { JITTER_S } from "./appendedDrives.js";
import { phoneOffsetAt, phoneOffsetFor } from "./stamps.js";

/**
 * @typedef {Map<number, "header" | "sorted">} Marks The rows that follow a repeated header, and those at which a
 *   file that is sorted goes back to an earlier part of the same drive.
 */

/** A clock that moves on by no more than this was not set meanwhile. */
const STEADY_S = 600;
/** Summer time begins and ends on the hour, by this hour of the night. */
const LATEST_CHANGE_H = 4;
const LONGEST_STEP_AT_CHANGE_S = 120;

const isSteady = (stepS) => stepS >= -JITTER_S && stepS <= STEADY_S;

/** The runs of rows `{ from, to }` in which the clock runs steadily. */
const steadyRuns = (times, marks) => {
  const runs = [];
  for (let from = 0, to = 1; to <= times.length; to++) {
    if (isSteady(times[to] - times[to - 1]) && !marks.has(to)) continue;
    runs.push({ from, to });
    from = to;
  }
  return runs;
};

/** The hour, in seconds, by which summer time moved a clock between two readings in a row. Else 0. */
const changeBetween = (beforeS, afterS) => {
  const changeS = afterS < beforeS ? -secondsInHour : secondsInHour;
  const [hourBefore, hour] = [beforeS, afterS - changeS].map((s) => Math.floor(s / secondsInHour));
  const isAtNight = hour > hourBefore && hour % 24 <= LATEST_CHANGE_H;
  return isAtNight && afterS - changeS - beforeS <= LONGEST_STEP_AT_CHANGE_S ? changeS : 0;
};

/** The zone that each run's rows name, else the next run's, else the last's. A row's zone can be stale or missing. */
const namedZones = (runs, zoneAt) => {
  const zones = runs.map(({ from, to }) => {
    const named = zoneAt.slice(from, to).filter((zone) => zone !== undefined);
    return named[Math.floor(named.length / 2)];
  });
  let next = zones.findLast((zone) => zone !== undefined);
  for (let i = zones.length - 1; i >= 0; i--) next = zones[i] ??= next;
  return zones;
};

/** The whole days to add to a time of day. It goes on from the reading `before`, or at a "sorted" lies near it. */
const carriedAt = (clockS, before, mark) => {
  const nearestS = Math.round((before.clockS - clockS) / secondsInDay) * secondsInDay;
  return mark === "sorted" ? nearestS : Math.max(nearestS, before.carriedS);
};

/** A sort by the time of day puts the rows after midnight first. Marks the place where those before it follow. */
const markSortedMidnights = (times, runs, marks) => {
  for (let i = 1; i < runs.length; i++) {
    const { from, to } = runs[i];
    const leadsBack = isSteady(times[runs[i - 1].from] + secondsInDay - times[to - 1]);
    if (leadsBack && !marks.has(from)) marks.set(from, "sorted");
  }
};

/**
 * Turns what a file's clock showed into seconds that really passed, in place, and gives `{ originMs, zones }` as a
 * `DriveLog` has them. Midnight and summer time split no drive, in the phone's zone or any other.
 *
 * @param {Float64Array} times Seconds after the wall time `baseMs`.
 * @param {object} facts
 * @param {(number | undefined)[]} facts.zoneAt The minutes east of UTC that a row names.
 * @param {boolean} facts.wraps The clock starts again at midnight.
 * @param {Marks} facts.marks
 */
export const placeInTime = (times, { baseMs, zoneAt, wraps, marks }) => {
  const runs = steadyRuns(times, marks);
  if (wraps) markSortedMidnights(times, runs, marks);
  const named = namedZones(runs, zoneAt);
  const zones = [];
  const momentOf = ({ clockS, offsetMin }) => baseMs + (clockS - offsetMin * 60) * 1000;

  const offsetAt = (clockS, before, mark, i) => {
    const changeS = before && !mark ? changeBetween(before.clockS, clockS) : 0;
    if (changeS) return before.offsetMin + changeS / 60;
    if (named[i] !== undefined) return named[i];
    if (before && isSteady(clockS - before.clockS)) return before.offsetMin;
    // Once the file's clock has changed and the phone's has not, or the reverse, they stay that far apart.
    const apartMin = before ? before.offsetMin - phoneOffsetAt(momentOf(before)) : 0;
    const notBeforeMs = before && mark !== "sorted" ? momentOf(before) - JITTER_S * 1000 : undefined;
    return apartMin + phoneOffsetFor(baseMs + (clockS - apartMin * 60) * 1000, notBeforeMs);
  };

  let [first, last, originMs] = [null, null, null];
  for (const [i, { from, to }] of runs.entries()) {
    const mark = marks.get(from);
    const before = mark === "sorted" ? first : last;
    const carriedS = wraps && before ? carriedAt(times[from], before, mark) : 0;
    const offsetMin = offsetAt(times[from] + carriedS, before, mark, i);
    const start = { clockS: times[from] + carriedS, carriedS, offsetMin };
    if (!first || mark === "header") first = start;
    last = { ...start, clockS: times[to - 1] + carriedS };
    originMs ??= Math.floor(momentOf(start) / 1000) * 1000;
    const shiftS = (momentOf({ clockS: carriedS, offsetMin }) - originMs) / 1000;
    for (let at = from; at < to; at++) times[at] += shiftS;
    if (named[i] !== undefined) zones.push({ untilMs: momentOf(last), utcOffsetMin: offsetMin });
  }
  return { originMs, zones };
};
