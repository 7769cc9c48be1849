import { createDeadlines } from "./deadlines.js";
import { createDialogue } from "./dialogue.js";
import { askFuelType } from "./fuelWord.js";
import { obdError } from "./obdError.js";
import { pollCar } from "./pollCar.js";
import { createSharingProbe } from "./sharingProbe.js";
import { findCar, listPids, resetAdapter } from "./startUp.js";

const SCAN_MS = 15_000;
/** Longer than the transport's own timeout, which does not cover finding the device's services. */
const CONNECT_TIMEOUT_MS = 20_000;

/**
 * The link to one adapter. Failures are `obdError`s.
 *
 * A transport moves bytes, as strings of one character a byte:
 * - `scan(onDevice, onError)` returns a function that stops it; a device is `{ id, name, rssi, likelyAdapter }`.
 * - `connect(id)` returns `{ ready, close() }`. `ready` resolves to the channels that may lead to the adapter's
 *   chip, likeliest first, each `{ listen(onPacket, onEnd) -> stop, write(bytes) }`.
 */
export const createObdLink = ({ transport, clock }) => {
  const deadlines = createDeadlines(clock);
  const sharing = createSharingProbe();
  let connection = null;

  const current = () => {
    if (!connection) throw obdError("dropped");
    return connection;
  };

  const disconnect = () => {
    const closing = connection;
    connection = null;
    closing?.abort(obdError("dropped"));
    closing?.dialogue?.end(obdError("dropped"));
    closing?.close();
  };

  /** Calls `onDevice` for each advertisement, and `onEnd(error?)` after 15 s. Returns a function that stops it. */
  const scan = (onDevice, onEnd) => {
    let isScanning = true;
    const stop = () => {
      cancelDeadline();
      if (isScanning) stopScan();
      isScanning = false;
    };
    const finish = (error) => {
      stop();
      onEnd(error);
    };
    const cancelDeadline = deadlines.set(finish, SCAN_MS);
    const stopScan = transport.scan(onDevice, finish);
    return stop;
  };

  const connect = async (id) => {
    disconnect();
    const { ready, close } = transport.connect(id);
    const opening = { close };
    connection = opening;
    const aborted = new Promise((_, reject) => (opening.abort = reject));
    const cancelDeadline = deadlines.set(() => opening.abort(obdError("unreachable")), CONNECT_TIMEOUT_MS);
    opening.channels = await Promise.race([ready, aborted]).finally(cancelDeadline);
    if (!opening.channels.length) throw obdError("notAdapter");
  };

  const findChip = async (open, mayBond) => {
    let failure;
    const { channels } = open;
    // The long wait comes last, so that it delays no adapter whose chip is behind another channel.
    const turns = mayBond && channels.length > 1 ? [...channels, channels[0]] : channels;
    for (const [turn, channel] of turns.entries()) {
      if (open !== connection) break;
      open.dialogue = createDialogue({ channel, clock, deadlines });
      failure = await resetAdapter(open.dialogue, mayBond && turn === turns.length - 1).catch(
        (error) => error,
      );
      if (!failure) return;
      open.dialogue.end(failure);
    }
    throw failure;
  };

  /**
   * Resets the adapter and finds the car. It may be called again on the same connection.
   * With `mayBond`, the likeliest channel is given time for the phone's own pairing question.
   */
  const init = async ({ mayBond = false } = {}) => {
    const open = current();
    await (open.dialogue ? resetAdapter(open.dialogue) : findChip(open, mayBond));
    Object.assign(open, await findCar(open.dialogue));
  };

  const supportedPids = async () => listPids(current().dialogue, current().firstPids);

  /** The fuel type that the car names, or null. */
  const namedFuelType = async (pids) => (pids.includes("51") ? askFuelType(current().dialogue) : null);

  /** Calls `onReading` once a second. It ends only by rejecting, with the cause. */
  const stream = async (pids, { fuelType, onReading }) => {
    const { dialogue, isCanBus } = current();
    return pollCar({ dialogue, clock, pids, fuelType, isCanBus, sharing, onReading });
  };

  return { scan, connect, init, supportedPids, namedFuelType, stream, disconnect, wake: deadlines.wake };
};
