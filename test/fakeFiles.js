// The native side of expo-file-system, expo-sharing and expo-document-picker, on real files in the fake
// phone's folder, so that the libraries' own JavaScript runs in tests. It refuses what their native code refuses.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import { addFolder, folderAt } from "./fakeFolders.js";
import { fakeModals } from "./fakeModal.js";
import "./nativeSqlite.js";

const inPhone = (name) => {
  const folder = path.join(globalThis.phoneFolder, name);
  fs.mkdirSync(folder, { recursive: true });
  return folder;
};
const uriOf = (file) => pathToFileURL(file).href;

/**
 * `shared` lists what the share sheet was given. Its `text` or `bytes` are read when asked for, as the receiving app may do
 * after the sheet has answered.
 *
 * `nextPick` is the content that the driver will choose, or a list of `[name, content, { isPiped }]`. A cloud drive can
 * give a file through a pipe. `documents` are the driver's own files on Android, by their addresses.
 *
 * `nextFolder` is the folder that the driver will pick, and `folderPicks` counts the times that they were asked.
 * `roomBytes` can still be written to the cache. `during(step)` is awaited half way through a "move" and before a "copy".
 */
export const fakeFiles = (globalThis.fakeFiles ??= { shared: [], nextPick: null, documents: new Map() });

export const resetFakeFolders = () =>
  Object.assign(fakeFiles, { nextFolder: null, folderPicks: 0, roomBytes: Infinity, during: () => {} });
if (!fakeFiles.during) resetFakeFolders();

/** A new folder, which the driver will pick when asked. */
export const driversFolder = (traits) => (fakeFiles.nextFolder = addFolder(traits));

const refusal = (code, message) => Object.assign(new Error(message), { code });

const noRoom = () =>
  Platform.OS === "ios"
    ? refusal("ERR_UNEXPECTED", "The file couldn’t be saved because there isn’t enough space.")
    : refusal("ERR_UNEXPECTED", "java.io.IOException: write failed: ENOSPC (No space left on device)");

/** iOS shows these from the modal that is up, and dismisses them in its place when that modal closes. */
const requireNoModal = (what) => {
  if (Platform.OS === "ios" && fakeModals.up) throw new Error(`${what} was opened over a modal.`);
};

/** Every file that the app has on the fake phone, by its path within it. */
export const phoneFileNames = () =>
  fs
    .readdirSync(globalThis.phoneFolder, { recursive: true })
    .filter((name) => fs.statSync(path.join(globalThis.phoneFolder, name)).isFile());

/** Those of `traces`, each text or bytes, that any of the files holds. */
export const foundOnPhone = (traces) => {
  const contents = phoneFileNames().map((name) => fs.readFileSync(path.join(globalThis.phoneFolder, name)));
  return traces.filter((trace) => contents.some((bytes) => bytes.includes(trace)));
};

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  get folder() {
    return folderAt(this.uri);
  }
  get path() {
    if (this.folder?.isGranted() === false) throw refusal("ERR_UNEXPECTED", `No access to ${this.uri}`);
    return this.folder?.pathOf(this.uri) ?? fileURLToPath(this.uri);
  }
  get exists() {
    // On iOS the library checks no access outside the app, and only asks the system whether the path is there.
    const isTold = Platform.OS === "ios" || this.folder?.isGranted();
    if (this.folder) return isTold && fs.existsSync(this.folder.pathOf(this.uri));
    return fakeFiles.documents.has(this.uri) || (this.uri.startsWith("file:") && fs.existsSync(this.path));
  }
  validatePath() {}
  delete() {
    if (!fakeFiles.documents.delete(this.uri)) fs.rmSync(this.path, { recursive: true });
  }
}

const asStored = (bytes, fault) => {
  if (fault === "truncates") return bytes.subarray(0, -1);
  return fault === "corrupts" ? bytes.map((byte, at) => byte ^ Number(at === bytes.length >> 1)) : bytes;
};

class FileSystemFile extends Entry {
  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
  }
  textSync() {
    return fs.readFileSync(this.path, "utf8");
  }
  write(text) {
    fs.writeFileSync(this.path, text);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  get document() {
    const isPiped = Platform.OS === "android" && this.folder?.isCloud;
    return fakeFiles.documents.get(this.uri) ?? { content: fs.readFileSync(this.path), isPiped };
  }
  async bytes() {
    return new Uint8Array(Buffer.from(this.document.content));
  }
  info() {
    return { md5: createHash("md5").update(this.document.content).digest("hex") };
  }
  // Android copies as many bytes as the descriptor's size, which for a pipe is 0.
  async copy(target) {
    await fakeFiles.during("copy");
    const { content, isPiped } = this.document;
    fs.writeFileSync(target.path, isPiped ? "" : content);
  }
  // To another volume, a move is a copy that can be cut off, and then a removal.
  async move({ folder, path: root }, { overwrite } = {}) {
    const [name, bytes] = [path.basename(this.path), fs.readFileSync(this.path)];
    if (folder.fault === "hangs") await new Promise(() => {});
    if (folder.fault === "refuses") throw refusal("ERR_UNEXPECTED", `Failed to create file: ${name}`);
    if (!overwrite && fs.existsSync(path.join(root, name)))
      throw refusal("ERR_DESTINATION_ALREADY_EXISTS", "Destination already exists");
    folder.write(name, bytes.subarray(0, bytes.length >> 1));
    if (bytes.length) await fakeFiles.during("move");
    if (bytes.length && folder.fault === "full") throw noRoom();
    folder.write(name, asStored(bytes, folder.fault));
    this.delete();
    this.uri = folder.uriOf(name);
  }
  rename(name) {
    if (this.uri.startsWith("content:")) throw new Error("This method cannot be used with content URIs");
    this.moveSync({ path: path.join(path.dirname(this.path), name) });
  }
  moveSync({ path: target }) {
    fs.renameSync(this.path, target);
    this.uri = uriOf(target);
  }
  open(mode) {
    // Nothing holds the descriptor behind such a handle, so the next garbage collection closes it.
    if (this.uri.startsWith("content:")) throw new Error("Bad file descriptor");
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : fs.constants.O_WRONLY);
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => {
        if ((fakeFiles.roomBytes -= bytes.length) < 0) throw noRoom();
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(path.join(this.path, entry.name)) }));
  }
}

export const nativeFileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(globalThis.phoneFolder)}/`,
  cacheDirectory: `${uriOf(inPhone("cache"))}/`,
  pickDirectoryAsync: async (initialUri) => {
    requireNoModal("The folder picker");
    // As when the activity is destroyed behind the picker.
    if (initialUri && Platform.OS === "android") throw new Error("java.io.NotSerializableException");
    fakeFiles.folderPicks++;
    const code = Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED";
    if (!fakeFiles.nextFolder) throw refusal(code, "Cancelled by the user");
    fakeFiles.nextFolder.grant();
    return { uri: fakeFiles.nextFolder.uri };
  },
};

export const nativeSharing = {
  shareAsync: async (uri, { mimeType }) => {
    requireNoModal("The share sheet");
    const file = fileURLToPath(uri);
    fakeFiles.shared.push({
      name: path.basename(file),
      mimeType,
      get bytes() {
        return fs.readFileSync(file);
      },
      get text() {
        return fs.readFileSync(file, "utf8");
      },
    });
  },
};

export const nativePicker = {
  getDocumentAsync: async ({ copyToCacheDirectory, multiple }) => {
    requireNoModal("The picker");
    const { nextPick, documents } = fakeFiles;
    if (nextPick === null) return { canceled: true, assets: null };
    if (copyToCacheDirectory && Platform.OS === "android") throw new Error("The app is not responding.");
    const chosen = Array.isArray(nextPick) ? nextPick : [["chosen file", nextPick]];
    const assets = chosen.slice(0, multiple ? undefined : 1).map(([name, content, traits]) => {
      const asset = {
        name,
        size: traits?.isPiped ? null : Buffer.byteLength(content),
        lastModified: Date.now(),
      };
      const copyInto = (folder) => {
        const file = path.join(inPhone(folder), name);
        fs.writeFileSync(file, content);
        return uriOf(file);
      };
      if (Platform.OS === "ios") {
        const inInbox = copyInto("tmp/Inbox");
        return { ...asset, uri: copyToCacheDirectory ? copyInto("cache/DocumentPicker") : inInbox };
      }
      const uri = `content://documents/document/${documents.size}`;
      documents.set(uri, { content, ...traits });
      return { ...asset, uri };
    });
    return { canceled: false, assets };
  },
};
