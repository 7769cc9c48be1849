import { screen } from "@testing-library/react-native";
import { phone } from "../../test/fakePhone/phone.js";
import { newPhone } from "../../test/fakePhone/trip.js";
import { addVehicle, openTab, press, renderApp, type } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { createVirtualClock } from "../services/simulation/virtualClock.js";
import { FORMATS } from "../utils/format.js";

const { distance, fuel, money } = FORMATS.metric;

/** `storeTrip`'s day 0 is Monday 4 March 2024. */
const setDay = (day) => (phone.clock = createVirtualClock(new Date(2024, 2, 4 + day, 20).getTime()));

const storeTrips = async (days, options) => {
  const trips = [];
  for (const day of days) trips.push(await storeTrip(vehicle, { day, durationS: 900, ...options }));
  const total = (field) => trips.reduce((sum, trip) => sum + trip[field], 0);
  return { km: total("distanceKm"), litres: total("fuelUsedL") };
};

let vehicle;
beforeEach(async () => {
  vehicle = await newPhone();
  setDay(9);
});

test("Trips gives this week in a line, and Progress the week, the month and how it is going", async () => {
  const [before, now] = [await storeTrips([0, 1, 2]), await storeTrips([7, 8, 9])];
  await renderApp();
  await press(`Progress. This week: ${distance(now.km)} · ${fuel(now.litres)}`);
  expect(await screen.findByText(/the weeks before/)).toBeOnTheScreen();
  for (const label of [`Distance: ${distance(now.km)}`, `Fuel: ${fuel(now.litres + before.litres)}`])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`All of the fuel was measured.\\sLast week: ${distance(before.km)}`)),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("img", { name: /^Your own part\. Week of 4 Mar: .*; Week of 11 Mar: / }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Enter what you paid/)).toBeOnTheScreen();
});

test("a price typed for the vehicle gives the cost", async () => {
  const { litres } = await storeTrips([8]);
  await renderApp();
  await openTab("Vehicles");
  await press("Edit Golf");
  await type("Fuel price in EUR/L (optional)", "1,799");
  await press("Save");
  await openTab("Trips");
  expect(await screen.findByText(new RegExp(`^This week: .* · ${money(litres * 1.799)}$`))).toBeOnTheScreen();
});

test("measured and estimated litres are told apart", async () => {
  const { litres } = await storeTrips([7]);
  await storeTrips([8], { phone: true });
  await renderApp();
  await press(/^Progress\. This week: .* · about /);
  expect(
    await screen.findAllByText(new RegExp(`^${fuel(litres)} was measured, and [\\d.]+ L is estimated`)),
  ).toHaveLength(2);
});

test("a car that is not known yet shows no litres, and says what would change that", async () => {
  const { km } = await storeTrips([7, 8], { phone: true });
  await renderApp();
  await press(`Progress. This week: ${distance(km)}`);
  expect(await screen.findByText(/^Fuel and cost appear once the car is known/)).toBeOnTheScreen();
  expect(
    screen.getByRole("img", { name: "Consumption. Week of 11 Mar: 100% of the average." }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Fuel/)).toBeNull();
});

test("the card follows the calendar while the app stays open, and the vehicle that is filtered", async () => {
  await storeTrips([8]);
  await storeTrip(await addVehicle({ name: "Polo" }), { day: -200 });
  await renderApp();
  await screen.findByRole("button", { name: /^Progress of Golf\. This week: \d/ });
  await phone.lock();
  setDay(14);
  await phone.unlock();
  await screen.findByRole("button", { name: /^Progress of Golf\. Last week: \d/ });

  await press("Polo", "radio");
  await press("Progress. This week: no trips");
  expect(await screen.findByText("No trips in the last 12 weeks")).toBeOnTheScreen();
});

test("a trip dated a year ahead is in no week", async () => {
  const now = await storeTrips([8]);
  await storeTrips([374]);
  await renderApp();
  const name = `Progress. This week: ${distance(now.km)} · ${fuel(now.litres)}`;
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});
