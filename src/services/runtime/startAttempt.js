import { onReturnToScreen } from "../device/appState.js";
import { systemClock } from "../device/clock.js";
import { requireLocation } from "../device/locationAccess.js";
import { holdLocation, releaseLocation } from "./locationUse.js";
import { log } from "./log.js";

/** Long enough for a receiver that starts cold. */
const MAX_WAIT_MS = 180_000;
/** A receiver's first speeds are its worst, so one "moving" is not yet a refusal. */
const CONFIRM_MOVING_MS = 3000;
const KEPT_FIXES = 30;

/**
 * The time between a tap on Start and a trip. The recording task itself supplies the fixes, because it has
 * to be started while the app is on screen, and the driver may lock the phone straight after the tap.
 */
export const createStarter = (recorder) => {
  let attempt = null;

  const judge = async (current) => {
    const { options, fixes, deadlineMs } = current;
    const nowMs = systemClock.now();
    // The timer for this is frozen on a locked Android phone.
    if (nowMs >= deadlineMs) return current.resolve({ refused: "waiting" });
    const outcome = await recorder.start({ ...options, fixes });
    current.movingSinceMs = outcome.refused === "moving" ? (current.movingSinceMs ?? nowMs) : null;
    const isMoving = current.movingSinceMs !== null && nowMs - current.movingSinceMs >= CONFIRM_MOVING_MS;
    if (!outcome.refused || isMoving) current.resolve(outcome);
  };

  const waitForVerdict = async (current) => {
    const refused = await requireLocation();
    if (attempt !== current) return;
    if (refused) return current.resolve({ refused });
    current.deadlineMs = systemClock.now() + MAX_WAIT_MS;
    current.cleanUps.push(
      systemClock.setTimer(() => current.resolve({ refused: "waiting" }), MAX_WAIT_MS),
      // Android's own question can leave the app off screen just as location is to start.
      onReturnToScreen(() => holdLocation("start").catch(current.reject)),
    );
    await holdLocation("start");
  };

  return {
    /**
     * Gives `{ tripId }`, or `{ refused }`: "moving", "waiting", a location block, or null when cancelled.
     * A second call joins the first.
     */
    begin: (options) => {
      if (attempt) return attempt.outcome;
      const current = { options, fixes: [], cleanUps: [] };
      attempt = current;
      current.outcome = new Promise((resolve, reject) => Object.assign(current, { resolve, reject })).finally(
        () => {
          attempt = null;
          current.cleanUps.forEach((cleanUp) => cleanUp());
          return releaseLocation("start");
        },
      );
      current.outcome.then(
        ({ tripId, refused }) => log.add(`Start: ${tripId ? "parked" : (refused ?? "cancelled")}`),
        (error) => log.error("Start failed", error),
      );
      waitForVerdict(current).catch(current.reject);
      return current.outcome;
    },

    /** A trip that is beginning covers the screen, which cancels. So a verdict that is on its way comes first. */
    cancel: () => {
      const current = attempt;
      if (!current) return;
      current.isCancelled = true;
      Promise.resolve(current.judging).then(() => current.resolve({ refused: null }));
    },

    addFixes: async (fixes) => {
      if (!attempt?.deadlineMs || attempt.isCancelled) return;
      const arrivedMs = systemClock.now();
      attempt.fixes = [...attempt.fixes, ...fixes.map((fix) => ({ ...fix, arrivedMs }))].slice(-KEPT_FIXES);
      await (attempt.judging = judge(attempt).catch(attempt.reject));
    },
  };
};
