import { mean, sort } from "d3-array";
import { median } from "../../../utils/median.js";
import { costOf } from "../accountFor.js";
import { explainTrip } from "../explainTrip.js";
import { COMPARED_TRIPS } from "../findUsual.js";
import { areComparable, isComparable } from "../standing.js";
import { choose } from "./choose.js";
import { compareOptions } from "./compareOptions.js";
import { hoursOf, tripsAYear, usualMinuteOf } from "./times.js";

const LETTERS = "ABCDEFGH";

/** A hybrid's trips on the battery count, or a way that spares the engine would be judged by its other days. */
const countedAmong = (trips, car) =>
  trips
    .filter(({ sums }) => sums)
    .map((trip) => Object.assign(explainTrip({ trip, car }), trip))
    .filter((trip) => isComparable(trip) || trip.standing === "battery");

/** The trips that the next one would be held against, if its fuel is known as the last one's was. */
const usualAmong = (trips) => {
  const last = trips.find(isComparable);
  if (!last) return null;
  const alike = trips.filter((trip) => areComparable(trip, last)).slice(0, COMPARED_TRIPS);
  return {
    trips: alike,
    fuel: { ...last.fuel, totalL: mean(alike, ({ fuel }) => fuel.totalL) },
    km: mean(alike, ({ sums }) => sums.km),
    durationS: mean(alike, ({ durationS }) => durationS),
  };
};

/** @returns {import("../../shapes/journey.js").JourneyAmount} */
const amountOf = (fuelL, usual, fuel = usual.fuel) => ({
  fuelL: fuel.showsLitres ? fuelL : null,
  cost: fuel.showsLitres ? costOf(fuelL, fuel) : null,
  share: fuelL / usual.fuel.totalL,
  estimated: fuel.isEstimate,
});

const briefOf = (latest, usual, last) => ({
  usual: usual && { ...amountOf(usual.fuel.totalL, usual), km: usual.km, durationS: usual.durationS },
  km: usual?.km ?? latest[0].distanceKm,
  minuteOfDay: usualMinuteOf(latest),
  tripsAYear: tripsAYear(latest, last),
});

/**
 * A journey's row, from its `latest` trips, newest first, and the vehicle's `last` one.
 * @returns {Omit<import("../../shapes/journey.js").JourneyInBrief, "journey">}
 */
export const explainJourneyInBrief = ({ latest, last, car }) =>
  briefOf(latest, usualAmong(countedAmong(latest, car)), last);

/** The read `ways` that have trips, with their letters. Each other trip is a way of its own, and so tells nothing. */
const waysOf = (trips, ways) => {
  const named = ways
    .map(({ id, route }) => ({ id, route, trips: trips.filter(({ wayId }) => wayId === id) }))
    .filter((way) => way.trips.length)
    .map((way, index) => ({ ...way, letter: LETTERS[index], km: median(way.trips, ({ sums }) => sums.km) }));
  return named;
};

const optionOf = ({ letter, km, minuteOfDay, kmh }, about) =>
  ({ way: { letter, km }, hour: { minuteOfDay }, pace: { kmh } })[about];

/** @returns {import("../../shapes/journey.js").Choice} */
const choiceOf = (pair, usual, perYear) => {
  if (!pair) return { kind: "untried" };
  const { kind, about, better, worse, savedL, worseShare, moreTrips } = pair;
  const options = { kind, about, better: optionOf(better, about), worse: optionOf(worse, about) };
  if (kind === "tooFew") return { ...options, moreTrips };
  if (kind !== "change" && kind !== "settled") return options;
  const estimated = about === "pace" || [...better.trips, ...worse.trips].some(({ fuel }) => fuel.isEstimate);
  const tripCount = kind === "change" && perYear && perYear * worseShare;
  return {
    ...options,
    saved: { ...amountOf(savedL, usual), estimated },
    addedS: better.addedS - worse.addedS,
    yearly: tripCount ? { ...amountOf(savedL * tripCount, usual), estimated, tripCount } : null,
  };
};

/**
 * All of a journey's page. Each of its `ways` has an `id`, a `route`, and trips that are `older` than the `latest`.
 * @returns {Omit<import("../../shapes/journey.js").LoadedJourney, "journey">}
 */
export const explainJourney = ({ latest, ways, last, car }) => {
  const recent = countedAmong(latest, car);
  const usual = usualAmong(recent);
  const brief = { ...briefOf(latest, usual, last), isWaiting: latest.some(({ sums }) => !sums) };
  if (!usual) return { ...brief, choice: { kind: "untried" }, trips: [], ways: [] };

  const all = [...recent, ...ways.flatMap(({ older }) => countedAmong(older, car))];
  const named = waysOf(all, ways);
  const wayOf = (trip, among) => among.find(({ id }) => id === trip.wayId);
  const onWays = all.filter((trip) => wayOf(trip, named));
  const compared = onWays.length
    ? compareOptions({ trips: onWays, ways: named, hours: hoursOf(onWays) }, car)
    : { ways: [], pairs: [] };

  // A way's figures are the usual ones, plus what it adds over the ways that the usual's trips took.
  const figureOf = (way, name, ofTrip) => {
    const from = usual.trips.filter((trip) => wayOf(trip, named));
    return mean(
      from.length ? from : onWays,
      (trip) => ofTrip(trip) + way[name] - wayOf(trip, compared.ways)[name],
    );
  };
  return {
    ...brief,
    choice: choiceOf(choose(compared.pairs, recent), usual, brief.tripsAYear),
    trips: sort(all, ({ startedAt }) => startedAt).map((trip) => ({
      ...amountOf(trip.fuel.totalL, usual, trip.fuel),
      id: trip.id,
      startedAt: trip.startedAt,
      utcOffsetMin: trip.utcOffsetMin,
      letter: wayOf(trip, named)?.letter ?? null,
      km: trip.sums.km,
      durationS: trip.durationS,
    })),
    ways: compared.ways.map((way) => ({
      ...amountOf(
        figureOf(way, "addedL", ({ fuel }) => fuel.totalL),
        usual,
      ),
      id: way.id,
      letter: way.letter,
      km: way.km,
      durationS: figureOf(way, "addedS", ({ durationS }) => durationS),
      tripCount: way.trips.length,
      route: way.route,
    })),
  };
};
