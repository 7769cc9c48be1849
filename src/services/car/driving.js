import { addTo } from "../../utils/matrix.js";
import { noTerms } from "./terms.js";

/** @returns {import("../shapes/car.js").Driving} */
export const noDriving = () => ({
  km: 0,
  waitingKm: 0,
  measuredL: {},
  terms: noTerms(),
  eraKm: {},
  eraL: {},
});

const addByName = (total, part, share) => {
  for (const name in part) total[name] = (total[name] ?? 0) + share * part[name];
};

/** Adds a `share` of `part` to `total`, in place. */
export const addDriving = (total, part, share = 1) => {
  total.km += share * part.km;
  total.waitingKm += share * part.waitingKm;
  addByName(total.eraKm, part.eraKm, share);
  addByName(total.eraL, part.eraL, share);
  addByName(total.measuredL, part.measuredL, share);
  addTo(total.terms, part.terms, share);
  return total;
};

export const totalDriving = (parts) =>
  parts.length === 1 ? parts[0] : parts.reduce((total, part) => addDriving(total, part), noDriving());

const drivingOf = ({ sums, distanceKm, era = 0 }) => ({
  km: sums?.km ?? 0,
  waitingKm: sums ? 0 : distanceKm,
  measuredL: sums?.measured ? { [sums.measured.source]: sums.measured.fuelL } : {},
  terms: sums?.unmeasured ?? [],
  eraKm: sums?.unmeasured ? { [era]: sums.km - (sums.measured?.km ?? 0) } : {},
  eraL: sums?.measured ? { [era]: sums.measured.fuelL } : {},
});

/** What `trips` drove between two moments. One that was under way at either is divided by its time. */
export const drivingWithin = (trips, fromMs, toMs) =>
  trips.reduce((total, trip) => {
    const sharedMs = Math.min(toMs, trip.endedAt) - Math.max(fromMs, trip.startedAt);
    return sharedMs > 0
      ? addDriving(total, drivingOf(trip), sharedMs / (trip.endedAt - trip.startedAt))
      : total;
  }, noDriving());
