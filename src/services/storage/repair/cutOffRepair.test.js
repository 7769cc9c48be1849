import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { groups, range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { openNodeStorage } from "../../../../scripts/lib/nodeStorage.js";
import {
  RELEASES,
  diskFull,
  pagesOf,
  upToDate,
  watchedDriver,
  zeroed,
} from "../../../../test/damagedFiles.js";
import { newScratch } from "../../../../test/scratchTrips.js";
import { unnoticedDamage } from "./damage.js";
import { listUnsoundTables } from "./salvage.js";

/** Cuts of each sort for each damaged page. `REPAIR_CUTS=1000` tries every step. */
const CUTS = Number(process.env.REPAIR_CUTS ?? 1);
const NEEDS_NO_ROOM = /^(ROLLBACK|REMOVE|PRAGMA (foreign_keys|writable_schema) = \w+(; DETACH spare)?$)/;

/** Reads everything, and so meets any damage. Nothing here notices a repair that was left half done. */
const meetDamage = async (storage) => {
  await storage.connection.run(async (db) => {
    if ((await listUnsoundTables(db)).length) throw unnoticedDamage("A table");
  });
  for (const { id } of await storage.trips.page()) {
    await storage.samples.read(id, { toT: 0 }).catch((error) => {
      if (error.kind !== "damagedRecording") throw error;
    });
  }
};

const readAsText = async (db, table) => {
  const columns = await db.getAllAsync("SELECT name FROM pragma_table_info(?) WHERE name != 'pad'", [table]);
  const row = columns.map(({ name }) => `hex(${name})`).join(" || ',' || ");
  return (await db.getFirstAsync(`SELECT group_concat(${row}, ';') AS text FROM ${table}`)).text;
};

/** What the driver is told, the files, and a digest of each table. */
const outcomeOf = async (storage, folder) => {
  await meetDamage(storage);
  const outcome = { told: await storage.recording.takeNotices() };
  await storage.connection.run(async (db) => {
    for (const { name, type, sql } of await db.getAllAsync("SELECT * FROM sqlite_schema")) {
      const rows = type === "table" ? await readAsText(db, name) : "";
      outcome[name] = createHash("sha1").update(`${sql} ${rows}`).digest("hex");
    }
  });
  await storage.connection.close();
  return { ...outcome, files: fs.readdirSync(folder) };
};

const readFolder = (folder) =>
  Object.fromEntries(fs.readdirSync(folder).map((name) => [name, fs.readFileSync(path.join(folder, name))]));

const afterKill = (files) => {
  const { storage, folder } = newScratch();
  for (const name in files) fs.writeFileSync(path.join(folder, name), files[name]);
  return outcomeOf(storage, folder);
};

/** An unbroken repair's outcome, and the files as a kill would have left them at each of its steps. */
const runUnbroken = async (bytes) => {
  const { file, folder } = newScratch(bytes);
  const steps = [];
  let isWatching = true;
  const storage = openNodeStorage(file, {
    driver: watchedDriver(file, () => isWatching && steps.push(readFolder(folder))),
  });
  await meetDamage(storage);
  isWatching = false;
  return { steps, outcome: await outcomeOf(storage, folder) };
};

/** The disk is full from one step on. Then there is room again, in the same run of the app or the next. */
const afterFullDisk = async (bytes, fullFrom, { isRelaunched }) => {
  const { file, folder } = newScratch(bytes);
  let stepsLeft = fullFrom;
  const driver = watchedDriver(file, (sql) => {
    if (stepsLeft-- <= 0 && !NEEDS_NO_ROOM.test(sql)) throw diskFull();
  });
  const storage = openNodeStorage(file, { driver, now: () => 0 });
  await meetDamage(storage).catch((error) => expect(error.code).toBe("SQLITE_FULL"));
  stepsLeft = Infinity;
  if (isRelaunched) await storage.connection.close();
  return outcomeOf(storage, folder);
};

const logOf = (files) => files["trips.db-wal"] ?? Buffer.alloc(0);

/** Each state that the database's own files pass through, and each with its log cut off inside the last write. */
const killsInWrites = (steps, random) =>
  steps.slice(1).flatMap((files, i) => {
    const [before, log] = [logOf(steps[i]), logOf(files)];
    if (log.equals(before)) return [];
    const torn = log.subarray(0, before.length + Math.floor(random() * (log.length - before.length)));
    return log.length > before.length ? [files, { ...files, "trips.db-wal": torn }] : [files];
  });

/** One page of each kind of each table, and one of any index. */
const oneOfEachKind = (bytes, shuffle) =>
  groups(
    shuffle(pagesOf(bytes).filter(({ name }) => name !== "sqlite_schema")),
    ({ name, pagetype, isIndex }) => (isIndex ? "index" : `${name} ${pagetype}`),
  ).map(([, [page]]) => page);

test.each([
  ["database 4", async () => RELEASES["1.0.0"], 1],
  ["database 6", async () => RELEASES["1.1.0"], 2],
  ["today's database", () => upToDate(RELEASES["1.1.0"]), 3],
])(
  "in %s, a repair that is killed or runs out of room ends as an unbroken one does",
  async (_, load, seed) => {
    const sound = await load();
    const random = randomLcg(seed);
    const shuffle = shuffler(random);
    let toldCount = 0;
    for (const page of oneOfEachKind(sound, shuffle)) {
      const bytes = zeroed(sound, page);
      const { steps, outcome } = await runUnbroken(bytes);
      const some = (all) => shuffle(all).slice(0, CUTS);
      const endsAlike = async (cut, ending) =>
        expect({ page, cut, ...(await ending) }).toEqual({ page, cut, ...outcome });

      for (const files of some(killsInWrites(steps, random)))
        await endsAlike("kill in a write", afterKill(files));
      for (const step of some(range(steps.length)))
        await endsAlike(`kill at ${step}`, afterKill(steps[step]));
      for (const step of some(range(steps.length)))
        await endsAlike(`full at ${step}`, afterFullDisk(bytes, step, { isRelaunched: step % 2 }));

      expect(outcome.files).toEqual(["trips.db"]);
      if (outcome.told.some(({ kind }) => kind === "repaired")) toldCount++;
    }
    expect(toldCount).toBeGreaterThan(5);
  },
  CUTS * 120_000,
);
