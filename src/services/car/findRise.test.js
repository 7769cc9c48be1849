import { randomLcg, randomNormal } from "d3-random";
import { range } from "d3-array";
import { findRise } from "./findRise.js";

/** Runs of `[count, share]`, with a day's scatter of 3%. Each reading's time is its place. */
const readingsOf = (runs, seed = 1) => {
  const noise = randomNormal.source(randomLcg(seed))(0, 0.03);
  const shares = runs.flatMap(([count, share]) => Array(count).fill(share));
  return shares.map((share, atMs) => ({ atMs, value: Math.log1p(share) + noise(), weight: 1 }));
};

// prettier-ignore
test.each([
  ["a rise after a few", [[8, 0], [6, 0.15]], 8],
  ["one that has lasted for hundreds", [[10, 0], [300, 0.12]], 10],
  ["one after a long calm", [[300, 0], [5, 0.15]], 300],
  ["a second one, after the first had gone", [[40, 0], [30, 0.12], [40, 0], [8, 0.15]], 110],
  ["one after a forgotten fill-up", [[5, 0], [1, -0.5], [20, 0], [10, 0.2]], 26],
])("%s is dated from its start", (_, runs, start) => {
  const { sinceMs, count } = findRise(readingsOf(runs));
  expect(Math.abs(sinceMs - start)).toBeLessThanOrEqual(1);
  expect(count).toBe(readingsOf(runs).length - sinceMs);
});

// prettier-ignore
test.each([
  ["no change", [[200, 0]]],
  ["two thirsty days", [[30, 0], [2, 0.3]]],
  ["one day with a trailer", [[30, 0], [1, 0.6], [2, 0]]],
  ["a fall", [[30, 0], [30, -0.15]]],
  ["a rise that has gone", [[30, 0], [100, 0.12], [5, 0]]],
  ["a forgotten fill-up at the start", [[1, -0.5], [10, 0]]],
])("%s is no lasting rise", (_, runs) => {
  expect(findRise(readingsOf(runs))).toBeNull();
});

test("a rise that only just stood out stays while the fuel does", () => {
  for (const seed of range(1, 6)) {
    const readings = readingsOf(
      [
        [40, 0],
        [80, 0.07],
      ],
      seed / 7,
    );
    const isShown = range(41, 121).map((count) => Boolean(findRise(readings.slice(0, count))));
    const sinceFirst = isShown.slice(isShown.indexOf(true));
    expect(sinceFirst.filter(Boolean).length / sinceFirst.length).toBeGreaterThan(0.9);
  }
});
