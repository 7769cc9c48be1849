import { asFile, exportText } from "../../../../test/exportFiles.js";
import { CHUNK_BYTES, KEY, lockedBytes } from "../../../../test/lockedFiles.js";
import { addCar, addTrip, newStorage } from "../../../../test/scratchTrips.js";
import { unlocked } from "../locking/unlocked.js";
import { importData } from "./importData.js";

let text, file, storage;
beforeAll(async () => {
  const from = newStorage();
  const vehicle = await addCar(from);
  for (const day of [1, 2]) await addTrip(from, vehicle, day);
  text = await exportText(from);
  // Blank lines, so that the export is whole and valid long before the file ends.
  file = await lockedBytes(text, "\n".repeat(12 * CHUNK_BYTES));
});
beforeEach(() => (storage = newStorage()));

test("a locked export comes back as a plain one does", async () => {
  const plainPhone = newStorage();
  const added = await importData(storage, await unlocked(asFile(file), KEY));
  expect(added).toEqual({ ...(await importData(plainPhone, asFile(text))), vehicles: 1, trips: 2 });
  expect(await exportText(storage)).toBe(await exportText(plainPhone));
});

test("without its key, the refusal names the key", () =>
  expect(importData(storage, asFile(file))).rejects.toMatchObject({
    kind: "needsKey",
    message: expect.stringMatching(/\bkey\b/),
  }));

test("nothing is stored of a file whose very last byte is damaged", async () => {
  const damaged = Buffer.from(file);
  damaged[damaged.length - 1] ^= 1;
  const opened = await unlocked(asFile(damaged), KEY);
  await expect(importData(storage, opened)).rejects.toMatchObject({ kind: "damagedLock" });
  expect(await storage.privacy.summary()).toMatchObject({ vehicles: 0, trips: 0 });
});
