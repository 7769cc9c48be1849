/** What PID 51's codes mean for a vehicle. A diesel hybrid is neither of our kinds, so its word changes nothing. */
const FUEL_OF_CODE = { 1: "petrol", 4: "diesel", 17: "hybrid" };

/** The fuel type that the car names, or null. */
export const askFuelType = async (dialogue) =>
  FUEL_OF_CODE[(await dialogue.request("0151")).values?.[51]] ?? null;

/**
 * The changes to a vehicle whose car names its fuel, or null. Between diesel and the rest, the car's word wins.
 * It is heeded once, so a driver who then changes the fuel back is not overruled again.
 */
export const heedFuelWord = (vehicle, saidFuelType) => {
  if (!saidFuelType || saidFuelType === vehicle.saidFuelType) return null;
  const isAtOdds = (saidFuelType === "diesel") !== (vehicle.fuelType === "diesel");
  return isAtOdds ? { saidFuelType, fuelType: saidFuelType } : null;
};
