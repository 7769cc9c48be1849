import { screen } from "@testing-library/react-native";
import { change, hop, steady } from "../../test/drives.js";
import { dips, fastRoad, withFuel } from "../../test/fuelledDrives.js";
import { addVehicle, findReport, freshInstall, press, renderApp } from "../../test/renderApp.js";
import { SURGING } from "../../test/series.js";
import { storeTrip } from "../../test/storeTrip.js";

const openLastOf = async (drives, fields) => {
  const vehicle = await addVehicle(fields);
  for (const [day, samples] of drives.entries())
    await storeTrip(vehicle, { day, alter: () => samples.map(({ t, ...values }) => ({ tS: t, ...values })) });
  await renderApp();
  await press(new RegExp(`^Day ${drives.length - 1}\\.`));
  await findReport();
};

beforeEach(() => freshInstall());

test("the answer names the chart's largest bar when that is not explained", async () => {
  const speeds = [...hop(50, 100), ...steady(0, 20), ...hop(50, 100)];
  await openLastOf([withFuel(speeds, ({ fuelRateLh }) => ({ fuelRateLh: 2 * fuelRateLh }))], {
    fuelType: "hybrid",
  });
  expect(screen.getByText("Something the app cannot see added the most fuel.")).toBeOnTheScreen();
});

test("the driver is not blamed above there being nothing to change", async () => {
  await openLastOf([dips(0, 120), dips(2, 120)]);
  expect(screen.getByText(/Your own part was so little fuel/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your own driving (added|took)|Nothing to change/)).toBeNull();
});

test("a town trip is not praised for having no motorway", async () => {
  await openLastOf([withFuel(fastRoad(130, 400)), withFuel(hop(50, 900))]);
  expect(screen.getByText(/less fuel for the distance than on similar trips/)).toBeOnTheScreen();
  expect(screen.queryByText(/own driving (saved|took)|Keep it up/)).toBeNull();
});

test("See that moment opens stretch A, though another cause has a costlier one", async () => {
  const spells = [SURGING.slice(0, 135), steady(50, 200), SURGING.slice(15, 135), change(50, 0, 15)].flat();
  await openLastOf([withFuel([...spells, ...fastRoad(130, 400)])]);
  await press("Lift off earlier: details");
  await press("See that moment");
  expect(await screen.findByRole("heading", { name: "A · Surging and braking" })).toBeOnTheScreen();
});

test("a long ferry leaves the driving around it its verdict", async () => {
  const road = hop(60, 200);
  const crossing = [...change(0, 20, 60), ...steady(20, 1200), ...change(20, 0, 60)];
  const isAboard = ({ t }) => t >= road.length && t < road.length + crossing.length;
  const byFerry = withFuel([...road, ...crossing, ...road]).map((sample) =>
    isAboard(sample) ? { ...sample, wheelSpeedKmh: 0, rpm: 0, fuelRateLh: 0 } : sample,
  );
  await openLastOf([withFuel([...road, ...road]), byFerry]);
  expect(screen.getByText("A ferry or a tow is left out")).toBeOnTheScreen();
  expect(screen.getByText(/^About (your usual|as much) fuel/)).toBeOnTheScreen();
});
