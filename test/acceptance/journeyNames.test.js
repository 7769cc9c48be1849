import { inspect } from "node:util";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { clearLog, log } from "../../src/services/runtime/log.js";
import { storage } from "../../src/services/runtime/storage.js";
import { startStandIn } from "../aiServer.js";
import { ROADS, addDrive } from "../diaries.js";
import { askToShare, openBackup, shareAs } from "../backupSteps.js";
import { fakeFiles, foundOnPhone, phoneFileNames } from "../fakeFiles.js";
import { phone } from "../fakePhone/phone.js";
import { newPhone, startTrip, stopTrip } from "../fakePhone/trip.js";
import { fakeStore } from "../fakeStore.js";
import { addVehicle, openTab, press, pressWhenReady, renderApp, type } from "../renderApp.js";

const NAME = "To Dr Weber";
const TRACES = ["Weber"];
const NAMED_ROW = { name: new RegExp(`^${NAME}\\.`) };

let standIn;
beforeAll(async () => (standIn = await startStandIn(() => ({ status: 500 }))));
afterAll(() => standIn.stop());
afterEach(() => jest.restoreAllMocks());

const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** A phone whose car drove one named journey on two days. */
const phoneWithJourney = async (fields) => {
  const vehicle = await newPhone({ system: "android" }, fields);
  const ids = [];
  for (const day of [0, 1]) ids.push(await addDrive(storage, vehicle, ROADS.errand, { day }));
  const { journeyId } = await storage.trips.get(ids[0]);
  await storage.journeys.rename(journeyId, NAME);
  expect(foundOnPhone(TRACES)).toEqual(TRACES);
  return { ids, journeyId };
};

const openNamedTrip = async () => {
  const [row] = await screen.findAllByRole("button", NAMED_ROW);
  await fireEventAsync.press(row);
};

const deleteNamedTrip = async () => {
  await openNamedTrip();
  await press("Delete trip");
  await press("Delete");
  await gone("Delete trip");
};

const deleteMyData = async () => {
  await openTab("Settings");
  await press("Delete My Data");
  await type("Type DELETE to confirm", "DELETE");
  await press("Delete everything");
  await screen.findByText("See where your fuel goes");
};

const openPrivacy = async () => {
  await openTab("Settings");
  await press("Privacy");
};

describe("a journey's name leaves the phone's files", () => {
  test("with its last trip, and not before", async () => {
    await phoneWithJourney();
    await renderApp();
    await deleteNamedTrip();
    await waitFor(() => expect(screen.getAllByRole("button", NAMED_ROW)).toHaveLength(1));
    await deleteNamedTrip();
    expect(foundOnPhone(TRACES)).toEqual([]);
  });

  test.each([
    ["when it is changed", ({ journeyId }) => storage.journeys.rename(journeyId, "Errand")],
    ["when it is removed", ({ journeyId }) => storage.journeys.rename(journeyId, null)],
    [
      "when its last trip goes to another vehicle",
      async ({ ids }) => {
        const van = await addVehicle({ name: "Van" });
        for (const id of ids) await storage.trips.move(id, van.id);
      },
    ],
    ["with the demo's vehicle", () => storage.demo.removeAll(), { demo: true }],
    [
      "when its trips are taken out, and then deleted",
      async ({ ids }) => {
        for (const id of ids) await storage.journeys.takeOut(id);
        for (const id of ids) await storage.trips.remove(id);
      },
    ],
  ])("%s", async (_when, erase, fields = {}) => {
    await erase(await phoneWithJourney(fields));
    expect(foundOnPhone(TRACES)).toEqual([]);
  });

  test("with Delete My Data, and comes back with an export, for a new trip too", async () => {
    await phoneWithJourney();
    await renderApp();
    await openBackup();
    await askToShare("No routes");
    await screen.findByText(/still tells when you drove, and what you named your trips and journeys/);
    await press("Unlocked", "radio");
    await press("Share");
    await screen.findByText("Export made");
    fakeFiles.nextPick = fakeFiles.shared.at(-1).text;
    await press("Back");
    await deleteMyData();
    expect(foundOnPhone(TRACES)).toEqual([]);

    for (let step = 0; step < 3; step++) await pressWhenReady(/continue$/i);
    await gone("Two permissions");
    await press("Import a backup");
    await screen.findByText("Added 2 trips and 1 vehicle.");
    await waitFor(async () => expect(await storage.reports.listStale()).toEqual([]));
    await addDrive(storage, (await storage.vehicles.list())[0], ROADS.errand, { day: 2 });
    await act(async () => storage.connection.announce());
    await press("Back");
    await openTab("Trips");
    await waitFor(() => expect(screen.getAllByRole("button", NAMED_ROW)).toHaveLength(3));
  });
});

test("a name reaches no AI payload, log, file name, notification or setting", async () => {
  process.env.EXPO_PUBLIC_AI_SERVER_URL = standIn.url;
  const { ids } = await phoneWithJourney();
  const logs = ["log", "info", "debug", "warn", "error"].map((level) => jest.spyOn(console, level));
  clearLog();
  fakeFiles.shared.length = 0;
  await renderApp();

  await press(/^Progress/);
  await press(new RegExp(`^${NAME}`));
  await press("Rename journey");
  await type("Journey name", `${NAME}.`);
  await press("Save");
  await screen.findByRole("heading", { name: `${NAME}.` });
  await press("Back");
  await press("Back");

  await openNamedTrip();
  await press("More actions");
  await press("Export as CSV");
  await press("Export");
  await waitFor(() => expect(fakeFiles.shared).toHaveLength(1));
  const csv = fakeFiles.shared[0].text;
  await press("Get AI Report");
  await press("Send and use 1 credit");
  await screen.findByText("No report. Your credit was returned.");
  await press("Back");
  await press("Back");

  await startTrip();
  const notification = inspect(phone.tasks, { depth: 9 });
  await phone.drive(50, 70);
  await stopTrip();
  await press("Back");

  // The engine's own words for a fault that involves a name.
  const { journeyName } = await storage.trips.get(ids[0]);
  for (const fault of [() => null[journeyName], () => JSON.parse(journeyName)]) {
    const error = await Promise.resolve()
      .then(fault)
      .catch((thrown) => thrown);
    expect(error.message).toContain(NAME);
    log.error("Uncaught", error);
  }

  await openBackup();
  await shareAs("No routes");

  const said = {
    notification,
    csv,
    requests: standIn.requests,
    log: log.read(),
    fileNames: phoneFileNames().concat(fakeFiles.shared.map(({ name }) => name)),
    settings: AsyncStorage.multiSet.mock.calls,
    keychain: fakeStore.keychain,
    console: logs.map(({ mock }) => mock.calls),
  };
  expect([said.requests.length, said.log.match(/Uncaught/g).length]).toEqual([1, 2]);
  expect(notification).toContain("notificationTitle");
  const text = inspect(said, { depth: 9, maxStringLength: null, maxArrayLength: null });
  expect(text.match(/.{0,40}Weber/g)).toBeNull();
});

test.each([
  ["Always", /^A route stays until you remove it/, 2, true],
  ["Not at all", /New trips are then compared with trips like them, and not by journey\.$/, 0, false],
])(
  "with routes kept %s, one road driven twice is a journey as the choice says",
  async (choice, line, routes, isJourney) => {
    await newPhone({ system: "ios" });
    await renderApp();
    await openPrivacy();
    await press(choice, "radio");
    await screen.findByText(line);
    await press("Back");

    const { place } = phone;
    for (let day = 0; day < 2; day++) {
      phone.place = place;
      await phone.stand(20);
      await startTrip();
      await phone.drive(50, 70);
      await stopTrip();
      await press("Back");
    }
    await waitFor(async () => expect(await storage.privacy.summary()).toMatchObject({ routes }));
    expect((await storage.trips.page()).map(({ journeyRepeats }) => journeyRepeats)).toEqual([
      isJourney,
      isJourney,
    ]);
  },
);
