import { setPreferences } from "../../stores/preferenceStore.js";
import { useStartStore } from "../../stores/startStore.js";
import { isOnScreen, onReturnToScreen } from "../device/appState.js";
import { systemClock } from "../device/clock.js";
import { requireLocation } from "../device/locationAccess.js";
import { holdLocation, releaseLocation } from "./locationUse.js";
import { log } from "./log.js";

/** Long enough for a receiver that starts cold. */
const MAX_WAIT_MS = 180_000;
/** Long enough to reach the first junction. */
const MAX_PATIENT_WAIT_MS = 300_000;
/** A receiver's first speeds are its worst, so one "moving" is not yet a refusal. */
const CONFIRM_MOVING_MS = 3000;
const KEPT_FIXES = 30;

const whyTooLate = ({ wasOnScreen, fixes }) => {
  if (useStartStore.getState().waitingFor === "standstill") return "keptMoving";
  return wasOnScreen || fixes.length > 0 ? "waiting" : "locked";
};

/**
 * The time between a tap on Start, or a link, and a trip. The recording task itself supplies the fixes, because it has
 * to be started while the app is on screen, and the driver may lock the phone straight after the tap.
 */
export const createStarter = (recorder) => {
  let attempt = null;

  const giveUp = (current) => current.resolve({ refused: whyTooLate(current) });
  // The timer for this is frozen on a locked Android phone.
  const isOverdue = ({ deadlineMs }) => systemClock.now() >= deadlineMs;

  const judge = async (current) => {
    if (isOverdue(current)) return giveUp(current);
    const { options, fixes } = current;
    const nowMs = systemClock.now();
    const outcome = await recorder.start({ ...options, fixes });
    current.movingSinceMs = outcome.refused === "moving" ? (current.movingSinceMs ?? nowMs) : null;
    const isMoving = current.movingSinceMs !== null && nowMs - current.movingSinceMs >= CONFIRM_MOVING_MS;
    if (!outcome.refused || (isMoving && !current.options.isPatient)) current.resolve(outcome);
    else if (isMoving && attempt === current) useStartStore.setState({ waitingFor: "standstill" });
  };

  // Android starts location only on screen. Its own question can leave the app off it, and a link can find it locked.
  const resume = (current) => {
    if (isOverdue(current)) return giveUp(current);
    current.wasOnScreen = true;
    holdLocation("start").catch(current.reject);
  };

  const setDeadline = (current) => {
    const waitMs = current.options.isPatient ? MAX_PATIENT_WAIT_MS : MAX_WAIT_MS;
    current.deadlineMs = systemClock.now() + waitMs;
    current.cancelTimer?.();
    current.cancelTimer = systemClock.setTimer(() => giveUp(current), waitMs);
  };

  const waitForVerdict = async (current) => {
    const refused = await requireLocation();
    if (attempt !== current) return;
    if (refused) return current.resolve({ refused });
    setDeadline(current);
    current.wasOnScreen = isOnScreen();
    current.stopListening = onReturnToScreen(() => resume(current));
    await holdLocation("start");
  };

  const finish = async (current, { tripId, refused = null, error = null }) => {
    attempt = null;
    current.cancelTimer?.();
    current.stopListening?.();
    useStartStore.setState({ waitingFor: null, refused, error });
    if (error) log.error("Start failed", error);
    else log.add(`Start: ${tripId ? "parked" : (refused ?? "cancelled")}`);
    if (tripId) setPreferences({ lastVehicleId: current.options.vehicle.id });
    // The failure is logged, and the next fix stops location again.
    await releaseLocation("start").catch(() => {});
    return { tripId, refused, error };
  };

  return {
    /**
     * Takes the recorder's options, and `isPatient` to wait for a moving car to stop. Gives `{ tripId, refused, error }`,
     * the last two as the start store has them, and none if it was cancelled. A second call joins the first,
     * and the wait begins anew: that one may have lapsed hours ago, with nothing awake to notice.
     */
    begin: (options) => {
      if (attempt) {
        Object.assign(attempt.options, options);
        if (attempt.deadlineMs) setDeadline(attempt);
        return attempt.outcome;
      }
      const current = { options: { ...options }, fixes: [] };
      attempt = current;
      useStartStore.setState({ waitingFor: "gps", refused: null, error: null });
      current.outcome = new Promise((resolve, reject) => Object.assign(current, { resolve, reject }))
        .catch((error) => ({ error }))
        .then((outcome) => finish(current, outcome));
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
