// A fake phone with trips on it, for tests of the runtime's backups and their key.
import { fakeFiles, resetFakeFolders } from "./fakeFiles.js";
import { phone } from "./fakePhone/phone.js";
import { resetFakeStore } from "./fakeStore.js";

const MODULES = [
  ...["storage", "wipe", "log", "transfer", "backups", "backupKey"].map((name) => `services/runtime/${name}`),
  "stores/noticeStore",
  "stores/preferenceStore",
  "stores/transferStore",
].map((name) => `../src/${name}.js`);

export const CAR_NAME = "Grandma's Beetle";

/** What the running process's modules export. */
export const app = {};

/** Kills the app, and does what its next launch does before the first screen. */
export const relaunch = async () => {
  await app.storage?.connection.close();
  phone.kill();
  Object.assign(app, ...[...MODULES, "./storeTrip.js"].map((name) => jest.requireActual(name)));
  await app.finishInterruptedWipe();
  await app.loadPreferences();
};

/** As a removal of the app leaves it. The keychain stays, as it may on iOS. */
export const reinstall = async () => {
  await globalThis.phoneKeyValues?.clear();
  await relaunch();
  await app.storage.connection.destroy();
};

export const newPhone = async (system) => {
  phone.reset({ system });
  resetFakeStore();
  resetFakeFolders();
  fakeFiles.shared.length = 0;
  // Loading the modules again is most of a test's time.
  if (!app.storage) await relaunch();
  await app.deleteMyData();
};

/** Gives its two trips. */
export const phoneWithTrips = async (system) => {
  await newPhone(system);
  const vehicle = await app.storage.vehicles.add({ name: CAR_NAME, fuelType: "petrol", massClass: "medium" });
  return [await app.storeTrip(vehicle, { day: 1 }), await app.storeTrip(vehicle, { day: 2 })];
};

export const keepKey = async () => {
  const key = await app.keyToKeep();
  await app.confirmKey(key);
  return key;
};

export const preferences = () => app.usePreferenceStore.getState();

/** The transfer store once what `start` begins has ended, or waits for a key. */
export const outcomeOf = (start) =>
  new Promise((resolve) => {
    const unsubscribe = app.useTransferStore.subscribe((state) => {
      if (state.share !== undefined && !state.keyQuestion) return;
      unsubscribe();
      resolve(state);
    });
    start();
  });

export const backUp = (choices) => outcomeOf(() => app.saveBackup(choices));

export const importing = (bytes) => {
  fakeFiles.nextPick = bytes;
  return outcomeOf(app.importFromFile);
};

export const typing = (text) => outcomeOf(() => app.answerKey(text));
