import { explainInBrief, explainTrip } from "../analysis/explainTrip.js";
import { lastMarkedMs, readRests } from "../analysis/findLastingRest.js";
import { learnCar } from "../car/learnCar.js";
import { figuresOf } from "../storage/reportRepository.js";
import { loadCar } from "./loadCar.js";
import { analyseAgain, remakeIfStale, remakeReport } from "./reanalyse.js";
import { searchJustBefore, searchPeers } from "./searchEarlier.js";

/** A trip on which the car named another fuel may be another car's, so nothing known of its vehicle applies to it. */
const carOf = (trip, vehiclesCar) => (trip.fuelInDoubt ? learnCar({ vehicle: trip }) : vehiclesCar);

/** A car is learned again whenever its trips change, so their rests are read once for each. */
const restsByCar = new WeakMap();

const loadRests = async (storage, { vehicleId, sums, fuelInDoubt }, car) => {
  if (!sums.measured || fuelInDoubt) return new Map();
  if (!restsByCar.has(car))
    restsByCar.set(car, readRests(await storage.trips.measured(vehicleId, lastMarkedMs(car)), car));
  return restsByCar.get(car);
};

/** What is `stored` of a trip and, if it has a report, the `others` that it is compared with and the ids of `stale` ones. */
const withOthers = async (storage, stored) => {
  if (!stored?.report) return { stored, stale: [] };
  const { trip } = stored;
  const car = carOf(trip, await loadCar(storage, trip.vehicleId));
  const { earlier, stale: staleBefore } = await searchJustBefore(storage, { trip, car });
  const [{ peers, stale }] = await searchPeers(storage, [{ trip, car }]);
  const staleIds = new Set([...staleBefore, ...stale].map(({ id }) => id));
  const rests = await loadRests(storage, trip, car);
  return { stored: { ...stored, car }, others: { earlier, peers, rests }, stale: [...staleIds] };
};

const read = async (storage, tripId) => withOthers(storage, await storage.reports.get(tripId));

const lacksReport = (stored) =>
  stored?.trip.state === "complete" && !stored.report && !stored.trip.cannotRemake;

/** For a full disk: the report as it would be stored. */
const remakeInMemory = async (storage, stored, pause) => {
  const analysis = await analyseAgain(storage, stored.trip, pause);
  if (!analysis) return stored;
  const { report, route, phases, signals, sums } = analysis;
  const trip = { ...stored.trip, ...figuresOf(stored.trip, analysis), sums };
  return { ...stored, trip, report, route, phases, signals };
};

/**
 * Makes a stale or damaged report again, and then those that it is compared with, as far as they can be stored. A trip
 * finds its journey when its report is made, which can bring others in, so they are sought again until none is new.
 */
const catchUp = async (storage, stored, pause) => {
  const { id } = stored.trip;
  const tried = new Set();
  const findUntried = async () => (await read(storage, id)).stale.filter((each) => !tried.has(each));
  let hasStored = false;
  try {
    if (lacksReport(stored)) {
      await pause?.();
      await remakeReport(storage, stored.trip, pause);
      hasStored = true;
    }
    for (let stale = await findUntried(); stale.length; stale = await findUntried())
      for (const earlierId of stale) {
        tried.add(earlierId);
        await pause?.();
        await remakeIfStale(storage, earlierId, pause);
        hasStored = true;
      }
  } catch {
    // The refresh takes them up when there is room.
    if (!hasStored && lacksReport(stored))
      return withOthers(storage, await remakeInMemory(storage, stored, pause));
  }
  if (hasStored) storage.connection.announce();
  return read(storage, id);
};

/**
 * All that a Trip Report shows, or null for a trip that is gone. If reports must be made again first, `onWait` is given
 * what is known of the trip meanwhile, and `pause` is awaited between the steps.
 *
 * @returns {Promise<import("../shapes/trip.js").LoadedReport | null>}
 */
export const loadReport = async (storage, tripId, { pause, onWait } = {}) => {
  let found = await read(storage, tripId);
  if (lacksReport(found.stored) || found.stale.length) {
    onWait?.({ trip: found.stored.trip, report: null, route: found.stored.route });
    found = await catchUp(storage, found.stored, pause);
  }
  const { stored, others } = found;
  return stored?.report ? { ...stored, explanation: explainTrip({ ...stored, ...others }) } : stored;
};

/**
 * `storage.trips.page`, with each trip's `explanation` in brief. That is null while the trip, or one that it is compared with,
 * waits for its report.
 */
export const loadPage = async (storage, options) => {
  const trips = await storage.trips.page(options);
  const current = trips.filter(({ sums }) => sums);
  const cars = new Map();
  for (const { vehicleId } of current)
    if (!cars.has(vehicleId)) cars.set(vehicleId, await loadCar(storage, vehicleId));
  const cases = current.map((trip) => ({ trip, car: carOf(trip, cars.get(trip.vehicleId)) }));
  const explanations = new Map(
    (await searchPeers(storage, cases, { inBrief: true })).map(({ peers, stale }, index) => [
      current[index],
      stale.length ? null : explainInBrief({ ...cases[index], peers }),
    ]),
  );
  return trips.map((trip) => ({ ...trip, explanation: explanations.get(trip) ?? null }));
};
