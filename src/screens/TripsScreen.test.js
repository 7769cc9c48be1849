import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { addVehicle, freshInstall, press, renderApp } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { storage } from "../services/runtime/storage.js";
import { setPreferences } from "../stores/preferenceStore.js";

// With no layout, the list would believe that every row fits and ask for every page.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measuring(700),
    measureFirstChildLayout: measuring(700),
    measureItemLayout: measuring(100),
  };
});

const EMPTY = "No trips yet. Start one from Record.";

const row = (name) => screen.findByRole("button", { name });
const listed = () => screen.UNSAFE_getByType(FlashList).props.data.map(({ title }) => title);
const burning = (factor) => (rows) =>
  rows.map((each) => ({ ...each, fuelRateLh: factor * each.fuelRateLh, mafGs: factor * each.mafGs }));

const addUnfinished = async (vehicle, title, state, originMs = 0) => {
  const { id } = await storage.trips.begin({ vehicle, title, originMs });
  await storage.trips.setState(id, { state });
  return id;
};

beforeEach(() => freshInstall());

test("trips are listed newest first, each with its figures and its trend in words", async () => {
  const vehicle = await addVehicle();
  await storeTrip(vehicle, { day: 0, alter: burning(1.4) });
  const frugal = await storeTrip(vehicle, { day: 1, alter: burning(0.9) });
  const unplugged = await storeTrip(vehicle, { day: 2, phone: true });
  await renderApp();

  const figures = `${frugal.distanceKm.toFixed(1)} km. 4 min. ${frugal.lPer100.toFixed(1)} L/100 km`;
  await row(`Day 1. 5 Mar 2024, 08:15. ${figures}. Less fuel than usual`);
  await row(new RegExp(`^Day 2\\..* Driving Score ${unplugged.drivingScore}$`));
  expect(listed()).toEqual(["Day 2", "Day 1", "Day 0"]);

  await act(() => setPreferences({ units: "us" }));
  await row(/^Day 1\. Mar 5, 2024, 8:15 AM\. [\d.]+ mi\. 4 min\. [\d.]+ mpg\. Less fuel than usual$/);
});

test("a phone-only trip keeps its score, with a verdict on its fuel, and a partial trip gets none", async () => {
  const vehicle = await addVehicle();
  const uphill = (rows) => rows.map((each) => ({ ...each, altM: each.altM + each.tS / 2 }));
  const lostEarly = (rows) =>
    rows.map((each) =>
      each.tS < 300 ? each : { ...each, fuelRateLh: undefined, mafGs: undefined, mapKpa: undefined },
    );
  await storeTrip(vehicle, { day: 0, phone: true });
  await storeTrip(vehicle, { day: 1, phone: true, alter: uphill });
  await storeTrip(vehicle, { day: 2, durationS: 600 });
  await storeTrip(vehicle, { day: 3, durationS: 600, alter: lostEarly });
  await renderApp();
  await row(/^Day 1\..* Driving Score \d+\. More fuel than usual$/);
  await row(/^Day 3\..* L\/100 km for part of the way$/);
  expect(screen.getByText("Partial")).toBeOnTheScreen();
});

test("the filter shows one vehicle's trips, and lets go when its last trip is deleted", async () => {
  await storeTrip(await addVehicle(), { title: "Commute" });
  const delivery = await storeTrip(await addVehicle({ name: "Van" }), { day: 1, title: "Delivery" });
  await renderApp();
  await press("Van", "radio");
  await waitFor(() => expect(listed()).toEqual(["Delivery"]));

  await act(() => storage.trips.remove(delivery.id));
  await waitFor(() => expect(listed()).toEqual(["Commute"]));
  expect(screen.queryByRole("radio", { name: "Van" })).toBeNull();
});

test("opening reads one page, the end of the list reads the next, and a change keeps both", async () => {
  const vehicle = await addVehicle();
  const ids = [];
  for (let index = 0; index < 70; index++)
    ids.push(await addUnfinished(vehicle, `T${index}`, "failed", index));
  await renderApp();
  await row(/^T69\./);
  expect(listed()).toHaveLength(30);

  await act(() => fireEvent(screen.UNSAFE_getByType(FlashList), "endReached"));
  await waitFor(() => expect(new Set(listed()).size).toBe(60));

  await act(() => storage.trips.rename(ids[15], "Renamed"));
  await waitFor(() => expect(listed()).toContain("Renamed"));
  expect(listed()).toHaveLength(60);
});

test("a trip shows while its report is prepared, and says so when that fails", async () => {
  const vehicle = await addVehicle();
  await renderApp();
  await screen.findByText(EMPTY);
  const id = await act(() => addUnfinished(vehicle, "Errand", "processing"));
  await row(/^Errand\..*Preparing the report$/);
  await act(() => storage.trips.setState(id, { state: "failed" }));
  await row(/^Errand\..*The report could not be made$/);
});

test("the demo opens its report, is labelled in the list, and is removed with its car", async () => {
  await renderApp();
  await press("Demo with phone only");
  await screen.findByRole("heading", { name: "Where the time went" }, { timeout: 90_000 });
  await press("Back");
  await screen.findAllByRole("button", { name: /^Home\. Demo\./ });

  await press("Remove demo trips");
  await press("Remove");
  await screen.findByText(EMPTY);
  expect(await storage.vehicles.list()).toEqual([]);
});

test("a demo that was cut off before its first trip leaves no car after the next launch", async () => {
  await addVehicle({ demo: true });
  await renderApp();
  await screen.findByText(EMPTY);
  expect(await storage.vehicles.list()).toEqual([]);
});
