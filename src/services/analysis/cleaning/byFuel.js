import { FUEL_TYPES, countedDensityGPerL, litresPerFamilyLitre } from "../../../constants/vehicles.js";
import { SECONDS_PER_HOUR } from "../motion.js";
import { hasReadings } from "../series.js";

// What some readings mean depends on the vehicle's fuel, which can be corrected after they were stored.

/** One step of PID 9D, 0.02 g/s, in L/h of LPG. */
const LPG_STEP_LH = (0.02 * SECONDS_PER_HOUR) / FUEL_TYPES.lpg.densityGPerL;
/** Of any other rates, one in thirteen lies this near a step. */
const ON_STEPS = { withinLh: 0.0051, share: 1 / 3, leastCount: 20 };

/** Release 1.1.0 stored PID 9D's grams as litres of LPG, and only their steps tell them from litres of petrol. */
const isWeighedLpg = (ratesLh) => {
  const rates = [...new Set(ratesLh)].filter((lh) => lh > 0);
  const isOnStep = (lh) => Math.abs(lh - Math.round(lh / LPG_STEP_LH) * LPG_STEP_LH) <= ON_STEPS.withinLh;
  return (
    rates.length >= ON_STEPS.leastCount && rates.filter(isOnStep).length >= ON_STEPS.share * rates.length
  );
};

/** L/h = kg/h × 1000 / (g/L), where no litres were logged. */
const inLitres = (ratesLh, ratesKgH, densityGPerL) =>
  hasReadings(ratesKgH)
    ? ratesKgH.map((kgH, i) => ratesLh[i] ?? (kgH && (kgH * 1000) / densityGPerL))
    : ratesLh;

/** The samples with their rates in litres as the engine counts them, and with the lambda that suits the fuel. */
export const readByFuel = (samples, { fuelType }) => {
  const fuel = FUEL_TYPES[fuelType];
  const countedLh =
    fuel === FUEL_TYPES.lpg && isWeighedLpg(samples.fuelRateLh)
      ? samples.fuelRateLh.map((lh) => lh && lh / litresPerFamilyLitre(fuel))
      : samples.fuelRateLh;
  // As with an adapter: a diesel's commanded lambda says nothing about the air that it has to spare.
  const isCommanded = fuel.family !== "diesel" && hasReadings(samples.commandedLambda);
  return {
    ...samples,
    fuelRateLh: inLitres(countedLh, samples.fuelRateKgH, countedDensityGPerL(fuel)),
    otherAppFuelLh: inLitres(samples.otherAppFuelLh, samples.otherAppFuelKgH, fuel.densityGPerL),
    lambda: isCommanded ? samples.commandedLambda : samples.lambda,
  };
};
