import { format as formatTime } from "date-fns/format";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { isTransferring } from "../../stores/transferStore.js";
import { errorOfKind, isStorageFull, kindOfError } from "../../utils/errors.js";
import { parseJson } from "../../utils/json.js";
import { canPickFolders, findFolder, pickFolder, removeDrafts, writeDraft } from "../device/folders.js";
import { newId } from "../device/ids.js";
import { keyValues } from "../device/keyValues.js";
import { prepareExport } from "./exportFile.js";
import { log } from "./log.js";
import { storage } from "./storage.js";
import { exportEverything, runTransfer } from "./transfer.js";

export const canSaveBackups = canPickFolders;

/**
 * `{ address, name }` of a file while it is being put into the driver's folder. It is cleared before the file is read
 * back, so that no kill or failed write can leave a proved backup noted for removal.
 */
const UNFINISHED_KEY = "backupUnfinished";
const WRITING_SHARE = 0.9;

const FOLDER_WORDS = {
  folderFull: "There is no room for the backup. Free some space, or try again and choose another folder.",
  folderRefused:
    "The folder did not take the backup. It may be full, or out of reach. Try again, and choose a folder.",
  readBackWrong: "The file in the folder was not as it was written. Try again, and choose another folder.",
};
const folderError = (kind) => errorOfKind(kind, FOLDER_WORDS[kind]);

/** With a random part, since whatever has this name is removed if the backup fails. */
const newStamp = () => `${formatTime(Date.now(), "yyyy-MM-dd-HHmm")}-${newId().slice(0, 6)}`;

const chosenFolder = () => usePreferenceStore.getState().backupFolder;

const reachFolder = async (inOtherFolder) => {
  const address = chosenFolder()?.address;
  return (address && !inOtherFolder && (await findFolder(address))) || pickFolder(address);
};

const logLeftover = (error) => log.error("An unfinished backup could not be removed", error);

/** What cannot be removed for now is noted again. A folder that never answers is thus asked only once. */
const removeUnfinished = async () => {
  const note = await keyValues.getItem(UNFINISHED_KEY);
  if (!note) return;
  await keyValues.removeItem(UNFINISHED_KEY);
  const { address, name } = parseJson(note);
  const folder = await findFolder(address);
  const isRemoved = await folder?.removeUnfinished(name).then(() => true, logLeftover);
  if (!isRemoved) await keyValues.setItem(UNFINISHED_KEY, note);
};

/** At launch, removes what a kill left, without waiting for the driver's folder. */
export const removeUnfinishedBackup = () => {
  // Android can open the screens anew while a backup is still running.
  if (isTransferring()) return;
  Promise.all([removeDrafts(), removeUnfinished()]).catch(logLeftover);
};

const blameFolder = (error) => {
  if (["stopped", "outdated"].includes(error.kind)) throw error;
  log.error("A folder did not take a backup", error);
  throw folderError(isStorageFull(error) ? "folderFull" : "folderRefused");
};

const addProved = async (folder, name, draft, onProgress) => {
  await keyValues.setItem(UNFINISHED_KEY, JSON.stringify({ address: folder.address, name }));
  const added = await folder.add(name, draft).catch(async (error) => {
    await removeUnfinished().catch(logLeftover);
    blameFolder(error);
  });
  try {
    await keyValues.removeItem(UNFINISHED_KEY);
    if (!(await added.isAsDrafted(onProgress).catch(blameFolder))) throw folderError("readBackWrong");
  } catch (error) {
    await added.remove().catch(logLeftover);
    throw error;
  }
};

const writeOnce = async (folder, file, onProgress) => {
  const name = file.nameFor(newStamp());
  try {
    const fill = file.fillWith((share) => onProgress(share * WRITING_SHARE));
    const { draft, answer } = await writeDraft(name, fill);
    await onProgress(WRITING_SHARE);
    await addProved(folder, name, draft, (share) => onProgress(WRITING_SHARE + share * (1 - WRITING_SHARE)));
    return { name, answer };
  } finally {
    await removeDrafts().catch(logLeftover);
  }
};

/** A file that may hold what has been deleted since it was begun is begun again. */
const writeUpToDate = async (folder, file, onProgress) => {
  let isOutdated = false;
  const unsubscribe = storage.connection.subscribe(({ isErasure }) => (isOutdated ||= isErasure));
  try {
    return await writeOnce(folder, file, async (share) => {
      await onProgress(share);
      if (isOutdated) throw errorOfKind("outdated", "Something was deleted meanwhile.");
    }).finally(unsubscribe);
  } catch (error) {
    if (kindOfError(error) !== "outdated") throw error;
    return writeUpToDate(folder, file, onProgress);
  }
};

/** So that the next tap asks for a folder. */
const forgetIfAtFault = async (folder, error) => {
  if (kindOfError(error) in FOLDER_WORDS && chosenFolder()?.address === folder.address)
    await setPreferences({ backupFolder: null });
  throw error;
};

/**
 * Writes a new file to the driver's folder, and counts it once it has been read back. It asks for a folder if the last
 * one is out of reach, so no modal may be up.
 */
export const saveBackup = ({ inOtherFolder = false, ...choices } = {}) =>
  runTransfer("backup", async (onProgress) => {
    const file = await prepareExport(choices);
    const folder = await reachFolder(inOtherFolder);
    if (!folder) return {};
    await removeUnfinished().catch(logLeftover);
    const begunMs = Date.now();
    const { name, answer } = await writeUpToDate(folder, file, onProgress).catch((error) =>
      forgetIfAtFault(folder, error),
    );
    const backupFolder = { address: folder.address, name: folder.name };
    await setPreferences({ lastBackupAt: Date.now(), backupFolder });
    // A database that is full or will not open takes nothing from the file that was made.
    await storage.privacy.markExported(answer.tripIds, begunMs).catch(() => {});
    return { saved: file.outcomeOf(answer, name) };
  });

/** A browser that lends no folder gets a download, which cannot be read back. */
export const saveOrShare = canSaveBackups ? saveBackup : exportEverything;
