import { errorOfKind, isStorageFull } from "../../utils/errors.js";
import { TRIPS } from "./migrations/001-trips.js";
import { RECORDING } from "./migrations/002-recording.js";
import { STEADY_SPEED } from "./migrations/003-steady-speed.js";
import { AI_REPORTS } from "./migrations/004-ai-reports.js";
import { PACKED_RECORDINGS } from "./migrations/005-packed-recordings.js";
import { FILL_UPS } from "./migrations/006-fill-ups.js";
import { FILL_UP_MARKS } from "./migrations/007-fill-up-marks.js";
import { FUEL_WORD } from "./migrations/008-fuel-word.js";
import { MERGING_IMPORTS } from "./migrations/009-merging-imports.js";
import { JOURNEYS } from "./migrations/010-journeys.js";
import { CAR_CHANGES } from "./migrations/011-car-changes.js";
import { TRACKS_AND_BACKUPS } from "./migrations/012-tracks-and-backups.js";
import { dropOldTablesIfDone, shedOldResults } from "./migrations/version4.js";
import { inTransaction } from "./sql.js";

/** A released migration is never edited: a change of format is a new one at the end. */
export const MIGRATIONS = [
  TRIPS,
  RECORDING,
  STEADY_SPEED,
  AI_REPORTS,
  PACKED_RECORDINGS,
  FILL_UPS,
  FILL_UP_MARKS,
  FUEL_WORD,
  MERGING_IMPORTS,
  JOURNEYS,
  CAR_CHANGES,
  TRACKS_AND_BACKUPS,
];

export const DATABASE_VERSION = MIGRATIONS.length;

/** Refuses a file from a newer app. */
export const readVersion = async (db) => {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > DATABASE_VERSION) {
    throw errorOfKind(
      "newerDatabase",
      "Your trips were saved by a newer version of this app. Update the app to open them.",
    );
  }
  return version;
};

/** Needs foreign keys off, since a table that is replaced would take the rows that refer to it along. */
export const migrate = async (db) => {
  const version = await readVersion(db);
  if (version === DATABASE_VERSION) return;
  const upgrade = () =>
    inTransaction(db, async () => {
      await db.execAsync(`${MIGRATIONS.slice(version).join(";")}; PRAGMA user_version = ${DATABASE_VERSION}`);
      await dropOldTablesIfDone(db);
    });
  await upgrade().catch((error) => {
    if (version !== 4 || !isStorageFull(error)) throw error;
    return shedOldResults(db).then(upgrade);
  });
};
