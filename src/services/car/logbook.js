import { bisector } from "d3-array";
import { remember } from "../../utils/remember.js";
import { readStops } from "./stops.js";
import { cutTanks } from "./tanks.js";

/** Enough to outvote a mistake, and few enough to follow a sensor that drifts. */
export const FITTED_TANKS = 8;
/** A rise in fuel that has lasted for so many tanks has become the car's normal. */
const LATEST_TANKS = 40;
/** A tank is worth this much of the next one. */
const AGEING = 0.9;

const begunBefore = bisector(({ fromMs }) => fromMs).left;

/**
 * The latest tanks, and those worth most, by recorded share × AGEING^age. So tanks with nothing recorded push out none
 * that had. One with no odometer counts as half recorded.
 */
const chooseTanks = (tanks) => {
  const worth = tanks.map(({ km, driving }, i) => ({
    i,
    worth: Math.min(1, driving.km / (km ?? 2 * driving.km) || 0) * AGEING ** (tanks.length - i),
  }));
  const telling = worth.filter(({ worth }) => worth > 0).sort((a, b) => b.worth - a.worth);
  const chosen = new Set(telling.slice(0, FITTED_TANKS).map(({ i }) => i));
  return tanks.filter((_, i) => chosen.has(i) || i >= tanks.length - FITTED_TANKS);
};

/**
 * For a moment, those chosen from the tanks that began before it, and as many from the rest, the nearest counting most.
 * A short logbook is chosen whole. Moments with the same choice share one list, and so one fit.
 */
const chooseAround = (tanks) => {
  const at = remember((count) => [
    ...chooseTanks(tanks.slice(0, count)),
    ...chooseTanks(tanks.slice(count).reverse()).reverse(),
  ]);
  return (atMs) => at(tanks.length > FITTED_TANKS ? begunBefore(tanks, atMs) : tanks.length);
};

/**
 * All the work that grows with the number of `fillUps`, which are oldest first. It rests on nothing that a later trip
 * changes. `legs[i]` is the `Driving` between `fillUps[i − 1]` and `fillUps[i]`.
 * @returns {import("../shapes/car.js").Logbook}
 */
export const readLogbook = (fillUps = [], legs = [], tankL = null) => {
  const { stops, doubts } = readStops(fillUps, legs);
  const tanks = cutTanks(stops, tankL);
  const tankOf = new Map();
  for (const tank of tanks) for (const id of tank.fillUpIds) tankOf.set(id, tank);
  return {
    doubts,
    tankOf,
    around: chooseAround(tanks),
    latest: tanks.slice(-LATEST_TANKS),
    sources: [...new Set(tanks.flatMap(({ driving }) => Object.keys(driving.measuredL)))],
    paid: fillUps.filter(({ cost }) => cost > 0),
    agreed: fillUps.filter(({ agreedFactor }) => agreedFactor),
    lastId: fillUps.at(-1)?.id ?? null,
  };
};
