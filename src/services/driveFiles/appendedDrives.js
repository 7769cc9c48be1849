/** Rows can be written this much out of order. */
const JITTER_S = 30;
const FEWEST_SECONDS = 30;

/** What was measured when. A file can list all its fixes and then all its readings, and be one drive. */
const slotOf = (row) => 2 * Math.round(row.tS) + ((row.lat ?? row.gpsSpeedKmh) === undefined ? 0 : 1);

const risingRuns = (rows) => {
  const runs = [];
  for (let i = 0; i < rows.length; i++) {
    if (i === 0 || rows[i].tS < rows[i - 1].tS - JITTER_S) runs.push([]);
    runs[runs.length - 1].push(rows[i]);
  }
  return runs;
};

/**
 * The rows of each drive, in order of time. Another drive begins where the clock goes back and then covers the same
 * seconds again, or goes back at one of the rows `afterHeader`.
 * Rows that are only out of order fill seconds of their own.
 */
export const splitAppended = (rows, afterHeader = new Set()) => {
  const drives = [];
  let taken = new Set();
  for (const run of risingRuns(rows)) {
    const slots = new Set(run.map(slotOf));
    const again = [...slots].filter((slot) => taken.has(slot)).length;
    const isAgain = again >= FEWEST_SECONDS && again > Math.min(slots.size, taken.size) / 2;
    if (!drives.length || isAgain || afterHeader.has(run[0])) {
      drives.push([]);
      taken = new Set();
    }
    drives[drives.length - 1].push(run);
    for (const slot of slots) taken.add(slot);
  }
  return drives.map((runs) => runs.flat().sort((a, b) => a.tS - b.tS));
};
