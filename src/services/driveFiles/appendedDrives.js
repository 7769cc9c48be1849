/** Rows can be written this much out of order. */
export const JITTER_S = 30;
const FEWEST_SECONDS = 30;

/** Where the clock goes back, and the end. */
const runEnds = (times, marks) => {
  const ends = [];
  for (let at = 1; at < times.length; at++)
    if (times[at] < times[at - 1] - JITTER_S && marks.get(at) !== "sorted") ends.push(at);
  return [...ends, times.length];
};

/** For each second of some rows, the bits of the channels that were measured in it. */
const measuredIn = (times, bits, from, to) => {
  const measured = new Map();
  for (let at = from; at < to; at++) {
    const second = Math.round(times[at]);
    if (bits[at]) measured.set(second, measured.get(second) | bits[at]);
  }
  return measured;
};

/**
 * Each drive of a `createRowTable` as `{ from, to }`. Another drive begins where the clock goes back and then measures
 * the same things in the same seconds again, or goes back at a header. Rows that are only out of order, or a file that
 * lists all its fixes and then all its readings, are one drive.
 *
 * @param {import("./clock.js").Marks} marks
 */
export const splitAppended = (table, marks = new Map()) => {
  const times = table.times();
  const ends = runEnds(times, marks);
  if (ends.length === 1) return [{ from: 0, to: times.length }];
  const bits = table.channelBits();
  const drives = [];
  let [taken, from] = [null, 0];
  for (const to of ends) {
    const measured = measuredIn(times, bits, from, to);
    let again = 0;
    if (taken) measured.forEach((channels, second) => taken.get(second) & channels && again++);
    const isAgain = again >= FEWEST_SECONDS && again > Math.min(measured.size, taken.size) / 2;
    if (!taken || isAgain || marks.get(from) === "header") {
      drives.push({ from, to });
      taken = measured;
    } else {
      drives[drives.length - 1].to = to;
      measured.forEach((channels, second) => taken.set(second, taken.get(second) | channels));
    }
    from = to;
  }
  return drives;
};
