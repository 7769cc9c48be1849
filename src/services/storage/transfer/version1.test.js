import fs from "node:fs";
import { asFile, exportText, rewritten } from "../../../../test/exportFiles.js";
import { newStorage } from "../../../../test/scratchTrips.js";
import { loadReport } from "../../trips/loadReport.js";
import { refreshReports } from "../../trips/refresh.js";
import { importData } from "./importData.js";

const RELEASED = fs.readFileSync("test/released/1.0.0/export.jsonl", "utf8");
const [HEADER, ...LINES] = RELEASED.trim()
  .split("\n")
  .map((line) => JSON.parse(line));
const VEHICLES = LINES.slice(0, HEADER.vehicles);
const TRIPS = LINES.flatMap((line, i) => (line.trip ? { ...line, rows: LINES[i + 1].rows } : []));

/** As release 1.0.0 documented them, so that no table of today's code stands on both sides. */
const SCALES = [1, 100, 1e6, 1e6, 10, 100, 1, 1, 1, 100, 100, 1, 1, 1, 1, 1000, 1, 100];

const imported = async (text) => {
  const storage = newStorage();
  await importData(storage, asFile(text));
  return storage;
};

describe.each([
  ["an export from release 1.0.0", () => imported(RELEASED)],
  ["a new export made of it", async () => imported(await exportText(await imported(RELEASED)))],
])("%s", (_name, open) => {
  let storage;
  beforeAll(async () => {
    storage = await open();
  });

  it("gives every vehicle, and lists every trip by its old figures", async () => {
    const asFlags = (row, ...names) => ({
      ...row,
      ...Object.fromEntries(names.map((name) => [name, Boolean(row[name])])),
    });
    expect(await storage.vehicles.list()).toMatchObject(
      VEHICLES.map((row) => asFlags(row, "demo", "archived")),
    );
    expect((await storage.trips.page()).reverse()).toMatchObject(
      TRIPS.map(({ trip, route }) => ({
        ...asFlags(trip, "demo", "mixed"),
        coldStart: trip.coldStart === null ? null : Boolean(trip.coldStart),
        hasRoute: Boolean(route),
      })),
    );
  });

  it("gives every sample, fault code and AI Report", async () => {
    expect([TRIPS.length, TRIPS.flatMap(({ aiReports }) => aiReports).length]).toEqual([6, 1]);
    for (const { trip, rows, faultCodes, aiReports } of TRIPS) {
      const samples = await storage.samples.read(trip.id);
      HEADER.sampleColumns.forEach((name, place) => {
        expect(samples[name]).toEqual(rows.map((row) => row[place] && row[place] / SCALES[place]));
      });
      expect(await storage.samples.readFaultCodes(trip.id)).toEqual(faultCodes);
      expect((await storage.aiReports.get(trip.id))?.sections).toEqual(aiReports[0]?.sections);
    }
  });

  it("makes each report again, with the distance and climb of routes that were removed", async () => {
    expect(TRIPS.filter(({ route }) => !route)).toHaveLength(2);
    await refreshReports(storage);
    for (const { trip: old } of TRIPS) {
      const { trip, report } = await loadReport(storage, old.id);
      expect(report).not.toBeNull();
      expect(Math.abs(trip.distanceKm / old.distanceKm - 1)).toBeLessThan(0.01);
      expect(Math.abs(trip.climbM / old.climbM - 1)).toBeLessThan(0.1);
    }
  });
});

test("a trip that 1.0.0 exported with no report arrives for Retry, with the end that was recorded", async () => {
  const storage = await imported(
    rewritten(RELEASED, (records) => {
      const line = records.at(-2);
      Object.assign(line, { report: null, series: null, route: null });
      Object.assign(line.trip, { state: "failed", distanceKm: null, endedAt: line.trip.originMs + 600_000 });
    }),
  );
  expect(await storage.trips.unfinished()).toMatchObject([{ state: "failed", endT: 600, hasRoute: true }]);
});
