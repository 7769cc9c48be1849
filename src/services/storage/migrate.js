import { TRIPS } from "./migrations/001-trips.js";
import { RECORDING } from "./migrations/002-recording.js";
import { STEADY_SPEED } from "./migrations/003-steady-speed.js";
import { AI_REPORTS } from "./migrations/004-ai-reports.js";
import { inTransaction } from "./sql.js";

/** A released migration is never edited: a change of format is a new one at the end. */
const MIGRATIONS = [TRIPS, RECORDING, STEADY_SPEED, AI_REPORTS];

export const DATABASE_VERSION = MIGRATIONS.length;

export const migrate = async (db) => {
  const { user_version: version } = await db.getFirstAsync("PRAGMA user_version");
  if (version > DATABASE_VERSION) {
    throw new Error("Your trips were saved by a newer version of this app. Update the app to open them.");
  }
  for (let next = version; next < DATABASE_VERSION; next++) {
    await inTransaction(db, () => db.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
};
