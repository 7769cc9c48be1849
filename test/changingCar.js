// Seeded months of a car whose every change is known, as an adapter or the pump alone would show them.
import { range, sum } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import { findLastingRest, readRests } from "../src/services/analysis/findLastingRest.js";
import { TERM_NAMES } from "../src/services/car/terms.js";
import { scaled } from "../src/utils/matrix.js";
import { createMonths } from "./seededMonths.js";
import { DAY_MS, carOf } from "./series.js";

/** A week's weather moves the fuel by this much, and keeps this share of the last week's. */
const WEATHER = { spread: 0.02, kept: 0.5 };
/** A full tank's level strays by this much. */
const LEVEL_L = 0.5;
/** With the phone alone each trip stands for so many, which makes a tank of a week's driving. */
const PHONE_TIMES = 4;

/** An adapter trip that burnt `factor` times its fuel. */
export const burning = (trip, factor) => {
  const { sums, lessons, burntL } = trip;
  const withFuel = (triangle) =>
    triangle.map((value, i, { length }) =>
      i === length - 1 ? value * factor ** 2 : i >= length - 1 - TERM_NAMES.length ? value * factor : value,
    );
  const { source, fuelL, lPer100 } = sums.measured;
  return {
    ...trip,
    burntL: factor * burntL,
    sums: { ...sums, measured: { ...sums.measured, fuelL: factor * fuelL, lPer100: factor * lPer100 } },
    lessons: {
      tally: lessons.tally,
      ...Object.fromEntries(
        ["fit", "trips"].map((kind) => [`${kind}.${source}`, withFuel(lessons[`${kind}.${source}`])]),
      ),
    },
  };
};

const byPhone = ({ sums, burntL, ...trip }) => {
  const driven = scaled(sums.driven, PHONE_TIMES);
  return {
    ...trip,
    lessons: {},
    burntL: PHONE_TIMES * burntL,
    sums: { ...sums, km: PHONE_TIMES * sums.km, measured: null, driven, unmeasured: driven },
  };
};

const weeklyFillUps = (trips, weeks, firstMs, normal) => {
  let [odometerKm, lackingL] = [50_000, 0];
  return range(weeks + 1).map((week) => {
    const driven = trips.filter((trip) => trip.week === week - 1);
    const litres = sum(driven, ({ burntL }) => burntL) + lackingL || 30;
    lackingL = LEVEL_L * normal();
    odometerKm += sum(driven, ({ sums }) => sums.km);
    return {
      id: `${week}`,
      atMs: firstMs + 7 * week * DAY_MS,
      litres: litres - lackingL,
      odometerKm,
      full: true,
    };
  });
};

/**
 * Gives `lifeOf({ weeks, from, share, isPhone, ...diary })`, another each time, whose car burns `share` more from week
 * `from` on. `carAfter(week, { isMarked })` is the car that a driver then sees, and `hintsOf(week)` the lasting
 * hint on each report of that week, with nothing marked. Weeks count from 1 there.
 */
export const createLives = ({ seed, stock }) => {
  const diaryOf = createMonths({ seed, stock });
  const normal = randomNormal.source(randomLcg(seed + 0.5))();
  return async ({ share = 0, isPhone, ...diary }) => {
    const { weeks, from } = diary;
    let spell = WEATHER.spread * normal();
    const weather = range(weeks).map(
      () => (spell = WEATHER.kept * spell + Math.sqrt(1 - WEATHER.kept ** 2) * WEATHER.spread * normal()),
    );
    const trips = (await diaryOf(diary))
      .map((trip) => burning(trip, Math.exp(weather[trip.week]) * (trip.week >= from ? 1 + share : 1)))
      .map((trip) => (isPhone ? byPhone(trip) : trip));
    const firstMs = Math.floor(trips[0].startedAt / DAY_MS) * DAY_MS;
    const fillUps = isPhone ? weeklyFillUps(trips, weeks, firstMs, normal) : [];
    const change = { id: "change", name: "Roof box", atMs: firstMs + 7 * from * DAY_MS };
    const tripsUpTo = (week) => trips.filter((trip) => trip.week < week);
    const carAfter = (week, { isMarked = true } = {}) =>
      carOf(tripsUpTo(week), { fillUps: fillUps.slice(0, week + 1), changes: isMarked ? [change] : [] });
    const hintsOf = (week) => {
      const [driven, car] = [tripsUpTo(week), carAfter(week, { isMarked: false })];
      const rests = readRests(driven, car);
      return driven.filter((trip) => trip.week === week - 1).map((trip) => findLastingRest(trip, rests, car));
    };
    return { trips, change, carAfter, hintsOf };
  };
};
