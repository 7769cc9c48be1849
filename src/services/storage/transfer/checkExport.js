import {
  FORMAT_NAME,
  FORMAT_VERSION,
  addToChecksum,
  headerSchema,
  tripSchema,
  vehicleSchema,
} from "./exportFormat.js";
import { createLineReader } from "./lineReader.js";
import { checkSampleRows } from "./sampleRows.js";

/** Over ten years of driving at 500 hours a year. */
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
  if (opening.replace(/\0/g, "").includes(FORMAT_NAME)) throw new Error(CHANGED);
  throw new Error('This file is not an export from this app. Choose a file made with "Export everything".');
};

/** Reads the whole file and throws, in a driver's words, unless every part of it can be stored and shown. */
export const checkExport = async (file, onProgress) => {
  await checkOpening(file);
  const lines = createLineReader(file);
  let checksum = 0;

  const damaged = (cause) => new Error(`This export is damaged at line ${lines.lineNumber()}: ${cause}.`);

  const nextRecord = async () => {
    const line = await lines.next();
    if (line === null) throw new Error(CUT_SHORT);
    checksum = addToChecksum(checksum, line);
    try {
      return JSON.parse(line) ?? {};
    } catch {
      const error = damaged("it cannot be read");
      throw (await lines.next()) === null ? new Error(CUT_SHORT) : error;
    }
  };

  const checked = (schema, record) => {
    const { data, error } = schema.safeParse(record);
    if (!error) return data;
    const [{ path, message }] = error.issues;
    throw damaged(path.length ? `${path.join(".")} is not valid` : message);
  };

  const header = await nextRecord();
  if (header.version > FORMAT_VERSION) {
    throw new Error(
      "This export was made by a newer version of the app. Update the app, then import it again.",
    );
  }
  const vehicleIds = new Set();
  for (let left = checked(headerSchema, header).vehicles; left > 0; left--) {
    vehicleIds.add(checked(vehicleSchema, await nextRecord()).id);
  }

  for (;;) {
    const checksumSoFar = checksum;
    const record = await nextRecord();
    if (record.checksum !== undefined) {
      if (record.checksum !== checksumSoFar || (await lines.next()) !== null) throw new Error(CHANGED);
      return;
    }
    const { trip, sampleLines } = checked(tripSchema, record);
    if (!vehicleIds.has(trip.vehicleId)) throw damaged("its trip belongs to no vehicle");
    for (let left = sampleLines, lastT = -1; left > 0; left--) {
      lastT = checkSampleRows((await nextRecord()).rows, lastT);
      if (lastT === null) throw damaged("its samples are not valid");
    }
    await onProgress(lines.shareRead());
  }
};
