// Holds the car's model against invented cars, through the real analysis.
import { mean, range, sum } from "d3-array";
import { accountFor } from "../../src/services/analysis/accountFor.js";
import { analyseTrip } from "../../src/services/analysis/analyseTrip.js";
import { steadyRate } from "../../src/services/car/estimate.js";
import { learnCar } from "../../src/services/car/learnCar.js";
import { samplesFromDrive } from "../../src/services/simulation/driveSamples.js";
import { toColumns } from "../../src/services/shapes/channels.js";
import { DAY_MS, historyOf } from "../../test/series.js";
import { createDice, driveOnce, inventCar } from "./inventedCars.js";

const TAUGHT_TRIPS = 6;
const JUDGED_TRIPS = 6;
const TANKS = 3;
/** A tank is the taught trips this many times over. */
const ROUNDS = 4;
const STEADY_KMH = [50, 80, 110];

const driveBothWays = async (truth, dice) => {
  const samples = driveOnce(truth, dice);
  const fixes = samplesFromDrive(
    samples.map((sample) => ({ ...sample, tS: sample.t })),
    { phone: true },
  );
  const analyse = (rows) => analyseTrip({ samples: toColumns(rows), vehicle: truth.vehicle });
  const [adapter, phone] = [await analyse(samples), await analyse(fixes)];
  return { adapter, phone, km: adapter.figures.distanceKm, litres: adapter.figures.fuelUsedL };
};

const taughtByPump = (drives, vehicle, { normal }) => {
  const tank = Array(ROUNDS).fill(drives).flat();
  const levelsL = range(TANKS + 1).map(() => 0.5 * normal());
  const fillUps = levelsL.map((levelL, n) => ({
    id: `fill-up ${n}`,
    atMs: (n * tank.length + 0.5) * DAY_MS,
    litres: sum(tank, ({ litres }) => litres) + levelL - (levelsL[n - 1] ?? 0),
    odometerKm: n * sum(tank, ({ km }) => km),
    full: true,
    cost: null,
  }));
  const trips = Array(TANKS).fill(tank).flat();
  return historyOf(
    trips.map(({ phone }) => phone),
    { vehicle, fillUps },
  ).car;
};

const measureCar = async (seed) => {
  const dice = createDice(seed);
  const truth = inventCar(dice);
  const { vehicle } = truth;
  const drives = [];
  while (drives.length < TAUGHT_TRIPS + JUDGED_TRIPS) drives.push(await driveBothWays(truth, dice));
  const taught = drives.slice(0, TAUGHT_TRIPS);
  const cars = {
    class: learnCar({ vehicle }),
    adapter: historyOf(
      taught.map(({ adapter }) => adapter),
      { vehicle },
    ).car,
    pump: taughtByPump(taught, vehicle, dice),
  };
  return { truth, cars, judged: drives.slice(TAUGHT_TRIPS) };
};

/** For a car known by its `class`, by `adapter` trips and by the `pump`: how its phone-only trips come out, as shares. */
export const scoreEstimates = async (seeds) => {
  const results = [];
  for (const seed of seeds) results.push(await measureCar(seed));
  const score = (name) => {
    const trips = results.flatMap(({ cars, judged }) =>
      judged.map(({ phone, litres }) => ({ litres, ...accountFor(phone, cars[name]).fuel })),
    );
    const steadyErrors = results.flatMap(({ cars, truth }) =>
      STEADY_KMH.map((kmh) => (100 * steadyRate(cars[name], kmh).rateLh) / kmh / truth.lPer100At(kmh) - 1),
    );
    return {
      error: mean(trips, ({ totalL, litres }) => Math.abs(totalL / litres - 1)),
      rangeHolds: mean(trips, ({ rangeL: [low, high], litres }) => litres >= low && litres <= high),
      rangeHalfWidth: mean(trips, ({ rangeL: [low, high], totalL }) => (high - low) / 2 / totalL),
      steadyError: mean(steadyErrors, Math.abs),
    };
  };
  return { class: score("class"), adapter: score("adapter"), pump: score("pump") };
};
