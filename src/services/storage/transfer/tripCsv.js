import { withoutPositions } from "../../analysis/withoutPositions.js";
import { CHANNEL_NAMES } from "../../shapes/channels.js";
import { writeDriveCsv } from "../../driveFiles/driveCsv.js";

/**
 * A trip's samples as a drive file. Without positions it has its track, from which an import gives the same figures.
 * The track also fills the usual columns of height and speed, for a spreadsheet or a replay.
 */
export const tripToCsv = async (storage, tripId, { withPositions }) => {
  const stored = await storage.samples.read(tripId);
  const samples = withPositions ? stored : await withoutPositions(stored);
  const rows = samples.t.map((t, i) => {
    const row = { tS: t };
    for (const name of CHANNEL_NAMES) row[name] = samples[name][i];
    row.altM ??= row.riseM;
    row.gpsSpeedKmh ??= row.trackKmh;
    return row;
  });
  return writeDriveCsv(rows);
};
