import { RECORDED_CHANNELS } from "../shapes/channels.js";
import { pick } from "../storage/sql.js";

const FIX_FIELDS = ["lat", "lon", "altM", "gpsSpeedKmh", "accuracyM"];
const FAST_FIELDS = [...FIX_FIELDS, "wheelSpeedKmh", "rpm", "mafGs", "fuelRateLh", "lambda", "fuelStatus"];
const SLOW_EVERY_S = 5;

/** What the recorder would store of a drive, without playing it: rows for `storage.samples.add`. */
export const samplesFromDrive = (rows, { phone = false } = {}) =>
  rows.map((row) => {
    const t = Math.round(row.tS);
    const withEngine = t % SLOW_EVERY_S === 0 ? RECORDED_CHANNELS : FAST_FIELDS;
    return { t, ...(row.lat != null && { fixOffsetS: 0 }), ...pick(row, phone ? FIX_FIELDS : withEngine) };
  });
