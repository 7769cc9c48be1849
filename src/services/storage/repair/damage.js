/** SQLite's words for SQLITE_CORRUPT. expo-sqlite passes on no code. */
const MALFORMED = "database disk image is malformed";

export const isDamage = (error) => String(error?.message).includes(MALFORMED);

/** SQLite does not notice that a row's own page was zeroed, but the row's text then starts with a zero. */
export const requireIntact = (text) => {
  if (!text || text[0] === "\0") throw new Error(MALFORMED);
};

/** What `reading` gives, or undefined if it meets damage. */
export const unlessDamaged = (reading) =>
  reading.catch((error) => {
    if (!isDamage(error)) throw error;
  });
