import { getDocumentAsync } from "expo-document-picker";
import { blobOf, readBlob } from "./blobs.web.js";

const DOWNLOAD_START_MS = 60_000;

// A browser writes a download and reads a chosen file in place, so the app holds no copies.
export const removeSharedCopies = () => {};
export const removeLeftoverCopies = () => {};
export const emptyCache = () => {};

export const shareFile = async ({ name, mimeType }, fill) => {
  const { blob, answer } = await blobOf(fill, mimeType);
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return answer;
};

export const readChosenFiles = async (take, { multiple = true } = {}) => {
  const { canceled, assets } = await getDocumentAsync({ base64: false, multiple });
  if (canceled) return null;
  return take(
    assets.map(({ file, uri }) => {
      URL.revokeObjectURL(uri);
      const readBytes = (offset, length) => readBlob(file, offset, length);
      return {
        name: file.name,
        savedMs: file.lastModified,
        open: (read) => read({ size: file.size, readBytes }),
      };
    }),
  );
};
