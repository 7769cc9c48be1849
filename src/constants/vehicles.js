/** The spec's constants for turning air into fuel. */
const PETROL = { family: "petrol", airFuelRatio: 14.7, densityGPerL: 740, megajoulesPerL: 32 };
const ETHANOL = { airFuelRatio: 9, densityGPerL: 789, megajoulesPerL: 21.2 };

/** Petrol with a share of ethanol by volume. A litre's mass, energy and air are each the sum of its parts'. */
export const ethanolBlend = (share) => {
  const mix = (of) => share * of(ETHANOL) + (1 - share) * of(PETROL);
  const densityGPerL = mix((fuel) => fuel.densityGPerL);
  return {
    family: "petrol",
    airFuelRatio: mix((fuel) => fuel.airFuelRatio * fuel.densityGPerL) / densityGPerL,
    densityGPerL,
    megajoulesPerL: mix((fuel) => fuel.megajoulesPerL),
  };
};

/** E85 is sold with 70 to 85% of ethanol, by the season. */
const E85_SHARE = 0.8;

/** `family` is the kind of car that burns the fuel: petrol, diesel or hybrid. It is all that an AI Report is told. */
export const FUEL_TYPES = {
  petrol: { label: "Petrol", ...PETROL },
  diesel: { label: "Diesel", family: "diesel", airFuelRatio: 14.5, densityGPerL: 832, megajoulesPerL: 35.8 },
  hybrid: { label: "Hybrid", ...PETROL, family: "hybrid" },
  e85: { label: "E85", ...ethanolBlend(E85_SHARE) },
  lpg: { label: "LPG", family: "petrol", airFuelRatio: 15.6, densityGPerL: 535, megajoulesPerL: 24.7 },
};

export const FUEL_FAMILIES = [...new Set(Object.values(FUEL_TYPES).map(({ family }) => family))];

/** How many litres of a fuel do the work of one litre of its family's own: 1 but for E85 and LPG. */
export const litresPerFamilyLitre = ({ family, megajoulesPerL }) =>
  FUEL_TYPES[family].megajoulesPerL / megajoulesPerL;

/** Turns the grams that an engine reports into litres. On LPG, its control unit goes on counting petrol. */
export const countedDensityGPerL = (fuel) => (fuel === FUEL_TYPES.lpg ? PETROL : fuel).densityGPerL;

export const MASS_CLASSES = {
  small: { label: "Small", example: "city car, hatchback" },
  medium: { label: "Medium", example: "saloon, estate" },
  large: { label: "Large", example: "SUV, van, pickup" },
};

/** The demo's car, a family saloon. */
export const SIMULATED_CAR = { massClass: "medium", displacementL: 2 };

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;
export const DISPLACEMENT_RANGE_L = { min: 0.6, max: 8 };
export const TANK_RANGE_L = { min: 5, max: 300 };
