import { mergeTrip } from "./mergeTrip.js";
import { readExport } from "./readExport.js";
import { ROW_KINDS } from "./rowKinds.js";

const CHECKING_SHARE = 0.4;

/** @typedef {{ vehicles: number, fillUps: number, trips: number, replaced: number, alreadyHere: number }} Added */

/** Gives the id that the row has here, and whether it is new. There is only ever one demo car. */
const mergeRow = async (db, { table, insert }, row) => {
  const here =
    (row.demo && (await db.getFirstAsync("SELECT id FROM vehicles WHERE demo"))) ||
    (await db.getFirstAsync(`SELECT id FROM ${table} WHERE id = ?`, [row.id]));
  if (!here) await insert(db, row);
  return { id: here?.id ?? row.id, isNew: !here };
};

/**
 * Adds what an export holds and this phone lacks. No report is taken from it: each is made again.
 *
 * The file is checked to its end first, so a bad one changes nothing. Each trip is then one transaction: an import
 * that is cut off leaves whole trips, and running it again finishes it. `onProgress(share, added)` is awaited between
 * steps, and stops the import by throwing. `added` is undefined until something has been stored.
 *
 * @returns {Promise<Added>}
 */
export const importData = async (storage, file, { onProgress } = {}) => {
  await readExport(file, { onTrip: (_, share) => onProgress?.(share * CHECKING_SHARE) });

  const { connection } = storage;
  const added = { vehicles: 0, fillUps: 0, trips: 0, replaced: 0, alreadyHere: 0 };
  const vehicleIds = new Map();
  const underItsVehicle = (row) => ({ ...row, vehicleId: vehicleIds.get(row.vehicleId) });
  try {
    await readExport(file, {
      onRow: async (kind, row) => {
        const { id, isNew } = await connection.transaction((db) =>
          mergeRow(db, ROW_KINDS[kind], underItsVehicle(row)),
        );
        if (kind === "vehicle") vehicleIds.set(row.id, id);
        if (!isNew || row.demo) return;
        added[ROW_KINDS[kind].table]++;
        await onProgress?.(CHECKING_SHARE, { ...added });
      },
      onTrip: async (recordOf, share) => {
        const { trip, ...rest } = recordOf();
        added[
          await connection.transaction((db) => mergeTrip(db, { ...rest, trip: underItsVehicle(trip) }))
        ]++;
        await onProgress?.(CHECKING_SHARE + share * (1 - CHECKING_SHARE), { ...added });
      },
    });
    return added;
  } finally {
    // Screens reload once, not once a trip. Nothing of a replaced recording stays in the log.
    await connection.overwrite(() => {});
  }
};
