import { meanScores } from "./estimateScores.js";

export const inPercent = (shares) =>
  Object.fromEntries(
    Object.entries(shares).map(([name, share]) => [
      name,
      share === undefined ? "" : `${(100 * share).toFixed(1)}%`,
    ]),
  );

/** A table of the mean of some cars' scores, with a row for each way of knowing a car. */
export const printScores = (title, scores) => {
  if (!scores.length) return;
  console.log(`${title} (${scores.length})`);
  const ways = Object.entries(meanScores(scores));
  console.table(Object.fromEntries(ways.map(([way, shares]) => [way, inPercent(shares)])));
};
