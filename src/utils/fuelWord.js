/** A car can tell diesel from the rest. One that says petrol may well run on E85 or LPG. */
export const areFuelsAtOdds = (a, b) => (a === "diesel") !== (b === "diesel");

/** Whether the fuel that a car names, if any, goes against its vehicle's, and the driver has yet to answer that. */
export const contradicts = (said, vehicle) =>
  Boolean(said) && said !== vehicle.saidFuelType && areFuelsAtOdds(said, vehicle.fuelType);
