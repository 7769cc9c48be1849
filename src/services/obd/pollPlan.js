import { VOLTAGE_COMMAND } from "./dialogue.js";
import { PIDS } from "./pids.js";
import { secondOf } from "./readingMerger.js";
import { FAULT_CODES, FUEL_PIDS, fuelSourcesOf, wantedValues } from "./wantedValues.js";

const MAX_PIDS_PER_REQUEST = 6;
const MISSES_UNTIL_QUIET = 3;
const QUIET_RETRY_S = 4;
/** Values wanted this often are also read early, whenever there is room. */
const FAST_S = 2;
/** So that even an adapter too slow for the essentials gets round to the rest. */
const MAX_ESSENTIALS_IN_A_ROW = 3;
const ESSENTIAL = 1e9;
const NEVER_ASKED = 1e6;

const newItem = (key, misses) => ({
  key,
  misses,
  askedMs: null,
  answeredSecond: null,
  answersSeen: -1,
  canShare: false,
});
const isQuiet = (item) => item.misses >= MISSES_UNTIL_QUIET;

/**
 * Chooses what to ask next. A PID that stops answering goes quiet: the next best takes its place,
 * and it is tried again now and then, by itself, so that it cannot spoil a request for the others.
 */
export const createPollPlan = (supportedPids, fuelType) => {
  const listed = supportedPids.filter((pid) => PIDS[pid]);
  // The engine's list may have been lost while other units gave theirs.
  const unlisted = fuelSourcesOf(listed).length ? [] : FUEL_PIDS;
  const items = new Map([
    ...[...listed, VOLTAGE_COMMAND, FAULT_CODES].map((key) => [key, newItem(key, 0)]),
    ...unlisted.map((key) => [key, newItem(key, MISSES_UNTIL_QUIET)]),
  ]);
  let active = [];
  let answerCount = 0;
  let essentialsInARow = 0;

  const arrange = () => {
    const answering = [...items.keys()].filter((key) => !isQuiet(items.get(key)));
    active = [];
    for (const { keys, everyS, essential = false } of wantedValues(fuelSourcesOf(answering), fuelType)) {
      for (const item of keys.map((key) => items.get(key)).filter(Boolean)) {
        item.everyS = isQuiet(item) ? Math.max(everyS, QUIET_RETRY_S) : everyS;
        item.essential = essential && !isQuiet(item);
        active.push(item);
        if (!isQuiet(item)) break;
      }
    }
  };
  arrange();

  const urgencyOf = (item, nowMs) => {
    const mayGoFirst = item.essential && essentialsInARow < MAX_ESSENTIALS_IN_A_ROW;
    if (mayGoFirst && item.answeredSecond !== secondOf(nowMs)) return ESSENTIAL;
    if (item.askedMs === null) return isQuiet(item) ? NEVER_ASKED - 1 : NEVER_ASKED;
    const overdue = Math.min(NEVER_ASKED, Math.abs(nowMs - item.askedMs) / (item.everyS * 1000));
    return overdue >= 1 || item.everyS <= FAST_S ? overdue : -1;
  };

  /** The keys for one request: a single one, or with `mayShare` several PIDs that each answered last time. */
  const next = (nowMs, mayShare) => {
    for (const item of active) item.urgency = urgencyOf(item, nowMs);
    const ranked = [...active].sort((a, b) => b.urgency - a.urgency);
    const [first] = ranked;
    essentialsInARow = first.urgency === ESSENTIAL ? essentialsInARow + 1 : 0;
    const chosen =
      mayShare && first.canShare
        ? ranked.filter((item) => item === first || (item.canShare && item.urgency >= 0))
        : [first];
    return chosen.slice(0, MAX_PIDS_PER_REQUEST).map(({ key }) => key);
  };

  const record = (key, atMs, answered) => {
    const item = items.get(key);
    const wasQuiet = isQuiet(item);
    const isPid = key in PIDS;
    if (answered && isPid) answerCount++;
    if (answered) item.answeredSecond = secondOf(atMs);
    // While the whole car is silent, no single PID is to blame.
    item.misses = answered ? 0 : item.misses + Number(item.answersSeen !== answerCount);
    item.answersSeen = answerCount;
    item.askedMs = atMs;
    item.canShare = answered && isPid;
    if (isQuiet(item) !== wasQuiet) arrange();
  };

  return { next, record };
};
