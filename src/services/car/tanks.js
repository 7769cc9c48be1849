import { groups, pairs, sum } from "d3-array";
import { totalDriving } from "./driving.js";

/** Stands beside the fuel sources, for litres that the model gave. */
export const ESTIMATE = "estimate";

const USUAL_TANK_L = 50;
/** The standard deviation of the level after a fill-up: in litres when full, and else as a share of the tank. */
const LEVEL = { fullL: 0.5, partial: 0.2 };
/** Over so many tanks' worth of partial fill-ups, the level hardly matters. */
const RUN_TANKS = 2.5;

const hasReading = ({ odometerKm }) => odometerKm !== null;

/** A full stop with no reading ends no tank if the readings around it give the distance of both together. */
const fullEnds = (stops) =>
  groups(
    stops.filter(({ full }) => full),
    ({ odometer }) => odometer,
  ).flatMap(([, fulls]) => {
    const isRead = fulls.map(hasReading);
    const [first, last] = [isRead.indexOf(true), isRead.lastIndexOf(true)];
    return fulls.filter((_, i) => isRead[i] || i < first || i > last);
  });

/** Cuts a run of partial stops into pieces that are each long enough. What is left over joins the last. */
const runEnds = (partials, tankL) => {
  const read = partials.filter(hasReading);
  const candidates = new Set(read.length > 1 ? read : partials);
  const ends = [];
  let litres = 0;
  for (const stop of partials) {
    litres += stop.litres;
    if (!candidates.has(stop) || (ends.length && litres < RUN_TANKS * tankL)) continue;
    ends.push(stop);
    litres = 0;
  }
  return ends.length > 1 ? [...ends.slice(0, -1), [...candidates].pop()] : [];
};

const measure = ([first, ...rest], tankL) => {
  const last = rest[rest.length - 1];
  const isRead = hasReading(first) && hasReading(last) && first.odometer === last.odometer;
  return {
    fillUpIds: rest.flatMap(({ ids }) => ids),
    fromMs: first.atMs,
    toMs: last.atMs,
    km: isRead ? last.odometerKm - first.odometerKm : null,
    litres: sum(rest, ({ litres }) => litres),
    levelL: Math.SQRT2 * (last.full ? LEVEL.fullL : LEVEL.partial * tankL),
    isConfirmed: last.confirmed,
    driving: totalDriving(rest.map(({ leg }) => leg)),
  };
};

/**
 * The stretches whose fuel is known, oldest first: from one full stop to the next, and long runs of partial ones
 * outside those. None reaches across a missed fill-up. `levelL` is how far the tank's level leaves `litres` open.
 * @param {import("./stops.js").Stop[]} stops
 */
export const cutTanks = (stops, tankL) =>
  groups(stops, ({ missed }) => missed).flatMap(([, unbroken]) => {
    const size = tankL ?? USUAL_TANK_L;
    const places = new Map(unbroken.map((stop, i) => [stop, i]));
    const fulls = fullEnds(unbroken);
    const before = unbroken.slice(0, places.get(fulls[0]));
    const after = fulls.length ? unbroken.slice(places.get(fulls[fulls.length - 1]) + 1) : [];
    return [runEnds(before, size), fulls, runEnds(after, size)].flatMap((ends) =>
      pairs(ends, (from, to) => measure(unbroken.slice(places.get(from), places.get(to) + 1), size)),
    );
  });
