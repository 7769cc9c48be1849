// The trips from which what was saved is worked out. Every read has a limit, so it does not grow with the history.
import { groups, sort } from "d3-array";
import { READ } from "../analysis/saved/limits.js";
import { CURRENT_SUMS, UNDATED, withSums } from "./tripRows.js";

/** A log with no date of its own lies in no week. */
const COUNTS = `state = 'complete' AND NOT failedVersion AND NOT fuelInDoubt AND NOT (${UNDATED})`;
const TRIPS = `SELECT key, startedAt, utcOffsetMin, durationS, mode, journeyId, wayId, ${CURRENT_SUMS} FROM trips`;

const LATEST = `${TRIPS} INDEXED BY tripsByVehicle WHERE vehicleId = ? AND startedAt < ? AND ${COUNTS}
  ORDER BY startedAt DESC LIMIT ?`;
const firstBy = (column, index) => `${TRIPS} INDEXED BY ${index}
  WHERE ${column} = ? AND mode = ? AND startedAt < ? AND ${COUNTS} ORDER BY startedAt LIMIT ?`;
const FIRST = {
  ofVehicle: firstBy("vehicleId", "tripsByMode"),
  ofJourney: firstBy("journeyId", "tripsByJourneyAndMode"),
};

const readFirst = async (db, vehicleId, latest) => {
  const beforeMs = latest[0].startedAt;
  const modes = new Set(latest.map(({ mode }) => mode));
  const journeys = groups(
    latest.filter(({ journeyId }) => journeyId),
    ({ journeyId, mode }) => `${journeyId} ${mode}`,
  );
  const rows = [];
  for (const mode of modes)
    rows.push(...(await db.getAllAsync(FIRST.ofVehicle, [vehicleId, mode, beforeMs, READ.firstTrips])));
  for (const [, [{ journeyId, mode }]] of sort(journeys, ([, own]) => -own.length).slice(0, READ.journeys))
    rows.push(...(await db.getAllAsync(FIRST.ofJourney, [journeyId, mode, beforeMs, READ.firstOfJourney])));
  return sort(new Map(rows.map((row) => [row.key, row])).values(), ({ startedAt }) => startedAt);
};

/**
 * A vehicle's `latest` trips that started before `untilMs`, and the `first` ones of their kinds where those are not
 * among them. Both are in brief and oldest first.
 */
export const readFirstAndLatest = async (db, vehicleId, untilMs) => {
  const latest = (await db.getAllAsync(LATEST, [vehicleId, untilMs, READ.latestTrips])).reverse();
  const first = latest.length < READ.latestTrips ? [] : await readFirst(db, vehicleId, latest);
  return { first: first.map(withSums), latest: latest.map(withSums) };
};
