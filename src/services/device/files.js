import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { systemClock } from "./clock.js";
import { cacheFolder, copyIn, removeIfPresent, writeInPieces } from "./localCopies.js";

const OUTGOING = "Exports";
const INCOMING = "DocumentPicker";
const RECEIVER_GRACE_MS = 10 * 60_000;

/** What takes back each shared file, by its name, from its first byte until the receiving app has had its time. */
const loans = new Map();

export const removeSharedCopies = () => [...loans.values()].forEach((takeBack) => takeBack());

/** What a kill in the middle of an export or import left behind. A launch that is tried again spares what is lent. */
export const removeLeftoverCopies = () =>
  (loans.size ? [INCOMING] : [OUTGOING, INCOMING]).map(cacheFolder).forEach(removeIfPresent);

export const emptyCache = () => {
  removeSharedCopies();
  removeLeftoverCopies();
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps a few things of its own here, such as iOS's Snapshots, and refuses to let them go.
    }
  }
};

const lend = (name) => {
  loans.get(name)?.();
  const file = new File(cacheFolder(OUTGOING), name);
  let cancelTimer;
  const takeBack = () => {
    if (!isLent()) return;
    cancelTimer?.();
    loans.delete(name);
    removeIfPresent(file);
  };
  const isLent = () => loans.get(name) === takeBack;
  const takeBackLater = () => {
    if (isLent()) cancelTimer = systemClock.setTimer(takeBack, RECEIVER_GRACE_MS);
  };
  loans.set(name, takeBack);
  return { file, isLent, takeBack, takeBackLater };
};

/**
 * Offers the file that `fill` writes on the share sheet, and answers as `fill` does. If shared copies are removed
 * meanwhile, it may hold what was just deleted, so `fill` is called again. No modal may be up: see `SheetModal`.
 */
export const shareFile = async (offer, fill) => {
  const { file, isLent, takeBack, takeBackLater } = lend(offer.name);
  try {
    const answer = await writeInPieces(file, fill);
    if (!isLent()) return shareFile(offer, fill);
    await shareAsync(file.uri, { mimeType: offer.mimeType });
    // Android answers when an app is chosen, before that app has read the file. iOS also answers when the driver backs
    // out of one app, with the sheet still open for another.
    takeBackLater();
    return answer;
  } catch (error) {
    takeBack();
    throw error;
  }
};

const readOpened = async (file, read) => {
  const handle = file.open(FileMode.ReadOnly);
  const readBytes = async (offset, length) => {
    handle.offset = offset;
    return handle.readBytes(length);
  };
  try {
    return await read({ size: handle.size, readBytes });
  } finally {
    handle.close();
  }
};

/** iOS hands over a copy in the temporary folder, never the driver's own file. It is moved to where a kill leaves none. */
const takeOver = (uri, copy) => {
  new File(uri).moveSync(copy, { overwrite: true });
  return (read) => readOpened(copy, read);
};

/** Android hands over the address of the driver's own file. Each is copied in its turn, so that only one takes room. */
const copyWhenOpened = (uri, copy) => async (read) => {
  try {
    await copyIn(new File(uri), copy);
    return await readOpened(copy, read);
  } finally {
    removeIfPresent(copy);
  }
};

/**
 * Lets the driver choose files, and gives `take` each one's `{ name, savedMs, open(read) }`. `read` is given
 * `{ size, readBytes(offset, length) }`. Null if none is chosen.
 */
export const readChosenFiles = async (take, { multiple = true } = {}) => {
  // The library would copy every file on the main thread, and on iOS leave the system's copy behind.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false, multiple });
  if (canceled) return null;
  const openerOf = Platform.OS === "ios" ? takeOver : copyWhenOpened;
  try {
    cacheFolder(INCOMING).create({ idempotent: true });
    return await take(
      assets.map(({ uri, name, lastModified }, index) => ({
        name,
        savedMs: lastModified || Date.now(),
        open: openerOf(uri, new File(cacheFolder(INCOMING), String(index))),
      })),
    );
  } finally {
    removeIfPresent(cacheFolder(INCOMING));
  }
};
