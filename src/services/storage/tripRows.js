import { parseJson } from "../../utils/json.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { requireIntact } from "./repair/damage.js";
import { TRIP_KEY, assignmentsOf } from "./sql.js";

/** The trip's own copy of what the analysis needs of its vehicle. */
export const CAR_DETAILS = ["fuelType", "massClass", "displacementL"];

/** What is known of a trip before it is analysed. */
export const TRIP_FACTS = [
  ...["id", "vehicleId", ...CAR_DETAILS, "fuelInDoubt", "demo", "imported", "damaged", "title", "state"],
  ...["originMs", "utcOffsetMin", "endT", "endedBy"],
  ...["journeyId", "wayId", "leftJourney"],
];

/** The fields that the analysis fills in, besides `startedAt` and `endedAt`. */
export const TRIP_FIGURES = [
  "mode",
  "mixed",
  "distanceKm",
  "durationS",
  "fuelUsedL",
  "lPer100",
  "fuelShare",
  "drivingScore",
  "styleCostL",
  "idleS",
  "stopCount",
  "harshCount",
  "maxSpeedKmh",
  "climbM",
  "gapS",
  "gapFuelL",
  "coldStart",
  "warmupS",
  "bestSteadyKmh",
];

export const IS_CURRENT = `analysisVersion = ${ANALYSIS_VERSION}`;
export const CURRENT_SUMS = `iif(${IS_CURRENT} AND state = 'complete', sums, NULL) AS sums`;

const OWN_COLUMNS = `
  key, ${TRIP_FACTS}, hasRoute, revision, startedAt, endedAt, ${TRIP_FIGURES}, ${CURRENT_SUMS},
  failedVersion = ${ANALYSIS_VERSION} AS cannotRemake`;
const SELECT = `SELECT ${OWN_COLUMNS}, (SELECT name FROM vehicles WHERE id = vehicleId) AS vehicleName,
  (SELECT name FROM journeys WHERE id = journeyId AND length(name)) AS journeyName,
  EXISTS (SELECT 1 FROM trips AS other WHERE other.journeyId = trips.journeyId AND other.key != trips.key) AS journeyRepeats
  FROM trips`;

const FLAGS = [
  "fuelInDoubt",
  "demo",
  "imported",
  "damaged",
  "hasRoute",
  "mixed",
  "cannotRemake",
  "leftJourney",
  "journeyRepeats",
];

export const withSums = (row) => Object.assign(row, { sums: parseJson(row.sums) });

const fromRow = (row) => {
  requireIntact(row.state);
  for (const flag of FLAGS) row[flag] = Boolean(row[flag]);
  row.coldStart = row.coldStart === null ? null : Boolean(row.coldStart);
  return withSums(row);
};

/** @returns {Promise<import("../shapes/trip.js").Trip[]>} */
export const readTrips = async (db, clauses, values = []) =>
  (await db.getAllAsync(`${SELECT} ${clauses}`, values)).map(fromRow);

export const readTrip = async (db, id) => (await readTrips(db, `WHERE key = ${TRIP_KEY}`, [id]))[0] ?? null;

/** The trip without its `vehicleName`, `journeyName` and `journeyRepeats`, for which no index and no other table has to be sound. */
export const readTripAlone = async (db, key) => {
  const row = await db.getFirstAsync(`SELECT ${OWN_COLUMNS} FROM trips WHERE key = ?`, [key]);
  return row && fromRow(row);
};

/** Changes what the analysis of the matching trips rests on. Their figures stay until the report is made again. */
export const reviseTrips = (db, changes, condition, values) =>
  db.runAsync(
    `UPDATE trips SET ${assignmentsOf(changes)}, revision = revision + 1, analysisVersion = 0, failedVersion = 0
     WHERE ${condition}`,
    [...Object.values(changes), ...values],
  );

/** A log that came with no date of its own. */
export const UNDATED = "imported AND utcOffsetMin IS NULL";
