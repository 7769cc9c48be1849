import { expect, expectAccessible, expectReport, openApp, press, test } from "./fixtures.js";

const EMPTY = "No trips yet. Start one from Record.";

const playDemo = async (page, kind) => {
  await press(page, `Demo with ${kind}`);
  await expectReport(page);
};

for (const colorScheme of ["light", "dark"]) {
  test(`the demo gives accessible reports and an accessible list, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await expect(page.getByText(EMPTY)).toBeVisible();
    await expectAccessible(page);

    const readReport = async (basis) => {
      await expect(page.getByRole("img", { name: `Where the ${basis} went` })).toBeVisible();
      await expectAccessible(page);
      const folded = page.getByRole("button", { expanded: false }).and(page.locator("[aria-expanded]"));
      while (await folded.count()) await folded.first().click();
      await expect(page.getByRole("img", { name: "The route of" })).toBeVisible();
      await expect(page.getByRole("button", { name: "Show on map" })).toHaveCount(0);
      await expectAccessible(page);
      await press(page, "Back");
    };
    await playDemo(page, "adapter");
    await readReport("fuel");
    await page
      .getByRole("button", { name: /^Home\. Demo\. / })
      .first()
      .click();
    await readReport("time");
    await expect(
      page.getByRole("button", { name: /Driving Score \d+\. More fuel than usual$/ }).first(),
    ).toBeVisible();
    await expectAccessible(page);
  });
}

test("a report is scrubbed, renamed, found again after a reload, and deleted", async ({ page }) => {
  await openApp(page);
  await playDemo(page, "adapter");

  const speed = page.getByRole("img", { name: "Speed over" });
  const moment = page.getByRole("slider", { name: "Moment of the trip" });
  await speed.hover();
  const { x, y, width } = await speed.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.66, y + 60, { steps: 8 });
  await expect(moment).toHaveAttribute(
    "aria-valuetext",
    /^(1\d|2[0-3]):\d\d, .*, \d{2,3} km\/h, [\d.]+ L\/h$/,
  );
  await page.mouse.move(x, y + 60, { steps: 8 });
  await page.mouse.up();
  await expect(moment).toHaveAttribute("aria-valuetext", /^0:00, /);

  await press(page, "Rename");
  await page.getByLabel("Trip name").fill("To the coast");
  await press(page, "Save");
  await expect(page.getByRole("heading", { name: "To the coast" })).toBeVisible();

  await page.reload();
  await page.getByRole("button", { name: "To the coast." }).click();
  await press(page, "Delete trip");
  await press(page, "Delete");
  await expect(page.getByRole("button", { name: ". Demo. " }).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "To the coast." })).toHaveCount(0);
});

test("a stretch opens from the timeline and the route", async ({ page }) => {
  await openApp(page);
  await playDemo(page, "adapter");

  const sheet = page.getByRole("heading", { name: /^A · / });
  await press(page, "Route drawing");
  for (const chart of ["Speed over", "The route of"]) {
    const mark = page.getByRole("img", { name: chart }).getByText("A", { exact: true });
    await mark.click({ force: true });
    await expect(sheet).toBeVisible();
    await expect(page.getByText(/^From minute .* That added about/)).toBeVisible();
    await expectAccessible(page);
    await press(page, "Close");
    await expect(sheet).toBeHidden();
  }
});

test("a report fits a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { units: "us" });
  await playDemo(page, "adapter");
  await expect(page.getByRole("img", { name: /^Fuel used: .* gal$/ })).toBeVisible();
  const rightmost = (charts) => Math.max(...charts.map((chart) => chart.getBoundingClientRect().right));
  await expect.poll(() => page.getByRole("img").evaluateAll(rightmost)).toBeLessThanOrEqual(320);
});
