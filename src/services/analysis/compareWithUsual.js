import { mean, sum } from "d3-array";
import { median } from "../../utils/median.js";
import { modelledFor, splitLitres } from "./accountFor.js";
import { COMPARED_TRIPS, alikeAmong, appraisalOf, findUsual } from "./findUsual.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";
import { areFasterRoads } from "./roads.js";

/** So many trips in a row must each be this far above what the driving explains, against so many before them. */
const LASTING_REST = { trips: 3, share: 0.06, against: 3 };
/** These are levels. Every other measure is an amount, which grows with the distance. */
const LEVELS = ["kmh", "startC"];
const OWNERS = { ...CAUSE_OWNERS, pace: "road" };

/**
 * The litres are scaled to the trip's consumption, which may be that of a little less than the whole way.
 * @returns {import("../shapes/explanation.js").TripParts}
 */
const partsOf = (trip, car) => {
  const { km, measures, fastRoadKm, switchedOffS } = trip.sums;
  const { fuel } = appraisalOf(trip, car);
  const { byKind: litres, steadyL } = splitLitres(trip.sums, car, fuel);
  litres.pace = steadyL;
  const scale = (fuel.lPer100 * km) / (100 * fuel.totalL);
  for (const kind in litres) litres[kind] *= scale;
  return {
    km,
    measures,
    litres,
    chances: { speed: fastRoadKm, waiting: measures.waiting.seconds + switchedOffS },
  };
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
 * A faster kind of road makes anyone's pace more even.
 */
export const differenceIn = (kind, own, others) => {
  const ownLPer100 = (100 * own.litres[kind]) / own.km;
  const usualLPer100 = per100(others, ({ litres }) => litres[kind]);
  const lPer100 = ownLPer100 - usualLPer100;
  if (lPer100 < 0 && kind === "uneven" && areFasterRoads([own], others)) return { lPer100, owner: "road" };
  if (!(lPer100 < 0 && kind in own.chances)) return { lPer100, owner: OWNERS[kind] };
  const chancesOf = ({ chances }) => chances[kind];
  const expectedLPer100 = (usualLPer100 * per100([own], chancesOf)) / per100(others, chancesOf);
  return { lPer100, owner: expectedLPer100 - ownLPer100 >= -lPer100 / 2 ? "driver" : "road" };
};

/** `trips` are measured ones, newest first. A battery makes a hybrid's trips scatter too far to tell. */
const findLastingRest = (trips, car) => {
  if (car.family === "hybrid") return null;
  const ratios = trips.map((trip) => {
    const { fuel } = appraisalOf(trip, car);
    return fuel.totalL / modelledFor(trip.sums, car, fuel);
  });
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
 * The trip's usual among the `earlier` ones, with the difference from it split into causes.
 * @returns {import("../shapes/explanation.js").Usual | null}
 */
export const compareWithUsual = (trip, earlier, car) => {
  const alike = alikeAmong(trip, earlier, car);
  const usual = findUsual(trip, alike, car);
  if (!usual) return null;

  const history = [trip, ...alike.slice(0, COMPARED_TRIPS)].map((each) => partsOf(each, car));
  const [own, ...baseline] = history;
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
    ...usual,
    causes: causes.sort((a, b) => Math.abs(b.lPer100) - Math.abs(a.lPer100)),
    restLPer100: usual.differenceLPer100 - sum(causes, ({ lPer100 }) => lPer100),
    history,
    lastingRest: appraisalOf(trip, car).fuel.source === null ? null : findLastingRest([trip, ...alike], car),
  };
};
