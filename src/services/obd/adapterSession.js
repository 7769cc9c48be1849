import { createDeadlines } from "./deadlines.js";
import { SILENCE_MS } from "./pollCar.js";

/** Failures after which the Bluetooth connection is still good. */
const CAR_SIDE = ["carSilent", "busError", "adapterReset"];
/** An attempt that fails sooner than this, as with Bluetooth off, must not be repeated in a tight loop. */
const RETRY_MS = 3000;
const QUICK_RETRIES = 2;

/**
 * Keeps a vehicle's adapter streaming for as long as a trip lasts: it connects, starts up, polls, and
 * starts again after any failure. A failure itself triggers the next attempt, so it needs no timer.
 * The status is "connecting" for at most 10 s, and then "live" or "lost". A stopped session can be started again.
 * `fuelTypeFor(named)` is told the fuel that the car names, or null, and gives the one to go by.
 */
export const createAdapterSession = ({
  link,
  clock,
  vehicle,
  onReading,
  onStatus,
  onFailure,
  fuelTypeFor = () => vehicle.fuelType,
}) => {
  const deadlines = createDeadlines(clock);
  // A list that was cut short by a hiccup must not hide what the car is known to have.
  const knownPids = new Set(vehicle.supportedPids);
  let run = null;

  const keepStreaming = async (own) => {
    let status = null;

    const setStatus = (next) => {
      if (run !== own || next === status) return;
      status = next;
      onStatus(next);
    };
    const watchSilence = () => {
      own.cancelWatch?.();
      own.cancelWatch = deadlines.set(() => setStatus("lost"), SILENCE_MS);
    };
    const deliver = (reading) => {
      if (run !== own) return;
      onReading(reading);
      if (run !== own || reading.faultCodes || Math.abs(clock.now() - reading.atMs) >= SILENCE_MS) return;
      watchSilence();
      setStatus("live");
    };

    watchSilence();
    setStatus("connecting");
    let isConnected = false;
    for (let quickFailures = 0; run === own;) {
      const attemptMs = clock.now();
      try {
        if (!isConnected) await link.connect(vehicle.adapterId);
        isConnected = true;
        await link.init();
        for (const pid of await link.supportedPids()) knownPids.add(pid);
        const named = await link.namedFuelType([...knownPids]);
        if (run !== own) return;
        await link.stream([...knownPids], { fuelType: fuelTypeFor(named), onReading: deliver });
      } catch (error) {
        if (run !== own) return;
        onFailure?.(error);
        isConnected = CAR_SIDE.includes(error.kind);
        if (!isConnected) link.disconnect();
        deadlines.wake();
        if (status === "live") setStatus("lost");
      }
      quickFailures = isConnected || clock.now() - attemptMs >= RETRY_MS ? 0 : quickFailures + 1;
      if (quickFailures > QUICK_RETRIES && run === own) {
        await new Promise((resolve) => (own.cancelPause = deadlines.set(resolve, RETRY_MS)));
      }
    }
  };

  return {
    start: () => {
      if (run) return;
      run = {};
      keepStreaming(run);
    },
    wake: () => {
      link.wake();
      deadlines.wake();
    },
    stop: () => {
      if (!run) return;
      run.cancelWatch?.();
      run.cancelPause?.();
      run = null;
      link.disconnect();
    },
  };
};
