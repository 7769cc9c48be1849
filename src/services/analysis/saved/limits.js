/** A road's first weeks are the `first` so many in which it was driven, and it counts once `later` ones have followed. */
export const WEEKS = { first: 3, later: 2 };

/**
 * How much of a history is read. What was saved is counted on the `latestTrips`. The first weeks are sought among those,
 * the vehicle's `firstTrips`, and the `firstOfJourney` of the `journeys` that the latest repeat most. The first trips
 * with an adapter and those without are read apart.
 */
export const READ = { latestTrips: 300, firstTrips: 50, journeys: 6, firstOfJourney: 20 };
