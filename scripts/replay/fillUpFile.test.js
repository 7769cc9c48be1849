import { MAX_FILL_UPS } from "../../src/services/driveFiles/limits.js";
import { readFillUps } from "./fillUpFile.js";

const STARTS_MS = [1, 2, 3].map((day) => Date.UTC(2024, 0, day, 8));
const HEADER = "after_drive,litres,odometer_km,full,cost";
const read = (...lines) => readFillUps(lines.join("\n"), { tankL: null }, STARTS_MS);
const clean = () => read(HEADER, "0,41.3,52340,yes,70.125", "2,8,52900,no,", "2,30.5,52910,yes,55");

test("each fill-up falls just before its drive, in the file's order", () => {
  const [first, second, third] = clean();
  expect(first).toMatchObject({ litres: 41.3, odometerKm: 52_340, full: true, cost: 70.125 });
  expect(second).toMatchObject({ full: false, cost: null });
  const times = [first.atMs, STARTS_MS[0], STARTS_MS[1], second.atMs, third.atMs, STARTS_MS[2]];
  expect([...new Set(times)].sort((a, b) => a - b)).toEqual(times);
});

test("a spreadsheet's spelling gives the same fill-ups", () => {
  const header = "After drive;Litres;Odometer km;Full;Cost";
  expect(
    read(
      "\ufeffMy car\r",
      header,
      "2;8;52.900;No;",
      ";;;;",
      "2;30,5;52 910;YES;€55",
      "0;41,3;52.340;Yes;70,125",
    ),
  ).toEqual(clean());
});

test("a reading may be left out, and a row that the form would question stands unconfirmed", () => {
  const fillUps = read(HEADER, "0,40,52000,yes,70", "1,6,,no,", "2,40,412,yes,7000");
  expect(fillUps.map(({ odometerKm }) => odometerKm)).toEqual([52_000, null, 412]);
  expect(fillUps.filter(({ confirmed }) => confirmed)).toEqual([]);
});

test.each([
  [
    ["after_drive,gallons,odometer_km,full", "0,9,100,yes"],
    "Line 1: the header needs a column named litres.",
  ],
  [["after_drive,litres,odometer_km,full,cost_eur", "0,9,100,yes,9"], "a column named cost."],
  [[HEADER, "3,40,100,yes,70"], "Line 2: after_drive must be a whole number from 0 to 2"],
  [[HEADER, ",40,100,yes,70"], "Line 2: after_drive"],
  [[HEADER, "0,40,100,perhaps,70"], "Line 2: full must be yes or no."],
  [[HEADER, "0,lots,100,yes,70"], "Line 2, litres: Enter a number"],
  [[HEADER, "0,-40,100,yes,70"], "Line 2, litres: "],
  [[HEADER, "0,40,far,yes,70"], "Line 2, odometer_km: Enter a number"],
  [[HEADER, ...Array(MAX_FILL_UPS + 1).fill("0,40,100,yes,70")], "more than 10,000 fill-ups"],
])("a faulty file is refused with its cause (%#)", (lines, cause) =>
  expect(() => read(...lines)).toThrow(cause),
);
