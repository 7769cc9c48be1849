import { insertRow } from "./sql.js";

export const writeSteadySums = async (db, tripKey, sums) => {
  await db.runAsync("DELETE FROM steadySums WHERE trip = ?", [tripKey]);
  if (sums) await insertRow(db, "steadySums", { trip: tripKey, json: JSON.stringify(sums) });
};

export const createSteadyRepository = () => ({});
