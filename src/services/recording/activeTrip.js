import { contradicts } from "../../utils/fuelWord.js";
import { MAX_BRIDGE_S } from "../analysis/motion.js";
import { lastSpeed } from "./endRule.js";
import { isUnderWay, noticeDisconnection } from "./engineTrack.js";
import { takeArrivals } from "./intake.js";
import { createLatestValues, liveFigures } from "./liveStatus.js";
import { createOutbox, stopAwaitingFixes, takeLostSight, takeSteps, takeStop, takeTime } from "./session.js";
import { isInDoubt, placeStamp, readClock } from "./tripClock.js";
import { createTripWriter } from "./tripWriter.js";

/** The notice for a trip in which the paired adapter never answered, by the kind of its last failure. */
const NO_ADAPTER_NOTICES = { off: "bluetoothOff", denied: "bluetoothDenied" };

/** What the next runtime must know although no sample comes with it. */
const sampleFreeStateOf = ({ engine, end }) => `${engine.lost} ${end?.passedT}`;

/** Only prompt fixes or, in a tunnel, the readings of a car under way can show that the clock has leapt. */
const wasKeepingTime = ({ time, newestFixT, engine }) =>
  time.nowT - newestFixT <= MAX_BRIDGE_S || isUnderWay(engine, time.nowT);

/**
 * A session at work: its adapter, its timer and its writes. `requestStep` asks the recorder for a turn,
 * so that one `step` runs at a time.
 */
export const createActiveTrip = (
  { storage, clock, log, openAdapter, processor, requestStep, tickMs },
  { trip, vehicle, session },
) => {
  const outbox = createOutbox();
  const writer = createTripWriter({ storage, log, trip, session, outbox });
  const latest = createLatestValues();
  const readings = [];
  /** The vehicle, with the fuel that this trip goes by. */
  let driven = { ...vehicle, fuelType: trip.fuelType };
  let adapter = null;
  let adapterStatus = "none";
  let adapterFailure = null;
  let locationProblem = null;
  let cancelTimer = null;
  let steppedAtMs = clock.now();
  let isSessionSaved = false;
  let isReleased = false;

  // Fixes normally bring a step every second. The timer and the adapter step in only where they do not.
  const stepIfDue = () => {
    if (isReleased || Math.abs(clock.now() - steppedAtMs) < tickMs * 1.5) return;
    steppedAtMs = clock.now();
    requestStep();
  };

  const tick = () => {
    cancelTimer = clock.setTimer(tick, tickMs);
    stepIfDue();
  };

  const onReading = (reading) => {
    if (isReleased) return;
    readings.push(reading);
    latest.add(reading, lastSpeed(session).kmh);
    stepIfDue();
  };

  const onStatus = (status) => {
    if (isReleased || status === adapterStatus) return;
    adapterStatus = status;
    requestStep();
  };

  const fuelTypeFor = (named) => {
    outbox.namedFuelType ??= named;
    if (contradicts(named, vehicle)) driven = { ...vehicle, fuelType: named };
    return driven.fuelType;
  };

  /** Lets go of the adapter and the timer. Nothing more is taken in. */
  const release = () => {
    if (isReleased) return;
    isReleased = true;
    cancelTimer?.();
    adapter?.stop();
  };

  /** Readings from after a leap of the clock cannot be placed while it is in doubt, so they wait. */
  const takeReadings = ({ all }) => {
    const { time } = session;
    const doubted = readings.findIndex(({ atMs }) => !all && isInDoubt(time, atMs));
    const taken = readings.splice(0, doubted < 0 ? readings.length : doubted);
    for (const { faultCodes } of taken) {
      if (faultCodes?.length) outbox.faultCodes.push({ t: Math.round(time.nowT), codes: faultCodes });
    }
    return taken.filter((reading) => !reading.faultCodes);
  };

  const advance = async ({ fixes = [], steps, stop, byClock }) => {
    const { time, engine } = session;
    steppedAtMs = clock.now();
    readClock(time, steppedAtMs, wasKeepingTime(session) ? (2 * tickMs) / 1000 : Infinity);
    if (fixes.length) locationProblem = null;
    if (steps) takeSteps(session, placeStamp(time, steps.atMs, time.nowT) ?? time.nowT, steps.count);

    await takeArrivals(storage, session, outbox, {
      fixes,
      readings,
      takeReadings: () => takeReadings({ all: stop }),
    });
    // The end cannot be judged without them.
    if (!stop && readings.some(({ atMs }) => isInDoubt(time, atMs))) return;
    if (adapterStatus === "lost") noticeDisconnection(engine, time.nowT);
    if (byClock) stopAwaitingFixes(session);
    takeTime(session, outbox);
    if (stop) takeStop(session, outbox);
    if (outbox.change === "ended" && adapter && !engine.hasAnswered)
      outbox.notices.push(NO_ADAPTER_NOTICES[adapterFailure] ?? "adapterSilent");
  };

  return {
    session,
    vehicleId: trip.vehicleId,
    release,

    connect: () => {
      if (session.closed || cancelTimer) return;
      cancelTimer = clock.setTimer(tick, tickMs);
      if (!vehicle.adapterId) return;
      adapterStatus = "connecting";
      adapter = openAdapter({
        vehicle,
        onReading,
        onStatus,
        onFailure: ({ kind }) => (adapterFailure = kind),
        fuelTypeFor,
      });
      adapter.start();
    },

    reportLocationProblem: (kind) => {
      if (kind && kind !== "error" && kind !== locationProblem && !session.end) {
        outbox.notices.push("locationLost");
        takeLostSight(session);
      }
      locationProblem = kind;
    },

    /** Takes in what has arrived and stores it. Resolves to true once the trip needs the recorder no more. */
    step: async (event) => {
      const before = sampleFreeStateOf(session);
      if (!session.closed) await advance(event);
      if (session.closed) release();
      else adapter?.wake();

      const { change, samples, notices, faultCodes } = outbox;
      const hasRows = samples.length + notices.length + faultCodes.length > 0;
      const isWorthSaving = hasRows || change || session.closed || event.steps?.count || event.insist;
      if (sampleFreeStateOf(session) !== before) isSessionSaved = false;
      if (!isWorthSaving && isSessionSaved) return false;

      if (change) processor.cancel(trip.id);
      const outcome = await writer.save({ insist: event.insist || event.stop });
      isSessionSaved = outcome === "saved";
      if (isSessionSaved && change) log.add(session.end ? `Trip ended: ${session.end.by}` : "Trip reopened");
      if (isSessionSaved && change && session.end) processor.process(trip.id);
      return outcome === "gone" || (isSessionSaved && session.closed);
    },

    getStatus: () => ({
      ...liveFigures({ session, vehicle: driven, latest, nowMs: clock.now() }),
      state: session.closed ? "processing" : session.end ? "watching" : "recording",
      tripId: trip.id,
      adapter: adapterStatus,
      adapterFailure,
      problem: writer.getProblem() ?? locationProblem,
    }),
  };
};
