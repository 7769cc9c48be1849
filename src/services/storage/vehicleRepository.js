import { millisecondsInDay } from "date-fns/constants";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { parseJson } from "../../utils/json.js";
import { bulkOf } from "../car/fuels.js";
import { insertCarChange } from "./carChangeRepository.js";
import { settleFuelDoubts } from "./fuelDoubts.js";
import { requireIntact } from "./repair/damage.js";
import { insertRow, pick, updateRow } from "./sql.js";
import { CAR_DETAILS, reviseTrips } from "./tripRows.js";

const EDITABLE = [
  "name",
  ...CAR_DETAILS,
  "tankL",
  "pricePerL",
  "averageLPer100",
  "averageAtMs",
  "agreedFactor",
  "adapterId",
  "saidFuelType",
  "archived",
];

const SELECT = `
  SELECT id, ${EDITABLE}, earlierAverages, supportedPids, demo, createdAt,
    EXISTS (SELECT 1 FROM trips WHERE vehicleId = vehicles.id) AS hasTrips
  FROM vehicles`;

/** @returns {import("../shapes/vehicle.js").Vehicle | null} */
const fromRow = (row) => {
  if (!row) return null;
  requireIntact(row.fuelType);
  return {
    ...row,
    supportedPids: parseJson(row.supportedPids) ?? [],
    earlierAverages: parseJson(row.earlierAverages) ?? [],
    archived: Boolean(row.archived),
    demo: Boolean(row.demo),
    hasTrips: Boolean(row.hasTrips),
  };
};

export const vehicleToRow = (vehicle) => ({
  ...pick(vehicle, EDITABLE),
  ...(vehicle.earlierAverages && { earlierAverages: JSON.stringify(vehicle.earlierAverages) }),
  ...(vehicle.supportedPids && { supportedPids: JSON.stringify(vehicle.supportedPids) }),
});

/** Those of the fields with these `names` that `changes` would alter. */
const changedOf = (names, vehicle, changes) =>
  names.filter((name) => changes[name] !== undefined && changes[name] !== vehicle[name]);

export const MAX_EARLIER_AVERAGES = 30;

const averagesSoFar = ({ earlierAverages, averageLPer100: lPer100, averageAtMs: atMs, createdAt }) =>
  lPer100 ? [...earlierAverages, { lPer100, atMs: atMs ?? createdAt }].slice(-MAX_EARLIER_AVERAGES) : [];

/** What else `changes` alter: the driver's answers lapse with what they were about, and a new average is dated. */
const followingFrom = (vehicle, changes, nowMs) => {
  const changesAny = (...names) => changedOf(names, vehicle, changes).length > 0;
  return {
    ...(changesAny("fuelType", "adapterId") && { saidFuelType: null }),
    ...(changesAny("averageLPer100", "adapterId") && { agreedFactor: null }),
    ...(changesAny("averageLPer100") && {
      averageAtMs: changes.averageLPer100 && nowMs,
      earlierAverages: changes.averageLPer100 ? averagesSoFar(vehicle) : [],
    }),
  };
};

const readVehicle = async (db, id) => fromRow(await db.getFirstAsync(`${SELECT} WHERE id = ?`, [id]));

export const insertVehicle = (db, vehicle) =>
  insertRow(db, "vehicles", { ...vehicleToRow(vehicle), ...pick(vehicle, ["id", "demo", "createdAt"]) });

/** Only the details that change are passed on, so a trip keeps any other that was once left uncorrected. */
const correctTripsOf = async (db, vehicle, changes) => {
  const changed = changedOf(CAR_DETAILS, vehicle, changes);
  if (changed.length)
    await reviseTrips(db, pick(changes, changed), "vehicleId = ? AND NOT fuelInDoubt", [vehicle.id]);
};

/** A switch to or from LPG or E85 is a change to the car. The driver may just have marked it. */
const markSwitchOfFuel = async (db, vehicle, { fuelType = vehicle.fuelType }, { id, atMs }) => {
  if (bulkOf(fuelType) === bulkOf(vehicle.fuelType)) return;
  const name = FUEL_TYPES[fuelType].label;
  const sql = "SELECT 1 FROM carChanges WHERE vehicleId = ? AND atMs > ?";
  if (!(await db.getFirstAsync(sql, [vehicle.id, atMs - millisecondsInDay])))
    await insertCarChange(db, { id, vehicleId: vehicle.id, atMs, name });
};

export const createVehicleRepository = (connection, { newId, now }) => ({
  /** Every vehicle, oldest first, archived and demo ones included. */
  list: () =>
    connection.run(async (db) => (await db.getAllAsync(`${SELECT} ORDER BY createdAt, rowid`)).map(fromRow)),

  get: (id) => connection.run((db) => readVehicle(db, id)),

  add: (vehicle) =>
    connection.change(async (db) => {
      const id = newId();
      const createdAt = now();
      await insertVehicle(db, {
        averageAtMs: vehicle.averageLPer100 ? createdAt : null,
        ...vehicle,
        id,
        createdAt,
      });
      return readVehicle(db, id);
    }),

  /**
   * A changed fuel, mass or engine size also corrects the vehicle's trips, unless `correctTrips` is false. A trip whose
   * fuel is in doubt is settled by a `fuelType` that agrees with it, or a `saidFuelType` that overrules it.
   */
  update: (id, changes, { correctTrips = true } = {}) =>
    connection.overwrite(async (db) => {
      const vehicle = await readVehicle(db, id);
      if (!vehicle) return;
      const atMs = now();
      if (correctTrips) await correctTripsOf(db, vehicle, changes);
      else await markSwitchOfFuel(db, vehicle, changes, { id: newId(), atMs });
      await updateRow(
        db,
        "vehicles",
        id,
        vehicleToRow({ ...followingFrom(vehicle, changes, atMs), ...changes }),
      );
      await settleFuelDoubts(db, id);
    }),

  /** Fails while the vehicle has trips. */
  remove: (id) => connection.overwrite((db) => db.runAsync("DELETE FROM vehicles WHERE id = ?", [id])),
});
