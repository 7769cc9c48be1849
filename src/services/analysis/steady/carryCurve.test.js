import { pairs, range } from "d3-array";
import { createDice } from "../../../../scripts/lib/inventedCars.js";
import { PETROL_CAR, expectWithin } from "../../../../test/drives.js";
import { legsOf, measureLegs } from "../../../../test/steadySeries.js";
import { learnCar } from "../../car/learnCar.js";
import { carryCurve } from "./carryCurve.js";
import { fitCurve } from "./steadyCurve.js";

const HYBRID = { ...PETROL_CAR, fuelType: "hybrid" };

const carry = (legs, vehicle = PETROL_CAR) => {
  const car = learnCar({ vehicle });
  const fitted = fitCurve(measureLegs(legs, vehicle).lessons, car);
  return { ...carryCurve(fitted, car), bins: fitted.curve.bins };
};
const widthOf = ({ range: [low, high] }) => high - low;
const classAt = (kmh, vehicle) => carry([], vehicle).at(kmh).lPer100;
const timesClass = (factorOf, speeds, vehicle) =>
  speeds.map((kmh) => ({ kmh, lPer100: factorOf(kmh) * classAt(kmh, vehicle) }));

test("with no bins it is the model: 1.47 L/h and 0.29 L/kWh against 160 N and the air", () => {
  const { at, saving, reachKmh } = carry([], { ...PETROL_CAR, displacementL: 2 });
  expect(at(110)).toMatchObject({ kmh: 110, lPer100: expect.closeTo(6.45, 1), isMeasured: false });
  expect(saving(110, 130)).toMatchObject({ lPer100: expect.closeTo(1.3, 1) });
  expect(reachKmh).toEqual([48, 161]);
});

test("it passes through each bin with that bin's band, and leaves the last without a step", () => {
  const { at, bins } = carry(legsOf({ 35: 7, 55: 5.9, 65: 5.2, 95: 6.4 }));
  for (const { kmh, lPer100, low, high } of bins) {
    const band = [low, high].map((value) => expect.closeTo(value, 1));
    expect(at(kmh)).toEqual({ kmh, lPer100: expect.closeTo(lPer100, 6), range: band, isMeasured: true });
    for (const near of [kmh - 0.1, kmh + 0.1]) expect(at(near).lPer100).toBeCloseTo(lPer100, 1);
  }
});

test("a speed is measured at a bin and between neighbours, but not across a hole or beyond the ends", () => {
  const { at, reachKmh } = carry(legsOf({ 35: 7, 52: 5.9, 68: 5.2, 99: 6.4 }));
  expect(range(45, 111, 5).filter((kmh) => at(kmh).isMeasured)).toEqual([50, 55, 60, 65, 70, 100]);
  expect(reachKmh).toEqual([35, 161]);
});

test("a car that is thirstier than its model at every bin stays so beyond them, in a band that widens", () => {
  const { at } = carry(timesClass(() => 1.3, [45, 55, 65, 75]));
  expectWithin(at(120).lPer100 / classAt(120), 1.18, 1.33);
  const shares = [75, 100, 130, 160].map((kmh) => widthOf(at(kmh)) / at(kmh).lPer100);
  for (const [nearer, further] of pairs(shares)) expect(further).toBeGreaterThan(nearer);
});

test("a saving's range is far narrower than its two ends' ranges suggest, and closes as they meet", () => {
  const { at, saving } = carry([]);
  expect(widthOf(saving(110, 130))).toBeLessThan(widthOf(at(130)) / 2);
  expect(saving(110, 130).range[0]).toBeGreaterThan(0.5);
  expect(widthOf(saving(130, 130))).toBeCloseTo(0, 6);
});

test("a hybrid's electric bins price no speed, and its charging in town is not carried to the motorway", () => {
  const onEngine = timesClass((kmh) => 1 + 25 / kmh, [65, 75], HYBRID);
  const { at, bins } = carry([{ kmh: 55, lPer100: 0, rpm: 0 }, ...onEngine], HYBRID);
  expect(bins[0]).toMatchObject({ electric: true, lPer100: 0 });
  expect(at(55).isMeasured).toBe(false);
  expect(at(55).lPer100).toBeGreaterThan(classAt(55, HYBRID));
  expectWithin(at(130).lPer100 / classAt(130, HYBRID), 1, 1.2);
});

test("a hybrid's band reaches down to what was burnt, as its bins' do", () => {
  const legs = [...legsOf({ 65: 4.4, 85: 4.8 }), { kmh: 65, lPer100: 0, rpm: 0, seconds: 70 }];
  const { at, bins } = carry(legs, HYBRID);
  expect(bins[0].low).toBeLessThan(2.6);
  expect(at(65).range[0]).toBeCloseTo(bins[0].low, 1);
});

test.each(range(1, 4))("whatever the bins, faster costs more beyond them (seed %d)", (seed) => {
  const { between, normal, pick } = createDice(seed);
  for (let n = 0; n < 20; n++) {
    const vehicle = { fuelType: pick(["petrol", "diesel", "hybrid"]), massClass: pick(["small", "large"]) };
    const speeds = range(20, between(40, 140), 10).map((fromKmh) => fromKmh + between(0, 9.9));
    const size = between(0.75, 1.4);
    const legs = timesClass(() => size * (1 + 0.06 * normal()), speeds, vehicle);
    const { at } = carry(legs, vehicle);
    const beyond = range(Math.max(90, speeds.at(-1)), 161, 5).map(at);
    for (const [slower, faster] of pairs(beyond)) expect(faster.lPer100).toBeGreaterThan(slower.lPer100);
    for (const { lPer100, range: band } of range(48, 161, 8).map(at)) expectWithin(lPer100, ...band);
  }
});
