import { damagedLock, openHeader } from "./header.js";
import { loadAge } from "./loadAge.js";

const PIECE_BYTES = 64 * 1024;

/** Gives `{ size, next() }`. `next` gives the file's next proved piece, or null after the last. */
const startUnlocking = async (file, fileKey) => {
  const { Decrypter } = await loadAge();
  let offset = 0;
  let readFailure;
  const explain = () => {
    throw readFailure ?? damagedLock();
  };
  const source = new ReadableStream({
    pull: async (controller) => {
      try {
        const bytes = await file.readBytes(offset, PIECE_BYTES);
        offset += bytes.length;
        controller.enqueue(bytes);
        if (offset >= file.size || bytes.length === 0) controller.close();
      } catch (error) {
        controller.error((readFailure = error));
      }
    },
  });
  const decrypter = new Decrypter();
  decrypter.addIdentity({ unwrapFileKey: () => fileKey });
  try {
    const plain = await decrypter.decrypt(source);
    const reader = plain.getReader();
    return {
      size: plain.size(file.size),
      next: () => reader.read().then(({ value }) => value ?? null, explain),
    };
  } catch {
    return explain();
  }
};

/**
 * What a locked file holds, as a `{ size, readBytes(offset, length) }` file that is unlocked in memory as it is read.
 * Reading on is cheap, and going back starts again. A wrong key rejects at once, with the kind `wrongKey`. Damage is
 * found by the read that meets it, so the file is proved only once it has been read to its end.
 */
export const unlocked = async (file, key) => {
  const fileKey = await openHeader(file, key);
  let pass = await startUnlocking(file, fileKey);
  const { size } = pass;
  let piece = await pass.next();
  let pieceStart = 0;

  const readBytes = async (offset, length) => {
    if (offset < pieceStart) {
      pass = await startUnlocking(file, fileKey);
      [piece, pieceStart] = [await pass.next(), 0];
    }
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (let filled = 0; filled < bytes.length;) {
      while (offset + filled >= pieceStart + piece.length) {
        const next = await pass.next();
        if (!next) throw damagedLock();
        [piece, pieceStart] = [next, pieceStart + piece.length];
      }
      const from = offset + filled - pieceStart;
      const part = piece.subarray(from, from + bytes.length - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
    return bytes;
  };
  return { size, readBytes };
};
