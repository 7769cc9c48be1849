import { explainInBrief, explainTrip } from "../analysis/explainTrip.js";
import { EARLIER_TRIPS, looksFurther } from "../analysis/findUsual.js";
import { learnCar } from "../car/learnCar.js";
import { figuresOf } from "../storage/reportRepository.js";
import { loadCar } from "./loadCar.js";
import { analyseAgain, remakeIfStale, remakeReport } from "./reanalyse.js";

const isCurrent = ({ sums }) => sums;

/** A trip on which the car named another fuel may be another car's, so nothing known of its vehicle applies to it. */
const carOf = (trip, vehiclesCar) => (trip.fuelInDoubt ? learnCar({ vehicle: trip }) : vehiclesCar);

/** What is stored of a trip, with the `earlier` ones that a complete trip is compared with. Null if it is gone. */
const readWithEarlier = async (storage, tripId) => {
  const stored = await storage.reports.get(tripId);
  if (stored?.trip.state !== "complete") return stored;
  const [earlier] = await storage.trips.earlier([stored.trip], EARLIER_TRIPS.near);
  return { ...stored, earlier };
};

/**
 * Each `{ trip, earlier, car }`, with more earlier trips where the near ones hold too few like it. One that is still
 * stale is left out, so that versions never mix.
 */
const withEnoughEarlier = async (storage, cases) => {
  const short = cases.filter(
    ({ trip, earlier, car }) =>
      earlier.length === EARLIER_TRIPS.near && looksFurther(trip, earlier.filter(isCurrent), car),
  );
  const far = short.length
    ? await storage.trips.earlier(
        short.map(({ trip }) => trip),
        EARLIER_TRIPS.far,
      )
    : [];
  return cases.map((each) => ({
    ...each,
    earlier: (far[short.indexOf(each)] ?? each.earlier).filter(isCurrent),
  }));
};

const lacksReport = (stored) =>
  stored?.trip.state === "complete" && !stored.report && !stored.trip.cannotRemake;
const staleEarlierOf = (stored) => (stored?.report ? stored.earlier.filter((trip) => !isCurrent(trip)) : []);

/** For a full disk: the report as it would be stored. */
const remakeInMemory = async (storage, stored, pause) => {
  const analysis = await analyseAgain(storage, stored.trip, pause);
  if (!analysis) return stored;
  const { report, route, phases, signals, sums } = analysis;
  const trip = { ...stored.trip, ...figuresOf(stored.trip, analysis), sums };
  return { ...stored, trip, report, route, phases, signals };
};

/** Makes a stale or damaged report again, and then those that it is compared with, as far as they can be stored. */
const catchUp = async (storage, stored, pause) => {
  const { id } = stored.trip;
  let hasStored = false;
  try {
    if (lacksReport(stored)) {
      await pause?.();
      await remakeReport(storage, stored.trip, pause);
      hasStored = true;
    }
    for (const earlier of staleEarlierOf(await readWithEarlier(storage, id))) {
      await pause?.();
      await remakeIfStale(storage, earlier.id, pause);
      hasStored = true;
    }
  } catch {
    // The refresh takes them up when there is room.
    if (!hasStored && lacksReport(stored)) return remakeInMemory(storage, stored, pause);
  }
  if (hasStored) storage.connection.announce();
  return readWithEarlier(storage, id);
};

/**
 * All that a Trip Report shows, or null for a trip that is gone. If reports must be made again first, `onWait` is given
 * what is known of the trip meanwhile, and `pause` is awaited between the steps.
 *
 * @returns {Promise<import("../shapes/trip.js").LoadedReport | null>}
 */
export const loadReport = async (storage, tripId, { pause, onWait } = {}) => {
  let stored = await readWithEarlier(storage, tripId);
  if (lacksReport(stored) || staleEarlierOf(stored).length) {
    onWait?.({ trip: stored.trip, report: null, route: stored.route });
    stored = await catchUp(storage, stored, pause);
  }
  if (!stored) return null;
  const { earlier, ...parts } = stored;
  if (!parts.report) return parts;
  const car = carOf(parts.trip, await loadCar(storage, parts.trip.vehicleId));
  const [toExplain] = await withEnoughEarlier(storage, [{ ...parts, earlier, car }]);
  return { ...parts, car, explanation: explainTrip(toExplain) };
};

/**
 * `storage.trips.page`, with each trip's `explanation` in brief. That is null while the trip, or one that it is compared with,
 * waits for its report.
 */
export const loadPage = async (storage, options) => {
  const trips = await storage.trips.page(options);
  const earlierOfEach = await storage.trips.earlier(trips, EARLIER_TRIPS.near);
  const cars = new Map();
  for (const { vehicleId } of trips.filter(isCurrent))
    if (!cars.has(vehicleId)) cars.set(vehicleId, await loadCar(storage, vehicleId));
  const ready = trips.flatMap((trip, index) => {
    const earlier = earlierOfEach[index];
    const isReady = isCurrent(trip) && earlier.every(isCurrent);
    return isReady ? { trip, earlier, car: carOf(trip, cars.get(trip.vehicleId)) } : [];
  });
  const explanations = new Map(
    (await withEnoughEarlier(storage, ready)).map((each) => [each.trip, explainInBrief(each)]),
  );
  return trips.map((trip) => ({ ...trip, explanation: explanations.get(trip) ?? null }));
};
