import { screen } from "@testing-library/react-native";
import { LOOK_ALIKES } from "../../scripts/lib/lookAlikeLogs.js";
import { storage } from "../../src/services/runtime/storage.js";
import { simulateDrive } from "../../src/services/simulation/simulateDrive.js";
import { setPreferences } from "../../src/stores/preferenceStore.js";
import { importBackup, shareAs } from "../backupSteps.js";
import { exportText } from "../exportFiles.js";
import { fakeFiles } from "../fakeFiles.js";
import { newPhone } from "../fakePhone/trip.js";
import { openTab, press, renderApp } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";

const FILL_UP = { atMs: Date.UTC(2024, 2, 4), litres: 32, odometerKm: 52_400, full: true };

/** A new phone, with a car that was driven on these days and filled up once. */
const phoneWith = async (days, cost = null) => {
  const vehicle = await newPhone({ system: "ios" });
  for (const day of days) await storeTrip(vehicle, { day });
  await storage.fillUps.add({ ...FILL_UP, vehicleId: vehicle.id, cost });
};

const openPrivacy = async () => {
  await renderApp();
  await openTab("Settings");
  await press("Privacy");
};

const importing = async (text, outcome) => {
  await press("Backup and import");
  await importBackup(text);
  expect(await screen.findByText(outcome)).toBeOnTheScreen();
  await press("Back");
};

test("an export adds only what was not also entered on this phone", async () => {
  await phoneWith([1, 2]);
  const text = await exportText(storage);
  await phoneWith([2, 3]);
  await openPrivacy();
  await importing(text, "Added 1 trip and 0 vehicles. 1 trip was already here.");
  for (const label of ["Vehicles: 1", "Trips: 3", "Fill-ups: 1"])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test("routes that are too old are mentioned, and come back with an export that has them once they are kept", async () => {
  await phoneWith([1, 2]);
  const [whole, bare] = [await exportText(storage), await exportText(storage, { withRoutes: false })];
  await phoneWith([]);
  await setPreferences({ keepRoutes: "month" });
  await openPrivacy();
  await importing(bare, "Added 2 trips and 0 vehicles.");
  await importing(whole, /2 routes were left out, as Keep routes under Privacy asks\.$/);
  await press("Always", "radio");
  await importing(whole, /2 routes were restored\.$/);
  expect(await screen.findByLabelText("Routes: 2")).toBeOnTheScreen();
});

describe("an export made in Swedish kronor", () => {
  const exportInKronor = async () => {
    await phoneWith([], 690);
    await setPreferences({ currency: "SEK" });
    await openPrivacy();
    await press("Backup and import");
    const text = await shareAs("No routes");
    await screen.unmountAsync();
    return text;
  };

  it("brings its currency to a new phone", async () => {
    const text = await exportInKronor();
    await phoneWith([]);
    await openPrivacy();
    await importing(text, /Your currency is now SEK, as in the export\.$/);
    await press("Back");
    expect(await screen.findByLabelText(/^Currency: SEK/)).toBeOnTheScreen();
  });

  it("puts no kronor among euros", async () => {
    const text = await exportInKronor();
    await storage.vehicles.update((await newPhone({ system: "ios" })).id, { pricePerL: 1.8 });
    await openPrivacy();
    await importing(text, /1 price was left out, since the export is in SEK/);
    expect(await storage.fillUps.list()).toMatchObject([{ litres: 32, cost: null }]);
  });
});

test("a log of 44 minutes completes the trip that holds 5 of them", async () => {
  const rows = simulateDrive({ seed: 0, durationS: 44 * 60 });
  const vehicle = await newPhone({ system: "ios" });
  const trip = await storeTrip(vehicle, { title: "To the coast", alter: () => rows.slice(0, 300) });
  const { name, text } = LOOK_ALIKES.torque(rows, trip.originMs + 2 * 3_600_000);
  await renderApp();
  await press("Import drives");
  fakeFiles.nextPick = [[name, text]];
  await press("Choose files");
  await screen.findAllByText(/1 drive was here in part, and is now whole\./);
  await press("Back");
  expect(await screen.findByRole("button", { name: /^To the coast.* 44 min/ })).toBeOnTheScreen();
  expect(await storage.trips.page()).toHaveLength(1);
});
