import { WARM_C } from "../../src/services/analysis/measuring/engineHealth.js";
import { describeSignal } from "../../src/services/analysis/wording/engineNotes.js";
import { FORMATS } from "../../src/utils/format.js";
import { finding } from "./finding.js";

const SIGNALS = {
  coolant_slow: {
    title: "Slow warm-up",
    text: "After a long spell of driving the coolant was still only at {temperature}. A thermostat that is stuck open can do this.",
  },
  high_idle_rpm: {
    title: "High idle",
    text: "The warm engine idled at about {rpm}, which is high. An air leak or a dirty throttle can do this.",
  },
};
const LIMITED_VIEW =
  "These hints rest on one trip's engine speed and coolant. Fault codes and voltage are in the Trip Report.";

const warmUp = ({ totals, startCoolantC }) => ({
  ...finding(
    "Cold start",
    totals.warmupS === null
      ? "The engine started cold, at {temperature}, and was not seen to reach {warmTemperature}."
      : "The engine started cold, at {temperature}, and took {time} to reach {warmTemperature}.",
    { temperature: startCoolantC, warmTemperature: WARM_C, time: totals.warmupS },
  ),
  caveat: "Warm-up depends on the weather, the route and the heater, so one trip proves little.",
});

const withoutSignals = ({ rpm, coolantC }, { fuelType }) => {
  if (![rpm, coolantC].some((values) => values.some((value) => value !== null))) {
    return {
      ...finding(
        "No engine data",
        "This trip has no engine speed or coolant readings, so there are no hints to give.",
      ),
      caveat:
        "That says nothing about the car's condition. Those readings come from an adapter, where the car gives them.",
    };
  }
  const text =
    fuelType === "hybrid"
      ? "A hybrid runs its engine to its own plan, so its idle and warm-up are not judged."
      : "The readings on this trip showed neither a slow warm-up nor a high idle.";
  return { ...finding("Nothing stood out", text), caveat: LIMITED_VIEW };
};

/** Each has a caveat, which the model never words. */
export const healthHints = (measured, { perSecond, vehicle }) => {
  const signals = measured.signals.map(({ kind, value }) => {
    const { title, text } = SIGNALS[kind];
    const { caveat } = describeSignal({ kind, value }, FORMATS.metric);
    return { ...finding(title, text, { temperature: Number(value), rpm: Number(value) }), caveat };
  });
  return [
    ...(signals.length ? signals : [withoutSignals(perSecond, vehicle)]),
    ...(measured.totals.coldStart ? [warmUp(measured)] : []),
  ];
};
