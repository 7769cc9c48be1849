import { least, pairs, sum } from "d3-array";
import { millisecondsInWeek } from "date-fns/constants";
import { FUEL_TYPES, litresPerFamilyLitre } from "../../constants/vehicles.js";
import { eraAt } from "./eras.js";

// A car that goes over to LPG or E85, or back, needs the same energy in other litres. So all evidence is turned into
// litres of the fuel that it burns today, and an earlier trip's litres are turned back.

/** A change that was marked this near to a switch of fuel stands for it. */
const NEAR_MS = millisecondsInWeek;

/** How many litres of a fuel do the work of one of petrol, or of diesel. */
export const bulkOf = (fuelType) => litresPerFamilyLitre(FUEL_TYPES[fuelType]);

/** It lies between the last trip on one fuel and the first on the next: at its marked change, and else at once. */
const switchBetween = (before, after, changes) => {
  const placeOf = ({ atMs }) => Math.min(after.firstMs, Math.max(before.lastMs + 1, atMs));
  const apartMs = (change) => Math.abs(change.atMs - placeOf(change));
  const change = least(changes.filter((each) => apartMs(each) <= NEAR_MS).reverse(), apartMs);
  const growth = bulkOf(after.fuelType) / bulkOf(before.fuelType);
  return { atMs: placeOf(change ?? { atMs: before.lastMs }), change, growth };
};

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

/**
 * The fuels of a `vehicle` over time, from the `spells` of its trips.
 * @param {import("../shapes/car.js").FuelSpell[]} spells
 */
export const readFuels = (spells, vehicle, changes) => {
  const switches = pairs([...spells, { fuelType: vehicle.fuelType, firstMs: Infinity }], (before, after) =>
    switchBetween(before, after, changes),
  ).filter(({ growth }) => growth !== 1);
  const growthOver = (some) => some.reduce((product, { growth }) => product * growth, 1);
  const worths = [...switches.map((_, i) => growthOver(switches.slice(i))), 1];
  const worthAt = (atMs) => worths[eraAt(switches, atMs)];
  const worthOver = ({ fromMs, toMs }) => {
    const [first, last] = [eraAt(switches, fromMs), eraAt(switches, toMs)];
    if (first === last) return worths[first];
    const inner = switches.slice(first, last).map(({ atMs }) => atMs);
    return sum(pairs([fromMs, ...inner, toMs], (from, to) => worthAt(from) * (to - from))) / (toMs - fromMs);
  };

  return {
    /** The litres of today's fuel that a litre of that moment is worth. */
    worthAt,
    /** The same for a tank. One that holds a switch is divided by its time. */
    worthOver,
    /** By how much the switches that these `marked` changes stand for multiply the litres. */
    growthWith: (marked) => growthOver(switches.filter(({ change }) => marked.includes(change))),

    tankToday: (tank) => {
      const worth = worthOver(tank);
      if (worth === 1) return tank;
      const { litres, levelL, driving } = tank;
      const measuredL = mapValues(driving.measuredL, (fuelL) => worth * fuelL);
      return { ...tank, litres: worth * litres, levelL: worth * levelL, driving: { ...driving, measuredL } };
    },
    tripToday: (trip) => {
      const [worth, measured] = [worthAt(trip.startedAt), trip.sums?.measured];
      if (worth === 1 || !measured) return trip;
      return { ...trip, sums: { ...trip.sums, measured: { ...measured, fuelL: worth * measured.fuelL } } };
    },
  };
};
