import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { systemClock } from "./clock.js";

const OUTGOING = "Exports";
/** Android's picker puts its copy here. */
const INCOMING = "DocumentPicker";
const RECEIVER_GRACE_MS = 10 * 60_000;

const cacheFolder = (name) => new Directory(Paths.cache, name);

const removeIfPresent = (entry) => entry.exists && entry.delete();

/** Exports that another app may still be reading, each with what cancels its timer. */
const lent = new Map();

const takeBack = (file) => {
  lent.get(file)?.();
  lent.delete(file);
  removeIfPresent(file);
};

export const removeSharedCopies = () => [...lent.keys()].forEach(takeBack);

/** What a kill in the middle of an export or import left behind. */
export const removeLeftoverCopies = () => {
  removeSharedCopies();
  [OUTGOING, INCOMING].map(cacheFolder).forEach(removeIfPresent);
};

export const emptyCache = () => {
  removeLeftoverCopies();
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps a few things of its own here, such as iOS's Snapshots, and refuses to let them go.
    }
  }
};

/** Offers a file on the share sheet, once `fill(write)` has written its text piece by piece. */
export const shareFile = async ({ name, mimeType }, fill) => {
  removeSharedCopies();
  const file = new File(cacheFolder(OUTGOING), name);
  try {
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    const encoder = new TextEncoder();
    await fill((text) => handle.writeBytes(encoder.encode(text))).finally(() => handle.close());
    await shareAsync(file.uri, { mimeType });
    // Android answers when an app is chosen, which can be before that app has read the file.
    if (Platform.OS === "android")
      lent.set(
        file,
        systemClock.setTimer(() => takeBack(file), RECEIVER_GRACE_MS),
      );
  } finally {
    if (!lent.has(file)) removeIfPresent(file);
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

/**
 * Lets the driver choose files, and gives `take` each one's `{ name, savedMs, open(read) }`. `read` is given
 * `{ size, readBytes(offset, length) }`. Null if none is chosen.
 */
export const readChosenFiles = async (take, { multiple = true } = {}) => {
  // iOS always hands over a copy, in the temporary folder. A second one in the cache would leave the first behind.
  const isCopy = Platform.OS === "ios";
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: !isCopy, multiple });
  if (canceled) return null;
  const files = assets.map(({ uri }) => new File(uri));
  try {
    if (isCopy) {
      cacheFolder(INCOMING).create({ idempotent: true });
      for (const file of files) file.moveSync(cacheFolder(INCOMING), { overwrite: true });
    }
    return await take(
      assets.map(({ name, lastModified }, i) => ({
        name,
        savedMs: lastModified || Date.now(),
        open: (read) => readOpened(files[i], read),
      })),
    );
  } finally {
    files.forEach(removeIfPresent);
  }
};
