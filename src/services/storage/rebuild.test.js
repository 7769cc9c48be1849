import fs from "node:fs";
import path from "node:path";
import { range } from "d3-array";
import { randomLcg } from "d3-random";
import { createNodeDriver, openNodeStorage, openScratchStorage } from "../../../scripts/lib/nodeStorage.js";
import { tracesOfPlace } from "../../../test/traces.js";

const TRIPS = 60;

/** Trips whose rows grow after they were stored, as when engine readings join a fix, so that pages rebalance. */
const plantTrips = async (storage, random) => {
  const trips = [];
  for (let n = 0; n < TRIPS; n++) {
    const vehicle = await storage.vehicles.add({
      name: `Secret car ${n}.`,
      fuelType: "petrol",
      massClass: "small",
      adapterId: `AA:${n}:ZZ`,
    });
    const trip = await storage.trips.begin({ vehicle, originMs: n * 1e7, title: `Secret trip ${n}.` });
    const place = { lat: (40_123_457 + n * 377_001) / 1e6, lon: (-70_654_321 - n * 411_003) / 1e6 };
    trips.push({ ...trip, vehicle, place });
    await storage.recording.open(trip, { place });
    for (let fromT = 0, length = 60 + random() * 500; fromT < length; fromT += 10) {
      const seconds = range(fromT, fromT + 10);
      await storage.samples.add(
        trip.id,
        seconds.map((t) => ({ t, fixOffsetS: 0, ...place, gpsSpeedKmh: random() * 100 })),
      );
      await storage.samples.add(
        trip.id,
        seconds.map((t) => ({ t: t - 20, rpm: random() * 3000, mafGs: random() * 50 })),
      );
    }
    const route = JSON.stringify(Array(Math.ceil(random() * 150)).fill(place));
    await storage.connection.run((db) => db.runAsync("INSERT INTO routes VALUES (?, ?)", [trip.key, route]));
    await storage.trips.rename(
      trips[Math.floor(random() * n)].id,
      `Renamed ${"again ".repeat(random() * 8)}`,
    );
  }
  for (const trip of trips) await storage.trips.rename(trip.id, trip.title);
  return trips
    .map((trip) => [random(), trip])
    .sort(([a], [b]) => a - b)
    .map(([, trip]) => trip);
};

let scratch, trips;
const plant = async (seed) => {
  scratch = openScratchStorage();
  trips = await plantTrips(scratch.storage, randomLcg(seed));
};
afterEach(() => scratch.dispose());

const foundOnDisk = (traces) => {
  const bytes = Buffer.concat(
    fs.readdirSync(scratch.folder).map((name) => fs.readFileSync(path.join(scratch.folder, name))),
  );
  return traces.filter((trace) => bytes.includes(trace));
};

it("leaves no byte of a deleted trip or vehicle in the database's files", async () => {
  await plant(1);
  for (const { id, title, vehicle, place } of trips) {
    const traces = [...tracesOfPlace(place), id, title, vehicle.name, vehicle.adapterId];
    expect(foundOnDisk(traces)).toEqual(traces);
    await scratch.storage.trips.remove(id);
    await scratch.storage.vehicles.remove(vehicle.id);
    expect(foundOnDisk(traces)).toEqual([]);
  }
});

it("leaves no position of a removed route, and keeps the trip's other samples", async () => {
  await plant(2);
  for (const { id, place } of trips) {
    const before = await scratch.storage.samples.read(id);
    await scratch.storage.privacy.removeRoute(id);
    expect(foundOnDisk(tracesOfPlace(place))).toEqual([]);
    expect(await scratch.storage.samples.read(id)).toMatchObject({
      t: before.t,
      gpsSpeedKmh: before.gpsSpeedKmh,
    });
  }
  expect(await scratch.storage.recording.load()).toBeNull();
});

it("deletes when the disk has no room for a rebuild, and rebuilds at the next launch", async () => {
  await plant(3);
  await scratch.storage.connection.close();
  let [isFull, rebuilds] = [true, 0];
  const open = async () => {
    const db = await createNodeDriver(scratch.file).open();
    const execAsync = async (sql) => {
      if (sql === "VACUUM" && isFull) throw new Error("database or disk is full");
      if (sql === "VACUUM") rebuilds++;
      return db.execAsync(sql);
    };
    return { ...db, execAsync };
  };
  const storage = openNodeStorage(scratch.file, { driver: { open } });
  const deleted = trips.slice(0, TRIPS / 2);
  for (const { id } of deleted) await storage.trips.remove(id);

  await storage.connection.run((db) => db.execAsync("DELETE FROM recording"));
  isFull = false;
  for (let launch = 0; launch < 2; launch++) {
    await storage.connection.close();
    expect(await storage.privacy.summary()).toMatchObject({ trips: TRIPS / 2 });
  }
  expect(rebuilds).toBe(1);
  expect(foundOnDisk(deleted.flatMap(({ place }) => tracesOfPlace(place)))).toEqual([]);
  await storage.connection.close();
});

it("leaves a discarded trip's rebuild to the first launch with no trip under way", async () => {
  await plant(4);
  const { connection, recording } = scratch.storage;
  const isOwed = async () =>
    (await connection.run((db) => db.getFirstAsync("PRAGMA application_id"))).application_id;
  const { tripId, json } = await connection.run((db) =>
    db.getFirstAsync("SELECT id AS tripId, json FROM recording JOIN trips ON key = trip"),
  );
  const discarded = trips.find(({ id }) => id !== tripId);
  await recording.discard({ tripId: discarded.id, isCurrent: () => true });
  await connection.close();
  expect([await isOwed(), await recording.load()]).toEqual([1, JSON.parse(json)]);

  await connection.run((db) => db.execAsync("DELETE FROM recording"));
  await connection.close();
  expect(await isOwed()).toBe(0);
  expect(foundOnDisk(tracesOfPlace(discarded.place))).toEqual([]);
});
