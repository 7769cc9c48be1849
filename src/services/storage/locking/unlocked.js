import { openHeader } from "./header.js";
import { unlockedPieces } from "./unlockedPieces.js";

/**
 * What a locked file holds, as a `{ size, readBytes(offset, length) }` file that is unlocked in memory, one read at a
 * time. Reading on is cheap, and going back starts again. A wrong key rejects at once, with the kind `wrongKey`. Damage
 * is found by the read that meets it, so the file is proved only once it has been read to its end.
 */
export const unlocked = async (file, key) => {
  const fileKey = await openHeader(file, key);
  const begin = async () => {
    const { size, next } = await unlockedPieces(file, fileKey);
    return { size, next, piece: await next(), start: 0 };
  };
  let pass = await begin();

  const bytesFrom = async (offset) => {
    if (offset < pass.start) pass = await begin();
    while (offset >= pass.start + pass.piece.length)
      pass = { ...pass, piece: await pass.next(), start: pass.start + pass.piece.length };
    return pass.piece.subarray(offset - pass.start);
  };

  const { size } = pass;
  const readBytes = async (offset, length) => {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
    for (let filled = 0; filled < bytes.length;) {
      const part = (await bytesFrom(offset + filled)).subarray(0, bytes.length - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
    return bytes;
  };
  return { size, readBytes };
};
