import { parseJson } from "../../utils/json.js";
import { addTo } from "../../utils/matrix.js";
import { ANALYSIS_VERSION } from "../analysis/version.js";
import { lessonsInEra } from "../car/eras.js";
import { ERA } from "./drivingTotals.js";
import { pick, writeIfPossible } from "./sql.js";
import { IS_CURRENT } from "./tripRows.js";

// A vehicle's total is a tree over the keys of its trips: blocks of 16, of 256, of 4,096, and all. A trigger drops
// the totals above a trip that changes, and the next read adds them up again from a few dozen rows. Nothing is ever
// subtracted, so a deleted trip leaves no rounding behind.

const BLOCK_SIZES = [2 ** 40, 4096, 256, 16];
const IN_BLOCK = `${IS_CURRENT} AND vehicleId = ? AND key >= ? AND key < ?`;

const isSteadyLesson = (name) => /^(bins|gears)\./.test(name);
/** The curve's lessons are many times the model's, which are read after every trip. So each part has a tree of its own. */
const PARTS = { model: (name) => !isSteadyLesson(name), curve: isSteadyLesson };

const addUp = (addends) => {
  const total = {};
  for (const lessons of addends)
    for (const name in lessons) addTo((total[name] ??= Array(lessons[name].length).fill(0)), lessons[name]);
  return total;
};

const readTripLessons = async (db, block, part) => {
  const sql = `SELECT key, lessons, fuelType, ${ERA} FROM trips LEFT JOIN reports ON trip = key WHERE ${IN_BLOCK} ORDER BY key`;
  const addends = [];
  for (const { key, lessons, ...trip } of await db.getAllAsync(sql, block)) {
    const intact = parseJson(lessons);
    if (intact) addends.push(lessonsInEra(pick(intact, Object.keys(intact).filter(PARTS[part])), trip));
    else await writeIfPossible(db, "UPDATE trips SET analysisVersion = 0 WHERE key = ?", [key]);
  }
  return addends;
};

/** It skips from each block's first trip to the next block's, so the trips in between cost nothing. */
const innerBlocksOf = (size) => `
  WITH RECURSIVE firsts (first) AS (
    SELECT min(key) FROM trips WHERE ${IN_BLOCK}
    UNION ALL
    SELECT (SELECT min(key) FROM trips WHERE ${IS_CURRENT} AND vehicleId = ?
      AND key >= first - first % ${size} + ${size} AND key < ?) FROM firsts WHERE first NOT NULL)
  SELECT first - first % ${size} AS fromKey FROM firsts WHERE first NOT NULL`;

const readInnerTotals = async (db, [vehicleId, ...keys], part, depth) => {
  const values = [vehicleId, ...keys, vehicleId, keys[1]];
  const addends = [];
  for (const { fromKey } of await db.getAllAsync(innerBlocksOf(BLOCK_SIZES[depth]), values))
    addends.push(await readLessonTotals(db, vehicleId, part, fromKey, depth));
  return addends;
};

/**
 * One `part` of the lessons of a vehicle's trips, added up with the litres of each era and fuel apart. Only trips analysed by the
 * current version count.
 * @returns {Promise<import("../shapes/analysis.js").Lessons>}
 */
export const readLessonTotals = async (db, vehicleId, part, fromKey = 0, depth = 0) => {
  const block = [vehicleId, fromKey, fromKey + BLOCK_SIZES[depth]];
  const row = await db.getFirstAsync(
    `SELECT json FROM lessonTotals WHERE vehicleId = ? AND fromKey = ? AND toKey = ? AND part = ? AND ${IS_CURRENT}`,
    [...block, part],
  );
  const kept = parseJson(row?.json);
  if (kept) return kept;

  const isInnermost = depth === BLOCK_SIZES.length - 1;
  const total = addUp(
    await (isInnermost ? readTripLessons(db, block, part) : readInnerTotals(db, block, part, depth + 1)),
  );
  await writeIfPossible(
    db,
    "REPLACE INTO lessonTotals (vehicleId, fromKey, toKey, part, analysisVersion, json) VALUES (?, ?, ?, ?, ?, ?)",
    [...block, part, ANALYSIS_VERSION, JSON.stringify(total)],
  );
  return total;
};
