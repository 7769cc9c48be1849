import { range } from "d3-array";
import { expectWithin } from "../../../../test/drives.js";
import {
  TRIPS_A_TANK,
  TRIP_L,
  beforeTrip,
  fiftyKm,
  fillUpAfter,
  learnFrom,
} from "../../../../test/fillUps.js";

/** So many tanks of 400 km, with a `share` of each recorded in `count` trips by a sensor that reads a tenth low. */
const learnTanks = (tanks, share, count) => {
  const sums = fiftyKm("engine", 0.9, (TRIPS_A_TANK * share) / count);
  const trips = range(tanks * count).map((n) => {
    const startedAt = beforeTrip((n * TRIPS_A_TANK) / count) + 1;
    return { startedAt, endedAt: startedAt + 1, sums };
  });
  const fillUps = range(tanks + 1).map((tank) => fillUpAfter(tank));
  return learnFrom(fillUps, fiftyKm("engine", 0.9), { trips });
};

test.each([0.05, 0.15, 0.3, 0.45].flatMap((share) => [2, 6, 40].map((count) => [share, count])))(
  "a lone tank with %p of it recorded in %i trips leaves measured litres alone",
  (share, count) => {
    expect(learnTanks(1, share, count).tripL).toBe(0.9 * TRIP_L);
  },
);

test.each([
  [1, 0.6],
  [3, 0.25],
  [8, 0.25],
])("%i tanks with %p of each recorded correct the sensor", (tanks, share) => {
  expectWithin(learnTanks(tanks, share, 6).tripL / TRIP_L, 0.96, 1);
});
