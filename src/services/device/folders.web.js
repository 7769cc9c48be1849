import { blobOf, readBlob } from "./blobs.web.js";

const PIECE_BYTES = 2 ** 20;

/** A page cannot read a download back, and only Chromium's browsers lend it a folder. */
export const canPickFolders = "showDirectoryPicker" in window;

/** The folder that was picked last, until the page is closed. */
let picked = null;

export const removeDrafts = async () => {};

export const writeDraft = async (_name, fill) => {
  const { blob, answer } = await blobOf(fill);
  return { draft: blob, answer };
};

const pieceOf = (blob, offset) => readBlob(blob, offset, PIECE_BYTES);

const readsBackAs = async (handle, draft, onProgress) => {
  const file = await handle.getFile();
  if (file.size !== draft.size) return false;
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    await onProgress(offset / file.size);
    const [written, read] = [await pieceOf(draft, offset), await pieceOf(file, offset)];
    if (written.some((byte, index) => byte !== read[index])) return false;
  }
  await onProgress(1);
  return true;
};

const nullIf = (name) => (error) => {
  if (error.name === name) return null;
  throw error;
};

const remove = (directory, name) => directory.removeEntry(name).catch(nullIf("NotFoundError"));

const add = async (directory, name, draft) => {
  const handle = await directory.getFileHandle(name, { create: true });
  // The file stays empty until the last byte has arrived.
  await draft.stream().pipeTo(await handle.createWritable());
  return {
    isAsDrafted: (onProgress) => readsBackAs(handle, draft, onProgress),
    remove: () => remove(directory, name),
  };
};

const asFolder = (directory) => ({
  address: directory.name,
  name: directory.name,
  add: (...file) => add(directory, ...file),
  removeUnfinished: (name) => remove(directory, name),
});

const isInReach = async (directory) =>
  (await directory.queryPermission({ mode: "readwrite" })) === "granted" &&
  Boolean(await directory.keys().next().catch(nullIf("NotFoundError")));

export const findFolder = async (address) =>
  picked?.name === address && (await isInReach(picked)) ? asFolder(picked) : null;

export const pickFolder = () =>
  showDirectoryPicker({ id: "backups", mode: "readwrite" }).then(
    (directory) => asFolder((picked = directory)),
    nullIf("AbortError"),
  );
