// Walks through the web build and lays its screens side by side in screenshots/, one picture a theme.
import { addVehicle, expectReport, openApp, openTab, press } from "../e2e/fixtures.js";
import { PHONE_VIEWPORT } from "./lib/chromium.js";
import { withWebApp } from "./lib/webApp.js";

const SETTLE_MS = 1500;
const GAP = 20;

const walk = async (page) => {
  const shots = {};
  const take = async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    shots[name] = (await page.screenshot()).toString("base64");
  };

  await openApp(page);
  await addVehicle(page, "Blue Golf", "1.6");
  await openTab(page, "Record");
  await take("record");
  await openTab(page, "Trips");
  await press(page, "Demo with adapter");
  await expectReport(page);
  await take("report");
  await press(page, "Best steady speed: details");
  await page.getByRole("button", { name: "Over all this car's trips" }).click();
  await take("steady");
  await page.reload();
  await take("trips");
  await page.getByRole("button", { name: /^Progress/ }).click();
  await take("progress");
  await press(page, "Back");
  await page
    .getByRole("button", { name: /^Home\. / })
    .first()
    .click();
  await press(page, "This journey");
  await take("journey");
  return [shots.record, shots.report, shots.progress, shots.journey, shots.steady, shots.trips];
};

for (const colorScheme of ["dark", "light"]) {
  await withWebApp({ colorScheme, deviceScaleFactor: 1.5 }, async (page) => {
    const shots = await walk(page);
    const { width, height } = PHONE_VIEWPORT;
    const frame = `width: ${width}px; border-radius: 36px; outline: 3px solid #8E8E93`;
    const sheet = await page.context().newPage();
    await sheet.setViewportSize({ width: shots.length * (width + GAP) + GAP, height: height + 2 * GAP });
    await sheet.setContent(`
      <body style="display: flex; gap: ${GAP}px; margin: ${GAP}px">
        ${shots.map((shot) => `<img style="${frame}" src="data:image/png;base64,${shot}">`).join("")}
      </body>`);
    await sheet.screenshot({ path: `screenshots/${colorScheme}.png`, omitBackground: true });
  });
}
