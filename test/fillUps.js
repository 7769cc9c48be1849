import { drivingWithin } from "../src/services/car/driving.js";

/** What storage gives as the legs of these fill-ups. A trip with no end takes a moment. */
export const legsOf = (fillUps = [], trips) => {
  const ended = trips.map((trip) => ({ endedAt: trip.startedAt + 1, ...trip }));
  return fillUps.map(({ atMs }, i) => drivingWithin(ended, fillUps[i - 1]?.atMs ?? atMs, atMs));
};
