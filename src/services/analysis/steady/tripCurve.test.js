import { mean } from "d3-array";
import * as fc from "fast-check";
import { createDice, driveOnce, inventCar } from "../../../../scripts/lib/inventedCars.js";
import { measureKnownCars } from "../../../../scripts/lib/knownCars.js";
import { legsOf, measureLegs } from "../../../../test/steadySeries.js";
import { toColumns } from "../../shapes/channels.js";
import { analyseTrip } from "../analyseTrip.js";
import { BAND_CONFIDENCE } from "./steadyRules.js";
import { measureSteady } from "./tripCurve.js";

const PETROL = { fuelType: "petrol", massClass: "medium" };
const HYBRID = { fuelType: "hybrid", massClass: "small" };
const LEVEL = { 55: 5.2, 75: 5, 95: 5.8 };

const curveOf = (legs, vehicle = PETROL) => measureLegs(legs, vehicle).curve;
const expectFigures = ({ bins }, lPer100ByKmh, share = 0.03) => {
  expect(bins.map((bin) => Math.round(bin.kmh))).toEqual(Object.keys(lPer100ByKmh).map(Number));
  for (const { kmh, lPer100 } of bins)
    expect(Math.abs(lPer100 / lPer100ByKmh[Math.round(kmh)] - 1)).toBeLessThan(share);
};

test("clean, level, constant speeds give what plain binning gives, whatever the curve's shape", () => {
  const leg = fc.record({
    offset: fc.integer({ min: 0, max: 9 }),
    tenths: fc.integer({ min: 35, max: 120 }),
    seconds: fc.integer({ min: 30, max: 400 }),
  });
  fc.assert(
    fc.property(fc.array(leg, { minLength: 3, maxLength: 9 }), (parts) => {
      const legs = parts.map(({ offset, tenths, seconds }, i) => ({
        kmh: 20 + 10 * i + offset,
        lPer100: tenths / 10,
        seconds,
      }));
      expectFigures(curveOf(legs), Object.fromEntries(legs.map(({ kmh, lPer100 }) => [kmh, lPer100])));
    }),
    { seed: 5, numRuns: 60 },
  );
});

test("the lowest bin wins, and an answer at either end says so", () => {
  expect(curveOf(legsOf(LEVEL))).toMatchObject({ bestKmh: 75, tie: null, edge: null, missingS: 0 });
  expect(curveOf(legsOf({ 55: 6, 75: 6.4, 95: 5.6 }))).toMatchObject({ bestKmh: 95, edge: "fastest" });
  expect(curveOf(legsOf({ 55: 4, 75: 5, 95: 6 }))).toMatchObject({ bestKmh: 55, edge: "slowest" });
});

test("a bin is priced at the speed that was driven in it, not at its middle", () => {
  const { bins } = curveOf([...legsOf(LEVEL), ...legsOf({ 100: 6.1, 103: 6.3 })]);
  expect(bins[3].kmh).toBeCloseTo(101.5, 0);
  expect(bins[3].lPer100).toBeCloseTo(6.2, 1);
});

test("a thin, noisy bin leans on what the rest of the trip taught of the car", async () => {
  const dice = createDice(7);
  const errors = { taught: [], untaught: [] };
  for (let n = 0; n < 25; n++) {
    const car = inventCar(dice);
    const { series, lessons } = await analyseTrip({
      samples: toColumns(driveOnce(car, dice)),
      vehicle: car.vehicle,
    });
    for (const [name, taught] of Object.entries({ taught: lessons, untaught: {} })) {
      const { bins } = measureSteady(series, car.vehicle, { taught, source: "engine" }).curve;
      const thin = bins.filter(({ seconds }) => seconds < 90);
      errors[name].push(...thin.map(({ kmh, lPer100 }) => Math.abs(lPer100 / car.lPer100At(kmh) - 1)));
    }
  }
  expect(mean(errors.taught)).toBeLessThan(mean(errors.untaught));
});

test("speeds that use the same fuel are named as a range", () => {
  expect(curveOf(legsOf({ 45: 6, 55: 5, 65: 5.02, 95: 6 })).tie).toEqual({ fromKmh: 55, toKmh: 65 });
});

test("it takes three bins of 30 s from 20 km/h up, and says what is missing", () => {
  const two = legsOf({ 55: 5, 75: 5 });
  expect(curveOf([...two, { kmh: 95, lPer100: 6, seconds: 29 }, { kmh: 15, lPer100: 9 }])).toMatchObject({
    bestKmh: null,
    missingS: 1,
    thinBins: [{ fromKmh: 90, seconds: 29 }],
  });
  expect(curveOf([...two, { kmh: 95, lPer100: 6, seconds: 30 }]).bestKmh).not.toBeNull();
});

test.each([
  ["a very cold engine", { coolantC: 10, lPer100: 12 }],
  ["coasting with the fuel cut", { lPer100: 0 }],
  ["seconds that are not cruising", { phase: "decel", lPer100: 12 }],
  ["seconds after the adapter was lost", { fuelRateLh: null, rpm: null }],
])("%s is left out", (_, leg) => {
  const curve = curveOf([...legsOf(LEVEL), { kmh: 75, ...leg }]);
  expectFigures(curve, LEVEL, 0.005);
  expect(curve.bins[1].seconds).toBe(90);
});

test("a hill is taken out by this car's own cost of climbing, even under the wrong mass class", () => {
  // A 1,100 kg car at 0.3 L/kWh, which meets a long rise only at its best speed.
  const onHills = ({ kmh, lPer100 }) => {
    const gradePct = (t) => (kmh === 75 ? 1.2 : 0) + 1.5 * Math.sin(t / 9);
    const fuelRateLh = (t) => (kmh * lPer100) / 100 + (0.3 * 1100 * 9.81 * gradePct(t) * kmh) / 360_000;
    return { kmh, seconds: 900, gradePct, fuelRateLh };
  };
  const curve = curveOf(legsOf(LEVEL).map(onHills), { ...PETROL, massClass: "large" });
  expectFigures(curve, LEVEL);
  expect(curve.bestKmh).toBe(75);
});

test.each([0, 3])("creeping speed is taken out, in whole km/h and with fuel readings %i s late", (lagS) => {
  const creeping = ({ kmh, lPer100 }) => {
    // It gains 8 km/h in each 40 s of cruising, and loses them in 8 s that are not cruising.
    const at = (t) => (t % 48 < 40 ? kmh - 4 + (t % 48) / 5 : kmh + 44 - (t % 48));
    const rateAt = (t) =>
      Math.max(0, (at(t) * lPer100) / 100 + (0.5 * (at(t + 1) - at(t)) * at(t)) / 3.6 ** 2);
    const phase = (t) => (t % 48 > 4 && t % 48 < 38 ? "cruise" : "decel");
    return {
      kmh,
      seconds: 480,
      phase,
      speedKmh: (t) => Math.round(at(t)),
      fuelRateLh: (t) => rateAt(t + 48 - lagS),
    };
  };
  expectFigures(curveOf(legsOf(LEVEL).map(creeping)), LEVEL);
});

test("a half-warm engine is corrected for", () => {
  const coolantC = (t) => 35 + t / 4;
  const fuelRateLh = (t) => 2.86 + 0.012 * Math.max(0, 80 - coolantC(t));
  expectFigures(curveOf([{ kmh: 55, seconds: 150, coolantC, fuelRateLh }, ...legsOf(LEVEL).slice(1)]), LEVEL);
});

test("a bin that a hybrid drove mostly on its battery is shown, and never wins", () => {
  const curve = curveOf(
    [...legsOf({ 35: 0, 45: 0 }, { rpm: 0 }), { kmh: 45, lPer100: 4, seconds: 30 }, ...legsOf(LEVEL)],
    HYBRID,
  );
  expect(curve.bins.slice(0, 2)).toMatchObject([
    { electric: true, lPer100: 0, seconds: 90 },
    { electric: true, lPer100: 1, seconds: 120 },
  ]);
  expect(curve.bestKmh).toBe(75);
});

test("help from the battery in under half of a bin does not make it the best", () => {
  const curve = curveOf(
    [...legsOf({ 55: 4.6, 75: 3.9, 95: 4.6 }), { kmh: 55, lPer100: 0, rpm: 0, seconds: 60 }],
    HYBRID,
  );
  expect(curve.bestKmh).toBe(75);
  expect(curve.bins[0].low).toBeLessThanOrEqual(4.6 * 0.6);
});

test("a hybrid needs two speeds on the engine to have a best one", () => {
  expect(curveOf([...legsOf({ 35: 0, 45: 0 }, { rpm: 0 }), { kmh: 75, lPer100: 4 }], HYBRID)).toMatchObject({
    bestKmh: null,
    missingS: 0,
  });
});

test("a trip without fuel readings has no sums and no curve", () => {
  expect(measureLegs(legsOf(LEVEL, { fuelRateLh: null }))).toEqual({
    lessons: {},
    curve: expect.objectContaining({ bestKmh: null, bins: [] }),
  });
});

test("any series gives finite sums, and a band around a finite figure", () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const leg = fc.record({
    kmh: number(0, 300),
    fuelRateLh: fc.option(number(0, 90)),
    gradePct: fc.option(number(-25, 25)),
    coolantC: fc.option(number(-40, 130)),
    rpm: fc.option(number(0, 7000)),
    seconds: fc.integer({ min: 1, max: 70 }),
  });
  fc.assert(
    fc.property(fc.array(leg, { maxLength: 14 }), fc.constantFrom(PETROL, HYBRID), (legs, vehicle) => {
      const { lessons, curve } = measureLegs(legs, vehicle);
      expect(Object.values(lessons).flat().every(Number.isFinite)).toBe(true);
      for (const { fromKmh, kmh, electric, lPer100, low, high } of curve.bins) {
        expect(Math.floor(kmh / 10) * 10).toBe(fromKmh);
        expect(Number.isFinite(lPer100) && (electric || (low <= lPer100 && lPer100 <= high))).toBe(true);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

test("on geared cars with a known curve, the band holds the truth about as often as it claims", async () => {
  const { trips, cars } = await measureKnownCars(
    Array.from({ length: 30 }, (_, i) => 500 + i),
    4,
  );
  for (const { bandHolds, rangeHoldsBest } of [trips, cars]) {
    expect(Math.abs(bandHolds - BAND_CONFIDENCE)).toBeLessThan(0.07);
    expect(rangeHoldsBest).toBeGreaterThan(0.85);
  }
  expect(cars.bandHalfWidth).toBeLessThan(trips.bandHalfWidth);
  expect(cars.curveError).toBeLessThan(0.06);
});
