import { FUEL_TYPES, litresPerFamilyLitre } from "../../constants/vehicles.js";

import { GRAVITY_MS2, ROTATING_MASS } from "../../constants/physics.js";

/** Medians of the US EPA's 2022 test car list, load included. Road load is rollingN + dragN × (m/s)². */
const BODIES = {
  small: { massKg: 1474, rollingN: 124, dragN: 0.42, typicalL: 1.8 },
  medium: { massKg: 1701, rollingN: 160, dragN: 0.508, typicalL: 2 },
  large: { massKg: 2155, rollingN: 195, dragN: 0.645, typicalL: 3 },
};

const IDLE_LH_PER_LITRE = 0.31;

const ENGINES = {
  petrol: (litres) => ({ baseLh: 0.43 + 0.31 * litres, litresPerKwh: 0.29 }),
  diesel: (litres) => ({ baseLh: 0.32 * litres, litresPerKwh: 0.25 }),
  hybrid: () => ({ baseLh: 0.18, litresPerKwh: 0.32, regainedPerKwh: 0.15, roadLoad: 0.88, idleLh: 0 }),
};

/**
 * A typical car of the vehicle's kind. Its fuel is linear in the power at the wheels, so it is better
 * at differences than at totals, and gentler acceleration alone saves nothing in it.
 */
export const createFuelModel = ({ fuelType, massClass, displacementL }) => {
  const { massKg, rollingN, dragN, typicalL } = BODIES[massClass];
  const litres = displacementL ?? typicalL;
  const fuel = FUEL_TYPES[fuelType];
  const { regainedPerKwh = 0, roadLoad = 1, ...engine } = ENGINES[fuel.family](litres);
  const [baseLh, litresPerKwh, idleLh] = [
    engine.baseLh,
    engine.litresPerKwh,
    engine.idleLh ?? IDLE_LH_PER_LITRE * litres,
  ].map((amount) => amount * litresPerFamilyLitre(fuel));

  return {
    massKg,
    litresPerKwh,
    idleLh,
    /** Power at the wheels on a level road; below 0, the brakes or the engine hold the car back. */
    levelKw: (speedMs, accelMs2) =>
      ((ROTATING_MASS * massKg * accelMs2 + roadLoad * (rollingN + dragN * speedMs * speedMs)) * speedMs) /
      1000,
    slopeKw: (speedMs, gradePct) => (massKg * GRAVITY_MS2 * gradePct * speedMs) / 100_000,
    movingLh: (kw) => baseLh + kw * (kw > 0 ? litresPerKwh : regainedPerKwh),
    /** The fuel that had made the power now being braked away, less what a hybrid wins back. */
    brakedLh: (kw) => (kw < 0 ? -kw * (litresPerKwh - regainedPerKwh) : 0),
  };
};
