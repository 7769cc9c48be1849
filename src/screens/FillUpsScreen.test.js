import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { storage } from "../services/runtime/storage.js";
import { setPreferences } from "../stores/preferenceStore.js";

const [AMOUNT, ODOMETER, PAID] = [
  "Amount in litres",
  "Odometer in kilometres",
  "Total paid in EUR (optional)",
];
/** The day before `storeTrip`'s first. */
const FIRST_MS = new Date(2024, 2, 3, 12).getTime();
const DAY_MS = 86_400_000;

let vehicle;
const addFillUp = (day, fields) =>
  storage.fillUps.add({
    vehicleId: vehicle.id,
    atMs: FIRST_MS + day * DAY_MS,
    litres: 40,
    odometerKm: 52_000 + 600 * day,
    full: true,
    ...fields,
  });
const stored = () => storage.fillUps.ofVehicle(vehicle.id);
const openVehicles = async () => {
  await renderApp();
  await openTab("Vehicles");
};

beforeEach(async () => (vehicle = await newPhone({}, { tankL: 50 })));
afterEach(() => jest.restoreAllMocks());

test("a fill-up takes three numbers and Save, and is full and now", async () => {
  await openVehicles();
  expect(await screen.findByText("Fuel use not known yet")).toBeOnTheScreen();
  await press("Add fill-up");
  await type(AMOUNT, "41,3");
  await type(ODOMETER, "52 340");
  await type(PAID, "€70");
  expect(screen.getByText("That is €1.69/L.")).toBeOnTheScreen();
  await press("Save");
  await press(/^Fill-ups: Last on/);
  expect(await screen.findByText("41.3 L · €70.00 (€1.69/L) · 52,340 km")).toBeOnTheScreen();
  expect(await stored()).toMatchObject([
    { litres: 41.3, odometerKm: 52_340, cost: 70, full: true, atMs: phone.clock.now() },
  ]);
});

test("a wrong amount or odometer, and a failed save, each say so and keep what was typed", async () => {
  await addFillUp(0);
  await openVehicles();
  await press("Add fill-up");
  await type(AMOUNT, "413");
  await type(ODOMETER, "5234");
  await press("Save");
  expect(await screen.findByText(/^The tank holds 50.0 L/)).toBeOnTheScreen();
  expect(screen.getByText(/^The fill-up before this one, on 3 Mar 2024, was at 52,000 km/)).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue("413");

  jest.spyOn(storage.fillUps, "add").mockRejectedValue(new Error("database or disk is full"));
  await type(AMOUNT, "41.3");
  await type(ODOMETER, "52340");
  await press("Save");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await press("Back");
  await press("Keep editing");
  expect(await screen.findByDisplayValue("52340")).toBeOnTheScreen();
  expect(await stored()).toHaveLength(1);
});

test.each([
  [
    "ios",
    async (timestamp) =>
      fireEventAsync(await screen.findByLabelText("Date and time"), "change", { nativeEvent: { timestamp } }),
  ],
  [
    "android",
    async (timestamp) => {
      await press("3 Mar 2024");
      const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
      expect(dialog).toMatchObject({ mode: "date", value: new Date(FIRST_MS) });
      await act(async () => dialog.onValueChange({}, new Date(timestamp)));
    },
  ],
])("on %s the system's picker changes the date", async (system, choose) => {
  vehicle = await newPhone({ system });
  const fillUp = await addFillUp(0);
  await openVehicles();
  await press(/^Fill-ups/);
  await press(/^Edit the fill-up/);
  await choose(FIRST_MS - DAY_MS);
  await press("Save");
  expect(await screen.findByText("2 Mar 2024")).toBeOnTheScreen();
  expect(await stored()).toEqual([{ ...fillUp, atMs: FIRST_MS - DAY_MS }]);
});

test("an edit in gallons and miles changes only what was edited, and a fill-up can be deleted", async () => {
  const fillUp = await addFillUp(0, { cost: 70 });
  await setPreferences({ units: "us" });
  await openVehicles();
  await press(/^Fill-ups/);
  await press(/^Edit the fill-up/);
  await press("Partial", "radio");
  await press("Save");
  expect(await screen.findByText(/^A partial fill-up counts/)).toBeOnTheScreen();
  expect(await stored()).toEqual([{ ...fillUp, full: false }]);

  await press(/^Edit the fill-up/);
  await press("Delete fill-up");
  await press("Delete");
  expect(await screen.findByText("No fill-ups yet")).toBeOnTheScreen();
});

test("each tank has the pump beside the app, and one that corrects nothing says why", async () => {
  const trips = [];
  for (const day of range(4)) trips.push(await storeTrip(vehicle, { day, durationS: 1800 }));
  const total = (field) => trips.reduce((sum, trip) => sum + trip[field], 0);
  const [km, litres] = [total("distanceKm") / 0.8, (total("fuelUsedL") / 0.8) * 1.1];
  await addFillUp(0);
  await addFillUp(5, { litres, odometerKm: 52_000 + km });
  await addFillUp(9, { odometerKm: 52_600 + km });
  await openVehicles();
  expect(await screen.findByText(/^From 4 adapter trips and 1 tank, .* within about \d+%/)).toBeOnTheScreen();
  await press(/^Fill-ups/);

  expect(await screen.findByText(/are raised by 10% to match the pump\.$/)).toBeOnTheScreen();
  const lPer100 = (100 * litres) / km;
  for (const label of [
    `Pump: ${lPer100.toFixed(1)}`,
    `App: ${(lPer100 / 1.1).toFixed(1)}`,
    "Recorded: 80%",
    "App: –",
  ])
    expect(screen.getAllByLabelText(label).length).toBeGreaterThan(0);
  expect(screen.getByText(/^Too little of this tank was recorded/)).toBeOnTheScreen();
});

test("a mistyped total is questioned as it is typed, and prices no trip if it is saved", async () => {
  for (const day of [0, 1]) await addFillUp(day, { cost: 72 });
  await openVehicles();
  await press("Add fill-up");
  await type(AMOUNT, "40");
  await type(ODOMETER, "53 200");
  await type(PAID, "7200");
  expect(screen.getByText(/^That is €180\.00\/L, against €1\.80\/L before\. Check/)).toBeOnTheScreen();
  await press("Save");
  await press(/^Fill-ups/);
  expect(await screen.findAllByText(/^Its price is far from the others/)).toHaveLength(1);
});

test("a long list comes in pages, and the tank across two pages is whole", async () => {
  for (const day of range(23)) await addFillUp(day, { full: day !== 2, litres: 30 });
  await openVehicles();
  await press(/^Fill-ups/);
  expect(await screen.findAllByRole("button", { name: /^Edit the fill-up/ })).toHaveLength(20);
  expect(screen.getAllByLabelText("Pump: 5.0")).toHaveLength(20);
  await press("Show older fill-ups");
  expect(await screen.findByText(/^The first full fill-up/)).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Edit the fill-up/ })).toHaveLength(23);
});

test("deleting a vehicle says that its fill-ups go too", async () => {
  await addFillUp(0);
  await addFillUp(1);
  await openVehicles();
  await press("Edit Golf");
  await press("Delete vehicle");
  expect(await screen.findByText(/Its 2 fill-ups will be deleted with it/)).toBeOnTheScreen();
});
