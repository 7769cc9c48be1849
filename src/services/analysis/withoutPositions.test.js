import { NO_FIX, PETROL_CAR, expectWithin, noise } from "../../../test/drives.js";
import { movedBy } from "../../utils/geo.js";
import { CHANNELS, channelsOf, toColumns } from "../shapes/channels.js";
import { samplesFromDrive } from "../simulation/driveSamples.js";
import { simulateDrive } from "../simulation/simulateDrive.js";
import { analyseTrip } from "./analyseTrip.js";
import { cleanRecording } from "./cleaning/cleanRecording.js";
import { roundTo } from "./series.js";
import { restoreTrack, withoutPositions } from "./withoutPositions.js";

const isBetween = ({ t }, from, to) => t >= from && t < to;

/** Each takes a source of noise, and gives a sample's changes, or null to drop it. */
const FAULTS = {
  "no fault": () => () => ({}),
  gaps: () => (sample) => (isBetween(sample, 200, 290) || isBetween(sample, 500, 530) ? null : {}),
  "a tunnel": () => (sample) => (isBetween(sample, 300, 420) ? NO_FIX : {}),
  "no GPS speed": () => () => ({ gpsSpeedKmh: null }),
  "a fix every 3 s, off the second": (next) => (sample) =>
    sample.t % 3 ? null : { fixOffsetS: Math.sin(next()) / 2 },
  "stray positions": (next) => (sample) => (next() > 1.8 ? movedBy(sample, 300 * next(), 300 * next()) : {}),
  drift: (next) => (sample) =>
    sample.gpsSpeedKmh < 1 ? { ...movedBy(sample, 4 * next(), 4 * next()), gpsSpeedKmh: next() ** 2 } : {},
};

const CASES = Object.keys(FAULTS).flatMap((fault, i) => [
  [fault, "the phone alone", 2 * i + 1],
  [fault, "an adapter", 2 * i + 2],
]);

const recorded = (fault, source, seed) => {
  const edit = FAULTS[fault](noise(seed));
  const rows = samplesFromDrive(simulateDrive({ seed, durationS: 900 }), { phone: source !== "an adapter" });
  return toColumns(
    rows.flatMap((row) => {
      const changes = edit(row);
      return changes ? { ...row, ...changes } : [];
    }),
  );
};

const asStored = (samples) => ({
  ...samples,
  ...Object.fromEntries(
    channelsOf("track").map((name) => [name, samples[name].map((v) => roundTo(v, CHANNELS[name].scale))]),
  ),
});

describe.each(CASES)("a drive with %s, from %s", (...kind) => {
  const samples = recorded(...kind);
  const analyse = (some) => analyseTrip({ samples: some, vehicle: PETROL_CAR });

  test("loses its positions and its route, and nothing else", async () => {
    const bare = asStored(await withoutPositions(samples));
    expect(new Set(channelsOf("position").flatMap((name) => bare[name]))).toEqual(new Set([null]));
    expect(bare.riseM.find((metres) => metres !== null)).toBe(0);
    for (const name of ["t", ...channelsOf("fix", "engine")]) expect(bare[name]).toEqual(samples[name]);

    const whole = await analyse(samples);
    expect(whole.route).not.toBeNull();
    expect(await analyse(bare)).toEqual({ ...whole, route: null });
    expect(await withoutPositions(bare)).toEqual(bare);
  });

  test("gets its figures back from the series that 1.0.0 kept", async () => {
    const { figures } = await analyse(samples);
    const { startT, series } = await cleanRecording({ samples, vehicle: PETROL_CAR });
    const erased = { ...samples, ...toColumns(samples.t.map((t) => ({ t }))) };
    for (const name of channelsOf("fix", "engine")) erased[name] = samples[name];

    const restored = restoreTrack(erased, { startT, ...series, distanceKm: figures.distanceKm });
    const again = (await analyse(restored)).figures;
    expect(again.stopCount).toBe(figures.stopCount);
    // A first or last second that lay between two fixes has no row to go back into.
    expectWithin(figures.durationS - again.durationS, 0, kind[0].includes("every 3 s") ? 4 : 0);
    expect(again.distanceKm / figures.distanceKm).toBeCloseTo(1, 2);
    expectWithin(again.climbM - figures.climbM, -1.5, 1.5);
  });
});

test.each([
  ["every 15 s", (row) => row.t % 15 === 0],
  ["only on the move", (row) => row.gpsSpeedKmh > 15],
])("a log that is written %s keeps its figures without its positions", async (_, isWritten) => {
  const rows = samplesFromDrive(simulateDrive({ seed: 2, durationS: 900 }), { phone: true });
  const samples = toColumns(rows.filter(isWritten));
  const whole = await analyseTrip({ samples, vehicle: PETROL_CAR });
  expect(whole.figures.stopCount).toBeGreaterThan(0);
  const bare = asStored(await withoutPositions(samples));
  expect(await analyseTrip({ samples: bare, vehicle: PETROL_CAR })).toEqual({ ...whole, route: null });
});
