// One cause on a trip against the same cause on others. Each trip here is its `TripParts`.
import { sum } from "d3-array";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";
import { areFasterRoads, areOfLikePace } from "./roads.js";
import { clamp } from "./series.js";

const per100 = (trips, amountOf) => {
  let [amount, km] = [0, 0];
  for (const trip of trips) {
    amount += amountOf(trip);
    km += trip.countedKm;
  }
  return (100 * amount) / km;
};

const kmOf = ({ km }) => km;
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
 * How much of a cause's `whole` change is the way's. Between trips that are only alike none is, since each is counted
 * over its own distance.
 * - The steady litres of the extra distance are, and so is as much of another change as that distance explains.
 * - Another way has its own hills, pace and share of fast road, and forces another evenness if it is another kind of road.
 * - On the usual way the extra distance lies at the ends, where most fuel goes on pulling away and warming up.
 */
const waysPartOf = (kind, whole, own, others) => {
  const litresOf = ({ litres }) => litres[kind];
  const asExpected = (...from) =>
    clamp(expectedChange(own, others, ...from), Math.min(0, whole), Math.max(0, whole));
  const isOtherWay = others.every(({ wayId }) => wayId !== own.wayId);
  switch (kind) {
    case "pace":
      return isOtherWay ? whole : expectedChange(own, others, litresOf, kmOf);
    case "hills":
      return isOtherWay ? whole : 0;
    case "uneven":
      return isOtherWay && !areOfLikePace([own], others) ? whole : asExpected(litresOf, kmOf);
    case "speed":
      return asExpected(litresOf, isOtherWay ? ({ chances }) => chances.speed : kmOf);
    case "crawling":
      return asExpected(litresOf, kmOf);
    case "stops":
      return asExpected(isOtherWay ? litresOf : allLitresOf, kmOf);
    case "cold":
      return isOtherWay ? 0 : asExpected(allLitresOf, kmOf);
    default:
      return 0;
  }
};

/**
 * How much more one cause added on a trip than on `others`, beside the way's part in it, and whose doing that is. High
 * speed takes a fast road, and waiting a long halt, so a fall is the road's if most of it was to be expected from fewer
 * such chances. A faster kind of road makes anyone's pace more even.
 * @returns {{ lPer100: number, wayLPer100: number, owner: "driver" | "road" }}
 */
export const differenceIn = (kind, own, others) => {
  const litresOf = ({ litres }) => litres[kind];
  const whole = per100([own], litresOf) - per100(others, litresOf);
  const wayLPer100 = waysPartOf(kind, whole, own, others);
  const lPer100 = whole - wayLPer100;
  const isRoadsFall = () =>
    kind in own.chances
      ? expectedChange(own, others, litresOf, ({ chances }) => chances[kind]) - wayLPer100 < lPer100 / 2
      : areFasterRoads([own], others);
  const isDrivers = CAUSE_OWNERS[kind] === "driver" && !(lPer100 < 0 && isRoadsFall());
  return { lPer100, wayLPer100, owner: isDrivers ? "driver" : "road" };
};
