import * as fc from "fast-check";
import { LOGGED_UTC_OFFSET_MIN, LOOK_ALIKES } from "../../../scripts/lib/lookAlikeLogs.js";
import { read } from "../../../test/readLogs.js";
import { writeDriveCsv } from "./driveCsv.js";

const rowsOf = async (...given) => (await read(...given)).drives.flat();
const lastRow = async (...given) => Object.assign({}, ...(await rowsOf(...given)));
const inPhoneZone = (wallMs) => new Date(new Date(wallMs).toISOString().slice(0, -1)).getTime();

const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((whole) => whole / 100);
const anyRows = fc
  .array(
    fc.record({
      ...{ lat: hundredths(1, 80), lon: hundredths(-170, -1), altM: hundredths(1, 3000) },
      ...{ gpsSpeedKmh: hundredths(1, 200), wheelSpeedKmh: hundredths(1, 200), rpm: hundredths(600, 6000) },
      ...{ mafGs: hundredths(1, 150), coolantC: hundredths(1, 110), lambda: hundredths(1, 2) },
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((rows) => rows.map((row, tS) => ({ tS, ...row })));
const SUMMER_DAY_MS = Date.UTC(2021, 5, 1);
/** Any second of 60 days, and often just before noon or midnight. */
const anyWallMs = fc
  .tuple(fc.nat(60), fc.oneof(fc.nat(86_399), fc.constantFrom(43_198, 86_398)))
  .map(([day, second]) => SUMMER_DAY_MS + (day * 86_400 + second) * 1000);

describe.each(Object.entries(LOOK_ALIKES))("%s", (format, write) => {
  it("gives back each value at its moment, whatever the units", () =>
    fc.assert(
      fc.asyncProperty(anyRows, anyWallMs, async (rows, wallMs) => {
        const { name, text } = write(rows, wallMs);
        const { drives, originMs } = await read(text, { name });
        const hasZone = ["torque", "gpx"].includes(format);
        const startMs = hasZone ? wallMs - LOGGED_UTC_OFFSET_MIN * 60_000 : inPhoneZone(wallMs);
        for (const { tS, ...values } of rows) {
          // A value that is only repeated is kept from the first row of its second.
          const earlyByMs = (row) => Math.round(startMs + tS * 1000 - (originMs + row.tS * 1000));
          const isThen = (row) => earlyByMs(row) >= 0 && earlyByMs(row) <= 500;
          const found = Object.assign({}, ...drives[0].filter(isThen));
          for (const channel of format === "gpx" ? ["lat", "lon", "altM"] : Object.keys(values))
            expect(found[channel === "lambda" ? "commandedLambda" : channel]).toBeCloseTo(values[channel], 4);
          expect(found.fuelRateLh).toBeUndefined();
        }
      }),
      { seed: 1, numRuns: 40 },
    ));

  it("gives finite numbers or a plain error for any damage", () => {
    const { name, text: clean } = write(fc.sample(anyRows, { seed: 2, numRuns: 1 })[0], SUMMER_DAY_MS);
    const edit = fc.tuple(fc.nat(clean.length), fc.nat(9), fc.constantFrom(...',;"\n.-e9 #<>:/(', ""));
    return fc.assert(
      fc.asyncProperty(fc.array(edit, { maxLength: 5 }), async (edits) => {
        const text = edits.reduce((so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut), clean);
        const outcome = await read(text, { name }).catch((error) => error);
        if (outcome.drives) {
          const values = [outcome.originMs ?? 0, ...outcome.drives.flat().flatMap(Object.values)];
          expect(values.filter((value) => value !== undefined && !Number.isFinite(value))).toEqual([]);
        } else {
          expect(outcome.name).toBe("Error");
          expect(outcome.message).toMatch(/^(Read as |Line \d+: |It h|The |This is no drive|No rows)/);
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

const torque = (columns, ...rows) =>
  [`GPS Time, Device Time,Speed (OBD)(km/h),${columns}`, ...rows, ""].join("\n");
const AT = "-,23-Feb-2022 06:34:27.403,50";
const long = (...rows) =>
  ['"SECONDS";"PID";"VALUE";"UNITS"', '"9.1";"Vehicle speed";"50";"km/h"', ...rows, ""].join("\n");

describe("dates", () => {
  it.each([
    ["GMT+05:30", "34:27.4", "01:04"],
    ["EST", "44615.27392", "11:34"],
  ])("goes by GPS Time in %s where Device Time is %s", async (zone, deviceTime, utc) => {
    const text = torque("Engine RPM(rpm)", `Wed Feb 23 06:34:27 ${zone} 2022,${deviceTime},50,900`);
    expect((await read(text)).originMs).toBe(Date.parse(`2022-02-23T${utc}:27Z`));
  });

  it.each([
    ["log.csv", 11, 7],
    ["CSVLog_20240712_143529.csv", 6, 12],
  ])("reads OBD Fusion's 12/07 month first, unless %s says otherwise", async (name, month, day) => {
    const text = "# StartTime = 12/07/2024 02:35:30.2580 PM\nTime (sec), Vehicle speed (MPH)\n0,10\n";
    expect((await read(text, { name })).originMs).toBe(new Date(2024, month, day, 14, 35, 30).getTime());
  });
});

it("reads all of a file's dates in one order", async () => {
  const text = "Time,Vehicle speed (km/h)\n12/05/2021 23:59:59,50\n13/05/2021 00:00:00,50\n";
  expect((await rowsOf(text)).map(({ tS }) => tS)).toEqual([0, 1]);
});

describe("columns", () => {
  it("follows a repeated header with other columns, and rows that get wider", async () => {
    const second =
      "GPS Time, Device Time,Engine RPM(rpm),Speed (OBD)(mph)\n-,24-Feb-2022 06:34:27.403,700,10,5";
    expect(await rowsOf(torque("Engine RPM(rpm)", `${AT},900`, second))).toMatchObject([
      { wheelSpeedKmh: 50, rpm: 900 },
      { wheelSpeedKmh: expect.closeTo(16.09), rpm: 700 },
    ]);
  });

  it("keeps the app's own fuel rate apart from the car's", async () => {
    const text = long(
      '"9.2";"Calculated instant fuel rate";"9";"L/h"',
      '"9.2";"Engine fuel rate";"4.16";"kg/hour"',
    );
    expect(await lastRow(text)).toMatchObject({ fuelRateKgH: 4.16, otherAppFuelLh: 9 });
  });

  it("takes a cfm for Torque's only in Torque's file", async () => {
    const { drives, notes } = await read(
      "Time,Vehicle speed (km/h),Mass air flow rate (cfm)\n08:00:00,50,9\n",
    );
    expect(drives).toEqual([[{ tS: 0, wheelSpeedKmh: 50 }]]);
    expect(notes).toMatchObject([{ kind: "unknownUnit" }]);
  });

  it("reads OBD Auto Doctor's names, on the day in the file's name", async () => {
    const text =
      "Time,Engine Coolant Temperature [Â°C],Vehicle Speed Sensor [km/h],Air Flow Rate from Mass Flow Sensor [g/s]\n" +
      "07:16:30.250,31,,\n07:16:30.750,31,12.0,4.5\n";
    expect(await read(text, { name: "2021-07-05_Golf.csv" })).toMatchObject({
      originMs: new Date(2021, 6, 5, 7, 16, 30).getTime(),
      drives: [
        [
          { tS: 0.25, coolantC: 31 },
          { tS: 0.75, wheelSpeedKmh: 12, mafGs: 4.5 },
        ],
      ],
    });
  });

  it("keeps the commanded mixture apart from the measured one", async () => {
    const text = torque(
      "Commanded Equivalence Ratio(lambda),O2 Sensor1 Wide Range Equivalence Ratio(λ)",
      `${AT},1,1.8`,
    );
    expect(await lastRow(text)).toMatchObject({ commandedLambda: 1, lambda: 1.8 });
  });

  it("takes OBD Fusion's first zeros for no reading, but not a later one", async () => {
    const text = "Time (sec), Vehicle speed (km/h), Intake air temperature (C)\n0,0,0\n1,5,1\n2,5,0\n";
    expect((await rowsOf(text)).map(({ intakeC }) => intakeC)).toEqual([undefined, 1, 0]);
  });

  it("says so of a unit that it does not know, and of a row without a time", async () => {
    const text = torque("Mass Air Flow Rate(oz/s),Engine RPM(rpm)", `${AT},3,900`, "Total,,50,3,900");
    const { drives, notes } = await read(text);
    expect(drives).toEqual([[{ tS: expect.closeTo(0.403), wheelSpeedKmh: 50, rpm: 900 }]]);
    expect(notes).toEqual([
      { kind: "unknownUnit", label: '"Mass Air Flow Rate(oz/s)"' },
      { kind: "untimed", count: 1 },
    ]);
  });

  it("counts a time that a spreadsheet broke, under a header in any brackets", async () => {
    for (const time of ["Time [sec]", "Time（sec）"]) {
      const { notes } = await read(`${time},Vehicle speed (km/h)\n0,5\n#DIV/0!,6\n# pause\n2,7\n`);
      expect(notes).toEqual([{ kind: "untimed", count: 1 }]);
    }
  });

  it("takes no unit in another script for none, and sees through a wrongly decoded degree", async () => {
    const text = torque("GPS Altitude(фут),Engine Coolant Temperature(Â°F)", `${AT},900,212`);
    expect(await lastRow(text)).toEqual({ tS: expect.closeTo(0.403), wheelSpeedKmh: 50, coolantC: 100 });
  });

  it("leaves out a GPX point from the network, and reads a speed in any namespace", async () => {
    const point = (second, inside) =>
      `<trkpt lat="4" lon="5"><time>2020-01-01T00:00:0${second}Z</time>${inside}</trkpt>`;
    const speed = "<extensions><x:speed>10</x:speed></extensions>";
    const text = `<gpx><trk>${point(0, "<src>network</src>")}${point(1, speed)}</trk></gpx>`;
    expect(await rowsOf(text)).toEqual([{ tS: 0, lat: 4, lon: 5, gpsSpeedKmh: 36 }]);
  });
});

describe("drives in one file", () => {
  it.each([
    ["goes back", 5000, 2],
    ["runs on", 9002, 1],
  ])("tells a repeated header at which the clock %s", async (_name, seconds, count) => {
    const part = (at) => long().replace("9.1", at);
    expect((await read(part(9000) + part(seconds))).drives).toHaveLength(count);
  });

  const rows = Array.from({ length: 200 }, (_, tS) => ({ tS, gpsSpeedKmh: 30 }));
  const readings = rows.map(({ tS }) => ({ tS, rpm: 900 }));
  it.each([
    ["one appended to another", [...rows, ...rows.slice(0, 90)], [200, 90]],
    ["halves in the wrong order", [...rows.slice(100), ...rows.slice(0, 100)], [200]],
    ["rows in reverse", [...rows].reverse(), [200]],
    ["all the fixes, then all the readings", [...rows, ...readings], [400]],
  ])("tells %s", async (_name, given, lengths) => {
    expect((await read(writeDriveCsv(given))).drives.map(({ length }) => length)).toEqual(lengths);
  });
});

const OWN = "t_s,gps_speed_kmh\n";

it.each([
  [
    "a translated name",
    long('"9.2";"Débit massique";"3";"g/sec"'),
    /^Read as Car Scanner.*"Débit massique".*language/,
  ],
  ["another script", 'time,"Скорость (km/h)"\n20:09:03.500,72\n', /^It has no speed.*"Скорость".*language/],
  [
    "translated units beside a position",
    'time,"Snelheid (km/u)",Latitude,Longtitude\n20:09:03,72,4,5\n',
    /language/,
  ],
  ["a translated Torque", "GPS-Zeit,Gerätezeit, G(calibrated)\n-,-,1\n", /^Read as Torque.*language/],
  [
    "a translated OBD Fusion",
    "# StartTime = 1/2/2024\nZeit (sek), Drehzahl\n",
    /^Read as OBD Fusion.*language/,
  ],
  [
    "a word for a number",
    torque("Engine RPM(rpm)", `${AT},9x`),
    /Line 2: Engine RPM\(rpm\) "9x" is not a number/,
  ],
  [
    "ruined times",
    torque("Engine RPM(rpm)", "34:27.4,34:27.4,50,900"),
    /Line 2: "34:27.4" is no date and time/,
  ],
  ["a log with no speed", "GPS Time, Device Time,Engine RPM(rpm)\n-,23-Feb-2022 06:34:27,900\n", /no speed/],
  ["a planned route", '<gpx><trk><trkpt lat="4" lon="5"/></trk></gpx>', /^Read as GPX.*no times/],
  ["an export", '{"format":"fuel-consumption-analyzer"}', /under Backup and import/],
  ["a locked backup", "age-encryption.org/v1\n-> scrypt", /under Backup and import/],
  ["an archive", "PK\x03\x04\0", /Unpack it/],
  ["a shopping list", "milk,eggs\n1,6\n", /^This is no drive/],
  ["a cell of 50,000 digits", `${OWN}0,${"1".repeat(50_000)}x\n`, /^Line 2: .* is too long for a number/],
  ["10 MB of blank lines", OWN + "\n".repeat(1e7), /more than 1.5 million lines/],
  ["an endless line", `${OWN}0,${" ".repeat(1e6)}`, /^Line 2: .* 100,000 characters/],
  ["a quotation mark left open", `${OWN}0,1\n1,"2\n${"3,4\n".repeat(1e5)}`, /^Line 3: a quotation mark/],
])("refuses %s, naming the cause", (_name, text, cause) => expect(read(text)).rejects.toThrow(cause));

it.each([
  ["a time of day", "Time,Velocity [km/h]\n07:16:30,5\n"],
  ["a date and time", "Time,Speed (knots)\n2021-07-05 07:16:30,5\n"],
  ["seconds", "Time (sec),Pressure (bar)\n0,5\n"],
  ["a GPS time", "GPS Time,Depth (m)\n1311234,5\n"],
  ["a process list", "PID,Seconds,CPU\n1,2,3\n"],
  ["a start time", "StartTime=12:00\na,b\n"],
])("blames no app for another program's file with %s", async (_name, text) => {
  const { message } = await read(text).catch((error) => error);
  expect(message).toMatch(/^(It has no speed|It holds no speed|Line \d: |This is no drive)/);
});

it("counts a Windows line end once, wherever the file is divided", async () => {
  for (const spaces of ["", " ", "  ", "   ", "    "])
    await expect(read(`t_s,gps_speed_kmh${spaces}\r\n${"0,1\r\n".repeat(53_000)}1,x\r\n`)).rejects.toThrow(
      "Line 53002:",
    );
});

it("counts lines across batches and tall cells", () =>
  expect(read(`t_s,gps_speed_kmh,note\n${'0,1,"a\nb"\n'.repeat(50_000)}1,x,\n`)).rejects.toThrow(
    "Line 100002:",
  ));
