import { greatest, range, rollups, sum } from "d3-array";
import { daysInWeek } from "date-fns/constants";
import { dayOf, firstOfMonth, mondayOf } from "../../utils/calendar.js";
import { splitLitres } from "./accountFor.js";
import { DEAD_BAND, trendOf } from "./findUsual.js";
import { areOfLikePace } from "./roads.js";
import { SHORTEST_CONSUMPTION_KM, appraise, hasCauses, isComparable, showsEstimates } from "./standing.js";

/** They also cover all of last month. */
export const CHARTED_WEEKS = 12;
/** Less than this is one errand, which says little about how someone drives. */
const ENOUGH = { trips: 3, km: 15 };
const COMPARED_WEEKS = 4;

/** The Monday of the earliest of the `count` weeks that end with today's. */
export const firstDayOf = (count, today) => mondayOf(today) - (count - 1) * daysInWeek;

const entryOf = ({ startedAt, distanceKm, sums }, day, car) => {
  if (!sums) return { day, km: distanceKm ?? 0, isPending: true };
  const appraisal = appraise(sums, car);
  const { totalL, estimatedL, source } = appraisal.fuel;
  return {
    day,
    km: sums.km,
    measures: sums.measures,
    totalL,
    estimatedL,
    source,
    isComparable: isComparable(appraisal),
    driverL: hasCauses(appraisal) ? splitLitres(sums, car, appraisal.fuel).driverL : 0,
    cost: totalL * car.priceAt(startedAt),
  };
};

/** After a flight west, a trip's own date can be tomorrow's. A later one comes from a wrong clock, and is in no week yet. */
const entriesOf = (trips, car, today) =>
  trips.flatMap((trip) => {
    const day = dayOf(trip.startedAt, trip.utcOffsetMin);
    return day > today + 1 ? [] : entryOf(trip, Math.min(today, day), car);
  });

const within = (entries, fromDay, toDay = Infinity) =>
  entries.filter(({ day }) => day >= fromDay && day < toDay);

/** @returns {import("../shapes/progress.js").Period} */
const periodOf = (entries, isPriced, fromDay) => {
  const period = { fromDay, tripCount: 0, pendingCount: 0, km: 0, measuredL: 0, estimatedL: 0, cost: 0 };
  let [fuelKm, driverL] = [0, 0];
  for (const entry of entries) {
    period.tripCount++;
    period.km += entry.km;
    if (entry.isPending) {
      period.pendingCount++;
      continue;
    }
    period.measuredL += entry.totalL - entry.estimatedL;
    period.estimatedL += entry.estimatedL;
    period.cost += entry.cost;
    fuelKm += entry.km;
    driverL += entry.driverL;
  }
  const per100 = (litres) => (fuelKm >= SHORTEST_CONSUMPTION_KM ? (100 * litres) / fuelKm : null);
  return {
    ...period,
    cost: isPriced ? period.cost : null,
    lPer100: per100(period.measuredL + period.estimatedL),
    driverLPer100: per100(driverL),
  };
};

const isEnough = (entries) => entries.length >= ENOUGH.trips && sum(entries, ({ km }) => km) >= ENOUGH.km;

/** The trips that a verdict may rest on: the comparable ones, of the fuel source that covers most since that day. */
const alikeSince = (entries, fromDay) => {
  const comparable = entries.filter((entry) => entry.isComparable);
  const kmBySource = rollups(
    within(comparable, fromDay),
    (some) => sum(some, ({ km }) => km),
    ({ source }) => source,
  );
  const [source] = greatest(kmBySource, ([, km]) => km) ?? [];
  return comparable.filter((entry) => entry.source === source);
};

/** The driver's part is judged in litres for the distance. As a share, it would shrink whenever traffic got worse. */
const courseOf = (latest, earlier) => {
  const [lately, before] = [periodOf(latest), periodOf(earlier)];
  return {
    driver: areOfLikePace(latest, earlier)
      ? trendOf(lately.driverLPer100 - before.driverLPer100, DEAD_BAND.part * before.lPer100)
      : "otherRoads",
    fuel: trendOf(lately.lPer100 - before.lPer100, DEAD_BAND.trip * before.lPer100),
    fuelShare: lately.lPer100 / before.lPer100 - 1,
  };
};

const judge = (weeks, entries, between) => {
  const starts = weeks
    .filter(({ lPer100 }) => lPer100 !== null)
    .map(({ fromDay }) => fromDay)
    .reverse();
  for (const [index, fromDay] of starts.entries()) {
    const alike = alikeSince(entries, fromDay);
    const lately = within(alike, fromDay);
    if (!isEnough(lately)) continue;
    const before = within(alike, starts[index + COMPARED_WEEKS] ?? starts.at(-1), fromDay);
    return { lately: between(fromDay), course: isEnough(before) ? courseOf(lately, before) : null };
  }
  return { lately: starts.length ? between(starts.at(-1)) : null, course: null };
};

/**
 * A trip belongs whole to the date on which it started, by the clock of the place where it was driven.
 * `trips` are one vehicle's, and cover the last `weekCount` weeks.
 * @returns {import("../shapes/progress.js").Progress}
 */
export const progressOf = ({ trips, car, today, weekCount = CHARTED_WEEKS }) => {
  const entries = entriesOf(trips, car, today);
  const between = (fromDay, toDay) =>
    periodOf(within(entries, fromDay, toDay), car.priceAt(Infinity) !== null, fromDay);
  const withBefore = (startOf) => ({
    now: between(startOf(today)),
    before: between(startOf(startOf(today) - 1), startOf(today)),
  });
  const all = range(firstDayOf(weekCount, today), today + 1, daysInWeek).map((monday) =>
    between(monday, monday + daysInWeek),
  );
  const first = all.findIndex(({ tripCount }) => tripCount > 0);
  const weeks = first < 0 ? [] : all.slice(first);
  return {
    showsLitres: showsEstimates(car),
    weeks,
    week: withBefore(mondayOf),
    month: withBefore(firstOfMonth),
    ...judge(weeks, entries, between),
  };
};
