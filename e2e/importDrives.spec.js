import { LOOK_ALIKES } from "../scripts/lib/lookAlikeLogs.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";
import { expect, expectAccessible, expectReport, openApp, openTab, press, test } from "./fixtures.js";

const logs = Object.values(LOOK_ALIKES).map((write, i) =>
  write(simulateDrive({ seed: i, durationS: 400 }), Date.UTC(2021, 4, 3 + i, 8, 15)),
);
const foreign = { name: "Fahrt.csv", text: logs[1].text.replaceAll("Vehicle speed", "Geschwindigkeit") };

test.use({ timezoneId: "UTC" });

const choose = async (page, button, files) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, button)]);
  await chooser.setFiles(
    files.map(({ name, text }) => ({ name, mimeType: "text/plain", buffer: Buffer.from(text) })),
  );
};

test("a new driver adds a car, imports every app's files at once, and reads a report", async ({ page }) => {
  await openApp(page);
  await openTab(page, "Trips");
  await press(page, "Import from another app");
  await press(page, "Add a vehicle");
  await page.getByLabel("Name", { exact: true }).fill("Golf");
  await press(page, "Save");

  await choose(page, "Choose files", [...logs, foreign]);
  await expect(page.getByText(/^Added 6 trips, .* in all\. 1 file could not be read\.$/)).toBeVisible();
  await expect(page.getByText(/Read as Car Scanner.*"Geschwindigkeit".*language/)).toBeVisible();
  await expectAccessible(page);

  await press(page, "Show trips");
  await expect(page.getByRole("button", { name: /^Morning drive\. Imported\. / })).toHaveCount(6);
  // The Torque log was driven two hours east of this browser, and keeps its own time of day.
  await page.getByRole("button", { name: /Imported\. 3 May 2021, 08:15/ }).click();
  await expectReport(page);
  await expect(page.getByText("Imported", { exact: true }).filter({ visible: true })).toHaveCount(1);

  await press(page, "Back");
  await press(page, "Import drives");
  await expect(page.getByText("Import finished")).toHaveCount(0);
  await choose(page, "Choose files", logs);
  await expect(page.getByText("No trip was added. 6 drives were already here.")).toBeVisible();
});
