/**
 * How much of a history is read. A page rests on the journey's `latestTrips`, and on the latest `tripsOfWay` of each of
 * a few `ways` that its `searchedTrips` took. Its `firstTrips` give the ways their letters. The list holds the
 * `journeys` that the vehicle's `listedTrips` repeat most.
 */
export const READ = {
  latestTrips: 20,
  tripsOfWay: 6,
  ways: 3,
  searchedTrips: 200,
  firstTrips: 60,
  journeys: 6,
  listedTrips: 200,
};

/** Fewer trips than this are no habit, and nothing is claimed of them. */
export const LEAST_TRIPS = 3;
