// How often Progress claims a saving or a growth where the driver did not change, and how often it finds a true one.
// Usage: npm run check:saved -- [seed] [diaries of each kind]
import { mean, range } from "d3-array";
import { TRAFFIC, createMonths, savedOn } from "../test/seededMonths.js";
import { carOf } from "../test/series.js";

const [seed = 1, diaries = 50] = process.argv.slice(2).map(Number);

const FORCED = { style: "calm", forcedDips: 2 };
const NO_SAVING = {
  "a hurried commute": {},
  "a calm commute": { always: { style: "calm" } },
  "a calm one, where traffic forces slowdowns": { always: FORCED },
  "the same by the phone alone": { always: { ...FORCED, isPhone: true } },
  "the same with no routes kept": { always: { ...FORCED, hasNoRoute: true } },
  outings: { habit: "outings" },
  "calm outings by the phone, with forced slowdowns": {
    habit: "outings",
    always: { ...FORCED, isPhone: true },
  },
  "a commute and outings, then a new commute": { habit: "both", from: 6, then: { road: "newWork" } },
  "a new commute, with no routes kept": { from: 6, always: { hasNoRoute: true }, then: { road: "newWork" } },
  "an adapter from the seventh week": { from: 6, always: { isPhone: true }, then: { isPhone: false } },
  "a car that turns a fifth thirstier": { then: { thirst: 1.2 } },
};
const CALMER = { then: { style: "calm" } };
const A_SAVING = {
  "a commute, 10 km/h slower where it is fast": { then: { style: "brisk" } },
  "a commute, 20 km/h slower and steadier": CALMER,
  "the same by the phone alone": { ...CALMER, always: { isPhone: true } },
  "the same with no routes kept": { ...CALMER, always: { hasNoRoute: true } },
  "the same on outings": { ...CALMER, habit: "outings" },
};

const isEverClaimed = (trips, car) =>
  range(trips.at(-1).week + 1).some((lastWeek) => {
    const seen = trips.filter(({ week }) => week <= lastWeek);
    return ["saved", "grown"].includes(savedOn(seen, car)?.verdict);
  });
const isFound = (trips, car) => savedOn(trips, car)?.verdict === "saved";

const TABLES = [
  ["False claims in percent, looking each week for 26", NO_SAVING, 26, isEverClaimed],
  ["A true saving found after four weeks of it", A_SAVING, 7, isFound],
];

const diaryOf = createMonths({ seed, stock: 60 });

const rateOf = async (kind, holds) => {
  const results = [];
  while (results.length < diaries) {
    const trips = await diaryOf(kind);
    results.push(holds(trips, carOf(trips.filter(({ week }) => week < 3))));
  }
  return Number((100 * mean(results, Number)).toFixed(1));
};

for (const [title, kinds, weeks, holds] of TABLES) {
  const rows = {};
  for (const [name, kind] of Object.entries(kinds)) {
    rows[name] = {};
    for (const traffic of Object.keys(TRAFFIC))
      rows[name][traffic] = await rateOf({ ...kind, weeks, traffic }, holds);
  }
  console.log(title);
  console.table(rows);
}
