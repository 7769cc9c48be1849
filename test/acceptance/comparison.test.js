import { screen } from "@testing-library/react-native";
import { sum } from "d3-array";
import { addVehicle, freshInstall, press, renderApp } from "../renderApp.js";
import { storeTrip } from "../storeTrip.js";

const burning = (factor) => (rows) => rows.map((row) => ({ ...row, fuelRateLh: row.fuelRateLh * factor }));
const consumptionOf = (trips) =>
  ((100 * sum(trips, (trip) => trip.fuelUsedL)) / sum(trips, (trip) => trip.distanceKm)).toFixed(1);

const expectComparison = async (trip, previous) => {
  await press(new RegExp(`^${trip.title}\\.`));
  const name = `This trip: ${consumptionOf([trip])} L/100 km. Average of previous 5 trips: ${consumptionOf(previous)} L/100 km.`;
  expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
};

let vehicle, trips;
beforeEach(async () => {
  await freshInstall();
  vehicle = await addVehicle();
  trips = [];
  for (const [day, factor] of [2, 1.2, 1.4, 1, 1.1, 0.8].entries())
    trips.push(await storeTrip(vehicle, { day, alter: burning(factor) }));
});

test("acceptance check 7: after 6 trips, the latest is compared with the previous 5", async () => {
  await renderApp();
  await expectComparison(trips[5], trips.slice(0, 5));
});

test("an older trip, another car's and a phone-only one stay out of the comparison", async () => {
  await storeTrip(await addVehicle({ name: "Van" }), { day: 6, alter: burning(3) });
  await storeTrip(vehicle, { day: 7, phone: true });
  const latest = await storeTrip(vehicle, { day: 8 });
  await renderApp();
  await expectComparison(latest, trips.slice(1));
});
