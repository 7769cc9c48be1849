import { obdError } from "./obdError.js";
import { LIST_PIDS, PIDS } from "./pids.js";

const RESET_TIMEOUT_MS = 3000;
const SEARCH_TIMEOUT_MS = 20_000;
const TRIES = 2;
/** Some adapters bond when first listened to, and are silent until the driver accepts. Bluetooth allows 30 s. */
const BONDING_TRIES = TRIES + 30_000 / RESET_TIMEOUT_MS;
/** No echo, line feeds or spaces; headers on; find the protocol. A clone may refuse any of them. */
const SETTINGS = ["ATE0", "ATL0", "ATS0", "ATH1", "ATSP0"];
const CAN_PROTOCOL = /^A?[6-9]$/;
const OLDER_PROTOCOL = /^A?[1-5]$/;

const askUntilAnswered = async (ask) => {
  let reply = await ask();
  for (let tries = 1; reply.error && tries < TRIES; tries++) reply = await ask();
  return reply;
};

/** Rejects unless an adapter is at the other end, which any prompt proves. */
export const resetAdapter = async (dialogue, mayBond) => {
  const reset = () => dialogue.send("ATZ", { timeoutMs: RESET_TIMEOUT_MS });
  let { error } = await askUntilAnswered(reset);
  for (let tries = TRIES; mayBond && error === "timeout" && tries < BONDING_TRIES; tries++)
    ({ error } = await reset());
  if (error === "timeout") throw obdError("adapterSilent");
};

/** Sets the adapter up and has it find the car. `isCanBus` is undefined when the adapter will not say. */
export const findCar = async (dialogue) => {
  for (const setting of SETTINGS) {
    const { error } = await dialogue.send(setting);
    if (error === "timeout") throw obdError("adapterSilent");
  }
  const { error, supported } = await askUntilAnswered(() =>
    dialogue.request("0100", { timeoutMs: SEARCH_TIMEOUT_MS }),
  );
  if (error) throw obdError(error === "bus-error" ? "busError" : "carSilent");

  const { text = "" } = await dialogue.send("ATDPN");
  const isKnown = CAN_PROTOCOL.test(text) || OLDER_PROTOCOL.test(text);
  return { firstPids: supported, isCanBus: isKnown ? CAN_PROTOCOL.test(text) : undefined };
};

const tryEveryPid = async (dialogue) => {
  const answered = [];
  for (const pid of Object.keys(PIDS)) {
    if ((await dialogue.request(`01${pid}`)).values) answered.push(pid);
  }
  return answered;
};

/** Every PID that any control unit lists. Some cars list none and still answer. */
export const listPids = async (dialogue, firstPids) => {
  if (!firstPids.length) return tryEveryPid(dialogue);
  const pids = [...firstPids];
  for (const listPid of LIST_PIDS) {
    if (!pids.includes(listPid)) continue;
    const { supported = [] } = await askUntilAnswered(() => dialogue.request(`01${listPid}`));
    pids.push(...supported);
  }
  return pids;
};
