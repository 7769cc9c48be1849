import { pick } from "../sql.js";
import { FORMAT_NAME, FORMAT_VERSION, addToChecksum, vehicleSchema } from "./exportFormat.js";
import { SAMPLE_COLUMNS, forEachSampleLine } from "./sampleRows.js";
import { readTripRecord } from "./tripRecord.js";

const FINISHED = "state != 'recording'";

const listContents = async (db) => ({
  vehicles: await db.getAllAsync("SELECT * FROM vehicles ORDER BY createdAt, rowid"),
  trips: await db.getAllAsync(`SELECT id FROM trips WHERE ${FINISHED} ORDER BY key`),
});

/**
 * Gives `write` every vehicle and trip, one line of JSON at a time, so that memory does not grow with the
 * history. `onProgress(share)` is awaited between trips, and stops the export by throwing.
 */
export const exportData = async (storage, { write, onProgress }) => {
  let checksum = 0;
  const writeLine = (line) => {
    checksum = addToChecksum(checksum, line);
    write(`${line}\n`);
  };
  const writeRecord = (record) => writeLine(JSON.stringify(record));

  const { vehicles, trips } = await storage.connection.run(listContents);
  writeRecord({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    vehicles: vehicles.length,
    sampleColumns: SAMPLE_COLUMNS,
  });
  for (const row of vehicles) {
    writeRecord({
      ...pick(row, Object.keys(vehicleSchema.shape)),
      supportedPids: JSON.parse(row.supportedPids),
    });
  }

  for (const [index, { id }] of trips.entries()) {
    await storage.connection.run(async (db) => {
      // It may have been deleted or reopened since it was listed.
      const row = await db.getFirstAsync(`SELECT * FROM trips WHERE id = ? AND ${FINISHED}`, [id]);
      if (!row) return;
      writeRecord(await readTripRecord(db, row));
      await forEachSampleLine(db, row.key, writeLine);
    });
    await onProgress?.((index + 1) / trips.length);
  }
  writeRecord({ checksum });
};
