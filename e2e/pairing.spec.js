import { parkCar, startTrip, stopTrip } from "./drive.js";
import { addVehicle, expect, expectAccessible, openApp, press, test } from "./fixtures.js";

const openPairing = async (page, { simulated }) => {
  await openApp(page);
  if (simulated) await page.goto("/?simulated-adapters");
  await addVehicle(page);
  await press(page, "Pair adapter");
};

const choose = (page, name) => page.getByRole("button", { name: new RegExp(`^${name},`) }).click();

const expectPaired = async (page) => {
  await expect(page.getByText("Adapter paired", { exact: true }).last()).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
};

test("a browser says that it has no Bluetooth, and offers no adapter unasked", async ({ page }) => {
  await openPairing(page, { simulated: false });
  await expect(page.getByText("No Bluetooth in a browser")).toBeVisible();
  await expect(page.getByText(/Simulated/)).toHaveCount(0);
  await expectAccessible(page);
});

test("pairing fails with the ignition off, and succeeds on Retry", async ({ page }) => {
  await openPairing(page, { simulated: true });
  await expect(page.getByText("Simulated adapters", { exact: true })).toBeVisible();
  await expect(page.getByText("Strong signal").first()).toBeVisible();
  await expectAccessible(page);

  await choose(page, "Simulated car, off at first");
  await expect(page.getByText("No response. Check the ignition is on")).toBeVisible();
  await expect(page.getByText("The adapter works, but the car did not answer it.")).toBeVisible();
  await expectAccessible(page);

  await press(page, "Retry");
  await expectPaired(page);
  await expect(page.getByText("Fuel worked out from air flow")).toBeVisible();
  await expectAccessible(page);
});

test("a trip is recorded with the adapter, and goes on as mixed when it is lost", async ({ page }) => {
  const car = await parkCar(page);
  await openPairing(page, { simulated: true });
  await choose(page, "Simulated adapter that drops");
  await expectPaired(page);
  await press(page, "Back");

  await startTrip(page);
  await car.drive(50);
  await expect(page.getByText("Simulated adapter", { exact: true }).last()).toBeVisible();
  await expect(page.getByText("Phone only", { exact: true }).last()).toBeVisible({ timeout: 60_000 });
  await car.drive(50, 30);
  await stopTrip(page);

  await expect(page.getByText(/adapter was lost/i)).toBeVisible();
  await expect(page.getByText(/· Demo car ·/)).toBeVisible();
});
