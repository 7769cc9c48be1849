import { greatest, group, mean } from "d3-array";
import { areOfLikeLength, areOfLikePace, costlyKmIn } from "./roads.js";
import { scatterOf } from "./scatter.js";
import { clamp } from "./series.js";
import { appraise, areComparable } from "./standing.js";

export const COMPARED_TRIPS = 5;
/** A journey's usual way is the commonest among so many of its latest trips. */
export const HABIT_TRIPS = 10;
/**
 * Smaller differences, as shares of the usual consumption, get no verdict however steady the trips before. Each
 * lies where a whole percent is rounded up.
 */
export const DEAD_BAND = { trip: 0.025, part: 0.015 };
/** How far the consumption strays on real journeys. */
const COMMON_SCATTER_SHARE = 0.05;
/** About two ordinary days in three lie within so many times the scatter. */
const ORDINARY_TIMES = 1.5;
/** A driver calls a tenth large, however the trips before scattered. */
const WIDEST_BAND = 0.095;
/** Parking moves a recording's ends by less than this. */
const LEAST_ENDS_KM = 0.1;

export const trendOf = (difference, band) =>
  Math.abs(difference) <= band ? "same" : difference < 0 ? "better" : "worse";

/** The rows of a list share most of their earlier trips, so each is appraised once. */
const appraised = new WeakMap();

/** By the car as it was on that trip. */
export const appraisalOf = ({ sums, startedAt }, anyCar) => {
  const car = anyCar.at(startedAt);
  let known = appraised.get(sums);
  if (known?.car !== car) appraised.set(sums, (known = { car, appraisal: appraise(sums, car) }));
  return known.appraisal;
};

/** Those of the `earlier` trips whose fuel can be held against the trip's, whatever their roads. */
export const comparableAmong = (trip, earlier, car) => {
  const own = appraisalOf(trip, car);
  return earlier.filter((other) => areComparable(own, appraisalOf(other, car)));
};

/**
 * One detour would otherwise make the next five ordinary days look good. Of two ways as common the leaner is the usual,
 * so that the other's cost is told. While no way has been repeated it is the trip's own, or else all of them.
 */
const byUsualWay = (trip, trips, car) => {
  const byWay = (id) => trips.filter(({ wayId }) => wayId === id);
  const litresOf = (some) => mean(some, (each) => appraisalOf(each, car).fuel.totalL);
  const ways = group(trips.slice(0, HABIT_TRIPS), ({ wayId }) => wayId).values();
  const commonest = greatest(ways, (a, b) => a.length - b.length || litresOf(b) - litresOf(a));
  const ownWay = byWay(trip.wayId);
  if (commonest.length > 1) return { trips: byWay(commonest[0].wayId), ownWay };
  return { trips: ownWay.length ? ownWay : trips, ownWay, isLastResort: true };
};

/**
 * The best kind of trip that the `candidates` hold for a usual, newest first: those of its journey, else those of a like
 * length and pace, else those of a like length. On a journey, `ownWay` holds those that went as the trip did.
 * `isLastResort` says that they share no way, or no pace.
 * @returns {{ by: "journey" | "alike", trips: object[], ownWay?: object[], isLastResort?: boolean } | null}
 */
export const peersOf = (trip, candidates, car) => {
  const { journeyId, sums } = trip;
  const fit = comparableAmong(trip, candidates, car).filter((other) => areOfLikeLength(sums, other.sums));
  if (!fit.length) return null;
  const onJourney = journeyId ? fit.filter((other) => other.journeyId === journeyId) : [];
  if (onJourney.length) return { by: "journey", ...byUsualWay(trip, onJourney, car) };
  const paced = fit.filter((other) => areOfLikePace([sums], [other.sums]));
  return paced.length ? { by: "alike", trips: paced } : { by: "alike", trips: fit, isLastResort: true };
};

/**
 * The trip against the first five of its `peers`: usual = Σ consumption × km / Σ km, and
 * difference = own consumption × own km / km − usual, where km is a journey's usual distance, and else the trip's own.
 * @returns {import("../shapes/explanation.js").UsualInBrief | null}
 */
export const findUsual = (trip, peers, car) => {
  if (!peers) return null;
  const trips = peers.trips.slice(0, COMPARED_TRIPS);
  const consumptionOf = (each) => appraisalOf(each, car).fuel.lPer100;
  const meanKm = mean(trips, ({ sums }) => sums.km);
  const usualLPer100 = mean(trips, (other) => consumptionOf(other) * other.sums.km) / meanKm;
  const isJourney = peers.by === "journey";
  const km = isJourney ? meanKm : trip.sums.km;
  const way = isJourney ? { isOther: trip.wayId !== trips[0].wayId, extraKm: trip.sums.km - km } : null;
  const differenceLPer100 = consumptionOf(trip) * (trip.sums.km / km) - usualLPer100;
  const scatterLPer100 = clamp(
    ORDINARY_TIMES * scatterOf(trips.map(consumptionOf), COMMON_SCATTER_SHARE * usualLPer100),
    DEAD_BAND.trip * usualLPer100,
    WIDEST_BAND * usualLPer100,
  );
  const trend = trendOf(differenceLPer100, scatterLPer100);
  // Where a recording of the usual way began and ended is no choice, so the verdict, or most of the difference,
  // must hold without that.
  const hasEnds = way && !way.isOther && Math.abs(way.extraKm) >= LEAST_ENDS_KM;
  const endsLPer100 = hasEnds ? (usualLPer100 * (way.extraKm + costlyKmIn(way.extraKm))) / km : 0;
  const isEarned =
    trend ===
    trendOf(differenceLPer100 - endsLPer100, Math.min(scatterLPer100, Math.abs(differenceLPer100) / 2));
  return {
    by: peers.by,
    tripIds: trips.map(({ id }) => id),
    km,
    way,
    usualLPer100,
    differenceLPer100,
    scatterLPer100,
    trend: isEarned ? trend : "same",
  };
};
