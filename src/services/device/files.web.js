import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_START_MS = 60_000;

// A browser writes a download and reads a chosen file in place, so the app holds no copies.
export const removeSharedCopies = () => {};
export const removeLeftoverCopies = () => {};
export const emptyCache = () => {};

export const shareFile = async ({ name, mimeType }, fill) => {
  // Blobs live outside the page's memory, and the browser moves large ones to disk.
  const pieces = [];
  await fill((bytes) => pieces.push(new Blob([bytes])));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};

export const readChosenFiles = async (take, { multiple = true } = {}) => {
  const { canceled, assets } = await getDocumentAsync({ base64: false, multiple });
  if (canceled) return null;
  return take(
    assets.map(({ file, uri }) => {
      URL.revokeObjectURL(uri);
      const readBytes = async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
      return {
        name: file.name,
        savedMs: file.lastModified,
        open: (read) => read({ size: file.size, readBytes }),
      };
    }),
  );
};
