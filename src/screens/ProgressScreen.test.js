import { act, screen } from "@testing-library/react-native";
import { range, sum } from "d3-array";
import { Weekday, getCalendars } from "expo-localization";
import { ROADS, addDrive, roadThrough } from "../../test/diaries.js";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { addVehicle, openTab, press, renderApp, type } from "../../test/renderApp.js";
import { ChartFrame } from "../components/charts/ChartFrame.js";
import { storage } from "../services/runtime/storage.js";
import { createVirtualClock } from "../services/simulation/virtualClock.js";
import { loadReport } from "../services/trips/loadReport.js";
import { FORMATS } from "../utils/format.js";

const { distance, fuel, money } = FORMATS.metric;
const PRICE = 2;

/** `addDrive`'s day 0 is Monday 5 January 2026. */
const setDay = (day) => (phone.clock = createVirtualClock(new Date(2026, 0, 5 + day, 20).getTime()));

/** The same drive on each of the `days`. Gives its report's explanation, and the totals. */
const driveOn = async (days, { road = ROADS.toWork, ...options } = {}) => {
  const ids = [];
  for (const day of days) ids.push(await addDrive(storage, vehicle, road, { day, seed: 1, ...options }));
  storage.connection.announce();
  const { trip, explanation } = await loadReport(storage, ids[0]);
  const ownL = sum(explanation.added.causes, ({ owner, fuelL }) => (owner === "driver" ? fuelL : 0));
  const [km, litres] = [trip.distanceKm, explanation.fuel.totalL].map((each) => each * days.length);
  return { ...explanation, ownL, km, litres };
};

const setPrice = () => storage.vehicles.update(vehicle.id, { pricePerL: PRICE });
const openProgress = async () => {
  await renderApp();
  await press(/^Progress\. \w/);
  await screen.findByText("Week by week");
};
const hero = () => screen.getByRole("group", { name: /^Golf/ }).props["aria-label"];

let vehicle;
beforeEach(async () => {
  vehicle = await newPhone();
  getCalendars.mockReturnValue([{ firstWeekday: Weekday.MONDAY }]);
  setDay(9);
});

test("Progress opens with a year of the reports' own figures, and a report quotes the same saving", async () => {
  await setPrice();
  const { ownL, changes, fuel: ofTrip } = await driveOn(range(8), { isHurried: true });
  const aYear = (litres) => money.round(365.2425 * PRICE * litres);
  const [{ savedL, addedS, yearly }] = changes;
  const headline = `Your own driving adds about ${aYear(ownL)} a year`;
  await renderApp();
  await press(`Progress. ${headline}`);
  await screen.findByText("Week by week");
  expect(hero()).toBe(`Golf: ${headline}`);
  expect(
    screen.getByText(`Easing off on fast roads would save ${aYear(savedL)} of it, for ${addedS} s a trip.`),
  ).toBeOnTheScreen();
  expect(money.round(yearly.cost)).toBe(aYear(savedL));
  expect(screen.queryByText("All your fuel")).toBeNull();

  await press("See the year");
  for (const name of [`^All your fuel. ${aYear(ofTrip.totalL)}. `, "^Surging and braking. .* little to save"])
    expect(screen.getByRole("group", { name: new RegExp(name) })).toBeOnTheScreen();
  expect(
    screen.getByText(/^This is a year like your 7 trips from 5 Jan to 11 Jan 2026, at the/),
  ).toBeOnTheScreen();
  await press("Fill-ups");
  await screen.findByRole("heading", { name: "Fill-ups" });
});

test("the year is in litres until a price is typed", async () => {
  const { ownL } = await driveOn(range(8), { isHurried: true });
  await renderApp();
  await screen.findByText(new RegExp(`^Your own driving adds about ${Math.round(365.2425 * ownL)} L a year`));
  await openTab("Vehicles");
  await press("Edit Golf");
  await type("Fuel price in EUR/L (optional)", "1,799");
  await press("Save");
  await openTab("Trips");
  await screen.findByText(
    new RegExp(`^Your own driving adds about ${money.round(365.2425 * 1.799 * ownL)} a`),
  );
});

test("a car known only by its class has shares, until the driver says what it uses", async () => {
  await setPrice();
  const { ownL, fuel: ofTrip } = await driveOn(range(8), { isHurried: true, phone: true });
  await openProgress();
  await press("See the year");
  expect(hero()).toBe(
    `Golf: Your own driving takes an estimated ${Math.round((100 * ownL) / ofTrip.totalL)}% of your fuel`,
  );
  expect(screen.getByText(/^An estimated 100% of the average\./)).toBeOnTheScreen();
  expect(screen.queryByText(/€|\d\sL\b/)).toBeNull();

  await press("Show litres");
  await type("Average in L/100 km", "7");
  await press("Save");
  await screen.findByRole("group", { name: /^Golf: Your own driving adds an estimated €\d+ a year$/ });
  expect(screen.getByRole("group", { name: /^All your fuel\. €\d+\./ })).toBeOnTheScreen();
});

test("a careful driver is told so, and promised nothing", async () => {
  // prettier-ignore
  await driveOn(range(8), { road: roadThrough([[0, 0], [8, 0, 70]]) });
  await openProgress();
  expect(screen.getByText(/^You already drive carefully/)).toBeOnTheScreen();
  expect(screen.queryByText(/would save [€\d]/)).toBeNull();
});

test("with too little driving for a year, it gives the trips so far and says when the year will come", async () => {
  await setPrice();
  setDay(2);
  const { ownL } = await driveOn([0, 1, 2], { isHurried: true });
  await openProgress();
  expect(hero()).toBe(`Golf: Your own driving added about ${money(3 * ownL * PRICE)} on your last 3 trips`);
  expect(
    screen.getByText("A year's figure needs 2 more trips, the last of them from 12 Jan."),
  ).toBeOnTheScreen();
  await act(() => driveOn([2], { hour: 17 }));
  await screen.findByText("A year's figure comes with your first trip from 12 Jan.");
});

test("a tap on a week gives its totals, over those of the month", async () => {
  await setPrice();
  const [before, now] = [await driveOn([-7, -6]), await driveOn([7, 8, 9], { phone: true })];
  const totals = ({ km, litres }, about = "") =>
    `${distance(km)} · ${about}${fuel(litres)} · ${money(PRICE * litres)}`;
  await openProgress();
  expect(screen.getByText(`This week: ${totals(now, "about ")}`)).toBeOnTheScreen();
  expect(
    screen.getByText(`This month: ${totals(now, "about ")} Last month: ${totals(before)}`),
  ).toBeOnTheScreen();
  await act(() => screen.UNSAFE_getByType(ChartFrame).props.onScrub(0));
  expect(screen.getByText(`Week of 29 Dec: ${totals(before)}`)).toBeOnTheScreen();
});

test.each([
  ["MONDAY", 1],
  ["SUNDAY", 2],
  ["SATURDAY", 3],
])(
  "where weeks begin on %s, this week holds %i of the trips from Saturday to Monday",
  async (first, count) => {
    getCalendars.mockReturnValue([{ firstWeekday: Weekday[first] }]);
    const { km } = await driveOn([5, 6, 7]);
    await renderApp();
    await screen.findByRole("button", {
      name: new RegExp(`^Progress\\. This week: ${distance((km * count) / 3)}`),
    });
  },
);

test("the card follows the calendar while the app stays open, and the vehicle that is filtered", async () => {
  await driveOn([8]);
  await addDrive(storage, await addVehicle({ name: "Polo" }), ROADS.errand, { day: -200 });
  await renderApp();
  await screen.findByRole("button", { name: /^Progress of Golf\. This week: \d/ });
  await phone.lock();
  setDay(14);
  await phone.unlock();
  await screen.findByRole("button", { name: /^Progress of Golf\. Last week: \d/ });

  await press("Polo", "radio");
  await press("Progress. This week: no trips");
  await screen.findByText("A year's figure needs 4 more trips.");
  expect(screen.queryByText("Week by week")).toBeNull();
});

test("a trip dated a year ahead is in no sum", async () => {
  const { km, litres } = await driveOn([8]);
  await driveOn([374]);
  await renderApp();
  await press(`Progress. This week: ${distance(km)} · ${fuel(litres)}`);
  await screen.findByText(/on your last trip/i);
});
