import { mean, sum } from "d3-array";
import { growthSince, splitLitres } from "./accountFor.js";
import { differenceIn } from "./differenceIn.js";
import { COMPARED_TRIPS, DEAD_BAND, HABIT_TRIPS, appraisalOf, findUsual } from "./findUsual.js";

/** These are levels. Every other measure is an amount, which grows with the distance. */
const LEVELS = ["kmh", "startC"];
/** A way with a halt this much longer, or a new one so many times as long, was taken to call somewhere. */
const CALL = { haltS: 60, lengthTimes: 1.5 };
const MOST_OF_REST = 0.5;

/**
 * The litres are scaled to the trip's consumption, which may be that of a little less than the whole way. Those of a trip
 * from before a change are also scaled to `car`, so that the change shows in no cause.
 * @returns {import("../shapes/explanation.js").TripParts}
 */
const partsOf = (trip, usual, car) => {
  const { km, measures, fastRoadKm, switchedOffS } = trip.sums;
  const { fuel } = appraisalOf(trip, car);
  const { byKind: litres, steadyL } = splitLitres(trip.sums, car.at(trip.startedAt), fuel);
  litres.pace = steadyL;
  const scale = (growthSince(trip, car) * fuel.lPer100 * km) / (100 * fuel.totalL);
  for (const kind in litres) litres[kind] *= scale;
  return {
    km,
    countedKm: usual.way ? usual.km : km,
    wayId: usual.way && trip.wayId,
    measures,
    totalL: fuel.totalL,
    litres,
    chances: { speed: fastRoadKm, waiting: measures.waiting.seconds + switchedOffS },
  };
};

/** The earlier trips' measure of one cause, for `km`. A warm-up happens once a trip, so its seconds are not scaled. */
const usualMeasure = (kind, baseline, km) => {
  const measure = {};
  for (const name in baseline[0].measures[kind]) {
    const isLevel = kind === "cold" || LEVELS.includes(name);
    let total = 0;
    let weights = 0;
    for (const other of baseline) {
      const value = other.measures[kind][name];
      if (value === null) continue;
      const weight = kind === "speed" && isLevel ? other.measures.speed.seconds : other.countedKm;
      total += weight * (isLevel ? value : (value * km) / other.countedKm);
      weights += weight;
    }
    measure[name] = weights ? total / weights : null;
  }
  return measure;
};

const causesOf = ({ way, km }, own, baseline, ownWay) => {
  const causes = [];
  let waysLPer100 = 0;
  for (const kind in own.litres) {
    const { lPer100, wayLPer100, owner } = differenceIn(kind, own, baseline, ownWay);
    waysLPer100 += wayLPer100;
    causes.push({
      kind,
      owner,
      lPer100,
      measure: own.measures[kind],
      usualMeasure: usualMeasure(kind, baseline, km),
    });
  }
  if (way)
    causes.push({
      kind: "way",
      owner: "road",
      lPer100: waysLPer100,
      measure: { km: own.km },
      usualMeasure: { km },
    });
  return causes.sort((a, b) => Math.abs(b.lPer100) - Math.abs(a.lPer100));
};

/** Whether another way was no call somewhere, and its earlier trips, if it has any, took more fuel too. */
const isWorthAvoiding = (usual, own, baseline, ownWay) => {
  const usualHaltS = mean(baseline, ({ chances }) => chances.waiting);
  if ([own, ...ownWay].every(({ chances }) => chances.waiting > usualHaltS + CALL.haltS)) return false;
  if (!ownWay.length) return own.km < CALL.lengthTimes * usual.km;
  const fuelOf = (trips) => mean(trips, ({ totalL }) => totalL);
  return fuelOf(ownWay) > (1 + DEAD_BAND.trip) * fuelOf(baseline);
};

/**
 * The latest marked change since the usual's `trips`, if what the car has grown by is most of the rest. A measured rest
 * may be the day's own, so it is put down only to a change whose effect is beyond doubt.
 */
const changeBehind = (restLPer100, trip, trips, car) => {
  const change = car.changes.findLast(({ atMs }) => atMs <= trip.startedAt);
  if (!(change?.atMs > trips.at(-1).startedAt)) return null;
  const grownLPer100 = mean(
    trips,
    (each) => (growthSince(each, car) - 1) * appraisalOf(each, car).fuel.lPer100,
  );
  if (!(grownLPer100 / restLPer100 >= MOST_OF_REST)) return null;
  return !trip.sums.measured || ["more", "less"].includes(car.effectOf(change).verdict) ? change : null;
};

/**
 * The trip's usual among its `peers`, with the difference from it split into causes. `fuel` is the trip's.
 * @returns {import("../shapes/explanation.js").Usual | null}
 */
export const compareWithUsual = (trip, peers, anyCar, fuel) => {
  const car = anyCar.at(trip.startedAt);
  const usual = findUsual(trip, peers, car);
  if (!usual) return null;

  const history = [trip, ...peers.trips.slice(0, HABIT_TRIPS)].map((each) => partsOf(each, usual, car));
  const [own, ...baseline] = history.slice(0, 1 + COMPARED_TRIPS);
  const isOtherWay = Boolean(usual.way?.isOther);
  const ownWay = isOtherWay
    ? peers.ownWay.slice(0, COMPARED_TRIPS).map((each) => partsOf(each, usual, car))
    : [];
  const causes = causesOf(usual, own, baseline, ownWay);
  const usualLitres = (lPer100) => (fuel.showsLitres ? (lPer100 * usual.km) / 100 : null);
  const trips = peers.trips.slice(0, COMPARED_TRIPS);
  const restLPer100 = usual.differenceLPer100 - sum(causes, ({ lPer100 }) => lPer100);
  return {
    ...usual,
    usualL: usualLitres(usual.usualLPer100),
    differenceL: usualLitres(usual.differenceLPer100),
    usualDurationS: usual.way && mean(trips, ({ durationS }) => durationS),
    isWayToAvoid: isOtherWay && !peers.isLastResort && isWorthAvoiding(usual, own, baseline, ownWay),
    causes,
    restLPer100,
    carChange: changeBehind(restLPer100, trip, trips, car),
    history,
  };
};
