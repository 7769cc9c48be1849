import { titleOf } from "../../../constants/tripTitles.js";
import { isDamagedFile } from "../../../utils/errors.js";
import { listRowids } from "../repair/readableRows.js";
import { pick } from "../sql.js";
import { CAR_DETAILS } from "../tripRows.js";
import { FORMAT_NAME, FORMAT_VERSION, addToChecksum, journeyNameSchema } from "./exportFormat.js";
import { ROW_KINDS } from "./rowKinds.js";
import { readTripRecord } from "./tripRecord.js";

/** @typedef {{ tripIds: string[], losses: import("./losses.js").Loss[] }} Saved */

const NOTHING_READABLE = "Nothing in the file that holds your trips can be read.";

/** From an index if it can be read, so that a trip whose row is lost is still known by its date. */
const listTrips = ({ connection }) =>
  connection
    .run(async (db) => ({
      isAll: true,
      keys: await db.getAllAsync("SELECT key, startedAt FROM trips ORDER BY startedAt"),
    }))
    .catch(async () => {
      const { rowids, isAll } = await connection.run((db) => listRowids(db, "trips"));
      if (rowids.length === 0) throw new Error(NOTHING_READABLE);
      return { isAll, keys: rowids.map((key) => ({ key })) };
    });

/** A trip outlives its vehicle's row, since it has its own copy of the details. */
const standInFor = (trip) => ({
  ...{ id: trip.vehicleId, name: "Recovered vehicle", createdAt: trip.originMs },
  ...pick(trip, [...CAR_DETAILS, "demo"]),
  ...{ tankL: null, adapterId: null, supportedPids: [], archived: false },
});

/** Gives a journey's name by its id, reading each once. One that cannot be read is null, and is added to `losses`. */
const createNameReader = ({ connection }, losses) => {
  const names = new Map();
  const read = async (id) => {
    const row = await connection.run((db) =>
      db.getFirstAsync("SELECT name FROM journeys WHERE id = ?", [id]),
    );
    return journeyNameSchema.nullable().parse(row?.name ?? null);
  };
  const noteLoss = () => {
    losses.push({ title: "A journey's name", lost: "all" });
    return null;
  };
  return async (id) => {
    if (!names.has(id)) names.set(id, await read(id).catch(noteLoss));
    return names.get(id);
  };
};

const writeEverything = async (
  storage,
  { write, withRoutes = true, currency = null, onProgress, isLastChance },
) => {
  const saved = { tripIds: [], losses: [] };
  const vehicleIds = new Set();
  let checksum = 0;
  const writeLine = (content) => {
    const line = JSON.stringify(content);
    checksum = addToChecksum(checksum, line);
    if (content.vehicle) vehicleIds.add(content.vehicle.id);
    return write(`${line}\n`);
  };

  const { keys, isAll } = await listTrips(storage);
  if (!isAll) saved.losses.push({ title: "Some trips", lost: "all" });
  await writeLine({ format: FORMAT_NAME, version: FORMAT_VERSION, currency });

  for (const [kind, { label, schema, list }] of Object.entries(ROW_KINDS)) {
    for (const stored of await list(storage).catch(() => [null])) {
      const row = schema.safeParse(stored).data;
      if (row && (kind === "vehicle" || vehicleIds.has(row.vehicleId))) await writeLine({ [kind]: row });
      else saved.losses.push({ title: label, lost: "all" });
    }
  }

  const nameOf = createNameReader(storage, saved.losses);
  const readTrip = async (key) => {
    const read = await readTripRecord(storage, key, { withRoutes, isLastChance });
    if (read?.record.journey) read.record.journey.name = await nameOf(read.record.journey.id);
    return read;
  };
  for (const [index, { key, startedAt }] of keys.entries()) {
    const { record, lost } = (await readTrip(key).catch(() => ({ lost: "all" }))) ?? {};
    if (lost)
      saved.losses.push({
        title: record ? titleOf({ ...record.trip, journeyName: record.journey?.name }) : "A trip",
        startedAt: record?.trip.originMs ?? startedAt,
        lost,
      });
    if (record) {
      if (!vehicleIds.has(record.trip.vehicleId)) await writeLine({ vehicle: standInFor(record.trip) });
      await writeLine(record);
      saved.tripIds.push(record.trip.id);
    }
    await onProgress?.((index + 1) / keys.length);
  }
  await writeLine({ checksum });
  return saved;
};

const writeFromAnyFile = async (storage, options) => {
  const opens = await storage.connection.run(() => true).catch(() => false);
  if (opens) return writeEverything(storage, options);
  return storage
    .withoutWriting((unopened) => writeEverything(unopened, { ...options, isLastChance: true }))
    .catch((error) => {
      throw isDamagedFile(error) ? new Error(NOTHING_READABLE) : error;
    });
};

/**
 * Gives `write` all that can be read, one line of JSON at a time, so that memory does not grow with the history.
 * It takes `{ write, withRoutes, currency, onProgress }`. `onProgress(share)` is awaited between trips, and stops the
 * export by throwing.
 *
 * @returns {Promise<Saved>}
 */
export const exportData = async (storage, options) => {
  const saved = await writeFromAnyFile(storage, options);
  if (saved.losses.length && storage.connection.lacksRoomToRepair())
    saved.losses.unshift({ title: "Storage is full", lost: "untilRepaired" });
  return saved;
};
