import { extent } from "d3-array";
import { MAX_BRIDGE_S, isUsablePosition } from "../analysis/motion.js";
import { judgeEnd, lastTravelT } from "./endRule.js";
import { EVIDENCE_S, reviewTravel } from "./gpsTrack.js";
import { inOrderOfTime, takeSample } from "./session.js";
import { followReceiver, leapBetween, placeFix, placeStamp, takeBack } from "./tripClock.js";

// Turns what arrived, in any order and at any rate, into samples in order of time.

const finite = (value) => (Number.isFinite(value) ? value : null);

const fixSample = (fix, exactT) => {
  // A missing position is stored as unknown, never as 0, 0.
  const hasPosition = isUsablePosition({ lat: finite(fix.lat), lon: finite(fix.lon) });
  const t = Math.round(exactT);
  return {
    t,
    fixOffsetS: exactT - t,
    lat: hasPosition ? fix.lat : null,
    lon: hasPosition ? fix.lon : null,
    altM: finite(fix.altM),
    gpsSpeedKmh: fix.speedKmh >= 0 ? finite(fix.speedKmh) : null,
    accuracyM: finite(fix.accuracyM),
  };
};

/** If the fixes show that the clock was set forward, takes those seconds out of trip time again. */
const undoLeap = (session, outbox, samples) => {
  let before = session.gps.last;
  for (const after of samples.filter(isUsablePosition)) {
    const carAnsweredMeanwhile = session.engine.answeredT > before?.t + MAX_BRIDGE_S;
    // A restart explains a silence better than a change of the clock does.
    const wasRestarted = session.restartedAfterT !== null && before?.t <= session.restartedAfterT;
    const leapS = before && !carAnsweredMeanwhile && !wasRestarted ? leapBetween(before, after) : 0;
    if (leapS) {
      takeBack(session.time, leapS, before.t);
      if (session.time.receiverOriginMs !== null) session.time.receiverOriginMs += leapS * 1000;
      const leaptT = after.t;
      for (const sample of [...samples, ...outbox.held])
        if (sample.t >= leaptT - MAX_BRIDGE_S) sample.t -= leapS;
      return;
    }
    if (!(before?.t >= after.t)) before = after;
  }
};

const placeFixes = (session, outbox, fixes) => {
  const stamped = fixes.filter((fix) => Number.isFinite(fix.atMs));
  if (!stamped.length) return [];
  followReceiver(session.time, stamped, session.newestFixT);
  const samples = [];
  for (const fix of stamped) {
    const exactT = placeFix(session.time, fix.atMs, session.newestFixT);
    // Android hands over the last known position, however old, when it has no new one.
    if (exactT !== null && exactT >= -0.5) samples.push(fixSample(fix, exactT));
  }
  undoLeap(session, outbox, samples.sort(inOrderOfTime));
  if (samples.length) session.fixArrivedT = session.time.nowT;
  return samples;
};

/** One sample for each second's readings. */
const placeReadings = ({ time }, readings) => {
  const samples = [];
  for (const { atMs, ...values } of readings) {
    const t = Math.round(placeStamp(time, atMs, time.nowT) ?? time.nowT);
    if (samples[samples.length - 1]?.t === t) Object.assign(samples[samples.length - 1], values);
    else if (t >= 0) samples.push({ t, ...values });
  }
  return samples;
};

const readFixes = async (storage, tripId, [fromT, toT]) => {
  const columns = await storage.samples.read(tripId, { fromT: fromT - EVIDENCE_S, toT: toT + EVIDENCE_S });
  const fields = ["fixOffsetS", "lat", "lon", "accuracyM", "gpsSpeedKmh"];
  return columns.t.map((t, i) =>
    Object.fromEntries([["t", t], ...fields.map((field) => [field, columns[field][i]])]),
  );
};

/**
 * A fix that is older than the newest can move the end of the trip, so it is judged among its stored
 * neighbours. Returns the samples without those that are stored already.
 */
const reviewStragglers = async (storage, session, outbox, samples) => {
  const sinceT = session.end ? 0 : (lastTravelT(session) ?? 0) - EVIDENCE_S;
  const stragglers = samples.filter(({ t }) => t < session.newestFixT && t >= sinceT);
  if (!stragglers.length) return samples;
  // New fixes must not be lost because old ones could not be read.
  const stored = await readFixes(
    storage,
    session.tripId,
    extent(stragglers, ({ t }) => t),
  ).catch(() => []);
  const { fixesUntilT } = judgeEnd(session);
  const known = [...stored, ...outbox.samples, ...outbox.held, ...stragglers];
  reviewTravel(
    session.gps,
    known.filter(({ t }) => t <= fixesUntilT),
  );
  const offsets = new Map(stored.map(({ t, fixOffsetS }) => [t, fixOffsetS ?? NaN]));
  return samples.filter(({ t, fixOffsetS }) => !(Math.abs(offsets.get(t) - fixOffsetS) < 0.01));
};

/** `takeReadings` is called once the fixes have had their say on what time it is. */
export const takeArrivals = async (storage, session, outbox, { fixes, takeReadings }) => {
  const fixSamples = await reviewStragglers(storage, session, outbox, placeFixes(session, outbox, fixes));
  for (const sample of [...fixSamples, ...placeReadings(session, takeReadings())].sort(inOrderOfTime)) {
    takeSample(session, outbox, sample);
  }
};
