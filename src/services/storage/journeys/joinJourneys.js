import { joinNames } from "../merging/joinNames.js";

// Each join also covers the trips that were taken out, so that they can be put back.

const NAMES =
  "SELECT DISTINCT name FROM journeys WHERE id IN (SELECT value FROM json_each(?)) AND length(name)";

/** The different names that these journeys have. */
export const readNames = async (db, journeyIds) =>
  (await db.getAllAsync(NAMES, [JSON.stringify(journeyIds)])).map(({ name }) => name);

export const joinJourneys = async (db, keptId, otherId) => {
  const name = joinNames(await readNames(db, [keptId, otherId])) || null;
  const sql = "REPLACE INTO journeys (id, vehicleId, name) SELECT ?, vehicleId, ? FROM journeys WHERE id = ?";
  await db.runAsync(sql, [keptId, name, otherId]);
  for (const column of ["journeyId", "formerJourneyId"])
    await db.runAsync(`UPDATE trips SET ${column} = ? WHERE ${column} = ?`, [keptId, otherId]);
};

export const joinWays = async (db, journeyId, keptId, otherId) => {
  const values = [keptId, journeyId, otherId];
  await db.runAsync("UPDATE trips SET wayId = ? WHERE journeyId = ? AND wayId = ?", values);
  await db.runAsync("UPDATE trips SET formerWayId = ? WHERE formerJourneyId = ? AND formerWayId = ?", values);
};
