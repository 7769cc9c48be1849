import { openScratchStorage } from "../scripts/lib/nodeStorage.js";
import { toColumns } from "../src/services/shapes/channels.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateDrive } from "../src/services/simulation/simulateDrive.js";
import { noteFuelWord } from "../src/services/storage/fuelDoubts.js";
import { takeIn } from "../src/services/trips/takeIn.js";
import { exportText } from "../test/exportFiles.js";
import { importFile, openBackup } from "./backupSteps.js";
import { expect, expectAccessible, openApp, openTab, press, test } from "./fixtures.js";

const QUESTION = "The car says Diesel, but Golf is saved as Petrol.";

/** A petrol Golf with one trip, in which the car said diesel. */
const exportWithDoubt = async () => {
  const { storage, dispose } = openScratchStorage();
  const tripId = await takeIn(storage, {
    vehicle: await storage.vehicles.add({ name: "Golf", fuelType: "petrol", massClass: "medium" }),
    originMs: Date.UTC(2026, 0, 5, 8),
    title: "Borrowed van",
    samples: toColumns(samplesFromDrive(simulateDrive({ seed: 1, durationS: 600, fuelType: "diesel" }))),
  });
  await storage.connection.change((db) => noteFuelWord(db, tripId, "diesel"));
  return Buffer.from(await exportText(storage).finally(dispose));
};

test("a report asks about a car that named another fuel, until the vehicle is corrected", async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openApp(page);
  await openBackup(page);
  await importFile(page, await exportWithDoubt());
  await expect(page.getByText(/^Added 1 trip/)).toBeVisible();
  await press(page, "Back");
  await openTab(page, "Trips");
  await page.getByText("Borrowed van").click();
  await expect(page.getByText(QUESTION)).toBeVisible();
  await expectAccessible(page);

  await press(page, "Change to Diesel");
  await expect(page.getByText("Save Golf as Diesel?")).toBeVisible();
  await expectAccessible(page);
  await press(page, "Save");
  await expect(page.getByText("Golf is saved as Diesel")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Which fuel is right?")).toBeHidden();
});
