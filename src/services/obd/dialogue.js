import { obdError } from "./obdError.js";
import { parseReply } from "./parseReply.js";

const PROMPT = ">";
const REPLY_TIMEOUT_MS = 2000;
const MAX_REPLY_LENGTH = 4096;
/** Keeps the car under 10 requests a second. */
const MIN_REQUEST_GAP_MS = 112;
/** Answered by the adapter alone, and harmless even if its first letters are lost. */
export const VOLTAGE_COMMAND = "ATRV";
const MAX_FILLERS = 200;
/** Adapter settings, live values and stored fault codes. Nothing else can be sent: no VIN, and no writes. */
const ALLOWED = /^(AT(Z|E0|L0|S0|H1|SP0|DPN|RV)|01([0-9A-F]{2}){1,6}|03)$/;
const OUT_OF_STEP = ["timeout", "stopped", "malformed"];

/** False when the adapter may still be busy. A word about the car, in answer to a setting, is left over. */
const isOwnReply = (command, { error }) =>
  command.startsWith("AT") ? !error || error === "unknown-command" : !OUT_OF_STEP.includes(error);

/**
 * The exchange with an ELM327 over one channel. One command is in flight, since any byte aborts a protocol search, and
 * each reply is read up to its prompt, since packets split anywhere. No request carries a reply count, which gives
 * NO DATA on some adapters.
 */
export const createDialogue = ({ channel, clock, deadlines }) => {
  let received = "";
  let inFlight = null;
  let endedBy = null;
  let inStep = true;
  let lastRequestMs = -Infinity;
  /** A gearbox or a hybrid's controller can give an rpm of its own. The engine is the unit that gives air. */
  let engineUnit;
  let stopWaiting = null;

  const takeInFlight = () => {
    const taken = inFlight;
    inFlight = null;
    taken?.cancelDeadline();
    return taken;
  };

  const settle = (reply) => {
    const { command, resolve } = takeInFlight();
    inStep = isOwnReply(command, reply);
    resolve(reply);
  };
  const timeOut = () => settle({ error: "timeout" });

  const end = (error) => {
    if (endedBy) return;
    endedBy = error;
    stopListening();
    takeInFlight()?.reject(error);
    stopWaiting?.();
  };

  const stopListening = channel.listen((packet) => {
    if (!inFlight) return;
    if (received.length < MAX_REPLY_LENGTH) received += packet;
    if (!packet.includes(PROMPT)) return;
    const { command, isCanBus } = inFlight;
    const { engineUnit: gaveAir, ...reply } = parseReply(
      command,
      received.split(PROMPT, 1)[0],
      isCanBus,
      engineUnit,
    );
    engineUnit = gaveAir ?? engineUnit;
    settle(reply);
  }, end);

  /** Resolves to the parsed reply, or to `{ error: "timeout" }`. Rejects once the channel has ended. */
  const send = (command, { timeoutMs = REPLY_TIMEOUT_MS, isCanBus } = {}) =>
    new Promise((resolve, reject) => {
      if (endedBy) throw endedBy;
      if (inFlight || !ALLOWED.test(command)) throw new Error(`Refused to send ${command} to the adapter.`);
      received = "";
      inFlight = { command, isCanBus, resolve, reject, cancelDeadline: deadlines.set(timeOut, timeoutMs) };
      channel.write(`${command}\r`);
    });

  const waitLeftMs = () => MIN_REQUEST_GAP_MS - Math.abs(clock.now() - lastRequestMs);

  /** A deadline, so that if the phone is locked just then, the next wake-up ends the wait. */
  const wait = (ms) =>
    new Promise((resolve) => {
      const cancel = deadlines.set(resolve, ms);
      stopWaiting = () => resolve(cancel());
    });

  /**
   * Sends a request that reaches the car, and stamps the reply with the time of asking.
   *
   * Where timers run, it waits for its turn. On a locked Android phone they do not, so until it may go, the adapter
   * is asked for its voltage: a reply always wakes the app. That also proves that the adapter is listening:
   * a busy one swallows the first characters, and the rest of "0104" is the order to clear fault codes.
   */
  const request = async (command, options) => {
    if (inStep && !endedBy && waitLeftMs() > 0 && clock.timersRun()) await wait(waitLeftMs());
    for (let fillers = 0; !inStep || waitLeftMs() > 0; fillers++) {
      const { error } = await send(VOLTAGE_COMMAND);
      if (error === "timeout" || fillers >= MAX_FILLERS) throw obdError("adapterSilent");
    }
    const atMs = clock.now();
    lastRequestMs = atMs;
    const reply = await send(command, options);
    reply.atMs = atMs;
    return reply;
  };

  return { send, request, end };
};
