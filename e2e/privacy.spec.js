import fs from "node:fs";
import { parkCar, startTrip, stopTrip } from "./drive.js";
import {
  addVehicle,
  expect,
  expectAccessible,
  expectReport,
  importFile,
  openApp,
  openTab,
  press,
  test,
} from "./fixtures.js";

const CAR_NAME = "Grandma's Beetle";

const onboard = async (page) => {
  for (let step = 0; step < 3; step++) await press(page, "Continue");
  await expect(page.getByRole("dialog")).toHaveCount(0);
};

const openPrivacy = async (page) => {
  await openTab(page, "Settings");
  await press(page, "Privacy");
};

const download = async (page, button) => {
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, button)]);
  return fs.readFileSync(await file.path());
};

/** The words and charts of the newest trips' reports. */
const readReports = async (page, count) => {
  await openTab(page, "Trips");
  const rows = page.getByRole("button", { name: /^(?!Progress).*(Beetle|\. Demo)\. / });
  const reports = [];
  for (let i = 0; i < count; i++) {
    await rows.nth(i).click();
    await expectReport(page);
    await expect(page.getByLabel("Loading")).toHaveCount(0);
    await expect(page.getByText("Figures may still shift")).toHaveCount(0);
    reports.push(await page.locator("body").ariaSnapshot());
    await press(page, "Back");
  }
  return reports;
};

/** Those of `texts` that the browser's own files or local storage hold. */
const foundInBrowser = (page, texts) =>
  page.evaluate(async (wanted) => {
    const read = async (entry) => {
      if (entry.kind === "file") {
        // A file that the app writes to meanwhile has to be read again.
        return (await entry.getFile()).text().catch(() => read(entry));
      }
      return (await Promise.all((await Array.fromAsync(entry.values())).map(read))).join();
    };
    const stored = (await read(await navigator.storage.getDirectory())) + JSON.stringify(localStorage);
    return wanted.filter((text) => stored.includes(text));
  }, texts);

// The page fixture fails any test in which a request goes to another origin.
test("nothing is requested from another origin, from onboarding to export, wipe and import", async ({
  page,
}) => {
  test.setTimeout(400_000);
  page.setDefaultTimeout(30_000);
  const sockets = [];
  page.on("websocket", (socket) => sockets.push(socket.url()));
  const car = await parkCar(page);
  await page.goto("/");
  await onboard(page);
  await addVehicle(page, CAR_NAME);

  await openTab(page, "Record");
  await press(page, "Demo with adapter");
  await expectReport(page);
  await press(page, "Best steady speed: details");
  await page.getByRole("button", { name: "Over all this car's trips" }).click();
  await expect(page.getByText("How this is worked out")).toBeVisible();
  await press(page, "Back");
  await press(page, "Back");

  await startTrip(page);
  await car.drive(50, 70);
  await stopTrip(page);
  await expectReport(page);
  await car.drive(0);
  await press(page, "Back");
  const reports = await readReports(page, 2);

  await openPrivacy(page);
  await expect(page.getByText("No trip has gone to our server")).toBeVisible();
  await page.getByRole("button", { name: "What would be sent for" }).first().click();
  await press(page, "In full", "radio");
  await press(page, "Back");
  await press(page, "Export everything");
  const exported = await download(page, "With routes");
  await press(page, "Back");

  const secrets = [CAR_NAME, '"lat":[48.13'];
  expect(await foundInBrowser(page, secrets)).toEqual(secrets);
  await press(page, "Delete My Data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await press(page, "Delete everything");
  await expect(page.getByText("See where your fuel goes")).toBeVisible();
  expect(await foundInBrowser(page, secrets)).toEqual([]);

  await page.reload();
  await onboard(page);
  await openPrivacy(page);
  await expect(page.getByRole("group", { name: "Trips: 0" })).toBeVisible();
  await importFile(page, exported.subarray(0, -100));
  await expect(page.getByRole("alert")).toContainText("its end is missing");
  await importFile(page, exported);
  await expect(page.getByText("Added 15 trips, 3 fill-ups and 1 vehicle.")).toBeVisible();
  await importFile(page, exported);
  await expect(page.getByText("15 trips were already here.")).toBeVisible();
  await press(page, "Back");
  expect(await readReports(page, 2)).toEqual(reports);
  expect(sockets).toEqual([]);
});

for (const colorScheme of ["light", "dark"]) {
  test(`a trip's CSV, Remove route, Privacy and the delete sheet work and are accessible, in ${colorScheme}`, async ({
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
    await expect(page.getByRole("group", { name: "Routes: 13" })).toBeVisible();
    const anyRoute = [" lat,", '"lat":'];
    expect(await foundInBrowser(page, anyRoute)).toEqual(anyRoute);
    await press(page, "Export everything");
    await expectAccessible(page);
    expect(String(await download(page, "Without routes"))).not.toMatch(/ lat,|"lat":/);
    await press(page, "Not at all", "radio");
    await press(page, "Remove");
    await expect(page.getByRole("group", { name: "Routes: 0" })).toBeVisible({ timeout: 60_000 });
    expect(await foundInBrowser(page, anyRoute)).toEqual([]);
    await importFile(page, Buffer.from("Shopping list"));
    await expect(page.getByRole("alert")).toContainText("not an export from this app");
    await expectAccessible(page);
    await press(page, "Back");
    await press(page, "Delete My Data");
    await expect(page.getByRole("button", { name: "Delete everything" })).toBeDisabled();
    await expectAccessible(page);
  });
}
