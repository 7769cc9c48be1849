import { measureTanks } from "../car/tanks.js";
import { loadCar } from "./loadCar.js";

const PAGE_SIZE = 20;

/**
 * One page of a vehicle's fill-ups, newest first, as `{ rows, hasOlder, car }`. A row is `{ fillUp, tank, hasOddPrice }`,
 * with the tank that it ends, if any. Only the trips of the page's own tanks are read.
 */
export const loadFillUps = async (storage, vehicleId, page = 0) => {
  const [all, car] = await Promise.all([storage.fillUps.ofVehicle(vehicleId), loadCar(storage, vehicleId)]);
  const end = Math.max(0, all.length - page * PAGE_SIZE);
  const start = Math.max(0, end - PAGE_SIZE);
  const fullBefore = all
    .slice(0, start)
    .map(({ full }) => full)
    .lastIndexOf(true);
  const fillUps = all.slice(fullBefore < 0 ? start : fullBefore, end);
  if (!car || !fillUps.length) return { rows: [], hasOlder: false, car };

  const trips = await storage.trips.between({
    vehicleId,
    fromMs: fillUps[0].atMs,
    toMs: fillUps.at(-1).atMs,
  });
  const tanks = measureTanks({ fillUps, trips, car });
  const rowOf = (fillUp) => ({
    fillUp,
    tank: tanks.find(({ fillUpId }) => fillUpId === fillUp.id) ?? null,
    hasOddPrice: fillUp.cost > 0 && !car.prices.some(({ atMs }) => atMs === fillUp.atMs),
  });
  return { rows: all.slice(start, end).reverse().map(rowOf), hasOlder: start > 0, car };
};
