import { insertVehicle } from "../vehicleRepository.js";
import { checkExport } from "./checkExport.js";
import { tripSchema, vehicleSchema } from "./exportFormat.js";
import { createLineReader } from "./lineReader.js";
import { insertSampleLine } from "./sampleRows.js";
import { insertTripRecord, mergeAiReports } from "./tripRecord.js";

const CHECKING_SHARE = 0.5;

const isStored = (db, table, id) => db.getFirstAsync(`SELECT 1 FROM ${table} WHERE id = ?`, [id]);

const mergeVehicle = async (db, vehicle) => {
  if (await isStored(db, "vehicles", vehicle.id)) return 0;
  await insertVehicle(db, vehicle);
  return vehicle.demo ? 0 : 1;
};

const mergeTrip = async (db, record, lines) => {
  const isNew = !(await isStored(db, "trips", record.trip.id));
  const key = isNew && (await insertTripRecord(db, record));
  for (let left = record.sampleLines; left > 0; left--) {
    const line = await lines.next();
    if (isNew) await insertSampleLine(db, key, line);
  }
  await mergeAiReports(db, record);
  return isNew;
};

/**
 * Adds the vehicles and trips of an export that are not here yet, and leaves the rest as they are.
 * The file is checked to its end first, so a bad one changes nothing. Each trip is then one transaction:
 * an import that is cut off leaves whole trips, and running it again finishes it.
 * `onProgress(share)` is awaited between trips, and stops the import by throwing.
 */
export const importData = async (storage, file, { onProgress } = {}) => {
  await checkExport(file, (share) => onProgress?.(share * CHECKING_SHARE));
  const { connection } = storage;
  const lines = createLineReader(file);
  const nextRecord = async () => JSON.parse(await lines.next());
  const added = { vehicles: 0, trips: 0, alreadyHere: 0 };

  try {
    for (let left = (await nextRecord()).vehicles; left > 0; left--) {
      const vehicle = vehicleSchema.parse(await nextRecord());
      added.vehicles += await connection.transaction((db) => mergeVehicle(db, vehicle));
    }
    for (let record = await nextRecord(); record.checksum === undefined; record = await nextRecord()) {
      const isNew = await connection.transaction((db) => mergeTrip(db, tripSchema.parse(record), lines));
      added[isNew ? "trips" : "alreadyHere"]++;
      await onProgress?.(CHECKING_SHARE + lines.shareRead() * (1 - CHECKING_SHARE));
    }
    return added;
  } finally {
    // Screens reload once, not once a trip.
    await connection.change(() => {});
  }
};
