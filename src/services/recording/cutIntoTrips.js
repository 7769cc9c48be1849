import { DRIVING_KMH } from "../analysis/motion.js";
import { ANSWER_CHANNELS } from "../shapes/channels.js";
import { lastTravelT } from "./endRule.js";
import { createOutbox, createSession, takeSample, takeStop, takeTime } from "./session.js";

const SAMPLES_PER_PAUSE = 1000;

/** Tells the session of one second, as a receiver and an adapter would have. */
const tell = (session, outbox, sample, t) => {
  const { lat, lon, accuracyM = null, gpsSpeedKmh = null, fixOffsetS } = sample;
  let { wheelSpeedKmh } = sample;
  session.time.nowT = t;
  if (lat !== undefined) takeSample(session, outbox, { t, fixOffsetS, lat, lon, accuracyM, gpsSpeedKmh });
  // A drive that was exported without positions has only its speeds to show that the car is travelling.
  else if (gpsSpeedKmh !== null) wheelSpeedKmh ??= gpsSpeedKmh >= DRIVING_KMH ? gpsSpeedKmh : 0;
  const hasAnswered =
    wheelSpeedKmh !== undefined || ANSWER_CHANNELS.some((name) => sample[name] !== undefined);
  if (hasAnswered) takeSample(session, outbox, { t, wheelSpeedKmh, hasAnswered });
  if (session.end) takeTime(session, outbox);
};

const followTrip = async (samples, from, { autoEndMin, pause }) => {
  const [session, outbox] = [createSession({ originMs: 0, autoEndS: autoEndMin * 60 }), createOutbox()];
  for (let i = from; i < samples.length && !session.closed; i++) {
    tell(session, outbox, samples[i], samples[i].t - samples[from].t);
    if ((i + 1) % SAMPLES_PER_PAUSE === 0) await pause?.();
  }
  takeTime(session, outbox);
  takeStop(session, outbox);
  return session;
};

/**
 * Cuts a log's samples `{ t, ...channels }` where the recorder would have ended a trip, as if Start were tapped at the
 * first one and again after each end. Gives `{ samples, endedBy, hasMoved }` for each piece.
 */
export const cutIntoTrips = async (samples, options) => {
  const pieces = [];
  for (let from = 0, to = 1; from < samples.length; from = to++) {
    const session = await followTrip(samples, from, options);
    const { end } = session;
    while (to < samples.length && samples[to].t - samples[from].t <= end.t) to++;
    pieces.push({
      samples: samples.slice(from, to),
      endedBy: end.by,
      hasMoved: lastTravelT(session) !== undefined,
    });
  }
  return pieces;
};
