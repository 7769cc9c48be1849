import { sum } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import { simulateDrive } from "../../src/services/simulation/simulateDrive.js";
import { movedBy } from "../../src/utils/geo.js";

export const createDice = (seed) => {
  const random = randomLcg(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  return { chance: (share) => random() < share, between, noise: randomNormal.source(random)() };
};

/** The row of a car that stands where `row` is, as a drifting receiver sees it. */
export const driftingAt = (row, { noise, chance }) => ({
  ...movedBy(row, noise() * 3, noise() * 3),
  altM: row.altM,
  accuracyM: 8,
  gpsSpeedKmh: Math.abs(noise()) * (chance(0.1) ? 4 : 0.8),
});

const without = (fields) => (row) =>
  Object.fromEntries(Object.entries(row).filter(([field]) => !fields.includes(field)));
const GPS_FIELDS = ["lat", "lon", "altM", "gpsSpeedKmh", "accuracyM"];
export const engineOf = without(["tS", ...GPS_FIELDS]);
const withoutFix = without(GPS_FIELDS);
const withoutEngine = (row) => without(Object.keys(engineOf(row)))(row);

const editSpan = (rows, from, seconds, edit) =>
  rows.map((row, t) => (t >= from && t < from + seconds ? edit(row) : row));

/**
 * One row a second: a simulated drive, perhaps with a standstill long enough to end the trip for a while
 * (with the engine running or off), a tunnel and adapter drops, and then parking in the open or in a garage. The car's
 * link fires in the seconds of `firings`, of which 0 starts the trip.
 */
export const createScenario = (seed) => {
  const dice = createDice(seed);
  const { chance, between } = dice;
  const [adapter, autoEndMin] = [seed % 2 === 1, between(3, 5)];
  let rows = simulateDrive({ seed, durationS: between(240, 420) });
  const drivenKm = sum(rows, (row) => row.wheelSpeedKmh) / 3600;
  const place = rows.at(-1);
  const standing = (row, seconds, engine) =>
    Array.from({ length: seconds }, () => ({ ...engine, ...driftingAt(row, dice) }));

  const moving = () => rows.map((row, t) => t).filter((t) => t > 60 && rows[t].wheelSpeedKmh > 35);
  const anyOf = (seconds) => seconds[between(0, seconds.length - 1)];
  if (chance(0.3) && moving().length) rows = editSpan(rows, anyOf(moving()), between(5, 90), withoutFix);
  for (let drops = between(0, 2); drops > 0 && moving().length; drops--) {
    rows = editSpan(rows, anyOf(moving()), between(3, 60), withoutEngine);
  }

  const stopT = rows.findIndex(
    (row, t) => t > 90 && t < rows.length - 60 && row.wheelSpeedKmh === 0 && row.lat,
  );
  if (stopT > 0 && chance(0.6)) {
    const [seconds, isSwitchedOff] = [between(30, 600), chance(0.4)];
    rows.splice(stopT, 0, ...standing(rows[stopT], seconds, isSwitchedOff ? {} : engineOf(rows[stopT])));
  }

  const isEverBlind = rows.some((row) => row.lat === undefined && (!adapter || row.rpm === undefined));
  const parked = standing(place, autoEndMin * 60 + 30, {});
  rows = [...rows, ...(chance(0.25) ? parked.map(withoutFix) : parked)];
  const firings = chance(0.5) ? [0, between(1, rows.length), between(1, rows.length)] : [];
  return {
    adapter,
    autoEndMin,
    drivenKm,
    isEverBlind,
    firings,
    rows: rows.map((row, tS) => ({ ...row, tS })),
  };
};
