import { isStorageFull } from "../../../utils/errors.js";
import { isDamage } from "./damage.js";
import { repair } from "./repair.js";

/** An export meets the same damage again and again, and must not spend its time on repairs that have no room. */
const REST_PER_WORK = 10;

/**
 * Repairs one opened file. Each attempt reads all of it, so one that failed is repeated only after a rest, and one that
 * left the damage is not repeated. Until then, a job that meets damage gets that attempt's error.
 */
export const createRepairer = (driver, { now, onRepaired }) => {
  let failure = null;
  return {
    lacksRoom: () => isStorageFull(failure?.error),

    repairAndRetry: async (db, job) => {
      const startMs = now();
      if (failure && Math.abs(startMs - failure.atMs) < failure.restMs) throw failure.error;
      let isRepaired = false;
      try {
        await repair(db, driver);
        [isRepaired, failure] = [true, null];
        onRepaired();
        return await job(db);
      } catch (error) {
        const atMs = now();
        if (isDamage(error)) failure = { error, atMs, restMs: Infinity };
        else if (!isRepaired) failure = { error, atMs, restMs: (atMs - startMs) * REST_PER_WORK };
        throw error;
      }
    },
  };
};
