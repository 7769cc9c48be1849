// Each table names the sums in a vector, with the power of fuel in each, by which the pump's factor scales it.

/** One speed bin. Every sum adds up over trips. */
const BIN_SUMS = {
  // Counts, of which `trips` is 1 unless the bin was driven on the battery alone.
  ...{ seconds: 0, electricS: 0, blocks: 0, stretches: 0, trips: 0 },
  // The trip's weight in the bin, and its means times that weight.
  ...{ weight: 0, weightSq: 0, kmh: 0, fuel: 1, speeding: 0, slope: 0, cold: 0 },
  // Scatter of the level: between trips, between stretches and between blocks.
  ...{ level: 1, levelSq: 2, stretchScatter: 2, blockScatter: 2 },
  // Products for the regression.
  ...{ speedingSq: 0, speedingSlope: 0, speedingCold: 0, slopeSq: 0, slopeCold: 0, coldSq: 0 },
  ...{ speedingFuel: 1, slopeFuel: 1, coldFuel: 1 },
};
/** One gear band of one bin: counts, then means times the weight. */
const GEAR_SUMS = {
  seconds: 0,
  trips: 0,
  weight: 0,
  kmh: 0,
  rpm: 0,
  fuel: 1,
  speeding: 0,
  slope: 0,
  cold: 0,
};

/** A row's vector is named by its kind, its fuel source and then the `keys` that tell it from the others. */
const KINDS = {
  bins: { keys: ["fromKmh"], powers: BIN_SUMS },
  gears: { keys: ["fromKmh", "band"], powers: GEAR_SUMS },
};

/**
 * A trip's rows of `bins` and `gears` as vectors. A sum that a row lacks is 0.
 * @returns {import("../../shapes/analysis.js").Lessons}
 */
export const toSteadyLessons = (rows, source) =>
  Object.fromEntries(
    Object.entries(KINDS).flatMap(([kind, { keys, powers }]) =>
      rows[kind].map((row) => [
        [kind, source, ...keys.map((key) => row[key])].join("."),
        Object.keys(powers).map((name) => row[name] ?? 0),
      ]),
    ),
  );

/** The rows of one kind among some lessons, slowest first, with each fuel source put right by the pump. */
export const readSteadyLessons = (lessons, kind, corrections) => {
  const { keys, powers } = KINDS[kind];
  const [sums, exponents] = [Object.keys(powers), Object.values(powers)];
  const rows = new Map();
  for (const name of Object.keys(lessons)) {
    if (!name.startsWith(`${kind}.`)) continue;
    const [, source, ...place] = name.split(".");
    const factor = corrections[source] ?? 1;
    const row = rows.get(place.join()) ?? Object.fromEntries(keys.map((key, i) => [key, Number(place[i])]));
    const values = lessons[name];
    sums.forEach((sum, i) => (row[sum] = (row[sum] ?? 0) + values[i] * factor ** exponents[i]));
    rows.set(place.join(), row);
  }
  return [...rows.values()].sort((a, b) => a.fromKmh - b.fromKmh);
};
