import { pairs, sum } from "d3-array";
import { distanceM } from "../../src/utils/geo.js";
import { isUnderWay } from "./playScenario.js";

/** So much driving is well over both limits for discarding. */
const SURELY_KEPT_S = 65;
const DISTANCE_ERROR = 0.03;
/** Drops of up to 10 s are filled in, which adds a little. */
const FUEL_ERROR = 0.1;

/** The session, the samples that it sums up and the trip's state are written together, so no kill may part them. */
export const tornWrites = async (storage, tripId) => {
  const session = await storage.recording.load();
  if (!session) return [];
  const { lastStoredT, end } = session;
  const { t } = await storage.samples.read(tripId, { fromT: lastStoredT });
  const hasEnded = (await storage.trips.get(tripId)).endT !== null;
  return (lastStoredT > 0 && !t.length) || hasEnded !== Boolean(end) ? ["a kill tore a write apart"] : [];
};

const faultsOf = (tests) => Object.keys(tests).filter((fault) => tests[fault]);

const sampleFaults = (samples, rows, owed) => {
  const indexOf = new Map(samples.t.map((t, i) => [t, i]));
  const lacks = (field) => (t) => samples[field][indexOf.get(t)] == null;
  const isElsewhere = (t, i) =>
    (samples.lat[i] !== null && !(Math.abs(samples.lat[i] - rows[t]?.lat) < 1e-6)) ||
    (samples.rpm[i] !== null && !(Math.abs(samples.rpm[i] - rows[t]?.rpm) < 1));
  return faultsOf({
    "a fix was lost": [...owed.fixes].some(lacks("lat")),
    "an engine reading was lost": [...owed.readings].some(lacks("rpm")),
    "a sample was doubled into another second": samples.t.some(isElsewhere),
  });
};

/** However much a kill or a tunnel hid, the trip is no shorter than the straight lines between the fixes that got through. */
const figureFaults = (trip, { rows, drivenKm, isEverBlind, adapter }, driving, wasKilled) => {
  const heardKm = sum(pairs(driving), ([a, b]) => distanceM(a.lat, a.lon, b.lat, b.lon)) / 1000;
  const burntL = sum(rows, (row) => row.fuelRateLh) / 3600;
  return faultsOf({
    "the distance is too short": !(
      trip.distanceKm >=
      (wasKilled || isEverBlind ? heardKm : drivenKm) * (1 - DISTANCE_ERROR)
    ),
    "the distance is too long": trip.distanceKm > drivenKm * (1 + DISTANCE_ERROR),
    "the litres are wrong": adapter && !wasKilled && !(Math.abs(trip.fuelUsedL / burntL - 1) <= FUEL_ERROR),
  });
};

/** Holds what a rig has stored against what was driven, and gives the faults in words. */
export const inspect = async (rig, scenario, owed, wasKilled) => {
  const { storage } = rig;
  const { rows } = scenario;
  const trip = await storage.trips.get(owed.tripId);
  const driving = rows.filter(({ tS }) => owed.fixes.has(tS) && isUnderWay(rows, tS));
  const faults = faultsOf({
    "a trip is stuck": (await storage.trips.unfinished()).length || (await storage.recording.load()),
    "location or the adapter was left on": rig.isLocationOn || rig.adapter(),
    "an error was logged": rig.errors.length,
    "the trip was doubled": (await storage.trips.page()).length > 1,
    "a trip that was long enough was discarded": !trip && (!wasKilled || driving.length >= SURELY_KEPT_S),
  });
  if (!trip) return faults;
  const samples = await storage.samples.read(owed.tripId);
  return [
    ...faults,
    ...sampleFaults(samples, rows, owed),
    ...figureFaults(trip, scenario, driving, wasKilled),
  ];
};
