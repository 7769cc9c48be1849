import { kindOfError } from "../../../utils/errors.js";
import { migrate, readVersion } from "../migrate.js";
import { unlessDamaged, unnoticedDamage } from "./damage.js";
import { listUnsoundTables } from "./salvage.js";

/** Release 1.1.0 repaired these versions, and could be cut off with a vehicle still missing. */
const MAY_BE_HALF_REPAIRED = [4, 6];

/** Other damage waits for a job that meets it, since a repair needs far more room than an upgrade. */
const isHalfRepaired = async (db) =>
  MAY_BE_HALF_REPAIRED.includes(await readVersion(db)) &&
  unlessDamaged(db.getFirstAsync("PRAGMA foreign_key_check"));

/** Migrates the file, unless it must be repaired first. */
export const upgrade = async (db) => {
  if (await isHalfRepaired(db)) throw unnoticedDamage("A reference");
  await migrate(db).catch(async (error) => {
    // To a migration that copies it, a zeroed row is only a constraint that fails.
    throw !kindOfError(error) && (await listUnsoundTables(db)).length ? unnoticedDamage("A row") : error;
  });
};
