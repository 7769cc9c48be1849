import { parseJson } from "../../../utils/json.js";
import { needsKey } from "../locking/errors.js";
import { isLocked } from "../locking/header.js";
import { FORMAT_NAME, addToChecksum } from "./exportFormat.js";
import { createLineReader } from "./lineReader.js";

/** Over ten years of driving at 500 hours a year, in any version. */
const MAX_FILE_GB = 2;
const OPENING_BYTES = 1024;

const CUT_SHORT = "This export is incomplete: its end is missing. Copy or export it again.";
const CHANGED =
  "This export has been changed or damaged since it was made. Use the original file, or export again.";

/** Refuses another kind of file from its first bytes, however large it is. */
const checkOpening = async (file) => {
  if (file.size === 0) throw new Error("This file is empty.");
  if (file.size > MAX_FILE_GB * 1e9)
    throw new Error(`This file is larger than the ${MAX_FILE_GB} GB that an export can be.`);
  const opening = new TextDecoder().decode(await file.readBytes(0, OPENING_BYTES));
  if (opening.includes(`"${FORMAT_NAME}"`)) return;
  if (await isLocked(file)) throw needsKey();
  if (opening.replace(/\0/g, "").includes(FORMAT_NAME)) throw new Error(CHANGED);
  throw new Error(
    'This file is not an export from this app. Choose a backup or export, whose name begins with "fuel-trips".',
  );
};

/** An export's lines, parsed. Whatever is wrong with them is thrown in a driver's words. */
export const openCheckedLines = async (file) => {
  await checkOpening(file);
  const lines = createLineReader(file);
  let checksum = 0;

  const damaged = (cause) => new Error(`This export is damaged at line ${lines.lineNumber()}: ${cause}.`);

  return {
    damaged,
    shareRead: lines.shareRead,

    /** The next line's object, or null at the checksum, once that has been found right. */
    next: async () => {
      const line = await lines.next();
      if (line === null) throw new Error(CUT_SHORT);
      const record = parseJson(line);
      if (!record) {
        const error = damaged("it cannot be read");
        throw (await lines.next()) === null ? new Error(CUT_SHORT) : error;
      }
      if (record.checksum === undefined) {
        checksum = addToChecksum(checksum, line);
        return record;
      }
      if (record.checksum !== checksum || (await lines.next()) !== null) throw new Error(CHANGED);
      return null;
    },

    checked: (schema, record) => {
      const { data, error } = schema.safeParse(record);
      if (!error) return data;
      const [{ path }] = error.issues;
      throw damaged(`${path.join(".") || "it"} is not valid`);
    },
  };
};
