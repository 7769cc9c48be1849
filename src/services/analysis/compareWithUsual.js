import { mean, sum } from "d3-array";
import { median } from "../../utils/median.js";
import { coveredKm, litresFor, modelledFor, splitLitres } from "./accountFor.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";

const BASELINE_TRIPS = 5;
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

const priceParts = (sums, car) => {
  const fuel = litresFor(sums, car);
  const { byKind, steadyL } = splitLitres(sums, car, fuel);
  const km = coveredKm(sums, fuel);
  return {
    car,
    km,
    basis: fuel.basis,
    measures: sums.measures,
    lPer100: fuel.lPer100,
    litres: { ...byKind, pace: steadyL },
    overModel: fuel.totalL / modelledFor(sums, car, fuel),
  };
};

/** The rows of a list share most of their earlier trips, so each is priced once. */
const priced = new WeakMap();

/** A trip's consumption and its parts. */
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

/** `trips` are measured ones, newest first. A battery makes a hybrid's trips scatter too far to tell. */
const findLastingRest = (trips, car) => {
  if (car.family === "hybrid") return null;
  const ratios = trips.map((trip) => partsOf(trip, car).overModel);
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
 * The trip against up to five of the `earlier` ones whose fuel is known in the same way, weighted by distance.
 * @returns {import("../shapes/explanation.js").Usual | null}
 */
export const compareWithUsual = (trip, earlier, car, fuel) => {
  if (fuel.basis === "partial" || fuel.lPer100 === null) return null;
  const alike = [];
  let skippedCount = 0;
  for (const other of earlier) {
    const its = other.sums && partsOf(other, car);
    if (its?.basis === fuel.basis && its.lPer100 !== null) alike.push(other);
    else if (its && its.basis !== fuel.basis && alike.length < BASELINE_TRIPS) skippedCount++;
  }
  if (!alike.length) return null;

  const own = partsOf(trip, car);
  const baseline = alike.slice(0, BASELINE_TRIPS).map((other) => partsOf(other, car));
  const usualKm = sum(baseline, ({ km }) => km);
  const usualLPer100 = sum(baseline, ({ lPer100, km }) => lPer100 * km) / usualKm;
  const differenceLPer100 = own.lPer100 - usualLPer100;
  const causes = Object.keys(OWNERS).map((kind) => {
    const lPer100 =
      100 *
      (own.litres[kind] / own.km -
        baseline.reduce((total, other) => total + other.litres[kind], 0) / usualKm);
    return {
      kind,
      owner: OWNERS[kind],
      lPer100,
      measure: own.measures[kind],
      usualMeasure: usualMeasure(kind, baseline, own.km),
    };
  });
  return {
    basis: fuel.basis,
    tripCount: baseline.length,
    earlier: baseline.map(({ km, lPer100 }, i) => {
      const { id, startedAt, drivingScore } = alike[i];
      return { id, startedAt, drivingScore, km, lPer100 };
    }),
    skippedCount,
    usualLPer100,
    lPer100: own.lPer100,
    differenceLPer100,
    differenceShare: usualLPer100 && differenceLPer100 / usualLPer100,
    trend: trendOf(differenceLPer100, DEAD_BAND.trip * usualLPer100),
    causes: causes.sort((a, b) => Math.abs(b.lPer100) - Math.abs(a.lPer100)),
    restLPer100: differenceLPer100 - sum(causes, ({ lPer100 }) => lPer100),
    history: [own, ...baseline].map(({ km, litres }) => ({ km, litres })),
    lastingRest: fuel.basis === "measured" ? findLastingRest([trip, ...alike], car) : null,
  };
};
