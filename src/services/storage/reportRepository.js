import { parseJson } from "../../utils/json.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { matchTrip } from "./journeys/matchTrip.js";
import { leaveSpot } from "./journeys/signposts.js";
import { forgetJourney, wentElsewhere } from "./journeys/upkeep.js";
import { readLessonTotals } from "./lessonTotals.js";
import { TRIP_KEY, pick, updateTrip } from "./sql.js";
import { hasPositions } from "./storedSamples.js";
import { newTripRow, putTrip } from "./tripRepository.js";
import { TRIP_FIGURES, readTrip } from "./tripRows.js";

/** The parts of an analysis that only a Trip Report reads. */
const REPORT_PARTS = ["report", "phases", "signals"];

const STALE = `
  SELECT id FROM trips INDEXED BY tripsByVersion
  WHERE analysisVersion < ${ANALYSIS_VERSION} AND failedVersion != ${ANALYSIS_VERSION} AND state = 'complete'`;

const LATEST_ADAPTER_TRIP = `
  SELECT json FROM trips LEFT JOIN reports ON trip = key
  WHERE vehicleId = ? AND mode = 'adapter' AND state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt
  ORDER BY startedAt DESC LIMIT 1`;

const findTrip = (db, tripId) =>
  db.getFirstAsync(
    `SELECT key, originMs, storedAs, revision, fuelInDoubt, distanceKm, durationS FROM trips WHERE key = ${TRIP_KEY}`,
    [tripId],
  );

const hasSameRoute = (db, key, route) =>
  db.getFirstAsync("SELECT 1 FROM reports WHERE trip = ? AND route = ?", [key, route]);

/** The columns that an analysis gives its trip. */
export const figuresOf = ({ originMs }, { startT, figures }) => {
  const startedAt = originMs + startT * 1000;
  return { ...pick(figures, TRIP_FIGURES), startedAt, endedAt: startedAt + figures.durationS * 1000 };
};

/**
 * Stores what `analyseTrip` returned, in place of any earlier result, completes the trip and finds its journey. If the
 * trip has changed since the `revision` that was analysed, the result is stale from the start. False if the trip is gone.
 */
export const writeAnalysis = async (db, tripId, analysis, revision) => {
  const trip = await findTrip(db, tripId);
  if (!trip) return false;
  // The route may have been removed since the analysis read it.
  const hasRoute = await hasPositions(db, trip);
  const route = hasRoute && analysis.route ? JSON.stringify(analysis.route) : null;
  if (trip.fuelInDoubt || wentElsewhere(trip, analysis.figures)) await forgetJourney(db, trip.key);
  else if (!(await hasSameRoute(db, trip.key, route))) await leaveSpot(db, trip.key);
  await db.runAsync("REPLACE INTO reports (trip, lessons, json, route) VALUES (?, ?, ?, ?)", [
    trip.key,
    JSON.stringify(trip.fuelInDoubt ? {} : analysis.lessons),
    JSON.stringify(pick(analysis, REPORT_PARTS)),
    route,
  ]);
  await updateTrip(db, tripId, {
    ...figuresOf(trip, analysis),
    hasRoute,
    awaitsTrack: true,
    state: "complete",
    sums: JSON.stringify(analysis.sums),
    analysisVersion: trip.revision === (revision ?? trip.revision) ? ANALYSIS_VERSION : 0,
    failedVersion: 0,
  });
  await matchTrip(db, trip.key);
  return true;
};

/** Its route as it was last drawn still tells its journey. */
const keepLastKnown = async (db, tripId, key) => {
  await updateTrip(db, tripId, { analysisVersion: 0, failedVersion: ANALYSIS_VERSION });
  await matchTrip(db, key);
};

const readReport = async (db, trip) => {
  const row = await db.getFirstAsync("SELECT json, route FROM reports WHERE trip = ?", [trip.key]);
  const [parts, route] = [trip.sums && parseJson(row?.json), parseJson(row?.route)];
  return parts && (route || !row.route) ? { ...parts, route } : { report: null, route };
};

export const createReportRepository = (connection, { newId }) => ({
  /** Stores a new trip together with its analysis, unannounced, and gives its id. */
  add: ({ facts, faultCodes, packed, analysis }) =>
    connection.transaction(async (db) => {
      const trip = { ...newTripRow(newId(), facts), state: "complete" };
      await putTrip(db, { trip, faultCodes, packed });
      await writeAnalysis(db, trip.id, analysis);
      return trip.id;
    }),

  save: (tripId, analysis) => connection.change((db) => writeAnalysis(db, tripId, analysis)),

  /**
   * Stores a new analysis of a complete trip, unannounced, unless the trip has changed since it was read.
   * Null notes that this version can make none.
   */
  replace: ({ id, revision }, analysis) =>
    connection.transaction(async (db) => {
      const trip = await findTrip(db, id);
      if (trip?.revision !== revision) return;
      if (analysis) await writeAnalysis(db, id, analysis);
      else await keepLastKnown(db, id, trip.key);
    }),

  /** A `LoadedReport` without its car and explanation, or null. It reads no sample. */
  get: (tripId) =>
    connection.run(async (db) => {
      const trip = await readTrip(db, tripId);
      return trip && { trip, ...(await readReport(db, trip)) };
    }),

  /** The ids of the complete trips whose reports wait to be made again, newest first. */
  listStale: async () =>
    (await connection.run((db) => db.getAllAsync(`${STALE} ORDER BY startedAt DESC`))).map(({ id }) => id),

  hasStale: async (vehicleId) =>
    Boolean(
      await connection.run((db) => db.getFirstAsync(`${STALE} AND vehicleId = ? LIMIT 1`, [vehicleId])),
    ),

  /** The `part` is "model" or "curve". */
  readLessons: (vehicleId, part = "model") => connection.run((db) => readLessonTotals(db, vehicleId, part)),

  /** Why the vehicle's latest adapter trip had no fuel figures: null if it had them, "phone" if there is none. */
  readMissingFuel: async (vehicleId) => {
    const latest = await connection.run((db) => db.getFirstAsync(LATEST_ADAPTER_TRIP, [vehicleId]));
    return latest ? (parseJson(latest.json)?.report.fuel.missing ?? null) : "phone";
  },
});
