/** What PID 51's codes mean for a vehicle. A diesel hybrid is neither of our kinds, so its word changes nothing. */
const FUEL_OF_CODE = { 1: "petrol", 4: "diesel", 17: "hybrid" };

/** The fuel type that the car names, or null. */
export const askFuelType = async (dialogue) =>
  FUEL_OF_CODE[(await dialogue.request("0151")).values?.[51]] ?? null;
