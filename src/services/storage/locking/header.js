import { damagedLock, otherLock, wrongKey } from "./errors.js";
import { readKey } from "./key.js";
import { loadAge } from "./loadAge.js";

/**
 * scrypt's cost, as a power of 2, and the most that a file may ask for. A random key needs no stretching, and age's
 * default of 18 takes a minute and 256 MB on Hermes.
 */
export const WORK_FACTOR = 10;
/** The app's own has 150 bytes. This is room for another program's, with many recipients. */
const MAX_HEADER_BYTES = 64 * 1024;
const OPENING_BYTES = 64;

/** Either of the first two lines will do, so that damage to one is not taken for another kind of file. */
const AGE_OPENING = /^age-encryption\.org\/|-> scrypt /;
const ARMOUR_OPENING = /^\s*-----BEGIN AGE ENCRYPTED FILE-----/;
const HEADER = /^[^]*?\n--- .*\n/;

const readText = async (file, length) => new TextDecoder().decode(await file.readBytes(0, length));

/** Empty if the header cannot be read. The library shows them only to an identity, and this one opens nothing. */
const stanzasOf = async (header) => {
  const { Decrypter } = await loadAge();
  const decrypter = new Decrypter();
  let stanzas = [];
  decrypter.addIdentity({
    unwrapFileKey: (found) => {
      stanzas = found;
      return null;
    },
  });
  await decrypter.decryptHeader(header).catch(() => {});
  return stanzas;
};

/** A header that a key could open at the app's own cost, or null if this is no age file. */
const readHeader = async (file) => {
  const opening = await readText(file, OPENING_BYTES);
  if (ARMOUR_OPENING.test(opening)) throw otherLock();
  if (!AGE_OPENING.test(opening)) return null;

  const [text] = HEADER.exec(await readText(file, MAX_HEADER_BYTES)) ?? [""];
  const header = new TextEncoder().encode(text);
  const stanzas = await stanzasOf(header);
  if (stanzas.length === 0) throw damagedLock();
  if (stanzas.some(({ args: [type, , factor] }) => type !== "scrypt" || Number(factor) > WORK_FACTOR))
    throw otherLock();
  return header;
};

/** Whether a file needs a key. It rejects for an age file that no key could open, so that none is asked for. */
export const isLocked = async (file) => (await readHeader(file)) !== null;

/**
 * The file's own secret, which its header holds under the driver's key. The format cannot tell a wrong key from damage
 * to the salt or to that secret.
 */
export const openHeader = async (file, key) => {
  const header = await readHeader(file);
  if (!header) throw damagedLock();
  const { Decrypter } = await loadAge();
  const decrypter = new Decrypter();
  decrypter.addPassphrase(readKey(key) ?? "");
  // Asked only if the passphrase did not fit. The library's own errors differ only in their words.
  decrypter.addIdentity({ unwrapFileKey: () => Promise.reject(wrongKey()) });
  return decrypter.decryptHeader(header).catch((error) => {
    throw error.kind ? error : damagedLock();
  });
};
