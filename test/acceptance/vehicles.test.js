import { fireEventAsync, screen } from "@testing-library/react-native";
import { storage } from "../../src/services/runtime/storage.js";
import { setPreferences } from "../../src/stores/preferenceStore.js";
import { addVehicle, freshInstall, openTab, press, renderApp, type } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";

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

test("a vehicle with trips is archived, not deleted, with its unsaved edits, and can come back", async () => {
  const vehicle = await addVehicle();
  const trip = await storage.trips.begin({ vehicle, originMs: 0, title: "Drive" });
  await storage.trips.setState(trip.id, { state: "failed" });
  await openVehicles();
  await press("Edit Golf");
  await type("Name", "");
  await press("Archive vehicle");
  expect(await screen.findByText("Give the vehicle a name.")).toBeOnTheScreen();
  await type("Name", "Old Golf");
  await press("Archive vehicle");
  await press("Archive");
  await press("Unarchive");
  expect(await screen.findByRole("button", { name: "Pair adapter" })).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toMatchObject([
    { name: "Old Golf", archived: false, hasTrips: true },
  ]);
});

test("an archived vehicle with no trips can be deleted", async () => {
  await addVehicle({ archived: true });
  await openVehicles();
  await press("Edit Golf");
  await press("Delete vehicle");
  await press("Delete");
  expect(await screen.findByText("Add your car")).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toEqual([]);
});

test.each([
  ["nothing", null, {}],
  ["the name", "Polo", { name: "Polo" }],
])("saving in gallons after changing %s leaves a 50 L tank at 50 L", async (_what, name, changes) => {
  await addVehicle({ tankL: 50 });
  await setPreferences({ units: "us" });
  await openVehicles();
  await press("Edit Golf");
  if (name) await type("Name", name);
  await press("Save");
  expect(await screen.findByRole("button", { name: `Edit ${name ?? "Golf"}` })).toBeOnTheScreen();
  expect(await storage.vehicles.list()).toMatchObject([{ tankL: 50, ...changes }]);
});

test("a car can run on LPG", async () => {
  await openVehicles();
  await press("Add vehicle");
  await type("Name", "Duster");
  await fireEventAsync(screen.getByLabelText("Fuel type"), "valueChange", "lpg");
  await press("Save");
  expect(await screen.findByText(/^LPG · Medium/)).toBeOnTheScreen();
});

test.each([
  [null, 2],
  ["No", 1.6],
])(
  "a changed engine size asks about earlier trips, and the answer %p leaves them at %p",
  async (answer, displacementL) => {
    const trip = await storeTrip(await addVehicle({ displacementL: 1.6 }));
    await openVehicles();
    await press("Edit Golf");
    await type("Name", "Polo");
    expect(screen.queryByText("Correct the earlier trips too?")).toBeNull();
    await type(ENGINE_SIZE, "2");
    expect(screen.getByRole("radio", { name: "Yes" })).toBeChecked();
    if (answer) await press(answer, "radio");
    await press("Save");
    await screen.findByRole("button", { name: "Edit Polo" });
    expect(await storage.trips.get(trip.id)).toMatchObject({ displacementL });
  },
);
