import { fromByteArray, toByteArray } from "base64-js";

// A list of whole numbers as few bytes. It is replaced by its differences, once or twice, whichever leaves less:
// speed changes slowly, and a position's change does. Each block of differences then takes as many bits a number
// as its largest needs.
//
//   bits = [times differenced: 2] then for each block [width: 6] [difference: width] × BLOCK

/** Its second difference takes `WIDEST` bits. */
export const LARGEST_WHOLE = 2 ** 42 - 1;

const BLOCK = 16;
const ORDER_BITS = 2;
const WIDTH_BITS = 6;
const WIDEST = 45;
/** Shifts stop at 32 bits, seven of which may wait for their byte, so a wider number goes in two pieces. */
const PIECE_BITS = 23;
const PIECE = 2 ** PIECE_BITS;
const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;

const differencesOf = (numbers) => {
  const differences = numbers.slice();
  for (let i = 1; i < numbers.length; i++) differences[i] -= numbers[i - 1];
  return differences;
};

const bitsIn = (number) => 32 - Math.clz32(number);

/** The bits that each block needs for its numbers and their signs. */
const widthsOf = (numbers) => {
  const widths = [];
  for (let from = 0; from < numbers.length; from += BLOCK) {
    const block = numbers.slice(from, from + BLOCK);
    const largest = Math.max(2 * Math.max(...block), -2 * Math.min(...block) - 1);
    widths.push(largest < PIECE ? bitsIn(largest) : PIECE_BITS + bitsIn(largest / PIECE));
  }
  return widths;
};

const planFor = (differences, order) => {
  const widths = widthsOf(differences);
  const bits = widths.reduce((sum, width) => sum + WIDTH_BITS + width * BLOCK, ORDER_BITS);
  return { differences, order, widths, bits };
};

/** A difference is stored as its distance above the lowest that its width can hold. */
const offsetAt = (width) => Math.floor(2 ** (width - 1));

/** Whole numbers within ±LARGEST_WHOLE, as base64. */
export const packWholes = (numbers) => {
  const once = planFor(differencesOf(numbers), 1);
  const twice = planFor(differencesOf(once.differences), 2);
  const { differences, order, widths, bits } = twice.bits < once.bits ? twice : once;

  const bytes = new Uint8Array(Math.ceil(bits / 8));
  let [length, waiting, waitingBits] = [0, 0, 0];
  const write = (value, width) => {
    if (width > PIECE_BITS) {
      write(value % PIECE, PIECE_BITS);
      return write(Math.floor(value / PIECE), width - PIECE_BITS);
    }
    waiting |= value << waitingBits;
    for (waitingBits += width; waitingBits >= 8; waitingBits -= 8) {
      bytes[length++] = waiting & 255;
      waiting >>= 8;
    }
  };

  write(order, ORDER_BITS);
  widths.forEach((width, block) => {
    write(width, WIDTH_BITS);
    if (width === 0) return;
    const offset = offsetAt(width);
    const end = Math.min(numbers.length, (block + 1) * BLOCK);
    for (let i = block * BLOCK; i < end; i++) write(differences[i] + offset, width);
  });
  write(0, 7);
  return fromByteArray(bytes.subarray(0, length));
};

/** The `count` numbers that `packWholes` was given, or null if `text` holds no such list. */
export const unpackWholes = (text, count) => {
  if (text.length % 4 || !BASE64.test(text)) return null;
  const bytes = toByteArray(text);
  let [taken, waiting, waitingBits] = [0, 0, 0];
  const read = (width) => {
    if (width > PIECE_BITS) return read(PIECE_BITS) + read(width - PIECE_BITS) * PIECE;
    for (; waitingBits < width; waitingBits += 8) waiting |= bytes[taken++] << waitingBits;
    const value = waiting & ((1 << width) - 1);
    waiting >>= width;
    waitingBits -= width;
    return value;
  };

  const numbers = [];
  const isTwice = read(ORDER_BITS) === 2;
  let [number, step] = [0, 0];
  while (numbers.length < count) {
    const width = read(WIDTH_BITS);
    if (width > WIDEST) return null;
    const offset = offsetAt(width);
    for (let left = Math.min(BLOCK, count - numbers.length); left > 0; left--) {
      const difference = width === 0 ? 0 : read(width) - offset;
      step = isTwice ? step + difference : difference;
      numbers.push((number += step));
    }
  }
  return taken === bytes.length ? numbers : null;
};
