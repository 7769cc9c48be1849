import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { cacheFolder, copyIn, removeIfPresent, writeInPieces } from "./localCopies.js";

/**
 * @typedef {object} Folder One of the driver's own. Each file's name must be new to it.
 * @property {string} address For `findFolder`.
 * @property {string | null} name
 * @property {(name: string, draft: object) => Promise<AddedFile>} add
 * @property {(name: string) => Promise<void>} removeUnfinished Whatever an `add` that did not end has left.
 *
 * @typedef {object} AddedFile
 * @property {(onProgress: (share: number) => Promise) => Promise<boolean>} isAsDrafted Reads it back. `onProgress` stops
 *   it by throwing.
 * @property {() => Promise<void>} remove
 */

const DRAFTS = "Backup";
/** iOS's and Android's. Each is made from the name of a native class, which a minified Android build would change. */
const CANCELLED = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"];
/** Only these of Android's addresses hold a path, as in `…/tree/primary%3ADocuments%2FCar`. */
const ANDROID_STORAGE = "content://com.android.externalstorage.documents/";

export const canPickFolders = true;

/** expo-file-system cannot rename a file in a folder of Android's, so there it has its final name from the start. */
const unfinishedName = (name) => (Platform.OS === "ios" ? `${name}.part` : name);

export const removeDrafts = async () => removeIfPresent(cacheFolder(DRAFTS));

/** Gives `{ draft, answer }`: the file in the app's cache, where it stays until `removeDrafts`, and what `fill` answered. */
export const writeDraft = async (name, fill) => {
  const draft = new File(cacheFolder(DRAFTS), unfinishedName(name));
  return { draft, answer: await writeInPieces(draft, fill) };
};

/** `md5` alone gives null for any two files that cannot be read, where this throws. */
const digestOf = (file) => file.info({ md5: true }).md5;

// A move into the folder is the one way of writing that both systems allow, that runs off the main thread, and that
// tells where the file went.
const add = async (directory, name, file) => {
  const written = digestOf(file);
  await file.move(directory);
  if (unfinishedName(name) !== name) file.rename(name);
  const isAsDrafted = async (onProgress) => {
    await onProgress(0.5);
    const copy = new File(cacheFolder(DRAFTS), "read back");
    await copyIn(file, copy);
    await onProgress(1);
    return digestOf(copy) === written;
  };
  return { isAsDrafted, remove: async () => file.delete() };
};

// A cloud drive's addresses on Android do not tell a file's name, and only an overwriting move looks one up by it.
const removeUnfinished = async (directory, name) => {
  const empty = new File(Paths.cache, unfinishedName(name));
  empty.create({ overwrite: true });
  await empty.move(directory, { overwrite: true }).finally(() => empty.delete());
};

const nameOf = ({ uri, name }) => {
  if (Platform.OS === "ios") return name;
  return (uri.startsWith(ANDROID_STORAGE) && name.split(":").at(-1)) || null;
};

const asFolder = (directory) => ({
  address: directory.uri,
  name: nameOf(directory),
  add: (...file) => add(directory, ...file),
  removeUnfinished: (name) => removeUnfinished(directory, name),
});

/** On iOS `exists` only asks whether the path is there, which the system may tell of a folder that the app cannot open. */
const isInReach = async (directory) => directory.exists && (Platform.OS !== "ios" || directory.list());

/**
 * Null if it is gone or out of reach. Android keeps the app's access to a picked folder, and iOS only until the app ends.
 * @returns {Promise<Folder | null>}
 */
export const findFolder = async (address) => {
  const directory = new Directory(address);
  return (await isInReach(directory).catch(() => false)) ? asFolder(directory) : null;
};

/**
 * Null if the driver picks none. No modal may be up: see `SheetModal`. Android is given no folder to start in, since
 * the library serialises it if the app's activity is destroyed behind the picker, and a `Uri` cannot be serialised.
 * @returns {Promise<Folder | null>}
 */
export const pickFolder = (startAddress) =>
  Directory.pickDirectoryAsync(Platform.OS === "ios" ? startAddress : undefined).then(asFolder, (error) => {
    if (CANCELLED.includes(error.code)) return null;
    throw error;
  });
