/**
 * Deadlines that hold while timers are frozen. Each is a timestamp that `wake` checks;
 * its timer is only one more wake-up.
 */
export const createDeadlines = (clock) => {
  const open = new Set();

  /** Returns a function that cancels the deadline. */
  const set = (onDue, delayMs) => {
    const cancel = () => {
      open.delete(deadline);
      cancelTimer();
    };
    const expire = () => {
      cancel();
      onDue();
    };
    const deadline = { atMs: clock.now() + delayMs, expire };
    const cancelTimer = clock.setTimer(expire, delayMs);
    open.add(deadline);
    return cancel;
  };

  const wake = () => {
    for (const deadline of open) if (clock.now() >= deadline.atMs) deadline.expire();
  };

  return { set, wake };
};
