import { holdsMoney, listRows, mergeRows } from "./mergeRows.js";
import { mergeTrip } from "./mergeTrip.js";
import { readExport } from "./readExport.js";
import { ROW_KINDS } from "./rowKinds.js";

const CHECKING_SHARE = 0.4;
const COUNTS_OF_OUTCOMES = { added: "trips", extended: "extended", alreadyHere: "alreadyHere" };
const COUNTS_OF_ROUTES = { restored: "routesRestored", notKept: "routesNotKept" };

/**
 * @typedef {object} Added
 * @property {number} vehicles
 * @property {number} fillUps
 * @property {number} carChanges
 * @property {number} trips
 * @property {number} extended Trips that were here in part.
 * @property {number} alreadyHere
 * @property {number} routesRestored
 * @property {number} routesNotKept
 * @property {number} pricesLeftOut Since this phone's are in another currency, and no exchange rate is known.
 * @property {string} [currency] The file's, where it differs from the phone's and the file holds prices.
 * @property {boolean} [hasTakenCurrency] The phone had no prices, so that currency is its own from here on.
 */

/** Reads the whole file, and gives its currency, its rows, the id of each vehicle's last trip, and its journeys' members. */
const survey = async (file, onProgress) => {
  const byId = Object.fromEntries(Object.keys(ROW_KINDS).map((kind) => [kind, new Map()]));
  const [lastTripIds, members] = [new Map(), []];
  const { currency } = await readExport(file, {
    onRow: (kind, row) => void byId[kind].set(row.id, row),
    onTrip: ({ trip: { id, vehicleId }, figures, journey }, _recordOf, share) => {
      lastTripIds.set(vehicleId, id);
      const distanceKm = figures?.distanceKm ?? null;
      if (journey) members.push({ id, vehicleId, journeyId: journey.id, wayId: journey.wayId, distanceKm });
      return onProgress?.(share * CHECKING_SHARE);
    },
  });
  const rows = Object.fromEntries(Object.entries(byId).map(([kind, each]) => [kind, [...each.values()]]));
  return { currency, rows, lastTripIds, members };
};

const storeRows = async (storage, { currency, rows, lastTripIds }, options) => {
  const here = await listRows(storage);
  const keepers = new Map();
  for (const [vehicleId, id] of lastTripIds) keepers.set(vehicleId, (await storage.trips.get(id))?.vehicleId);

  const isForeign = currency !== null && currency !== options.currency && holdsMoney(rows);
  const hasTakenCurrency = isForeign && !holdsMoney(here);
  // First, so that no price is ever stored under another sign.
  if (hasTakenCurrency) await options.setCurrency?.(currency);
  const { vehicleIds, counts } = await storage.connection.transaction((db) =>
    mergeRows(db, rows, here, { keepers, takesMoney: !isForeign || hasTakenCurrency }),
  );
  return { vehicleIds, counts: { ...counts, ...(isForeign && { currency, hasTakenCurrency }) } };
};

/**
 * Adds what an export holds and this phone lacks. No report is taken from it: each is made again.
 *
 * The file is checked to its end first, so a bad one changes nothing. Each trip is then one transaction: an import
 * that is cut off leaves whole trips, and running it again finishes it.
 *
 * @param {object} [options]
 * @param {(share: number, added?: Added) => unknown} [options.onProgress] Awaited between steps, and stops the import by
 *   throwing. `added` is undefined until something has been stored.
 * @param {(startedAt: number) => boolean} [options.keepsRoute]
 * @param {string} [options.currency] The phone's, which `options.setCurrency(code)` changes.
 * @returns {Promise<Added>}
 */
export const importData = async (storage, file, { onProgress, keepsRoute, ...options } = {}) => {
  const surveyed = await survey(file, onProgress);
  const { connection } = storage;
  try {
    const { vehicleIds, counts } = await storeRows(storage, surveyed, options);
    const added = { ...counts, trips: 0, extended: 0, alreadyHere: 0, routesRestored: 0, routesNotKept: 0 };
    await onProgress?.(CHECKING_SHARE, { ...added });
    const members = await storage.imports.pairJourneys(
      surveyed.members.map((member) => ({ ...member, vehicleId: vehicleIds.get(member.vehicleId) })),
    );
    // What the file holds apart stays apart, so that a backup comes back as it was.
    const apartIds = new Set();
    await readExport(file, {
      onTrip: async (_start, recordOf, share) => {
        const record = recordOf();
        record.trip.vehicleId = vehicleIds.get(record.trip.vehicleId);
        const { outcome, tripId, route } = await connection.transaction((db) =>
          mergeTrip(db, record, members.get(record.trip.id), { keepsRoute, apartIds }),
        );
        if (outcome === "added") apartIds.add(tripId);
        added[COUNTS_OF_OUTCOMES[outcome]]++;
        if (route) added[COUNTS_OF_ROUTES[route]]++;
        await onProgress?.(CHECKING_SHARE + share * (1 - CHECKING_SHARE), { ...added });
      },
    });
    return added;
  } finally {
    // Screens reload once, not once a trip. Nothing of a replaced recording stays in the log.
    await connection.overwrite(() => {});
  }
};
