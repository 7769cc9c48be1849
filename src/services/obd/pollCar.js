import { VOLTAGE_COMMAND } from "./dialogue.js";
import { obdError } from "./obdError.js";
import { PIDS, VOLTAGE, isMeasurement } from "./pids.js";
import { createPollPlan } from "./pollPlan.js";
import { createReadingMerger } from "./readingMerger.js";
import { createValueReader } from "./valueReader.js";
import { FAULT_CODES } from "./wantedValues.js";

/** After this long without an answer from the car, the trip is in phone mode. */
export const SILENCE_MS = 10_000;
const VOLTAGE_NEEDS_CAR_WITHIN_MS = 1000;

/**
 * Reads the car until it falls silent or the link ends, and rejects with the cause.
 * Each reply triggers the next request, so no timer is needed.
 */
export const pollCar = async ({ dialogue, clock, pids, fuelType, isCanBus, sharing, onReading }) => {
  const plan = createPollPlan(pids, fuelType);
  const reader = createValueReader(pids, fuelType);
  const merger = createReadingMerger(onReading);
  const startedMs = clock.now();
  let answeredMs = null;

  const takeValues = (asked, { values, atMs, restarted }) => {
    if (restarted) throw obdError("adapterReset");
    if (values) answeredMs = atMs;
    sharing.record(asked, values);
    for (const pid of asked) {
      const value = reader.read(pid, values?.[pid]);
      plan.record(pid, atMs, value !== null);
      if (value !== null) merger.add(PIDS[pid].field, value, atMs);
    }
  };

  // The adapter gives a voltage with the ignition off too, which must not pass for a word from the car.
  const takeVoltage = ({ volts }) => {
    const atMs = clock.now();
    const carIsOn = answeredMs !== null && atMs - answeredMs <= VOLTAGE_NEEDS_CAR_WITHIN_MS;
    plan.record(VOLTAGE_COMMAND, atMs, true);
    if (carIsOn && isMeasurement(VOLTAGE, volts)) merger.add(VOLTAGE.field, volts, atMs);
  };

  const takeFaultCodes = ({ faultCodes, atMs }) => {
    plan.record(FAULT_CODES, atMs, true);
    if (faultCodes?.length) onReading({ atMs, faultCodes });
  };

  try {
    for (
      let nowMs = startedMs;
      Math.abs(nowMs - (answeredMs ?? startedMs)) < SILENCE_MS;
      nowMs = clock.now()
    ) {
      merger.moveTo(nowMs);
      const scalePid = reader.scaleDue(nowMs);
      if (scalePid) {
        reader.learnScale(scalePid, (await dialogue.request(`01${scalePid}`)).values?.[scalePid]);
        continue;
      }
      const keys = plan.next(nowMs, isCanBus && sharing.works());
      if (keys[0] === VOLTAGE_COMMAND) takeVoltage(await dialogue.send(VOLTAGE_COMMAND));
      else if (keys[0] === FAULT_CODES) takeFaultCodes(await dialogue.request("03", { isCanBus }));
      else takeValues(keys, await dialogue.request(`01${keys.join("")}`));
    }
    throw obdError("carSilent");
  } finally {
    merger.flush();
  }
};
