import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";
import { LOOK_ALIKES } from "./lib/lookAlikeLogs.js";
import { writeDriveCsv } from "../src/services/driveFiles/driveCsv.js";

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "replay-"));
afterAll(() => fs.rmSync(folder, { recursive: true }));

const FILES = {
  "drive.csv": writeDriveCsv(simulateDrive({ seed: 4, durationS: 300 })),
  "2021-05-04 07-30.csv": writeDriveCsv(simulateDrive({ seed: 4, durationS: 300 })),
  "two.csv": [4, 5].map((seed) => writeDriveCsv(simulateDrive({ seed, durationS: 200 }))).join(""),
  "torque.csv": LOOK_ALIKES.torque(simulateDrive({ seed: 4, durationS: 300 }), Date.UTC(2021, 4, 3, 8)).text,
  "fill-ups.csv": "after_drive,litres,odometer_km,full,cost\n0,40,100,yes,60\n1,40,700,yes,80\n",
  "empty.csv": "",
  "broken.csv": "t_s,gps_speed_kmh\n0,10\n1,fast\n",
  "milliseconds.csv": "t_s,gps_speed_kmh\n0,10\n600000,10\n",
  "parked.csv": "t_s,gps_speed_kmh\n0,0\n1,0\n",
};
for (const [name, text] of Object.entries(FILES)) fs.writeFileSync(path.join(folder, name), text);

const replay = (...args) =>
  spawnSync(process.execPath, [path.resolve("scripts/replay.js"), ...args], {
    cwd: folder,
    encoding: "utf8",
  });

test("--json gives each kept trip with its file, and the vehicle's curve", () => {
  const { trips, vehicle } = JSON.parse(
    replay("--json", "--litres", "1,6", "parked.csv", "drive.csv").stdout,
  );
  expect(trips).toMatchObject([{ file: "drive.csv", mode: "adapter", endedBy: "stop", mixed: false }]);
  expect(trips[0].sentences.length).toBeGreaterThan(1);
  expect(Object.keys(vehicle)).toEqual([
    "bestSteadyKmh",
    "steadyBins",
    "steadyEstimate",
    "fillUps",
    "changes",
  ]);
});

test("a file is played at the time in its name, and its twin next day is held against its journey", () => {
  const [first, second] = JSON.parse(replay("--json", "2021-05-04 07-30.csv", "drive.csv").stdout).trips;
  const minutesAfter = (day, { startedAt }) => (new Date(startedAt) - new Date(2021, 4, day, 7, 30)) / 60_000;
  expect([minutesAfter(4, first), minutesAfter(5, second)]).toEqual([
    expect.closeTo(0, 0),
    expect.closeTo(0, 0),
  ]);
  expect(first).toMatchObject({ journey: expect.any(String), way: expect.any(String), usual: null });
  expect(second).toMatchObject({
    journey: first.journey,
    way: first.way,
    usual: { by: "journey", tripIds: [first.id], differenceLPer100: expect.closeTo(0, 2) },
  });
  expect(second.usual.causes.map(({ kind }) => kind)).toContain("way");
});

test("the report for a person is in the units asked for", () => {
  const { stdout } = replay("--units", "US", "drive.csv", "parked.csv");
  expect(stdout).toMatch(/Consumption +[\d.]+ mpg[^]*parked\.csv: no trip/);
  expect(stdout).not.toMatch(/km|NaN|undefined|null/);
});

test("--fill-ups prices each trip at the fill-up before it", () => {
  const { trips } = JSON.parse(
    replay("--json", "--fill-ups", "fill-ups.csv", "drive.csv", "drive.csv").stdout,
  );
  expect(trips.map(({ cost, fuelUsedL }) => cost / fuelUsedL)).toEqual([
    expect.closeTo(1.5),
    expect.closeTo(2),
  ]);
});

test("--average gives a phone-only trip its litres, and --change is told after so many files", () => {
  const run = (...args) => JSON.parse(replay("--json", ...args).stdout);
  const [lean, thirsty] = ["6", "9,0"].map((average) => run("--phone", "--average", average, "drive.csv"));
  expect(thirsty.trips[0].estimatedFuelL / lean.trips[0].estimatedFuelL).toBeGreaterThan(1.15);
  expect(run("--change", "0", "--change", "1", "drive.csv", "drive.csv").vehicle.changes).toMatchObject([
    { share: null, verdict: "nothingBefore" },
    { share: expect.closeTo(0, 2) },
  ]);
});

test("--ai-payload prints one body and nothing else", () => {
  const { stdout } = replay("--ai-payload", "--fuel", "hybrid", "drive.csv");
  expect(JSON.stringify(JSON.parse(stdout))).toMatch(/"hybrid"/);
});

test("--open prints every trip of a database, and of the export that --export makes of it", () => {
  const database = path.resolve("test/released/1.0.0/trips.db");
  const tripsOf = (...args) =>
    JSON.parse(replay("--json", ...args).stdout).trips.map(({ file, ...trip }) => trip);
  const trips = tripsOf("--export", "again.jsonl", "--open", database);
  expect(trips.map(({ hasRoute, hasAiReport }) => [hasRoute, hasAiReport].map(Number).join(""))).toEqual([
    "10",
    "00",
    "11",
    "10",
    "00",
    "10",
  ]);
  expect(tripsOf("--open", "again.jsonl")).toEqual(trips);
});

test("--key locks an export, and opens it however it is typed", () => {
  const key = "7kq2m-xw9fd-3hrtb-pz6nc-a8vje";
  const [made] = JSON.parse(
    replay("--json", "--export", "locked.age", "--key", key, "drive.csv").stdout,
  ).trips;
  const typed = key.toUpperCase().replaceAll("-", " ");
  expect(JSON.parse(replay("--json", "--key", typed, "--open", "locked.age").stdout).trips).toMatchObject([
    { id: made.id, distanceKm: made.distanceKm, hasRoute: true },
  ]);
  expect(replay("--open", "locked.age").stderr).toMatch(/^locked\.age: This file is locked/);
});

test("--export saves what it can of a database that will not open", () => {
  const cut = fs.readFileSync("test/released/1.0.0/trips.db").subarray(0, 100 * 4096);
  fs.writeFileSync(path.join(folder, "cut.db"), cut);
  const { status, stderr } = replay("--export", "saved.jsonl", "--open", "cut.db");
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/without its recording\.\ncut\.db: .* is damaged/),
  ]);
  expect(
    replay("--open", "saved.jsonl").stdout.match(/^saved\.jsonl( \(|: .* has no report)/gm),
  ).toHaveLength(6);
});

test.each([
  [["--open", "drive.csv"], /^drive\.csv: This file is not an export/],
  [["--open", "missing.db"], /^missing\.db: There is no such file/],
  [["missing.csv"], /^missing\.csv: There is no such file/],
  [["empty.csv"], /^empty\.csv: Line 1: the file is empty/],
  [["drive.csv", "broken.csv"], /^broken\.csv: Line 3: gps_speed_kmh "fast"/],
  [["milliseconds.csv"], /^milliseconds\.csv: .* more than 48 hours/],
  [["--fill-ups", "broken.csv", "drive.csv"], /^broken\.csv: .* after_drive column/],
  [["--fuel", "coal", "drive.csv"], /^--fuel coal: choose from petrol, diesel, hybrid/],
  [["--litres", "1598", "drive.csv"], /^--litres 1598: Enter litres, not cc/],
  [["--change", "2", "drive.csv"], /^--change 2: give a whole number from 0 to 1/],
  [["--key", "", "--export", "open.age", "drive.csv"], /^--key: a key is five groups/],
  [["--ai-payload", "parked.csv"], /^No trip was long enough/],
  [[], /^Name at least one drive file/],
])("%j fails with its cause", (args, message) => {
  expect(replay(...args)).toMatchObject({ status: 1, stdout: "", stderr: expect.stringMatching(message) });
});

it("gives two trips for two appended drives, and another app's log its own date", () => {
  expect(JSON.parse(replay("--json", "two.csv", "torque.csv").stdout).trips).toMatchObject([
    { file: "two.csv" },
    { file: "two.csv" },
    { file: "torque.csv", mode: "adapter", startedAt: "2021-05-03T06:00:00.000Z" },
  ]);
});
