import { areFuelsAtOdds, contradicts } from "../../utils/fuelWord.js";
import { TRIP_KEY, pick, updateRow } from "./sql.js";
import { CAR_DETAILS, reviseTrips } from "./tripRows.js";

// A car that names another fuel than its vehicle's may be another car. That trip takes the car's word as its
// `fuelType` and is marked `fuelInDoubt`, which keeps it out of all that is learned of the vehicle.

const readVehicle = (db, id) =>
  db.getFirstAsync(`SELECT id, saidFuelType, ${CAR_DETAILS} FROM vehicles WHERE id = ?`, [id]);

/** The car named its fuel during this trip. */
export const noteFuelWord = async (db, tripId, said) => {
  const trip = await db.getFirstAsync(`SELECT key, vehicleId, fuelType FROM trips WHERE key = ${TRIP_KEY}`, [
    tripId,
  ]);
  const vehicle = await readVehicle(db, trip.vehicleId);
  if (contradicts(said, vehicle) && said !== trip.fuelType)
    await reviseTrips(db, { fuelType: said, fuelInDoubt: true }, "key = ?", [trip.key]);
  // A car that agrees is not one that names its fuel wrongly, so what the driver overruled was another's word.
  if (vehicle.saidFuelType && !areFuelsAtOdds(said, vehicle.fuelType))
    await updateRow(db, "vehicles", vehicle.id, { saidFuelType: null });
};

/** Ends the doubt of each trip whose word the vehicle agrees with or overrules. It takes the vehicle's details. */
export const settleFuelDoubts = async (db, vehicleId) => {
  const vehicle = await readVehicle(db, vehicleId);
  const sql = "SELECT key, fuelType FROM trips WHERE fuelInDoubt AND vehicleId = ?";
  for (const { key, fuelType } of await db.getAllAsync(sql, [vehicleId])) {
    if (!contradicts(fuelType, vehicle))
      await reviseTrips(db, { ...pick(vehicle, CAR_DETAILS), fuelInDoubt: false }, "key = ?", [key]);
  }
};
