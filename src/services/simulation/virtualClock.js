const SETTLE_TURNS = 30;

/** Lets promise chains that an event started run on, before the next event. */
const settle = async () => {
  for (let turn = 0; turn < SETTLE_TURNS; turn++) await null;
};

/** A clock that moves only when told to. It has the system clock's `now`, `setTimer` and `timersRun`. */
export const createVirtualClock = (startMs = 0) => {
  let nowMs = startMs;
  let timersFrozen = false;
  const pending = [];

  const enqueue = (callback, delayMs, isTimer) => {
    const entry = { atMs: nowMs + Math.max(0, delayMs), callback, isTimer };
    const later = pending.findIndex(({ atMs }) => atMs > entry.atMs);
    pending.splice(later < 0 ? pending.length : later, 0, entry);
    return () => {
      const index = pending.indexOf(entry);
      if (index >= 0) pending.splice(index, 1);
    };
  };

  const advanceTo = async (targetMs) => {
    await settle();
    for (;;) {
      const index = pending.findIndex(({ isTimer }) => !(isTimer && timersFrozen));
      if (index < 0 || pending[index].atMs > targetMs) break;
      const [{ atMs, callback }] = pending.splice(index, 1);
      nowMs = Math.max(nowMs, atMs);
      callback();
      await settle();
    }
    nowMs = Math.max(nowMs, targetMs);
  };

  return {
    now: () => nowMs,
    setTimer: (callback, delayMs) => enqueue(callback, delayMs, true),
    timersRun: () => !timersFrozen,
    /** Something that happens outside the app, such as a Bluetooth packet. It is never frozen. */
    schedule: (callback, delayMs) => enqueue(callback, delayMs, false),
    /** As on a locked Android phone. Overdue timers fire late, once thawed. */
    freezeTimers: (frozen) => {
      timersFrozen = frozen;
    },
    advanceTo,
    advanceBy: (ms) => advanceTo(nowMs + ms),
  };
};
