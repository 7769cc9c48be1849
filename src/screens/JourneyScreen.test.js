import { act, screen, waitFor } from "@testing-library/react-native";
import { mean } from "d3-array";
import { ROADS, addDrive, roadThrough } from "../../test/diaries.js";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { press, renderApp, type } from "../../test/renderApp.js";
import { ChartFrame } from "../components/charts/ChartFrame.js";
import { RouteLine } from "../components/charts/RouteGround.js";
import { TripDots } from "../components/journey/TripDots.js";
import { WayMark } from "../components/journey/WayMark.js";
import { storage } from "../services/runtime/storage.js";
import { createVirtualClock } from "../services/simulation/virtualClock.js";
import { FORMATS } from "../utils/format.js";

const { fuel, money } = FORMATS.metric;
const UNNAMED = /^6\.\d km at about 08:00/;

let vehicle;
const onPhone = async (settings, fields) => {
  vehicle = await newPhone(settings, fields);
  phone.clock = createVirtualClock(Date.UTC(2026, 0, 20));
};
beforeEach(() => onPhone());

/** A drive a day along each of the `roads`, from Monday 5 January. */
const drive = async (roads, options) => {
  const trips = [];
  for (const [day, road] of roads.entries())
    trips.push(await storage.trips.get(await addDrive(storage, vehicle, road, { day, ...options })));
  return trips;
};
const { toWork, toWorkByNorth, home, errand } = ROADS;

const openFromProgress = async (name = UNNAMED) => {
  await renderApp();
  await press(/^Progress\./);
  await press(name);
  await screen.findByText("How this is worked out");
};

const picked = (day) => screen.findByRole("group", { name: new RegExp(`\\b${day} Jan`) });
const dots = () =>
  screen
    .UNSAFE_getByType(TripDots)
    .findAllByType(WayMark)
    .map(({ props }) => props);
const wayRows = () =>
  screen.getAllByRole("group", { name: /^(Way |Your way)/ }).map(({ props }) => props["aria-label"]);
const execute = (sql, values) => act(() => storage.connection.change((db) => db.runAsync(sql, values)));

test.each(["ios", "android"])("on %s a journey leads with what it usually costs", async (system) => {
  await onPhone({ system }, { pricePerL: 2 });
  const trips = await drive([toWork, toWork, toWork]);
  await openFromProgress();
  const usualL = mean(trips, (trip) => trip.fuelUsedL);
  expect(screen.getByRole("group", { name: new RegExp(`^Golf: ${money(2 * usualL)} `) })).toBeOnTheScreen();
  expect(dots().map(({ letter, hollow }) => [letter, hollow])).toEqual(Array(3).fill(["A", false]));
  expect(wayRows()).toEqual([expect.stringContaining(fuel(usualL))]);
  expect(screen.queryByText(/[Ww]ay A/)).toBeNull();
});

test("a dot is picked by a finger or by the buttons, and opens its own report", async () => {
  const trips = await drive([toWork, toWorkByNorth, toWork]);
  await storage.trips.rename(trips[1].id, "The long way");
  await openFromProgress();
  await picked(7);
  expect(screen.getByRole("button", { name: "Later trip" })).toBeDisabled();

  await act(() => screen.UNSAFE_getByType(TripDots).findByType(ChartFrame).props.onScrub(-0.5));
  await picked(5);
  expect(screen.getByRole("button", { name: "Earlier trip" })).toBeDisabled();
  await press("Later trip");
  expect((await picked(6)).props["aria-label"]).toMatch(
    new RegExp(`${fuel(trips[1].fuelUsedL)}\\. .* way B$`),
  );
  await press("Open report");
  await screen.findByRole("heading", { name: "The long way" });
});

test("a break shows between the dots, and a finger picks the nearest", async () => {
  for (const day of [-60, 0, 1]) await addDrive(storage, vehicle, toWork, { day });
  await openFromProgress();
  const [first, second, third] = dots().map(({ x }) => x);
  expect(second - first).toBeGreaterThan(2.5 * (third - second));
  await act(() => screen.UNSAFE_getByType(TripDots).findByType(ChartFrame).props.onScrub(1.6));
  await picked(5);
});

test("going between reports and their journey never stacks them up", async () => {
  await drive([toWork, toWork, toWork]);
  await renderApp();
  await press(/^Morning drive\..* 5 Jan/);
  await press("This journey");
  for (const day of [5, 6]) {
    await picked(day);
    await press("Later trip");
    await press("Open report");
    await press("This journey");
  }
  await picked(7);
  await press("Back");
  await press("Back");
  await screen.findByRole("heading", { name: "Trips" });
});

test("a trip that was driven once has no link, and no row in Progress", async () => {
  await drive([toWork, home]);
  await renderApp();
  await press(/^Morning drive\..* 6 Jan/);
  await screen.findByRole("button", { name: "Rename" });
  expect(screen.queryByRole("button", { name: "This journey" })).toBeNull();
  await press("Back");
  await press(/^Progress\./);
  await screen.findByText("Week by week");
  expect(screen.queryByText("Journeys")).toBeNull();
});

test("Progress lists the most driven first, also when no trip is recent", async () => {
  const north = roadThrough([
    [0, 0],
    [0, -3],
  ]);
  const trips = await drive([north, north, errand, errand, home, home, home, toWork, toWork, toWork, toWork]);
  for (const [index, name] of Object.entries({ 0: "South", 2: "Shop", 4: "Home", 7: "Work" }))
    await storage.journeys.rename(trips[index].journeyId, name);
  phone.clock = createVirtualClock(Date.UTC(2026, 6, 1));
  const rows = () =>
    screen
      .getAllByRole("button", { name: /^(South|Shop|Home|Work)\./ })
      .map(({ props }) => props.accessibilityLabel.split(".")[0]);
  await renderApp();
  await press(/^Progress\./);
  await screen.findByText("Journeys");
  expect(screen.queryByText("Week by week")).toBeNull();
  expect(rows()).toEqual(["Work", "Home", expect.any(String)]);
  await press("More journeys");
  expect(rows().slice(2).sort()).toEqual(["Shop", "South"]);
});

describe("a name", () => {
  const nameIt = async (name, button = "Rename journey") => {
    await press(button);
    await type("Journey name", name);
    await press("Save");
  };

  test("is carried by the trips that have no title of their own, and is never copied into one", async () => {
    const trips = await drive([toWork, toWork, toWork]);
    await storage.trips.rename(trips[0].id, "Dentist");
    await openFromProgress();
    await nameIt("  إلى   العمل 🚗 ", "Name this journey");
    await screen.findByRole("heading", { name: "إلى العمل 🚗" });
    expect(screen.queryByRole("button", { name: "Name this journey" })).toBeNull();

    await press("Open report");
    await press("Rename");
    expect(screen.getByLabelText("Trip name")).toHaveDisplayValue("إلى العمل 🚗");
    await press("Save");
    await press("This journey");
    await nameIt("To work");
    await press("Back");
    await press("Back");
    expect(await screen.findAllByRole("button", { name: /^To work\./ })).toHaveLength(2);

    await press(/^Dentist\./);
    await press("Rename");
    await type("Trip name", "");
    await press("Save");
    await screen.findByRole("heading", { name: "To work" });
  });

  test("can be cleared from a journey that has one trip left", async () => {
    const [{ journeyId }] = await drive([toWork]);
    await storage.journeys.rename(journeyId, "To work");
    await renderApp();
    await press(/^To work\./);
    await press("This journey");
    await nameIt("");
    await screen.findByRole("heading", { name: UNNAMED });
  });

  test("is refused when it is too long, and cleared by one that shows nothing", async () => {
    const [{ journeyId }] = await drive([toWork, toWork]);
    await storage.journeys.rename(journeyId, "To work");
    await openFromProgress(/^To work\./);
    await press("Rename journey");
    await type("Journey name", "🚗".repeat(61));
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    await type("Journey name", " \u200f\u200b ");
    await press("Save");
    await screen.findByRole("heading", { name: UNNAMED });
    expect(await storage.journeys.get(journeyId)).toMatchObject({ name: null });
  });
});

test("a trip is taken out on the page, and put back from its report", async () => {
  await drive([toWork, toWork, toWorkByNorth]);
  await openFromProgress();
  await press("Not this journey");
  await press("Take it out");
  await picked(6);
  expect([dots().length, wayRows().length]).toEqual([2, 1]);

  await press("Back");
  await press("Back");
  await press(/^Morning drive\..* 7 Jan/);
  await screen.findByRole("button", { name: "Rename" });
  expect(screen.queryByRole("button", { name: "This journey" })).toBeNull();
  await press("More actions");
  await press("Put back in its journey");
  await press("This journey");
  await picked(7);
  expect([dots().length, wayRows().length]).toEqual([3, 2]);
});

test("of five ways the three most driven are drawn, and one whose routes are gone keeps its row", async () => {
  const via = (north) =>
    roadThrough([
      [0, 0],
      [3, north, 100],
      [6, 1],
    ]);
  const trips = await drive([-2, 3, 0.5, 0.5, 0.5, 0.5, 1.75, 1.75, 1.75, -0.75, -0.75].map(via));
  await openFromProgress(/ km at about 08:00/);
  expect(dots().map(({ letter }) => letter ?? "-")).toEqual([..."--AAAABBBCC"]);
  expect(screen.getByText("Another way")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(RouteLine)).toHaveLength(3);

  await act(() => storage.privacy.removeRoute(...trips.slice(6, 9).map(({ id }) => id)));
  await screen.findByRole("img", { name: "A drawing of way A and way C." });
  expect(wayRows().map((row) => row.endsWith("route removed"))).toEqual([false, true, false]);

  await act(() => storage.privacy.removeRoute(...trips.map(({ id }) => id)));
  await screen.findByText("No route is kept, so there is nothing to draw.");
  expect([dots().length, wayRows().length]).toEqual([11, 3]);
  expect(screen.UNSAFE_queryAllByType(RouteLine)).toEqual([]);
});

test("a car that is not known yet shows no litre and no money, and hollow dots", async () => {
  await onPhone({}, { pricePerL: 2 });
  await drive([toWork, toWorkByNorth, toWork], { phone: true });
  await openFromProgress();
  await press("How this is worked out");
  expect(dots().map(({ hollow }) => hollow)).toEqual([true, true, true]);
  expect(wayRows()).toHaveLength(2);
  expect(screen.queryByText(/€|\d\sL\b/)).toBeNull();
});

test.each([
  [1, /^Some reports are being brought up to date/],
  [2, /^Its trips' reports are being brought up to date/],
])("the page says when %i of its two reports wait to be made again", async (staleCount, words) => {
  await drive([toWork, toWork]);
  await openFromProgress();
  let release;
  const pack = jest.spyOn(storage.samples, "pack");
  pack.mockImplementationOnce(() => new Promise((resolve) => (release = resolve)));
  await execute("UPDATE trips SET analysisVersion = 0 WHERE key <= ?", [staleCount]);
  await screen.findByText(words);
  await waitFor(() => release());
  await waitFor(() => expect(dots()).toHaveLength(2));
  expect(screen.queryByText(words)).toBeNull();
  pack.mockRestore();
});

test("an open page follows its journey into another, and says when it is gone", async () => {
  const trips = await drive([toWork, toWork, errand, errand]);
  await storage.journeys.rename(trips[2].journeyId, "Both");
  await openFromProgress();
  await execute("UPDATE trips SET journeyId = ?", [trips[2].journeyId]);
  await screen.findByRole("heading", { name: "Both" });
  expect(dots()).toHaveLength(4);

  for (const { id } of trips) await act(() => storage.trips.remove(id));
  await screen.findByText("This journey is no longer here");
});

test("a row whose consumption is better, on a way that took more fuel, gives the litres with its arrow", async () => {
  const slower = roadThrough([
    [0, 0],
    [1, 0],
    [3, 3, 70],
    [5, 1, 70],
    [6, 1],
  ]);
  const [usual, , longer] = await drive([toWork, toWork, slower], { seed: 1 });
  expect(longer.lPer100).toBeLessThan(usual.lPer100);
  await renderApp();
  const more = `${fuel(longer.fuelUsedL - usual.fuelUsedL)} more`;
  await screen.findByRole("button", {
    name: new RegExp(`Another way\\. .* L/100 km\\. ${more} than usual$`),
  });
  expect(screen.getByText(more)).toBeOnTheScreen();
});
