import { WORK_FACTOR } from "./header.js";
import { loadAge } from "./loadAge.js";

/**
 * Locks a file as it is written, in the age format. `fill` waits for `write`, so only a few pieces are ever held. If
 * either fails, that is the error, nothing is written afterwards, and the file lacks the end that would prove it.
 *
 * @template T
 * @param {import("../../../utils/asText.js").Fill<T>} fill
 * @returns {import("../../../utils/asText.js").Fill<T>}
 */
export const locked = (key, fill) => async (write) => {
  const { Encrypter } = await loadAge();
  const encrypter = new Encrypter();
  encrypter.setPassphrase(key);
  encrypter.setScryptWorkFactor(WORK_FACTOR);
  const plain = new TransformStream();
  const sealed = await encrypter.encrypt(plain.readable);

  const writing = sealed.pipeTo(new WritableStream({ write: (bytes) => write(bytes) }));
  const ended = writing.catch(() => {});
  const writer = plain.writable.getWriter();
  try {
    const answer = await fill((bytes) => writer.write(bytes));
    await Promise.all([writing, writer.close()]);
    return answer;
  } catch (error) {
    await Promise.allSettled([writer.abort(error), ended]);
    throw error;
  }
};
