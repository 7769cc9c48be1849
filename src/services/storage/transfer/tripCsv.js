import { writeDriveCsv } from "../driveCsv.js";
import { RECORDED_CHANNELS } from "../../shapes/channels.js";

const toDecimetre = (metres) => Math.round(metres * 10) / 10;

/** A trip's samples as a drive file. Without positions, heights count from the start, which keeps the hills. */
export const tripToCsv = async (storage, tripId, { withPositions }) => {
  const samples = await storage.samples.read(tripId);
  const startM = samples.altM.find((altM) => altM !== null);
  const rows = samples.t.map((t, i) => {
    const row = { tS: t };
    for (const field of RECORDED_CHANNELS) row[field] = samples[field][i];
    if (withPositions) return row;
    return { ...row, lat: null, lon: null, altM: row.altM === null ? null : toDecimetre(row.altM - startM) };
  });
  return writeDriveCsv(rows);
};
