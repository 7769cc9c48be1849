import { FUEL_TYPES, litresPerFamilyLitre } from "../../constants/vehicles.js";
import { REFERENCE_BODY, TERM_NAMES } from "./terms.js";

/** Medians of the US EPA's 2022 test car list, load included. */
const BODIES = {
  small: { massKg: 1474, rollingN: 124, dragN: 0.42, typicalL: 1.8 },
  medium: { ...REFERENCE_BODY, typicalL: 2 },
  large: { massKg: 2155, rollingN: 195, dragN: 0.645, typicalL: 3 },
};

const IDLE_LH_PER_LITRE = 0.31;

/**
 * What `scripts/modelAccuracy.js` holds against real drives. A petrol engine's own `losses` are this many times those
 * on a test bench. Cars stray from their class by `spread`: in those losses, in what work costs, and in each term.
 * A spread of 0.3 gains under a tenth of a point and widens the ranges. Two real diesels needed no such losses.
 */
export const PRIOR = { losses: 1.4, spread: 0.2 };
/** A hybrid's losses are in what its work costs, since its engine runs only for that. This levels three real ones' totals. */
const HYBRID_WORK = 1.2;

/**
 * On a test bench, L/h = baseLh + litresPerKwh × kW on the move. `runningShare` is how much of its standing the engine
 * runs.
 */
const ENGINES = {
  petrol: (litres) => ({ baseLh: 0.43 + 0.31 * litres, litresPerKwh: 0.29 }),
  diesel: (litres) => ({ baseLh: 0.32 * litres, litresPerKwh: 0.25 }),
  hybrid: () => ({ baseLh: 0.18, litresPerKwh: 0.32, regainedPerKwh: 0.15, roadLoad: 0.88, runningShare: 0 }),
};

/** An engine's friction is half as high again at 30 °C, which is a `coldness` of 0.5. */
const COLD_LH_PER_LITRE = 0.6;
/** About one trip in three starts at the air's temperature, and the rest warm. */
const TYPICAL_START_COLDNESS = 0.2;

/** A typical car of the vehicle's fuel, mass class and engine size, in litres of its own fuel. */
export const classCar = ({ fuelType, massClass, displacementL }, prior = PRIOR) => {
  const fuel = FUEL_TYPES[fuelType];
  const body = BODIES[massClass];
  const litres = displacementL ?? body.typicalL;
  const {
    baseLh,
    litresPerKwh,
    regainedPerKwh = 0,
    roadLoad = 1,
    runningShare = 1,
  } = ENGINES[fuel.family](litres);
  const work = fuel.family === "hybrid" ? HYBRID_WORK : 1;
  const perKwh = (part) => (work * litresPerKwh * body[part]) / REFERENCE_BODY[part];
  const own = litresPerFamilyLitre(fuel);
  const losses = fuel.family === "petrol" ? prior.losses : 1;
  const rates = {
    idling: losses * IDLE_LH_PER_LITRE * litres,
    pulling: losses * baseLh,
    rolling: roadLoad * perKwh("rollingN"),
    drag: roadLoad * perKwh("dragN"),
    speeding: perKwh("massKg"),
    slope: perKwh("massKg"),
    coasting: losses * baseLh,
    braking: (-work * regainedPerKwh * body.massKg) / REFERENCE_BODY.massKg,
    cold: COLD_LH_PER_LITRE * litres,
  };
  rates.standing = rates.idling * runningShare;
  rates.starting = rates.cold * TYPICAL_START_COLDNESS;
  return {
    prior,
    family: fuel.family,
    massKg: body.massKg,
    benchIdleLh: own * IDLE_LH_PER_LITRE * litres,
    litresPerKwh: own * litresPerKwh,
    coefficients: TERM_NAMES.map((name) => own * (rates[name] ?? 0)),
  };
};
