// How much less the driver added in the later weeks than in the first, and how far chance and traffic could move that.
import { rollups, sum } from "d3-array";
import { OWN_CAUSES } from "../savings.js";

/** What gives each of the driver's causes its chance: any distance, fast road, and long waits. */
const CHANCES = {
  uneven: ({ km }) => km,
  speed: ({ fastRoadKm }) => fastRoadKm,
  waiting: ({ measures, switchedOffS }) => measures.waiting.seconds + switchedOffS,
};

/**
 * Standard deviations of what the roads can do to the driver's part for months on end, as shares of the fuel: with no
 * sign of it, on `oneWay` or on roads that are only `alike`, and for a change in the share of the time that is `heldUp`.
 * Traffic both forces slowdowns and holds the speed down, so it can pull either way and cannot be subtracted.
 */
const LASTING = { oneWay: 0.01, alike: 0.02, heldUp: 0.14 };
/** The driver's part of real commutes strays by this share of the fuel from day to day. */
const COMMON_SCATTER = 0.02;

const kmOf = ({ sums }) => sums.km;
const heldUpSOf = ({ sums: { measures } }) => measures.stops.seconds + measures.crawling.seconds;

const sideOf = (weeks) => {
  const trips = weeks.flat();
  const km = sum(trips, kmOf);
  const causes = OWN_CAUSES.map((kind) => {
    const chances = sum(trips, ({ sums }) => CHANCES[kind](sums));
    return { kind, chances, rate: chances && sum(trips, ({ litres }) => litres[kind]) / chances };
  });
  const heldUp = sum(trips, heldUpSOf) / sum(trips, ({ durationS }) => durationS);
  return { trips, km, causes, heldUp, weekCount: weeks.length };
};

/** How far each trip of one side pulls the result, by straying from that side's rates, and how far one commonly does. */
const pullsOf = ({ trips, causes, weekCount }, atStake, fuelL) =>
  trips.map(({ week, sums, litres }) => {
    const pullL = sum(causes, ({ kind, chances, rate }, i) =>
      chances ? (atStake[i] * (litres[kind] - rate * CHANCES[kind](sums))) / chances : 0,
    );
    const unbiased = (count) => pullL * Math.sqrt(count / (count - 1));
    return {
      week,
      amongWeeksL: unbiased(weekCount),
      amongTripsL: unbiased(trips.length),
      commonL: (COMMON_SCATTER * fuelL) / trips.length,
    };
  });

/** For each cause, saved = (first litres a chance − later litres a chance) × the chances that both sides had. */
const compareSet = ({ first, later, isOneWay }) => {
  const [before, since] = [sideOf(first), sideOf(later)];
  const atStake = since.causes.map(({ chances }, i) =>
    Math.min(chances, (before.causes[i].chances * since.km) / before.km),
  );
  const fuelL = sum(since.trips, ({ modelledL }) => modelledL);
  return {
    savedL: atStake.map((chances, i) => chances * (before.causes[i].rate - since.causes[i].rate)),
    firstPulls: pullsOf(before, atStake, fuelL),
    laterPulls: pullsOf(since, atStake, fuelL),
    unseenL: fuelL * (isOneWay ? LASTING.oneWay : LASTING.alike),
    trafficL: fuelL * LASTING.heldUp * Math.abs(since.heldUp - before.heldUp),
  };
};

/**
 * The trips of one week share their traffic, so their pulls are added before they are squared. A few weeks can agree
 * by luck, so they are taken to scatter no less than their trips would make them, nor than is common.
 */
const scatterPartOf = (pulls) => {
  const weeks = rollups(
    pulls,
    (own) => sum(own, ({ amongWeeksL }) => amongWeeksL) ** 2,
    ({ week }) => week,
  );
  const ofWeeks = sum(weeks, ([, square]) => square);
  const ofTrips = sum(pulls, ({ amongTripsL }) => amongTripsL ** 2);
  const common = sum(pulls, ({ commonL }) => commonL ** 2);
  return [Math.max(ofWeeks, ofTrips, common), weeks.length - 1];
};

/**
 * The `sets` are those of `likeTrips`, where each trip has its `litres` by cause and its `modelledL`, all by one car.
 * @returns {{ byCause: { kind: string, fuelL: number }[], parts: [number, number][] }} What was saved, and the `parts`
 * of its variance, each with its degrees of freedom.
 */
export const compareWeeks = (sets) => {
  const compared = sets.map(compareSet);
  return {
    byCause: OWN_CAUSES.map((kind, i) => ({ kind, fuelL: sum(compared, ({ savedL }) => savedL[i]) })),
    parts: [
      scatterPartOf(compared.flatMap(({ firstPulls }) => firstPulls)),
      scatterPartOf(compared.flatMap(({ laterPulls }) => laterPulls)),
      [sum(compared, ({ unseenL }) => unseenL) ** 2, Infinity],
      [sum(compared, ({ trafficL }) => trafficL) ** 2, Infinity],
    ],
  };
};
