import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { createNodeDriver, openNodeStorage } from "../../../scripts/lib/nodeStorage.js";
import { madeAnalysis } from "../../../test/madeAnalysis.js";
import { newScratch } from "../../../test/scratchTrips.js";
import { foundIn, tracesOfPacked, tracesOfPlace } from "../../../test/traces.js";

const TRIPS = 60;

/** Rows that grow after they were stored, as when engine readings join a fix, so that pages rebalance. */
const plantSamples = async (storage, { id, place }, random) => {
  for (let fromT = 0, length = 60 + random() * 500; fromT < length; fromT += 10) {
    const seconds = range(fromT, fromT + 10);
    await storage.samples.add(
      id,
      seconds.map((t) => ({ t, fixOffsetS: 0, ...place, altM: random() * 500, gpsSpeedKmh: random() * 100 })),
    );
    await storage.samples.add(
      id,
      seconds.map((t) => ({ t: t - 20, rpm: random() * 3000, mafGs: random() * 50 })),
    );
  }
};

/** Gives the texts that it stored. */
const plantResults = async (storage, { id, key, place }, random) => {
  const secret = (what) => `Secret ${what} ${key}.`;
  const some = (value) => Array(Math.ceil(random() * 150)).fill(value);
  await storage.samples.addFaultCodes(id, 0, [secret("code")]);
  await storage.reports.save(
    id,
    madeAnalysis({
      route: { lat: [place.lat, place.lat + 0.01], lon: [place.lon, place.lon], pins: some(place) },
      report: some(secret("report")),
      sums: some(secret("sum")),
      lessons: { [secret("lesson")]: some(1) },
    }),
  );
  await storage.aiReports.begin({ id: `ai${key}`, tripId: id, bytes: 1 });
  await storage.aiReports.complete(`ai${key}`, { sections: some(secret("advice")), model: "any" });
  return ["code", "report", "sum", "lesson", "advice"].map(secret);
};

const plantTrips = async (storage, random, { isPacked }) => {
  const trips = [];
  for (let n = 0; n < TRIPS; n++) {
    const vehicle = await storage.vehicles.add({
      name: `Secret car ${n}.`,
      fuelType: "petrol",
      massClass: "small",
      adapterId: `AA:${n}:ZZ`,
    });
    const place = { lat: (40_123_457 + n * 377_001) / 1e6, lon: (-70_654_321 - n * 411_003) / 1e6 };
    const begun = await storage.trips.begin({ vehicle, originMs: n * 1e7, title: `Secret trip ${n}.` });
    const trip = { ...begun, vehicle, place };
    trips.push(trip);
    await storage.recording.open(trip, { tripId: trip.id, place });
    await plantSamples(storage, trip, random);
    trip.secrets = await plantResults(storage, trip, random);
    await storage.reports.readLessons(vehicle.id);
    // The trip before is packed while this one is still live.
    if (isPacked && n) await storage.samples.pack(trips[n - 1].id);
    await storage.trips.rename(
      trips[Math.floor(random() * n)].id,
      `Renamed ${"again ".repeat(random() * 8)}`,
    );
  }
  for (const trip of trips) await storage.trips.rename(trip.id, trip.title);
  return trips;
};

const plantHistory = async ({ isPacked }) => {
  const { storage: planting, file } = newScratch();
  const planted = await plantTrips(planting, randomLcg(isPacked ? 2 : 1), { isPacked });
  await planting.connection.close();
  return { planted, bytes: fs.readFileSync(file) };
};

const histories = {};
let scratch, storage, trips;

/** Gives the test its own copy of the history, byte for byte, and the trips in an order of its own. */
const plant = async (seed, options) => {
  const { planted, bytes } = await (histories[options.isPacked] ??= plantHistory(options));
  scratch = newScratch(bytes);
  storage = scratch.storage;
  trips = shuffler(randomLcg(seed))([...planted]);
};

const foundOnDisk = (traces) => foundIn(scratch.folder, traces);

describe.each([
  ["live", { isPacked: false }],
  ["packed", { isPacked: true }],
])("among %s trips", (_, options) => {
  /** Every form of a trip's positions and of its other channels, once the form that it is in has been found. */
  const tracesOfSamples = async ({ id, place }) => {
    const packed = await storage.samples.readPacked(id);
    const [positions, channels] = [tracesOfPacked(packed.positions), tracesOfPacked(packed.channels)];
    const isLive = !options.isPacked || (await storage.recording.isOpen(id));
    const places = tracesOfPlace(place);
    if (isLive) expect(foundOnDisk(places)).toEqual(places);
    // A piece can lie across two pages.
    else
      for (const all of [positions, channels])
        expect(foundOnDisk(all).length).toBeGreaterThan(0.7 * all.length);
    return { positions: [...places, ...positions], channels };
  };

  it("leaves no byte of a deleted trip or vehicle in the database's files", async () => {
    await plant(1, options);
    for (const trip of trips) {
      const { id, title, vehicle, secrets } = trip;
      const texts = [id, title, vehicle.name, vehicle.adapterId, ...secrets];
      expect(foundOnDisk(texts)).toEqual(texts);
      const { positions, channels } = await tracesOfSamples(trip);
      await storage.trips.remove(id);
      await storage.vehicles.remove(vehicle.id);
      expect(foundOnDisk([...texts, ...positions, ...channels])).toEqual([]);
    }
  });

  it("leaves no position of a removed route, and keeps the trip's other samples", async () => {
    await plant(2, options);
    for (const trip of trips) {
      const { t, gpsSpeedKmh } = await storage.samples.read(trip.id);
      const { positions } = await tracesOfSamples(trip);
      await storage.privacy.removeRoute(trip.id);
      expect(foundOnDisk(positions)).toEqual([]);
      expect(await storage.samples.read(trip.id)).toMatchObject({ t, gpsSpeedKmh });
    }
    expect([await storage.recording.load(), (await storage.privacy.summary()).routes]).toEqual([null, 0]);
  });

  it("leaves no position of a discarded trip while the next is under way", async () => {
    await plant(4, options);
    const session = await storage.recording.load();
    const before = await storage.samples.read(session.tripId);
    for (const trip of trips.filter(({ id }) => id !== session.tripId)) {
      const { positions } = await tracesOfSamples(trip);
      await storage.recording.discard({ tripId: trip.id, isCurrent: () => true });
      expect(foundOnDisk(positions)).toEqual([]);
    }
    expect([await storage.recording.load(), await storage.samples.read(session.tripId)]).toEqual([
      session,
      before,
    ]);
  });
});

it("keeps nothing of a packed trip or a vehicle on a page that rows share, where it could be copied", async () => {
  await plant(7, { isPacked: true });
  const traces = [];
  for (const { id, title, vehicle, secrets, place } of trips) {
    if (await storage.recording.isOpen(id)) continue;
    const { channels, positions } = await storage.samples.readPacked(id);
    const starts = [channels, positions].map((text) => text.slice(0, 24));
    traces.push(id, title, vehicle.name, vehicle.adapterId, ...secrets, ...starts, ...tracesOfPlace(place));
  }
  await storage.connection.close();
  const db = new Database(scratch.file);
  const pages = db.prepare("SELECT pageno FROM dbstat WHERE pagetype != 'overflow'").pluck().all();
  db.close();
  const file = fs.readFileSync(scratch.file);
  const shared = Buffer.concat(pages.map((page) => file.subarray((page - 1) * 4096, page * 4096)));
  expect(shared.includes("CREATE TABLE")).toBe(true);
  expect(traces.filter((trace) => shared.includes(trace))).toEqual([]);
});

it("leaves no earlier title, name or adapter", async () => {
  await plant(5, { isPacked: true });
  for (const { id, title, vehicle } of trips) {
    await storage.trips.rename(id, "Drive");
    await storage.vehicles.update(vehicle.id, { name: "Car", adapterId: null });
    expect(foundOnDisk([title, vehicle.name, vehicle.adapterId])).toEqual([]);
  }
});

it("deletes without writing the history afresh, and hands the space back", async () => {
  await plant(3, { isPacked: true });
  const statements = await storage.connection.run((db) => jest.spyOn(db, "execAsync"));
  const sizeOf = () => fs.statSync(path.join(scratch.folder, "trips.db")).size;
  const before = sizeOf();
  for (const { id } of trips.slice(0, 10)) await storage.privacy.removeRoute(id);
  for (const { id } of trips.slice(10)) await storage.trips.remove(id);
  expect(statements.mock.calls.join()).not.toMatch(/VACUUM|REINDEX/);
  expect(sizeOf()).toBeLessThan(before / 2);
});

it("writes the indexes afresh once, at the first launch with room and no trip under way", async () => {
  await plant(6, { isPacked: true });
  const { tripId } = await storage.recording.load();
  await storage.trips.remove(trips.find(({ id }) => id !== tripId).id);
  await storage.connection.close();
  const launch = async ({ isFull } = {}) => {
    const db = await createNodeDriver(scratch.file).open();
    let rebuilds = 0;
    const execAsync = async (sql) => {
      if (sql === "REINDEX trips" && isFull) throw new Error("database or disk is full");
      if (sql === "REINDEX trips") rebuilds++;
      return db.execAsync(sql);
    };
    const launched = openNodeStorage(scratch.file, { driver: { open: async () => ({ ...db, execAsync }) } });
    expect(await launched.privacy.summary()).toMatchObject({ trips: TRIPS - 1 });
    await launched.connection.run(() => db.execAsync("DELETE FROM recording"));
    await launched.connection.close();
    return rebuilds;
  };
  expect([await launch(), await launch({ isFull: true }), await launch(), await launch()]).toEqual([
    0, 0, 1, 0,
  ]);
});
