// A car keeps its recent trips, and a journey's year is counted from them.
export const JOURNEYS_OF_A_YEAR = `
  CREATE TRIGGER carsFollow_journeys AFTER UPDATE OF journeyId, utcOffsetMin ON trips BEGIN
    DELETE FROM carStamps WHERE vehicleId = new.vehicleId AND kind = 'car';
  END`;
