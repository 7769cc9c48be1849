import { OLD_SCALES } from "../migrations/version4.js";
import { LAST_SECOND } from "../sampleRows.js";

const SAMPLE_FIELDS = Object.keys(OLD_SCALES);

// Samples are nearly all of an export, so SQLite itself turns them into JSON and back.

const ROWS_PER_LINE = 3600;
const FIRST_KEY = `? * ${LAST_SECOND + 1}`;

/** A condition on the samples table. It takes the trip's key twice. */
export const TRIP_SAMPLES = `key BETWEEN ${FIRST_KEY} AND ${FIRST_KEY} + ${LAST_SECOND}`;

export const SAMPLE_COLUMNS = ["t", ...SAMPLE_FIELDS];

const SELECT_LINE = `
  SELECT max(key) & ${LAST_SECOND} AS lastT, json_object('rows', json_group_array(json_array(key & ${LAST_SECOND}, ${SAMPLE_FIELDS}))) AS line
  FROM (SELECT * FROM samples WHERE key > ${FIRST_KEY} + ? AND key <= ${FIRST_KEY} + ${LAST_SECOND} ORDER BY key LIMIT ${ROWS_PER_LINE})`;

const INSERT_LINE = `
  INSERT INTO samples (key, ${SAMPLE_FIELDS})
  SELECT ${FIRST_KEY} + (value ->> 0), ${SAMPLE_FIELDS.map((_, i) => `value ->> ${i + 1}`)} FROM json_each(?, '$.rows')`;

export const countSampleLines = async (db, tripKey) => {
  const sql = `SELECT count(*) AS count FROM samples WHERE ${TRIP_SAMPLES}`;
  return Math.ceil((await db.getFirstAsync(sql, [tripKey, tripKey])).count / ROWS_PER_LINE);
};

export const forEachSampleLine = async (db, tripKey, onLine) => {
  for (let afterT = -1; ;) {
    const { lastT, line } = await db.getFirstAsync(SELECT_LINE, [tripKey, afterT, tripKey]);
    if (lastT === null) return;
    onLine(line);
    afterT = lastT;
  }
};

export const insertSampleLine = (db, tripKey, line) => db.runAsync(INSERT_LINE, [tripKey, line]);

const isStorable = (value) => value === null || Number.isSafeInteger(value);

/** The line's last second, or null unless its rows are whole numbers in order of time, later than `afterT`. */
export const checkSampleRows = (rows, afterT) => {
  if (!Array.isArray(rows)) return null;
  let lastT = afterT;
  for (const row of rows) {
    if (!Array.isArray(row) || row.length !== SAMPLE_COLUMNS.length || !row.every(isStorable)) return null;
    if (row[0] === null || row[0] <= lastT || row[0] > LAST_SECOND) return null;
    lastT = row[0];
  }
  return lastT;
};
