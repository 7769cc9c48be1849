// Months of driving in traffic that changes, whose every other difference is known. Each trip is drawn from a stock of
// simulated ones for its road, traffic and style, so hundreds of diaries take seconds.
import { range } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import { findSaved } from "../src/services/analysis/saved/findSaved.js";
import { READ } from "../src/services/analysis/saved/limits.js";
import { clamp } from "../src/services/analysis/series.js";
import { remember } from "../src/utils/remember.js";
import { DAY_MS } from "./series.js";
import { COMMUTE, TOWN, dayOf } from "./trafficDiaries.js";

const MONDAY_MS = Date.UTC(2026, 0, 5);
const TRAFFIC_STEPS = 5;
/** How far a day's traffic strays from its week's, and a trip's fuel with the wind and the load. */
const STRAYS = { traffic: 0.2, fuel: 0.04 };

const legsOf = (...legs) => [TOWN, ...legs.map(([km, kmh]) => ({ km, kmh }))];
// prettier-ignore
const OUTINGS = [
  legsOf([1, 50]), legsOf([1, 60], [1, 40]), legsOf([2, 50], [2, 70]), legsOf([4, 80], [1, 50]), legsOf([6, 100]),
  legsOf([3, 70], [6, 90], [1, 50]), legsOf([9, 115], [1, 50]), legsOf([2, 50], [12, 120], [2, 50]),
];
const ROADS = {
  work: COMMUTE,
  home: COMMUTE.toReversed(),
  // Of a like length and pace, but with no call for high speed.
  newWork: legsOf([2, 50], [9, 88], [1, 50]),
  ...OUTINGS,
};

const STYLES = {
  calm: { hasteKmh: 0, dips: 1 },
  brisk: { hasteKmh: 10, dips: 2 },
  hurried: { hasteKmh: 20, dips: 2 },
};

/** Gives `draw(kind)`, which simulates up to `stock` trips of each kind. */
const createStock = (stock, random) => {
  const simulate = remember((key) => {
    const { road, traffic, style, forcedDips = 0, thirst = 1, ...more } = JSON.parse(key);
    const { hasteKmh, dips } = STYLES[style];
    const day = { legs: ROADS[road], traffic, hasteKmh, dips: dips + forcedDips * (traffic - 0.5), ...more };
    const luck = Math.exp(randomNormal.source(random)(0, STRAYS.fuel)());
    return dayOf(random, { ...day, thirst: thirst * luck }).then(({ sums, lessons, durationS, burntL }) => ({
      ...{ sums, lessons, durationS, burntL },
    }));
  });
  return (kind) => {
    const traffic = Math.round(TRAFFIC_STEPS * clamp(kind.traffic, 0, 1)) / TRAFFIC_STEPS;
    return simulate(JSON.stringify({ ...kind, traffic, copy: Math.floor(random() * stock) }));
  };
};

/** Each gives the level of every week, from 0 for an empty road to 1 for the heaviest, and may step at week `from`. */
export const TRAFFIC = {
  "day to day": (weeks) => range(weeks).map(() => 0.5),
  "week to week": (weeks, _, { random }) => range(weeks).map(() => 0.1 + 0.8 * random()),
  drifting: (weeks, _, { normal }) => {
    let level = 0.5;
    return range(weeks).map(() => (level = clamp(level + 0.12 * normal(), 0.1, 0.9)));
  },
  "turns light": (weeks, from) => range(weeks).map((week) => (week < from ? 0.8 : 0.2)),
  "turns heavy": (weeks, from) => range(weeks).map((week) => (week < from ? 0.2 : 0.8)),
};

/** Each gives the roads of one day. An outing goes to a new place every time. */
const HABITS = {
  commute: (day) => (day % 7 < 5 ? ["work", "home"] : []),
  outings: (_, random) => [Math.floor(random() * OUTINGS.length)],
  both: (day, random) => [...HABITS.commute(day), ...(day % 7 > 3 ? HABITS.outings(day, random) : [])],
};

/**
 * Gives `diaryOf({ weeks, from, traffic, habit, always, then })`, which is another diary each time. `always` holds for
 * every trip and `then` from week `from` on. They can set a `style`, a `road`, `hasNoRoute`, or what `dayOf` takes. All
 * traffic lowers the speed and brings queues. It can also bring `forcedDips` more slowdowns a leg when heaviest than
 * when lightest, which reports take for the driver's.
 */
export const createMonths = ({ seed, stock }) => {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const draw = createStock(stock, random);
  return ({ weeks, from = 3, traffic = "day to day", habit = "commute", always, then }) => {
    const levels = TRAFFIC[traffic](weeks, from, { random, normal });
    const trips = range(7 * weeks).flatMap((day) => {
      const week = Math.floor(day / 7);
      const level = levels[week] + STRAYS.traffic * normal();
      return HABITS[habit](day, random).map(async (road, n) => {
        const { hasNoRoute, ...kind } = { road, style: "hurried", ...always, ...(week >= from && then) };
        const startedAt = MONDAY_MS + (day + (8 + 4 * n) / 24) * DAY_MS;
        const wayId = hasNoRoute ? null : kind.road in OUTINGS ? `${startedAt}` : kind.road;
        const stored = { id: `${startedAt}`, startedAt, utcOffsetMin: 0, journeyId: wayId, wayId, week };
        return { ...stored, ...(await draw({ ...kind, traffic: level })) };
      });
    });
    return Promise.all(trips);
  };
};

/** What Progress says at the end of these trips. */
export const savedOn = (trips, car) =>
  findSaved({ first: trips.slice(0, -READ.latestTrips), latest: trips.slice(-READ.latestTrips), car });
