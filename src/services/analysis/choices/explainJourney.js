import { greatest, group, mean, sort } from "d3-array";
import { median } from "../../../utils/median.js";
import { costOf } from "../accountFor.js";
import { HABIT_TRIPS, appraisalOf, findUsual, peersOf } from "../findUsual.js";
import { priceTrip } from "../priceTrip.js";
import { isComparable } from "../standing.js";
import { journeyYearOf } from "../year/journeyYear.js";
import { choose } from "./choose.js";
import { compareOptions } from "./compareOptions.js";
import { fastPartOf } from "./fastPart.js";
import { fitOptions } from "./fitOptions.js";
import { hoursOf, usualMinuteOf } from "./times.js";

const letterOf = (index) => String.fromCharCode("A".charCodeAt(0) + index);
const isCurrent = ({ sums }) => sums;

const commonestSource = (trips, car) =>
  greatest(group(trips, (trip) => appraisalOf(trip, car).fuel.source).values(), ({ length }) => length);

/** The usual that the next trip would be held against, if its fuel is known as that of most of the `latest`. */
export const usualOf = (latest, car) => {
  const whole = latest.filter((trip) => isCurrent(trip) && isComparable(appraisalOf(trip, car)));
  if (!whole.length) return null;
  const [next] = commonestSource(whole.slice(0, HABIT_TRIPS), car);
  const { tripIds, km, usualLPer100 } = findUsual(next, peersOf(next, whole, car), car);
  const trips = whole.filter(({ id }) => tripIds.includes(id));
  return {
    wayId: trips[0].wayId,
    fuel: { ...appraisalOf(next, car).fuel, pricePerL: car.priceAt(Infinity) },
    fuelL: (usualLPer100 * km) / 100,
    km,
    durationS: mean(trips, ({ durationS }) => durationS),
  };
};

/** @returns {import("../../shapes/journey.js").JourneyAmount} */
const amountOf = (fuelL, ofL, fuel) => ({
  fuelL: fuel.showsLitres ? fuelL : null,
  cost: fuel.showsLitres ? costOf(fuelL, fuel) : null,
  share: fuelL / ofL,
  estimated: fuel.isEstimate,
});

const briefOf = (latest, usual, ownYear) => ({
  usual: usual && {
    ...amountOf(usual.fuelL, usual.fuelL, usual.fuel),
    km: usual.km,
    durationS: usual.durationS,
  },
  km: usual?.km ?? latest[0].distanceKm,
  minuteOfDay: usualMinuteOf(latest),
  fastPart: fastPartOf(latest.filter(isCurrent)),
  tripsAYear: ownYear?.tripCount ?? null,
});

/**
 * A journey's row, from its `latest` trips, newest first, and the car's `year`.
 * @returns {Omit<import("../../shapes/journey.js").JourneyInBrief, "journey">}
 */
export const explainJourneyInBrief = ({ latest, year, car }) =>
  briefOf(latest, usualOf(latest, car), journeyYearOf(year, latest[0].journeyId));

/** A hybrid's trips on the battery count too, or a way that spares the engine would be judged by its other days. */
const countedAmong = (trips, car) =>
  trips
    .filter(isCurrent)
    .map((trip) => ({ ...trip, ...priceTrip(trip, car) }))
    .filter((trip) => isComparable(trip) || trip.standing === "battery");

/**
 * Fits the trips of the `ways`. The usual way's figures are the `usual` itself. Another's are those plus what it adds
 * like for like, so that two ways differ by just the saving that is named.
 */
const fitWays = (trips, ways, usual) => {
  const driven = ways
    .map(({ id, route }) => ({ id, route, trips: trips.filter(({ wayId }) => wayId === id) }))
    .filter((way) => way.trips.length);
  if (!driven.some(({ id }) => id === usual.wayId)) return { ways: [], hours: [] };
  const onWays = driven.flatMap((way) => way.trips);
  const fit = fitOptions(onWays, driven, hoursOf(onWays));
  const base = fit.ways.find(({ id }) => id === usual.wayId);
  const named = fit.ways.map((way, index) => ({
    ...way,
    letter: letterOf(index),
    km: way === base ? usual.km : median(way.trips, ({ sums }) => sums.km),
    fuelL: Math.max(0, usual.fuelL + way.addedL - base.addedL),
    durationS: usual.durationS + way.addedS - base.addedS,
    isEstimate: usual.fuel.isEstimate || way.trips.every(({ fuel }) => fuel.isEstimate),
  }));
  return { ...fit, ways: named };
};

const optionOf = ({ letter, km, minuteOfDay, kmh }, about) =>
  ({ way: { letter, km }, hour: { minuteOfDay }, pace: { kmh } })[about];

/**
 * What a change saves on one trip, and on how many a year. A pace's is this journey's part of the car's own saving.
 * @returns {{ savedL: number, addedS: number, tripCount: number | null }}
 */
const worthOf = ({ about, better, worse, savedL, worseShare }, ownYear) => {
  const own = { savedL, addedS: better.addedS - worse.addedS, tripCount: null };
  if (!ownYear) return own;
  if (about !== "pace") return { ...own, tripCount: ownYear.tripCount * worseShare };
  const { fuelL, tripCount, addedS } = ownYear.easing;
  return tripCount ? { savedL: fuelL / tripCount, addedS, tripCount } : own;
};

/** @returns {import("../../shapes/journey.js").Choice} */
const choiceOf = (pair, usual, ownYear) => {
  if (!pair) return { kind: "untried" };
  const { kind, about, better, worse, moreTrips } = pair;
  const options = { kind, about, better: optionOf(better, about), worse: optionOf(worse, about) };
  if (kind === "tooFew") return { ...options, moreTrips };
  if (kind !== "change" && kind !== "settled") return options;
  const isEstimate =
    about === "pace" || [...better.trips, ...worse.trips].some(({ fuel }) => fuel.isEstimate);
  const worseL = worse.fuelL ?? mean(worse.trips, ({ fuel, sinceThen }) => sinceThen * fuel.totalL);
  const { savedL, addedS, tripCount } = worthOf(pair, kind === "change" ? ownYear : null);
  const savedOn = (count) => amountOf(count * savedL, count * worseL, { ...usual.fuel, isEstimate });
  return {
    ...options,
    saved: savedOn(1),
    addedS,
    yearly: tripCount ? { ...savedOn(tripCount), tripCount } : null,
  };
};

/**
 * All of a journey's page, given the `usualOf` its `latest` trips. Each of its `ways` has an `id`, a `route`, and trips
 * that are `older` than the `latest`.
 * @returns {Omit<import("../../shapes/journey.js").LoadedJourney, "journey">}
 */
export const explainJourney = ({ latest, usual, ways, year, car }) => {
  const ownYear = journeyYearOf(year, latest[0].journeyId);
  const brief = { ...briefOf(latest, usual, ownYear), isWaiting: !latest.every(isCurrent) };
  if (!usual) return { ...brief, choice: { kind: "untried" }, trips: [], ways: [] };

  const recent = countedAmong(latest, car);
  const trips = [...recent, ...ways.flatMap(({ older }) => countedAmong(older, car))];
  const fit = fitWays(trips, ways, usual);
  return {
    ...brief,
    choice: choiceOf(choose(compareOptions(fit, car), recent), usual, ownYear),
    trips: sort(trips, ({ startedAt }) => startedAt).map((trip) => ({
      ...amountOf(trip.fuel.totalL, usual.fuelL, trip.fuel),
      id: trip.id,
      startedAt: trip.startedAt,
      utcOffsetMin: trip.utcOffsetMin,
      letter: fit.ways.find(({ id }) => id === trip.wayId)?.letter ?? null,
      km: trip.sums.km,
      durationS: trip.durationS,
    })),
    ways: fit.ways.map(({ id, letter, fuelL, isEstimate, km, durationS, trips: own, route }) => ({
      ...amountOf(fuelL, usual.fuelL, { ...usual.fuel, isEstimate }),
      ...{ id, letter, km, durationS, isUsual: id === usual.wayId, tripCount: own.length, route },
    })),
  };
};
