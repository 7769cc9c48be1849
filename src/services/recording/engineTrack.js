import { KMH_PER_MS, MAX_BRIDGE_S, ROAD_KMH } from "../analysis/motion.js";
import { ANSWER_CHANNELS } from "../shapes/channels.js";

// What the adapter's readings so far say about the car.

/** A car that has not answered for this long is lost. 0 rpm is an answer. */
const SILENCE_S = 10;
/** Silence that nothing was awake to notice by now may have been the app's, and not the car's. */
const NOTICED_WITHIN_S = 60;

export const createEngineTrack = () => ({
  hasAnswered: false,
  answeredT: null,
  lost: false,
  wheelT: null,
  wheelKmh: null,
  travelT: null,
  distanceM: 0,
});

export const followReading = (track, sample) => {
  const { t, wheelSpeedKmh } = sample;
  if (t < track.answeredT) return;
  const isAnswer = sample.hasAnswered || ANSWER_CHANNELS.some((name) => sample[name] != null);
  if (isAnswer) Object.assign(track, { hasAnswered: true, answeredT: t, lost: false });
  if (wheelSpeedKmh == null) return;
  if (track.wheelT !== null && t - track.wheelT <= MAX_BRIDGE_S) {
    track.distanceM += (wheelSpeedKmh / KMH_PER_MS) * (t - track.wheelT);
  }
  Object.assign(track, { wheelT: t, wheelKmh: wheelSpeedKmh });
  if (wheelSpeedKmh > 0) track.travelT = t;
};

/** The wheels show the car at road speed at `t`. */
export const isUnderWay = ({ lost, wheelKmh, wheelT }, t) =>
  !lost && wheelKmh >= ROAD_KMH && t - wheelT <= MAX_BRIDGE_S;

/** The app was awake at `t`, and listening. */
export const noticeSilence = (track, t) => {
  const silentS = t - track.answeredT;
  if (track.answeredT !== null && silentS >= SILENCE_S && silentS <= NOTICED_WITHIN_S) track.lost = true;
};

export const noticeDisconnection = (track, t) => {
  if (track.answeredT !== null && t - track.answeredT <= NOTICED_WITHIN_S) track.lost = true;
};

/** The link died with the app, which says nothing about the ignition. */
export const forgetLink = (track) => {
  if (!track.lost) track.answeredT = null;
};
