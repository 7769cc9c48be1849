// Whether a journey's trips show one way or hour to be better than another and, if not, what it would take.
import { group, least, max, mean, sort, sum } from "d3-array";
import { addTo, quadratic } from "../../../utils/matrix.js";
import { litresOf } from "../../car/estimate.js";
import { noTerms } from "../../car/terms.js";
import { DEAD_BAND } from "../findUsual.js";
import { isBeyond } from "../margin.js";
import { LEAST_TRIPS, READ } from "./limits.js";

/** The chance of any false claim on one page, and how it is shared out. */
const RISK = { total: 0.035, way: 3, hour: 1 };
/** Two options are much the same once a difference of this share would have shown. */
const TELLING_SHARE = 0.1;

/** The mean of an option's model terms for each litre that they give. */
const mixOf = ({ trips }, car) =>
  trips.reduce((total, { sums }) => {
    const fuelL = litresOf(car, sums.driven);
    return addTo(total, sums.driven, fuelL && 1 / (fuelL * trips.length));
  }, noTerms());

/** Estimates on one kind of road are all wrong in the same way, by what is unknown of the car. This is its variance. */
const modelDoubt = (one, other, car) => {
  const estimated = mean([...one.trips, ...other.trips], ({ fuel }) => Number(fuel.source === null));
  if (!estimated) return 0;
  return estimated ** 2 * quadratic(car.covariance, addTo(mixOf(one, car), mixOf(other, car), -1));
};

/** A few trips can agree by luck, so they are taken to scatter no less than the many. */
const samplesOf = (options) =>
  options.map(({ trips, variance, freedom }) => ({
    count: trips.length,
    variance: max(options, (other) => (other.trips.length > trips.length ? other.variance : variance)),
    freedom,
  }));

/** Whether a pair's difference `isShown`, and its `outlook` if it is not. */
const judge = ({ better, worse }, risk, fit, car) => {
  const tangle = [fit.tangleOf(better, worse), fit.freedom];
  const doubt = [modelDoubt(better, worse, car), Infinity];
  const wouldShow = (share, samples) =>
    share > DEAD_BAND.trip &&
    samples.every(({ count }) => count >= LEAST_TRIPS) &&
    isBeyond(
      share,
      [...samples.map((each) => [each.variance / each.count, each.freedom]), tangle, doubt],
      risk,
    );

  /** Each further trip is on the rarer of the two. Null if it takes more than are ever read. */
  const tripsToShow = (share) => {
    const samples = samplesOf([better, worse]);
    let more = 0;
    for (; !wouldShow(share, samples); more++) {
      const rarer = least(samples, ({ count }) => count);
      if (rarer.count >= READ.latestTrips / 2) return null;
      rarer.count++;
      rarer.freedom++;
    }
    return more;
  };

  const difference = worse.share - better.share;
  const outlook = () => {
    const moreTrips = tripsToShow(difference) ?? tripsToShow(TELLING_SHARE);
    if (moreTrips) return { kind: "tooFew", moreTrips };
    if (moreTrips === 0 && difference < TELLING_SHARE / 2) return { kind: "alike" };
    const missing = sum([better, worse], ({ trips }) => Math.max(0, LEAST_TRIPS - trips.length));
    if (missing) return { kind: "tooFew", moreTrips: missing };
    return { kind: isBeyond(TELLING_SHARE, [tangle], risk) ? "unclear" : "tangled" };
  };
  return { isShown: wouldShow(difference, samplesOf([better, worse])), outlook };
};

const pairsOf = (about, unsorted) =>
  sort(unsorted, ({ trips }) => -trips.length).flatMap((one, index, options) =>
    options.slice(index + 1).map((other) => {
      const [better, worse] = one.share <= other.share ? [one, other] : [other, one];
      return { about, better, worse };
    }),
  );

const isHabit = ({ trips }) => trips.length >= LEAST_TRIPS;

/**
 * Each pair of the `fit`'s ways and of its hours, the most driven first, as `{ about, better, worse }` with what
 * `judge` makes of it. The risk is divided among all the pairs that could be claimed (Bonferroni).
 */
export const compareOptions = (fit, car) => {
  const pairs = [...pairsOf("way", fit.ways), ...pairsOf("hour", fit.hours)];
  const tested = group(
    pairs.filter(({ better, worse }) => isHabit(better) && isHabit(worse)),
    ({ about }) => about,
  );
  const riskOf = ({ about }) =>
    (RISK.total * RISK[about]) /
    sum(new Set([about, ...tested.keys()]), (kind) => RISK[kind]) /
    (tested.get(about)?.length ?? 1);
  return pairs.map((pair) => ({ ...pair, ...judge(pair, riskOf(pair), fit, car) }));
};
