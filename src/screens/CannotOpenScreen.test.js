import fs from "node:fs";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync, screen, waitFor } from "@testing-library/react-native";
import { importBackup, keepKey } from "../../test/backupSteps.js";
import { driversFolder, fakeFiles } from "../../test/fakeFiles.js";
import { addVehicle, freshInstall, press } from "../../test/renderApp.js";
import { App } from "../App.js";
import { storage } from "../services/runtime/storage.js";
import { useCreditStore } from "../stores/creditStore.js";
import { usePreferenceStore } from "../stores/preferenceStore.js";

const RELEASED = fs.readFileSync("test/released/1.0.0/trips.db");
const LEDGER = JSON.stringify([{ id: "a", delta: 12, reason: "carried" }]);

afterEach(() => storage.connection.destroy());

const launchWith = async (bytes) => {
  await freshInstall({ onboarded: true, units: "us" });
  await AsyncStorage.setItem("creditLedger", LEDGER);
  // What an earlier test left running opens the new database.
  await new Promise(setImmediate);
  await storage.connection.close();
  fs.writeFileSync(path.join(globalThis.phoneFolder, "SQLite", "trips.db"), bytes);
  await renderAsync(<App />);
};

test("from a cut-off file the driver saves what can be read, locked, starts afresh and imports it, with credits and settings", async () => {
  await launchWith(RELEASED.subarray(0, 100 * 4096));
  await screen.findByText(/^The file that holds your trips is damaged/);
  const folder = driversFolder();
  await press("Save what can be read");
  await press("Save");
  await keepKey();
  await screen.findByText(
    /The locked file holds 6 trips\.\s+Morning drive, Jan \d, 2027, .*: saved without its recording\.$/,
  );

  await press("Start afresh");
  await press("Erase trips and vehicles");
  await screen.findByText("No trips yet. Start one from Record.");
  expect([useCreditStore.getState().balance, usePreferenceStore.getState().units]).toEqual([12, "us"]);

  await importBackup(folder.read(folder.names()[0]));
  await screen.findByText("Added 6 trips and 2 vehicles.");
  await waitFor(async () => expect(await storage.reports.listStale()).toEqual([]));
});

test("a file that is no database says that nothing can be saved", async () => {
  await launchWith(Buffer.alloc(8192, "x"));
  driversFolder();
  await press("Save what can be read");
  await press("No routes", "radio");
  await press("Save");
  await screen.findByText(/^Nothing in the file that holds your trips can be read\./);
  expect(screen.getByRole("button", { name: "Start afresh" })).toBeOnTheScreen();
});

test("a file from a newer app is not offered for erasing", async () => {
  const newer = Buffer.from(RELEASED);
  newer.writeUInt32BE(99, 60);
  await launchWith(newer);
  await screen.findByText(/saved by a newer version/);
  expect(screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Try again",
    "Troubleshooting log",
  ]);
});

test("the log can be read and shared while the app cannot open", async () => {
  await launchWith(Buffer.alloc(8192, "x"));
  await screen.findByText("Your trips could not be opened");
  await press("Troubleshooting log");
  expect(screen.getByText(/Launch failed: .*not a database/)).toBeOnTheScreen();
  await press("Share the log");
  expect(fakeFiles.shared.at(-1).text).toContain("Launch failed");
  await press("Close the log");
  expect(screen.getByRole("button", { name: "Start afresh" })).toBeOnTheScreen();
});

test("unreadable settings are reset only when asked, and cost no vehicle or credit", async () => {
  await freshInstall();
  await addVehicle();
  await AsyncStorage.multiSet([
    ["creditLedger", LEDGER],
    ["preferences", '{"state":{"uni'],
  ]);
  await renderAsync(<App />);
  await screen.findByText("Your settings could not be read");
  await press("Reset settings");
  await screen.findByText("See where your fuel goes");
  expect([useCreditStore.getState().balance, (await storage.vehicles.list()).length]).toEqual([12, 1]);
});
