// The native side of expo-file-system, expo-sharing and expo-document-picker, on real files in the fake
// phone's folder, so that the libraries' own JavaScript runs in tests. It refuses what their native code refuses.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { Platform } from "react-native";
import "./nativeSqlite.js";

const inPhone = (name) => {
  const folder = path.join(globalThis.phoneFolder, name);
  fs.mkdirSync(folder, { recursive: true });
  return folder;
};
const uriOf = (file) => pathToFileURL(file).href;

/** `shared` lists what the share sheet was given. `nextPick` is the content that the driver will choose, or a list of `[name, content]`. */
export const fakeFiles = (globalThis.fakeFiles ??= { shared: [], nextPick: null });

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
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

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
  moveSync(folder) {
    const target = path.join(folder.path, path.basename(this.path));
    fs.renameSync(this.path, target);
    this.uri = uriOf(target);
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === "r" ? "r" : fs.constants.O_WRONLY);
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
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
};

export const nativeSharing = {
  shareAsync: async (uri, { mimeType }) => {
    const file = fileURLToPath(uri);
    fakeFiles.shared.push({ name: path.basename(file), mimeType, text: fs.readFileSync(file, "utf8") });
  },
};

export const nativePicker = {
  getDocumentAsync: async ({ copyToCacheDirectory, multiple }) => {
    const { nextPick } = fakeFiles;
    if (nextPick === null) return { canceled: true, assets: null };
    const chosen = Array.isArray(nextPick) ? nextPick : [["chosen file", nextPick]];
    const assets = chosen.slice(0, multiple ? undefined : 1).map(([name, content]) => {
      const copyInto = (folder) => {
        const file = path.join(inPhone(folder), name);
        fs.writeFileSync(file, content);
        return uriOf(file);
      };
      const original = Platform.OS === "ios" ? copyInto("tmp/Inbox") : "content://documents/1";
      return {
        name,
        lastModified: Date.now(),
        uri: copyToCacheDirectory ? copyInto("cache/DocumentPicker") : original,
      };
    });
    return { canceled: false, assets };
  },
};
