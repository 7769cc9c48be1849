import * as fc from "fast-check";
import { CHANNELS, CHANNEL_NAMES } from "../shapes/channels.js";
import { readDriveCsv, writeDriveCsv } from "./driveCsv.js";
import { MAX_FILE_MB } from "./limits.js";

const CLEAN = `t_s,lat,lon,gps_speed_kmh,rpm,maf_gs
0,51.5,-0.125,0,850,
1.5,,,12.25,1200,5.125
`;
const ROWS = [
  { tS: 0, lat: 51.5, lon: -0.125, gpsSpeedKmh: 0, rpm: 850 },
  { tS: 1.5, gpsSpeedKmh: 12.25, rpm: 1200, mafGs: 5.125 },
];
const german = CLEAN.replace(/,/g, ";").replace(/\./g, ",");
const eachLine = (change) => CLEAN.trim().split("\n").map(change).join("\n") + "\n";

describe("readDriveCsv", () => {
  it.each([
    ["a clean file", CLEAN],
    ["a byte-order mark and Windows line ends", `\ufeff${CLEAN.replace(/\n/g, "\r\n")}`],
    ["old Mac line ends", CLEAN.replace(/\n/g, "\r")],
    ["semicolons and decimal commas", german],
    ["thousands points beside decimal commas", german.replace("1200", "1.200")],
    ["a quoted thousands comma", CLEAN.replace("1200", '"1,200"')],
    ["a space between thousands", german.replace("1200", "1\u202f200")],
    ["tabs", CLEAN.replace(/,/g, "\t")],
    ["spaces after commas", CLEAN.replace(/,/g, ", ")],
    ["quotes around every cell", eachLine((line) => `"${line.replace(/,/g, '","')}"`)],
    ["a title, and Excel's separator line", `sep=,\nMy drive; 6 January\n\n${CLEAN}`],
    ["empty rows and comments", CLEAN.replace(/\n/g, "\n,,,,,\n\n# pause\n")],
    ["another letter case in the header", CLEAN.toUpperCase().replace("GPS_SPEED_KMH", "GPS Speed (kmh)")],
    ["columns that the app does not use", eachLine((line, i) => `${i ? "ok" : "note"},${line},`)],
    ["a repeated header", CLEAN.replace("\n1.5", `\n${CLEAN.split("\n")[0]}\n1.5`)],
    ["words for an empty cell", CLEAN.replace(",,,", ",NA,null,")],
    ["half a position as none", CLEAN.replace("1.5,,,", "1.5,51.6,,")],
    ["a typographic minus", CLEAN.replace("-", "\u2212")],
  ])("reads %s", (_name, text) => {
    expect(readDriveCsv(text)).toEqual(ROWS);
  });

  it.each([
    ["", "no header row with a t_s column"],
    ["t\0_\0s\0", "not UTF-8 text"],
    ["t_s,lat,lon\n", "Line 1: no rows follow"],
    ["t_s,rpm\n0,800", "Line 1: the header needs one of"],
    [CLEAN.replace("kmh", "mph"), "Line 1: the column gps_speed_mph must be named gps_speed_kmh"],
    [CLEAN.replace("maf_gs", "RPM"), "Line 1: two columns are named rpm"],
    [`Title\n\n${CLEAN.replace("1200", "fast")}`, 'Line 5: rpm "fast" is not a number'],
    [CLEAN.replace("1200", "0x10"), "is not a number"],
    [CLEAN.replace("1200", "1e999"), "is outside"],
    [CLEAN.replace("51.5", "151.5"), 'Line 2: lat "151.5" is outside -90 to 90'],
    [CLEAN.replace("lon", "note"), "Line 1: lat and lon must come together"],
    [CLEAN.replace("\n0,", "\n#DIV/0!,"), 'Line 2: t_s "#DIV/0!" is not a number'],
    [CLEAN.replace("\n1.5", "\n"), "Line 3: t_s is empty"],
    [CLEAN.replace("\n0,", "\n1799218800,"), 'Line 2: t_s "1799218800" is outside'],
    [CLEAN.replace("12.25", "12,25"), "Line 3: the row has 7 cells"],
    [`${CLEAN.slice(0, -10)}\n`, "Line 3: the row has 5 cells"],
    [CLEAN.replace("850", '"850'), "Line 2: a quotation mark is not closed"],
    ["t_s;obd_speed_kmh;rpm\n0;30;1.200\n", 'Line 2: rpm "1.200" could hold a decimal mark or a thousands'],
  ])("refuses %j, naming the cause", (text, cause) => {
    expect(() => readDriveCsv(text)).toThrow(cause);
  });

  it("refuses a file past the size limit", () => {
    expect(() => readDriveCsv(" ".repeat(MAX_FILE_MB * 1e6 + 1))).toThrow("larger than 50 MB");
  });

  it("reads back whatever was written, in either spelling of numbers", () => {
    const number = fc.integer({ min: -9e6, max: 9e6 }).map((whole) => whole / 1000 + 0);
    const row = fc.record(
      { tS: number, altM: number, rpm: number, wheelSpeedKmh: number },
      { requiredKeys: ["tS"] },
    );
    fc.assert(
      fc.property(fc.array(row), (rest) => {
        const rows = [{ tS: 0.5 }, ...rest];
        const text = writeDriveCsv(rows);
        expect(readDriveCsv(text)).toEqual(rows);
        expect(readDriveCsv(text.replace(/,/g, ";").replace(/\./g, ","))).toEqual(rows);
      }),
      { seed: 1 },
    );
  });

  it("carries every channel, point by point, at its stored precision", () => {
    const stored = ({ min, max, scale }) =>
      fc.integer({ min: Math.ceil(min * scale), max: max * scale }).map((whole) => whole / scale);
    const cells = Object.fromEntries(CHANNEL_NAMES.map((name) => [name, stored(CHANNELS[name])]));
    const row = fc.record({ tS: fc.nat(40_000), ...cells }, { requiredKeys: ["tS", "lat", "lon"] });
    fc.assert(
      fc.property(fc.array(row, { minLength: 1 }), (rows) => {
        expect(readDriveCsv(writeDriveCsv(rows))).toEqual(rows);
      }),
      { seed: 1 },
    );
  });

  it("takes no other fuel or ethanol column for one of its own", () => {
    const text = "t_s,obd_speed_kmh,fuel_level,ethanol_note\n0,30,55,1\n";
    expect(readDriveCsv(text)).toEqual([{ tS: 0, wheelSpeedKmh: 30 }]);
  });

  it("gives finite numbers or a plain error for any damage", () => {
    const damage = fc.array(fc.tuple(fc.nat(CLEAN.length), fc.nat(4), fc.constantFrom(...',;"\n.-e9 #', "")));
    fc.assert(
      fc.property(damage, (edits) => {
        const text = edits.reduce((so, [at, cut, put]) => so.slice(0, at) + put + so.slice(at + cut), CLEAN);
        let values = [];
        try {
          values = readDriveCsv(text).flatMap(Object.values);
        } catch (error) {
          expect(error.message).toMatch(/^(Line \d+:|The file) /);
        }
        expect(values.every(Number.isFinite)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
