import { parkCar, startTrip, stopTrip } from "./drive.js";
import {
  addVehicle,
  expect,
  expectAccessible,
  expectReport,
  openApp,
  openTab,
  press,
  test,
} from "./fixtures.js";

test("a trip is recorded from the browser's position, survives a reload, and opens its report", async ({
  page,
}) => {
  const car = await parkCar(page);
  await openApp(page);
  await addVehicle(page);
  await openTab(page, "Record");
  await expectAccessible(page);
  await startTrip(page);

  await car.drive(54, 30);
  await expect(page.getByRole("group", { name: "Speed: 54 km/h" })).toBeVisible();
  await expect(page.getByRole("button")).toHaveCount(1);
  await expect(page.getByRole("tab")).toHaveCount(0);
  await expectAccessible(page);
  await press(page, "Stop");

  await page.reload();
  await expect(page.getByRole("group", { name: "Speed: 54 km/h" })).toBeVisible();
  await car.drive(54, 25);
  await car.drive(0, 11);
  const distance = await page.getByRole("group", { name: /^Distance/ }).getAttribute("aria-label");
  await stopTrip(page);

  await expectReport(page);
  const kmOf = (label) => Number(label.match(/[\d.]+/)[0]);
  const reported = await page.getByRole("group", { name: /^Distance/ }).getAttribute("aria-label");
  expect(kmOf(reported)).toBeGreaterThanOrEqual(0.8);
  expect(Math.abs(kmOf(reported) - kmOf(distance))).toBeLessThan(0.15);
});

test("Start is refused while moving, and a trip stopped from the keyboard at once is discarded", async ({
  page,
}) => {
  const car = await parkCar(page);
  await car.drive(40);
  await openApp(page);
  await addVehicle(page);
  await openTab(page, "Record");
  await press(page, "Start");
  await expect(page.getByText("Start while parked")).toBeVisible();
  await expectAccessible(page);

  await car.drive(0, 8);
  await startTrip(page);
  await page.getByRole("button", { name: "Stop" }).press("Enter");
  await expect(page.getByText(/^Trip discarded/)).toBeVisible();
});

test("with no vehicle Record leads to adding one, and without location it says so", async ({ page }) => {
  await page.context().grantPermissions([]);
  await openApp(page);
  await openTab(page, "Record");
  await expectAccessible(page);
  await press(page, "Add a vehicle");
  await page.getByLabel("Name", { exact: true }).fill("Golf");
  await press(page, "Save");
  await press(page, "Start");
  await expect(page.getByText("Location is not allowed", { exact: true })).toBeVisible();
  await expectAccessible(page);
});
