// How often a journey's page makes a false claim, and finds a true difference, on seeded diaries of each kind.
// Usage: npm run check:choices -- [seed] [diaries of each kind]
import {
  A_TENTH_MORE,
  NO_DIFFERENCE,
  createDiaries,
  findsWayA,
  isFalseClaim,
  rateOf,
} from "../test/seededJourneys.js";

const [seed = 1, diaries = 1000] = process.argv.slice(2).map(Number);
const LUCKS = [
  ...[0.03, 0.04, 0.05, 0.08, 0.12].map((scatter) => ({ scatter })),
  ...[0.03, 0.05].map((scatter) => ({ scatter, hasJams: true })),
];
const TABLES = [
  ["False claims, in percent, by scatter", NO_DIFFERENCE, isFalseClaim],
  ["A tenth found from six trips of each way", A_TENTH_MORE, findsWayA],
];

const printRow = (name, cells) =>
  console.log(name.padEnd(44) + cells.map((cell) => cell.padStart(9)).join(""));

const { explain } = await createDiaries();
for (const [title, kinds, holds] of TABLES) {
  printRow(
    title,
    LUCKS.map(({ scatter, hasJams }) => `${Math.round(100 * scatter)}%${hasJams ? ", jams" : ""}`),
  );
  for (const [name, kind] of Object.entries(kinds))
    printRow(
      `  ${name}`,
      LUCKS.map((luck) => (100 * rateOf(explain, kind, holds, { ...luck, seed, diaries })).toFixed(1)),
    );
}
