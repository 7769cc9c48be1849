import { PIDS } from "../obd/pids.js";

const MAX_HOLE_S = 10;
const ENGINE_FIELDS = [...new Set(Object.values(PIDS).flatMap(({ field }) => field ?? []))];

const createColumn = (rows, field, startS) => {
  const points = rows.filter((row) => row[field] != null);
  if (!points.length) return null;
  const times = points.map(({ tS }) => tS);
  const values = points.map((row) => row[field]);
  let next = 0;

  const at = (tS) => {
    // The adapter is running before the drive begins, so the car already gives its first values.
    if (tS < startS) return times[0] - startS <= MAX_HOLE_S ? values[0] : null;
    while (next > 0 && times[next - 1] >= tS) next--;
    while (next < times.length && times[next] < tS) next++;
    if (times[next] === tS) return values[next];
    const holeS = times[next] - times[next - 1];
    if (!(holeS <= MAX_HOLE_S)) return null;
    return values[next] + ((values[next - 1] - values[next]) * (times[next] - tS)) / holeS;
  };

  return { at, peak: values.reduce((a, b) => Math.max(a, b)) };
};

/**
 * A car that answers with a drive's engine columns, whose second 0 is at `originMs`; null if there are none.
 *
 * A car is `{ peaks, read(field, atMs), isOn(atMs) }`: `peaks` has the highest value of each field that it
 * lists, and `read` is null while it gives no answer. It may also have `faultCodes`, a `fuelType`, and
 * `pids` to list instead of the usual one for each field.
 */
export const carFromDrive = (rows, originMs) => {
  const inOrder = [...rows].sort((a, b) => a.tS - b.tS);
  const startS = inOrder[0]?.tS;
  const found = ENGINE_FIELDS.map((field) => [field, createColumn(inOrder, field, startS)]).filter(
    ([, column]) => column,
  );
  if (!found.length) return null;

  const columns = Object.fromEntries(found);
  const read = (field, atMs) => columns[field]?.at((atMs - originMs) / 1000) ?? null;
  return {
    peaks: Object.fromEntries(found.map(([field, { peak }]) => [field, peak])),
    read,
    isOn: (atMs) => atMs < originMs + startS * 1000 || found.some(([field]) => read(field, atMs) !== null),
  };
};

/** A car that always gives the same values, such as `{ mafGs: 5 }`. */
export const constantCar = (values) => ({
  peaks: values,
  read: (field) => values[field] ?? null,
  isOn: () => true,
});
