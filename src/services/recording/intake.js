import { extent, sum } from "d3-array";
import { KMH_PER_MS, MAX_BRIDGE_S, isUsablePosition } from "../analysis/motion.js";
import { judgeEnd, lastTravelT } from "./endRule.js";
import { isUnderWay } from "./engineTrack.js";
import { EVIDENCE_S, reviewTravel } from "./gpsTrack.js";
import { inOrderOfTime, takeSample } from "./session.js";
import { followReceiver, leapBetween, leapInTunnel, placeFix, placeStamp, takeBack } from "./tripClock.js";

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

/** The metres that the wheels have counted since the last fix, with the `readings` that are not placed yet. */
const wheelMetres = ({ engine, wheelMAtFix }, readings) =>
  engine.distanceM - wheelMAtFix + sum(readings, ({ wheelSpeedKmh }) => wheelSpeedKmh) / KMH_PER_MS;

/** `{ seconds, atT }` if the fixes `before` and `after` show that the clock was changed between them. */
const findLeap = (session, { leap, readings }, before, after) => {
  // A restart explains a silence better than a change of the clock does.
  if (session.restartedAfterT !== null && before.t <= session.restartedAfterT) return null;
  const carAnsweredMeanwhile = session.engine.answeredT > before.t + MAX_BRIDGE_S;
  const seconds = carAnsweredMeanwhile ? 0 : leapBetween(session.time, before, after);
  if (seconds) return { seconds, atT: before.t };
  if (!(leap?.fromT >= before.t && leap.toT <= after.t + MAX_BRIDGE_S)) return null;
  return { seconds: leapInTunnel(leap, wheelMetres(session, readings), before, after), atT: leap.fromT };
};

/** If the fixes show that the clock was changed, puts trip time right again. */
const undoLeap = (session, outbox, samples, doubt) => {
  let before = session.gps.last;
  for (const after of samples.filter(isUsablePosition)) {
    const { seconds, atT } = (before && findLeap(session, doubt, before, after)) ?? {};
    if (seconds) {
      takeBack(session.time, seconds, atT);
      if (session.time.receiverOriginMs !== null) session.time.receiverOriginMs += seconds * 1000;
      const leaptT = after.t;
      for (const sample of [...samples, ...outbox.held])
        if (sample.t >= leaptT - MAX_BRIDGE_S) sample.t -= seconds;
      return;
    }
    if (!(before?.t >= after.t)) before = after;
  }
};

const placeFixes = (session, outbox, fixes, readings) => {
  const stamped = fixes.filter((fix) => Number.isFinite(fix.atMs));
  if (!stamped.length) return [];
  const doubt = { leap: session.time.leap, readings };
  followReceiver(session.time, stamped, session.newestFixT, isUnderWay(session.engine, session.time.nowT));
  const samples = [];
  for (const fix of stamped) {
    const exactT = placeFix(session.time, fix.atMs, session.newestFixT);
    // Android hands over the last known position, however old, when it has no new one.
    if (exactT !== null && exactT >= -0.5) samples.push(fixSample(fix, exactT));
  }
  undoLeap(session, outbox, samples.sort(inOrderOfTime), doubt);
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

/** `takeReadings` takes from the waiting `readings`. It is called once the fixes have had their say on what time it is. */
export const takeArrivals = async (storage, session, outbox, { fixes, readings, takeReadings }) => {
  const fixSamples = await reviewStragglers(
    storage,
    session,
    outbox,
    placeFixes(session, outbox, fixes, readings),
  );
  for (const sample of [...fixSamples, ...placeReadings(session, takeReadings())].sort(inOrderOfTime)) {
    takeSample(session, outbox, sample);
  }
};
