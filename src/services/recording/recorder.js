import pLimit from "p-limit";
import { createActiveTrip } from "./activeTrip.js";
import { IDLE_STATUS } from "./liveStatus.js";
import { createProcessor } from "./processor.js";
import { finishLeftovers, restoreTrip } from "./recovery.js";
import { createSession, mayCarryOn, takeBoarding } from "./session.js";
import { judgeStart } from "./startCheck.js";
import { defaultTripTitle } from "./tripTitle.js";

const TICK_MS = 1000;

/**
 * Records one trip at a time from timestamped events, which it handles one after another. Every call
 * first restores what an earlier runtime left, and no decision rests on a timer.
 *
 * `playback` ({ tickMs }) is for drives played from a file: it skips the parked-start rule, and restores nothing.
 * `log` is `{ add(text), error(topic, error) }`.
 */
export const createRecorder = ({ storage, clock, location, openAdapter, pause, playback, log }) => {
  const queue = pLimit(1);
  const listeners = new Set();
  /** Fixes wait here until a step has taken them, so a database that fails to open loses none. */
  const fixes = [];
  let active = null;
  let stopListening = null;
  let isRestored = Boolean(playback);
  let isAbandoned = false;

  const getStatus = () => {
    const status = active?.getStatus() ?? IDLE_STATUS;
    const tripId = processor.currentTripId();
    return tripId && status.state !== "recording" ? { ...status, state: "processing", tripId } : status;
  };
  const publish = () => listeners.forEach((listener) => listener(getStatus()));
  const processor = createProcessor({ storage, pause, log, onChange: publish });

  const forget = () => {
    active?.release();
    stopListening?.();
    [active, stopListening] = [null, null];
  };

  const step = async (event = {}) => {
    const arrived = fixes.splice(0);
    const isOver = await active?.step({ ...event, fixes: arrived });
    if (isOver) forget();
    if (active && !active.session.closed) active.connect();
    else if (!event.keepLocation) await location.stop();
    publish();
  };

  // These have no caller to tell. A failure shows in the status, or again at the next wake-up.
  const inBackground = (job) =>
    void queue(() => active && job()).catch((error) => log.error("Recording failed", error));
  const requestStep = () => inBackground(step);

  /** A trip that is only watched writes nothing, so it would not find out that it has been deleted. */
  const checkStillThere = () =>
    inBackground(async () => {
      if (!active.session.end || (await storage.recording.isOpen(active.session.tripId))) return;
      forget();
      await step();
    });

  const tools = {
    storage,
    clock,
    log,
    openAdapter,
    processor,
    requestStep,
    tickMs: playback?.tickMs ?? TICK_MS,
  };

  const adopt = (state) => {
    active = createActiveTrip(tools, state);
    stopListening = storage.connection.subscribe(checkStillThere);
  };

  // Never at the cost of the trip in hand: on a full disk, this can wait for the next wake-up.
  const tidyUp = () => isAbandoned || finishLeftovers(tools, active?.session.tripId).catch(() => {});

  const handle = (job) =>
    queue(async () => {
      if (!isRestored) {
        const state = await restoreTrip(tools);
        if (state) adopt(state);
        isRestored = true;
        await tidyUp();
      }
      return job();
    });

  const begin = async ({ vehicle, autoEndMin, hasBoarded }) => {
    // Receivers and the adapter session both stamp on whole seconds.
    const originMs = Math.floor(clock.now() / 1000) * 1000;
    await location.start();
    const trip = await storage.trips.begin({ vehicle, originMs, title: defaultTripTitle(originMs) });
    const session = createSession({
      tripId: trip.id,
      originMs,
      autoEndS: autoEndMin * 60,
      adapterId: vehicle.adapterId,
    });
    if (hasBoarded) takeBoarding(session);
    await storage.recording.open(trip, session).catch(async (error) => {
      await storage.trips.remove(trip.id);
      throw error;
    });
    adopt({ trip, vehicle, session });
    isAbandoned = false;
    return { tripId: trip.id };
  };

  const settled = async () => {
    await queue(() => {});
    await processor.settled();
    await queue(() => {});
  };

  return {
    start: (options) => {
      const verdict = playback ? "parked" : judgeStart(options.fixes, clock.now());
      return handle(async () => {
        try {
          await step({ keepLocation: true });
          if (active && !active.session.end) return { tripId: active.session.tripId };
          if (verdict !== "parked") return { refused: verdict };
          await step({ stop: true, keepLocation: true });
          if (active)
            throw new Error("The last trip could not be saved yet. Free some space, then try again.");
          return await begin(options);
        } finally {
          await step();
        }
      });
    },

    /** Ends a trip whose time is up, without waiting for more fixes, since the driver asks for the next. */
    catchUp: () => handle(() => step({ byClock: true })),

    /**
     * The driver has got into this vehicle. Gives "underWay" during a trip, "carriesOn" where driving on will reopen the
     * last one, and else "needsTrip".
     */
    board: (vehicleId) =>
      handle(async () => {
        await step({ byClock: true });
        if (!active) return "needsTrip";
        const { session } = active;
        const isSameCar = active.vehicleId === vehicleId;
        if (isSameCar && mayCarryOn(session)) {
          takeBoarding(session);
          await step({ insist: true });
          return session.end ? "carriesOn" : "underWay";
        }
        if (!session.end) return "underWay";
        // Another car's drive must not reopen it.
        if (!isSameCar) await step({ stop: true });
        return "needsTrip";
      }),

    /** Resolves once the fixes are committed, or kept for later because storage is full. */
    addFixes: (batch) => {
      for (const fix of batch) fixes.push(fix);
      return handle(step);
    },

    /** `count` is the number of steps since the last call. A count of 0 says that the counter is at work. */
    addSteps: (steps) => handle(() => step({ steps })),

    reportLocationProblem: (kind) =>
      handle(() => {
        active?.reportLocationProblem(kind);
        return step();
      }),

    /** At launch, and on every return to the screen. */
    wake: () =>
      handle(async () => {
        await step({ insist: true });
        await tidyUp();
        if (!active || active.session.closed) return;
        // Android's foreground service can be brought back only from the screen. The trip goes on without it.
        await Promise.resolve(location.start()).catch(() => active.reportLocationProblem("error"));
        publish();
      }),

    stop: () => handle(() => step({ stop: true })).then(settled),

    retry: (tripId) =>
      handle(async () => {
        if ((await storage.trips.get(tripId))?.state !== "failed") return;
        await storage.trips.setState(tripId, { state: "processing" });
        processor.process(tripId);
      }).then(settled),

    /** For the wipe: once this resolves, nothing more is written for any trip so far. */
    abandon: () =>
      queue(() => {
        [isRestored, isAbandoned] = [true, true];
        fixes.length = 0;
        forget();
        processor.cancelAll();
        publish();
      }),

    /** Resolves once every event so far is handled, and every analysis that it led to is stored. */
    settled,
    getStatus,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
