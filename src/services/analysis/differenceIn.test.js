import { differenceIn } from "./differenceIn.js";

const LITRES = {
  pace: 0.5,
  hills: 0.02,
  uneven: 0.05,
  stops: 0.1,
  crawling: 0.05,
  cold: 0.08,
  waiting: 0.02,
};
const USUAL = {
  km: 10,
  countedKm: 10,
  wayId: "usual",
  measures: { pace: { kmh: 60 } },
  litres: LITRES,
  chances: { speed: 0, waiting: 60 },
};
const LONGER = { km: 12, wayId: "other" };
const SLOWER = { ...LONGER, measures: { pace: { kmh: 45 } } };

// The usual distance is 10 km, so 0.1 L is 1 L/100 km.
test.each([
  ["another way's hills are its own", "hills", 0.12, LONGER, [0, 1]],
  ["the usual way's are not", "hills", 0.12, {}, [1, 0]],
  ["another way's pace is its own", "pace", 0.7, LONGER, [0, 2]],
  ["of the usual way's, only the extra distance is", "pace", 0.7, { km: 11 }, [1.5, 0.5]],
  [
    "a fifth more stops go with a fifth more road, and the rest keep their name",
    "stops",
    0.2,
    LONGER,
    [0.8, 0.2],
  ],
  ["as many stops on a longer way are no clearer run", "stops", 0.1, LONGER, [0, 0]],
  ["a warm-up does not grow with the way", "cold", 0.09, LONGER, [0.1, 0]],
  ["nor does a wait", "waiting", 0.03, LONGER, [0.1, 0]],
  ["surging on a road of the same kind is the driver's", "uneven", 0.1, LONGER, [0.4, 0.1]],
  ["on another kind it cannot be told from the road", "uneven", 0.1, SLOWER, [0, 0.5]],
])("%s", (_, kind, litres, changes, [own, ways]) => {
  const trip = { ...USUAL, ...changes, litres: { ...LITRES, [kind]: litres } };
  expect(differenceIn(kind, trip, [USUAL])).toMatchObject({
    lPer100: expect.closeTo(own, 9),
    wayLPer100: expect.closeTo(ways, 9),
  });
});
