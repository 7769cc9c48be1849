import CRC32 from "crc-32";
import * as fc from "fast-check";
import { withoutPositions } from "../../analysis/withoutPositions.js";
import { CHANNELS, CHANNEL_NAMES, toColumns } from "../../shapes/channels.js";
import { samplesFromDrive } from "../../simulation/driveSamples.js";
import { simulateDrive } from "../../simulation/simulateDrive.js";
import { packedWithoutPositions } from "./packedWithoutPositions.js";
import { inspectPacked, packPart, packSamples, replaceChannels, unpackSamples } from "./packSamples.js";
import { LARGEST_WHOLE } from "./wholeNumbers.js";

const SEEDED = { seed: 12, numRuns: 150 };
const DAMAGED = "This trip's recording is damaged.";

const anyWhole = fc.oneof(
  fc.integer({ min: -3, max: 3 }),
  fc.integer(),
  fc.constantFrom(LARGEST_WHOLE, -LARGEST_WHOLE),
  fc.constant(null),
);

const anySamples = fc
  .tuple(
    fc.subarray(CHANNEL_NAMES),
    fc.uniqueArray(fc.nat(2 ** 20 - 1), { maxLength: 70, size: "max" }),
    fc.infiniteStream(anyWhole),
  )
  .map(([names, seconds, wholes]) => {
    const valueOf = (name, whole = wholes.next().value) => whole && whole / CHANNELS[name].scale;
    const rowAt = (t) => ({ t, ...Object.fromEntries(names.map((name) => [name, valueOf(name)])) });
    return toColumns(seconds.sort((a, b) => a - b).map(rowAt));
  });

const resealed = (part, edit) => {
  const body = edit(part.slice(part.indexOf(" ") + 1));
  return `${CRC32.bstr(body)} ${body}`;
};

const SHORT = toColumns([
  { t: 0, lat: 46.420001, lon: -2.61, altM: 240.2, rpm: 900 },
  { t: 7, gpsSpeedKmh: 12.34 },
]);

test("any samples come back exactly", () => {
  fc.assert(
    fc.property(anySamples, (samples) => {
      const packed = packSamples(samples);
      expect(unpackSamples(packed)).toEqual(samples);
      expect(inspectPacked(packed)).toEqual({ count: samples.t.length, lastT: samples.t.at(-1) ?? -1 });
    }),
    SEEDED,
  );
});

test("the channels are the same wherever the car was, and open without the positions", () => {
  const packed = packSamples(SHORT);
  const unknown = [null, null];
  const nowhere = { ...SHORT, lat: unknown, lon: unknown, altM: unknown };
  expect(packSamples(nowhere)).toEqual({ channels: packed.channels, positions: null });
  expect(unpackSamples({ ...packed, positions: null })).toEqual(nowhere);
});

test("values are rounded to their scale, the absurd are held at a limit, and NaN is unknown", () => {
  const samples = toColumns([{ t: 0, gpsSpeedKmh: 1.236, accuracyM: Number.MAX_VALUE, rpm: NaN }]);
  expect(unpackSamples(packSamples(samples))).toMatchObject({
    gpsSpeedKmh: [1.24],
    accuracyM: [LARGEST_WHOLE],
    rpm: [null],
  });
});

test("a changed or missing character is always found", () => {
  const packed = packSamples(SHORT);
  for (const [name, text] of Object.entries(packed)) {
    for (let i = 0; i < text.length; i++) {
      const changed = text.slice(0, i) + (text[i] === "1" ? "2" : "1") + text.slice(i + 1);
      for (const bad of [changed, text.slice(0, i)]) {
        expect(() => inspectPacked({ ...packed, [name]: bad })).toThrow(DAMAGED);
        expect(() => unpackSamples({ ...packed, [name]: bad })).toThrow(DAMAGED);
      }
    }
  }
});

test("positions that are another trip's, or that hide among the channels, are refused", () => {
  const { channels, positions } = packSamples(SHORT);
  const another = packSamples(toColumns([{ t: 0, lat: 1 }])).positions;
  expect(() => inspectPacked({ channels, positions: another })).toThrow(DAMAGED);
  expect(() => inspectPacked({ channels: positions, positions: null })).toThrow(DAMAGED);
});

test("nonsense under a right checksum gives well-formed samples or the same error", () => {
  const { channels } = packSamples(SHORT);
  const edits = fc.tuple(fc.nat(channels.length - 12), fc.nat(3), fc.stringMatching(/^[A-Z0-9 ,=/]{0,4}$/));
  fc.assert(
    fc.property(edits, ([at, cut, text]) => {
      const edited = resealed(channels, (body) => body.slice(0, at) + text + body.slice(at + cut));
      let samples;
      try {
        samples = unpackSamples({ channels: edited, positions: null });
      } catch (error) {
        return error.message === DAMAGED;
      }
      const isColumn = (values) =>
        values.length === samples.t.length && values.every((value) => value === null || isFinite(value));
      return Object.values(samples).every(isColumn);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test("what was packed with other scales and channels still opens", () => {
  const { channels } = packSamples(SHORT);
  const older = resealed(channels, (body) =>
    body.replace("gpsSpeedKmh,100,", "gpsSpeedKmh,10,").replace("rpm,", "boostKpa,"),
  );
  const samples = unpackSamples({ channels: older, positions: null });
  expect(samples).toMatchObject({ t: [0, 7], gpsSpeedKmh: [null, 123.4], rpm: [null, null] });
  expect(samples).not.toHaveProperty("boostKpa");
});

test("an hour with an adapter takes under 45 KB", () => {
  const { channels, positions } = packSamples(
    toColumns(samplesFromDrive(simulateDrive({ seed: 1, durationS: 3600 }))),
  );
  expect(channels.length + positions.length).toBeLessThan(45_000);
});

test("taking the positions out of a packed recording gives what taking them out of its samples does", async () => {
  const packed = packSamples(toColumns(samplesFromDrive(simulateDrive({ seed: 3, durationS: 600 }))));
  const expected = packSamples(await withoutPositions(unpackSamples(packed)));
  expect(expected.channels).toMatch(/ rpm,.* riseM,/);
  expect(await packedWithoutPositions(packed)).toEqual(expected);
});

describe("replacing channels of a packed part", () => {
  const NAMES = ["rpm", "trackKmh", "riseM"];

  test("gives the new ones and all the others, whichever it had", () => {
    fc.assert(
      fc.property(anySamples, fc.subarray(NAMES), (samples, given) => {
        const packed = packSamples(samples);
        const others = Object.fromEntries(
          NAMES.map((name) => [name, samples.t.map((t) => (given.includes(name) ? t % 50 : null))]),
        );
        const channels = replaceChannels(packed.channels, packPart({ ...samples, ...others }, NAMES), NAMES);
        expect(unpackSamples({ ...packed, channels })).toEqual({ ...unpackSamples(packed), ...others });
      }),
      SEEDED,
    );
  });

  test.each([[["rpm"]], [["riseM"]]])("never makes a damaged one pass, with %j replaced", (names) => {
    const damaged = packSamples(SHORT).channels.replace("gpsSpeedKmh,100", "gpsSpeedKmh,10");
    const other = packPart({ ...SHORT, riseM: SHORT.t }, names);
    expect(() => inspectPacked({ channels: replaceChannels(damaged, other, names) })).toThrow(DAMAGED);
  });
});
