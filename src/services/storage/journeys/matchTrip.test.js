import fs from "node:fs";
import { groups, range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { RELEASES, pagesOf, zeroed } from "../../../../test/damagedFiles.js";
import { ROADS, addDrive } from "../../../../test/diaries.js";
import { asFile, exportText } from "../../../../test/exportFiles.js";
import { addRoute, analysisAlong, routeThrough } from "../../../../test/madeRoutes.js";
import { addCar, newScratch, newStorage } from "../../../../test/scratchTrips.js";
import { foundIn } from "../../../../test/traces.js";
import { refreshReports } from "../../trips/refresh.js";
import { updateTrip } from "../sql.js";
import { importData } from "../transfer/importData.js";
import { putTrip } from "../tripRepository.js";

// prettier-ignore
const [WORK, BY_NORTH, HOME, SHOP] = [
  [[0, 0], [2, 0], [10, 2]], [[0, 0], [2, 0], [5, 5], [10, 2]], [[10, 2], [2, 0], [0, 0]], [[0, 0], [-2, 1]],
].map((corners) => routeThrough(corners));

/** To work, and on eastwards. */
const past = (km) =>
  routeThrough([
    [0, 0],
    [2, 0],
    [10, 2],
    [10 + km + 0.001, 2],
  ]);

let storage, scratch, car, day;
beforeEach(async () => {
  scratch = newScratch();
  ({ storage } = scratch);
  [car, day] = [await addCar(storage), 0];
});

const drive = async (...routes) => {
  const ids = [];
  for (const route of routes) ids.push(await addRoute(storage, car, route, day++));
  return ids;
};
const tripsOf = (ids) => Promise.all(ids.map((id) => storage.trips.get(id)));
const journeyOf = async (id) => (await storage.trips.get(id)).journeyId;
const name = async (id, text) => storage.journeys.rename(await journeyOf(id), text);
const namesOf = async (ids) => (await tripsOf(ids)).map(({ journeyName }) => journeyName);

/** "A1 A2 B1 -": a letter for each journey and a number for each of its ways, as they first appear. */
const labelsOf = async (ids) => {
  const trips = await tripsOf(ids);
  const place = (among, trip, field) => [...new Set(among.map((each) => each[field]))].indexOf(trip[field]);
  const matched = trips.filter(({ journeyId }) => journeyId);
  const label = (trip) => {
    const own = matched.filter(({ journeyId }) => journeyId === trip.journeyId);
    return String.fromCharCode(65 + place(matched, trip, "journeyId")) + (place(own, trip, "wayId") + 1);
  };
  return trips.map((trip) => (trip.journeyId ? label(trip) : "-")).join(" ");
};

describe("a trip", () => {
  test("finds its journey and way from a real analysis, with an adapter or without", async () => {
    const roads = ["toWork", "home", "errand", "toWorkByNorth", "toWork", "errand"];
    const ids = [];
    for (const [n, road] of roads.entries())
      ids.push(await addDrive(storage, car, ROADS[road], { day: n, phone: n > 3 }));
    expect(await labelsOf(ids)).toBe("A1 B1 C1 A2 A1 C1");
  });

  test("meets no trip of another vehicle, and no demo trip", async () => {
    const others = [await addCar(storage), { ...car, demo: true }];
    const ids = await drive(WORK);
    for (const vehicle of others) ids.push(await addRoute(storage, vehicle, WORK));
    expect(await labelsOf(ids)).toBe("A1 B1 C1");
  });

  test("between two journeys joins them and their ways, under the name that one had", async () => {
    const ids = await drive(past(0), past(0.7), past(0.7));
    await name(ids[1], "Work");
    await storage.journeys.takeOut(ids[2]);
    expect(await labelsOf(ids)).toBe("A1 B1 -");
    ids.push(...(await drive(past(0.35))));
    await storage.privacy.removeRoute(ids[2]);
    await storage.journeys.putBack(ids[2]);
    expect([await labelsOf(ids), await namesOf(ids)]).toEqual(["A1 A1 A1 A1", Array(4).fill("Work")]);
  });

  test("between two that the driver has named goes to the nearer", async () => {
    const ids = await drive(past(0), past(0), past(0.7));
    await name(ids[0], "Work");
    await name(ids[2], "Gym");
    expect(await namesOf([...ids, ...(await drive(past(0.4)))])).toEqual(["Work", "Work", "Gym", "Gym"]);
  });

  test("between two named ones leaves them apart when it is put back, or parks again", async () => {
    const ids = await drive(past(0), past(0.7));
    await name(ids[0], "Work");
    await name(ids[1], "Gym");
    ids.push(...(await drive(past(0.38))));
    await storage.journeys.takeOut(ids[2]);
    await storage.journeys.putBack(ids[2]);
    await storage.reports.save(ids[2], analysisAlong(past(0.3)));
    expect(await namesOf(ids)).toEqual(["Work", "Gym", "Gym"]);
  });

  test("whose report cannot be made again is matched by the route that it has", async () => {
    const ids = await drive(WORK);
    ids.push(await addRoute(storage, car, WORK));
    await storage.journeys.takeOut(ids[1]);
    const asUpgraded = { leftJourney: 0, formerJourneyId: null, formerWayId: null, analysisVersion: 1 };
    await storage.connection.run((db) => updateTrip(db, ids[1], asUpgraded));
    await refreshReports(storage);
    expect([await labelsOf(ids), (await storage.trips.get(ids[1])).cannotRemake]).toEqual(["A1 A1", true]);
  });

  test("whose fuel is in doubt has no journey until that is settled", async () => {
    const ids = [];
    for (const n of range(2)) ids.push(await addDrive(storage, car, ROADS.errand, { day: n }));
    const doubt = { fuelType: "diesel", fuelInDoubt: true, analysisVersion: 0 };
    await storage.connection.run((db) => updateTrip(db, ids[0], doubt));
    await refreshReports(storage);
    expect(await labelsOf(ids)).toBe("- A1");
    await storage.vehicles.update(car.id, { saidFuelType: "diesel" });
    await refreshReports(storage);
    expect(await labelsOf(ids)).toBe("A1 A1");
  });
});

describe("a journey", () => {
  test("is the same in any order of arrival", async () => {
    const routes = [past(0), past(0.4), past(0.75), BY_NORTH, HOME, SHOP, BY_NORTH, past(3)];
    for (const seed of range(12)) {
      car = await addCar(storage);
      const ids = [];
      for (const n of shuffler(randomLcg(seed))(range(routes.length))) [ids[n]] = await drive(routes[n]);
      expect(await labelsOf(ids)).toBe("A1 A1 A1 A2 B1 C1 A2 D1");
    }
  });

  test.each([0.05, 0.3])("does not follow ends that creep %s km a day", async (stepKm) => {
    const kms = range(0, 4, stepKm);
    const far = (km) =>
      routeThrough([
        [0, 0],
        [40, km],
      ]);
    const trips = await tripsOf(await drive(...kms.map(far)));
    const widths = groups(kms, (_, n) => trips[n].journeyId).map(([, own]) => own.at(-1) - own[0]);
    expect(Math.max(...widths)).toBeGreaterThan(1);
    expect(Math.max(...widths)).toBeLessThan(2);
  });

  test("keeps its usual trips together when odd ones at either side keep it from a neighbour", async () => {
    const ids = await drive(past(0), past(0.45), past(0.45), past(0.9), past(0.75));
    expect(await labelsOf(ids)).toBe("A1 A1 A1 B1 A1");
  });

  test("outlives the trips that the others were matched by", async () => {
    const [first, second, ...ids] = await drive(WORK, BY_NORTH, WORK, BY_NORTH);
    await storage.trips.remove(first);
    await storage.privacy.removeRoute(second);
    expect(await labelsOf([second, ...ids, ...(await drive(BY_NORTH, WORK))])).toBe("A1 A2 A1 A1 A2");
  });

  test("stays one, with its ways and name, while each route is kept for only a few days", async () => {
    const [random, ids] = [randomLcg(3), []];
    for (const n of range(90)) {
      ids.push(...(await drive(n % 3 ? past(0.3 * random()) : BY_NORTH)));
      if (n === 0) await name(ids[0], "Work");
      if (n >= 5) await storage.privacy.removeRoute(ids[n - 5]);
    }
    expect(await labelsOf(ids)).toBe(Array(30).fill("A1 A2 A2").join(" "));
    expect(new Set(await namesOf(ids))).toEqual(new Set(["Work"]));
  });

  test("that an export kept apart from another stays so, until a new trip is both", async () => {
    const ids = [];
    for (const id of ["one", "other"])
      ids.push(await addRoute(storage, car, WORK, day++, { journeyId: id, wayId: id }));
    expect(await labelsOf(ids)).toBe("A1 B1");
    expect(await labelsOf([...ids, ...(await drive(WORK))])).toBe("A1 A1 A1");
  });

  test.each([
    [null, "Shop"],
    ["Shop", "Shop"],
    ["Baker", "Baker / Shop"],
  ])("that two phones each found is one after an import: %s and Shop give %s", async (here, joined) => {
    const other = newStorage();
    await importData(other, asFile(await exportText(storage)));
    const ids = [await addDrive(storage, car, ROADS.errand, { day: 0 })];
    await name(ids[0], here);
    ids.push(await addDrive(other, car, ROADS.errand, { day: 1 }));
    await other.journeys.rename((await other.trips.get(ids[1])).journeyId, "Shop");
    await importData(storage, asFile(await exportText(other)));
    await refreshReports(storage);
    expect([await labelsOf(ids), await namesOf(ids)]).toEqual(["A1 A1", [joined, joined]]);
  });
});

describe("a trip that changes", () => {
  test("takes the journeys of the vehicle that it is moved to, or none without its route", async () => {
    const van = await addCar(storage);
    const ids = [...(await drive(WORK, WORK, WORK, WORK)), await addRoute(storage, van, WORK)];
    await storage.privacy.removeRoute(ids[1], ids[2]);
    for (const [n, { id }] of [van, van, car].entries()) await storage.trips.move(ids[n], id);
    expect(await labelsOf([...ids, ...(await drive(WORK))])).toBe("A1 - B1 B1 A1 B1");
  });

  test("leaves its journey when it ends elsewhere, and takes no other trip along", async () => {
    const ids = await drive(WORK, WORK, WORK, past(5));
    await storage.privacy.removeRoute(ids[1]);
    for (const id of ids.slice(0, 2)) await storage.reports.save(id, analysisAlong(past(5)));
    expect(await labelsOf([...ids, ...(await drive(WORK))])).toBe("A1 - B1 A1 B1");
  });

  test("stays when it only parks a little further on, or is measured anew", async () => {
    const ids = await drive(WORK, WORK, WORK);
    await storage.privacy.removeRoute(...ids.slice(1));
    await storage.reports.save(ids[0], analysisAlong(past(0.2)));
    const analysis = analysisAlong(WORK);
    await storage.reports.save(ids[1], { ...analysis, figures: { ...analysis.figures, distanceKm: 9 } });
    expect(await labelsOf(ids)).toBe("A1 A1 A1");
  });

  test("that ended just short of a journey is in it once it has driven the rest", async () => {
    const ids = await drive(past(0.7), WORK);
    expect(await labelsOf(ids)).toBe("A1 B1");
    await storage.reports.save(ids[1], analysisAlong(past(0.4)));
    expect(await labelsOf(ids)).toBe("A1 A1");
  });

  test("draws no other by a recording that an import has replaced", async () => {
    const [id] = await drive(WORK);
    const replacement = { trip: { id }, faultCodes: [], packed: { channels: "", positions: null } };
    await storage.connection.transaction((db) => putTrip(db, replacement));
    expect(await labelsOf([id, ...(await drive(WORK))])).toBe("A1 B1");
  });

  test("stays out once it is taken out, and draws no other, until it is put back", async () => {
    const ids = await drive(WORK, SHOP, WORK);
    for (const id of ids.slice(0, 2)) await storage.journeys.takeOut(id);
    await storage.reports.save(ids[0], analysisAlong(WORK));
    ids.push(...(await drive(WORK, SHOP)));
    expect(await labelsOf(ids)).toBe("- - A1 A1 B1");
    for (const id of ids) await storage.journeys.putBack(id);
    expect(await labelsOf(ids)).toBe("A1 B1 A1 A1 B1");
  });
});

describe("a name", () => {
  test.each([
    ["deleted", (id) => storage.trips.remove(id)],
    ["moved", async (id) => storage.trips.move(id, (await addCar(storage)).id)],
    ["driven on to another place", (id) => storage.reports.save(id, analysisAlong(past(5)))],
  ])("leaves no bytes once its last trip is %s", async (_, change) => {
    const ids = await drive(WORK, WORK);
    const journeyId = await journeyOf(ids[0]);
    await name(ids[0], " To the clinic ");
    await change(ids[0]);
    expect(await storage.journeys.get(journeyId)).toEqual({
      id: journeyId,
      vehicleId: car.id,
      name: "To the clinic",
    });
    expect(foundIn(scratch.folder, ["clinic"])).toEqual(["clinic"]);
    await change(ids[1]);
    expect([await storage.journeys.get(journeyId), foundIn(scratch.folder, ["clinic"])]).toEqual([null, []]);
    await expect(storage.journeys.rename(journeyId, "Late")).rejects.toThrow("no longer here");
  });

  test("comes back with a last trip that was taken out, also on a new phone", async () => {
    const ids = [];
    for (const n of range(2)) ids.push(await addDrive(storage, car, ROADS.errand, { day: n }));
    await name(ids[0], "Shop");
    for (const id of ids) await storage.journeys.takeOut(id);
    await storage.trips.remove(ids[0]);
    const other = newStorage();
    await importData(other, asFile(await exportText(storage)));
    for (storage of [storage, other]) {
      await storage.journeys.putBack(ids[1]);
      expect(await namesOf([ids[1]])).toEqual(["Shop"]);
    }
  });

  test.each([
    ["taken out and then deleted", 0],
    ["deleted, though another was once taken out", 1],
  ])("leaves no bytes once its last trip is %s", async (_, otherCount) => {
    const ids = await drive(WORK, ...Array(otherCount).fill(WORK));
    await name(ids[0], "To the clinic");
    await storage.journeys.takeOut(ids.at(-1));
    await storage.trips.remove(ids[0]);
    expect(foundIn(scratch.folder, ["clinic"])).toEqual([]);
  });

  test("goes with a last trip that is lost to damage", async () => {
    await name((await drive(WORK))[0], "To the clinic");
    await storage.connection.close();
    const bytes = fs.readFileSync(scratch.file);
    const own = pagesOf(bytes).filter((page) => page.name === "trips" && page.pagetype === "tail");
    const damaged = newScratch(zeroed(bytes, ...own));
    expect(await damaged.storage.trips.page()).toMatchObject([{ title: "Recovered trip", journeyId: null }]);
    expect(foundIn(damaged.folder, ["clinic"])).toEqual([]);
  });

  test("leaves no bytes when it is changed or removed, among many", async () => {
    const ids = await drive(...range(40).map((n) => past(3 * n)));
    const secrets = ids.map((_, n) => `Secret ${n}.`);
    for (const [n, id] of ids.entries()) await name(id, secrets[n].repeat(1 + (n % 5)));
    for (const [n, id] of ids.entries()) await name(id, n % 2 ? "  " : "Plain");
    expect(foundIn(scratch.folder, secrets)).toEqual([]);
    expect(await namesOf(ids.slice(0, 2))).toEqual(["Plain", null]);
  });
});

test.each(Object.keys(RELEASES))(
  "the trips of release %s get journeys in the background",
  async (release) => {
    storage = newStorage(RELEASES[release]);
    await refreshReports(storage);
    const trips = await storage.trips.page();
    expect(new Set(trips.map(({ hasRoute }) => hasRoute)).size).toBe(2);
    for (const trip of trips) expect(Boolean(trip.journeyId && trip.wayId)).toBe(trip.hasRoute);
    const { route, trip } = await storage.reports.get(trips.find(({ hasRoute }) => hasRoute).id);
    const again = await addRoute(storage, await storage.vehicles.get(trip.vehicleId), {
      route,
      km: trip.distanceKm,
    });
    expect(await labelsOf([trip.id, again])).toBe("A1 A1");
  },
);

test("whichever page is damaged, later trips still find their journey", async () => {
  const ids = await drive(WORK, SHOP, WORK, SHOP);
  await storage.connection.close();
  const bytes = fs.readFileSync(scratch.file);
  const isUsed = ({ name: table, pagetype }) =>
    table === "trips" ? pagetype === "tail" : /^cell|signposts|tripsBySpot/.test(table);
  const pages = pagesOf(bytes).filter(isUsed);
  expect(pages).toHaveLength(9);
  for (const page of pages) {
    storage = newStorage(zeroed(bytes, page));
    const listed = (await storage.trips.page()).map(({ id }) => id);
    const later = await drive(WORK, SHOP);
    const expected = await labelsOf([...later, ...ids.filter((id) => listed.includes(id))]);
    const labels = ids.flatMap((id, n) => (listed.includes(id) ? ["A1", "B1"][n % 2] : []));
    expect([page, expected]).toEqual([page, ["A1", "B1", ...labels].join(" ")]);
  }
});
