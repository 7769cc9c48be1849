import { loadCar, previewCar } from "./loadCar.js";

const PAGE_SIZE = 20;

/** One page of a vehicle's fill-ups, newest first, as `{ rows, hasOlder, car }`. */
export const loadFillUps = async (storage, vehicleId, page = 0) => {
  const [all, car] = await Promise.all([storage.fillUps.ofVehicle(vehicleId), loadCar(storage, vehicleId)]);
  if (!car) return { rows: [], hasOlder: false, car };
  const end = Math.max(0, all.length - page * PAGE_SIZE);
  const start = Math.max(0, end - PAGE_SIZE);
  const rows = all.slice(start, end).map(car.rowOf);
  return { rows: rows.reverse(), hasOlder: start > 0, car };
};

/** The row that a new or edited `fillUp` would have beside the vehicle's `others`. It stores nothing. */
export const previewFillUp = async (storage, fillUp, others) => {
  const fillUps = [...others, fillUp].sort((a, b) => a.atMs - b.atMs);
  const car = await previewCar(storage, fillUp.vehicleId, fillUps);
  if (!car) throw new Error("That vehicle is no longer here.");
  return car.rowOf(fillUp);
};
