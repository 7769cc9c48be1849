import { TRIP_KEY } from "./sql.js";

/** Each field is stored as a whole number of 1 / scale. */
const FIX_SCALES = { fixOffsetS: 100, lat: 1e6, lon: 1e6, altM: 10, gpsSpeedKmh: 100, accuracyM: 1 };
const ENGINE_SCALES = {
  wheelSpeedKmh: 1,
  rpm: 1,
  mafGs: 100,
  fuelRateLh: 100,
  mapKpa: 1,
  intakeC: 1,
  coolantC: 1,
  engineLoadPct: 1,
  lambda: 1000,
  fuelStatus: 1,
  voltageV: 100,
};
export const SAMPLE_SCALES = { ...FIX_SCALES, ...ENGINE_SCALES };
export const SAMPLE_FIELDS = Object.keys(SAMPLE_SCALES);

const SECOND_BITS = 20;
/** The last second that a trip can hold: twelve days in. */
export const LAST_SECOND = 2 ** SECOND_BITS - 1;
const ROWS_PER_READ = 3600;

const FIRST_KEY = `(${TRIP_KEY} << ${SECOND_BITS})`;
const IN_TRIP_RANGE = `key BETWEEN ${FIRST_KEY} + ? AND ${FIRST_KEY} + ?`;

// Of two fixes for one second, the one nearer to it wins, so the order of arrival does not matter.
const NEARER_FIX = `
  (abs(excluded.fixOffsetS), excluded.fixOffsetS) < (abs(coalesce(fixOffsetS, 1000)), coalesce(fixOffsetS, 0))`;
const MERGE = [
  ...Object.keys(FIX_SCALES).map((field) => `${field} = iif(${NEARER_FIX}, excluded.${field}, ${field})`),
  ...Object.keys(ENGINE_SCALES).map((field) => `${field} = coalesce(excluded.${field}, ${field})`),
];
const UPSERT = `
  INSERT INTO samples (key, ${SAMPLE_FIELDS})
  SELECT (trips.key << ${SECOND_BITS}) + (value ->> 0), ${SAMPLE_FIELDS.map((_, i) => `value ->> ${i + 1}`)}
  FROM trips, json_each(?)
  WHERE trips.id = ? AND value ->> 0 BETWEEN 0 AND ${LAST_SECOND}
  ON CONFLICT (key) DO UPDATE SET ${MERGE}`;

// One JSON array a column crosses to JavaScript far faster than one object a row.
const SELECT_COLUMNS = `
  SELECT json_group_array(key & ${LAST_SECOND}) AS t,
    ${SAMPLE_FIELDS.map((field) => `json_group_array(${field}) AS ${field}`)}
  FROM (SELECT * FROM samples WHERE ${IN_TRIP_RANGE} ORDER BY key LIMIT ${ROWS_PER_READ})`;

/** A receiver can give the largest float for "no idea", which no export could carry as a whole number. */
const toWhole = (value) =>
  Math.max(Number.MIN_SAFE_INTEGER, Math.min(Number.MAX_SAFE_INTEGER, Math.round(value)));

const encode = (sample) => [
  sample.t,
  ...SAMPLE_FIELDS.map((field) =>
    sample[field] == null ? null : toWhole(sample[field] * SAMPLE_SCALES[field]),
  ),
];

/** Merges `{ t, ...fields }` rows into a trip. A fix needs its `fixOffsetS`. A trip that is gone stores nothing. */
export const upsertSamples = (db, tripId, samples) =>
  db.runAsync(UPSERT, [JSON.stringify(samples.map(encode)), tripId]);

const appendPage = (columns, page) => {
  columns.t.push(...JSON.parse(page.t));
  for (const field of SAMPLE_FIELDS) {
    const values = JSON.parse(page[field]);
    const scale = SAMPLE_SCALES[field];
    if (scale !== 1) for (let i = 0; i < values.length; i++) if (values[i] !== null) values[i] /= scale;
    columns[field].push(...values);
  }
};

export const createSampleRepository = (connection) => ({
  add: (tripId, samples) => connection.run((db) => upsertSamples(db, tripId, samples)),

  /** One array a field, and `t`, in order of time. Seconds with nothing stored are absent; unknowns are null. */
  read: async (tripId, { fromT = 0, toT = LAST_SECOND } = {}) => {
    const columns = Object.fromEntries(["t", ...SAMPLE_FIELDS].map((field) => [field, []]));
    const lastT = Math.min(toT, LAST_SECOND);
    for (let nextT = Math.max(0, fromT); ; nextT = columns.t[columns.t.length - 1] + 1) {
      const countBefore = columns.t.length;
      const range = [tripId, nextT, tripId, lastT];
      appendPage(columns, await connection.run((db) => db.getFirstAsync(SELECT_COLUMNS, range)));
      if (columns.t.length - countBefore < ROWS_PER_READ) return columns;
    }
  },

  /** The last stored second, or null. */
  lastT: async (tripId) => {
    const sql = `SELECT key & ${LAST_SECOND} AS t FROM samples WHERE ${IN_TRIP_RANGE} ORDER BY key DESC LIMIT 1`;
    return (await connection.run((db) => db.getFirstAsync(sql, [tripId, 0, tripId, LAST_SECOND])))?.t ?? null;
  },

  addFaultCodes: (tripId, t, codes) =>
    connection.run((db) =>
      db.runAsync(
        "INSERT OR IGNORE INTO faultCodes SELECT trips.key, value, ? FROM trips, json_each(?) WHERE trips.id = ?",
        [t, JSON.stringify(codes), tripId],
      ),
    ),

  readFaultCodes: (tripId) =>
    connection.run((db) =>
      db.getAllAsync(`SELECT t, code FROM faultCodes WHERE trip = ${TRIP_KEY} ORDER BY t, code`, [tripId]),
    ),
});
