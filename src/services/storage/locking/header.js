import { errorOfKind } from "../../../utils/errors.js";
import { loadAge } from "./loadAge.js";

/** scrypt's cost, as a power of 2. A random key needs no stretching, and age's default of 18 takes a phone a minute. */
export const WORK_FACTOR = 10;
/** The app's own has 150 bytes. This is room for another program's, with many recipients. */
const MAX_HEADER_BYTES = 64 * 1024;
const OPENING_BYTES = 64;

/** Either of the first two lines will do, so that damage to one is not taken for another kind of file. */
const AGE_OPENING = /^age-encryption\.org\/|-> scrypt /;
const ARMOUR_OPENING = /^\s*-----BEGIN AGE ENCRYPTED FILE-----/;
const HEADER = /^[^]*?\n--- .*\n/;

export const damagedLock = () =>
  errorOfKind(
    "damagedLock",
    "This locked file is damaged or incomplete. Copy it again, or use another backup.",
  );

const otherLock = () =>
  errorOfKind(
    "otherLock",
    'This file is not locked the way this app locks one. Unlock it on a computer with "age --decrypt", then import the result.',
  );

// The format cannot tell a wrong key from damage to the 65 characters that the key opens.
const wrongKey = () =>
  errorOfKind("wrongKey", "This key does not open this file. Check it, or try the key of an earlier backup.");

const readText = async (file, length) => new TextDecoder().decode(await file.readBytes(0, length));

/** The file's header, which is proved to be of the app's kind and cost. Null if it is no age file. */
const readHeader = async (file) => {
  const opening = await readText(file, OPENING_BYTES);
  if (ARMOUR_OPENING.test(opening)) throw otherLock();
  if (!AGE_OPENING.test(opening)) return null;

  const header = new TextEncoder().encode(HEADER.exec(await readText(file, MAX_HEADER_BYTES))?.[0] ?? "");
  // The library shows a header's stanzas only to an identity. This one opens nothing, so the call always fails.
  let stanzas = [];
  const { Decrypter } = await loadAge();
  const decrypter = new Decrypter();
  decrypter.addIdentity({
    unwrapFileKey: (found) => {
      stanzas = found;
      return null;
    },
  });
  await decrypter.decryptHeader(header).catch(() => {});
  if (stanzas.length === 0) throw damagedLock();
  if (stanzas.some(({ args: [type, , factor] }) => type !== "scrypt" || factor > WORK_FACTOR))
    throw otherLock();
  return header;
};

/** Whether a file needs a key. It rejects for an age file that no key of the app's can open, so that none is asked for. */
export const isLocked = async (file) => (await readHeader(file)) !== null;

/** The file's own key, which its header holds under the driver's. */
export const openHeader = async (file, key) => {
  const header = await readHeader(file);
  if (!header) throw damagedLock();
  const { Decrypter } = await loadAge();
  const decrypter = new Decrypter();
  decrypter.addPassphrase(key);
  // Asked only if the passphrase did not fit. The library's own errors differ only in their words.
  decrypter.addIdentity({ unwrapFileKey: () => Promise.reject(wrongKey()) });
  return decrypter.decryptHeader(header).catch((error) => {
    throw error.kind ? error : damagedLock();
  });
};
