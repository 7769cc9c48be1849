import { planDemo } from "../src/services/simulation/demoDiary.js";
import {
  askToShare,
  download,
  enterKey,
  importFile,
  keepKey,
  openBackup,
  pickFolders,
  takeSavedFiles,
} from "./backupSteps.js";
import { parkCar, startTrip, stopTrip } from "./drive.js";
import {
  addVehicle,
  expect,
  expectAccessible,
  expectLoaded,
  expectReport,
  openApp,
  openTab,
  press,
  test,
} from "./fixtures.js";

const DEMO_TRIPS = planDemo(Date.now()).length;
const CAR_NAME = "Grandma's Beetle";
const JOURNEY_NAME = "To Dr Weber";

const onboard = async (page) => {
  for (let step = 0; step < 3; step++) await press(page, "Continue");
  await expect(page.getByRole("dialog")).toHaveCount(0);
};

const openPrivacy = async (page) => {
  await openTab(page, "Settings");
  await press(page, "Privacy");
};

/** All that is stored, as the lines of an unlocked export: vehicles, fill-ups, changes, and trips with their routes. */
const everything = async (page) => {
  await askToShare(page, "Unlocked");
  return String(await download(page, "Share"))
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
};

/** Passing news is left out, since how long it has left depends on the machine. */
const wordsAndCharts = async (page) =>
  (await page.locator("body").ariaSnapshot()).replace(/^- status.*\n?/gm, "");

/** Calls `look(name)` on the recorded trip's report, on the demo's newest, and on the page of that one's journey. */
const visitReports = async (page, look) => {
  const visit = async (name) => {
    await expectLoaded(page);
    await look(name);
  };
  await openTab(page, "Trips");
  await page.getByRole("button", { name: /^(?!Progress).*Beetle\. / }).click();
  await expectReport(page);
  await visit("recorded");
  await press(page, "Back");

  await page
    .getByRole("button", { name: `${JOURNEY_NAME}. Demo.` })
    .first()
    .click();
  await expectReport(page);
  await visit("demo");
  await press(page, "This journey");
  await expect(page.getByRole("button", { name: "Rename journey" })).toBeVisible();
  await visit("journey");
  await press(page, "Back");
  await press(page, "Back");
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
test("a locked backup brings everything back after Delete My Data, and nothing is requested from another origin", async ({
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
  await press(page, "This journey");
  await press(page, "Rename journey");
  await page.getByLabel("Journey name").fill(JOURNEY_NAME);
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await press(page, "Back");
  await press(page, "Back");

  await startTrip(page);
  await car.drive(50, 70);
  await stopTrip(page);
  await expectReport(page);
  await car.drive(0);
  await press(page, "Back");
  const before = {};
  await visitReports(page, (name) =>
    // A chart is drawn again once it knows its width.
    expect
      .poll(async () => before[name] === (before[name] = await wordsAndCharts(page)), { intervals: [500] })
      .toBe(true),
  );

  await openPrivacy(page);
  await expect(page.getByText("No trip has gone to our server")).toBeVisible();
  await page.getByRole("button", { name: "What would be sent for" }).first().click();
  await press(page, "In full", "radio");
  await press(page, "Back");
  await press(page, "Back");
  await openBackup(page);
  const stored = await everything(page);
  await pickFolders(page);
  await press(page, "Save a backup");
  const key = await keepKey(page);
  await expect(page.getByText("Backup saved and checked")).toBeVisible();
  const [backup, ...others] = await takeSavedFiles(page);
  expect(others).toEqual([]);
  const readable = [CAR_NAME, JOURNEY_NAME, " lat,", "fillUp", "carChange"];
  expect(readable.filter((text) => JSON.stringify(stored).includes(text))).toEqual(readable);
  expect([...readable, key].filter((text) => backup.includes(text))).toEqual([]);
  await press(page, "Back");

  const secrets = [CAR_NAME, JOURNEY_NAME, '"lat":[48.13', key];
  expect(await foundInBrowser(page, secrets)).toEqual(secrets);
  await press(page, "Delete My Data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await press(page, "Delete everything");
  await expect(page.getByText("See where your fuel goes")).toBeVisible();
  expect(await foundInBrowser(page, secrets)).toEqual([]);

  await page.reload();
  await onboard(page);
  await importFile(page, backup.subarray(0, -100));
  await enterKey(page, key);
  await expect(page.getByRole("alert")).toContainText(/damaged.*Nothing was added/);
  await importFile(page, backup);
  await enterKey(page, [...key].reverse().join(""));
  await expect(page.getByRole("alert")).toContainText("This key does not open the file");
  await enterKey(page, key.toUpperCase().replaceAll("-", " "));
  await expect(
    page.getByText(`Added ${DEMO_TRIPS + 1} trips, 5 fill-ups, 1 marked change and 1 vehicle.`),
  ).toBeVisible();
  await importFile(page, backup);
  await expect(page.getByText(`${DEMO_TRIPS + 1} trips were already here.`)).toBeVisible();
  await press(page, "Back");
  // The reports are being made again meanwhile.
  await visitReports(page, (name) =>
    expect.poll(() => wordsAndCharts(page), { timeout: 90_000 }).toBe(before[name]),
  );
  await openBackup(page);
  expect(await everything(page)).toEqual(stored);
  expect(sockets).toEqual([]);
});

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
