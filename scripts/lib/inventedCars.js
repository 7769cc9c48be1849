// Cars whose true fuel is known, to hold the estimates against. They share nothing with the estimators:
// they change gear, their efficiency varies with load, and each trip has its own wind, load and hills.
import { range } from "d3-array";
import { randomLcg, randomNormal, randomUniform } from "d3-random";
import { movedBy } from "../../src/utils/geo.js";

const KWH_PER_LITRE = 8.9;
const ROADS = [
  [30, 40, 50, 60],
  [50, 70, 80, 90, 100],
  [80, 100, 110, 120, 130],
];

export const createDice = (seed) => {
  const source = randomLcg(Math.imul(seed, 0x9e3779b1) >>> 0);
  const between = (low, high) => randomUniform.source(source)(low, high)();
  const normal = randomNormal.source(source)();
  return {
    between,
    normal,
    pick: (options) => options[Math.floor(between(0, options.length))],
    /** A value that strays by `spread` around 0, and forgets itself over `memory` of whatever `step` counts. */
    wander: (spread, memory) => {
      let value = spread * normal();
      return (step = 1) => {
        const kept = Math.exp(-step / memory);
        return (value = kept * value + spread * Math.sqrt(1 - kept * kept) * normal());
      };
    },
  };
};

export const inventCar = ({ between, pick }) => {
  const massKg = between(1100, 2200);
  const litres = (massKg / 1000) * between(0.9, 1.5);
  const [dragN, rolling, shiftRpm] = [between(0.33, 0.62), between(0.008, 0.012), between(1300, 1800)];
  const [topRpmPerKmh, gearStep] = [between(19, 29), between(1.22, 1.38)];
  const gears = range(6).map((below) => topRpmPerKmh * gearStep ** below);

  const run = (
    kmh,
    {
      accel = 0,
      grade = 0,
      windMs = 0,
      loadKg = 0,
      extraKw = 0.8,
      coolantC = 90,
      gearsDown = 0,
      heldRpm,
    } = {},
  ) => {
    const ms = kmh / 3.6;
    const forceN = (massKg + loadKg) * (1.05 * accel + 9.81 * (grade + rolling)) + dragN * (ms + windMs) ** 2;
    const kw = (forceN * ms) / 900 + extraKw;
    const fullKw = (rpm) => (litres * rpm) / 110;
    const gear = gears.find((ratio) => kmh * ratio >= shiftRpm && kw < 0.8 * fullKw(kmh * ratio)) ?? gears[5];
    const rpm = heldRpm ?? Math.max(800, kmh * gear * gearStep ** gearsDown);
    const load = Math.max(0, kw) / fullKw(rpm);
    const lossKw = (litres * rpm * (0.8 + rpm / 8000 + 0.6 * (1 - load))) / 1200;
    const burntKw = kw + lossKw * (1 + 0.9 * Math.exp((20 - coolantC) / 25));
    const efficiency = 0.39 - 0.12 * (load - 0.6) ** 2;
    return { rpm, fuelRateLh: kw < -0.5 * lossKw ? 0 : Math.max(0.3, burntKw / efficiency / KWH_PER_LITRE) };
  };

  return {
    run,
    vehicle: { fuelType: "petrol", massClass: pick(["small", "medium", "large"]), displacementL: null },
    hilliness: between(0.004, 0.025),
    hasHeight: between(0, 1) < 0.75,
    lagS: pick([0, 1, 2, 3]),
    lPer100At: (kmh) => (100 * run(kmh).fuelRateLh) / kmh,
  };
};

/** `gearsDown` is how many gears below the best one the driver stays. */
export const driveOnce = (car, { between, normal, pick, wander }, gearsDown = 0) => {
  const [slope, gust, foot, heightError] = [
    wander(car.hilliness, 500),
    wander(1, 60),
    wander(2, 20),
    wander(3, 90),
  ];
  const day = { loadKg: between(-60, 60), extraKw: between(0.3, 1.3) };
  const [windMs, startC] = [1.5 * normal(), pick([5, 20, 85])];
  const rates = [];
  let [kmh, metres, heightM, target, road] = [0, 0, 200, 0, null];
  return range(Math.round(between(900, 1800))).map((t) => {
    if (t % 400 === 0) road = pick(ROADS);
    if (t === 0 || between(0, 1) < 1 / 70) target = pick(road) + between(-3, 6);
    const gainKmh = Math.max(-4, Math.min(3, (target + foot() - kmh) / 6));
    const grade = slope(kmh / 3.6);
    const coolantC = 90 - (90 - startC) * Math.exp(-t / 250);
    const { rpm, fuelRateLh } = car.run(kmh + gainKmh / 2, {
      ...day,
      gearsDown,
      accel: gainKmh / 3.6,
      grade,
      windMs: windMs + gust(),
      coolantC,
    });
    rates.push(fuelRateLh);
    kmh += gainKmh;
    metres += kmh / 3.6;
    heightM += (grade * kmh) / 3.6;
    return {
      t,
      fixOffsetS: 0,
      ...movedBy({ lat: 48, lon: 9 }, metres, 0),
      altM: car.hasHeight ? heightM + heightError() : null,
      gpsSpeedKmh: Math.abs(kmh + 0.5 * normal()),
      accuracyM: 5,
      wheelSpeedKmh: Math.round(kmh),
      rpm: Math.round(rpm),
      coolantC: t % 5 ? null : Math.round(coolantC),
      fuelRateLh: Math.round(20 * rates[Math.max(0, t - car.lagS)] * (1 + 0.03 * normal())) / 20,
    };
  });
};
