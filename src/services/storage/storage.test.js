import * as fc from "fast-check";
import { openNodeStorage, openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { RECORDED_CHANNELS } from "../shapes/channels.js";
import { DATABASE_VERSION } from "./migrate.js";

let storage, file, dispose, vehicle;
beforeEach(async () => {
  ({ storage, file, dispose } = openScratchStorage());
  vehicle = await storage.vehicles.add({
    name: "'); DROP TABLE trips; --",
    fuelType: "petrol",
    massClass: "small",
  });
});
afterEach(() => dispose());

const begin = (originMs = 0, car = vehicle) =>
  storage.trips.begin({ vehicle: car, originMs, title: "Drive" });

const addTrip = async (originMs, figures, car) => {
  const { id } = await begin(originMs, car);
  await storage.reports.save(id, madeAnalysis({ figures }));
  return id;
};

describe("samples", () => {
  test("come back as they went in, with unknowns as null", async () => {
    const { id } = await begin();
    await storage.samples.add(id, [{ t: 7, fixOffsetS: 0, lat: -33.865143, lon: 151.2099, gpsSpeedKmh: 0 }]);
    await storage.samples.add(id, [{ t: 7, rpm: 812, lambda: 0.997 }]);
    expect(await storage.samples.read(id)).toMatchObject({
      t: [7],
      lat: [-33.865143],
      gpsSpeedKmh: [0],
      altM: [null],
      rpm: [812],
      lambda: [0.997],
    });
  });

  test("do not depend on the order in which fixes arrive, or on repeats", async () => {
    const fix = fc.record({ t: fc.nat(4), offset: fc.integer({ min: -50, max: 49 }) });
    const toSample = ({ t, offset }) => ({ t, fixOffsetS: offset / 100, lat: t + offset / 100, lon: 9 });
    const store = async (fixes) => {
      const { id } = await begin();
      for (const sample of fixes.map(toSample)) await storage.samples.add(id, [sample]);
      return storage.samples.read(id);
    };
    const sameEitherWay = fc.asyncProperty(fc.array(fix), async (fixes) => {
      expect(await store([...fixes, ...fixes].reverse())).toEqual(await store(fixes));
    });
    await fc.assert(sameEitherWay, { seed: 1, numRuns: 30 });
  });

  test("are read whole across pages, and never from the next trip", async () => {
    const [first, second] = [await begin(), await begin()];
    const seconds = Array.from({ length: 7200 }, (_, t) => t);
    await storage.samples.add(
      first.id,
      [...seconds, -1, 2 ** 20].map((t) => ({ t, rpm: 900 })),
    );
    await storage.samples.add(second.id, [{ t: 1, rpm: 1 }]);
    expect((await storage.samples.read(first.id)).t).toEqual(seconds);
    expect((await storage.samples.read(second.id)).t).toEqual([1]);
  });

  test("read the same once packed, in every channel, and never change after that", async () => {
    const id = await addTrip(0);
    const rowAt = (t) => ({
      ...Object.fromEntries(RECORDED_CHANNELS.map((name) => [name, t])),
      t,
      fixOffsetS: 0,
    });
    await storage.samples.add(id, [1, 2, 5].map(rowAt));
    const readBoth = async () => [
      await storage.samples.read(id),
      await storage.samples.read(id, { fromT: 2, toT: 4 }),
    ];
    const live = await readBoth();
    expect(live).toMatchObject([{ t: [1, 2, 5], ethanolPct: [1, 2, 5] }, { lat: [2] }]);
    await storage.samples.pack(id);
    await storage.samples.add(id, [rowAt(6)]);
    expect(await readBoth()).toEqual(live);
    expect(await storage.connection.run((db) => db.getAllAsync("SELECT * FROM samples"))).toEqual([]);
  });

  test("go with their trip, and a late one recreates nothing", async () => {
    const { id } = await begin();
    await storage.samples.add(id, [{ t: 0, rpm: 900 }]);
    await storage.trips.remove(id);
    await storage.samples.add(id, [{ t: 1, rpm: 900 }]);
    expect(await storage.connection.run((db) => db.getAllAsync("SELECT * FROM samples"))).toEqual([]);
  });
});

describe("trips", () => {
  test("keep their analysis, and their own copy of the vehicle", async () => {
    const id = await addTrip(1000, { lPer100: 6 });
    await storage.vehicles.update(vehicle.id, { fuelType: "diesel" }, { correctTrips: false });
    expect(await storage.reports.get(id)).toMatchObject({
      trip: { state: "complete", fuelType: "petrol", endedAt: 4000, vehicleName: vehicle.name },
      report: { kept: true },
      route: null,
    });
  });

  test("know those before them of their vehicle and mode, newest first", async () => {
    const other = await storage.vehicles.add({ name: "Van", fuelType: "diesel", massClass: "large" });
    for (let n = 1; n <= 6; n++) await addTrip(n, { lPer100: n });
    await addTrip(7, { lPer100: 70, fuelShare: 0.5 });
    await addTrip(8, { mode: "phone" });
    await addTrip(9, { lPer100: 90 }, other);
    const id = await addTrip(10, { lPer100: 10 });
    await addTrip(11, { lPer100: 11 });
    const [earlier] = await storage.trips.earlier([await storage.trips.get(id)], 5);
    expect(earlier.map((trip) => trip.lPer100)).toEqual([70, 6, 5, 4, 3]);
  });

  test("are paged newest first, with none skipped when times tie", async () => {
    const ids = [await addTrip(1), await addTrip(2), await addTrip(2)];
    const first = await storage.trips.page({ limit: 1 });
    const rest = await storage.trips.page({ after: first[0] });
    expect([...first, ...rest].map(({ id }) => id)).toEqual(ids.reverse());
  });

  test("are listed between two times, oldest first", async () => {
    const ids = [await addTrip(3), await addTrip(2), await addTrip(1), await addTrip(4)];
    await begin(2);
    expect(await storage.trips.between({ vehicleId: vehicle.id, fromMs: 2, toMs: 4 })).toMatchObject([
      { id: ids[1], sums: { km: 10 } },
      { id: ids[0], distanceKm: 10 },
    ]);
  });

  test("protect their vehicle from deletion", async () => {
    await begin();
    await expect(storage.vehicles.remove(vehicle.id)).rejects.toMatchObject({
      code: "SQLITE_CONSTRAINT_FOREIGNKEY",
    });
  });
});

describe("the connection", () => {
  test("rolls back a failed change and carries on", async () => {
    const failing = storage.connection.change(async (db) => {
      await db.runAsync("DELETE FROM vehicles");
      throw new Error("stop");
    });
    const listed = storage.vehicles.list();
    await expect(failing).rejects.toThrow("stop");
    expect(await listed).toHaveLength(1);
  });

  test("refuses a database from a newer version", async () => {
    await storage.connection.run((db) => db.execAsync(`PRAGMA user_version = ${DATABASE_VERSION + 1}`));
    await expect(openNodeStorage(file).vehicles.list()).rejects.toThrow("newer version");
  });
});
