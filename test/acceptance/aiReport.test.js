import { act, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { TEMPLATE_MODEL } from "../../src/services/aiReport/localServer.js";
import { loadPayload } from "../../src/services/aiReport/payload.js";
import { MAX_PAYLOAD_S } from "../../src/services/aiReport/payloadSchema.js";
import { storage } from "../../src/services/runtime/storage.js";
import { deleteMyData } from "../../src/services/runtime/wipe.js";
import { loadReport } from "../../src/services/trips/loadReport.js";
import { storyOf } from "../../src/services/wording/storyOf.js";
import { useCreditStore } from "../../src/stores/creditStore.js";
import { useNoticeStore } from "../../src/stores/noticeStore.js";
import { setPreferences } from "../../src/stores/preferenceStore.js";
import { FORMATS } from "../../src/utils/format.js";
import { MADE_UP_KEY, rewording, startServerProcess, startStandIn } from "../aiServer.js";
import { addAiReport } from "../exportFiles.js";
import { fakeStore, setOnline } from "../fakeStore.js";
import { addVehicle, findReport, freshInstall, openTab, press, renderApp } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";

const REFUNDED = "No report. Your credit was returned.";

let model, server, standIn, trip;

beforeAll(async () => {
  model = await startStandIn(rewording((draft) => `Scripted: ${draft}`));
  const env = { AI_API_KEY: MADE_UP_KEY, AI_BASE_URL: model.url, AI_MODEL: "scripted-model" };
  server = await startServerProcess("start.js", env);
  standIn = await startStandIn();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => Promise.all([model, server, standIn].map(({ stop }) => stop())));

beforeEach(async () => {
  await freshInstall();
  useNoticeStore.setState({ notice: null });
  process.env.EXPO_PUBLIC_AI_SERVER_URL = standIn.url;
  standIn.requests = [];
  standIn.answer = passOn;
  trip = await storeTrip(await addVehicle(), { durationS: 600 });
});

/** Hands the app's request to the real server, so that what crossed the wire can be looked at. */
const passOn = async ({ url, body }) => {
  const headers = { "content-type": "application/json" };
  return { json: (await axios.post(server.url + url, body, { headers, proxy: false })).data };
};

const openTrip = async () => {
  await renderApp();
  await press(new RegExp(`^${trip.title}\\.`));
};
const requestReport = async (button = "Get AI Report") => {
  await press(button);
  await press("Send and use 1 credit");
};
const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const sentStatuses = async () => (await storage.aiReports.listSent()).map(({ status }) => status);

test("acceptance check 8: with 5 credits a report renders, the balance is 4, and no place, VIN or time was sent", async () => {
  await openTrip();
  await see("5 credits left");
  await press("Get AI Report");
  await see("Sends a summary without location, VIN or times. Uses 1 credit.");
  await see(/^The summary has readings for every second of the trip\./);
  await see(/passes the trip's figures to Anthropic's language model/);
  await press("Send and use 1 credit");

  await see(new RegExp(`^Scripted: The trip used ${FORMATS.metric.fuel(trip.fuelUsedL)}\\.`));
  for (const name of [
    "Added fuel",
    "In your control",
    "Not in your control",
    "Ranked changes",
    "Car health hints",
  ])
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  await see(/worded by scripted-model/);
  expect(useNoticeStore.getState().notice).toBeNull();
  await see(/AI Reports may be wrong, and health hints are not a mechanic's diagnosis/);
  await press("Back");
  await press("Back");
  await openTab("Settings");
  await see("4 credits left");

  const [{ body, headers }, ...others] = standIn.requests;
  expect(others).toEqual([]);
  expect(body).toBe(JSON.stringify(await loadPayload(storage, trip.id)));
  expect(body).not.toMatch(/"(lat|lon|vin|\w*(At|Ms|time|date))"|\d{6}|\d\d:\d\d|\d-\d|Golf|Day/i);
  expect(headers.cookie ?? headers.authorization).toBeUndefined();
  expect(await storage.aiReports.listSent()).toMatchObject([{ status: "done", bytes: body.length }]);
});

test("acceptance check 9: a 500 shows an error and leaves the balance unchanged", async () => {
  standIn.answer = () => ({ status: 500 });
  await openTrip();
  await requestReport();
  await screen.findByRole("button", { name: "Try again" });
  await see(REFUNDED);
  await see("The AI Report server could not write the report.");
  await see("5 credits left");

  standIn.answer = passOn;
  await requestReport("Try again");
  await see(/^Scripted: The trip used/);
  expect(await sentStatuses()).toEqual(["done", "refunded"]);
});

test("acceptance check 11: offline, Get AI Report says so and takes no credit, and the Trip Report still opens", async () => {
  fakeStore.online = false;
  await openTrip();
  await press("Get AI Report");
  await see("You're offline");
  await see("5 credits left");
  await press("Back");
  await press(new RegExp(`^${trip.title}\\.`));
  expect(await findReport()).toBeOnTheScreen();
  expect([standIn.requests, await sentStatuses()]).toEqual([[], []]);
});

test("the offline notice goes when the connection returns, whether it came before the sheet or after", async () => {
  const reconnect = async () => {
    await see("You're offline");
    await act(async () => setOnline(true));
    expect(screen.queryByText("You're offline")).toBeNull();
  };
  fakeStore.online = false;
  await openTrip();
  await press("Get AI Report");
  await reconnect();
  await press("Get AI Report");
  await screen.findByRole("button", { name: "Send and use 1 credit" });
  fakeStore.online = false;
  await press("Send and use 1 credit");
  await screen.findByRole("button", { name: "Try again" });
  await reconnect();
  await screen.findByRole("button", { name: "Try again" });
});

test.each([
  ["arrives", (request) => passOn(request), "is ready."],
  ["fails", () => ({ status: 500 }), "failed. It cost no credit."],
])("a report that %s after its screen was left is announced", async (_name, answer, news) => {
  let release;
  const left = new Promise((resolve) => (release = resolve));
  standIn.answer = (request) => left.then(() => answer(request));
  await openTrip();
  await requestReport();
  await see("Writing your report");
  await press("Back");
  release();
  await see(`The AI Report for ${trip.title} ${news}`);
});

test("Privacy owns up to the trips behind imported reports, names the vendor, and opens the policy", async () => {
  await addAiReport(storage, trip.id);
  await storage.connection.run((db) => db.runAsync("DELETE FROM aiRequests"));
  await renderApp();
  await openTab("Settings");
  await press("Privacy");
  await see("1 AI Report came with an import. Its trip was sent earlier, from this phone or another.");
  await see(/passes figures computed from them to Anthropic/);
  await press("Privacy policy");
  await see(/^Our server passes the computed figures to Anthropic/);
});

test("a stored report is read offline in the driver's units, and only the record of sending outlives its trip", async () => {
  await setPreferences({ units: "us" });
  await openTrip();
  await requestReport();
  await see(/^Scripted: The trip used/);
  await press("Back");
  fakeStore.online = false;
  await press("Open AI Report");
  await see(
    new RegExp(
      `The trip used ${FORMATS.us.fuel(trip.fuelUsedL)}\\. That is ${FORMATS.us.consumption(trip.lPer100)}`,
    ),
  );

  await act(() => storage.trips.remove(trip.id));
  expect([await storage.aiReports.get(trip.id), await sentStatuses()]).toEqual([null, ["done"]]);
});

test("a stored report follows its trip to another vehicle", async () => {
  trip = await storeTrip(await addVehicle({ massClass: "small" }), { day: 1, phone: true, durationS: 900 });
  const van = await addVehicle({ name: "Van", massClass: "large", fuelType: "diesel" });
  const topCause = async () => storyOf(await loadReport(storage, trip.id), FORMATS.metric).cause[0].text;
  const before = await topCause();
  await openTrip();
  await requestReport();
  await see(`Scripted: ${before}`);

  await act(() => storage.trips.move(trip.id, van.id));
  const after = await act(topCause);
  expect(after).not.toBe(before);
  await see(`Scripted: ${after}`);
});

test("a report from release 1.0.0 shows its own amounts only when asked, and with a warning", async () => {
  await addAiReport(storage, trip.id);
  await openTrip();
  await press("Open AI Report");
  await see("Brought up to date");
  expect(screen.queryByText(/They took/)).toBeNull();
  await press("As written", "radio");
  await see("These figures may be out of date");
  expect(screen.getAllByText("They took 0.20 L.")).toHaveLength(5);
});

test("a paid report still opens when its trip's recording is lost", async () => {
  await addAiReport(storage, trip.id);
  await storage.reports.replace(trip, null);
  await openTrip();
  await press("Open AI Report");
  await see("These figures may be out of date");
  expect(screen.getAllByText("They took 0.20 L.")).toHaveLength(5);
});

test("a release build refuses a report from the templates, and refunds it", async () => {
  jest.replaceProperty(globalThis, "__DEV__", false);
  standIn.answer = async (request) => ({ json: { ...(await passOn(request)).json, model: TEMPLATE_MODEL } });
  await openTrip();
  await requestReport();
  await screen.findByRole("button", { name: "Try again" });
  await see("The server's answer was not a valid AI Report.");
  await see("5 credits left");
});

test.each([
  ["no server address", () => delete process.env.EXPO_PUBLIC_AI_SERVER_URL, /has no AI Report server/],
  [
    "a trip past the limit",
    () => storage.connection.run((db) => db.runAsync("UPDATE trips SET durationS = ?", [MAX_PAYLOAD_S + 1])),
    /trips of up to 16 hours/,
  ],
])("with %s the app says so and takes no credit", async (_name, arrange, words) => {
  await arrange();
  await openTrip();
  await press("Get AI Report");
  await see(words);
  await see("5 credits left");
});

test("the sheet says what a phone-only report cannot cover, and shows the payload without sending it", async () => {
  trip = await storeTrip(await addVehicle(), { day: 1, phone: true });
  await openTrip();
  await press("Get AI Report");
  await see(/cannot say how much fuel you really used.*cannot cover warm-up or give car health hints/);
  await press("See exactly what is sent");
  await see(
    `For each second of ${FORMATS.metric.duration(trip.durationS)}, counted from the start: speed, slope.`,
  );
  expect(standIn.requests).toEqual([]);
});

test("deleting the trip in mid-request returns the credit and stores nothing", async () => {
  standIn.answer = (request) => storage.trips.remove(trip.id).then(() => passOn(request));
  await openTrip();
  await requestReport();
  await waitFor(async () => expect(await sentStatuses()).toEqual(["refunded"]));
  await waitFor(() => expect(useCreditStore.getState().balance).toBe(5));
  await see("This trip was deleted");
});

test("Delete My Data in mid-request stops it, returns the credit and leaves no record", async () => {
  standIn.answer = () => null;
  await openTrip();
  await requestReport();
  await see("Writing your report");
  await waitFor(() => expect(standIn.requests).toHaveLength(1));
  expect(useCreditStore.getState().balance).toBe(4);
  await act(deleteMyData);
  expect([useCreditStore.getState(), await sentStatuses()]).toEqual([{ balance: 5, requests: {} }, []]);
});
