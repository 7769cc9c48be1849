// Each join also covers the trips that were taken out, so that they can be put back.

export const readName = async (db, journeyId) =>
  (await db.getFirstAsync("SELECT name FROM journeys WHERE id = ? AND length(name)", [journeyId]))?.name ??
  null;

/** The journey that stays takes the other's name if it has none. */
export const joinJourneys = async (db, keptId, otherId) => {
  const name = (await readName(db, keptId)) ?? (await readName(db, otherId));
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
