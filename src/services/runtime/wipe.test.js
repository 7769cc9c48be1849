import fs from "node:fs";
import path from "node:path";
import { setImmediate as nextTurn } from "node:timers/promises";
import { startStandIn } from "../../../test/aiServer.js";
import { exportText } from "../../../test/exportFiles.js";
import { fakeFiles, foundOnPhone, phoneFileNames } from "../../../test/fakeFiles.js";
import { CHARACTERS, SYSTEMS, toLocation } from "../../../test/fakePhone/characters.js";
import { phone } from "../../../test/fakePhone/phone.js";
import { resetFakeStore } from "../../../test/fakeStore.js";
import { tracesOfPlace } from "../../../test/traces.js";

const NAME = "Grandma's Beetle";
const NOTHING = { vehicles: 0, trips: 0, routes: 0, aiReports: 0 };
let app;

const relaunch = () => {
  phone.kill();
  const modules = ["locationTask", "recorder", "storage", "wipe", "credits", "aiReports", "transfer"];
  app = Object.assign(
    {},
    ...modules.map((name) => jest.requireActual(`./${name}.js`)),
    jest.requireActual("../../stores/preferenceStore.js"),
    jest.requireActual("../../stores/creditStore.js"),
    jest.requireActual("../../../test/storeTrip.js"),
  );
  app.keyValues = globalThis.phoneKeyValues;
};

const plantFile = (name) => {
  const file = path.join(globalThis.phoneFolder, name);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, NAME);
};

/** A phone in use, which gives its vehicle. */
const usedPhone = async (system = "ios") => {
  await app?.storage.connection.close();
  phone.reset({ system });
  relaunch();
  await app.storage.connection.destroy();
  await app.keyValues.clear();
  resetFakeStore();
  await app.startCredits();
  await app.setPreferences({ onboarded: true });
  return app.storage.vehicles.add({ name: NAME, fuelType: "petrol", massClass: "medium" });
};

const phoneWithTrip = async () => {
  const vehicle = await usedPhone();
  return app.storeTrip(vehicle);
};

const expectWiped = async (traces = []) => {
  expect(await app.storage.privacy.summary()).toMatchObject(NOTHING);
  expect(await app.storage.aiReports.listSent()).toEqual([]);
  expect(foundOnPhone([NAME, ...traces])).toEqual([]);
  expect(await app.keyValues.getAllKeys()).toEqual(["creditLedger"]);
  expect(phone.tasks.size).toBe(0);
};

test.each(SYSTEMS)("on %s a wipe stops the trip, and a late fix recreates nothing", async (system) => {
  const vehicle = await usedPhone(system);
  const begun = app.starter.begin({ vehicle, autoEndMin: 5 });
  await phone.stand(5);
  await begun;
  await phone.drive(50, 70);
  const [taskName] = phone.tasks.keys();
  const late = { ...phone.place, altM: 520, gpsSpeedKmh: 50 };

  await app.deleteMyData();
  for (const beforehand of [() => {}, relaunch]) {
    beforehand();
    await phone.deliver(taskName, {
      data: { locations: [toLocation(CHARACTERS[system], late, phone.clock.now())] },
    });
    await phone.drive(50, 20);
    await app.recorder.settled();
    await expectWiped(tracesOfPlace(late));
  }
});

test("a wipe takes side files, caches and stray settings, and leaves the folder that iOS has flagged", async () => {
  await usedPhone();
  const folder = path.join(globalThis.phoneFolder, "SQLite");
  const { ino } = fs.statSync(folder);
  ["SQLite/trips.db-journal", "cache/Exports/old.jsonl", "cache/tiles/1"].forEach(plantFile);
  await app.keyValues.setItem("fromAnOlderVersion", NAME);
  await app.deleteMyData();
  expect(phoneFileNames()).toEqual([]);
  expect(fs.statSync(folder).ino).toBe(ino);
  await expectWiped();
});

test("an AI Report that answers after the wipe recreates nothing, and its credit is back", async () => {
  const trip = await phoneWithTrip();
  let answer;
  const server = await startStandIn(() => new Promise((resolve) => (answer = resolve)));
  process.env.EXPO_PUBLIC_AI_SERVER_URL = server.url;
  try {
    const request = app.requestAiReport(trip);
    while (!answer) await nextTurn();
    await app.deleteMyData();
    answer({ json: {} });
    await request;
    await expectWiped();
    expect(app.useCreditStore.getState().balance).toBe(5);
  } finally {
    delete process.env.EXPO_PUBLIC_AI_SERVER_URL;
    await server.stop();
  }
});

test("a wipe stops an import that is under way", async () => {
  const vehicle = await usedPhone();
  for (const day of [1, 2, 3]) await app.storeTrip(vehicle, { day });
  fakeFiles.nextPick = await exportText(app.storage);
  await app.storage.connection.destroy();
  app.importFromFile();
  while ((await app.storage.privacy.summary()).trips === 0) await nextTurn();
  await app.deleteMyData();
  await phone.wait(5);
  await expectWiped();
});

test.each([
  ["the database", () => [app.storage.connection, "destroy"]],
  ["the settings", () => [app.keyValues, "getAllKeys"]],
  ["its own note", () => [app.keyValues, "removeItem"]],
])("a wipe that is killed before it removes %s finishes at the next launch", async (_what, target) => {
  await phoneWithTrip();
  const [owner, method] = target();
  const original = owner[method];
  await new Promise((reached) => {
    owner[method] = () => new Promise(reached);
    app.deleteMyData();
  });
  owner[method] = original;
  await app.storage.connection.close();

  relaunch();
  await app.finishInterruptedWipe();
  await expectWiped();
  await app.startCredits();
  expect(app.useCreditStore.getState().balance).toBe(5);
});

test("an ordinary launch removes only what a killed export or import left", async () => {
  await phoneWithTrip();
  ["cache/Exports/half.jsonl", "cache/DocumentPicker/chosen"].forEach(plantFile);
  await app.finishInterruptedWipe();
  expect(phoneFileNames().filter((name) => name.startsWith("cache"))).toEqual(["cache/log.txt"]);
  expect(await app.storage.privacy.summary()).toMatchObject({ trips: 1 });
});
