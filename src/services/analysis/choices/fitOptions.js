// What each of a journey's ways and hours adds to a trip, with all else that moves its fuel taken out.
import { cross, group, mean, sum, variance } from "d3-array";
import { daysInYear } from "date-fns/constants";
import { dayOfTrip } from "../../../utils/calendar.js";
import { fitEffects } from "./fitEffects.js";
import { isWeekend } from "./times.js";

/** How much each of these may move a trip's fuel, as a share of it. */
const SPREADS = { way: 1, hour: 0.15, source: 0.3, weekend: 0.15, season: 0.05 };
/**
 * These come with the day, and not with the way or the hour. Hurrying stays in: so few trips cannot tell it from a way's
 * own speed, and taking it out makes for false claims.
 */
const SET_ASIDE = ["cold", "waiting"];

const oneFor = (members, kind) => ({ spread: SPREADS[kind], of: (trip) => Number(members.includes(trip)) });

/** The ways' terms come first, and then the hours'. */
const termsOf = (trips, ways, hours) => {
  const [, ...otherSources] = group(trips, ({ fuel }) => fuel.source).values();
  const angleOf = (trip) => (2 * Math.PI * dayOfTrip(trip)) / daysInYear;
  return [
    ...ways.map((way) => oneFor(way.trips, "way")),
    ...hours.map((hour) => oneFor(hour.trips, "hour")),
    ...otherSources.map((members) => oneFor(members, "source")),
    { spread: SPREADS.weekend, of: (trip) => Number(isWeekend(dayOfTrip(trip))) },
    ...[Math.cos, Math.sin].map((wave) => ({ spread: SPREADS.season, of: (trip) => wave(angleOf(trip)) })),
  ];
};

const kmOf = ({ sums }) => sums.km;

/** By the car as it is, so that a roof box is not blamed on the way that was taken with it. */
const litresOf = ({ fuel, byKind, sinceThen }) =>
  sinceThen * (fuel.totalL - sum(SET_ASIDE, (kind) => byKind[kind]));

const secondsOf = ({ durationS, sums }) => durationS - sums.measures.waiting.seconds;

/**
 * Each of the `ways` and `hours` has its `trips`, and each trip is on one of the ways. They are given back with:
 * - `share`, `addedL` and `addedS`: what each adds to a trip, of which only differences mean anything;
 * - `variance`: of one of its trips, as a share squared, and the degrees of `freedom` that this rests on.
 *
 * `tangleOf` two of them is the variance that their difference has from other effects that came with them.
 */
export const fitOptions = (trips, ways, hours) => {
  // A recording may have begun late, so a trip counts at its way's mean length.
  const lengths = new Map(ways.flatMap((way) => cross(way.trips, [mean(way.trips, kmOf)])));
  const stretchOf = (trip) => lengths.get(trip) / kmOf(trip);
  const [litres, seconds] = [litresOf, secondsOf].map((of) =>
    trips.map((trip) => of(trip) * stretchOf(trip)),
  );
  const [meanL, meanS] = [mean(litres), mean(seconds)];
  const terms = termsOf(trips, ways, hours);
  const { effects, effectsOn, covariance, scatter, scatterOf, freedom } = fitEffects(
    trips.map((trip) => terms.map(({ of }) => of(trip))),
    litres.map((value) => value / meanL - 1),
    terms.map(({ spread }) => spread),
  );
  const addedS = effectsOn(seconds.map((value) => value - meanS));

  const fitted = (options, firstTerm, lengthVarianceOf) =>
    options.map((option, index) => {
      const term = firstTerm + index;
      const own = (option.trips.length - 1) * Math.min(1, freedom / (trips.length - options.length)) || 0;
      const indices = option.trips.map((trip) => trips.indexOf(trip));
      return {
        ...option,
        term,
        share: effects[term],
        addedL: effects[term] * meanL,
        addedS: addedS[term],
        variance: scatterOf(indices, own) ** 2 + lengthVarianceOf(option),
        freedom: own,
      };
    });
  return {
    ways: fitted(ways, 0, (way) => variance(way.trips, stretchOf) ?? 0),
    hours: fitted(hours, ways.length, () => 0),
    freedom,
    tangleOf: (one, other) => {
      const [i, j] = [one.term, other.term];
      const ofDifference = covariance[i][i] + covariance[j][j] - 2 * covariance[i][j];
      const ofTrips = scatter ** 2 * (1 / one.trips.length + 1 / other.trips.length);
      // The few trips that tell the effects apart may be those that scatter most.
      return (
        Math.max(0, ofDifference - ofTrips) *
        Math.max(1, one.variance / scatter ** 2, other.variance / scatter ** 2)
      );
    },
  };
};
