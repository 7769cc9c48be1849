import { greatest, mean, sum } from "d3-array";
import { COMPARED_TRIPS, DEAD_BAND } from "../findUsual.js";
import { LEAST_TRIPS } from "./limits.js";

/** What easing off would have saved on a trip, as its own report says, if that counts. */
const easingOf = ({ savings: { speed }, fuel }) =>
  speed.savedL > DEAD_BAND.trip * fuel.totalL ? speed : null;

/**
 * A pace is no comparison of trips: each is priced against itself, so their scatter plays no part. It must be a habit,
 * which costs a share that counts of all the `trips`' fuel.
 */
const paceOf = (trips) => {
  const easings = trips.map(easingOf);
  const hurried = trips.filter((_, index) => easings[index]);
  const savedShare = sum(easings, (easing) => easing?.savedL) / sum(trips, ({ fuel }) => fuel.totalL);
  if (hurried.length < LEAST_TRIPS || savedShare <= DEAD_BAND.part) return [];
  const meanOf = (name) => mean(easings, (easing) => easing?.[name]);
  return {
    isShown: true,
    about: "pace",
    better: { kmh: meanOf("toKmh"), trips: [], addedL: 0, addedS: meanOf("addedS") },
    worse: { kmh: meanOf("fromKmh"), trips: hurried, addedL: meanOf("savedL"), addedS: 0 },
  };
};

const shareTaking = (option, trips) => mean(trips, (trip) => Number(option.trips.includes(trip))) ?? 0;

/**
 * The one pair of options to speak of, or none. It is the change that would save most, by
 * saving = litres a trip × the share of the `latest` trips that took the worse option, as long as the last few still
 * took it. Else it is a better option that they mostly took, or the open question between the most driven ones.
 */
export const choose = (pairs, latest) => {
  const lately = latest.slice(0, COMPARED_TRIPS);
  const weighed = pairs.concat(paceOf(latest)).map((pair) => ({
    ...pair,
    savedL: pair.worse.addedL - pair.better.addedL,
    worseShare: shareTaking(pair.worse, latest),
  }));
  const shown = weighed.filter(({ isShown }) => isShown);
  const change = greatest(
    shown.filter(({ worse }) => shareTaking(worse, lately) > 0),
    ({ savedL, worseShare }) => savedL * worseShare,
  );
  if (change) return { ...change, kind: "change" };
  const open = weighed.find(({ isShown }) => !isShown);
  const settled = shown.find(
    ({ about, better }) => about !== "pace" && (!open || shareTaking(better, lately) > 1 / 2),
  );
  if (settled) return { ...settled, kind: "settled" };
  return open && { ...open, ...open.outlook() };
};
