import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { range } from "d3-array";
import { ROADS, addDrive } from "../../test/diaries.js";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { findReport, openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storage } from "../services/runtime/storage.js";
import { FORMATS } from "../utils/format.js";

const [NAME, MOMENT] = ["What changed?", "Date and time"];
const HOUR_MS = 3_600_000;

let vehicle;
beforeEach(async () => (vehicle = await newPhone({ system: "ios" })));
afterEach(() => jest.restoreAllMocks());

const stored = () => storage.carChanges.ofVehicle(vehicle.id);
const mark = (name, atMs) => storage.carChanges.add({ vehicleId: vehicle.id, name, atMs });
const chooseMoment = async (timestamp) =>
  fireEventAsync(await screen.findByLabelText(MOMENT), "change", { nativeEvent: { timestamp } });
const openChanges = async (detail = "") => {
  await renderApp();
  await openTab("Vehicles");
  await press(new RegExp(`^Changes to the car: ${detail}`));
};

/** A commute a day with an adapter, each burning its factor times the usual fuel. */
const commute = async (factors) => {
  const trips = [];
  for (const [day, factor] of factors.entries()) {
    const alter = (rows) =>
      rows.map((row) => ({ ...row, fuelRateLh: row.fuelRateLh * factor, mafGs: row.mafGs * factor }));
    trips.push(await storage.trips.get(await addDrive(storage, vehicle, ROADS.toWork, { day, alter })));
  }
  storage.connection.announce();
  return trips;
};
const days = (count, factor) => range(count).map(() => factor);
const openLatestReport = async () => {
  await renderApp();
  await fireEventAsync.press((await screen.findAllByRole("button", { name: /^Morning drive/ }))[0]);
  await findReport();
};

test("a change takes two taps, and is dated now, so that this morning's trips are before it", async () => {
  await openChanges("None marked");
  await press("Mark a change");
  await press("Roof box");
  await press("Save");
  expect(await screen.findByText(/^No fuel was measured before this change/)).toBeOnTheScreen();
  expect(await stored()).toMatchObject([{ name: "Roof box", atMs: phone.clock.now() }]);
});

test("no name, a long one, the future and a failed save each say so, and keep what was typed", async () => {
  await openChanges();
  await press("Mark a change");
  await type(NAME, " \u200b");
  await chooseMoment(phone.clock.now() + HOUR_MS);
  await press("Save");
  await screen.findByText("Say what changed, in a few words.");
  await screen.findByText("Choose a date and time that have passed.");
  await type(NAME, "x".repeat(41));
  await screen.findByText("Use at most 40 characters.");

  const add = jest.spyOn(storage.carChanges, "add").mockRejectedValue(new Error("database or disk is full"));
  await type(NAME, " Took the  box off ");
  await chooseMoment(phone.clock.now() - HOUR_MS);
  await press("Save");
  await screen.findByText(/storage is full/);
  await press("Back");
  await press("Keep editing");
  expect(await stored()).toEqual([]);

  add.mockRestore();
  await press("Save");
  await screen.findByText("Took the box off");
  expect(await stored()).toMatchObject([{ atMs: phone.clock.now() - HOUR_MS }]);
});

test("another fuel says when the vehicle's own fuel type must change too", async () => {
  await openChanges();
  await press("Mark a change");
  await press("Another fuel");
  await type(NAME, "LPG");
  expect(screen.getByText(/also change its fuel type/)).toBeOnTheScreen();
  await press("Service");
  expect(screen.queryByText(/also change its fuel type/)).toBeNull();
  expect(screen.getByLabelText(NAME)).toHaveDisplayValue("Service");
});

test("a change is renamed without moving, and deleted", async () => {
  const change = await mark("Tyres", phone.clock.now() - HOUR_MS - 12_345);
  await openChanges();
  await press(/^Edit Tyres/);
  await type(NAME, "Winter tyres");
  await press("Save");
  await press(/^Edit Winter tyres/);
  expect(await stored()).toEqual([{ ...change, name: "Winter tyres" }]);
  await press("Delete change");
  await press("Delete");
  expect(await screen.findByText("No changes marked")).toBeOnTheScreen();
});

test("deleting a vehicle names the changes that go with it", async () => {
  await mark("Service", phone.clock.now());
  await renderApp();
  await openTab("Vehicles");
  await press("Edit Golf");
  await press("Delete vehicle");
  expect(await screen.findByText(/Its 1 marked change will be deleted with it/)).toBeOnTheScreen();
});

test("with no trip since, the vehicle says that it is too soon and what would tell", async () => {
  const trips = await commute(days(3, 1));
  await mark("Service", trips.at(-1).endedAt);
  await openChanges("Too soon to tell the effect of “Service”\\. More trips with the adapter");
  expect(await screen.findByText(/^Too soon to tell the effect of this change/)).toBeOnTheScreen();
});

test("a lasting hint offers the change with its date, and gives way to what the change did", async () => {
  const trips = await commute([...days(8, 1), ...days(8, 1.15)]);
  await openLatestReport();
  await press("Worth a look at the car: details");
  const since = FORMATS.metric.date(trips[8].startedAt);
  await screen.findByText(new RegExp(`^Since ${since} the car has burnt about 1[3-7]% more`));
  await press("Mark a change to the car");
  await press("Roof box");
  await press("Save");
  expect(await screen.findByText("Saved under Vehicles")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("Worth a look at the car")).toBeNull());
  expect(await stored()).toMatchObject([{ atMs: trips[8].startedAt }]);

  await press("Back");
  await openTab("Vehicles");
  const sentence = /^About 1[3-7]% more fuel since “Roof box” \(\d+ to \d+%\), with traffic taken out\.$/;
  expect(await screen.findByText(sentence)).toBeOnTheScreen();
});

test("the first report after a change puts the difference down to it, and not to the driver", async () => {
  const trips = await commute([...days(6, 1), 1.2]);
  await mark("Roof box", trips.at(-1).startedAt);
  await openLatestReport();
  expect(
    screen.getByText(/more than usual on this journey, mostly from the change to the car\.$/),
  ).toBeOnTheScreen();
  await press("See why");
  expect(
    screen.getByText(/The change “Roof box” added (1[89]|2[0-2])% to your usual fuel/),
  ).toBeOnTheScreen();
});
