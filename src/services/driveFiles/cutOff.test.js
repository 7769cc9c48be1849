import * as fc from "fast-check";
import { LOOK_ALIKES } from "../../../scripts/lib/lookAlikeLogs.js";
import { change, drive, figuresOf, steady, withEngine } from "../../../test/drives.js";
import { read } from "../../../test/readLogs.js";
import { writeDriveCsv } from "./driveCsv.js";
import { toSeconds } from "./toSeconds.js";

const WALL_MS = Date.UTC(2021, 5, 1, 8);
const LINE_END = 10;
const { carScannerLong, torque } = LOOK_ALIKES;

const changed = (write, change) => (rows, wallMs) => {
  const { name, text } = write(rows, wallMs);
  return { name, text: change(text) };
};
const WRITERS = {
  ...LOOK_ALIKES,
  own: (rows) => ({ name: "drive.csv", text: writeDriveCsv(rows) }),
  // In these a number or a unit ends the line.
  ownShort: (rows) => ({
    text: `t_s,gps_speed_kmh\n${rows.map((row) => `${row.tS},${row.rpm}\n`).join("")}`,
  }),
  torqueShort: changed(torque, (text) => text.replace(/,[^,\n]*\n/g, "\n")),
  longUnquoted: changed(carScannerLong, (text) => text.replace(/(;"[^"]*"){2};\r/g, "").replace(/"/g, "")),
};

/** Every figure has digits to lose. */
const figure = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10 + 0.07);
const anyRows = fc
  .array(
    fc.record({
      ...{ lat: figure(10, 80), lon: figure(10, 170), altM: figure(100, 3000), gpsSpeedKmh: figure(10, 200) },
      ...{ wheelSpeedKmh: figure(10, 200), rpm: figure(600, 6000), mafGs: figure(10, 150) },
      ...{ coolantC: figure(10, 110), lambda: figure(1, 2) },
    }),
    { minLength: 3, maxLength: 3 },
  )
  .map((rows) => rows.map((row, i) => ({ tS: 10 + i, ...row })));

const valuesIn = async (bytes, name) => {
  const { drives, notes, originMs } = await read(bytes, { name });
  const values = drives
    .flat()
    .flatMap(({ tS, ...row }) => Object.entries(row).map((each) => `${tS} ${each}`));
  return { values, notes, originMs };
};

/** All of the whole lines is read, and nothing that the whole file does not say, but for a line's last number. */
const expectDriveUpTo = async ({ name, text }, cutsOf) => {
  const bytes = new TextEncoder().encode(text);
  const whole = await valuesIn(bytes, name);
  const firstCut = bytes.indexOf(LINE_END, bytes.length / 2) + 1;
  for (const length of cutsOf(firstCut, bytes.length)) {
    const wholeLines = await valuesIn(bytes.subarray(0, bytes.lastIndexOf(LINE_END, length - 1) + 1), name);
    const { values, ...rest } = await valuesIn(bytes.subarray(0, length), name);
    expect(values.slice(0, wholeLines.values.length)).toEqual(wholeLines.values);
    const unsaid = values.filter((value) => !whole.values.includes(value));
    expect(unsaid.length).toBeLessThanOrEqual(/\d\s+$/.test(text) ? 1 : 0);
    expect(rest).toEqual({ notes: [], originMs: whole.originMs });
  }
};

describe.each(Object.entries(WRITERS))("a log of the form %s", (_format, write) => {
  it("gives the drive up to wherever it is cut off", () =>
    fc.assert(
      fc.asyncProperty(anyRows, fc.array(fc.nat(), { minLength: 3, maxLength: 3 }), (rows, places) =>
        expectDriveUpTo(write(rows, WALL_MS), (from, to) =>
          places.map((at) => from + (at % (to - from + 1))),
        ),
      ),
      { seed: 1, numRuns: 10 },
    ));

  it("reads the same without its last line end", () =>
    fc.assert(
      fc.asyncProperty(anyRows, async (rows) => {
        const { name, text } = write(rows, WALL_MS);
        expect(await read(text.trimEnd(), { name })).toEqual(await read(text, { name }));
      }),
      { seed: 1, numRuns: 5 },
    ));

  it("believes no other cell that is half written in its last line", () =>
    expectDriveUpTo(write(fc.sample(anyRows, { seed: 2, numRuns: 1 })[0], WALL_MS), (from, to) =>
      Array.from({ length: Math.min(70, to - from) }, (_, i) => to - i),
    ));
});

it.each(["torque", "carScannerLong", "carScannerWide", "obdFusionStamps"])(
  "reads on where %s was started again after a cut",
  (format) => {
    const [rows] = fc.sample(anyRows, { seed: 3, numRuns: 1 });
    const [first, second] = [0, 3_000_000].map((ms) => WRITERS[format](rows, WALL_MS + ms).text);
    const lastLineAt = first.lastIndexOf("\n", first.length - 2) + 1;
    return fc.assert(
      fc.asyncProperty(fc.integer({ min: lastLineAt, max: first.trimEnd().length }), async (length) => {
        expect(await read(first.slice(0, length) + second)).toEqual(
          await read(first.slice(0, lastLineAt) + second),
        );
      }),
      { seed: 1, numRuns: 20 },
    );
  },
);

it.each([
  ["its unit", "SECONDS;PID;VALUE;UNITS\n1;Vehicle speed;50;km/h\n2;Altitude (GPS);300;fe"],
  ["half its position", "Time (sec),Latitude,Longitude,Vehicle speed (km/h)\n1,,,50\n2,51.5,7"],
])("leaves out a last row that has lost %s", async (_name, text) =>
  expect((await read(text)).drives).toEqual([[{ tS: 0, wheelSpeedKmh: 50 }]]),
);

describe.each([
  ["a longitude", "t_s,lat,lon", ["lat", "lon"]],
  ["a speed", "t_s,gps_speed_kmh", ["gpsSpeedKmh"]],
  ["a wheel speed", "t_s,maf_gs,obd_speed_kmh", ["mafGs", "wheelSpeedKmh"]],
])("%s that ends the file and has lost digits", (_name, header, fields) => {
  const lines = drive([...change(0, 105, 40), ...steady(105, 60)], withEngine({ mafGs: 15 })).map((row) =>
    [row.t, ...fields.map((field) => row[field].toFixed(6))].join(),
  );
  const text = [header, ...lines].join("\n");
  const tripOf = async (content) => figuresOf(toSeconds((await read(content)).drives[0]));

  it.each([3, 5, 7, 8])("moves no figure, cut by %d", async (cut) => {
    const { distanceKm, drivingScore } = await tripOf(text);
    expect(await tripOf(text.slice(0, -cut))).toMatchObject({
      distanceKm: expect.closeTo(distanceKm, 1),
      drivingScore,
    });
  });
});

it("reads a log that ends inside a character", async () => {
  const text =
    '"SECONDS";"PID";"VALUE";"UNITS"\n"1";"Vehicle speed";"50";"km/h"\n"2";"Intake air temperature";"9";"℃';
  const { drives } = await read(new TextEncoder().encode(text).slice(0, -1));
  expect(drives).toEqual([[{ tS: 0, wheelSpeedKmh: 50 }]]);
});

it.each([
  ["a closed quotation mark", '"2";"Vehicle speed";"51";"km/h"', [50, 51]],
  ["a last delimiter", "2;Vehicle speed;51;km/h;", [50, 51]],
  ["a line end that an editor added inside a cell", '"2";"Vehicle speed";"5\n', [50]],
])("knows by %s whether the last row is whole", async (_name, last, speeds) => {
  const { drives } = await read(`SECONDS;PID;VALUE;UNITS\n1;Vehicle speed;50;km/h\n${last}`);
  expect(drives[0].map(({ wheelSpeedKmh }) => wheelSpeedKmh)).toEqual(speeds);
});
