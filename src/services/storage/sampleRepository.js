import { parseJson } from "../../utils/json.js";
import { toColumns } from "../shapes/channels.js";
import { emptyLog } from "./erasing.js";
import { upsertSamples } from "./sampleRows.js";
import { TRIP_KEY, inTransaction, updateTrip } from "./sql.js";
import { PACKABLE, findSamples, packIfFinished, readPacked, readSamples } from "./storedSamples.js";

const readFaultCodes = async (db, tripId) => {
  const row = await db.getFirstAsync(`SELECT faultCodes FROM trips WHERE key = ${TRIP_KEY}`, [tripId]);
  return parseJson(row?.faultCodes) ?? [];
};

export const createSampleRepository = (connection) => ({
  add: (tripId, samples) => connection.run((db) => upsertSamples(db, tripId, samples)),

  /**
   * The seconds from `span.fromT` to `span.toT`, or all. Throws if the recording is damaged.
   * @returns {Promise<import("../shapes/channels.js").Samples>}
   */
  read: (tripId, span) =>
    connection.run(async (db) => {
      const trip = await findSamples(db, tripId);
      return trip ? readSamples(db, trip, span) : toColumns([]);
    }),

  /** As `packSamples` gives them, unchecked, or null for a trip that is gone. */
  readPacked: (tripId) =>
    connection.run(async (db) => {
      const trip = await findSamples(db, tripId);
      return trip && readPacked(db, trip);
    }),

  /**
   * Does nothing to a trip that is packed already, or can still change. The space that it frees is handed back at once,
   * so that a nearly full disk has room for the next.
   */
  pack: (tripId) =>
    connection.run(async (db) => {
      if (await inTransaction(db, () => packIfFinished(db, tripId))) await emptyLog(db);
    }),

  /** The ids of the trips that `pack` would act on. */
  listPackable: async () =>
    (await connection.run((db) => db.getAllAsync(`SELECT id FROM trips WHERE ${PACKABLE}`))).map(
      ({ id }) => id,
    ),

  /** A code keeps the second at which it was first seen. */
  addFaultCodes: (tripId, t, codes) =>
    connection.run(async (db) => {
      const known = await readFaultCodes(db, tripId);
      const added = [...new Set(codes)].filter((code) => !known.some((each) => each.code === code)).sort();
      const faultCodes = JSON.stringify([...known, ...added.map((code) => ({ t, code }))]);
      if (added.length) await updateTrip(db, tripId, { faultCodes });
    }),

  /** Each as `{ t, code }`. */
  readFaultCodes: (tripId) => connection.run((db) => readFaultCodes(db, tripId)),
});
