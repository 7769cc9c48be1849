import { loadAge } from "../../src/services/storage/locking/loadAge.js";
import { locked } from "../../src/services/storage/locking/locked.js";
import { makeKey, readKey } from "../../src/services/storage/locking/key.js";
import { unlocked } from "../../src/services/storage/locking/unlocked.js";
import { memoryFile } from "../lib/memoryFile.js";

const PIECE = Uint8Array.from({ length: 100_000 }, (_, place) => place % 251);
const PIECES_IN_MB = 10;

const bytesOf = async (fill) => {
  const pieces = [];
  await fill((piece) => pieces.push(piece));
  const bytes = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
};

const fillWith = (count) => async (write) => {
  for (let n = 0; n < count; n++) await write(PIECE);
};

const readAll = async (bytes, key) => {
  const file = await unlocked(memoryFile(bytes), key);
  return file.readBytes(0, file.size);
};

/** What `fill` writes, locked with a new key and opened again. */
export const throughLock = async (fill) => {
  const key = makeKey();
  return unlocked(memoryFile(await bytesOf(locked(key, fill))), key);
};

/** Locks a megabyte for another engine to open, and times that, its opening and the library's first loading. */
export const lockSample = async (report) => {
  const timed = async (what, work) => {
    const startMs = Date.now();
    const outcome = await work();
    report({ what, value: Date.now() - startMs, unit: "ms" });
    return outcome;
  };
  const key = makeKey();
  await timed("Loading the lock's library", loadAge);
  const bytes = await timed("Locking 1 MB", () => bytesOf(locked(key, fillWith(PIECES_IN_MB))));
  await timed("Unlocking 1 MB", () => readAll(bytes, key));
  return { key, bytes };
};

export const isSampleWhole = async ({ key, bytes }) => {
  const [found, expected] = [await readAll(bytes, key), await bytesOf(fillWith(PIECES_IN_MB))];
  return found.length === expected.length && found.every((byte, place) => byte === expected[place]);
};

/** How each mishap ends. */
export const playMishaps = async () => {
  const key = readKey("7KQ2M xw9fd–3hrtb\nPZ6NC ａ8uje");
  const bytes = await bytesOf(locked(key, fillWith(1)));
  const endOf = (promise) =>
    promise.then(
      () => "well",
      (error) => error.kind ?? error.message,
    );
  const fail = (message) => () => Promise.reject(new Error(message));
  return {
    key,
    wrongKey: await endOf(readAll(bytes, makeKey())),
    cutShort: await endOf(readAll(bytes.subarray(0, -1), key)),
    fullDisk: await endOf(locked(key, fillWith(PIECES_IN_MB))(fail("Full."))),
    stopped: await endOf(locked(key, (write) => fillWith(1)(write).then(fail("Stopped.")))(() => {})),
  };
};
