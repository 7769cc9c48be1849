/** Of the vehicles that are in use, the one that a start is for unless another is named. */
export const vehicleToDrive = (vehicles, lastVehicleId) =>
  vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];
