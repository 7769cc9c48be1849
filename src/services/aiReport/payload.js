import { sum } from "d3-array";
import { FUEL_TYPES } from "../../constants/vehicles.js";
import { roundTo } from "../analysis/series.js";
import { loadReport } from "../trips/loadReport.js";
import { analyseStored } from "../trips/reanalyse.js";
import { SENT_SERIES } from "./payloadSchema.js";

const sentValues = (values, { min, max, scale }) =>
  values.map((value) => (value == null ? null : roundTo(Math.min(max, Math.max(min, value)), scale)));

/** From the trips as they were measured. The Trip Report's own average would give away what the pump corrected. */
const recentAverageOf = (trip, earlier) => {
  if (!earlier.length) return null;
  const metric = trip.lPer100 === null ? "drivingScore" : "lPer100";
  const average =
    sum(earlier, (other) => other[metric] * other.distanceKm) / sum(earlier, (other) => other.distanceKm);
  return { metric, average: roundTo(average, 10_000), tripCount: earlier.length };
};

/** All that an AI Report sends. Each field is copied by name, so nothing added to a trip can leave by accident. */
export const buildPayload = ({ trip, phases, series, earlier }) => ({
  vehicle: { fuelType: FUEL_TYPES[trip.fuelType].family, massClass: trip.massClass },
  phases: phases.map(({ phase, seconds, fuelL }) => ({ phase, seconds, fuelL: roundTo(fuelL, 10_000) })),
  recentAverage: recentAverageOf(trip, earlier),
  perSecond: Object.fromEntries(
    Object.entries(SENT_SERIES).map(([name, range]) => [name, sentValues(series[name], range)]),
  ),
});

/** The series are not stored, so the trip is analysed again. `pause` is awaited between its passes. */
export const loadPayload = async (storage, tripId, pause) => {
  const stored = await loadReport(storage, tripId);
  const analysis = stored?.report && (await analyseStored(storage, stored.trip, pause));
  if (!analysis) throw new Error("This trip has no Trip Report to send.");
  const compared = stored.explanation.usual?.earlier ?? [];
  const earlier = await Promise.all(compared.map(({ id }) => storage.trips.get(id)));
  return buildPayload({ ...stored, series: analysis.series, earlier });
};
