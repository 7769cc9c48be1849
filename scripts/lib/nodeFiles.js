import fs from "node:fs";

/** Gives `read` a file as the phone's picker does: `{ size, readBytes(offset, length) }`. */
export const readFile = async (file, read) => {
  const descriptor = fs.openSync(file, "r");
  const readBytes = async (offset, length) => {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  };
  try {
    return await read({ size: fs.fstatSync(descriptor).size, readBytes });
  } finally {
    fs.closeSync(descriptor);
  }
};

/** Writes a file from the pieces, of bytes or text, that `fill(write)` gives, and answers as `fill` does. */
export const writeFile = async (file, fill) => {
  const descriptor = fs.openSync(file, "w");
  try {
    return await fill((piece) => fs.writeFileSync(descriptor, piece));
  } finally {
    fs.closeSync(descriptor);
  }
};
