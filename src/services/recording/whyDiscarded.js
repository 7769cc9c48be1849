import { max, pairs } from "d3-array";
import { SHORTEST_TRIP } from "../analysis/cleaning/cleanRecording.js";
import { isUsablePosition } from "../analysis/motion.js";
import { createGpsTrack, followFix } from "./gpsTrack.js";

/** The longest time from Start to the end in which neither a position nor the wheels told of the car. */
const longestUnseenS = ({ t, lat, lon, accuracyM, wheelSpeedKmh }, endT) => {
  const seen = t.filter(
    (_, i) =>
      wheelSpeedKmh[i] !== null || isUsablePosition({ lat: lat[i], lon: lon[i], accuracyM: accuracyM[i] }),
  );
  return max(pairs([0, ...seen, endT ?? 0], (from, to) => to - from));
};

const hasTravelled = ({ t, lat, lon, accuracyM, gpsSpeedKmh, wheelSpeedKmh }) => {
  const track = createGpsTrack();
  t.forEach((_, i) =>
    followFix(track, {
      t: t[i],
      lat: lat[i],
      lon: lon[i],
      accuracyM: accuracyM[i],
      gpsSpeedKmh: gpsSpeedKmh[i],
    }),
  );
  return track.travelT !== null || max(wheelSpeedKmh) > 0;
};

/**
 * The notice for a recording in which the analysis found no trip. It is called short only if a whole trip cannot have
 * gone unseen in it.
 * @returns {"unseen" | "neverMoved" | "discarded"}
 */
export const whyDiscarded = ({ endedBy, endT }, samples) => {
  if (endedBy === "interrupted" || longestUnseenS(samples, endT) >= SHORTEST_TRIP.seconds) return "unseen";
  return endedBy === "parked" && !hasTravelled(samples) ? "neverMoved" : "discarded";
};
