import fs from "node:fs";
import { range } from "d3-array";
import * as fc from "fast-check";
import { LOGGED_UTC_OFFSET_MIN, LOOK_ALIKES, chosenFile } from "../../../../scripts/lib/lookAlikeLogs.js";
import { pagesOf, zeroed } from "../../../../test/damagedFiles.js";
import { ROADS, addDrive, roadThrough } from "../../../../test/diaries.js";
import { asFile, exportText, rewritten } from "../../../../test/exportFiles.js";
import { addCar, newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { importFiles } from "../../recording/importFiles.js";
import { simulateCommute } from "../../simulation/simulateCommute.js";
import { loadReport } from "../../trips/loadReport.js";
import { refreshReports } from "../../trips/refresh.js";
import { packSamples, unpackSamples } from "../packing/packSamples.js";
import { pick } from "../sql.js";
import { exportData } from "./exportData.js";
import { importData } from "./importData.js";

const { toWork, toWorkByNorth, errand } = ROADS;
const DIARY = [toWork, errand, toWork, toWorkByNorth, errand, toWork];
const [WORK, SHOP] = ["To Dr Weber", `Köln 🚗 "shop";--`];
/** The last trip is taken out. */
const NAMES = [WORK, SHOP, WORK, WORK, SHOP, null];

const tripsOf = async (storage) => (await storage.trips.page()).reverse();
const columnOf = async (storage, name) => (await tripsOf(storage)).map((trip) => trip[name]);
const placesOf = async (storage) =>
  (await tripsOf(storage)).map((trip) => pick(trip, ["journeyId", "wayId", "journeyName", "leftJourney"]));
/** Equal ids get equal letters, in the order in which they first come. */
const lettersOf = async (storage, name) => {
  const ids = await columnOf(storage, name);
  const distinct = [...new Set(ids.filter(Boolean))];
  return ids.map((id) => (id ? "abcdefgh"[distinct.indexOf(id)] : "-")).join("");
};
const storedNames = async ({ connection }) =>
  (await connection.run((db) => db.getAllAsync("SELECT name FROM journeys"))).map(({ name }) => name);

const importInto = async (storage, text, options) => {
  const added = await importData(storage, asFile(text), options);
  await refreshReports(storage);
  return added;
};
const phoneWith = async (text, options) => {
  const storage = newStorage();
  await importInto(storage, text, options);
  return storage;
};
/** The export with `edit(record, place)` in place of each trip's line, and without those for which it gives false. */
const withTrips = (text, edit) =>
  rewritten(text, (records) => {
    const trips = records.splice(records.findIndex(({ trip }) => trip));
    records.push(...trips.filter((record, place) => edit(record, place) !== false));
  });
const only = (text, ...places) => withTrips(text, (_record, place) => places.includes(place));
/** As release 1.1.0 would have written it. */
const asVersion2 = (text) =>
  rewritten(text, ([header, ...records]) => {
    header.version = 2;
    for (const record of records) {
      delete record.journey;
      delete record.trip?.leftJourney;
    }
  });

let original, bytes, places, whole, bare;
beforeAll(async () => {
  const { storage, file } = newScratch();
  const vehicle = await addCar(storage);
  for (const [day, road] of DIARY.entries()) await addDrive(storage, vehicle, road, { day });
  const trips = await tripsOf(storage);
  await storage.journeys.rename(trips[0].journeyId, WORK);
  await storage.journeys.rename(trips[1].journeyId, SHOP);
  await storage.journeys.takeOut(trips[5].id);
  [whole, bare] = [await exportText(storage), await exportText(storage, { withRoutes: false })];
  await storage.connection.close();
  [original, bytes, places] = [storage, fs.readFileSync(file), await placesOf(storage)];
  expect(await lettersOf(storage, "wayId")).toBe("abacb-");
  expect(await columnOf(storage, "journeyName")).toEqual(NAMES);
});

describe("on a new phone", () => {
  const explanationsOf = async (storage) => {
    const reports = await Promise.all((await tripsOf(storage)).map(({ id }) => loadReport(storage, id)));
    return JSON.parse(JSON.stringify(reports.map(({ explanation }) => explanation)));
  };

  test.each([
    ["with routes", () => whole, undefined],
    ["without routes", () => bare, undefined],
    ["whose routes this phone does not keep", () => whole, { keepsRoute: () => false }],
  ])("an export %s gives back each journey, way, name and report", async (_how, text, options) => {
    const storage = newStorage();
    await importData(storage, asFile(text()), options);
    expect(await placesOf(storage)).toEqual(places);
    await refreshReports(storage);
    expect(await explanationsOf(storage)).toEqual(await explanationsOf(original));
    expect(await importInto(storage, text(), options)).toMatchObject({ trips: 0, alreadyHere: 6 });
    expect(await placesOf(storage)).toEqual(places);
  });

  test.each([
    ["once its reports are made", (storage) => importInto(storage, whole)],
    ["before its reports are made", (storage) => importData(storage, asFile(whole))],
    [
      "whose routes came later",
      (storage) => importInto(storage, bare).then(() => importInto(storage, whole)),
    ],
    [
      "by the routes that are still kept",
      (storage) => importInto(storage, whole, { keepsRoute: (ms) => new Date(ms).getUTCDate() >= 8 }),
    ],
  ])("a new trip joins a restored journey and way, %s", async (_when, restore) => {
    const storage = newStorage();
    await restore(storage);
    await addDrive(storage, (await storage.vehicles.list())[0], toWorkByNorth, { day: 9 });
    await refreshReports(storage);
    expect(await lettersOf(storage, "journeyId")).toBe("abaab-a");
    expect(await lettersOf(storage, "wayId")).toBe("abacb-c");
    expect(await columnOf(storage, "journeyName")).toEqual([...NAMES, WORK]);
  });

  test("journeys whose ends are barely apart come back as they were, whichever routes are gone", async () => {
    const drive = fc.record({ eastKm: fc.constantFrom(0, 0.3, 0.6, 0.9), isRemoved: fc.boolean() });
    const property = fc.asyncProperty(fc.array(drive, { minLength: 4, maxLength: 5 }), async (drives) => {
      const storage = newStorage();
      const vehicle = await addCar(storage);
      for (const [day, { eastKm, isRemoved }] of drives.entries()) {
        // prettier-ignore
        const id = await addDrive(storage, vehicle, roadThrough([[0, 0], [0, 2], [eastKm, 3]]), { day });
        if (isRemoved && day % 2) await storage.privacy.removeRoute(id);
      }
      expect(await placesOf(await phoneWith(await exportText(storage)))).toEqual(await placesOf(storage));
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test("a trip that was taken out can be put back, with no route to tell where", async () => {
    const storage = await phoneWith(bare);
    await storage.journeys.putBack((await tripsOf(storage))[5].id);
    expect(await lettersOf(storage, "wayId")).toBe("abacba");
  });

  test("the trips of export 2 find their journeys", async () => {
    expect(await lettersOf(await phoneWith(asVersion2(whole)), "wayId")).toBe("abacba");
  });

  test.each(range(1, 4))(
    "an import cut off at trip %i has no name without a trip, and can be finished",
    async (count) => {
      const storage = newStorage();
      const run = (sql) => storage.connection.run((db) => db.execAsync(sql));
      await run(`CREATE TRIGGER noRoom BEFORE INSERT ON recordings WHEN new.trip = ${count}
      BEGIN SELECT raise(ABORT, 'no room'); END`);
      await expect(importInto(storage, whole)).rejects.toMatchObject({ message: "no room" });
      expect(await storedNames(storage)).toEqual(NAMES.slice(0, count - 1));
      await run("DROP TRIGGER noRoom");
      await refreshReports(storage);
      await importInto(storage, whole);
      expect(await placesOf(storage)).toEqual(places);
    },
  );
});

describe("what the driver did here since the backup stands", () => {
  test.each([["Work"], [null]])(
    "a journey's name that became %s, also when a deleted trip returns",
    async (name) => {
      const storage = newStorage(bytes);
      await storage.journeys.rename(places[0].journeyId, name);
      await storage.trips.remove((await tripsOf(storage))[0].id);
      expect(await importInto(storage, whole)).toMatchObject({ trips: 1 });
      expect(await columnOf(storage, "journeyName")).toEqual([name, SHOP, name, name, SHOP, null]);
    },
  );

  test("a trip that was taken out, put back or moved", async () => {
    const storage = newStorage(bytes);
    const [ids, van] = [await columnOf(storage, "id"), await addCar(storage, { name: "Van" })];
    await storage.journeys.takeOut(ids[0]);
    await storage.journeys.putBack(ids[5]);
    await storage.privacy.removeRoute(ids[1]);
    for (const id of [ids[1], ids[4]]) await storage.trips.move(id, van.id);
    await refreshReports(storage);
    const before = await placesOf(storage);
    await importInto(storage, whole);
    expect(await placesOf(storage)).toEqual(before);
    expect(before.map(({ leftJourney }) => leftJourney)).toEqual([true, false, false, false, false, false]);
  });
});

describe("on a phone that has some of the trips", () => {
  test("those that have no journey take the export's, with routes or without", async () => {
    for (const text of [bare, whole]) {
      const storage = await phoneWith(asVersion2(bare));
      expect(await lettersOf(storage, "journeyId")).toBe("------");
      await importInto(storage, text);
      expect(await placesOf(storage)).toEqual(places);
    }
  });

  test("the others join the journey and way that were found here, with no route to tell, and bring the name", async () => {
    const storage = await phoneWith(asVersion2(only(whole, 2, 4)));
    const before = await columnOf(storage, "wayId");
    await importInto(storage, bare);
    expect(await lettersOf(storage, "wayId")).toBe("abacb-");
    expect(await columnOf(storage, "wayId")).toEqual(expect.arrayContaining(before));
    expect(await lettersOf(storage, "journeyId")).toBe("abaab-");
    expect(await columnOf(storage, "journeyName")).toEqual(NAMES);
  });

  test("one trip that is in the journey next door here gives that neither its name nor other trips", async () => {
    const storage = await phoneWith(
      withTrips(only(bare, 0, 1, 2, 3), ({ journey }, place) => {
        journey.name = null;
        if (place === 0) Object.assign(journey, { id: places[1].journeyId, wayId: places[1].wayId });
      }),
    );
    await importInto(storage, bare);
    expect(await columnOf(storage, "journeyName")).toEqual([SHOP, SHOP, WORK, WORK, SHOP, null]);
  });

  describe("a trip with no route, of which one phone has only the first minutes,", () => {
    const half = () =>
      withTrips(only(bare, 0), (record) => {
        const columns = Object.entries(unpackSamples(record.packed));
        record.packed = packSamples(
          Object.fromEntries(columns.map(([name, all]) => [name, all.slice(0, 150)])),
        );
        record.figures.distanceKm = 2;
        record.journey = { id: "half", wayId: "half", name: "To school" };
      });

    test("leaves that journey for the whole drive's", async () => {
      const storage = await phoneWith(half());
      expect(await importInto(storage, bare)).toMatchObject({ extended: 1 });
      expect(await placesOf(storage)).toEqual(places);
      expect(await storedNames(storage)).toEqual([WORK, SHOP]);
    });

    test("does not give the part's journey to the whole", async () => {
      const storage = await phoneWith(asVersion2(only(bare, 0)));
      await importInto(storage, half());
      expect([await lettersOf(storage, "journeyId"), await storedNames(storage)]).toEqual(["-", []]);
    });
  });
});

describe("on a phone that drove the journey too, in the same car under another id", () => {
  const phoneThatDrove = async (day, name) => {
    const storage = newStorage();
    const id = await addDrive(storage, await addCar(storage), toWork, { day });
    if (name) await storage.journeys.rename((await storage.trips.get(id)).journeyId, name);
    return storage;
  };

  test.each([
    [null, WORK],
    ["Work", `${WORK} / Work`],
  ])("and named it %s, the two are one journey, called %s", async (name, expected) => {
    const storage = await phoneThatDrove(9, name);
    for (const trips of [6, 0]) {
      expect(await importInto(storage, whole)).toMatchObject({ vehicles: 0, trips });
      expect(await lettersOf(storage, "wayId")).toBe("abacb-a");
      expect(await lettersOf(storage, "journeyId")).toBe("abaab-a");
      expect((await storedNames(storage)).sort()).toEqual([SHOP, expected]);
    }
    const [{ journeyId, vehicleId }] = await tripsOf(storage);
    expect(await storage.journeys.get(journeyId)).toEqual({ id: journeyId, vehicleId, name: expected });
  });

  test("a drive that both recorded brings its journey's name", async () => {
    const storage = await phoneThatDrove(0);
    expect(await importInto(storage, only(bare, 0))).toMatchObject({ alreadyHere: 1 });
    expect(await columnOf(storage, "journeyName")).toEqual([WORK]);
  });
});

test("two phones' exports on a third are one journey from the next trip on", async () => {
  const other = newStorage();
  await addDrive(other, await addCar(other), toWork, { day: 7 });
  const storage = await phoneWith(await exportText(other));
  await importInto(storage, whole);
  await addDrive(storage, (await storage.vehicles.list())[0], toWork, { day: 9 });
  expect(await lettersOf(storage, "wayId")).toBe("abacb-aa");
  expect(await columnOf(storage, "journeyName")).toEqual([...NAMES, WORK, WORK]);
});

describe("a trip that was cut short", () => {
  const ROWS = simulateCommute({ road: toWork, seed: 1, startCoolantC: 85 });
  const record = (storage, vehicle, rows) =>
    addDrive(storage, vehicle, toWork, { day: 9, alter: () => rows });
  const completions = {
    log: (storage, vehicle, { originMs }) => {
      const log = LOOK_ALIKES.torque(ROWS, originMs + LOGGED_UTC_OFFSET_MIN * 60_000);
      return importFiles(storage, [chosenFile(log)], { vehicle, autoEndMin: 5, keepsRoute: () => true });
    },
    export: async (storage, vehicle) => {
      const other = await phoneWith(only(whole));
      await record(other, vehicle, ROWS);
      await importInto(storage, await exportText(other));
    },
  };

  test.each(Object.keys(completions))(
    "joins the whole drive's journey once a %s completes it",
    async (by) => {
      const storage = newStorage(bytes);
      const [vehicle] = await storage.vehicles.list();
      const id = await record(storage, vehicle, ROWS.slice(0, 200));
      expect(await lettersOf(storage, "wayId")).toBe("abacb-d");
      await completions[by](storage, vehicle, await storage.trips.get(id));
      expect(await lettersOf(storage, "wayId")).toBe("abacb-a");
      expect(await columnOf(storage, "journeyName")).toEqual([...NAMES, WORK]);
    },
  );
});

test("a journey whose id is another vehicle's here gets one of its own, also in two goes", async () => {
  const storage = await phoneWith(
    rewritten(only(bare, 0), ([, { vehicle }, { trip, journey }]) => {
      Object.assign(vehicle, { id: "van", name: "Van", fuelType: "diesel" });
      Object.assign(trip, { id: "by van", vehicleId: "van", originMs: 0 });
      journey.name = "Deliveries";
    }),
  );
  await importInto(storage, only(bare, 1, 2));
  await importInto(storage, only(bare, 1, 2, 3));
  expect(await lettersOf(storage, "journeyId")).toBe("abcc");
  expect(await lettersOf(storage, "wayId")).toBe("abcd");
  expect(await columnOf(storage, "journeyName")).toEqual(["Deliveries", SHOP, WORK, WORK]);
});

test.each([
  ["name", "x".repeat(1001)],
  ["name", " "],
  ["name", 7],
  ["id", ""],
  ["id", "x".repeat(101)],
  ["wayId", null],
])("a file with a bad %s of a journey is refused, and changes nothing (%#)", async (field, value) => {
  const storage = newStorage();
  const text = withTrips(whole, ({ journey }, place) => void (place === 4 && (journey[field] = value)));
  await expect(importInto(storage, text)).rejects.toThrow(`damaged at line 7: journey.${field} is not valid`);
  expect(await storage.privacy.summary()).toMatchObject({ vehicles: 0, trips: 0 });
});

describe("damage to the names costs an export no trip and no journey", () => {
  const exported = async (storage) => {
    let text = "";
    const { losses } = await exportData(storage, { write: (line) => (text += line) });
    const restored = newStorage();
    await importData(restored, asFile(text));
    expect(await columnOf(restored, "wayId")).toEqual(places.map(({ wayId }) => wayId));
    return { losses, names: await storedNames(restored) };
  };

  test("with any of their pages zeroed, and the driver learns of a name that is lost", async () => {
    const pages = pagesOf(bytes).filter(({ name }) => /^(sqlite_autoindex_)?journeys/.test(name));
    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages) {
      const storage = newStorage(zeroed(bytes, page));
      const { losses, names } = await exported(storage);
      expect([WORK, SHOP]).toEqual(expect.arrayContaining(names));
      const isTold = losses.length + (await storage.recording.takeNotices()).length > 0;
      expect({ ...page, isTold }).toEqual({ ...page, isTold: names.length < 2 });
    }
  });

  test("with one that is unreadable, which is named once", async () => {
    const storage = newStorage(bytes);
    const sql = "UPDATE journeys SET name = x'01' WHERE name = ?";
    await storage.connection.run((db) => db.runAsync(sql, [WORK]));
    expect(await exported(storage)).toEqual({
      losses: [{ title: "A journey's name", lost: "all" }],
      names: [SHOP],
    });
  });
});
