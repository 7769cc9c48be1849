import { keepKey, openBackup, pickFolders } from "./backupSteps.js";
import { addVehicle, expect, openApp, press, test } from "./fixtures.js";

test.use({ expectedConsole: /ERR_INTERNET_DISCONNECTED/ });

test("a first backup with no connection says why it cannot be locked, and works with one", async ({
  page,
  context,
}) => {
  await openApp(page);
  await addVehicle(page);
  await openBackup(page);
  await pickFolders(page);
  await context.setOffline(true);
  await press(page, "Save a backup");
  await keepKey(page);
  await expect(page.getByRole("alert")).toContainText("Check your connection");
  await context.setOffline(false);
  await press(page, "Save a backup");
  await expect(page.getByText("Backup saved and checked")).toBeVisible();
});
