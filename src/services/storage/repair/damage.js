import { errorOfKind, kindOfError } from "../../../utils/errors.js";

export const isDamage = (error) => kindOfError(error) === "damagedPage";

/** For damage that SQLite does not notice. The job that throws it is run again after a repair. */
export const unnoticedDamage = (what) => errorOfKind("damagedPage", `${what} is damaged.`);

/** A row whose own page was zeroed reads as text that starts with a zero. */
export const requireIntact = (text) => {
  if (!text || text[0] === "\0") throw unnoticedDamage("A row");
};

/** What `reading` gives, or undefined if it meets damage. */
export const unlessDamaged = (reading) =>
  reading.catch((error) => {
    if (!isDamage(error)) throw error;
  });
