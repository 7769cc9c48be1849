import { planDemo } from "../src/services/simulation/demoDiary.js";
import { expect, expectReport, openApp, press, test } from "./fixtures.js";
import { expectShortReport } from "./shortReport.js";

const DEMO_TRIPS = planDemo(Date.now()).length;

test("every demo trip's answer and next step are on the first screen of a short report", async ({ page }) => {
  await openApp(page);
  await press(page, "Demo with adapter");
  await expectReport(page);
  await press(page, "Back");

  // The list draws only the rows near the screen, so it is read in a window that holds them all.
  const phone = page.viewportSize();
  const wholeList = { ...phone, height: 6 * phone.height };
  const rows = page.getByRole("button", { name: ". Demo. " });
  await page.setViewportSize(wholeList);
  await expect(rows).toHaveCount(DEMO_TRIPS);
  const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));

  // A row is known by its time, since its journey's name may come a moment later.
  for (const name of labels.map((label) => label.match(/Demo\. (.*?\d\d:\d\d)/)[1])) {
    await page.setViewportSize(wholeList);
    await page.getByRole("button", { name }).click();
    await page.setViewportSize(phone);
    await expectReport(page);
    await expect(page.getByText(`${name} · Demo car`).filter({ visible: true })).toBeVisible();
    await expect(page.getByText("5 credits left")).toBeVisible();
    await expect(page.getByText("Figures may still shift")).toHaveCount(0);

    expect(await expectShortReport(page, name), "a chart's labels are counted").toContain("m");
    await press(page, "Back");
  }
});
