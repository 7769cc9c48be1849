// The index lets a repair keep the doubt of a trip whose own row is lost.
// Release 1.1.0 also kept a word that the vehicle agreed with.
export const FUEL_WORD = `
  ALTER TABLE trips ADD COLUMN fuelInDoubt INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX tripsInDoubt ON trips (vehicleId, fuelType, fuelInDoubt) WHERE fuelInDoubt;
  UPDATE vehicles SET saidFuelType = NULL WHERE (saidFuelType = 'diesel') = (fuelType = 'diesel')`;
