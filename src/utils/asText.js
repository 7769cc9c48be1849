/**
 * @template T
 * @typedef {(write: (piece: Uint8Array) => unknown) => Promise<T>} Fill Writes a file piece by piece, awaiting each.
 */

/**
 * The `Fill` of a file whose pieces `fill` gives as text.
 * @returns {Fill}
 */
export const asText = (fill) => (write) => {
  const encoder = new TextEncoder();
  return fill((text) => write(encoder.encode(text)));
};
