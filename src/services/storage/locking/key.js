import { base32crockford } from "@scure/base";

/** A character holds 5 bits, so a key holds 125. */
const KEY_LENGTH = 25;
const KEY_BYTES = 16;
const GROUP = /.{5}/g;
const AS_SHOWN = /\b\w{5}(?:-\w{5}){4}\b/g;

const inGroups = (bytes) =>
  base32crockford.encode(bytes).slice(0, KEY_LENGTH).toLowerCase().match(GROUP).join("-");

/** A new key, such as `7kq2m-xw9fd-3hrtb-pz6nc-a8vje`. Just so, it is the passphrase that the `age` command takes. */
export const makeKey = () => inGroups(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));

/**
 * A typed or pasted key as `makeKey` gave it, or null if it cannot be one. Only its letters and digits count, and
 * a note's other words may stand around one that has its dashes. No key has a U, which is read as V, nor an O, I or L,
 * which the encoding reads as 0 and 1.
 */
export const readKey = (typed) => {
  const text = (typed ?? "").normalize("NFKC");
  const characters = (text.match(AS_SHOWN)?.join("") ?? text).replace(/[^0-9a-z]/gi, "").replace(/u/gi, "v");
  // One more character fills the last byte.
  return characters.length === KEY_LENGTH ? inGroups(base32crockford.decode(`${characters}0`)) : null;
};
