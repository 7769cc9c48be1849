import { EARLIER_TRIPS, explainTrip } from "../analysis/explainTrip.js";
import { figuresOf } from "../storage/reportRepository.js";
import { loadCar } from "./loadCar.js";
import { analyseAgain, remakeReport } from "./reanalyse.js";

const readEarlier = async (storage, trip) => (await storage.trips.earlier([trip], EARLIER_TRIPS))[0];

/** For a full disk: the report as it would be stored. */
const remakeInMemory = async (storage, stored) => {
  const analysis = await analyseAgain(storage, stored.trip);
  if (!analysis) return stored;
  const { report, route, phases, signals, sums } = analysis;
  return {
    trip: { ...stored.trip, ...figuresOf(stored.trip, analysis), sums },
    report,
    route,
    phases,
    signals,
  };
};

/** A report that is stale or damaged is made again at once. */
const readCurrent = async (storage, tripId) => {
  const stored = await storage.reports.get(tripId);
  if (stored?.trip.state !== "complete" || stored.report || stored.trip.cannotRemake) return stored;
  try {
    await remakeReport(storage, stored.trip);
  } catch {
    return remakeInMemory(storage, stored);
  }
  storage.connection.announce();
  return storage.reports.get(tripId);
};

/** So are those that it is compared with. One that cannot be stored is left out, so that versions never mix. */
const readCurrentEarlier = async (storage, trip) => {
  const earlier = await readEarlier(storage, trip);
  if (earlier.every(({ sums }) => sums)) return earlier;
  try {
    for (const { id, sums } of earlier) if (!sums) await remakeReport(storage, await storage.trips.get(id));
    storage.connection.announce();
  } catch {
    // The refresh takes them up when there is room.
  }
  return (await readEarlier(storage, trip)).filter(({ sums }) => sums);
};

/**
 * All that a Trip Report shows, or null for a trip that is gone.
 * @returns {Promise<import("../shapes/trip.js").LoadedReport | null>}
 */
export const loadReport = async (storage, tripId) => {
  const stored = await readCurrent(storage, tripId);
  if (!stored?.report) return stored;
  const earlier = await readCurrentEarlier(storage, stored.trip);
  const car = await loadCar(storage, stored.trip.vehicleId);
  return {
    ...stored,
    car,
    explanation: explainTrip({ trip: stored.trip, earlier, car, stretches: stored.report.stretches }),
  };
};

/**
 * `storage.trips.page`, with each trip's `explanation`. That is null while the trip, or one that it is compared with,
 * waits for its report.
 */
export const loadPage = async (storage, options) => {
  const trips = await storage.trips.page(options);
  const earlierOfEach = await storage.trips.earlier(trips, EARLIER_TRIPS);
  const rows = [];
  for (const [index, trip] of trips.entries()) {
    const earlier = earlierOfEach[index];
    const isReady = trip.sums && earlier.every(({ sums }) => sums);
    const explanation = isReady
      ? explainTrip({ trip, earlier, car: await loadCar(storage, trip.vehicleId) })
      : null;
    rows.push({ ...trip, explanation });
  }
  return rows;
};
