import { planDemo } from "../src/services/simulation/demoDiary.js";
import { askToShare, download, importFile, openPrivacy } from "./backupSteps.js";
import { expect, expectAccessible, expectReport, openApp, press, test } from "./fixtures.js";
import { foundInBrowser } from "./foundInBrowser.js";

const DEMO_TRIPS = planDemo(Date.now()).length;

for (const colorScheme of ["light", "dark"]) {
  test(`a trip's CSV, Remove route, Privacy, Backup and the delete sheet work and are accessible, in ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openApp(page);
    await press(page, "Demo with adapter");
    await expectReport(page);

    await press(page, "More actions");
    await press(page, "Export as CSV");
    await expectAccessible(page);
    expect(String(await download(page, "Export"))).toMatch(/^t_s,lat,lon,.*\n0,,,/);
    await press(page, "Remove route");
    await press(page, "Remove");
    await expect(page.getByRole("heading", { name: "Route", exact: true })).toHaveCount(0);
    await press(page, "Back");

    await openPrivacy(page);
    await expect(page.getByRole("group", { name: `Routes: ${DEMO_TRIPS - 1}` })).toBeVisible();
    const anyRoute = [" lat,", '"lat":'];
    expect(await foundInBrowser(page, anyRoute)).toEqual(anyRoute);
    await expectAccessible(page);
    await press(page, "Backup and import");
    await askToShare(page, "No routes");
    await expectAccessible(page);
    expect(String(await download(page, "Share"))).not.toMatch(/ lat,|"lat":/);
    await importFile(page, Buffer.from("Shopping list"));
    await expect(page.getByRole("alert")).toContainText("not an export from this app");
    await press(page, "More options");
    await expectAccessible(page);
    await press(page, "Save a backup");
    await press(page, "Copy the key");
    await expect(page.getByRole("button", { name: "Copied" })).toBeVisible();
    await expectAccessible(page);
    await press(page, "I have kept it");
    await expectAccessible(page);
    await press(page, "Show the key again");
    await press(page, "Cancel");
    await press(page, "Back");
    await press(page, "Not at all", "radio");
    await press(page, "Remove");
    await expect(page.getByRole("group", { name: "Routes: 0" })).toBeVisible({ timeout: 60_000 });
    expect(await foundInBrowser(page, anyRoute)).toEqual([]);
    await press(page, "Back");
    await press(page, "Delete My Data");
    await expect(page.getByRole("button", { name: "Delete everything" })).toBeDisabled();
    await expectAccessible(page);
  });
}
