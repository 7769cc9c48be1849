import { bisector, groups, mean, sort, sum } from "d3-array";
import { DRIVING_KMH, KMH_PER_MS, MAX_BRIDGE_S } from "../../analysis/motion.js";
import { hasReadings, unknowns } from "../../analysis/series.js";
import { withoutPositions } from "../../analysis/withoutPositions.js";
import { ANSWER_CHANNELS, channelsOf, toColumns } from "../../shapes/channels.js";

// The phone's readings and the car's are joined apart, so that a track from one recording can stand beside the fuel from
// another. Of each, the fuller recording is taken whole, and the other fills its silences. They are never interleaved.

const hasPlace = (row) => row.lat != null;
const hasPlaceOrSpeed = (row) => (row.lat ?? row.gpsSpeedKmh ?? row.trackKmh) != null;
const hasAnswer = (row) => ANSWER_CHANNELS.some((name) => row[name] != null);

/** `signs` say whether a second was recorded, the one that matters most first. */
const PHONE = { names: channelsOf("position", "fix", "track"), signs: [hasPlace, hasPlaceOrSpeed] };
const CAR = { names: channelsOf("engine"), signs: [hasAnswer] };

const placeOf = bisector((row) => row.t).left;
const drivingIn = (rows) => sum(rows, (row) => row.isDriving);

/** The seconds that have any of these channels, as rows on the common clock. */
const rowsOf = ({ samples, speeds, atS }, { names }) =>
  samples.t.flatMap((t, i) => {
    const known = names.filter((name) => samples[name][i] !== null);
    const row = { t: t + atS, isDriving: speeds.some(({ fromT, kmh }) => kmh[t - fromT] >= DRIVING_KMH) };
    for (const name of known) row[name] = samples[name][i];
    return known.length ? [row] : [];
  });

/** What `other` holds beyond the ends of `base` and in its long silences, each stretch with the row `after` it. */
const stretchesBeyond = (base, other, sign) => {
  const held = base.filter(sign);
  const missing = other.filter((row) => sign(row) && held[placeOf(held, row.t)]?.t !== row.t);
  return groups(missing, (row) => placeOf(held, row.t))
    .filter(([place, rows]) => rows.length > MAX_BRIDGE_S || place === 0 || place === held.length)
    .map(([place, rows]) => ({ rows, after: held[place] }));
};

const addsDriving = (base, other, sign) =>
  stretchesBeyond(base, other, sign).some(({ rows }) => drivingIn(rows) > MAX_BRIDGE_S);

/** Two apps measure height from different levels, and a track from its own start. */
const levelHeights = (byT, other) => {
  for (const name of ["altM", "riseM"]) {
    const offsetM = mean(other, (row) => byT.get(row.t)?.[name] - row[name]) ?? 0;
    for (const row of other) if (name in row) row[name] += offsetM;
  }
};

const joinRows = (one, another, { signs }) => {
  const lead = signs
    .map((sign) => drivingIn(one.filter(sign)) - drivingIn(another.filter(sign)))
    .find(Boolean);
  const [base, other] = lead < 0 ? [another, one] : [one, another];
  const byT = new Map(base.map((row) => [row.t, row]));
  levelHeights(byT, other);
  for (const { rows, after } of signs.flatMap((sign) => stretchesBeyond(base, other, sign))) {
    for (const row of rows) byT.set(row.t, row);
    const filledM = sum(rows, ({ trackKmh = 0, acrossM = 0 }) => trackKmh / KMH_PER_MS + acrossM);
    if (after?.acrossM) after.acrossM = Math.max(0, after.acrossM - filledM);
  }
  return sort(byT.values(), (row) => row.t);
};

/** The analysis reads either a track or fixes. Beside a route, a track goes on as fixes that have no place. */
const asFixes = (samples) => {
  if (!hasReadings(samples.trackKmh)) return samples;
  const none = unknowns(samples.t.length);
  const fixes = { gpsSpeedKmh: samples.trackKmh, altM: samples.riseM, accuracyM: none, fixOffsetS: none };
  return { ...samples, ...fixes, trackKmh: none, acrossM: none, riseM: none };
};

/**
 * @typedef {object} Placed One recording of a drive.
 * @property {import("../../shapes/channels.js").Samples} samples
 * @property {import("./sameDrive.js").Speeds[]} speeds
 * @property {number} atS Where its second 0 lies on the clock that all share.
 */

/**
 * One recording that holds each second of the drive once, as a `Placed`'s `samples` and `atS`. It says whether `arriving`
 * brought readings (`isExtended`) or positions (`gainsRoute`) that the others lack. If not, it took nothing of it.
 *
 * @param {Placed[]} stored
 * @param {Placed} arriving
 */
export const joinRecordings = async (stored, arriving, { mayHaveRoute }) => {
  const parts = [...stored, arriving];
  const hasRoute = mayHaveRoute && parts.some(({ samples }) => hasReadings(samples.lat));
  const alike = [];
  for (const { samples, ...part } of parts)
    alike.push({ ...part, samples: hasRoute ? asFixes(samples) : await withoutPositions(samples) });

  const [joined, gains] = [new Map(), []];
  for (const layer of [PHONE, CAR]) {
    const each = alike.map((part) => rowsOf(part, layer));
    const arrived = each.pop();
    const here = each.reduce((one, another) => joinRows(one, another, layer));
    const gained = layer.signs.filter((sign) => addsDriving(here, arrived, sign));
    gains.push(...gained);
    for (const row of gained.length ? joinRows(here, arrived, layer) : here)
      joined.set(row.t, { ...joined.get(row.t), ...row });
  }
  const rows = sort(joined.values(), (row) => row.t);
  const atS = rows[0]?.t ?? 0;
  for (const row of rows) row.t -= atS;
  return {
    samples: toColumns(rows),
    atS,
    isExtended: gains.some((sign) => sign !== hasPlace),
    gainsRoute: gains.includes(hasPlace),
  };
};
