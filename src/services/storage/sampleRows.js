import { CHANNELS, CHANNEL_NAMES, RECORDED_CHANNELS } from "../shapes/channels.js";
import { TRIP_KEY } from "./sql.js";

// Samples as one row a second, which is how a trip is stored while it can still change.

export const SECOND_BITS = 20;
/** The last second that a trip can hold: twelve days in. */
export const LAST_SECOND = 2 ** SECOND_BITS - 1;
const ROWS_PER_READ = 3600;

export const LIVE_ROWS = {
  table: "samples",
  scales: Object.fromEntries(RECORDED_CHANNELS.map((name) => [name, CHANNELS[name].scale])),
};

/** The values for a condition `key BETWEEN ? AND ?` on a trip's rows. */
export const keysOf = (tripKey, fromT = 0, toT = LAST_SECOND) =>
  [Math.max(0, fromT), Math.min(toT, LAST_SECOND)].map((t) => tripKey * (LAST_SECOND + 1) + t);

// Of two fixes for one second, the one nearer to it wins, so the order of arrival does not matter.
const NEARER_FIX = `
  (abs(excluded.fixOffsetS), excluded.fixOffsetS) < (abs(coalesce(fixOffsetS, 1000)), coalesce(fixOffsetS, 0))`;
const MERGE = RECORDED_CHANNELS.map((name) =>
  CHANNELS[name].kind === "engine"
    ? `${name} = coalesce(excluded.${name}, ${name})`
    : `${name} = iif(${NEARER_FIX}, excluded.${name}, ${name})`,
);
const UPSERT = `
  INSERT INTO samples (key, ${RECORDED_CHANNELS})
  SELECT (trips.key << ${SECOND_BITS}) + (value ->> 0), ${RECORDED_CHANNELS.map((_, i) => `value ->> ${i + 1}`)}
  FROM trips, json_each(?)
  WHERE trips.key = ${TRIP_KEY} AND storedAs = 'live' AND value ->> 0 BETWEEN 0 AND ${LAST_SECOND}
  ON CONFLICT (key) DO UPDATE SET ${MERGE}`;

/** A receiver can give the largest float for "no idea", which is no whole number to SQLite. */
const toWhole = (value) =>
  Math.max(Number.MIN_SAFE_INTEGER, Math.min(Number.MAX_SAFE_INTEGER, Math.round(value)));

const encode = (sample) => [
  sample.t,
  ...RECORDED_CHANNELS.map((name) =>
    sample[name] == null ? null : toWhole(sample[name] * CHANNELS[name].scale),
  ),
];

/**
 * Merges `{ t, ...channels }` rows into a trip. A fix needs its `fixOffsetS`. A trip that is gone or packed stores
 * nothing.
 */
export const upsertSamples = (db, tripId, samples) =>
  db.runAsync(UPSERT, [JSON.stringify(samples.map(encode)), tripId]);

// One JSON array a column crosses to JavaScript far faster than one object a row.
const selectColumns = ({ table, scales }) => `
  SELECT json_group_array(key & ${LAST_SECOND}) AS t,
    ${Object.keys(scales).map((name) => `json_group_array(${name}) AS ${name}`)}
  FROM (SELECT * FROM ${table} WHERE key BETWEEN ? AND ? ORDER BY key LIMIT ${ROWS_PER_READ})`;

const appendPage = (samples, page, scales) => {
  const seconds = JSON.parse(page.t);
  samples.t.push(...seconds);
  for (const name of CHANNEL_NAMES) {
    const scale = scales[name];
    const values = scale ? JSON.parse(page[name]) : Array(seconds.length).fill(null);
    if (scale > 1) for (let i = 0; i < values.length; i++) if (values[i] !== null) values[i] /= scale;
    samples[name].push(...values);
  }
  return seconds.length;
};

/**
 * @param {{ table: string, scales: object }} layout
 * @returns {Promise<import("../shapes/channels.js").Samples>}
 */
export const readSampleRows = async (db, layout, tripKey, { fromT, toT } = {}) => {
  const samples = Object.fromEntries(["t", ...CHANNEL_NAMES].map((name) => [name, []]));
  const sql = selectColumns(layout);
  for (let nextT = fromT; ; nextT = samples.t[samples.t.length - 1] + 1) {
    const page = await db.getFirstAsync(sql, keysOf(tripKey, nextT, toT));
    if (appendPage(samples, page, layout.scales) < ROWS_PER_READ) return samples;
  }
};
