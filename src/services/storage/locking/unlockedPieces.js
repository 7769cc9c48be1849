import { damagedLock } from "./errors.js";
import { loadAge } from "./loadAge.js";

const PIECE_BYTES = 64 * 1024;

/**
 * A file as a stream that reads only `during(work)`. Streams read ahead, the file may be closed between two calls, and
 * on iOS a seek in a closed file raises a native exception. If `work` fails though every read went well, that is damage.
 */
const streamOf = (file) => {
  let [offset, isWanted] = [0, false];
  let resume, readFailure;
  const pull = async (controller) => {
    while (!isWanted) await new Promise((resolve) => (resume = resolve));
    try {
      const bytes = await file.readBytes(offset, PIECE_BYTES);
      offset += bytes.length;
      if (bytes.length) controller.enqueue(bytes);
      if (offset >= file.size || !bytes.length) controller.close();
    } catch (error) {
      controller.error((readFailure = error));
    }
  };
  const during = async (work) => {
    isWanted = true;
    resume?.();
    try {
      return await work();
    } catch {
      throw readFailure ?? damagedLock();
    } finally {
      isWanted = false;
    }
  };
  return { stream: new ReadableStream({ pull }), during };
};

/** One pass over what a locked file holds: its `size`, and `next()`, which gives each piece once that is proved. */
export const unlockedPieces = async (file, fileKey) => {
  const { Decrypter } = await loadAge();
  const decrypter = new Decrypter();
  decrypter.addIdentity({ unwrapFileKey: () => fileKey });
  const { stream, during } = streamOf(file);
  return during(async () => {
    const plain = await decrypter.decrypt(stream);
    const reader = plain.getReader();
    const read = async () => {
      const { done, value } = await reader.read();
      if (done) throw damagedLock();
      return value;
    };
    return { size: plain.size(file.size), next: () => during(read) };
  });
};
