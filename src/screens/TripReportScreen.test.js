import { act, fireEvent, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { phone } from "../../test/fakePhone/phone.js";
import { addVehicle, findReport, freshInstall, press, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { DISCLAIMERS } from "../constants/disclaimers.js";
import { storage } from "../services/runtime/storage.js";
import { LESSONS } from "../services/wording/causes.js";

const spoken = (name) => screen.getByLabelText(name);
const without =
  (...fields) =>
  (rows) =>
    rows.map((row) => ({ ...row, ...Object.fromEntries(fields.map((field) => [field, undefined])) }));

const openReport = async (options) => {
  const trip = await storeTrip(await addVehicle(), { title: "Commute", durationS: 600, ...options });
  await renderApp();
  await press(/^Commute\./);
  await findReport();
  return trip;
};

/** Opens a report that `alter` changes on its way out of storage. */
const openAltered = async (alter) => {
  const { get } = storage.reports;
  const reading = jest.spyOn(storage.reports, "get").mockImplementation(async (id) => {
    const stored = await get(id);
    alter(stored);
    return stored;
  });
  await openReport();
  reading.mockRestore();
};

beforeEach(() => freshInstall());

test("an adapter trip leads with its litres, and splits its fuel by phase", async () => {
  const trip = await openReport();
  await press("Route drawing");
  expect(screen.getByRole("img", { name: `Fuel used: ${trip.fuelUsedL.toFixed(2)} L` })).toBeOnTheScreen();
  expect(spoken(`Consumption: ${trip.lPer100.toFixed(1)} L/100 km`)).toBeOnTheScreen();
  expect(spoken(`Driving Score: ${trip.drivingScore}`)).toBeOnTheScreen();
  expect(spoken(`Stops: ${trip.stopCount}`)).toBeOnTheScreen();
  await press("Every cause");
  expect(screen.getAllByText(/ added about [\d.]+\sL/).length).toBeGreaterThan(3);
  for (const name of [
    /^Speed over 10 min/,
    /^Fuel rate/,
    /^Where the fuel went: .*Cruising \d+%/,
    /^Height over/,
    /^The route/,
  ])
    expect(spoken(name)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Cold start" })).toBeOnTheScreen();
});

test("a phone-only trip leads with its score, splits its time, and claims no fuel or idling", async () => {
  const trip = await openReport({ phone: true });
  await press("Route drawing");
  expect(spoken(`Driving Score ${trip.drivingScore} out of 100`)).toBeOnTheScreen();
  expect(spoken(/^Surging and braking \(estimate\): \+[\d.]+ L$/)).toBeOnTheScreen();
  for (const name of [/^Speed over/, /^Where the time went: .*%/, /^Height over/, /^The route/])
    expect(spoken(name)).toBeOnTheScreen();
  expect(screen.queryByText(/^Idling|^Fuel used|start$|^Best steady speed|^Against recent trips/)).toBeNull();
  expect(screen.getByRole("button", { name: "Show litres and cost" })).toBeOnTheScreen();
  await press("About these figures");
  expect(screen.getByText(DISCLAIMERS.estimates)).toBeOnTheScreen();
});

test("a car that gives the adapter no fuel figure says why, and what would help, before any tap", async () => {
  const byPressure = ({ fuelRateLh, mafGs, ...row }) => ({ ...row, mapKpa: 25 + 2 * mafGs, intakeC: 20 });
  await openReport({ alter: (rows) => rows.map(byPressure) });
  expect(screen.getByText(/engine size, which you can add under Vehicles/)).toBeOnTheScreen();
});

test("a later trip says why it differed, and explains each cause behind a tap", async () => {
  const vehicle = await addVehicle();
  const uphill = (rows) => rows.map((row) => ({ ...row, altM: row.altM + row.tS / 3 }));
  await storeTrip(vehicle, { phone: true, durationS: 600 });
  await storeTrip(vehicle, { day: 1, title: "Commute", phone: true, durationS: 600, alter: uphill });
  await renderApp();
  await press(/^Commute\./);
  await screen.findByText(/^An estimated \d+% more fuel .*, mostly from the hills\.$/);
  expect(screen.queryByLabelText(/^Hills: /)).toBeNull();
  await press("See why");
  expect(screen.getByRole("button", { name: "See why" })).toBeExpanded();
  expect(spoken(/1 .*trip.*: 100%$/)).toBeOnTheScreen();
  expect(spoken(/^Hills: \+\d+%$/)).toBeOnTheScreen();
  expect(screen.queryByText(LESSONS.hills)).toBeNull();
  await press("What each one means");
  await screen.findByText(LESSONS.hills);
});

test("the next step leads to its moment, which the timeline also offers", async () => {
  const waiting = (rows) => [
    ...Array.from({ length: 600 }, (_, tS) => ({ ...rows[0], tS })),
    ...rows.map((row) => ({ ...row, tS: row.tS + 600 })),
  ];
  await openReport({ alter: waiting });
  expect(screen.getByRole("heading", { name: "Switch off while you wait" })).toBeOnTheScreen();
  await press("Moments of the trip");
  expect(screen.getByRole("button", { name: /^Stretch A: Long waits, [\d.]+ L$/ })).toBeOnTheScreen();
  await press("Switch off while you wait: details");
  await press("See that moment");
  await screen.findByRole("heading", { name: "A · Long waits" });
  expect(
    screen.getByText(/^From minute 0 to 10, you waited .* That added about [\d.]+\sL\.$/),
  ).toBeOnTheScreen();
  expect(spoken("Where this stretch lies on the route.")).toBeOnTheScreen();
});

test("once an adapter has taught the car, a phone-only trip has its litres, as an estimate with its range", async () => {
  const vehicle = await addVehicle();
  await storeTrip(vehicle, { durationS: 900 });
  await storeTrip(vehicle, { day: 1, title: "Commute", phone: true, durationS: 600 });
  await renderApp();
  await press(/^Commute\./);
  const ring = await screen.findByRole("img", { name: /^Fuel \(estimate\): about / });
  const [litres, low, high] = ring.props["aria-label"].match(/[\d.]+/g);
  expect([Number(low) < Number(litres), Number(litres) < Number(high)]).toEqual([true, true]);
  for (const text of ["about", litres, "litres", `${low} to ${high} L`])
    expect(within(ring).getByText(text)).toBeOnTheScreen();
  expect(spoken(/^Driving Score: \d+$/)).toBeOnTheScreen();
});

test("a trip that was cut short says so", async () => {
  await openAltered(({ trip }) => (trip.endedBy = "interrupted"));
  expect(screen.getByText("This trip was cut short")).toBeOnTheScreen();
});

test("an adapter trip with no curve says so in one line, and what it takes behind a tap", async () => {
  await openAltered(({ report }) => Object.assign(report.steady, { bestKmh: null, bins: [], missingS: 90 }));
  expect(screen.getByText("Not enough steady driving")).toBeOnTheScreen();
  expect(screen.queryByText(/of steady driving at each of/)).toBeNull();
  await press("Best steady speed: details");
  expect(screen.getByText(/of steady driving at each of/)).toBeOnTheScreen();
  await screen.findByRole("button", { name: /^Over all this car's trips: [^…]/ });
});

test("a fault code is named before any tap, and read only with its caveat", async () => {
  await openAltered(({ signals }) => signals.push({ kind: "dtc_present", t: 4, value: "P0171" }));
  expect(screen.getByRole("heading", { name: "Fault codes" })).toBeOnTheScreen();
  expect(screen.queryByText(/P0171/)).toBeNull();
  await press("Fault codes: details");
  for (const text of [/the fault code P0171\./, /^A code can be old or minor/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the route's summary names only the kinds of pin that it has", async () => {
  await openAltered(({ route }) => (route.pins = route.pins.filter(({ kind }) => kind === "stop")));
  await press("Route drawing");
  expect(spoken(/\. Pins mark \d+ stops?\.$/)).toBeOnTheScreen();
});

test("a few seconds of standing without the adapter leave the rest called idling", async () => {
  await openAltered(({ report }) => report.breakdown.push({ part: "stopped", seconds: 5, fuelL: null }));
  await press("What the score lost");
  expect(screen.getAllByLabelText(/^Idling: /)).toHaveLength(2);
  expect(screen.queryByText("Time stopped")).toBeNull();
});

test("the three deductions add up to the score", async () => {
  const trip = await openReport();
  await press("What the score lost");
  const points = screen
    .getAllByLabelText(/: \d+ points? off/)
    .map(({ props }) => Number(props["aria-label"].match(/\d+/)));
  expect(points).toHaveLength(3);
  expect(100 - points[0] - points[1] - points[2]).toBe(trip.drivingScore);
});

test("in US units no metric unit is shown or spoken", async () => {
  await freshInstall({ onboarded: true, units: "us" });
  await openReport();
  expect(spoken(/^Consumption: [\d.]+ mpg$/)).toBeOnTheScreen();
  for (const fold of screen.getAllByRole("button", { expanded: false })) await fireEventAsync.press(fold);
  await screen.findByRole("button", { name: /^Over all this car's trips: [^…]/ });
  const metric = /\d (km|L|m|°C)\b/;
  expect([...screen.queryAllByText(metric), ...screen.queryAllByLabelText(metric)]).toHaveLength(0);
});

test("a screen reader steps through the timeline and stops at its start", async () => {
  await openReport();
  await press("Moments of the trip");
  const slider = () => screen.getByLabelText("Moment of the trip");
  for (let step = 0; step < 32; step++)
    fireEvent(slider(), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
  expect(slider()).toHaveAccessibilityValue({ text: /^0:00, Idling, 0 km\/h, [\d.]+ L\/h$/ });
});

test("a trip with no positions or heights has no route and no profile, and the rest stands", async () => {
  await openReport({ alter: without("lat", "lon", "altM", "gpsSpeedKmh", "accuracyM") });
  expect(screen.queryByLabelText(/^Route drawing|^Height over/)).toBeNull();
  expect(screen.queryByText("Elevation")).toBeNull();
  await press("About these figures");
  expect(screen.getByText(/^No height was recorded/)).toBeOnTheScreen();
});

test("the note about gaps leads to the battery setting", async () => {
  phone.reset({ system: "android" });
  await openReport({ phone: true, alter: (rows) => rows.filter(({ tS }) => tS < 300 || tS > 500) });
  await press(/not recorded: details$/);
  await press("Open battery settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the map opens only after its notice is accepted", async () => {
  phone.reset({ system: "ios" });
  await openReport();
  await press("Route drawing");
  await press("Show on map");
  await screen.findByText("Apple provides the map, and will see the area that you look at.");
  expect(screen.queryByTestId("map")).toBeNull();
  await press("Open the map");
  await screen.findByTestId("map");
  expect(screen.getAllByTestId("map-line").length).toBeGreaterThan(3);
});

test("Android without a key offers no map", async () => {
  phone.reset({ system: "android" });
  await openReport();
  await press("Route drawing");
  expect(screen.queryByRole("button", { name: "Show on map" })).toBeNull();
});

test("renaming refuses an overlong name, and shows the new one in the list", async () => {
  await openReport({ durationS: 240 });
  await press("Rename");
  await type("Trip name", "x".repeat(61));
  expect(screen.getByText("Use at most 60 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  await type("Trip name", " Nan's   house ");
  await press("Save");
  await screen.findByRole("heading", { name: "Nan's house" });
  await press("Back");
  await screen.findByRole("button", { name: /^Nan's house\./ });
});

test("a cancelled Rename drops what was typed", async () => {
  await openReport({ durationS: 240 });
  await press("Rename");
  await type("Trip name", "Second thoughts");
  await press("Cancel");
  await press("Rename");
  expect(screen.getByLabelText("Trip name")).toHaveDisplayValue("Commute");
});

test("deleting asks first, then returns to the list", async () => {
  const trip = await openReport({ durationS: 240 });
  await press("Delete trip");
  expect(await storage.trips.get(trip.id)).not.toBeNull();
  await press("Delete");
  await screen.findByText("No trips yet. Start one from Record.");
  expect(await storage.trips.get(trip.id)).toBeNull();
});

test("Retry makes the report of a trip whose analysis failed", async () => {
  const trip = await openReport({ durationS: 240 });
  await act(() => storage.trips.setState(trip.id, { state: "failed" }));
  await waitFor(() => expect(screen.queryByTestId("timeline")).toBeNull());
  await press("Retry");
  await findReport();
});

test("a trip that is gone says so", async () => {
  const trip = await openReport({ durationS: 240 });
  await act(() => storage.trips.remove(trip.id));
  expect(await screen.findByText("This trip is no longer here")).toBeOnTheScreen();
});
