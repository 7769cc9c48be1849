import { FUEL_TYPES } from "../../constants/vehicles.js";
import { compareTrip } from "../analysis/compareTrip.js";
import { roundTo } from "../analysis/series.js";
import { loadReport } from "../trips/loadReport.js";
import { analyseStored } from "../trips/reanalyse.js";
import { SENT_SERIES } from "./payloadSchema.js";

const sentValues = (values, { min, max, scale }) =>
  values.map((value) => (value == null ? null : roundTo(Math.min(max, Math.max(min, value)), scale)));

const recentAverageOf = (trip) => {
  const recent = compareTrip(trip);
  return (
    recent && { metric: recent.metric, average: roundTo(recent.average, 10_000), tripCount: recent.tripCount }
  );
};

/** All that an AI Report sends. Each field is copied by name, so nothing added to a trip can leave by accident. */
export const buildPayload = ({ trip, phases, series }) => ({
  vehicle: { fuelType: FUEL_TYPES[trip.fuelType].family, massClass: trip.massClass },
  phases: phases.map(({ phase, seconds, fuelL }) => ({ phase, seconds, fuelL: roundTo(fuelL, 10_000) })),
  recentAverage: recentAverageOf(trip),
  perSecond: Object.fromEntries(
    Object.entries(SENT_SERIES).map(([name, range]) => [name, sentValues(series[name], range)]),
  ),
});

export const loadPayload = async (storage, tripId) => {
  const stored = await loadReport(storage, tripId);
  const analysis = stored?.report && (await analyseStored(storage, stored.trip));
  if (!analysis) throw new Error("This trip has no Trip Report to send.");
  return buildPayload({ ...stored, series: analysis.series });
};
