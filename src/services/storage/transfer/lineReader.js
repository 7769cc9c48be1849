const CHUNK_BYTES = 256 * 1024;
/** The longest trip that can be recorded needs about half of this. */
const MAX_LINE_LENGTH = 32e6;

/** Reads a `{ size, readBytes(offset, length) }` file line by line, skipping blank ones. */
export const createLineReader = (file) => {
  const decoder = new TextDecoder();
  let offset = 0;
  let waiting = [];
  let partial = "";
  let taken = 0;
  let lineNumber = 0;

  const readChunk = async () => {
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    offset += bytes.length;
    const atEnd = offset >= file.size || bytes.length === 0;
    waiting = decoder.decode(bytes, { stream: !atEnd }).split(/\r\n?|\n/);
    waiting[0] = partial + waiting[0];
    partial = atEnd ? null : waiting.pop();
    taken = 0;
    if (partial?.length > MAX_LINE_LENGTH)
      throw new Error("This file is damaged: one of its lines is too long.");
  };

  return {
    /** The next line, or null after the last. */
    next: async () => {
      for (;;) {
        while (taken < waiting.length) {
          lineNumber++;
          const line = waiting[taken++].trim();
          if (line) return line;
        }
        if (partial === null) return null;
        await readChunk();
      }
    },
    lineNumber: () => lineNumber,
    shareRead: () => offset / file.size,
  };
};
