// The driver's own folders, outside the app's, and how each system lets expo-file-system reach them.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { phone } from "./fakePhone/phone.js";

// Kept on the global object, to outlive a relaunch as the real ones do.
const folders = (globalThis.fakeFolders ??= []);

const isIos = () => Platform.OS === "ios";

const treeOf = ({ name, isCloud }) =>
  isCloud
    ? `content://org.cloud.documents/tree/${folders.length}`
    : `content://com.android.externalstorage.documents/tree/${encodeURIComponent(`${folders.length}:${name}`)}`;

/**
 * `fault` is "full" (after half a file), "refuses", "hangs", "corrupts" (one bit) or "truncates" (without a word). A cloud drive
 * on Android gives its files through a pipe. No address on Android tells a file's name.
 */
export const addFolder = ({ name = "Backups", isCloud = false } = {}) => {
  const root = path.join(fs.mkdtempSync(path.join(process.env.TEST_SCRATCH, "drivers-")), name);
  fs.mkdirSync(root);
  const documents = [];
  let grantedAtLaunch = null;
  const folder = {
    uri: `${isIos() ? pathToFileURL(root).href : treeOf({ name, isCloud })}/`,
    root,
    isCloud,
    fault: null,
    names: () => fs.readdirSync(root).sort(),
    read: (file) => fs.readFileSync(path.join(root, file)),
    write: (file, content) => fs.writeFileSync(path.join(root, file), content),
    remove: () => fs.rmSync(root, { recursive: true }),
    grant: () => (grantedAtLaunch = phone.launches),
    revoke: () => (grantedAtLaunch = null),
    // Android's picker takes a permission that persists. iOS's starts an access that ends with the process.
    isGranted: () => (isIos() ? grantedAtLaunch === phone.launches : grantedAtLaunch !== null),
    uriOf: (file) =>
      isIos()
        ? pathToFileURL(path.join(root, file)).href
        : `${folder.uri}document/${documents.push(file) - 1}`,
    pathOf: (uri) => {
      if (isIos()) return fileURLToPath(uri);
      const [, id] = uri.match(/\/document\/(\d+)$/) ?? [];
      return id ? path.join(root, documents[id]) : root;
    },
  };
  folders.push(folder);
  return folder;
};

export const folderAt = (uri) => folders.find((folder) => uri.startsWith(folder.uri));
