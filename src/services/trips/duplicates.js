import { hasReadings } from "../analysis/series.js";
import { withoutPositions } from "../analysis/withoutPositions.js";

/** Two clocks can disagree by this much about where one trip ends and the next begins. */
const SLACK_MS = 60_000;
/** Another vehicle can be on the road at the same time, but not for this nearly the same time and distance. */
const SAME_SHARE = 0.9;
/** How many of the trips with the nearest figures are compared second by second. */
const COMPARED_TRIPS = 3;
const SAME_KMH = 0.5;

const lengthOf = ({ startedAt, endedAt }) => endedAt - startedAt;

/** Whether a stored trip already covers the time of `trip`, which has `{ startedAt, endedAt, distanceKm }`. */
export const isTimeTaken = async (storage, vehicleId, trip) =>
  (await storage.trips.during(trip)).some((other) => {
    const sharedMs = Math.min(trip.endedAt, other.endedAt) - Math.max(trip.startedAt, other.startedAt);
    const lengths = [trip, other].map(lengthOf);
    if (other.vehicleId === vehicleId) return sharedMs > Math.min(SLACK_MS, Math.min(...lengths) / 2);
    const distances = [trip.distanceKm, other.distanceKm];
    return (
      sharedMs >= SAME_SHARE * Math.max(...lengths) &&
      Math.min(...distances) >= SAME_SHARE * Math.max(...distances)
    );
  });

/** The speeds that a recording keeps when its positions go, by their second since its first sample. */
const speedsOf = async (samples) => {
  const speeds =
    [samples.wheelSpeedKmh, samples.gpsSpeedKmh].find(hasReadings) ??
    (await withoutPositions(samples)).trackKmh;
  return new Map(samples.t.map((t, i) => [t - samples.t[0], speeds[i]]).filter(([, kmh]) => kmh > 0));
};

/**
 * Whether these samples are those of a stored trip, whatever its date, vehicle or positions. With `undatedOnly`, of one
 * whose date was made up.
 */
export const isRecordingHere = async (storage, samples, figures, { undatedOnly }) => {
  let speeds;
  for (const id of await storage.trips.mostLike(figures, { count: COMPARED_TRIPS, undatedOnly })) {
    speeds ??= await speedsOf(samples);
    // A damaged recording is no copy.
    const stored = await storage.samples.read(id).then(speedsOf, () => new Map());
    const same = [...stored].filter(([t, kmh]) => Math.abs(speeds.get(t) - kmh) <= SAME_KMH);
    if (same.length > SAME_SHARE * Math.min(stored.size, speeds.size)) return true;
  }
  return false;
};
