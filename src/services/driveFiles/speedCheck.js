import { distanceM } from "../../utils/geo.js";
import { median } from "../../utils/median.js";
import { KMH_PER_MS, ROAD_KMH } from "../analysis/motion.js";

const LEG_S = { min: 5, max: 30 };
const FEWEST_LEGS = 5;
/** The nearest wrong units, mph and knots, are out by 1.6 and 1.85. */
const MOST_RATIO = 1.35;

/** The logged speed over the positions' own, for each short leg at road speed. */
const ratiosIn = (rows) => {
  const ratios = [];
  let [from, kmh] = [null, undefined];
  for (const row of rows) {
    kmh = row.gpsSpeedKmh ?? kmh;
    if (!row.lat || !row.lon || kmh === undefined) continue;
    const seconds = from ? row.tS - from.tS : Infinity;
    if (seconds < LEG_S.min) continue;
    const paceKmh =
      seconds > LEG_S.max ? 0 : (distanceM(from.lat, from.lon, row.lat, row.lon) / seconds) * KMH_PER_MS;
    if (paceKmh >= ROAD_KMH) ratios.push((from.kmh + kmh) / 2 / paceKmh);
    from = { tS: row.tS, lat: row.lat, lon: row.lon, kmh };
  }
  return ratios;
};

/** Some loggers write km/h where m/s is meant. GPS speeds that the positions do not bear out give way to them. */
export const dropMisscaledSpeeds = (rows) => {
  const ratios = ratiosIn(rows);
  const ratio = ratios.length < FEWEST_LEGS ? 1 : median(ratios);
  if (ratio > MOST_RATIO || ratio < 1 / MOST_RATIO) for (const row of rows) row.gpsSpeedKmh = undefined;
};
