import fs from "node:fs";
import { askToShare, keepKey, openBackup, pickFolders } from "./backupSteps.js";
import { expect, expectAccessible, openApp, press, test } from "./fixtures.js";

const PAGE = 4096;
/** A page of samples, and the page of pointers that all samples hang from. */
const [SAMPLES_PAGE, POINTERS_PAGE] = [60, 7];

const released = () => {
  const bytes = fs.readFileSync("test/released/1.0.0/trips.db");
  // A browser's database has no write-ahead log, which the header says here.
  return bytes.fill(1, 18, 20);
};

const zeroed = (page) => released().fill(0, page * PAGE, (page + 1) * PAGE);

/** Swaps the browser's database, which is stored behind a page that names it, while the app is closed. */
const openWith = async (page, bytes) => {
  await openApp(page);
  await page.goto("/metadata.json");
  await page.evaluate(
    async (content) => {
      const swap = async (entry) => {
        if (entry.kind !== "file") return Promise.all((await Array.fromAsync(entry.values())).map(swap));
        const name = (await entry.getFile()).slice(0, 4096);
        if (!(await name.text()).includes("trips.db\0")) return;
        const data = new Blob([await name.arrayBuffer(), new Uint8Array(content)]);
        await data.stream().pipeTo(await entry.createWritable());
      };
      await swap(await navigator.storage.getDirectory());
    },
    [...bytes],
  );
  await page.goto("/");
};

const exportAll = async (page) => {
  await openBackup(page);
  await askToShare(page, "Unlocked");
  await press(page, "Share");
};

test("a damaged page is repaired, and the export names the trips that it hurt", async ({ page }) => {
  await openWith(page, zeroed(SAMPLES_PAGE));
  await expect(page.getByText("Some stored data was damaged.")).toBeVisible();
  await exportAll(page);
  await expect(page.getByText(/holds 6 trips\.\s+=Café.*damage took a part of it/)).toBeVisible();
});

test("a lost page of pointers costs nothing", async ({ page }) => {
  await openWith(page, zeroed(POINTERS_PAGE));
  await exportAll(page);
  await expect(page.getByText("Export made")).toBeVisible();
});

test("a cut-off file can be saved from, and left behind", async ({ page }) => {
  await openWith(page, released().subarray(0, 100 * PAGE));
  await pickFolders(page);
  await press(page, "Save what can be read");
  await press(page, "Save");
  await keepKey(page);
  await expect(page.getByText(/holds 6 trips\.\s+Morning drive.*without its recording\.$/)).toBeVisible();
  await expectAccessible(page);
  await press(page, "Start afresh");
  await press(page, "Erase trips and vehicles");
  await expect(page.getByText("No trips yet")).toBeVisible();
});
