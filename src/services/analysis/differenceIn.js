// One cause on a trip against the same cause on others. Each trip here is its `TripParts`.
import { mean, sum } from "d3-array";
import { CAUSE_OWNERS, FAST_KMH } from "./measuring/causeRules.js";
import { areFasterRoads, areOfLikePace, costlyKmIn } from "./roads.js";
import { clamp } from "./series.js";

/** The app knows no limits, so a road that it has not seen may be meant for this speed. */
const MOTORWAY_KMH = 120;
/** Less high speed than this does not show how the driver takes a fast road. */
const TELLING_FAST_S = 60;

const per100 = (trips, amountOf) => {
  let [amount, km] = [0, 0];
  for (const trip of trips) {
    amount += amountOf(trip);
    km += trip.countedKm;
  }
  return (100 * amount) / km;
};

const allLitresOf = ({ litres }) => sum(Object.values(litres));

/**
 * The change that the same driving would bring, from the room that there was for it, such as distance or fast road:
 * expected = the others' litres × (own room / their room − 1).
 */
const expectedChange = (own, others, litresOf, roomOf) => {
  const room = per100(others, roomOf);
  return room ? per100(others, litresOf) * (per100([own], roomOf) / room - 1) : 0;
};

/**
 * The change in high speed that comes with another way: what its own earlier trips took. The first time, it is what the
 * driver's usual haste would take there or, if the usual way shows none, what a motorway's pace takes.
 */
const expectedSpeedChange = (own, others, ownWay) => {
  const litresOf = ({ litres }) => litres.speed;
  if (ownWay.length) return per100(ownWay, litresOf) - per100(others, litresOf);
  if (mean(others, ({ measures }) => measures.speed.seconds) >= TELLING_FAST_S)
    return expectedChange(own, others, litresOf, ({ chances }) => chances.speed);
  const roadsShare = (MOTORWAY_KMH - FAST_KMH) / (Math.max(MOTORWAY_KMH, own.measures.speed.kmh) - FAST_KMH);
  return roadsShare * per100([own], litresOf) - per100(others, litresOf);
};

/**
 * How much of a cause's `whole` change is the way's. Between trips that are only alike none is, since each is counted
 * over its own distance.
 * - The steady litres of the extra distance are, and so is as much of another change as that distance explains.
 * - On the usual way the extra distance lies at the ends, where most fuel goes on pulling away and warming up.
 * - Another way has its own hills, pace and fast road, and forces another evenness if it is another kind of road.
 */
const waysPartOf = (kind, whole, own, others, ownWay) => {
  const litresOf = ({ litres }) => litres[kind];
  const upTo = (expected) => clamp(expected, Math.min(0, whole), Math.max(0, whole));
  const byDistance = expectedChange(own, others, litresOf, ({ km }) => km);
  if (kind === "waiting") return 0;

  if (others.some(({ wayId }) => wayId === own.wayId)) {
    const atEnds = (per100(others, allLitresOf) * costlyKmIn(own.km - own.countedKm)) / own.countedKm;
    if (kind === "pace") return byDistance;
    if (kind === "hills") return 0;
    if (kind === "cold") return upTo(atEnds);
    return upTo(kind === "stops" ? byDistance + atEnds : byDistance);
  }

  if (kind === "pace" || kind === "hills") return whole;
  if (kind === "uneven" && !areOfLikePace([own], others)) return whole;
  if (kind === "cold") return 0;
  return upTo(kind === "speed" ? expectedSpeedChange(own, others, ownWay) : byDistance);
};

/**
 * How much more one cause added on a trip than on `others`, beside the way's part in it, and whose doing that is. High
 * speed takes a fast road, and waiting a long halt, so a fall is the road's if most of it was to be expected from fewer
 * such chances. A faster kind of road makes anyone's pace more even. `ownWay` holds earlier trips by the trip's way.
 * @returns {{ lPer100: number, wayLPer100: number, owner: "driver" | "road" }}
 */
export const differenceIn = (kind, own, others, ownWay = []) => {
  const litresOf = ({ litres }) => litres[kind];
  const whole = per100([own], litresOf) - per100(others, litresOf);
  const wayLPer100 = waysPartOf(kind, whole, own, others, ownWay);
  const lPer100 = whole - wayLPer100;
  const isRoadsFall = () =>
    kind in own.chances
      ? expectedChange(own, others, litresOf, ({ chances }) => chances[kind]) - wayLPer100 < lPer100 / 2
      : areFasterRoads([own], others);
  const isDrivers = CAUSE_OWNERS[kind] === "driver" && !(lPer100 < 0 && isRoadsFall());
  return { lPer100, wayLPer100, owner: isDrivers ? "driver" : "road" };
};
