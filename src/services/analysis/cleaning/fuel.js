import { FUEL_SOURCES, RICHEST_DIESEL_LAMBDA, airToFuelLh, instantFuelRateLh } from "../fuelRate.js";
import { MAX_BRIDGE_S, SECONDS_PER_HOUR } from "../motion.js";
import { bridge, roundTo, sumOver, unknowns } from "../series.js";

const SHORTEST_FUEL_S = 30;
/** Unscaled sensors stop just short of 2, which a diesel passes whenever it is not pulling hard. */
const isSaturated = (lambda) => lambda > 1.98 && lambda <= 2;

/** For the trip's lambda to be used, `share` of its readings must pass. A mis-scaled one looks right now and then. */
const SPARK_LAMBDA = { share: 0.5, passes: (lambda) => lambda > 0.9 && lambda < 1.1 };
const DIESEL_LAMBDA = {
  share: 0.8,
  passes: (lambda) => lambda > RICHEST_DIESEL_LAMBDA + 0.05 && !isSaturated(lambda),
};

const isLambdaPlausible = ({ lambda, rpm }, { fuelType }) => {
  const { share, passes } = fuelType === "diesel" ? DIESEL_LAMBDA : SPARK_LAMBDA;
  let readings = 0;
  let passed = 0;
  for (let t = 0; t < lambda.length; t++) {
    if (lambda[t] === null || rpm[t] === 0) continue;
    readings++;
    if (passes(lambda[t])) passed++;
  }
  return readings > 0 && passed >= share * readings;
};

const hasReadings = (values) => values.some((value) => value !== null);
const isAboveZero = (value) => value > 0;

/** A sensor that reads 0 throughout is dead, unless a hybrid's engine never started. */
const isAlive = (values, rpm, { fuelType }) =>
  values.some(isAboveZero) ||
  (fuelType === "hybrid" && hasReadings(values) && hasReadings(rpm) && !rpm.some(isAboveZero));

const whyMissing = (names, engine, { fuelType, displacementL }) => {
  const hasPressure = names.includes("pressure") && hasReadings(engine.rpm);
  if (fuelType === "diesel" && names.includes("airflow")) return "needsLambda";
  return hasPressure && !displacementL && fuelType !== "diesel" ? "needsDisplacement" : "noSource";
};

/** What the air would have burnt at the exact mix: more than any diesel really did. */
const ceilingL = ({ mafGs, rpm }) => {
  const airG = sumOver(mafGs.map((gs, t) => (rpm[t] === 0 ? 0 : gs)));
  return roundTo(airToFuelLh(airG, "diesel") / SECONDS_PER_HOUR, 1000);
};

/** L/h for each second and the report's account of where it came from. Whether fuel is known is decided here, once. */
export const measureFuel = (engine, { speedKmh }, vehicle) => {
  const { length } = speedKmh;
  const sources = FUEL_SOURCES.filter(({ field }) => isAlive(engine[field], engine.rpm, vehicle));
  const lambda = isLambdaPlausible(engine, vehicle) ? engine.lambda : unknowns(length);
  const { rpm, fuelRateLh, mafGs, mapKpa, intakeC, fuelStatus, engineLoadPct } = engine;
  const rates = unknowns(length);
  const secondsBySource = sources.map(() => 0);

  for (let t = 0; t < length && sources.length; t++) {
    const values = {
      wheelSpeedKmh: speedKmh[t],
      rpm: rpm[t],
      fuelRateLh: fuelRateLh[t],
      mafGs: mafGs[t],
      mapKpa: mapKpa[t],
      intakeC: intakeC[t],
      lambda: lambda[t],
      fuelStatus: fuelStatus[t],
      engineLoadPct: engineLoadPct[t],
    };
    rates[t] = instantFuelRateLh(values, vehicle, sources);
    if (rates[t] === null) continue;
    let used = 0;
    while (values[sources[used].field] === null) used++;
    secondsBySource[used]++;
  }

  if (sumOver(secondsBySource) >= SHORTEST_FUEL_S) {
    const source = sources[secondsBySource.indexOf(Math.max(...secondsBySource))].name;
    return {
      fuelRateLh: bridge(rates, MAX_BRIDGE_S),
      fuel: { source, missing: null, rejected: [], ceilingL: null, ethanolPct: null },
    };
  }
  const names = sources.map(({ name }) => name);
  const missing = engine.answered.includes(1) ? whyMissing(names, engine, vehicle) : "phone";
  return {
    fuelRateLh: unknowns(length),
    fuel: {
      source: null,
      missing,
      rejected: [],
      ethanolPct: null,
      ceilingL: missing === "needsLambda" ? ceilingL(engine) : null,
    },
  };
};
