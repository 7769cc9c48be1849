// How fixes reach the app, and what happens to it meanwhile.

export const PROMPT = { delayMs: () => 0, trouble: async () => {} };

/** Fixes come in bunches, minutes late, twice or out of order, while timers freeze and the driver opens the app. */
export const lateDelivery = ({ chance, between }) => {
  const isShuffled = chance(0.3);
  let holdUntilMs = 0;
  return {
    delayMs: (nowMs) => {
      if (nowMs > holdUntilMs && chance(0.05))
        holdUntilMs = nowMs + 1000 * between(2, chance(0.3) ? 280 : 20);
      return Math.max(0, holdUntilMs - nowMs) + (isShuffled ? 1000 * between(0, 4) : 0);
    },
    repeats: () => chance(0.05),
    trouble: async (rig) => {
      if (chance(0.01)) rig.clock.freezeTimers(chance(0.5));
      if (chance(0.01)) await rig.call("wake");
    },
  };
};

/** As late delivery, and the app is killed: between events or in the middle of a write, for seconds or for good. */
export const killedDelivery = (dice) => {
  const { chance, between } = dice;
  const late = lateDelivery(dice);
  const killShare = chance(0.2) ? 0.2 : 0.01;
  let backAtMs = 0;
  return {
    ...late,
    isDown: (nowMs) => nowMs < backAtMs,
    trouble: async (rig) => {
      await late.trouble(rig);
      const isEnding = rig.status().state !== "recording";
      if (!chance(isEnding ? 0.5 : killShare)) return;
      if (chance(0.6)) return rig.kill(between(1, 25));
      await rig.kill();
      if (chance(0.1)) backAtMs = rig.clock.now() + 1000 * between(5, chance(0.3) ? 900 : 120);
    },
  };
};
