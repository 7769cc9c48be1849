import { screen } from "@testing-library/react-native";
import { addVehicle, findReport, freshInstall, press, renderApp } from "../../test/renderApp.js";
import { storeTrip } from "../../test/storeTrip.js";
import { simulateDrive } from "../services/simulation/simulateDrive.js";

const COMMUTE = simulateDrive({ seed: 1, durationS: 600 });

const row = (name) => screen.findByRole("button", { name });
const open = async (name) => {
  await press(name);
  await findReport();
};
const figureOf = (label) =>
  Number(screen.getByLabelText(label).props["aria-label"].match(/: \D*([\d.]+)/)[1]);

/** The same commute on each day, changed row by row. */
const storeCommutes = async (vehicle, edits, options) => {
  for (const [day, edit] of edits.entries())
    await storeTrip(vehicle, { day, alter: () => COMMUTE.flatMap((each) => edit(each) ?? []), ...options });
  await renderApp();
};
const asEver = (each) => each;
const mostlyMissing = (each) => (each.tS < 100 || each.tS > 540 ? each : null);

beforeEach(() => freshInstall());

test("a commute after a trip that was mostly missed is as usual, in the list and in its report", async () => {
  await storeCommutes(await addVehicle(), [asEver, mostlyMissing, asEver], { phone: true });
  await row(/^Day 1\..* for part of the way$/);
  await row(/^Day 2\..* About the usual fuel$/);
  await open(/^Day 2\./);
  expect(screen.getByText("About your usual fuel on this journey, by estimate.")).toBeOnTheScreen();
});

test.each([
  ["is not blamed for a break in the whole recording", asEver, 0],
  [
    "is said to be lost if it stayed silent after such a break",
    ({ tS, lat, lon, altM, gpsSpeedKmh }) => ({ tS, lat, lon, altM, gpsSpeedKmh }),
    1,
  ],
])("the adapter %s", async (_, afterwards, count) => {
  await storeCommutes(await addVehicle(), [
    (each) => (each.tS < 200 ? each : each.tS > 400 ? afterwards(each) : null),
  ]);
  await open(/^Day 0\./);
  expect(screen.getByText(/min not recorded$/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/The adapter was lost|gave no fuel data/)).toHaveLength(count);
});

test("a trip on the battery has no arrow, and the next is not held against it", async () => {
  const electric = (each) => (each.tS < 120 ? each : { ...each, rpm: 0, fuelRateLh: 0, mafGs: 0 });
  await storeCommutes(await addVehicle({ fuelType: "hybrid" }), [asEver, electric, asEver]);
  await row(/^Day 1\..* L\/100 km$/);
  await row(/^Day 2\..* About the usual fuel$/);
});

test("fuel from air pressure is called an estimate, and so is its verdict", async () => {
  const byPressure =
    (factor) =>
    ({ fuelRateLh, mafGs, ...each }) => ({ ...each, mapKpa: factor * (25 + 2 * mafGs), intakeC: 20 });
  await storeCommutes(await addVehicle({ displacementL: 1.6 }), [byPressure(1), byPressure(1.2)]);
  await open(/^Day 1\..* An estimated [\d.]+ L\/100 km\. More fuel than usual$/);
  expect(screen.getByText(/^An estimated [\d.]+\sL more than usual on this journey/)).toBeOnTheScreen();
});

test.each([
  [
    "nearly all",
    (each) =>
      each.tS < 555 ? each : { ...each, fuelRateLh: undefined, mafGs: undefined, mapKpa: undefined },
  ],
  ["little", mostlyMissing],
])("a cost stands beside the whole trip's litres when %s of them was measured", async (_, edit) => {
  await storeCommutes(await addVehicle({ pricePerL: 2 }), [asEver, edit]);
  await open(/^Day 1\./);
  const litres = figureOf(/^Fuel (\(estimate\)|in all, \d+% measured.*): about [\d.]+ L/);
  expect(Math.abs(figureOf(/^Cost \(estimate\): /) - 2 * litres)).toBeLessThan(0.016);
});
