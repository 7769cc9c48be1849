/** Bytes as a file that the app's readers take. */
export const memoryFile = (bytes) => ({
  size: bytes.length,
  readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
});
