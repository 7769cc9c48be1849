import { isOnEarth } from "../analysis/motion.js";
import { createReadingMerger } from "../obd/readingMerger.js";
import { CHANNEL_NAMES } from "../shapes/channels.js";

/** Copies of one object share their layout. A sample that got its channels one by one takes three times the memory. */
const BLANK = { ...Object.fromEntries(["t", "atMs", ...CHANNEL_NAMES].map((name) => [name, undefined])) };

const sampleOf = (reading, fix) => {
  const sample = Object.assign({ ...BLANK }, reading);
  sample.t = reading.atMs / 1000;
  if (fix?.t !== sample.t) return sample;
  if (isOnEarth(fix.lat, fix.lon)) {
    sample.lat = fix.lat;
    sample.lon = fix.lon;
    sample.fixOffsetS = fix.fixOffsetS;
    // With no fix yet, a logger writes 0 for the position and for all that comes with it.
  } else sample.gpsSpeedKmh = sample.altM = sample.accuracyM = undefined;
  return sample;
};

/**
 * One sample `{ t, ...channels }` for each second of a drive's rows, which are in order of time. Values are merged as
 * an adapter's are. A logger repeats its last position, so a second's fix is the one that was new, if any was.
 */
export const toSeconds = (rows) => {
  const samples = [];
  let fix, lat, lon;
  const merger = createReadingMerger((reading) => samples.push(sampleOf(reading, fix)));
  for (const row of rows) {
    const atMs = row.tS * 1000;
    for (const name in row) {
      if (name !== "tS" && name !== "lat" && name !== "lon" && row[name] !== undefined)
        merger.add(name, row[name], atMs);
    }
    if (row.lat === undefined && row.lon === undefined) continue;
    const t = Math.round(row.tS);
    merger.add("t", t, atMs);
    const isNew = (row.lat ?? lat) !== lat || (row.lon ?? lon) !== lon;
    lat = row.lat ?? lat;
    lon = row.lon ?? lon;
    const fixOffsetS = row.tS - t + (row.fixOffsetS ?? 0);
    if (fix?.t !== t || (isNew && (!fix.isNew || Math.abs(fixOffsetS) < Math.abs(fix.fixOffsetS))))
      fix = { t, lat, lon, fixOffsetS, isNew };
  }
  merger.flush();
  return samples;
};
