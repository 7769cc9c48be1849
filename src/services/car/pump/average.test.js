import { range } from "d3-array";
import { PETROL_CAR, expectWithin, hop } from "../../../../test/drives.js";
import { TRIP_L, fiftyKm, fillUpAfter, learnFrom, tripsOf } from "../../../../test/fillUps.js";
import { measure, repeat, totalLessons } from "../../../../test/series.js";
import { litresOf, rangeOf } from "../estimate.js";
import { learnCar } from "../learnCar.js";

// The car burns 8 L/100 km, and its class 5.
const PHONE = fiftyKm();
const tanks = (count, changes) => range(count + 1).map((n) => fillUpAfter(n, changes));
const oldTanks = (count, changes) =>
  tanks(count, changes).map((each) => ({ ...each, atMs: each.atMs - 1e11 }));
const typed = (averageLPer100, recent) => learnCar({ vehicle: { ...PETROL_CAR, averageLPer100 }, recent });
const expectTrip = (tripL, within) => expectWithin(tripL / TRIP_L, 1 - within, 1 + within);

/** A car whose air flow sensor `reads` a multiple of its fuel on 24 trips. */
const sensed = async (reads, vehicle, fillUps = []) => {
  const trip = await measure(hop(90, 2000), { fuelRateLh: 7.2 * reads }, {}, { source: "airflow" });
  const sums = fiftyKm("airflow", reads);
  const lessons = totalLessons(repeat(24, [trip]));
  const learned = learnFrom(fillUps, sums, { trips: tripsOf(24, sums), vehicle, lessons });
  return { ...learned, phoneL: litresOf(learned.car, PHONE.driven) };
};

describe("a typed average", () => {
  test("gives litres from the first trip, in a range that narrows as the driver's own mix comes in", () => {
    const [first, later] = [1, 30].map((count) => typed(8, tripsOf(count, PHONE)));
    const [wide, narrow] = [first, later].map((car) => rangeOf(car, PHONE.driven, PHONE.km));
    expect(first.known).toMatchObject({ level: "learning", averageLPer100: 8, tankCount: 0 });
    expect(first.corrections).toEqual({});
    expectWithin(TRIP_L, ...wide);
    expectTrip(litresOf(later, PHONE.driven), 0.04);
    expect(narrow[1] / narrow[0]).toBeLessThan(0.92 * (wide[1] / wide[0]));
  });

  test.each([2.5, 20])("of %d L/100 km is believed, far from the class", (lPer100) => {
    expectWithin(litresOf(typed(lPer100, tripsOf(30, PHONE)), PHONE.driven) / (lPer100 / 2), 0.89, 1.11);
  });

  test("is spread over the driver's own mix, and one long journey is not taken for that", async () => {
    const { sums: town } = await measure(repeat(12, hop(40, 20)));
    const lPer100 = (trips, { driven, km }) => (100 * litresOf(typed(8, trips), driven)) / km;
    expectWithin(lPer100(tripsOf(40, town), town), 7.8, 8.3);
    expect(lPer100(tripsOf(40, PHONE), town)).toBeGreaterThan(11);
    expect(lPer100(tripsOf(1, fiftyKm(null, 1, 10)), PHONE)).toBeCloseTo(
      lPer100(tripsOf(1, PHONE), PHONE),
      6,
    );
  });

  test("is what a week of stop-and-go trips comes to", async () => {
    const { sums: town } = await measure(repeat(30, hop(40, 4)));
    const lPer100 = (car) => (100 * litresOf(car, town.driven)) / town.km;
    const said = lPer100(learnCar({ vehicle: PETROL_CAR }));
    expectWithin(lPer100(typed(said, tripsOf(10, town))) / said, 0.975, 1.025);
  });

  test.each([4, 5.6, 16])("of %d for 8 gives way to two tanks", (averageLPer100) => {
    const { car, tripL, verdicts } = learnFrom(tanks(2), PHONE, { vehicle: { averageLPer100 } });
    expectTrip(tripL, 0.04);
    expect([verdicts, car.known.averageLPer100]).toEqual([["counts", "counts"], null]);
  });

  test.each([4.8, 5.6])(
    "of %d for 8 gives way to one tank, in a range that reaches both",
    (averageLPer100) => {
      const { tripL, rangeL } = learnFrom(tanks(1), PHONE, { vehicle: { averageLPer100 } });
      expectTrip(tripL, 0.06);
      expect(rangeL[0]).toBeLessThan((1.15 * averageLPer100) / 2);
    },
  );

  test("shows up a lone tank that hides a forgotten fill-up", () => {
    const learned = learnFrom([fillUpAfter(0), fillUpAfter(2)], PHONE, { vehicle: { averageLPer100: 8 } });
    expectTrip(learned.tripL, 0.05);
    expect(learned.verdicts).toEqual(["implausible"]);
  });

  test.each([0.8, 4, 5.6, 6.8, 10, 16, 35])(
    "of %d for 8 never moves a sound sensor",
    async (averageLPer100) => {
      for (const fillUps of [[], tanks(1), tanks(3)]) {
        const { tripL, phoneL } = await sensed(1, { averageLPer100 }, fillUps);
        expectTrip(tripL, fillUps.length ? 0.003 : 0);
        expectTrip(phoneL, 0.03);
      }
    },
  );
});

describe("old tanks with no trips", () => {
  test.each([1, 20])("%d of them give litres on the first trip", (count) => {
    const { car, tripL, rangeL } = learnFrom(oldTanks(count), PHONE, { trips: tripsOf(1, PHONE) });
    expect(car.known).toMatchObject({ level: "learning", tankCount: Math.min(count, 8) });
    // One trip at a steady speed is taken to be leaner than the driving in the tanks.
    expectTrip(tripL, 0.12);
    expectWithin(TRIP_L, ...rangeL);
  });

  test("outweigh a boast, and leave a sensor alone", async () => {
    const options = { trips: tripsOf(30, PHONE), vehicle: { averageLPer100: 6.5 } };
    expectTrip(learnFrom(oldTanks(20), PHONE, options).tripL, 0.06);
    expect((await sensed(1, {}, oldTanks(20, { litres: 38 }))).tripL).toBe(TRIP_L);
  });
});

describe.each([0.5, 2])("a sensor that reads %d times the truth", (reads) => {
  test.each([
    ["the driver", { averageLPer100: 8 }, [], "average"],
    ["old tanks", {}, oldTanks(3), "pump"],
    ["the driver and one tank", { averageLPer100: 8 }, tanks(1), "pump"],
    ["the driver and three tanks", { averageLPer100: 8 }, tanks(3), "pump"],
  ])("is questioned by %s, and corrected only on the driver's word", async (_, vehicle, fillUps, by) => {
    const asked = await sensed(reads, vehicle, fillUps);
    expect(asked.car.largeCorrection).toMatchObject({ by, isAgreed: false, isRefused: false });
    expect(asked.tripL).toBe(reads * TRIP_L);

    const agreed = await sensed(
      reads,
      { ...vehicle, agreedFactor: asked.car.largeCorrection.factor },
      fillUps,
    );
    expectTrip(agreed.tripL, 0.03);
    expectTrip(agreed.phoneL, 0.04);

    const { fillUpId } = asked.car.largeCorrection;
    const refusal = (row) => (row.id === fillUpId ? { ...row, agreedFactor: 1 } : row);
    const refused = await sensed(
      reads,
      { ...vehicle, agreedFactor: fillUpId ? null : 1 },
      fillUps.map(refusal),
    );
    expect(refused.tripL).toBe(reads * TRIP_L);
    expect(refused.car.largeCorrection).toMatchObject({ isRefused: true, fillUpId });
  });

  test("is questioned anew by recorded tanks, after the driver believed it against their own figure", async () => {
    const { car } = await sensed(reads, { averageLPer100: 8, agreedFactor: 1 }, tanks(3));
    expect(car.largeCorrection).toMatchObject({ by: "pump", isAgreed: false, isRefused: false });
  });

  test("and is corrected by the driver's figure leaves the car less sure than a sound one", async () => {
    const agreed = await sensed(reads, { averageLPer100: 8, agreedFactor: 1 / reads }, []);
    const sound = await sensed(1, { averageLPer100: 8 }, []);
    expect(agreed.car.known.margin).toBeGreaterThan(Math.max(0.2, 1.2 * sound.car.known.margin));
  });
});

test("a sensor is not questioned by a boast, a lone odd tank, or an average that the tanks refute", async () => {
  const cases = [
    [{ averageLPer100: 5.8 }, []],
    [{}, oldTanks(1, { litres: 16 })],
    [{ averageLPer100: 16 }, tanks(1)],
    [{ averageLPer100: 16 }, oldTanks(3)],
  ];
  for (const each of cases) expect((await sensed(1, ...each)).car.largeCorrection).toBeNull();
});
