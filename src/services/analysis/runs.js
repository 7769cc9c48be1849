import { bisector } from "d3-array";

/**
 * Tools for runs of seconds. A list of runs is in order, and its runs do not overlap.
 * @typedef {{ from: number, to: number }} Run `to` is the first second after it.
 */

/** The runs in which the values are known. */
export const knownRuns = (values) => {
  const { length } = values;
  const runs = [];
  for (let from = 0; from < length; from++) {
    if (values[from] === null) continue;
    const end = values.indexOf(null, from);
    const to = end < 0 ? length : end;
    runs.push({ from, to });
    from = to;
  }
  return runs;
};

/** Divides runs of known values into those `below` a limit, and those at it or `above`. */
export const splitAt = (limit, values, runs = knownRuns(values)) => {
  const [below, above] = [[], []];
  for (const { from, to } of runs) {
    for (let t = from; t < to;) {
      const start = t;
      const isBelow = values[t] < limit;
      while (t < to && values[t] < limit === isBelow) t++;
      (isBelow ? below : above).push({ from: start, to: t });
    }
  }
  return { below, above };
};

const afterEnd = bisector((run) => run.to).right;

/** The parts of `runs` that lie in one of the `others`. */
export const overlap = (runs, others) => {
  const parts = [];
  for (let i = 0, j = afterEnd(others, runs[0]?.from ?? 0); i < runs.length && j < others.length;) {
    const from = Math.max(runs[i].from, others[j].from);
    const to = Math.min(runs[i].to, others[j].to);
    if (from < to) parts.push({ from, to });
    if (runs[i].to === to) i++;
    else j++;
  }
  return parts;
};

/** The parts of `runs` that lie in none of the `others`. */
export const without = (runs, others) =>
  overlap(
    runs,
    [...others, { from: Infinity }].map(({ from }, i) => ({ from: others[i - 1]?.to ?? 0, to: from })),
  );

export const secondsIn = (runs) => runs.reduce((seconds, { from, to }) => seconds + to - from, 0);
