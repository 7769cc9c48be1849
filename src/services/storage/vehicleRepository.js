import { insertRow, pick, updateRow } from "./sql.js";

const EDITABLE = ["name", "fuelType", "massClass", "displacementL", "tankL", "adapterId", "archived"];

const SELECT = `
  SELECT *, EXISTS (SELECT 1 FROM trips WHERE vehicleId = vehicles.id) AS hasTrips FROM vehicles`;

const fromRow = (row) =>
  row && {
    ...row,
    supportedPids: JSON.parse(row.supportedPids),
    archived: Boolean(row.archived),
    demo: Boolean(row.demo),
    hasTrips: Boolean(row.hasTrips),
  };

const toRow = (vehicle) => ({
  ...pick(vehicle, EDITABLE),
  ...(vehicle.supportedPids && { supportedPids: JSON.stringify(vehicle.supportedPids) }),
});

const readVehicle = async (db, id) => fromRow(await db.getFirstAsync(`${SELECT} WHERE id = ?`, [id]));

export const insertVehicle = (db, vehicle) =>
  insertRow(db, "vehicles", { ...toRow(vehicle), ...pick(vehicle, ["id", "demo", "createdAt"]) });

export const createVehicleRepository = (connection, { newId, now }) => ({
  /** Every vehicle, oldest first, archived and demo ones included. */
  list: () =>
    connection.run(async (db) => (await db.getAllAsync(`${SELECT} ORDER BY createdAt, rowid`)).map(fromRow)),

  get: (id) => connection.run((db) => readVehicle(db, id)),

  add: (vehicle) =>
    connection.change(async (db) => {
      const id = newId();
      await insertVehicle(db, { ...vehicle, id, createdAt: now() });
      return readVehicle(db, id);
    }),

  update: (id, changes) => connection.overwrite((db) => updateRow(db, "vehicles", id, toRow(changes))),

  /** Fails while the vehicle has trips. */
  remove: (id) => connection.erase((db) => db.runAsync("DELETE FROM vehicles WHERE id = ?", [id])),
});
