import { FUEL_TYPES } from "../../constants/vehicles.js";
import { roundTo } from "../analysis/series.js";
import { loadReport } from "../trips/loadReport.js";
import { analyseStored } from "../trips/reanalyse.js";
import { SENT_SERIES } from "./payloadSchema.js";

const sentValues = (values, { min, max, scale }) =>
  values.map((value) => (value == null ? null : roundTo(Math.min(max, Math.max(min, value)), scale)));

/** As measured. The Trip Report's own average would give away what the pump corrected. */
const recentAverageOf = ({ metric, averageAsMeasured, earlier }) => ({
  metric,
  average: roundTo(averageAsMeasured, 10_000),
  tripCount: earlier.length,
});

/** All that an AI Report sends. Each field is copied by name, so nothing added to a trip can leave by accident. */
export const buildPayload = ({ trip, phases, series, recent }) => ({
  vehicle: { fuelType: FUEL_TYPES[trip.fuelType].family, massClass: trip.massClass },
  phases: phases.map(({ phase, seconds, fuelL }) => ({ phase, seconds, fuelL: roundTo(fuelL, 10_000) })),
  recentAverage: recent ? recentAverageOf(recent) : null,
  perSecond: Object.fromEntries(
    Object.entries(SENT_SERIES).map(([name, range]) => [name, sentValues(series[name], range)]),
  ),
});

/** The series are not stored, so the trip is analysed again. `pause` is awaited between its passes. */
export const loadPayload = async (storage, tripId, pause) => {
  const stored = await loadReport(storage, tripId);
  const analysis = stored?.report && (await analyseStored(storage, stored.trip, pause));
  if (!analysis) throw new Error("This trip has no Trip Report to send.");
  return buildPayload({ ...stored, series: analysis.series, recent: stored.explanation.recent });
};
