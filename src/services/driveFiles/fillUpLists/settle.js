import { count, cross, groups, max, pairs, sum } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import { factorBetween } from "../../../utils/factorBetween.js";
import { median } from "../../../utils/median.js";
import { believedPrice, isUsualPrice } from "../../../utils/regions.js";
import { KM_PER_MILE, LITRES_PER_GALLON, LITRES_PER_UK_GALLON, UNIT_SYSTEMS } from "../../../utils/units.js";
import { odometerOf, tripOf } from "./inOrder.js";

// Each function gives the readings that a list leaves open, the likeliest first. Evidence only ever rules readings out,
// and evidence that would rule out all of them counts for nothing.

export const KM_IN = { km: 1, mi: KM_PER_MILE };
export const LITRES_IN = { L: 1, usGal: LITRES_PER_GALLON, ukGal: LITRES_PER_UK_GALLON };

/** The two gallons, which are the nearest units, differ by a fifth. */
const SAME_CONSUMPTION = 1.08;
const TANKS_COMPARED = 30;
const LONGEST_USUAL_MS = 360 * millisecondsInDay;
const POSSIBLE_L_PER_100 = [1, 40];

const narrow = (options, ...tests) =>
  tests.reduce((left, fits) => {
    const fitting = left.length > 1 ? left.filter(fits) : left;
    return fitting.length ? fitting : left;
  }, options);

const bestFirst = (options, scoreOf) => [...options].sort((a, b) => scoreOf(b) - scoreOf(a));

/** What all the `sources` that speak of a `kind` of unit allow, else what any of them does. Null if none speaks. */
const allowedBy = (sources, kind) => {
  const said = sources.map((stated) => stated?.[kind]).filter((units) => units?.length);
  if (!said.length) return null;
  return narrow([...new Set(said.flat())], (unit) => said.every((units) => units.includes(unit)));
};

/** The one of the vehicle's name comes first, and else the one with most rows. */
export const carsIn = (rows, vehicleName) =>
  bestFirst(
    groups(
      rows.filter(({ car, date }) => car && date),
      ({ car }) => car.toLowerCase(),
    ),
    ([name, own]) => (name === vehicleName.toLowerCase() ? Infinity : own.length),
  ).map(([, [{ car }]]) => car);

export const isOpenDate = ({ date }) =>
  Boolean(date) && (date.dayFirst !== date.monthFirst || date.dayFirst !== date.yearFirst);

export const dateOrdersOf = (rows, { columns, declared }, { format, todayMs }) => {
  const dated = rows.filter(({ date }) => date);
  if (!dated.some(isOpenDate)) return ["dayFirst"];
  const byOdometer = dated.filter(({ odometer }) => odometer > 0).sort((a, b) => a.odometer - b.odometer);
  const rise = (some, order) =>
    pairs(some.map(({ date }) => date[order]).filter(Boolean)).every(([a, b]) => a <= b);
  const stepOf = (order) => median(pairs(dated, (a, b) => Math.abs(a.date[order] - b.date[order]) || null));
  const orders = format.units === "us" ? ["monthFirst", "dayFirst"] : ["dayFirst", "monthFirst"];
  const counts = new Map(
    [...orders, "yearFirst"].map((order) => [order, count(dated, ({ date }) => date[order])]),
  );
  return narrow(
    [...counts.keys()],
    (order) => counts.get(order) === max(counts.values()),
    // A day that is read as the year puts years between fill-ups.
    (order) => !(stepOf(order) > LONGEST_USUAL_MS),
    (order) => rise(byOdometer, order),
    (order) => allowedBy([columns.date, declared], "dateOrder")?.includes(order),
    (order) => order === "dayFirst" && dated.every(({ date }) => date.hasPoints),
    (order) => rise(dated, order) || rise([...dated].reverse(), order),
    (order) => dated.every(({ date }) => date[order] <= todayMs),
  );
};

/** The last row of each of the latest tanks, with the tank's `amount` and `distance` in the file's units. */
const tanksIn = (rows, reading) =>
  pairs(rows.flatMap(({ full }, i) => (full ? i : [])))
    .slice(-TANKS_COMPARED)
    .flatMap(([first, last]) => {
      const since = rows.slice(first + 1, last + 1);
      const [from, to] = [odometerOf(rows[first], reading), odometerOf(rows[last], reading)];
      const trips = since.map((row) => tripOf(row, reading));
      const isWhole = since.every(({ followsMissed, amount }) => !followsMissed && amount > 0);
      if (!isWhole || (!(from && to) && trips.includes(null))) return [];
      const distance = from && to ? Math.max(0, to - from) : sum(trips);
      return { ...rows[last], amount: sum(since, ({ amount }) => amount), distance };
    });

const lPer100Of = ({ amount, distance }, units) =>
  (100 * amount * LITRES_IN[units.fuel]) / (distance * KM_IN[units.distance]);

const ALL_UNITS = cross(Object.keys(KM_IN), Object.keys(LITRES_IN), (distance, fuel) => ({ distance, fuel }));

/** Kilometres go with gallons only where the file says so. */
const namedUnits = (rows, { columns, declared }) => {
  const { odometer, trip, distance, amount } = columns;
  const [distances, fuels] = ["distance", "fuel"].map(
    (kind) =>
      allowedBy([odometer, trip, distance, amount, declared], kind) ??
      allowedBy(
        rows.map(({ stated }) => stated),
        kind,
      ),
  );
  return ALL_UNITS.filter(
    (units) =>
      (distances?.includes(units.distance) ?? true) &&
      (fuels?.includes(units.fuel) ?? (units.distance === "mi" || units.fuel === "L")),
  );
};

/** Whether a column named "km" or "Mileage" is the odometer, by the consumption that each reading would give. */
export const distanceKindsOf = (rows, list) => {
  const { distance, odometer, trip } = list.columns;
  if (!distance || odometer || trip) return [odometer && !trip && distance ? "trip" : "odometer"];
  const [least, most] = POSSIBLE_L_PER_100;
  const asFull = rows.map((row) => ({ ...row, full: true }));
  return narrow(["odometer", "trip"], (distanceIs) => {
    const tanks = tanksIn(asFull, { distanceIs });
    return namedUnits(rows, list).some((units) => {
      const lPer100 = median(tanks, (tank) => Math.min(2 * most, lPer100Of(tank, units)));
      return !(lPer100 < least || lPer100 > most);
    });
  });
};

/**
 * Each `{ distance, fuel }` that the names allow, and that gives the file's own consumption. `countHere(units)` is how
 * many of the rows would then be fill-ups that the vehicle has.
 */
export const unitsOf = (rows, list, { reading, format, countHere }) => {
  const tanks = tanksIn(rows, reading).filter(({ consumption, distance }) => consumption > 0 && distance);
  const named = allowedBy([list.columns.consumption, list.declared], "consumption");
  const givesConsumption = (units) =>
    (
      named ?? Object.keys(UNIT_SYSTEMS).filter((name) => UNIT_SYSTEMS[name].distance.unit === units.distance)
    ).some((name) => {
      const { convert } = UNIT_SYSTEMS[name].consumption;
      return (
        factorBetween(
          median(tanks, (tank) => convert(lPer100Of(tank, units)) / tank.consumption),
          1,
        ) < SAME_CONSUMPTION
      );
    });

  let open = namedUnits(rows, list);
  const isContradicted = named && !open.some(givesConsumption);
  open = isContradicted ? [...open, ...ALL_UNITS.filter(givesConsumption)] : narrow(open, givesConsumption);
  if (open.length > 1) {
    const counts = new Map(open.map((units) => [units, countHere(units)]));
    open = narrow(open, (units) => counts.get(units) === max(counts.values()));
  }
  const gallon = format.units === "uk" ? "ukGal" : "usGal";
  return bestFirst(
    open,
    ({ distance, fuel }) =>
      2 * ((fuel === "L") === (distance === "km" || format.units === "uk")) +
      (distance === format.distance.unit) +
      (fuel === gallon) / 2,
  );
};

/** Whether a column named "Price" is the total. A total follows the amount, and some prices no litre has. */
export const priceKindsOf = (rows, { columns }, { reading, format }) => {
  const priced = rows.filter(({ price, amount }) => price > 0 && amount > 0);
  if (!priced.length) return ["perUnit"];
  const { code } = format.money.currency;
  const perUnitIf = {
    total: ({ price, amount }) => price / amount,
    perUnit: ({ price, cost, amount }) => (cost ? cost / amount : price),
  };
  const unevenness = (kind) =>
    median(pairs(priced.map(perUnitIf[kind]), (a, b) => Math.abs(Math.log(a / b)))) ?? 0;
  const followsAmount = 2 * unevenness("total") < unevenness("perUnit");
  // Beside it, a column named "Total" may be a running sum.
  if (columns.cost) return [followsAmount ? "total" : "perUnit"];
  if (columns.unitPrice) return ["total"];
  return narrow(
    bestFirst(Object.keys(perUnitIf), (kind) => -unevenness(kind)),
    (kind) => {
      const perL = median(priced, perUnitIf[kind]) / LITRES_IN[reading.fuel];
      return isUsualPrice(kind === "total" ? perL : believedPrice(perL, code), code);
    },
    // Even prices prove nothing, since some drivers always pay the same sum.
    (kind) => kind === "total" && followsAmount,
  );
};
