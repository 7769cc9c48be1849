import { bisector, groups, mean, sort, sum } from "d3-array";
import { DRIVING_KMH, KMH_PER_MS, MAX_BRIDGE_S } from "../../analysis/motion.js";
import { hasReadings, unknowns } from "../../analysis/series.js";
import { withoutPositions } from "../../analysis/withoutPositions.js";
import {
  ANSWER_CHANNELS,
  CHANNEL_NAMES,
  FLOW_CHANNELS,
  channelsOf,
  toColumns,
} from "../../shapes/channels.js";

// A join only adds: what is stored stays, and the arriving recording fills its long silences and goes on beyond its
// ends. The phone's readings and each of the car's are filled apart, so a track from one can stand beside the other's fuel.

const hasAny = (names) => (row) => names.some((name) => row[name] !== undefined);
const hasPlace = hasAny(["lat"]);
const hasPlaceOrSpeed = hasAny(["lat", "gpsSpeedKmh", "trackKmh"]);
const CAR_SIGNS = [hasAny(ANSWER_CHANNELS), hasAny([...FLOW_CHANNELS, "mapKpa"])];
const PHONE_CHANNELS = channelsOf("position", "fix", "track");

const placeOf = bisector((row) => row.t).left;
const spanOf = (rows) => (rows.length ? rows.at(-1).t - rows[0].t : 0);

/** Each second with just the channels that it has, on the common clock. */
const rowsOf = ({ speeds, atS }, samples) => {
  const names = CHANNEL_NAMES.filter((name) => hasReadings(samples[name]));
  return samples.t.map((t, i) => {
    const row = { t: t + atS, isDriving: speeds.some(({ fromT, kmh }) => kmh[t - fromT] >= DRIVING_KMH) };
    for (const name of names) if (samples[name][i] !== null) row[name] = samples[name][i];
    return row;
  });
};

/** The `other` rows with this `sign` that lie beyond the ends of `own` or in its long silences, with the row `after` each. */
const stretchesBeyond = (own, other, sign) => {
  const held = own.filter(sign);
  const missing = other.filter((row) => sign(row) && held[placeOf(held, row.t)]?.t !== row.t);
  return groups(missing, (row) => placeOf(held, row.t))
    .filter(([place, rows]) => spanOf(rows) > MAX_BRIDGE_S || place === 0 || place === held.length)
    .map(([place, rows]) => ({ rows, after: held[place] }));
};

/** The analysis reads either a track or fixes. Beside a route, a track goes on as fixes that have no place. */
const asFixes = (samples) => {
  if (!hasReadings(samples.trackKmh)) return samples;
  const none = unknowns(samples.t.length);
  const fixes = { gpsSpeedKmh: samples.trackKmh, altM: samples.riseM, accuracyM: none, fixOffsetS: none };
  return { ...samples, ...fixes, trackKmh: none, acrossM: none, riseM: none };
};

/** Two apps measure height from different levels, and a track from its own start. */
const levelHeights = (level, other) => {
  const byT = new Map(level.map((row) => [row.t, row]));
  for (const name of ["altM", "riseM"]) {
    const offsetM = mean(other, (row) => byT.get(row.t)?.[name] - row[name]) ?? 0;
    for (const row of other) if (name in row) row[name] += offsetM;
  }
};

/** Sets these channels of the `rows` in `joined`, which is by second. */
const put = (joined, rows, names) => {
  for (const row of rows) {
    if (!joined.has(row.t)) joined.set(row.t, { t: row.t });
    const into = joined.get(row.t);
    for (const name of names) into[name] = row[name];
  }
};

const fillPhone = (joined, own, other) => {
  if (own.some(hasPlace) || !other.some(hasPlace)) levelHeights(own, other);
  else levelHeights(other, own);
  for (const sign of [hasPlace, hasPlaceOrSpeed]) {
    for (const { rows, after } of stretchesBeyond(own, other, sign)) {
      put(joined, rows, PHONE_CHANNELS);
      const filledM = sum(rows, ({ trackKmh = 0, acrossM = 0 }) => trackKmh / KMH_PER_MS + acrossM);
      if (after?.acrossM) after.acrossM = Math.max(0, after.acrossM - filledM);
    }
  }
};

const fillCar = (joined, own, other) => {
  for (const name of channelsOf("engine"))
    for (const { rows } of stretchesBeyond(own, other, hasAny([name]))) put(joined, rows, [name]);
};

/**
 * @typedef {object} Placed One recording of a drive.
 * @property {import("../../shapes/channels.js").Samples} samples
 * @property {import("./sameDrive.js").Speeds[]} speeds
 * @property {number} atS Where its second 0 lies on the clock that both share.
 */

/**
 * One recording that holds each second of the drive once, as a `Placed`'s `samples` and `atS`. It says whether `arriving`
 * brought readings (`isExtended`) or positions (`gainsRoute`) of driving that `stored` lacks. If not, it took nothing.
 *
 * @param {Placed} stored
 * @param {Placed} arriving
 */
export const joinRecordings = async (stored, arriving, { mayHaveRoute }) => {
  const hasRoute = mayHaveRoute && [stored, arriving].some(({ samples }) => hasReadings(samples.lat));
  const read = async (part) =>
    rowsOf(part, hasRoute ? asFixes(part.samples) : await withoutPositions(part.samples));
  const [own, other] = [await read(stored), await read(arriving)];
  const gains = (sign) =>
    stretchesBeyond(own, other, sign).some(
      ({ rows }) => spanOf(rows.filter((row) => row.isDriving)) > MAX_BRIDGE_S,
    );
  const [gainsRoute, gainsTrack, gainsCar] = [gains(hasPlace), gains(hasPlaceOrSpeed), CAR_SIGNS.some(gains)];

  const joined = new Map(own.map((row) => [row.t, row]));
  if (gainsRoute || gainsTrack) fillPhone(joined, own, other);
  if (gainsCar) fillCar(joined, own, other);
  const rows = sort(joined.values(), (row) => row.t);
  const atS = rows[0]?.t ?? 0;
  for (const row of rows) row.t -= atS;
  return { samples: toColumns(rows), atS, isExtended: gainsTrack || gainsCar, gainsRoute };
};
