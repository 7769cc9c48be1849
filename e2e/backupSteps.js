// What a driver does on the Backup screen and its sheets.
import fs from "node:fs";
import { expect, openTab, press } from "./fixtures.js";

const FOLDER = "Backups";

export const openPrivacy = async (page) => {
  await openTab(page, "Settings");
  await press(page, "Privacy");
};

export const openBackup = async (page) => {
  await openTab(page, "Settings");
  await press(page, "Backup and import");
};

export const importFile = async (page, buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Import a backup")]);
  await chooser.setFiles({ name: "trips.jsonl", mimeType: "application/octet-stream", buffer });
};

export const nextDownload = async (page) =>
  fs.readFileSync(await (await page.waitForEvent("download")).path());

export const download = async (page, button) =>
  (await Promise.all([nextDownload(page), press(page, button)]))[0];

export const askToShare = async (page, kind) => {
  await press(page, "More options");
  await press(page, "Share a file");
  await press(page, kind, "radio");
};

/** The system's dialog cannot be clicked, so it alone is replaced. The folder that it gives is a real one. */
export const pickFolders = (page) =>
  page.evaluate((name) => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
  }, FOLDER);

/** Moves the picked folder's files out of the browser, and gives their bytes. */
export const takeSavedFiles = async (page) => {
  const files = await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const entries = await Array.fromAsync((await root.getDirectoryHandle(name)).values());
    const read = async (entry) => [...new Uint8Array(await (await entry.getFile()).arrayBuffer())];
    const contents = await Promise.all(entries.map(read));
    await root.removeEntry(name, { recursive: true });
    return contents;
  }, FOLDER);
  return files.map((bytes) => Buffer.from(bytes));
};

/** Takes down the key that is shown, and enters it. */
export const keepKey = async (page) => {
  const key = await page.getByTestId("key").textContent();
  await press(page, "I have kept it");
  await expect(page.getByTestId("key")).toHaveCount(0);
  await page.getByLabel("Backup key", { exact: true }).fill(key);
  await press(page, "Confirm the key");
  return key;
};

export const enterKey = async (page, key) => {
  await page.getByLabel("Backup key", { exact: true }).fill(key);
  await press(page, "Unlock and import");
};
