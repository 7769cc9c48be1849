import { announce } from "../../stores/noticeStore.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { errorOfKind, kindOfError } from "../../utils/errors.js";
import { keychain } from "../device/keychain.js";
import { keyValues } from "../device/keyValues.js";
import { makeKey, readKey } from "../storage/locking/key.js";
import { unlocked } from "../storage/locking/unlocked.js";

const ENTRY = "backupKey";
/** Present while the keychain may hold a key that was to be deleted. That key is never used or shown again. */
const LEFT_KEY = "backupKeyLeft";
const WAS_LEFT = "The phone's keychain may still hold your backup key. Each launch tries to remove it.";

/** Shown and not yet confirmed. It stays the same, since the driver may have written it down already. */
let offered = null;

// The system's own error is dropped, so that nothing it quotes can reach a screen or the log.
const fail = () => {
  throw errorOfKind("keychain", "The phone's keychain could not be used. Restart the phone, then try again.");
};

const readEntry = () => keychain.getItem(ENTRY).catch(fail);

/** The phone's key, or null. A failed read is an error, never a phone without a key. */
export const rememberedKey = async () => ((await keyValues.getItem(LEFT_KEY)) ? null : readEntry());

/** A key that iOS has kept over a reinstall is not known to be in this driver's hands. */
const keptKey = async () => (usePreferenceStore.getState().hasKeptKey ? rememberedKey() : null);

const keep = async (key) => {
  await keychain.setItem(ENTRY, key).catch(fail);
  if ((await readEntry()) !== key) fail();
  await keyValues.removeItem(LEFT_KEY);
  offered = null;
  await setPreferences({ hasKeptKey: true });
};

/** The key that the driver has yet to keep before anything can be locked, or null. */
export const keyToKeep = async () => {
  if (await keptKey()) return null;
  const remembered = await rememberedKey();
  return (offered = remembered ?? offered ?? makeKey());
};

/** Whether `typed` is the key of `keyToKeep`. If so, it is the phone's key from here on. */
export const confirmKey = async (typed) => {
  if (!offered || readKey(typed) !== offered) return false;
  await keep(offered);
  return true;
};

export const keyToLockWith = async () => {
  const key = await keptKey();
  if (!key) throw errorOfKind("noKey", "This phone has no key to lock the file with yet.");
  return key;
};

const openWith = (file, key) =>
  unlocked(file, key).catch((error) => {
    if (kindOfError(error) === "wrongKey") return null;
    throw error;
  });

/** Gives `{ file, typedKey }`. The phone's own key is tried first, then each that `askKey(problem)` answers. */
export const unlock = async (lockedFile, askKey) => {
  const own = await rememberedKey().catch(() => null);
  let [file, typedKey, problem] = [own && (await openWith(lockedFile, own)), null, null];
  while (!file) {
    typedKey = readKey(await askKey(problem));
    file = typedKey && (await openWith(lockedFile, typedKey));
    problem = typedKey ? "wrongKey" : "notAKey";
  }
  return { file, typedKey };
};

/**
 * A phone with no key takes one that the driver has typed, so that one key opens all of their backups. Gives whether
 * `key` is then the phone's.
 */
export const adoptKey = async (key) => {
  if (((await rememberedKey()) ?? key) !== key) return false;
  await keep(key);
  return true;
};

/** Gives whether the entry is known to be gone. */
const removeEntry = () =>
  keychain
    .removeItem(ENTRY)
    .then(readEntry)
    .then(
      (left) => !left,
      () => false,
    );

/** A keychain that keeps failing must not hold up a wipe, which would run again at each launch. */
export const forgetKey = async () => {
  offered = null;
  if (await removeEntry()) return;
  await keyValues.setItem(LEFT_KEY, "yes");
  announce(WAS_LEFT, "danger");
};

export const removeLeftKey = async () => {
  if ((await keyValues.getItem(LEFT_KEY)) && (await removeEntry())) await keyValues.removeItem(LEFT_KEY);
};
