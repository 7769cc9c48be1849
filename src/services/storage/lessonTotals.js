import { parseJson } from "../../utils/json.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { lessonsInEra } from "../car/eras.js";
import { ERA } from "./drivingTotals.js";
import { writeIfPossible } from "./sql.js";
import { IS_CURRENT } from "./tripRows.js";

// A vehicle's total is a tree over the keys of its trips: blocks of 16, blocks of 256, and all. A trigger drops the
// three totals above a trip that changes, and the next read adds them up again from a few dozen rows. Nothing is ever
// subtracted, so a deleted trip leaves no rounding behind.

const BLOCK_SIZES = [2 ** 40, 256, 16];
const IN_BLOCK = `${IS_CURRENT} AND vehicleId = ? AND key >= ? AND key < ?`;

const addUp = (parts) => {
  const total = {};
  for (const lessons of parts) {
    for (const name in lessons) {
      const values = lessons[name];
      const sums = (total[name] ??= Array(values.length).fill(0));
      for (let i = 0; i < values.length; i++) sums[i] += values[i];
    }
  }
  return total;
};

const readTripLessons = async (db, block) => {
  const sql = `SELECT key, lessons, ${ERA} FROM trips LEFT JOIN reports ON trip = key WHERE ${IN_BLOCK} ORDER BY key`;
  const parts = [];
  for (const { key, lessons, era } of await db.getAllAsync(sql, block)) {
    const intact = parseJson(lessons);
    if (intact) parts.push(lessonsInEra(intact, era));
    else await writeIfPossible(db, "UPDATE trips SET analysisVersion = 0 WHERE key = ?", [key]);
  }
  return parts;
};

const readInnerTotals = async (db, block, depth) => {
  const size = BLOCK_SIZES[depth];
  const sql = `SELECT DISTINCT key - key % ${size} AS fromKey FROM trips WHERE ${IN_BLOCK} ORDER BY 1`;
  const parts = [];
  for (const { fromKey } of await db.getAllAsync(sql, block)) {
    parts.push(await readLessonTotals(db, block[0], fromKey, depth));
  }
  return parts;
};

/**
 * The lessons of a vehicle's trips, added up with each era's fuel apart. Only trips analysed by the current version count.
 * @returns {Promise<import("../shapes/analysis.js").Lessons>}
 */
export const readLessonTotals = async (db, vehicleId, fromKey = 0, depth = 0) => {
  const block = [vehicleId, fromKey, fromKey + BLOCK_SIZES[depth]];
  const row = await db.getFirstAsync(
    `SELECT json FROM lessonTotals WHERE vehicleId = ? AND fromKey = ? AND toKey = ? AND ${IS_CURRENT}`,
    block,
  );
  const kept = parseJson(row?.json);
  if (kept) return kept;

  const isInnermost = depth === BLOCK_SIZES.length - 1;
  const total = addUp(
    await (isInnermost ? readTripLessons(db, block) : readInnerTotals(db, block, depth + 1)),
  );
  await writeIfPossible(
    db,
    "REPLACE INTO lessonTotals (vehicleId, fromKey, toKey, analysisVersion, json) VALUES (?, ?, ?, ?, ?)",
    [...block, ANALYSIS_VERSION, JSON.stringify(total)],
  );
  return total;
};
