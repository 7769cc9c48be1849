import { act, fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import {
  askToShare,
  findShownKey,
  importBackup,
  keepKey,
  openBackup,
  openMoreOptions,
  shareAs,
  waitUntilGone,
} from "../../test/backupSteps.js";
import { driversFolder, fakeFiles, resetFakeFolders } from "../../test/fakeFiles.js";
import { fakeModals } from "../../test/fakeModal.js";
import { SYSTEMS } from "../../test/fakePhone/characters.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { fakeStore } from "../../test/fakeStore.js";
import { openTab, press, pressWhenReady, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { storage } from "../services/runtime/storage.js";
import { stopTransfer } from "../services/runtime/transfer.js";
import { isTransferring, useTransferStore } from "../stores/transferStore.js";

const SAVED = "Backup saved and checked";
const REMINDER = /^Trips from .* are in no backup/;
const LOCKED = /^age-encryption\.org\/v1\n/;
const OTHER_KEY = "7kq2m-xw9fd-3hrtb-pz6nc-a8vje";

beforeEach(resetFakeFolders);
afterEach(() => act(stopTransfer));

/** A phone with one trip, long enough ago for the reminder, and a folder that its picker will choose. */
const openWithTrip = async (system = "ios") => {
  const vehicle = await newPhone({ system });
  await storeTrip(vehicle, { title: "To the clinic" });
  fakeFiles.shared.length = 0;
  const folder = driversFolder();
  await renderApp();
  await openBackup();
  return { vehicle, folder };
};

const saveFirstBackup = async (system) => {
  const { vehicle, folder } = await openWithTrip(system);
  await press("Save a backup");
  const key = await keepKey();
  await screen.findByText(SAVED);
  return { vehicle, folder, key, file: folder.read(folder.names()[0]) };
};

const changePhone = async (system = "ios") => {
  await screen.unmountAsync();
  await storage.vehicles.remove((await newPhone({ system })).id);
  await renderApp();
};

const enterKey = async (typed) => {
  await type("Backup key", typed);
  await press("Unlock and import");
};

describe.each(SYSTEMS)("on %s", (system) => {
  test("no file is written until the hidden key has been entered, and the app's own copy cannot be pasted back", async () => {
    const { folder } = await openWithTrip(system);
    expect(screen.getByRole("heading", { name: "No backup yet" })).toBeOnTheScreen();
    await press("Save a backup");
    const key = await findShownKey();
    expect(screen.getByText(/Nobody can recover it/)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Group 5 of 5: ${[...key.slice(-5)].join(", ")}`)).toBeOnTheScreen();
    expect(screen.queryByText(/Keep the old one/)).toBeNull();
    await press("Copy the key");
    expect(await getStringAsync()).toBe(key);
    await press("I have kept it");
    expect([screen.queryByTestId("key"), await getStringAsync()]).toEqual([null, ""]);

    await type("Backup key", OTHER_KEY);
    await press("Confirm the key");
    await screen.findByText(/^This is not the key that was shown/);
    await press("Show the key again");
    await press("Cancel");
    await waitUntilGone("Keep your backup key");
    expect(folder.names()).toEqual([]);

    await press("Save a backup");
    expect(await keepKey()).toBe(key);
    await screen.findByText(/^The locked file holds 1 trip\./);
    expect(screen.getByRole("heading", { name: /^Last backup: \d/ })).toBeOnTheScreen();
    expect(folder.names().map((name) => String(folder.read(name)))).toEqual([expect.stringMatching(LOCKED)]);
  });

  test("the reminder stays after a shared file, goes with a backup, and then saves the next in one tap", async () => {
    const { vehicle, folder } = await openWithTrip(system);
    expect(await shareAs("No routes")).not.toContain(" lat,");
    expect(screen.getByRole("heading", { name: "No backup yet" })).toBeOnTheScreen();
    await press("Back");
    await openTab("Trips");
    await screen.findByText(REMINDER);

    await press("Save a backup");
    await screen.findByRole("heading", { name: "No backup yet" });
    await press("Save a backup");
    await keepKey();
    await screen.findByText(SAVED);
    await press("Back");
    await waitUntilGone(REMINDER);

    await act(() => storeTrip(vehicle, { day: 1 }));
    const picks = fakeFiles.folderPicks;
    await press("Save a backup");
    await screen.findByText(/^The locked file holds 2 trips\./);
    expect([folder.names().length, fakeFiles.folderPicks]).toEqual([2, picks]);
  });

  test("a new phone imports from its empty list, tells a wrong key from half of one, and takes any case and spacing", async () => {
    const { key, file } = await saveFirstBackup(system);
    await changePhone(system);
    await importBackup(file);

    await enterKey(key.slice(0, 11));
    await screen.findByText(/^This is not a whole key/);
    await enterKey(OTHER_KEY);
    await screen.findByText(/^This key does not open the file/);
    expect(screen.getByLabelText("Backup key")).toHaveDisplayValue(OTHER_KEY);
    expect(await storage.trips.page()).toEqual([]);

    await type("Backup key", ` ${key.toUpperCase().replaceAll("-", " ")} `);
    expect(screen.queryByRole("alert")).toBeNull();
    await fireEventAsync(screen.getByLabelText("Backup key"), "submitEditing");
    await screen.findByText(
      "Added 1 trip and 1 vehicle. This phone now locks its backups with the same key.",
    );
    await openMoreOptions();
    await press("Show my key");
    expect(await findShownKey()).toBe(key);
  });
});

test("on iOS the folder picker waits until the key's sheet has really gone", async () => {
  await openWithTrip();
  const picks = fakeFiles.folderPicks;
  await press("Save a backup");
  let dismiss;
  fakeModals.dismissal = new Promise((resolve) => (dismiss = resolve));
  await keepKey();
  await waitUntilGone("Check your copy");
  expect([isTransferring(), fakeFiles.folderPicks]).toEqual([false, picks]);
  await act(async () => dismiss());
  await screen.findByText(SAVED);
});

test("a shared file is locked unless the driver says otherwise, each time", async () => {
  await openWithTrip();
  expect(await shareAs("Unlocked")).toContain(" lat,");
  expect(screen.getByText("The unlocked file holds 1 trip.")).toBeOnTheScreen();
  await askToShare();
  await press("Share");
  await keepKey();
  await screen.findByText("The locked file holds 1 trip.");
  expect(fakeFiles.shared.at(-1).text).toMatch(LOCKED);
});

test("a backup without routes needs no key, and one in another folder leaves the first as it is", async () => {
  const { folder } = await openWithTrip();
  await openMoreOptions();
  await press("Save unlocked, or without routes");
  await press("No routes", "radio");
  await press("Save");
  await screen.findByText(/^The unlocked file holds 1 trip\./);
  const text = String(folder.read(folder.names()[0]));
  expect([text.includes("To the clinic"), text.includes(" lat,")]).toEqual([true, false]);

  const other = driversFolder();
  await openMoreOptions();
  await press("Save in another folder");
  await keepKey();
  await screen.findByText(/^The locked file holds 1 trip\./);
  expect([folder.names().length, other.names().length]).toEqual([1, 1]);
});

test.each([
  ["full", "android", /^There is no room .* Any earlier backup is unharmed\.$/],
  [
    "corrupts",
    "ios",
    /^The file in the folder was not as it was written\..* Any earlier backup is unharmed\.$/,
  ],
])("a folder's fault (%s, on %s) is told, and the earlier backup is whole", async (fault, system, words) => {
  const { folder, file } = await saveFirstBackup(system);
  folder.fault = fault;
  await press("Save a backup");
  await screen.findByText(words);
  expect(folder.names().map(folder.read)).toEqual([file]);
});

test("a backup shows its progress, and Stop leaves no file and no date", async () => {
  const { folder } = await openWithTrip();
  let carryOn;
  const held = new Promise((resolve) => (carryOn = resolve));
  fakeFiles.during = () => held;
  await press("Save a backup");
  await keepKey();
  await screen.findByRole("progressbar", { name: "Saving" });
  fireEvent.press(screen.getByRole("button", { name: "Stop" }));
  await act(async () => carryOn());
  await screen.findByText("You stopped it. Any earlier backup is unharmed.");
  expect(screen.getByRole("heading", { name: "No backup yet" })).toBeOnTheScreen();
  expect(folder.names()).toEqual([]);
});

test("a keychain that will not take the key says so in the sheet, and nothing is locked with it", async () => {
  const { folder } = await openWithTrip();
  await press("Save a backup");
  fakeStore.keychainFault = "write";
  const key = await keepKey();
  await screen.findByText(/keychain could not be used/);
  expect(screen.getByLabelText("Backup key")).toHaveDisplayValue(key);
  expect(folder.names()).toEqual([]);
});

test("a phone that has lost its key says so, and has a new one kept before the next backup", async () => {
  const { vehicle, folder, key } = await saveFirstBackup("android");
  fakeStore.keychain.delete("backupKey");
  await openMoreOptions();
  await press("Show my key");
  await screen.findByText(/does not have the key any more/);
  await press("Back");
  await openTab("Trips");
  await act(() => storeTrip(vehicle, { day: 1 }));
  await press("Save a backup");
  await screen.findByText("No backup was saved");

  await press("Save a backup");
  await screen.findByText(/Keep the old one too/);
  expect(await keepKey()).not.toBe(key);
  await screen.findByText(SAVED);
  expect(folder.names()).toHaveLength(2);
});

test("a phone with a key of its own says that the imported file's key will not open its backups", async () => {
  const { key, file } = await saveFirstBackup();
  await screen.unmountAsync();
  await openWithTrip();
  await press("Save a backup");
  await screen.findByText(/^If you had another key, keep that too/);
  await keepKey();
  await screen.findByText(SAVED);
  await importBackup(file);
  await enterKey(key);
  await screen.findByText(/This phone locks its own backups with another key, so keep both\.$/);
});

test("a damaged file is not blamed on the key", async () => {
  const { key, file } = await saveFirstBackup();
  await changePhone();
  file[file.length - 40] ^= 1;
  await importBackup(file);
  await enterKey(key);
  await screen.findByText(/damaged.* Nothing was added\.$/);
  expect(screen.queryByLabelText("Backup key")).toBeNull();
});

test.each(["Cancel", "Back"])("%s at the question for a key ends the import", async (button) => {
  const { file } = await saveFirstBackup();
  await changePhone();
  await importBackup(file);
  await screen.findByText("This file is locked");
  await press(button);
  await waitFor(() => expect(useTransferStore.getState()).toEqual({}));
});

test("Delete My Data warns that the key goes, and the backup then needs the driver's copy", async () => {
  const { key, file } = await saveFirstBackup();
  await importBackup(file);
  await screen.findByText(/1 trip was already here/);
  await press("Back");
  await press("Delete My Data");
  await screen.findByText(/backup key goes too, so a locked backup then opens only with your own copy/);
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");
  for (let step = 0; step < 3; step++) await pressWhenReady(/continue$/i);

  await screen.findByText("Add your car");
  await importBackup(file);
  await enterKey(key);
  await screen.findByText(/^Added 1 trip and 1 vehicle\./);
});
