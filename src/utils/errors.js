/**
 * The kinds of failure that the app acts on, each with the `code` that Node and its SQLite give it.
 *
 * On a phone and in a browser there is only `text`. expo-sqlite has one code for every failure, and SQLite's own is
 * lost between a browser's worker and its page. expo-file-system's codes name the call that failed, and not the cause.
 * SQLite never translates its words, and this is the only place that reads them.
 */
const KINDS = {
  storageFull: { code: /^(SQLITE_FULL|ENOSPC)$/, text: /database or disk is full|no space left|ENOSPC/i },
  damagedPage: { code: /^SQLITE_CORRUPT/, text: /disk image is malformed|malformed database schema/ },
  // A missing table has no code of its own anywhere.
  unreadableFile: { code: /^SQLITE_NOTADB$/, text: /file is not a database|no such table/ },
  storageFailed: { code: /^SQLITE_(IOERR|CANTOPEN)/, text: /disk I\/O error|unable to open database file/ },
  openElsewhere: { text: /Access Handle|NoModificationAllowed/i },
};

const DAMAGED_FILE = "The file that holds your trips is damaged. An export saves all that can still be read.";

const WORDS = {
  storageFull: "Your phone's storage is full. Free some space, then try again.",
  damagedPage: DAMAGED_FILE,
  unreadableFile: DAMAGED_FILE,
  storageFailed:
    "Your phone's storage could not be used. Free some space or restart the phone, then try again.",
  openElsewhere: "The app is open in another tab. Close that tab, then reload this one.",
};

const messageOf = (error) => error?.message ?? String(error);

/** A failure of the app's own that a caller can tell from others, whatever its words. */
export const errorOfKind = (kind, message) => Object.assign(new Error(message), { kind });

export const kindOfError = (error) =>
  error?.kind ??
  Object.keys(KINDS).find((kind) => KINDS[kind].code?.test(error?.code)) ??
  Object.keys(KINDS).find((kind) => KINDS[kind].text.test(messageOf(error)));

export const isStorageFull = (error) => kindOfError(error) === "storageFull";

/** The file's pages, header or list of tables are damaged. */
export const isDamagedFile = (error) => ["damagedPage", "unreadableFile"].includes(kindOfError(error));

/** Nothing is wrong with the stored trips: another tab has them, or a newer version of the app saved them. */
export const isOutOfReach = (error) => ["openElsewhere", "newerDatabase"].includes(kindOfError(error));

/** A failure in a driver's words. */
export const explainError = (error) => WORDS[kindOfError(error)] ?? messageOf(error);
