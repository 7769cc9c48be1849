import { inspect } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { clearLog, log } from "../../src/services/runtime/log.js";
import { storage } from "../../src/services/runtime/storage.js";
import { startStandIn } from "../aiServer.js";
import { shareAs } from "../backupSteps.js";
import { fakeFiles, foundOnPhone } from "../fakeFiles.js";
import { newPhone } from "../fakePhone/trip.js";
import { openTab, press, pressWhenReady, renderApp, type } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";
import { bytesOfReal } from "../traces.js";

const [NAME, AVERAGE] = ["Wheelchair lift", 9.437];

let standIn;
beforeAll(async () => (standIn = await startStandIn(() => ({ status: 500 }))));
afterAll(() => standIn.stop());

const phoneWithTrips = async () => {
  const vehicle = await newPhone({ system: "android" });
  await storeTrip(vehicle, { day: 0, phone: true });
  return storeTrip(vehicle, { day: 1, phone: true });
};

const describeCar = async ({ vehicleId, startedAt }) => {
  await storage.vehicles.update(vehicleId, { averageLPer100: AVERAGE, averageAtMs: startedAt });
  await storage.carChanges.add({ vehicleId, atMs: startedAt, name: NAME });
};

test("an average and a change are counted, go with Delete My Data, and come back with an export", async () => {
  await describeCar(await phoneWithTrips());
  const [before, traces] = [await storage.carChanges.list(), [NAME, bytesOfReal(AVERAGE)]];
  expect(foundOnPhone(traces)).toEqual(traces);
  await renderApp();
  await openTab("Settings");
  for (const label of ["Changes to cars: 1", "Typed averages: 1"]) await screen.findByLabelText(label);
  await press("Backup and import");
  fakeFiles.nextPick = await shareAs("No routes");
  await press("Back");

  await press("Delete My Data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");
  await screen.findByText("See where your fuel goes");
  expect(foundOnPhone(traces)).toEqual([]);

  for (let step = 0; step < 3; step++) await pressWhenReady(/continue$/i);
  await press("Import a backup");
  await screen.findByText("Added 2 trips, 1 marked change and 1 vehicle.");
  expect(await storage.carChanges.list()).toEqual(before);
  expect(await storage.vehicles.list()).toMatchObject([{ averageLPer100: AVERAGE }]);
});

test("neither changes what an AI Report sends, or reaches the log or the settings", async () => {
  process.env.EXPO_PUBLIC_AI_SERVER_URL = standIn.url;
  clearLog();
  for (const isDescribed of [false, true]) {
    const trip = await phoneWithTrips();
    if (isDescribed) await describeCar(trip);
    await renderApp();
    await press(/^Day 1/);
    await press("Get AI Report");
    await press("Send and use 1 credit");
    await screen.findByText("No report. Your credit was returned.");
    await screen.unmountAsync();
  }
  const [plain, described] = standIn.requests;
  expect(inspect(plain.body)).toContain("petrol");
  expect(described.body).toEqual(plain.body);

  log.error(
    "Uncaught",
    await Promise.resolve(NAME)
      .then(JSON.parse)
      .catch((error) => error),
  );
  const said = JSON.stringify([log.read(), AsyncStorage.multiSet.mock.calls]);
  expect(said).toContain("Uncaught");
  expect(said).not.toMatch(/Wheelchair|9\.437/);
});
