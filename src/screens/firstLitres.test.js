import { screen, waitFor } from "@testing-library/react-native";
import { range, sum } from "d3-array";
import { expectWithin } from "../../test/drives.js";
import {
  addVehicle,
  findReport,
  freshInstall,
  openTab,
  press,
  renderApp,
  type,
} from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { loadPayload } from "../services/aiReport/payload.js";
import { storage } from "../services/runtime/storage.js";
import { setPreferences } from "../stores/preferenceStore.js";

const [AVERAGE, PRICE] = ["Average in L/100 km", "Fuel price in EUR/L (optional)"];
const onForm = (unit) => `What it usually uses, in ${unit} (optional)`;
const stored = async () => (await storage.vehicles.list())[0];
const expectStored = (fields) => waitFor(async () => expect(await stored()).toMatchObject(fields));
const litresIn = async (name) =>
  parseFloat(/[\d.]+/.exec((await screen.findByRole("img", { name })).props["aria-label"]));
const asking = () => screen.queryByRole("button", { name: /^Show (litres|cost)/ });

const openReport = async (vehicle, options) => {
  const trip = await storeTrip(vehicle, { title: "Commute", durationS: 900, phone: true, ...options });
  await renderApp();
  await press(/^Commute\./);
  await findReport();
  return trip;
};

const openForm = async () => {
  await renderApp();
  await openTab("Vehicles");
  await press("Edit Golf");
};

beforeEach(() => freshInstall());

describe("the report of a car that is not known", () => {
  test("asks for the average and the price in one step, and then shows litres and a cost", async () => {
    const trip = await openReport(await addVehicle());
    const payload = await loadPayload(storage, trip.id);
    await press("Show litres and cost");
    await press("Save");
    expect(await screen.findByText("Enter a figure. A rough one will do.")).toBeOnTheScreen();
    await type(AVERAGE, "7,5");
    await type(PRICE, "2");
    await press("Save");

    const litres = await litresIn(/^Fuel \(estimate\): about/);
    expectWithin((100 * litres) / trip.distanceKm, 7, 8.8);
    const cost = screen.getByLabelText(/^Cost \(estimate\)/).props["aria-label"].split("€")[1];
    expect(cost / litres).toBeCloseTo(2, 1);
    expect(screen.getByText(/your usual 7\.5\sL\/100\skm/)).toBeOnTheScreen();
    expect(asking()).toBeNull();
    expect(await stored()).toMatchObject({
      averageLPer100: 7.5,
      averageAtMs: expect.any(Number),
      pricePerL: 2,
    });
    expect((await storage.reports.get(trip.id)).trip.fuelUsedL).toBeNull();
    expect(await loadPayload(storage, trip.id)).toEqual(payload);
  });

  test("does not ask for a price that is known, and keeps it", async () => {
    await openReport(await addVehicle({ pricePerL: 1.7 }));
    await press("Show litres");
    await type(AVERAGE, "7");
    expect(screen.queryByLabelText(PRICE)).toBeNull();
    await press("Save");
    await expectStored({ averageLPer100: 7, pricePerL: 1.7 });
  });

  test("offers what a figure in the other unit is likely to mean", async () => {
    await openReport(await addVehicle());
    await press("Show litres and cost");
    await type(AVERAGE, "35");
    await press("Save");
    expect(await screen.findByText(/^35 L\/100 km is far more fuel/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "35 mpg (UK) = 8.1 L/100 km" })).toBeOnTheScreen();
    expect((await stored()).averageLPer100).toBeNull();
    await press("35 mpg (US) = 6.7 L/100 km");
    await press("Save");
    await expectStored({ averageLPer100: 6.7, pricePerL: null });
  });
});

test.each([
  ["a typed average", { averageLPer100: 7 }, true],
  ["measured fuel", {}, false],
])("a report with %s asks for nothing, not even a price", async (_, fields, phone) => {
  await openReport(await addVehicle(fields), { phone });
  expect(asking()).toBeNull();
});

test("a vehicle that is not known asks what it uses on a tap", async () => {
  await addVehicle();
  await renderApp();
  await openTab("Vehicles");
  await press(/^Fuel use not known yet/);
  await type(onForm("L/100 km"), "6.8");
  await press("Save");
  expect(await screen.findByText(/^From your 6\.8.L/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /fuel use/i })).toBeNull();
});

describe("the vehicle's form", () => {
  test("offers litres for a figure too low for mpg, and keeps an unusual one on the driver's word", async () => {
    await addVehicle();
    await setPreferences({ units: "us" });
    await openForm();
    await type(onForm("mpg"), "6.5");
    await press("Save");
    expect(await screen.findByRole("button", { name: "6.5 L/100 km = 36.2 mpg" })).toBeOnTheScreen();
    await press("Keep 6.5 mpg");
    await waitFor(() => expect(screen.queryByText(/far more fuel/)).toBeNull());
    await press("Save");
    await expectStored({ averageLPer100: expect.closeTo(36.19, 2) });
    expect(await screen.findByText(/^From your 6\.5 mpg, /)).toBeOnTheScreen();
  });

  test("refuses an impossible figure, and offers the decimal point that it lacks", async () => {
    await addVehicle();
    await openForm();
    await type(onForm("L/100 km"), "65");
    await press("Save");
    expect(await screen.findByText(/^No car averages 65 L\/100 km/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Keep/ })).toBeNull();
    await press("6.5 L/100 km");
    await press("Save");
    await expectStored({ averageLPer100: 6.5 });
  });

  test("in other units leaves an untouched average and its date alone, however unusual", async () => {
    const average = { averageLPer100: 23.456, averageAtMs: 1000 };
    await addVehicle(average);
    await setPreferences({ units: "uk" });
    await openForm();
    expect(await screen.findByLabelText(onForm("mpg"))).toHaveDisplayValue("12");
    await type("Name", "Van");
    await press("Save");
    await expectStored({ name: "Van", ...average });

    await press("Edit Van");
    await type(onForm("mpg"), "");
    await press("Save");
    await expectStored({ averageLPer100: null, averageAtMs: null });
  });
});

test("a sensor that reads half of what the pump says is questioned on the report, and corrected in a tap", async () => {
  const vehicle = await addVehicle();
  for (const n of range(4))
    await storage.fillUps.add({
      vehicleId: vehicle.id,
      atMs: Date.UTC(2023, n),
      ...{ litres: 65, odometerKm: 52_000 + 500 * n, full: true },
    });
  const { distanceKm } = await openReport(vehicle, { phone: false });
  expect(screen.getByText(/^The adapter counts \d\d% less fuel than your fill-ups/)).toBeOnTheScreen();
  await press("The pump");
  expect(await screen.findByText(/^Corrected by your fill-ups/)).toBeOnTheScreen();
  expectWithin((100 * (await litresIn(/^Fuel used/))) / distanceKm, 12, 14.5);
});

describe("a sensor that reads half of the driver's average", () => {
  const openDoubted = async () => {
    const vehicle = await addVehicle();
    const trips = [];
    for (const day of range(4)) trips.push(await storeTrip(vehicle, { day, durationS: 900 }));
    const lPer100 = (100 * sum(trips, (trip) => trip.fuelUsedL)) / sum(trips, (trip) => trip.distanceKm);
    await storage.vehicles.update(vehicle.id, { averageLPer100: 2 * lPer100 });
    const { fuelUsedL } = await openReport(vehicle, { day: 4, phone: false });
    expect(screen.getByText(/^The adapter counts (4\d|5\d)% less fuel than your usual \d/)).toBeOnTheScreen();
    expect(await litresIn(/^Fuel used/)).toBeCloseTo(fuelUsedL, 2);
    return fuelUsedL;
  };
  const expectSettled = () => waitFor(() => expect(screen.queryByText(/^The adapter counts/)).toBeNull());

  test("is corrected by one tap on the report, which the vehicle can take back", async () => {
    const measuredL = await openDoubted();
    await press("My figure");
    await expectSettled();
    expect((await litresIn(/^Fuel used/)) / measuredL / 2).toBeCloseTo(1, 1);
    expect(screen.getByText(/^Corrected by your own average/)).toBeOnTheScreen();
    await press("Back");
    await openTab("Vehicles");
    await press("Change my answer");
    expect(await screen.findByText("Which is right?")).toBeOnTheScreen();
    expect(screen.queryByText(/a phone-only trip's fuel is within/)).toBeNull();
    expect((await stored()).agreedFactor).toBeNull();

    await press("The adapter");
    expect(await screen.findByText("Adapter believed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "My figure" })).toBeNull();
  });

  test("keeps its litres off the card above the trips, which leads to the question on Progress", async () => {
    await openDoubted();
    await press("Back");
    await press(/^Progress\. The adapter's fuel figures are in doubt/);
    await press("My figure");
    await expectSettled();
    await press("Back");
    expect(await screen.findByRole("button", { name: /^Progress\.(?!.*doubt)/ })).toBeOnTheScreen();
  });

  test("is believed on another tap, until the average changes", async () => {
    const measuredL = await openDoubted();
    await press("The adapter");
    await expectSettled();
    expect(await litresIn(/^Fuel used/)).toBeCloseTo(measuredL, 2);
    await storage.vehicles.update((await stored()).id, { averageLPer100: 30 });
    expect(await screen.findByText(/^The adapter counts/)).toBeOnTheScreen();
  });
});
