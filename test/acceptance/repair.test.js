import fs from "node:fs";
import path from "node:path";
import { act, screen } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { dismissNotice } from "../../src/stores/noticeStore.js";
import { RELEASES, pagesOf, upToDate, zeroed } from "../damagedFiles.js";
import { phoneFileNames } from "../fakeFiles.js";
import nativeSqlite from "../nativeSqlite.js";
import { freshInstall, openTab, renderApp } from "../renderApp.js";

const NOTICE = "Some stored data was damaged. All that could be read was kept.";

const installWithLost = async (bytes, table, kind) => {
  await freshInstall();
  dismissNotice();
  const page = pagesOf(bytes).find(({ name, pagetype }) => name === table && pagetype === kind);
  await storage.connection.close();
  fs.writeFileSync(path.join(nativeSqlite.defaultDatabaseDirectory, "trips.db"), zeroed(bytes, page));
};

const databaseFiles = () => phoneFileNames().filter((name) => name.endsWith(".db"));

test("a repair of a lost vehicle that is killed is made at the next launch, which lists the trips and says so", async () => {
  await installWithLost(await upToDate(RELEASES["1.1.0"]), "vehicles", "tail");
  let atKill;
  jest.spyOn(nativeSqlite, "backupDatabaseAsync").mockImplementationOnce(async () => {
    const files = phoneFileNames().map((name) => path.join(globalThis.phoneFolder, name));
    atKill = files.map((file) => [file, fs.readFileSync(file)]);
    throw new Error("Killed");
  });
  await expect(storage.vehicles.list()).rejects.toThrow("Killed");
  await storage.connection.destroy();
  for (const [file, bytes] of atKill) fs.writeFileSync(file, bytes);
  expect(databaseFiles()).toEqual(["SQLite/spare.db", "SQLite/trips.db"]);
  await storage.connection.run(() => {});
  expect(databaseFiles()).toEqual(["SQLite/trips.db"]);

  await renderApp();
  await openTab("Trips");
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  const [{ title }] = await storage.trips.page();
  expect((await screen.findAllByText(title)).length).toBeGreaterThan(0);
  await openTab("Vehicles");
  expect((await screen.findAllByText("Recovered vehicle")).length).toBeGreaterThan(0);
});

test("a recording that is found lost while the app is open is told at once", async () => {
  await installWithLost(await upToDate(RELEASES["1.1.0"]), "recordings", "tail");
  await renderApp();
  expect(screen.queryByText(NOTICE)).toBeNull();
  await act(async () => {
    for (const { id } of await storage.trips.page()) await storage.samples.read(id).catch(() => {});
  });
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});
