import fs from "node:fs";
import { addCar, addTrip, newScratch } from "../../../test/scratchTrips.js";
import { foundIn, tracesOfPacked } from "../../../test/traces.js";

/** Has the statements that match fail, and gives the spy on all that are run. */
const refuse = (storage, pattern, message) =>
  storage.connection.run((db) => {
    const { execAsync } = db;
    return jest
      .spyOn(db, "execAsync")
      .mockImplementation((sql) => (pattern.test(sql) ? Promise.reject(new Error(message)) : execAsync(sql)));
  });

const readOwed = async ({ connection }) =>
  (await connection.run((db) => db.getFirstAsync("PRAGMA application_id"))).application_id;

test("a route whose removal is killed before the log is emptied is gone at the next launch", async () => {
  const { storage, folder, file } = newScratch();
  const id = await addTrip(storage, await addCar(storage), 1);
  const traces = tracesOfPacked((await storage.samples.readPacked(id)).positions);
  await refuse(storage, /wal_checkpoint/, "Killed");
  await expect(storage.privacy.removeRoute(id)).rejects.toThrow("Killed");
  expect(foundIn(folder, traces)).toEqual(traces);

  // Closing would empty the log, so the files are copied as a kill leaves them.
  const next = newScratch(fs.readFileSync(file));
  fs.copyFileSync(`${file}-wal`, `${next.file}-wal`);
  expect(await next.storage.trips.get(id)).toMatchObject({ hasRoute: false });
  expect(foundIn(next.folder, traces)).toEqual([]);
});

test("a trip is deleted during the upgrade with no room to write the file afresh, and the next launch does that", async () => {
  const { storage, folder } = newScratch(fs.readFileSync("test/released/1.0.0/trips.db"));
  const [{ id }] = await storage.trips.page();
  expect(foundIn(folder, [id])).toEqual([id]);
  await refuse(storage, /VACUUM/, "database or disk is full");
  await storage.trips.remove(id);
  expect([await storage.trips.get(id), await readOwed(storage)]).toEqual([null, 3]);
  await storage.connection.close();
  expect([await readOwed(storage), foundIn(folder, [id])]).toEqual([0, []]);
});
