// Holds a journey's ways against each other, and its hours, with all else that moves its fuel taken out.
import { cross, group, mean, sum, variance } from "d3-array";
import { daysInYear } from "date-fns/constants";
import { studentt } from "jstat";
import { median } from "../../../utils/median.js";
import { addTo, quadratic } from "../../../utils/matrix.js";
import { litresOf } from "../../car/estimate.js";
import { DEAD_BAND } from "../findUsual.js";
import { fitEffects } from "./fitEffects.js";
import { LEAST_TRIPS, READ } from "./limits.js";
import { dayOfTrip, isWeekend } from "./times.js";

/** How much each of these may move a trip's fuel, as a share of it. */
const SPREADS = { way: 1, hour: 0.15, source: 0.3, weekend: 0.15, season: 0.05 };
/** The chance of any false claim on one page, and how it is shared out. Hours are the lesser choice. */
const RISK = { total: 0.04, way: 3, hour: 1 };
/** Two options are much the same once a difference of this share would have shown. */
const TELLING_SHARE = 0.1;
/** These come with the day, and not with the way or the hour. */
const SET_ASIDE = ["cold", "waiting"];

const oneFor = (option, kind) => {
  const members = new Set(option.trips);
  return { option, spread: SPREADS[kind], of: (trip) => Number(members.has(trip)) };
};

const termsOf = (trips, ways, hours) => {
  const sources = [...group(trips, ({ fuel }) => fuel.source).values()];
  const [angle, first] = [(trip) => (2 * Math.PI * dayOfTrip(trip)) / daysInYear, trips[0]];
  return [
    ...ways.map((way) => oneFor(way, "way")),
    ...hours.map((hour) => oneFor(hour, "hour")),
    ...sources.slice(1).map((each) => oneFor({ trips: each }, "source")),
    oneFor({ trips: trips.filter((trip) => isWeekend(dayOfTrip(trip))) }, "weekend"),
    ...[Math.cos, Math.sin].map((wave) => ({
      spread: SPREADS.season,
      of: (trip) => wave(angle(trip)) - wave(angle(first)),
    })),
  ];
};

const kmOf = ({ sums }) => sums.km;

/** The mean of an option's model terms for each litre that they give. */
const mixOf = ({ trips }, car) =>
  trips.reduce(
    (total, { sums }) =>
      addTo(total, sums.driven, 1 / (trips.length * litresOf(car, sums.driven) || Infinity)),
    car.coefficients.map(() => 0),
  );

/**
 * The variance of a difference that more trips would not take away. Estimates are all wrong in the same way on one
 * kind of road, by as much as is unknown of the car.
 */
const modelDoubt = (one, other, car) => {
  const estimated = mean([...one.trips, ...other.trips], ({ fuel }) => Number(fuel.source === null));
  return (
    estimated && estimated ** 2 * quadratic(car.covariance, addTo(mixOf(one, car), mixOf(other, car), -1))
  );
};

/**
 * Each of the `ways` and `hours` is `{ trips }`, and each trip is on one of the ways. A trip's value is its litres
 * without what is set aside, over its way's ordinary length, since a recording may have begun late.
 */
const fitOptions = (trips, ways, hours) => {
  const lengths = new Map(ways.flatMap((way) => cross(way.trips, [median(way.trips, kmOf)])));
  const stretched = (amountOf) => trips.map((trip) => (amountOf(trip) * lengths.get(trip)) / kmOf(trip));
  const litres = stretched(
    ({ fuel, added }) =>
      fuel.totalL - sum(added?.causes ?? [], ({ kind, fuelL }) => SET_ASIDE.includes(kind) && fuelL),
  );
  const seconds = stretched(({ durationS, sums }) => durationS - sums.measures.waiting.seconds);
  const [meanL, meanS] = [mean(litres), mean(seconds)];
  const terms = termsOf(trips, ways, hours);
  const fit = fitEffects(
    trips.map((trip) => terms.map(({ of }) => of(trip))),
    litres.map((value) => value / meanL - 1),
    terms.map(({ spread }) => spread),
  );
  const addedS = fit.effectsOn(seconds.map((value) => value - meanS));
  const lengthVariance = variance(trips, (trip) => kmOf(trip) / lengths.get(trip)) ?? 0;
  const options = terms.map(({ option }, index) => ({
    ...option,
    index,
    share: fit.effects[index],
    addedL: fit.effects[index] * meanL,
    addedS: addedS[index],
  }));
  return {
    ...fit,
    lengthVariance,
    ways: options.slice(0, ways.length),
    hours: options.slice(ways.length, ways.length + hours.length),
  };
};

const byChance = (counts) => sum(counts, (count) => 1 / count);

/**
 * Two options differ if |difference| > t(1 − risk / 2, freedom) × √variance. The variance is the trips' own, which falls
 * with their number, plus what is `tangled` with other effects, plus the model's doubt.
 */
const judge = ({ about, better, worse }, risk, fit, car) => {
  const { covariance: c, scatter, freedom, lengthVariance } = fit;
  const counts = [better.trips.length, worse.trips.length];
  const [i, j] = [better.index, worse.index];
  const tangled = c[i][i] + c[j][j] - 2 * c[i][j] - scatter ** 2 * byChance(counts);
  const lasting = tangled + modelDoubt(better, worse, car);
  const ofATrip = scatter ** 2 + (about === "way" ? lengthVariance : 0);

  const steps = [];
  for (let more = 0; ; more++) {
    const t = studentt.inv(1 - risk / 2, Math.max(1, freedom + more));
    const isEnough = Math.min(...counts) >= LEAST_TRIPS;
    steps.push({ t, margin: isEnough ? t * Math.sqrt(lasting + ofATrip * byChance(counts)) : Infinity });
    const rarer = counts[0] <= counts[1] ? 0 : 1;
    if (counts[rarer]++ >= READ.tripsOfWay) break;
  }
  const tripsToShow = (share) => steps.findIndex(({ margin }) => margin < share);

  const difference = worse.share - better.share;
  const [toShowThis, toShowAny] = [difference > DEAD_BAND.trip ? difference : 0, TELLING_SHARE].map(
    tripsToShow,
  );
  if (toShowThis === 0) return { kind: "shown" };
  if (toShowThis > 0) return { kind: "tooFew", moreTrips: toShowThis };
  if (toShowAny === 0) return { kind: "alike" };
  if (toShowAny > 0) return { kind: "tooFew", moreTrips: toShowAny };
  return { kind: steps.at(-1).t ** 2 * tangled > TELLING_SHARE ** 2 ? "tangled" : "unclear" };
};

const pairsOf = (about, options) =>
  options.flatMap((one, index) =>
    options.slice(index + 1).map((other) => {
      const [better, worse] = one.share <= other.share ? [one, other] : [other, one];
      return { about, better, worse };
    }),
  );

const isHabit = ({ trips }) => trips.length >= LEAST_TRIPS;
const isTested = ({ better, worse }) => isHabit(better) && isHabit(worse);

/**
 * The `ways` with what each adds in litres and seconds, and a verdict on each of the `pairs` of ways and of hours. The
 * risk is divided among all the pairs that have trips enough for a claim (Bonferroni).
 */
export const compareOptions = ({ trips, ways, hours }, car) => {
  const fit = fitOptions(trips, ways, hours);
  const named = fit.ways.filter(({ letter }) => letter);
  const pairs = [...pairsOf("way", named), ...pairsOf("hour", fit.hours.filter(isHabit))];
  const tested = group(pairs.filter(isTested), ({ about }) => about);
  const riskOf = ({ about }) =>
    (RISK.total * RISK[about]) /
    sum(new Set([about, ...tested.keys()]), (kind) => RISK[kind]) /
    (tested.get(about)?.length ?? 1);
  return { ways: named, pairs: pairs.map((pair) => ({ ...pair, ...judge(pair, riskOf(pair), fit, car) })) };
};
