/** The spec's constants for turning air into fuel. A hybrid burns petrol. */
const PETROL = { airFuelRatio: 14.7, densityGPerL: 740 };

export const FUEL_TYPES = {
  petrol: { label: "Petrol", ...PETROL },
  diesel: { label: "Diesel", airFuelRatio: 14.5, densityGPerL: 832 },
  hybrid: { label: "Hybrid", ...PETROL },
};

export const MASS_CLASSES = {
  small: { label: "Small", example: "city car, hatchback" },
  medium: { label: "Medium", example: "saloon, estate" },
  large: { label: "Large", example: "SUV, van, pickup" },
};

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 60;
export const DISPLACEMENT_RANGE_L = { min: 0.6, max: 8 };
export const TANK_RANGE_L = { min: 5, max: 300 };
