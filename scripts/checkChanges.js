// Counts what is claimed of a car's changes on seeded months, for a driver who looks every week.
// node scripts/checkChanges.js [lives with no change] [seed]
import { max, mean, range, rollup } from "d3-array";
import { createLives } from "../test/changingCar.js";
import { TRAFFIC } from "../test/seededMonths.js";

const [lives = 400, seed = 1] = process.argv.slice(2).map(Number);
const [WEEKS, FROM] = [26, 8];
const SHARES = [0, 0.07, 0.12];
const TRAFFICS = Object.keys(TRAFFIC);
const HABITS = ["commute", "outings", "both"];
/** A road of another kind from the day of the change on. */
const MOVES = [undefined, undefined, undefined, { road: "newWork" }];

const lifeOf = createLives({ seed, stock: 30 });
const percent = (share) => `${(100 * share).toFixed(1)}%`;

const judge = async (n, isPhone, share) => {
  const life = await lifeOf({
    ...{ weeks: WEEKS, from: FROM, isPhone, share },
    traffic: TRAFFICS[n % TRAFFICS.length],
    habit: HABITS[n % HABITS.length],
    then: MOVES[n % MOVES.length],
  });
  const effects = range(FROM + 1, WEEKS + 1).map((week) => life.carAfter(week).effects[0]);
  const isClaim = ({ verdict }) => verdict === "more" || (!share && verdict === "less");
  const hints = range(1, WEEKS + 1).flatMap(life.hintsOf);
  const [last, hint] = [effects.at(-1), hints.at(-1)];
  return {
    "claimed ever": effects.some(isClaim),
    "after 4 weeks": isClaim(effects[3]),
    "at the end": isClaim(last),
    "range holds": mean(effects, ({ range }) => range && Number(range[0] <= share && share <= range[1])),
    "half range": (last.range?.[1] - last.range?.[0]) / 2,
    "off by": Math.abs(last.share - share),
    "hint ever": hints.some(Boolean),
    "hint at the end": Boolean(hint),
    "dated within a week":
      hint && share ? Math.abs(hint.sinceMs - life.change.atMs) <= 7.5 * 86_400_000 : NaN,
  };
};

const rows = {};
for (const isPhone of [false, true])
  for (const share of SHARES) {
    const results = [];
    for (const n of range(share ? lives / 4 : lives)) results.push(await judge(n, isPhone, share));
    const figures = Object.keys(results[0]).map((name) => [
      name,
      mean(results, (each) => Number(each[name])),
    ]);
    if (!share)
      for (const name of ["claimed ever", "hint ever"]) {
        const rateOf = (some) => mean(some, (each) => Number(each[name]));
        const worst = max(rollup(results, rateOf, (_, n) => n % TRAFFICS.length).values());
        console.log(
          `${isPhone ? "Tanks" : "Adapter"}, ${name}, in the worst kind of traffic: ${percent(worst)}`,
        );
      }
    rows[`${isPhone ? "tanks" : "adapter"}, ${percent(share)}`] = Object.fromEntries(
      figures.map(([name, value]) => [name, value === undefined ? "" : percent(value)]),
    );
  }
console.table(rows);
