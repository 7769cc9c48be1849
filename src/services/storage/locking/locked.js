import { WORK_FACTOR } from "./header.js";
import { readKey } from "./key.js";
import { loadAge } from "./loadAge.js";

const seal = async (plain, key) => {
  const passphrase = readKey(key);
  // Given none, the library would write a file that nothing opens.
  if (!passphrase) throw new Error("There is no key to lock this file with.");
  const { Encrypter } = await loadAge();
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  encrypter.setScryptWorkFactor(WORK_FACTOR);
  return encrypter.encrypt(plain);
};

/**
 * Locks a file as it is written, in the age format. `fill` waits for `write`, so only a few pieces are ever held. If
 * either fails, that is the error, nothing more is written, and the file lacks the end that would prove it.
 *
 * @template T
 * @param {import("../../../utils/asText.js").Fill<T>} fill
 * @returns {import("../../../utils/asText.js").Fill<T>}
 */
export const locked = (key, fill) => async (write) => {
  const plain = new TransformStream();
  const sealed = await seal(plain.readable, key);
  const writer = plain.writable.getWriter();

  // A failure goes round the streams, which run dry as usual. Sent up a chain of them, it can arrive as another error.
  const failures = [];
  const noting = async (work) => {
    try {
      if (!failures.length) return await work();
    } catch (error) {
      failures.push(error);
    }
  };
  const feed = async (bytes) => {
    await writer.write(bytes);
    if (failures.length) throw failures[0];
  };
  const [answer] = await Promise.all([
    noting(() => fill(feed)).finally(() => writer.close()),
    sealed.pipeTo(new WritableStream({ write: (bytes) => noting(() => write(bytes)) })),
  ]);
  if (failures.length) throw failures[0];
  return answer;
};
