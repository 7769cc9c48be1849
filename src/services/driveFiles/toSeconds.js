import { isOnEarth } from "../analysis/motion.js";
import { createReadingMerger } from "../obd/readingMerger.js";

/**
 * One sample `{ t, ...channels }` for each second of a drive's rows, which are in order of time. Values are merged as
 * an adapter's are. A logger repeats its last position, so a second's fix is the one that was new, if any was.
 */
export const toSeconds = (rows) => {
  const samples = new Map();
  const merger = createReadingMerger((reading) => samples.set(reading.atMs / 1000, reading));
  const fixes = new Map();
  let lat, lon;
  for (const row of rows) {
    const atMs = row.tS * 1000;
    for (const name in row) {
      if (name !== "tS" && name !== "lat" && name !== "lon" && row[name] !== undefined)
        merger.add(name, row[name], atMs);
    }
    if (row.lat === undefined && row.lon === undefined) continue;
    const isNew = (row.lat ?? lat) !== lat || (row.lon ?? lon) !== lon;
    lat = row.lat ?? lat;
    lon = row.lon ?? lon;
    const t = Math.round(row.tS);
    const fixOffsetS = row.tS - t + (row.fixOffsetS ?? 0);
    const rival = fixes.get(t);
    if (!rival || (isNew && (!rival.isNew || Math.abs(fixOffsetS) < Math.abs(rival.fixOffsetS))))
      fixes.set(t, { lat, lon, fixOffsetS, isNew });
    merger.add("t", t, atMs);
  }
  merger.flush();

  return Array.from(samples, ([t, sample]) => {
    const fix = fixes.get(t);
    sample.t = t;
    if (fix && isOnEarth(fix.lat, fix.lon)) {
      sample.lat = fix.lat;
      sample.lon = fix.lon;
      sample.fixOffsetS = fix.fixOffsetS;
      // With no fix yet, a logger writes 0 for the position and for all that comes with it.
    } else if (fix) sample.gpsSpeedKmh = sample.altM = sample.accuracyM = undefined;
    return sample;
  });
};
