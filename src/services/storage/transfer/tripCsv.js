import { withoutPositions } from "../../analysis/withoutPositions.js";
import { RECORDED_CHANNELS } from "../../shapes/channels.js";
import { writeDriveCsv } from "../../logs/driveCsv.js";

/**
 * A trip's samples as a drive file. Without positions, its track stands in: heights count from the start, and a speed
 * that only the positions gave is kept.
 */
export const tripToCsv = async (storage, tripId, { withPositions }) => {
  const stored = await storage.samples.read(tripId);
  const samples = withPositions ? stored : await withoutPositions(stored);
  const rows = samples.t.map((t, i) => {
    const row = { tS: t };
    for (const name of RECORDED_CHANNELS) row[name] = samples[name][i];
    row.altM ??= samples.riseM[i];
    row.gpsSpeedKmh ??= samples.trackKmh[i];
    return row;
  });
  return writeDriveCsv(rows);
};
