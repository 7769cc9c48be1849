import { createHash } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import {
  app,
  backUp,
  importing,
  keepKey,
  outcomeOf,
  phoneWithTrips,
  preferences,
  relaunch,
} from "../../../test/backupPhone.js";
import { driversFolder, fakeFiles, phoneFileNames } from "../../../test/fakeFiles.js";
import { SYSTEMS } from "../../../test/fakePhone/characters.js";
import { phone } from "../../../test/fakePhone/phone.js";

const BACKUP_NAME = /^fuel-trips-\d{4}-\d\d-\d\d-\d{4}-\w{6}\.jsonl\.age$/;

const contentsOf = (folder) =>
  folder.names().map((name) => [name, createHash("sha1").update(folder.read(name)).digest("hex")]);
const cachedFiles = () => phoneFileNames().filter((name) => /^cache\/(?!log\.txt)/.test(name));

const counted = async () => ({
  lastBackupAt: preferences().lastBackupAt,
  oldestUnsavedMs: await app.storage.privacy.oldestUnexportedMs(),
});

const restoredTripIds = async (bytes) => {
  await app.startAfresh();
  await importing(bytes);
  return (await app.storage.trips.page()).map(({ id }) => id).sort();
};

/** Does `act` when the next backup first reaches this native step. */
const onceDuring = (step, act) => {
  fakeFiles.during = (reached) => {
    if (reached !== step) return;
    fakeFiles.during = () => {};
    return act();
  };
};

const hangDuring = (step) =>
  new Promise((reached) => {
    onceDuring(step, () => new Promise(() => reached()));
    app.saveBackup();
  });

describe.each(SYSTEMS)("on %s", (system) => {
  let trips, folder;
  beforeEach(async () => {
    trips = await phoneWithTrips(system);
    await keepKey();
    folder = driversFolder();
  });

  test.each([
    ["on the phone", {}],
    ["of a cloud drive", { isCloud: true }],
  ])("a backup to a folder %s is locked, counts, and restores every trip", async (_where, traits) => {
    folder = driversFolder(traits);
    const startMs = Date.now();
    const { saved } = await backUp();
    expect(saved).toEqual({
      trips: 2,
      losses: [],
      isLocked: true,
      fileName: expect.stringMatching(BACKUP_NAME),
    });
    expect([folder.names(), cachedFiles()]).toEqual([[saved.fileName], []]);
    expect(preferences().lastBackupAt).toBeGreaterThanOrEqual(startMs);
    expect(preferences().backupFolder.name).toBe(system === "android" && traits.isCloud ? null : "Backups");
    expect((await counted()).oldestUnsavedMs).toBeNull();

    await relaunch();
    const bytes = folder.read(saved.fileName);
    expect([bytes.subarray(0, 18).toString(), bytes.includes("vehicleId")]).toEqual([
      "age-encryption.org",
      false,
    ]);
    expect(await restoredTripIds(bytes)).toEqual(trips.map(({ id }) => id).sort());
  });

  test("neither a share, a cancelled picker nor the date of an earlier release's share counts", async () => {
    const stored = { state: { ...preferences(), lastBackupAt: undefined, lastExportAt: 1e12 }, version: 1 };
    await globalThis.phoneKeyValues.setItem("preferences", JSON.stringify(stored));
    await relaunch();
    expect((await outcomeOf(() => app.exportEverything({ withRoutes: true }))).saved.trips).toBe(2);
    fakeFiles.nextFolder = null;
    expect(await backUp()).toEqual({ task: "backup" });
    expect(await counted()).toEqual({ lastBackupAt: null, oldestUnsavedMs: trips[0].startedAt });
  });

  test("the folder is asked for only when it is out of reach, or another is wanted", async () => {
    const picksFor = async (choices) => {
      fakeFiles.folderPicks = 0;
      expect((await backUp(choices)).saved.trips).toBe(2);
      return fakeFiles.folderPicks;
    };
    expect([await picksFor(), await picksFor()]).toEqual([1, 0]);
    await relaunch();
    expect(await picksFor()).toBe(system === "ios" ? 1 : 0);
    folder.revoke();
    expect(await picksFor()).toBe(1);
    expect(folder.names()).toHaveLength(4);

    const other = driversFolder({ name: "Other" });
    expect([await picksFor({ inOtherFolder: true }), await picksFor()]).toEqual([1, 0]);
    expect(other.names()).toHaveLength(2);
    other.remove();
    driversFolder();
    expect(await picksFor()).toBe(1);
  });

  test.each(["move", "copy"])("a trip that is deleted during the %s is in no backup", async (step) => {
    onceDuring(step, () => app.storage.trips.remove(trips[0].id));
    const { saved } = await backUp();
    expect(folder.names()).toEqual([saved.fileName]);
    expect(await restoredTripIds(folder.read(saved.fileName))).toEqual([trips[1].id]);
  });

  test("a trip that is deleted once it is in the draft is in no backup", async () => {
    const unsubscribe = app.useTransferStore.subscribe(({ share }) => {
      if (!share) return;
      unsubscribe();
      app.storage.trips.remove(trips[0].id);
    });
    const { saved } = await backUp();
    expect(await restoredTripIds(folder.read(saved.fileName))).toEqual([trips[1].id]);
  });

  test("a trip that reopens and ends again once it is in the file is not counted as saved", async () => {
    const sql = "UPDATE trips SET endedAt = ? WHERE id = ?";
    onceDuring("move", () =>
      app.storage.connection.run((db) => db.runAsync(sql, [Date.now() + 1, trips[1].id])),
    );
    await backUp();
    expect((await counted()).oldestUnsavedMs).toBe(trips[1].startedAt);
  });

  test("a folder's refusal puts neither the file's date nor its time into the log", async () => {
    folder.fault = "refuses";
    await backUp();
    expect(app.log.read()).toMatch(/Failed to create file: fuel-trips-\[time\]-\w{6}\./);
  });

  test("two backups of the same minute are two files", async () => {
    const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    await backUp()
      .then(() => backUp())
      .finally(() => clock.mockRestore());
    expect(folder.names()).toHaveLength(2);
  });

  test("progress goes on through the move and the reading back", async () => {
    const shown = [];
    let nowMs = Date.now();
    const clock = jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 1000));
    const unsubscribe = app.useTransferStore.subscribe(({ share }) => share && shown.push(share.toFixed(2)));
    fakeFiles.during = (step) => shown.push(step);
    await backUp().finally(() => [unsubscribe(), clock.mockRestore()]);
    expect(shown).toEqual(["0.45", "0.90", "0.90", "move", "0.95", "copy", "1.00"]);
  });

  test("a launch of the screens while a backup runs leaves it alone", async () => {
    onceDuring("copy", app.finishInterruptedWipe);
    const { saved } = await backUp();
    expect(folder.names()).toEqual([saved.fileName]);
  });

  describe("after a backup of the same day", () => {
    let before;
    const state = async () => ({ files: contentsOf(folder), cached: cachedFiles(), ...(await counted()) });
    beforeEach(async () => {
      folder.write("fuel-trips-notes.jsonl.age.part", "The driver's own");
      await backUp();
      const { startedAt } = await app.storeTrip(await app.storage.vehicles.get(trips[0].vehicleId), {
        day: 3,
      });
      before = await state();
      expect(before).toMatchObject({ files: { length: 2 }, oldestUnsavedMs: startedAt });
    });

    test.each([
      ["full", system === "ios" ? "folderRefused" : "folderFull"],
      ["refuses", "folderRefused"],
      ["corrupts", "readBackWrong"],
      ["truncates", "readBackWrong"],
    ])(
      "a folder's fault (%s) changes nothing, and the next backup asks for a folder",
      async (fault, kind) => {
        folder.fault = fault;
        expect((await backUp()).error.kind).toBe(kind);
        expect(await state()).toEqual(before);
        folder.fault = null;
        expect([(await backUp()).saved.trips, fakeFiles.folderPicks]).toEqual([3, 2]);
      },
    );

    test("a full phone changes nothing, and keeps the folder", async () => {
      fakeFiles.roomBytes = 1000;
      expect((await backUp()).error.message).toMatch(/space/);
      expect(await state()).toEqual(before);
      fakeFiles.roomBytes = Infinity;
      expect([(await backUp()).saved.trips, fakeFiles.folderPicks]).toEqual([3, 1]);
    });

    test("another folder that fails leaves the first one chosen", async () => {
      driversFolder().fault = "refuses";
      await backUp({ inOtherFolder: true });
      await backUp();
      expect(folder.names()).toHaveLength(3);
    });

    test.each(["start", "move", "copy"])("a stop at the %s changes nothing", async (step) => {
      onceDuring(step, () => void app.stopTransfer());
      const outcome = backUp();
      if (step === "start") app.stopTransfer();
      expect(await outcome).toEqual({ task: "backup", stopped: true });
      expect(await state()).toEqual(before);
    });

    test("Delete My Data stops one that is under way, and leaves the earlier one", async () => {
      await new Promise((wiped) => {
        onceDuring("move", () => {
          wiped(app.deleteMyData());
          return nextTurn();
        });
        app.saveBackup();
      });
      expect(contentsOf(folder)).toEqual(before.files);
      expect(preferences()).toMatchObject({ lastBackupAt: null, backupFolder: null });
    });

    test("a kill during the move leaves nothing that passes for a backup", async () => {
      const backups = folder.names().filter((name) => BACKUP_NAME.test(name));
      await hangDuring("move");
      expect(folder.names()).toHaveLength(3);
      await relaunch();
      await nextTurn();
      expect(folder.names().filter((name) => BACKUP_NAME.test(name))).toEqual(backups);
      expect({ ...(await state()), files: null }).toEqual({ ...before, files: null });

      const { fileName } = (await backUp()).saved;
      expect(contentsOf(folder).filter(([name]) => name !== fileName)).toEqual(before.files);
    });

    test("a kill from the reading back on leaves a whole file, which does not count and is never removed", async () => {
      const earlier = folder.names();
      await hangDuring("copy");
      const left = folder.names().find((name) => !earlier.includes(name));
      await relaunch();
      await nextTurn();
      expect({ ...(await state()), files: null }).toEqual({ ...before, files: null });
      await backUp();
      expect(left).toMatch(BACKUP_NAME);
      expect(await restoredTripIds(folder.read(left))).toHaveLength(3);
    });

    test.each(["hangs", "refuses"])("a folder that %s after a kill holds up nothing", async (fault) => {
      await hangDuring("move");
      folder.fault = fault;
      await relaunch();
      await nextTurn();
      driversFolder();
      expect((await backUp({ inOtherFolder: true })).saved.trips).toBe(3);
    });

    test("Delete My Data does not wait for ever for a folder", async () => {
      await hangDuring("move");
      const wiped = app.deleteMyData();
      await nextTurn();
      await phone.wait(11);
      await wiped;
      expect((await app.storage.privacy.summary()).trips).toBe(0);
      await relaunch();
    });
  });
});
