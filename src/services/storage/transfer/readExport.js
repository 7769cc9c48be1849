import { z } from "zod";
import { inspectPacked } from "../packing/packSamples.js";
import { openCheckedLines } from "./checkedLines.js";
import { FORMAT_VERSION, tripRecordSchema } from "./exportFormat.js";
import { orNull } from "./fields.js";
import { ROW_KINDS } from "./rowKinds.js";
import { readVersion1 } from "./version1.js";

/**
 * Version 2 is release 1.1.0's. Later ones let an odometer reading be null, and only add to it: 3 (1.2.0) the currency
 * and journeys, and 4 (1.3.0) averages and changes to a car.
 */
const readVersion2 = async (lines, _header, { onRow, onTrip }) => {
  for (let line = await lines.next(); line; line = await lines.next()) {
    const kind = Object.keys(ROW_KINDS).find((name) => line[name]);
    if (kind) {
      await onRow(kind, lines.checked(ROW_KINDS[kind].schema, line[kind]));
      continue;
    }
    const record = lines.checked(tripRecordSchema, line);
    try {
      if (record.packed) inspectPacked(record.packed);
    } catch {
      throw lines.damaged("its samples are not valid");
    }
    await onTrip(record, () => record);
  }
};

const READERS = { 1: readVersion1, 2: readVersion2, 3: readVersion2, 4: readVersion2 };
const headerSchema = z.looseObject({ version: z.int().min(1) });
const currencySchema = z.object({ currency: orNull(z.string().regex(/^[A-Z]{3}$/)) });

/**
 * Reads an export of any version to its end, and throws, in a driver's words, at the first thing that could not be
 * stored. It awaits `onRow(kind, row)` for each of `ROW_KINDS`, and `onTrip(start, recordOf, shareRead)` for each
 * trip. `recordOf()` gives its `TripRecord`. That takes time for version 1, whose `start` of it is only the `trip`. It
 * gives the file's `{ currency }`.
 */
export const readExport = async (file, { onRow, onTrip }) => {
  const lines = await openCheckedLines(file);
  const header = lines.checked(headerSchema, await lines.next());
  if (header.version > FORMAT_VERSION) {
    throw new Error(
      "This export was made by a newer version of the app. Update the app, then import it again.",
    );
  }

  const { currency } = lines.checked(currencySchema, header);

  const [vehicleIds, counts] = [new Set(), {}];
  const requireVehicle = (what, { vehicleId }) => {
    if (!vehicleIds.has(vehicleId)) throw lines.damaged(`${what} belongs to no vehicle`);
  };
  await READERS[header.version](lines, header, {
    onRow: (kind, row) => {
      const { plural, maxCount } = ROW_KINDS[kind];
      counts[kind] = (counts[kind] ?? 0) + 1;
      if (counts[kind] > maxCount)
        throw new Error(`This export has more ${plural} than the ${maxCount} that one can hold.`);
      if (kind === "vehicle") vehicleIds.add(row.id);
      else requireVehicle("it", row);
      return onRow?.(kind, row);
    },
    onTrip: (start, recordOf) => {
      requireVehicle("its trip", start.trip);
      return onTrip(start, recordOf, lines.shareRead());
    },
  });
  return { currency };
};
