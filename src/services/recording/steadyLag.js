// Fixes that were held back come in a bunch, and catch up. Fixes that keep coming at their own pace, all
// equally late, are not late at all: the receiver's clock is not the phone's.

/** A fix that is no older than this, by the phone's clock, is prompt. */
export const PROMPT_S = 5;
const STEADY = { deliveries: 3, forMs: 4000, jitterMs: 1000, apartMs: 1500, bunchMs: 6000 };

/** The run of deliveries with one lag, after a delivery at `arrivedMs` with stamps from `oldestMs` to `stampMs`. */
export const followLag = (run, [oldestMs, stampMs], arrivedMs) => {
  const lagMs = arrivedMs - stampMs;
  const isInStep = run && oldestMs > run.stampMs && oldestMs - run.stampMs <= STEADY.apartMs;
  return isInStep && stampMs - oldestMs <= STEADY.bunchMs && Math.abs(lagMs - run.lagMs) <= STEADY.jitterMs
    ? { ...run, stampMs, deliveries: run.deliveries + 1 }
    : { firstMs: stampMs, stampMs, lagMs, deliveries: 1 };
};

export const isSteady = (run) =>
  run?.deliveries >= STEADY.deliveries && run.stampMs - run.firstMs >= STEADY.forMs;
