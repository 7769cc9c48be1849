import { range, sum } from "d3-array";
import { PETROL_CAR } from "../../../../test/drives.js";
import { createMonths, savedOn } from "../../../../test/seededMonths.js";
import { totalLessons } from "../../../../test/series.js";
import { scaled } from "../../../utils/matrix.js";
import { learnCar } from "../../car/learnCar.js";
import { accountFor } from "../accountFor.js";

const diaryOf = createMonths({ seed: 5, stock: 8 });
const carOf = (trips) => learnCar({ vehicle: { ...PETROL_CAR, pricePerL: 2 }, lessons: totalLessons(trips) });
const CALMER = { weeks: 7, then: { style: "calm" } };

let car;
beforeAll(async () => (car = carOf(await diaryOf({ weeks: 3, habit: "both" }))));

const savedIn = async (kind) => savedOn(await diaryOf({ weeks: 7, ...kind }), car);
const isLater = ({ week }) => week >= 3;

describe("a true change", () => {
  test("is what the reports of the first weeks would have added on the later trips, within its range", async () => {
    const trips = await diaryOf(CALMER);
    const ownPerTrip = (some) =>
      sum(
        some.flatMap((trip) => accountFor(trip, car).added.causes),
        ({ owner, fuelL }) => (owner === "driver" ? fuelL : 0),
      ) / some.length;
    const statedL = 40 * (ownPerTrip(trips.slice(0, 30)) - ownPerTrip(trips.slice(30)));
    const { amount, range: likely, ...rest } = savedOn(trips, car);
    expect(rest).toMatchObject({ verdict: "saved", cause: "speed", tripCount: 40, firstTripCount: 30 });
    expect(amount.fuelL / statedL).toBeCloseTo(1, 1);
    expect(likely[0].fuelL).toBeGreaterThan(statedL / 2);
    expect(likely[0].fuelL).toBeLessThan(statedL);
    expect(likely[1].fuelL).toBeGreaterThan(statedL);
  });

  test("for the worse is told too", async () => {
    const saved = await savedIn({ always: { style: "calm" }, then: { style: "hurried" } });
    expect(saved).toMatchObject({ verdict: "grown", cause: "speed" });
    expect(saved.range[1].fuelL).toBeLessThan(0);
  });

  test.each([
    ["with no routes kept", { always: { hasNoRoute: true } }],
    ["by the phone alone", { always: { isPhone: true } }],
  ])("is found %s", async (_, kind) => {
    expect(await savedIn({ ...CALMER, ...kind })).toMatchObject({ verdict: "saved" });
  });

  test("is mostly found on outings that never repeat", async () => {
    const found = await Promise.all(range(10).map(() => savedIn({ ...CALMER, habit: "outings", weeks: 10 })));
    expect(found.filter(({ verdict }) => verdict === "saved").length).toBeGreaterThanOrEqual(6);
  });

  test("takes two weeks after the first three", async () => {
    expect(await savedIn({ ...CALMER, weeks: 4 })).toBeNull();
    expect(await savedIn({ ...CALMER, weeks: 5 })).toMatchObject({ verdict: "saved" });
  });

  test("has only a share while the car is known by its class", async () => {
    const { amount } = savedOn(await diaryOf({ ...CALMER, always: { isPhone: true } }), carOf([]));
    expect(amount).toMatchObject({ fuelL: null, cost: null, estimated: true });
    expect(amount.share).toBeCloseTo(0.11, 1);
  });

  test("is priced as the trips that it was saved on", async () => {
    const trips = await diaryOf(CALMER);
    const priceAt = (atMs) => (atMs < trips[30].startedAt ? 3 : atMs <= trips.at(-1).startedAt ? 1.5 : 9);
    const priced = { ...car, priceAt, at: () => priced };
    const { amount } = savedOn(trips, priced);
    expect(amount.cost).toBeCloseTo(1.5 * amount.fuelL, 9);
  });
});

describe("what is no saving", () => {
  test.each([
    ["a commute with no call for speed", { then: { road: "newWork" } }],
    ["the same with no routes kept", { always: { hasNoRoute: true }, then: { road: "newWork" } }],
    ["a commute that follows outings", { habit: "outings", then: { road: "newWork" } }],
  ])("%s is not held against the first weeks", async (_, kind) => {
    expect(await savedIn(kind)).toBeNull();
  });

  test("trips with an adapter are not held against trips without", async () => {
    expect(await savedIn({ then: { isPhone: true } })).toBeNull();
  });

  test("the end of waiting for the windscreen to clear", async () => {
    const saved = await savedIn({ always: { waitS: 600 }, then: { waitS: 0 } });
    expect(saved.verdict).toBe("unclear");
    expect(Math.abs(saved.amount.share)).toBeLessThan(0.02);
    expect(saved.range.map(({ fuelL }) => Math.sign(fuelL))).toEqual([-1, 1]);
  });

  test("a car that burns half as much, whether that is marked or not", async () => {
    const trips = await diaryOf({ weeks: 7 });
    const halved = ({ sums, ...trip }) => {
      const { fuelL, lPer100 } = sums.measured;
      const measured = { ...sums.measured, fuelL: fuelL / 2, lPer100: lPer100 / 2 };
      return { ...trip, sums: { ...sums, measured } };
    };
    const changed = trips.map((trip) => (isLater(trip) ? halved(trip) : trip));
    const at = (atMs) => (atMs < trips[30].startedAt ? car : leaner);
    const leaner = { ...car, coefficients: scaled(car.coefficients, 0.5), at };
    const { share } = savedOn(trips, car).amount;
    for (const each of [car, leaner]) expect(savedOn(changed, each).amount.share).toBeCloseTo(share, 3);
  });

  test("three trips and two that agree by luck", async () => {
    const mondays = (await diaryOf({ weeks: 5 })).filter((_, n) => n % 10 === 0);
    const { sums } = mondays[0];
    const { share } = accountFor(mondays[0], car).added.causes.find(({ kind }) => kind === "uneven");
    const steadier = {
      ...sums,
      causes: { ...sums.causes, uneven: scaled(sums.causes.uneven, 1 - 0.035 / share) },
    };
    const trips = mondays.map((trip) => ({ ...trip, sums: isLater(trip) ? steadier : sums, durationS: 600 }));
    expect(savedOn(trips, car)).toMatchObject({
      verdict: "unclear",
      amount: { share: expect.closeTo(0.034, 2) },
    });
  });

  test("a week that stands apart counts as one week, however many trips it has", async () => {
    const [hurried, calm] = [
      await diaryOf({ weeks: 7 }),
      await diaryOf({ weeks: 7, always: { style: "calm" } }),
    ];
    const trips = calm.map((trip, n) => (trip.week === 1 || trip.week === 2 ? hurried[n] : trip));
    expect(savedOn(trips, car).verdict).toBe("unclear");
  });

  // Diaries that are drawn from a few trips would all share those trips' luck.
  const independentDiaryOf = createMonths({ seed: 5, stock: 50 });

  test.each(["week to week", "drifting", "turns light", "turns heavy"])(
    "traffic that is %s, in nine diaries of ten for a driver who looks every week",
    async (traffic) => {
      let claims = 0;
      for (let n = 0; n < 20; n++) {
        const trips = await independentDiaryOf({
          weeks: 10,
          traffic,
          always: { style: "calm", forcedDips: 2 },
        });
        claims += range(50, 101, 10).some(
          (count) => savedOn(trips.slice(0, count), car).verdict !== "unclear",
        );
      }
      expect(claims).toBeLessThanOrEqual(2);
    },
  );
});

test("switching off in a long wait is a saving", async () => {
  const trips = await diaryOf({ weeks: 7, always: { waitS: 600 }, then: { waitS: 0 } });
  const switchedOff = (trip) => ({ ...trip, sums: { ...trip.sums, switchedOffS: 570 } });
  const saved = savedOn(
    trips.map((trip) => (isLater(trip) ? switchedOff(trip) : trip)),
    car,
  );
  expect(saved).toMatchObject({ verdict: "saved", cause: "waiting" });
  expect(saved.amount.fuelL / ((40 * 570) / 3600)).toBeCloseTo(1, 0);
});
