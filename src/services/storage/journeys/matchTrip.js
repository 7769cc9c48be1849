import { sameEnds, sameWay } from "../../analysis/journeys/sameJourney.js";

const ROUTED = `SELECT key, id, vehicleId, journeyId, wayId, leftJourney, distanceKm AS km, route
  FROM trips JOIN reports ON trip = key WHERE route NOT NULL AND NOT fuelInDoubt`;
const withRoute = (row) => ({ ...row, ...JSON.parse(row.route) });

/** Gives a trip that has a route, and no journey, its journey and way. */
export const matchTrip = async (db, key) => {
  const row = await db.getFirstAsync(`${ROUTED} AND key = ? AND journeyId IS NULL AND NOT leftJourney`, [
    key,
  ]);
  if (!row) return;
  const trip = withRoute(row);
  const others = await db.getAllAsync(`${ROUTED} AND vehicleId = ? AND wayId NOT NULL GROUP BY wayId`, [
    trip.vehicleId,
  ]);
  const near = others.map(withRoute).filter((other) => sameEnds(trip, other));
  const way = near.find((other) => sameWay(trip, other));
  const id = `${trip.id}-${key}`;
  await db.runAsync("UPDATE trips SET journeyId = ?, wayId = ? WHERE key = ?", [
    (way ?? near[0])?.journeyId ?? id,
    way?.wayId ?? id,
    key,
  ]);
};
