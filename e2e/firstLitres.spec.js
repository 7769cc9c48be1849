import { parkCar, startTrip, stopTrip } from "./drive.js";
import { addVehicle, expect, expectAccessible, expectReport, press, test } from "./fixtures.js";
import { expectShortReport } from "./shortReport.js";

const [AVERAGE_L_PER_100, PRICE] = [6.7, 1.8];

const figureIn = async (control) => Number(/\d[\d.]*/.exec(await control.getAttribute("aria-label"))[0]);

test("from a fresh install, with no adapter and no fill-up, the first trip has litres and a cost", async ({
  page,
}) => {
  const car = await parkCar(page);
  await page.goto("/");
  await press(page, "Continue");
  await press(page, "Metric", "radio");
  await press(page, "Continue");
  await press(page, "Not now");
  await expect(page.getByRole("heading", { name: "Add your car" })).toBeVisible();
  await addVehicle(page);
  await startTrip(page);
  await car.drive(72, 62);
  await car.drive(0, 14);
  await stopTrip(page);
  await expectReport(page);

  const ask = page.getByRole("button", { name: "Show litres and cost" });
  await expect(ask).toBeInViewport({ ratio: 1 });
  await expectShortReport(page, "before the answer");
  await press(page, "Show litres and cost");
  await page.getByLabel("Average in L/100 km").fill("35");
  await page.getByLabel(/^Fuel price/).fill("1,80");
  await press(page, "Save");
  await expect(page.getByText(/^35 L\/100 km is far more fuel/)).toBeVisible();
  await expectAccessible(page);
  await press(page, `35 mpg (US) = ${AVERAGE_L_PER_100} L/100 km`);
  await expect(page.getByLabel("Average in L/100 km")).toHaveValue(String(AVERAGE_L_PER_100));
  await press(page, "Save");
  await expect(page.getByLabel("Average in L/100 km")).toHaveCount(0);

  const fuel = page.getByRole("img", { name: /^Fuel \(estimate\): about/ });
  const litres = await figureIn(fuel);
  const cost = await figureIn(page.getByRole("group", { name: /^Cost \(estimate\)/ }));
  const km = await figureIn(page.getByRole("group", { name: /^Distance/ }));
  // A kilometre that begins from rest is thirstier than the average. Both figures are rounded to two decimals.
  expect((100 * litres) / km).toBeGreaterThan(0.9 * AVERAGE_L_PER_100);
  expect((100 * litres) / km).toBeLessThan(1.7 * AVERAGE_L_PER_100);
  expect(Math.abs(cost - litres * PRICE)).toBeLessThan(0.015);
  await expect(ask).toHaveCount(0);
  await expectShortReport(page, "with litres");
  await expectAccessible(page);
});
