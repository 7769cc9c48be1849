import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { range } from "d3-array";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { storage } from "../services/runtime/storage.js";
import { setPreferences } from "../stores/preferenceStore.js";

const [AMOUNT, ODOMETER, PAID] = [
  "Amount in litres",
  "Odometer in kilometres (optional)",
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
  await type(ODOMETER, "52 mi");
  await press("Save");
  expect(await screen.findByText(/^The tank holds 50.0 L/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter the reading in km/)).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue("413");

  jest.spyOn(storage.fillUps, "add").mockRejectedValue(new Error("database or disk is full"));
  await type(AMOUNT, "41.3");
  await type(ODOMETER, "52640");
  await press("Save");
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  await press("Back");
  await press("Keep editing");
  expect(await screen.findByDisplayValue("52640")).toBeOnTheScreen();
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
  for (const day of range(12)) trips.push(await storeTrip(vehicle, { day, durationS: 1800 }));
  const total = (field) => trips.reduce((sum, trip) => sum + trip[field], 0);
  const [km, litres] = [total("distanceKm") / 0.8, (total("fuelUsedL") / 0.8) * 1.1];
  await addFillUp(0);
  await addFillUp(13, { litres, odometerKm: 52_000 + km });
  await addFillUp(19, { odometerKm: 52_010 + km, litres: 1 });
  await openVehicles();
  expect(
    await screen.findByText(/^From 12 adapter trips and 1 tank, .* within about \d+%/),
  ).toBeOnTheScreen();
  await press(/^Fill-ups/);

  expect(await screen.findByText(/are raised by 9% to match the pump\.$/)).toBeOnTheScreen();
  const lPer100 = (100 * litres) / km;
  for (const label of [
    `Pump: ${lPer100.toFixed(1)}`,
    `App: ${(lPer100 / 1.1).toFixed(1)}`,
    "Recorded: 80%",
    "App: –",
  ])
    expect(screen.getAllByLabelText(label).length).toBeGreaterThan(0);
  expect(screen.getByText(/^Too little fuel or distance/)).toBeOnTheScreen();
});

const enter = async (litres, odometer, paid = "") => {
  await press("Add fill-up");
  await type(AMOUNT, litres);
  await type(ODOMETER, odometer);
  await type(PAID, paid);
};

test.each([
  [
    "532,000 for 53,200",
    ["41", "532 000"],
    /^532,000 km does not fit .* On 4 Mar 2024 the odometer read 52,600 km\.$/,
  ],
  ["a trip meter's reading", ["41", "598"], /^598 km does not fit/],
  [
    "a wrong reading and a wrong total at once",
    ["40", "598", "7200"],
    /^598 km does not .*€180\.00\/L is far/s,
  ],
  ["the same fill-up twice", ["40", "52 600"], /Is this one entered twice\?$/],
  ["a mistyped total", ["40", "53 200", "7200"], /^€180\.00\/L is far from the other prices/],
  [
    "one that follows a forgotten one",
    ["40", "53 800"],
    /^40.0 L over 1,200 km is 3.3 L.100 km, .* Did you miss/,
  ],
])("Save asks about %s, and stores nothing unless the driver insists", async (_, typed, question) => {
  for (const day of [-1, 0, 1]) await addFillUp(day, { cost: 72 });
  await openVehicles();
  await enter(...typed);
  await press("Save");
  expect(await screen.findByText(question)).toBeOnTheScreen();
  await press("Change it");
  expect(await stored()).toHaveLength(3);
  await press("Save");
  await press("Save as it is");
  await screen.findByText("Fill-up saved");
  expect((await stored()).map(({ confirmed }) => confirmed)).toEqual([false, false, false, true]);
});

test.each([
  ["I missed one", "53 800", { follows: "missed" }, /^One was missed before it/],
  ["New odometer", "120", { follows: "newOdometer" }, /^With no odometer reading at each end/],
  ["As usual", "", { follows: null, odometerKm: null }, /^With no odometer reading at each end/],
])("after %p and a reading of %p, Save asks nothing", async (mark, odometer, fields, note) => {
  for (const day of [0, 1]) await addFillUp(day);
  await openVehicles();
  await enter("٤١٫٣", odometer);
  await press("Missed one, or new odometer?");
  await press(mark, "radio");
  await press("Save");
  await press(/^Fill-ups: Last on/);
  expect(await screen.findByText(note)).toBeOnTheScreen();
  expect((await stored())[2]).toMatchObject({ ...fields, litres: 41.3, confirmed: false });
});

test("the hints follow a date that is set back", async () => {
  await addFillUp(0, { cost: 40 });
  await addFillUp(9, { cost: 60 });
  await openVehicles();
  await enter("10", "", "90");
  expect(screen.getByText("Last time: 57,400 km")).toBeOnTheScreen();
  const nativeEvent = { timestamp: FIRST_MS + DAY_MS };
  await fireEventAsync(screen.getByLabelText("Date and time"), "change", { nativeEvent });
  expect(screen.getByText("Last time: 52,000 km")).toBeOnTheScreen();
  expect(screen.getByText(/^That is €9\.00\/L, against €1\.00\/L before/)).toBeOnTheScreen();
});

test("the warning lands on the wrong row, and goes when that is put right", async () => {
  for (const day of range(5)) await addFillUp(day, day === 2 ? { litres: 4 } : {});
  await openVehicles();
  await press(/^Fill-ups/);
  expect(await screen.findAllByText(/Was a fill-up missed or mistyped\?$/)).toHaveLength(1);
  await press(/^Edit the fill-up of 5 Mar/);
  await type(AMOUNT, "40");
  await press("Save");
  await waitFor(() => expect(screen.getAllByLabelText("Pump: 6.7")).toHaveLength(4));
  expect(screen.queryByText(/missed or mistyped/)).toBeNull();
});

test("a sensor is corrected by over a third only on the driver's word, which can be taken back", async () => {
  let [km, litres] = [52_000, 0];
  await addFillUp(0);
  for (const day of range(12)) {
    const trip = await storeTrip(vehicle, { day, durationS: 1800 });
    [km, litres] = [km + trip.distanceKm, litres + 1.6 * trip.fuelUsedL];
    if (day % 4 < 3) continue;
    await addFillUp(day + 1.4, { odometerKm: km, litres });
    litres = 0;
  }
  await openVehicles();
  await press("Fill-ups: A question waits for your answer");
  const question = /counts 3\d% less fuel than your fill-ups.* kilometres and litres\. Which is right\?$/;
  expect(await screen.findByText(question)).toBeOnTheScreen();
  await press("The pump");
  expect(await screen.findByText(/are raised by (5\d|60)% to match the pump/)).toBeOnTheScreen();
  await press("Change my answer");
  await press("The adapter");
  expect(await screen.findByText(/You chose the adapter\.$/)).toBeOnTheScreen();
  await press("Change my answer");
  expect(await screen.findByText(question)).toBeOnTheScreen();
});

test("a vehicle's price is taken as the forecourt shows it", async () => {
  await setPreferences({ units: "uk", currency: "GBP" });
  await openVehicles();
  await press("Edit Golf");
  await type("Fuel price in GBP/L (optional)", "142.9");
  await press("Save");
  await waitFor(async () => expect((await storage.vehicles.get(vehicle.id)).pricePerL).toBeCloseTo(1.429, 9));
});

test("a long list comes in pages, and the tank across two pages is whole", async () => {
  for (const day of range(23)) await addFillUp(day, { full: day !== 2, litres: 30 });
  await openVehicles();
  await press(/^Fill-ups/);
  expect(await screen.findAllByRole("button", { name: /^Edit the fill-up/ })).toHaveLength(20);
  expect(screen.getAllByLabelText("Pump: 5.0")).toHaveLength(20);
  await press("Show older fill-ups");
  expect(await screen.findByText(/^A tank starts here/)).toBeOnTheScreen();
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
