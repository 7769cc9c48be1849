import { mean, sum } from "d3-array";
import { median } from "../../utils/median.js";
import { modelledFor, splitLitres } from "./accountFor.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";
import { appraise, areComparable, isComparable } from "./standing.js";

export const COMPARED_TRIPS = 5;
/**
 * Smaller differences, as shares of the usual consumption, are the ordinary scatter of traffic and weather. Each
 * lies where a whole percent is rounded up, so that two trips that show the same figure get the same verdict.
 */
export const DEAD_BAND = { trip: 0.025, part: 0.015 };
/** So many trips in a row must each be this far above what the driving explains, against so many before them. */
const LASTING_REST = { trips: 3, share: 0.06, against: 3 };
/** These are levels. Every other measure is an amount, which grows with the distance. */
const LEVELS = ["kmh", "startC"];
const OWNERS = { ...CAUSE_OWNERS, pace: "road" };

export const trendOf = (difference, band) =>
  Math.abs(difference) <= band ? "same" : difference < 0 ? "better" : "worse";

/**
 * A trip's appraisal and, if it is comparable, its `TripParts`. Their litres are scaled to its consumption, which may
 * be that of a little less than the whole way.
 */
const priceParts = (sums, car) => {
  const appraisal = appraise(sums, car);
  if (!isComparable(appraisal)) return { ...appraisal, car };
  const { standing, fuel } = appraisal;
  const { km, measures } = sums;
  const { byKind: litres, steadyL } = splitLitres(sums, car, fuel);
  litres.pace = steadyL;
  const scale = (fuel.lPer100 * km) / (100 * fuel.totalL);
  for (const kind in litres) litres[kind] *= scale;
  return {
    car,
    standing,
    fuel,
    km,
    measures,
    litres,
    chances: { speed: sums.fastRoadKm, waiting: measures.waiting.seconds + sums.switchedOffS },
    overModel: fuel.totalL / modelledFor(sums, car, fuel),
  };
};

/** The rows of a list share most of their earlier trips, so each is priced once. */
const priced = new WeakMap();

const partsOf = ({ sums }, car) => {
  if (priced.get(sums)?.car !== car) priced.set(sums, priceParts(sums, car));
  return priced.get(sums);
};

/** The earlier trips' measure of one cause. A warm-up happens once a trip, so its seconds are not scaled. */
const usualMeasure = (kind, baseline, km) => {
  const measure = {};
  for (const name in baseline[0].measures[kind]) {
    const isLevel = kind === "cold" || LEVELS.includes(name);
    let total = 0;
    let weights = 0;
    for (const other of baseline) {
      const value = other.measures[kind][name];
      if (value === null) continue;
      const weight = kind === "speed" && isLevel ? other.measures.speed.seconds : other.km;
      total += weight * (isLevel ? value : (value * km) / other.km);
      weights += weight;
    }
    measure[name] = weights ? total / weights : null;
  }
  return measure;
};

const per100 = (trips, amountOf) => {
  let [amount, km] = [0, 0];
  for (const trip of trips) {
    amount += amountOf(trip);
    km += trip.km;
  }
  return (100 * amount) / km;
};

/**
 * How much more one cause added on a trip than on `others`, and whose doing that is. High speed takes a fast road, and
 * waiting a long halt. A fall is the road's if it comes mostly from having had fewer such chances:
 * expected = the others' litres × own chances / their chances, and the driver earned only what lies below that.
 */
export const differenceIn = (kind, own, others) => {
  const ownLPer100 = (100 * own.litres[kind]) / own.km;
  const usualLPer100 = per100(others, ({ litres }) => litres[kind]);
  const lPer100 = ownLPer100 - usualLPer100;
  if (!(lPer100 < 0 && kind in own.chances)) return { lPer100, owner: OWNERS[kind] };
  const chancesOf = ({ chances }) => chances[kind];
  const expectedLPer100 = (usualLPer100 * per100([own], chancesOf)) / per100(others, chancesOf);
  return { lPer100, owner: expectedLPer100 - ownLPer100 >= -lPer100 / 2 ? "driver" : "road" };
};

/** `trips` are measured ones, newest first. A battery makes a hybrid's trips scatter too far to tell. */
const findLastingRest = (trips, car) => {
  if (car.family === "hybrid") return null;
  const ratios = trips.map(({ overModel }) => overModel);
  // Most trips end here, without a median.
  if (Math.min(...ratios.slice(0, LASTING_REST.trips)) < (1 + LASTING_REST.share) * Math.min(...ratios))
    return null;
  for (let count = ratios.length - LASTING_REST.against; count >= LASTING_REST.trips; count--) {
    const [latest, before] = [ratios.slice(0, count), median(ratios.slice(count))];
    if (Math.min(...latest) >= (1 + LASTING_REST.share) * before)
      return { tripCount: count, share: mean(latest) / before - 1 };
  }
  return null;
};

/**
 * The trip against up to five of the `earlier` ones that it can be compared with, weighted by distance.
 * @returns {import("../shapes/explanation.js").Usual | null}
 */
export const compareWithUsual = (trip, earlier, car) => {
  const own = partsOf(trip, car);
  const alike = earlier.filter((other) => areComparable(own, partsOf(other, car)));
  if (!alike.length) return null;

  const parts = alike.map((other) => partsOf(other, car));
  const baseline = parts.slice(0, COMPARED_TRIPS);
  const usualLPer100 = per100(baseline, ({ fuel, km }) => (fuel.lPer100 * km) / 100);
  const differenceLPer100 = own.fuel.lPer100 - usualLPer100;
  const causes = Object.keys(OWNERS).map((kind) => {
    const { lPer100, owner } = differenceIn(kind, own, baseline);
    return {
      kind,
      owner,
      lPer100,
      measure: own.measures[kind],
      usualMeasure: usualMeasure(kind, baseline, own.km),
    };
  });
  return {
    tripIds: alike.slice(0, COMPARED_TRIPS).map(({ id }) => id),
    usualLPer100,
    differenceLPer100,
    trend: trendOf(differenceLPer100, DEAD_BAND.trip * usualLPer100),
    causes: causes.sort((a, b) => Math.abs(b.lPer100) - Math.abs(a.lPer100)),
    restLPer100: differenceLPer100 - sum(causes, ({ lPer100 }) => lPer100),
    history: [own, ...baseline].map(({ km, litres, chances }) => ({ km, litres, chances })),
    lastingRest: own.fuel.source === null ? null : findLastingRest([own, ...parts], car),
  };
};
