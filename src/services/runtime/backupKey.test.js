import {
  CAR_NAME,
  app,
  backUp,
  importing,
  keepKey,
  newPhone,
  outcomeOf,
  phoneWithTrips,
  preferences,
  reinstall,
  relaunch,
  typing,
} from "../../../test/backupPhone.js";
import { driversFolder, fakeFiles, foundOnPhone, phoneFileNames } from "../../../test/fakeFiles.js";
import { SYSTEMS } from "../../../test/fakePhone/characters.js";
import { fakeStore } from "../../../test/fakeStore.js";

const OTHER_KEY = "7kq2m-xw9fd-3hrtb-pz6nc-a8vje";

const share = (choices) => outcomeOf(() => app.exportEverything(choices));
const isInKeychain = (key) => [...fakeStore.keychain.values()].includes(key);
const tripCount = async () => (await app.storage.privacy.summary()).trips;
const copies = () => phoneFileNames().filter((name) => /^(cache|tmp)\/(?!log\.txt)/.test(name));

describe.each(SYSTEMS)("on %s", (system) => {
  describe("a phone with trips", () => {
    let folder;
    beforeEach(async () => {
      await phoneWithTrips(system);
      folder = driversFolder();
    });

    const expectNoLockedFile = async (kind) => {
      const outcomes = [await backUp(), await share({ withRoutes: true })];
      expect(outcomes.map(({ error }) => error?.kind)).toEqual([kind, kind]);
      expect([folder.names(), fakeFiles.shared, copies()]).toEqual([[], [], []]);
    };

    test("stores no key, and locks nothing, until the driver has given the key back", async () => {
      const key = await app.keyToKeep();
      expect([await app.confirmKey(OTHER_KEY), await app.confirmKey(""), isInKeychain(key)]).toEqual([
        false,
        false,
        false,
      ]);
      await expectNoLockedFile("noKey");
      expect(await app.keyToKeep()).toBe(key);
      expect(await app.confirmKey(` ${key.toUpperCase().replaceAll("-", " ")}`)).toBe(true);
      await relaunch();
      expect([await app.keyToKeep(), await app.rememberedKey()]).toEqual([null, key]);
    });

    test("shares a file with routes locked, unless asked not to, and one without them plain", async () => {
      await keepKey();
      const shared = async (choices) => {
        await share(choices);
        const { name, bytes } = fakeFiles.shared.at(-1);
        return [name.replace(/.*\d/, ""), bytes.includes(CAR_NAME)];
      };
      expect(await shared({ withRoutes: true })).toEqual([".jsonl.age", false]);
      expect(await shared({ withRoutes: true, isLocked: false })).toEqual([".jsonl", true]);
      expect(await shared({ withRoutes: false })).toEqual([".jsonl", true]);
    });

    test.each(["write", "silent"])(
      "makes no file with a key that the keychain did not take (%s)",
      async (fault) => {
        const key = await app.keyToKeep();
        fakeStore.keychainFault = fault;
        await expect(app.confirmKey(key)).rejects.toMatchObject({ kind: "keychain" });
        await expectNoLockedFile("noKey");
        fakeStore.keychainFault = null;
        expect(await keepKey()).toBe(key);
      },
    );

    test("makes no file and no second key while the keychain cannot be read", async () => {
      const key = await keepKey();
      fakeStore.keychainFault = "read";
      await expectNoLockedFile("keychain");
      await expect(app.keyToKeep()).rejects.toMatchObject({ kind: "keychain" });
      expect(isInKeychain(key)).toBe(true);
    });

    test("has a new key kept when the system has lost the old one", async () => {
      const key = await keepKey();
      fakeStore.keychain.clear();
      await expectNoLockedFile("noKey");
      const next = await app.keyToKeep();
      expect([next.length, next === key]).toEqual([key.length, false]);
    });

    test("locks nothing with a key that outlived a reinstall, until that is given back again", async () => {
      const key = await keepKey();
      await reinstall();
      await expectNoLockedFile("noKey");
      expect(await keepKey()).toBe(key);
      expect((await backUp()).saved.isLocked).toBe(true);
    });

    test("holds the key nowhere but in the keychain", async () => {
      const key = await keepKey();
      await share({ withRoutes: true, isLocked: false });
      await backUp();
      folder.fault = "refuses";
      const { error } = await backUp();
      const stored = await globalThis.phoneKeyValues.multiGet(await globalThis.phoneKeyValues.getAllKeys());
      expect(JSON.stringify([stored, error.stack, app.log.read()])).not.toContain(key);
      expect(foundOnPhone([key, CAR_NAME])).toEqual([CAR_NAME]);
    });

    test("keeps the key at Start afresh, and loses it to Delete My Data", async () => {
      const key = await keepKey();
      await app.startAfresh();
      expect([await app.keyToKeep(), isInKeychain(key)]).toEqual([null, true]);
      await app.deleteMyData();
      expect(isInKeychain(key)).toBe(false);
      const next = await app.keyToKeep();
      await app.deleteMyData();
      expect(new Set([key, next, await app.keyToKeep()]).size).toBe(3);
    });

    describe.each(["write", "silent"])("whose keychain keeps the key through a wipe (%s)", (fault) => {
      let key;
      beforeEach(async () => {
        key = await keepKey();
        fakeStore.keychainFault = fault;
        await app.deleteMyData();
      });

      test("says so, launches, keeps what is stored next, and removes the key when it can", async () => {
        expect(app.useNoticeStore.getState().notice.message).toMatch(/may still hold your backup key/);
        expect([await tripCount(), await app.rememberedKey()]).toEqual([0, null]);
        await app.setPreferences({ onboarded: true });
        await relaunch();
        expect([preferences().onboarded, isInKeychain(key)]).toEqual([true, true]);
        fakeStore.keychainFault = null;
        await relaunch();
        expect(isInKeychain(key)).toBe(false);
      });

      test("has a new key kept, which no launch removes", async () => {
        fakeStore.keychainFault = null;
        const next = await keepKey();
        await relaunch();
        expect([next === key, await app.rememberedKey()]).toEqual([false, next]);
      });
    });

    test("is wiped, and launches, though its keychain has never been readable", async () => {
      await globalThis.phoneKeyValues.clear();
      fakeStore.keychainFault = "read";
      await app.deleteMyData();
      await relaunch();
      expect(await tripCount()).toBe(0);
    });
  });

  describe("a locked backup on a new phone", () => {
    let key, bytes;
    beforeAll(async () => {
      await phoneWithTrips(system);
      key = await keepKey();
      const folder = driversFolder();
      bytes = folder.read((await backUp()).saved.fileName);
    });
    beforeEach(() => newPhone(system));

    test("asks until the key fits, with one trip to the picker, and that key becomes the phone's", async () => {
      expect(await importing(bytes)).toEqual({ task: "import", share: 0, keyQuestion: { problem: null } });
      fakeFiles.nextPick = null;
      expect((await typing("my password")).keyQuestion).toEqual({ problem: "notAKey" });
      expect((await typing(OTHER_KEY)).keyQuestion).toEqual({ problem: "wrongKey" });
      expect([await tripCount(), foundOnPhone([CAR_NAME]), isInKeychain(OTHER_KEY)]).toEqual([0, [], false]);
      expect(await typing(key.toUpperCase().replaceAll("-", ""))).toMatchObject({
        added: { trips: 2 },
        hasAdoptedKey: true,
      });
      expect([copies(), await app.keyToKeep(), await app.rememberedKey()]).toEqual([[], null, key]);
      expect((await importing(bytes)).added.alreadyHere).toBe(2);
    });

    test("leaves a key of the phone's own as it is", async () => {
      const own = await keepKey();
      expect((await importing(bytes)).keyQuestion).toEqual({ problem: null });
      expect(await typing(key)).toMatchObject({ added: { trips: 2 }, hasAdoptedKey: false });
      expect(await app.rememberedKey()).toBe(own);
    });

    test("opens with its key while the keychain cannot be read, and overwrites none", async () => {
      const own = await keepKey();
      fakeStore.keychainFault = "read";
      await importing(bytes);
      expect(await typing(key)).toMatchObject({ added: { trips: 2 }, hasAdoptedKey: null });
      expect(isInKeychain(own)).toBe(true);
    });

    test("can be cancelled at the question, which leaves nothing", async () => {
      await importing(bytes);
      expect(await outcomeOf(app.stopTransfer)).toEqual({ task: "import", stopped: true });
      expect([await tripCount(), copies()]).toEqual([0, []]);
    });

    test("stores neither a trip nor the key from a file that is cut short", async () => {
      await importing(bytes.subarray(0, -1));
      expect((await typing(key)).error.kind).toBe("damagedLock");
      expect([await tripCount(), isInKeychain(key), preferences().hasKeptKey]).toEqual([0, false, false]);
    });
  });
});
