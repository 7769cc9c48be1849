import { act, screen } from "@testing-library/react-native";
import { addVehicle, freshInstall, openTab, press, renderApp } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { storage } from "../services/runtime/storage.js";

const LONG = { durationS: 1800 };
const without = (from, names) => (rows) =>
  rows.map((row) =>
    row.tS < from ? row : { ...row, ...Object.fromEntries(names.map((name) => [name, undefined])) },
  );

const openCurve = async (standing) => {
  await renderApp();
  await openTab("Vehicles");
  await press(standing);
};

beforeEach(() => freshInstall());

test("the vehicle's card opens its curve, where buttons compare two speeds without dragging", async () => {
  await storeTrip(await addVehicle(), LONG);
  await openCurve(/^Best steady speed: [\d–]+ km\/h$/);
  const comparison = async () =>
    (await screen.findByText(/instead of .* per 100 km\.$/)).props.children.replace(/\s/g, " ");
  const [slower, faster] = (await comparison()).match(/\d+/g).map(Number);
  await press("Lower the slower speed");
  expect(await comparison()).toMatch(`${slower - 5} instead of ${faster} km/h`);
  expect(screen.getByText(/Speed limits and traffic come first/)).toBeTruthy();
});

test("the curve goes when its trip is deleted, and a short trip shows what is missing", async () => {
  const vehicle = await addVehicle();
  await storeTrip(vehicle, { day: 1, durationS: 120 });
  const { id } = await storeTrip(vehicle, LONG);
  await openCurve(/^Best steady speed: \d/);
  await screen.findByText("Compare two speeds");
  await act(() => storage.trips.remove(id));
  expect(await screen.findByText(/still missing$/)).toBeTruthy();
  expect(screen.queryByText("Compare two speeds")).toBeNull();
});

test("a car with phone-only trips is told that it needs an adapter", async () => {
  await storeTrip(await addVehicle(), { phone: true });
  await openCurve("Best steady speed: Needs a trip with an adapter");
  expect(await screen.findByText(/The phone alone cannot measure fuel/)).toBeTruthy();
});

test("a car that gives no usable fuel figure says why", async () => {
  await storeTrip(await addVehicle({ fuelType: "diesel" }), { alter: without(0, ["fuelRateLh"]) });
  await openCurve("Best steady speed: No fuel figures so far");
  expect(await screen.findByText(/This diesel reports air flow/)).toBeTruthy();
});

test("a mixed trip's report gives its adapter part, and leads to the car's curve", async () => {
  const alter = without(1500, [
    "wheelSpeedKmh",
    "rpm",
    "mafGs",
    "fuelRateLh",
    "coolantC",
    "engineLoadPct",
    "voltageV",
    "fuelStatus",
  ]);
  await storeTrip(await addVehicle(), { ...LONG, title: "Commute", alter });
  await renderApp();
  await press(/^Commute\./);
  await press("Best steady speed: details");
  await screen.findByText(/going by the part of this trip that had the adapter/);
  await press(/^Over all this car's trips: \d/);
  expect(await screen.findByText("Time behind each speed")).toBeTruthy();
});
