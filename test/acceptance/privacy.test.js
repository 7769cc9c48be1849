import dgram from "node:dgram";
import net from "node:net";
import { inspect } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import "../../src/services/runtime/locationTask.js";
import { recorder } from "../../src/services/runtime/recorder.js";
import { storage } from "../../src/services/runtime/storage.js";
import { stopTransfer } from "../../src/services/runtime/transfer.js";
import { constantCar } from "../../src/services/simulation/carFromDrive.js";
import { readDriveCsv } from "../../src/services/driveFiles/driveCsv.js";
import { setPreferences, usePreferenceStore } from "../../src/stores/preferenceStore.js";
import { importBackup, openBackup, shareAs } from "../backupSteps.js";
import { addAiReport } from "../exportFiles.js";
import { FAKE_ADAPTER_ID, radio } from "../fakeBluetooth.js";
import { fakeFiles, foundOnPhone, phoneFileNames } from "../fakeFiles.js";
import { SYSTEMS } from "../fakePhone/characters.js";
import { phone } from "../fakePhone/phone.js";
import { newPhone, startTrip, stopTrip } from "../fakePhone/trip.js";
import { fakeStore } from "../fakeStore.js";
import { findReport, openTab, press, pressWhenReady, renderApp, type } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";
import { bytesOfReal, tracesOfPacked } from "../traces.js";

const CAR_NAME = "Grandma's Beetle";
const ONBOARDING = "See where your fuel goes";

afterEach(async () => {
  jest.restoreAllMocks();
  await stopTransfer();
});

const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

const deleteEverything = async () => {
  await openTab("Settings");
  await press("Delete My Data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");
  await screen.findByText(ONBOARDING);
};

const onboard = async () => {
  for (let step = 0; step < 3; step++) await pressWhenReady(/continue$/i);
  await gone("Two permissions");
};

const openPrivacy = async () => {
  await openTab("Settings");
  await press("Privacy");
};

const nextShared = async (action) => {
  fakeFiles.shared.length = 0;
  await action();
  await waitFor(() => expect(fakeFiles.shared).toHaveLength(1));
  return { ...fakeFiles.shared[0] };
};

/** Pieces of the positions in their stored form, and the start of the drawn route as text. */
const tracesOfStart = async (tripId) => {
  const [{ positions }, { route }] = await Promise.all([
    storage.samples.readPacked(tripId),
    storage.reports.get(tripId),
  ]);
  const stored = foundOnPhone(tracesOfPacked(positions));
  expect(stored).not.toEqual([]);
  return [...stored, `[${route.lat[0]},`, `[${route.lon[0]},`];
};

const copiesOnPhone = () => phoneFileNames().filter((name) => !/^(SQLite|cache\/log\.txt$)/.test(name));

test("acceptance check 12: confirmed with DELETE, trips and vehicles are empty and onboarding shows", async () => {
  const trip = await storeTrip(await newPhone({}, { name: CAR_NAME }), { title: "To the clinic" });
  await addAiReport(storage, trip.id);
  await setPreferences({ units: "us" });
  const [odometerKm, pricePerL] = [52_340.7, 1.789];
  await storage.fillUps.add({ vehicleId: trip.vehicleId, atMs: 0, litres: 40, odometerKm, full: true });
  await storage.vehicles.update(trip.vehicleId, { pricePerL });
  const traces = [
    ...(await tracesOfStart(trip.id)),
    CAR_NAME,
    trip.title,
    ...[odometerKm, pricePerL].map(bytesOfReal),
  ];
  expect(foundOnPhone(traces)).toEqual(traces);
  await renderApp();

  await openTab("Settings");
  for (const label of ["Fill-ups: 1", "Typed fuel prices: 1"])
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  await press("Delete My Data");
  expect(await screen.findByText(/unspent AI Report credits/)).toBeOnTheScreen();
  await type("Type DELETE to confirm", "DELET");
  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");

  expect(await screen.findByText(ONBOARDING)).toBeOnTheScreen();
  expect(usePreferenceStore.getState()).toMatchObject({ onboarded: false, units: "metric" });
  expect(foundOnPhone(traces)).toEqual([]);
  expect(await storage.aiReports.listSent()).toEqual([]);
  await onboard();
  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  await openTab("Trips");
  expect(await screen.findByText("No trips yet. Start one from Record.")).toBeOnTheScreen();
});

test("Cancel deletes nothing, even with DELETE typed", async () => {
  await newPhone();
  await renderApp();
  await openTab("Settings");
  await press("Delete My Data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Cancel");
  await gone("Delete all your data?");
  expect(await storage.vehicles.list()).toHaveLength(1);
});

test("the Privacy screen counts what is stored and sent, opens any trip's payload, and explains a bad file", async () => {
  const vehicle = await newPhone();
  const trips = [];
  for (let day = 0; day < 4; day++) trips.push(await storeTrip(vehicle, { day }));
  await addAiReport(storage, trips[3].id);
  await storage.trips.remove(trips[3].id);
  await storeTrip(vehicle, { day: 4 });
  await renderApp();
  await openPrivacy();

  expect(await screen.findByLabelText("Trips: 4")).toBeOnTheScreen();
  expect(await screen.findByText("1 AI Report request, 12 KB in all.")).toBeOnTheScreen();
  await press("Backup and import");
  await importBackup("Shopping list");
  expect(await screen.findByText(/not an export from this app/)).toBeOnTheScreen();
  expect(copiesOnPhone()).toEqual([]);

  await press("Back");
  await press("Older trips");
  await press(/^What would be sent for Day 0/);
  expect(await screen.findByText("What it leaves out")).toBeOnTheScreen();
});

describe.each(SYSTEMS)("on %s", (system) => {
  test("a trip is exported with positions only when asked, and Remove route leaves none on the phone", async () => {
    const trip = await storeTrip(await newPhone({ system }), { title: "../Home" });
    const traces = await tracesOfStart(trip.id);
    await renderApp();
    await press(/^\.\.\/Home/);
    await press("More actions");

    const exportCsv = async (choice) => {
      await press("Export as CSV");
      if (choice) await press(choice, "radio");
      const shared = await nextShared(() => press("Export"));
      await gone("Export this trip");
      expect(shared.name).toMatch(/^trip-2024-03-04-\d{4}\.csv$/);
      return readDriveCsv(shared.text);
    };
    expect((await exportCsv()).filter((row) => "lat" in row)).toEqual([]);
    expect((await exportCsv("With positions"))[0]).toHaveProperty("lat");

    await press("Remove route");
    await press("Remove");
    await screen.findByText("Route removed");
    expect(foundOnPhone(traces)).toEqual([]);
    expect(await storage.trips.get(trip.id)).toEqual({ ...trip, hasRoute: false });
    await gone("Route");
    await findReport();
  });

  test("the whole journey opens no connection, and puts no position or adapter id anywhere but the database", async () => {
    const vehicle = await newPhone(
      { system, permission: "unasked" },
      { name: CAR_NAME, adapterId: FAKE_ADAPTER_ID },
    );
    await setPreferences({ onboarded: false });
    radio.reset();
    radio.addAdapter({ car: constantCar({ wheelSpeedKmh: 50, rpm: 1800, mafGs: 9 }) });
    const refuse = () => {
      throw new Error("The app tried to use the network.");
    };
    const connections = [
      jest.spyOn(net.Socket.prototype, "connect").mockImplementation(refuse),
      jest.spyOn(dgram, "createSocket").mockImplementation(refuse),
      ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => {
        const spy = jest.fn(refuse);
        Object.defineProperty(globalThis, name, { value: spy, configurable: true });
        return spy;
      }),
    ];
    const logs = ["log", "info", "debug", "warn", "error"].map((level) => jest.spyOn(console, level));
    AsyncStorage.multiSet.mockClear();

    await renderApp();
    await onboard();
    const tripId = await startTrip();
    const notification = inspect(phone.tasks, { depth: 9 });
    await phone.drive(50, 40);
    await phone.lock();
    await phone.drive(50, 40);
    await phone.unlock();
    await stopTrip();
    await findReport();
    const before = await storage.reports.get(tripId);
    expect(before.trip).toMatchObject({ mode: "adapter", vehicleId: vehicle.id });
    const traces = [...(await tracesOfStart(tripId)), FAKE_ADAPTER_ID, CAR_NAME];
    expect(foundOnPhone(traces)).toEqual(traces);

    await press("Back");
    await openPrivacy();
    await press(/^What would be sent/);
    await press("In full", "radio");
    await press("Back");
    await press("Back");
    await openBackup();
    const exported = await shareAs("Unlocked");
    expect(copiesOnPhone()).toHaveLength(1);
    await phone.wait(600);
    expect(copiesOnPhone()).toEqual([]);
    await press("Back");

    await deleteEverything();
    expect(foundOnPhone(traces)).toEqual([]);
    await onboard();
    await importBackup(exported);
    await screen.findByText("Added 1 trip and 1 vehicle.");
    const remade = { ...before, trip: { ...before.trip, revision: 0 } };
    await waitFor(async () => expect(await storage.reports.get(tripId)).toEqual(remade));
    expect(copiesOnPhone()).toEqual([]);
    expect(recorder.getStatus().state).toBe("idle");

    for (const connection of connections) expect(connection).not.toHaveBeenCalled();
    expect(notification).toContain("notificationTitle");
    expect(AsyncStorage.multiSet).toHaveBeenCalled();
    const everythingElse = [AsyncStorage.multiSet, ...logs].map(({ mock }) => mock.calls);
    const said = inspect([notification, everythingElse, fakeStore.keychain], {
      depth: 9,
      maxStringLength: null,
    });
    expect(said).not.toMatch(new RegExp(`48\\.1\\d\\d|11\\.5\\d\\d|${FAKE_ADAPTER_ID}|Beetle`));
  });
});

test("a wipe that fails holds the app until it is finished, so no later trip falls to it", async () => {
  await newPhone({ system: "ios" }, { name: CAR_NAME });
  await renderApp();
  jest.spyOn(storage.connection, "destroy").mockRejectedValueOnce(new Error("The file is busy."));
  await openTab("Settings");
  await press("Delete My Data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");
  expect(await screen.findByText("The file is busy.")).toBeOnTheScreen();

  await press("Finish deleting");
  await screen.findByText(ONBOARDING);
  expect(await storage.vehicles.list()).toEqual([]);
  expect(await AsyncStorage.getItem("wipeUnfinished")).toBeNull();
});
