import { screen } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { addVehicle, freshInstall, openTab, press, renderApp, type } from "../renderApp.js";

const ENGINE_SIZE = "Engine size in litres (optional)";

const openVehicles = async () => {
  await renderApp();
  await openTab("Vehicles");
};

beforeEach(() => freshInstall());
afterEach(() => jest.restoreAllMocks());

test("acceptance check 2: a displacement of 9.0 shows an inline error and is not saved", async () => {
  await openVehicles();
  await press("Add vehicle");
  await type("Name", "Golf");
  await type(ENGINE_SIZE, "9.0");
  await press("Save");
  expect(await screen.findByText("Enter a size from 0.6 to 8.0 litres.")).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toEqual([]);

  await type(ENGINE_SIZE, "1,6");
  await press("Save");
  expect(await screen.findByRole("button", { name: "Edit Golf" })).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toMatchObject([{ name: "Golf", displacementL: 1.6, tankL: null }]);
});

test("a failed save says why and keeps what was typed", async () => {
  jest.spyOn(storage.vehicles, "add").mockRejectedValue(new Error("database or disk is full"));
  await openVehicles();
  await press("Add vehicle");
  await type("Name", "Golf");
  await press("Save");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Golf");
});

test("going back with changes asks first", async () => {
  await openVehicles();
  await press("Add vehicle");
  await type("Name", "Golf");
  await press("Back");
  await press("Keep editing");
  expect(await screen.findByDisplayValue("Golf")).toBeOnTheScreen();
});

test("a vehicle with trips is archived, not deleted, and can come back", async () => {
  const vehicle = await addVehicle();
  const trip = await storage.trips.begin({ vehicle, originMs: 0, title: "Drive" });
  await storage.trips.setState(trip.id, { state: "failed" });
  await openVehicles();
  await press("Edit Golf");
  await press("Archive vehicle");
  await press("Archive");
  await press("Unarchive");
  expect(await screen.findByRole("button", { name: "Pair adapter" })).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toMatchObject([{ archived: false, hasTrips: true }]);
});
