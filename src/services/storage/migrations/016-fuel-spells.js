// The lessons' totals keep the litres of each fuel apart.
export const FUEL_SPELLS = `
  DELETE FROM lessonTotals;
  CREATE INDEX tripsByFuel ON trips (vehicleId, fuelType, startedAt) WHERE state = 'complete' AND NOT fuelInDoubt`;
