import { group } from "d3-array";
import { parseJson } from "../../../utils/json.js";
import { unnoticedDamage } from "../repair/damage.js";

// Finds trips by their `cell`, which is a hash of two places. An index of SQLite's would leave copies of it in shared
// pages (see `erasing.js`), so this is a hash table whose buckets are padded rows of `[cell, trip's key]` pairs. They are
// numbered from 0 with none left out, and their count follows from the count of pairs, so no number tells of a place.
// It grows and shrinks by linear hashing, one bucket at a time, and has no rows once it has no pairs.

const PAIRS_A_BUCKET = 8;

const bucketCountFor = (pairCount) => Math.ceil(pairCount / PAIRS_A_BUCKET);

/** By as many of the cell's low bits as it takes to number the buckets, or one less where that bucket is yet to come. */
const bucketOf = (cell, bucketCount) => {
  const mask = 2 ** (32 - Math.clz32(bucketCount - 1)) - 1;
  return (cell & mask) < bucketCount ? cell & mask : cell & (mask >> 1);
};

const COUNTS = `
  SELECT coalesce((SELECT pairs FROM cellCount), 0) AS pairs,
    coalesce((SELECT max(bucket) + 1 FROM cellBuckets), 0) AS buckets`;

const requireSound = (isSound) => {
  if (!isSound) throw unnoticedDamage("The index of journeys");
};

const countPairs = async (db) => {
  const { pairs, buckets } = await db.getFirstAsync(COUNTS);
  requireSound(buckets === bucketCountFor(pairs));
  return pairs;
};

/** Those in `buckets`, as far as a table of `bucketCount` has them. */
const readPairs = async (db, buckets, bucketCount) => {
  const wanted = [...new Set(buckets)].filter((bucket) => bucket >= 0 && bucket < bucketCount);
  const sql = "SELECT pairs FROM cellBuckets WHERE bucket IN (SELECT value FROM json_each(?))";
  const rows = await db.getAllAsync(sql, [JSON.stringify(wanted)]);
  const pairs = rows.flatMap((row) => parseJson(row.pairs));
  requireSound(rows.length === wanted.length && pairs.every(Array.isArray));
  return pairs;
};

/** `pairs` are all that belong in `buckets`, of the `pairCount` in the whole table. */
const writePairs = async (db, buckets, pairs, pairCount) => {
  const bucketCount = bucketCountFor(pairCount);
  const byBucket = group(pairs, ([cell]) => bucketOf(cell, bucketCount));
  await db.runAsync("DELETE FROM cellBuckets WHERE bucket >= ?", [bucketCount]);
  for (const bucket of buckets.filter((each) => each < bucketCount)) {
    const json = JSON.stringify(byBucket.get(bucket) ?? []);
    await db.runAsync("REPLACE INTO cellBuckets (bucket, pairs) VALUES (?, ?)", [bucket, json]);
  }
  await db.runAsync("REPLACE INTO cellCount (rowid, pairs) VALUES (1, ?)", [pairCount]);
};

/** Adds or removes one pair. A bucket that comes or goes shares its pairs with the one that has its lower bits. */
const change = async (db, cell, step, edit) => {
  const pairCount = (await countPairs(db)) + step;
  const [fewer, more] = [pairCount - step, pairCount].map(bucketCountFor).sort((a, b) => a - b);
  const moved = fewer < more && fewer > 0 ? [fewer, bucketOf(fewer, fewer)] : [];
  const buckets = [...new Set([bucketOf(cell, more), ...moved])];
  const pairs = await readPairs(db, buckets, bucketCountFor(pairCount - step));
  await writePairs(db, buckets, edit(pairs), pairCount);
};

export const addToCell = (db, cell, key) => change(db, cell, 1, (pairs) => [...pairs, [cell, key]]);

export const removeFromCell = (db, cell, key) =>
  change(db, cell, -1, (pairs) => pairs.filter((pair) => pair[1] !== key));

/** The keys of the trips in any of `cells`. */
export const findInCells = async (db, cells) => {
  const [bucketCount, wanted] = [bucketCountFor(await countPairs(db)), new Set(cells)];
  const buckets = cells.map((cell) => bucketOf(cell, bucketCount));
  return (await readPairs(db, buckets, bucketCount))
    .filter((pair) => wanted.has(pair[0]))
    .map((pair) => pair[1]);
};
