// The page fixture fails any test in which a request goes to another origin.
import { planDemo } from "../src/services/simulation/demoDiary.js";
import {
  askToShare,
  download,
  enterKey,
  importFile,
  keepKey,
  nextDownload,
  openBackup,
  openPrivacy,
  pickFolders,
  takeSavedFiles,
} from "./backupSteps.js";
import { parkCar, startTrip, stopTrip } from "./drive.js";
import { addVehicle, expect, expectLoaded, expectReport, openTab, press, test } from "./fixtures.js";
import { foundInBrowser } from "./foundInBrowser.js";

const DEMO_TRIPS = planDemo(Date.now()).length;
const CAR_NAME = "Grandma's Beetle";
const JOURNEY_NAME = "To Dr Weber";
/** For a step that goes through the whole history, or waits while its reports are made again. */
const LONG = { timeout: 120_000 };

const onboard = async (page) => {
  for (let step = 0; step < 3; step++) await press(page, "Continue");
  await expect(page.getByRole("dialog")).toHaveCount(0);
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

/** Gives `remember(name)` and `expectAsBefore(name)`, for the page that is open. */
const pageMemory = (page) => {
  const before = {};
  const look = () => expectLoaded(page).then(() => wordsAndCharts(page));
  return {
    // A chart is drawn again once it knows its width.
    remember: (name) =>
      expect
        .poll(async () => before[name] === (before[name] = await look()), { intervals: [500] })
        .toBe(true),
    expectAsBefore: (name) => expect.poll(look, LONG).toBe(before[name]),
  };
};

/** From Settings. It ends on the empty app, after a reload. */
const deleteMyData = async (page, secrets) => {
  expect(await foundInBrowser(page, secrets)).toEqual(secrets);
  await press(page, "Delete My Data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await press(page, "Delete everything");
  await expect(page.getByText("See where your fuel goes")).toBeVisible();
  expect(await foundInBrowser(page, secrets)).toEqual([]);
  await page.reload();
  await onboard(page);
};

const expectLocked = (file, stored, key, readable) => {
  expect(readable.filter((text) => JSON.stringify(stored).includes(text))).toEqual(readable);
  expect([...readable, key].filter((text) => file.includes(text))).toEqual([]);
};

let sockets;
test.beforeEach(({ page }) => {
  page.setDefaultTimeout(60_000);
  sockets = [];
  page.on("websocket", (socket) => sockets.push(socket.url()));
});
test.afterEach(() => expect(sockets).toEqual([]));

test("a locked backup brings a whole history back after Delete My Data", async ({ page }) => {
  const { remember, expectAsBefore } = pageMemory(page);
  const visitNewestTrip = async (look) => {
    await openTab(page, "Trips");
    await page
      .getByRole("button", { name: `${JOURNEY_NAME}. Demo.` })
      .first()
      .click();
    await expectReport(page);
    await look("report");
    await press(page, "This journey");
    await expect(page.getByRole("button", { name: "Rename journey" })).toBeVisible();
    await look("journey");
    await press(page, "Back");
    await press(page, "Back");
  };
  await page.goto("/");
  await onboard(page);
  await addVehicle(page, CAR_NAME);
  await openTab(page, "Record");
  await press(page, "Demo with adapter");
  await expectReport(page);
  await press(page, "This journey");
  await press(page, "Rename journey");
  await page.getByLabel("Journey name").fill(JOURNEY_NAME);
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await press(page, "Back");
  await press(page, "Back");
  await visitNewestTrip(remember);

  await openBackup(page);
  const stored = await everything(page);
  await pickFolders(page);
  await press(page, "Save a backup");
  const key = await keepKey(page);
  await expect(page.getByText("Backup saved and checked")).toBeVisible(LONG);
  const [backup, ...others] = await takeSavedFiles(page);
  expect(others).toEqual([]);
  expectLocked(backup, stored, key, [CAR_NAME, JOURNEY_NAME, " lat,", "fillUp", "carChange"]);
  await press(page, "Back");
  await deleteMyData(page, [CAR_NAME, JOURNEY_NAME, '"lat":', key]);

  await importFile(page, backup.subarray(0, -100));
  await enterKey(page, key);
  await expect(page.getByRole("alert")).toContainText(/damaged.*Nothing was added/);
  await importFile(page, backup);
  await enterKey(page, [...key].reverse().join(""));
  await expect(page.getByRole("alert")).toContainText("This key does not open the file");
  await enterKey(page, key.toUpperCase().replaceAll("-", " "));
  await expect(
    page.getByText(`Added ${DEMO_TRIPS} trips, 5 fill-ups, 1 marked change and 1 vehicle.`),
  ).toBeVisible(LONG);
  await importFile(page, backup);
  await expect(page.getByText(`${DEMO_TRIPS} trips were already here.`)).toBeVisible(LONG);
  await press(page, "Back");
  await visitNewestTrip(expectAsBefore);
  await openBackup(page);
  expect(await everything(page)).toEqual(stored);
});

test("a browser with no folder picker downloads a recorded trip locked, and restores it", async ({
  page,
}) => {
  const { remember, expectAsBefore } = pageMemory(page);
  const visitTrip = async (look) => {
    await openTab(page, "Trips");
    await page.getByRole("button", { name: / drive\. Today/ }).click();
    await expectReport(page);
    await look("report");
    await press(page, "Back");
  };
  await page.addInitScript(() => delete window.showDirectoryPicker);
  const car = await parkCar(page);
  await page.goto("/");
  await onboard(page);
  await addVehicle(page, CAR_NAME);
  await startTrip(page);
  await car.drive(50, 70);
  await stopTrip(page);
  await expectReport(page);
  await car.drive(0);
  await press(page, "Back");
  await visitTrip(remember);

  await openPrivacy(page);
  await expect(page.getByText("No trip has gone to our server")).toBeVisible();
  await page.getByRole("button", { name: "What would be sent for" }).first().click();
  await press(page, "In full", "radio");
  await press(page, "Back");
  await press(page, "Back");
  await openBackup(page);
  const stored = await everything(page);
  await expect(page.getByRole("button", { name: "Save a backup" })).toHaveCount(0);
  await press(page, "Download a locked file");
  const [file, key] = await Promise.all([nextDownload(page), keepKey(page)]);
  expectLocked(file, stored, key, [CAR_NAME, " lat,"]);
  await expect(page.getByText("The locked file holds 1 trip.")).toBeVisible();
  await expect(page.getByRole("heading", { name: "No backup yet" })).toBeVisible();
  await press(page, "Back");
  await deleteMyData(page, [CAR_NAME, '"lat":[48.13', key]);

  await importFile(page, file);
  await enterKey(page, key);
  await expect(page.getByText("Added 1 trip and 1 vehicle.")).toBeVisible();
  await press(page, "Back");
  await visitTrip(expectAsBefore);
  await openBackup(page);
  expect(await everything(page)).toEqual(stored);
});
