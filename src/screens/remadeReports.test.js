import { act, screen, waitFor } from "@testing-library/react-native";
import { addVehicle, findReport, freshInstall, press, renderApp } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { recorder } from "../services/runtime/recorder.js";
import { storage } from "../services/runtime/storage.js";
import { runTransfer } from "../services/runtime/transfer.js";

const MOVE = "Move to another vehicle";

beforeEach(() => freshInstall());
afterEach(() => jest.restoreAllMocks());

const execute = (sql) => act(() => storage.connection.change((db) => db.execAsync(sql)));
const asAfterUpdate = () => execute("UPDATE trips SET analysisVersion = 0");
const allCurrent = () => waitFor(async () => expect(await storage.reports.listStale()).toEqual([]));

const storeDays = async (count) => {
  const vehicle = await addVehicle();
  for (let day = 0; day < count; day++) await storeTrip(vehicle, { day });
};

const openCommute = async (vehicle) => {
  const trip = await storeTrip(vehicle, { title: "Commute" });
  await renderApp();
  await press(/^Commute\./);
  await findReport();
  return trip;
};

test("after an update the trips stay listed, under a line of progress that goes when all are made again", async () => {
  await storeDays(6);
  await renderApp();
  const { pack } = storage.samples;
  let release;
  jest
    .spyOn(storage.samples, "pack")
    .mockImplementationOnce(pack)
    .mockImplementationOnce(() => new Promise((resolve) => (release = resolve)));
  await asAfterUpdate();
  await screen.findByText("Updating reports: 1 of 6");
  expect(await screen.findAllByRole("button", { name: /^Day \d\..*L\/100 km/ })).toHaveLength(6);
  await waitFor(() => release());
  await allCurrent();
  await waitFor(() => expect(screen.queryByText(/^Updating reports/)).toBeNull());
});

test("reports wait while the list is being read, and are made after it", async () => {
  await storeDays(2);
  await renderApp();
  let answer;
  const listed = await storage.trips.page();
  jest
    .spyOn(storage.trips, "page")
    .mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
  const pack = jest.spyOn(storage.samples, "pack");
  await asAfterUpdate();
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  expect(pack).not.toHaveBeenCalled();
  await act(async () => answer(listed));
  await allCurrent();
});

test("reports wait for an export or import that the driver is watching, and are made after it", async () => {
  await storeDays(2);
  await renderApp();
  let finish;
  await act(() => runTransfer("export", () => new Promise((resolve) => (finish = resolve))));
  const listStale = jest.spyOn(storage.reports, "listStale");
  await asAfterUpdate();
  expect(listStale).not.toHaveBeenCalled();
  await act(async () => finish({}));
  await allCurrent();
});

test("no report is made in the background while a trip is recorded, but one that is opened is, behind its last figures", async () => {
  await storeDays(2);
  await renderApp();
  const status = jest.spyOn(recorder, "getStatus").mockReturnValue({ state: "recording" });
  await asAfterUpdate();
  let release;
  jest
    .spyOn(storage.samples, "pack")
    .mockImplementationOnce(() => new Promise((resolve) => (release = resolve)));
  await press(/^Day 0\./);
  await screen.findByText("Updating this report");
  expect(screen.getByLabelText(/^Fuel used: \d/)).toBeOnTheScreen();
  await waitFor(() => release());
  await findReport();
  expect(await storage.reports.listStale()).toHaveLength(1);
  status.mockRestore();
  await act(() => recorder.wake());
  await allCurrent();
});

test("a trip is moved to the vehicle that is chosen, and its report follows", async () => {
  const van = await addVehicle({ name: "Van", massClass: "large" });
  await addVehicle({ name: "Camper" });
  await addVehicle({ name: "Sold", archived: true });
  const trip = await openCommute(await addVehicle());
  await press("More actions");
  await press(MOVE);
  expect(screen.getByRole("button", { name: "Move" })).toBeDisabled();
  expect(screen.queryByRole("radio", { name: /Sold|Golf/ })).toBeNull();
  await press("Van", "radio");
  await press("Move");
  await screen.findByText("Moved to Van");
  await screen.findByText(/ · Van · Adapter/);
  const moved = await storage.trips.get(trip.id);
  expect(moved).toMatchObject({ vehicleId: van.id, massClass: "large" });
  expect(moved.sums).not.toBeNull();
});

test.each([
  ["the only vehicle's trip", () => addVehicle()],
  ["a demo trip", () => addVehicle().then(() => addVehicle({ demo: true }))],
])("%s cannot be moved", async (_, addOwner) => {
  await openCommute(await addOwner());
  await press("More actions");
  expect(screen.getByRole("button", { name: "Export as CSV" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: MOVE })).toBeNull();
});

test("a trip whose report and recording are both cut off says so, and can be deleted", async () => {
  const trip = await openCommute(await addVehicle());
  await execute(
    "UPDATE reports SET json = substr(json, 1, 9); UPDATE recordings SET channels = substr(channels, 1, 9)",
  );
  await screen.findByText("This report cannot be made again");
  for (const label of [/^Fuel used: \d/, /^Distance: \d/, /^Stops: \d/])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(screen.getByText("Route")).toBeOnTheScreen();
  await press("Delete trip");
  await press("Delete");
  await screen.findByText("Trip deleted");
  expect(await storage.trips.get(trip.id)).toBeNull();
});
