import { addVehicle, expect, expectAccessible, expectReport, openApp, press, test } from "./fixtures.js";

for (const { colorScheme, units, speedUnit } of [
  { colorScheme: "light", units: "metric", speedUnit: "km/h" },
  { colorScheme: "dark", units: "us", speedUnit: "mph" },
]) {
  test(`the demo car's speeds are compared by dragging and by keyboard, in ${colorScheme} and ${speedUnit}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, { units });
    await press(page, "Demo with adapter");
    await expectReport(page);
    await press(page, "Best steady speed: details");
    await page.getByRole("button", { name: /^Over all this car's trips: \d/ }).click();

    const sentence = page.getByText(new RegExp(`^\\d+ instead of \\d+\\s${speedUnit} .* per 100`));
    const speeds = async () => (await sentence.textContent()).match(/\d+/g).slice(0, 2).map(Number);
    const [slower, faster] = await speeds();
    expect([slower % 5, faster % 5]).toEqual([0, 0]);
    await expect(sentence).toContainText("Each hour that you save");
    await expect(page.getByText(/^A higher gear saves about \d+%/)).toBeVisible();
    await expectAccessible(page);

    const chart = page.getByRole("img", { name: "Consumption by steady speed" });
    await chart.hover();
    const { x, y, width, height } = await chart.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 0.1 * width, y + height / 2, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByRole("button", { name: "Lower the slower speed" })).toBeDisabled();
    const [dragged, kept] = await speeds();
    expect(dragged).toBeLessThan(slower);
    expect(kept).toBe(faster);

    await page.getByRole("button", { name: "Raise the slower speed" }).press("Enter");
    await expect.poll(speeds).toEqual([dragged + 5, faster]);
  });
}

test("a car without trips says what its curve needs", async ({ page }) => {
  await openApp(page);
  await addVehicle(page);
  await press(page, "Best steady speed: Needs a trip with an adapter");
  await expect(page.getByRole("heading", { name: "No curve for Golf" })).toBeVisible();
  await expectAccessible(page);
});
