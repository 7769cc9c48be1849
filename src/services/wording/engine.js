import { WARM_C } from "../analysis/measuring/engineHealth.js";

const SIGNALS = {
  dtc_present: (codes) => ({
    title: "Fault codes",
    text: codes.includes(",")
      ? `The car has stored the fault codes ${codes}. Some faults raise fuel use.`
      : `The car has stored the fault code ${codes}. Some faults raise fuel use.`,
    caveat:
      "A code can be old or minor, and it names a symptom, not a part. A mechanic can tell you what it means.",
  }),
  coolant_slow: (celsius, format) => ({
    title: "Slow warm-up",
    text: `The engine was still at only ${format.temperature(Number(celsius))} long after it should have been warm, which costs fuel. A thermostat that is stuck open does this.`,
    caveat:
      "So can very cold weather, the heater on full or a long descent. Have it checked only if it keeps happening.",
  }),
  high_idle_rpm: (rpm, format) => ({
    title: "High idle",
    text: `The warm engine idled at about ${format.rpm(Number(rpm))}, well above where most settle. A fast idle burns more at every stop.`,
    caveat:
      "Air conditioning, a low battery or a diesel cleaning its filter raise it too. Have it checked only if it keeps happening.",
  }),
  low_voltage: (volts) => ({
    title: "Low voltage",
    text: `The battery stayed at about ${volts} V with the engine running, which suggests that it was not being charged.`,
    caveat:
      "Adapters measure this roughly, and some cars pause charging to save fuel. A garage can test it in minutes.",
  }),
};

export const wordSignal = ({ signal, value }, format) => SIGNALS[signal](value, format);

const warmUpInWords = ({ startC, warmupS }, { temperature, duration }) => {
  if (startC >= WARM_C) return `The engine was already warm at the start, at ${temperature(startC)}.`;
  return warmupS === null
    ? `The engine started at ${temperature(startC)}, and was not seen to reach ${temperature(WARM_C)}.`
    : `The engine started at ${temperature(startC)}, and took ${duration(warmupS)} to reach ${temperature(WARM_C)}.`;
};

const warmUpInBrief = ({ startC, warmupS }, { duration }) => {
  if (startC >= WARM_C) return "";
  return warmupS === null ? "It was not seen to get warm." : `Warming up took ${duration(warmupS)}.`;
};

export const wordWarmUp = (finding, format) => ({
  title: finding.coldStart ? "Cold start" : finding.startC < WARM_C ? "Partly warm start" : "Warm start",
  brief: warmUpInBrief(finding, format),
  text: warmUpInWords(finding, format),
  caveat:
    "An engine runs efficiently only once it is warm. This is read from the coolant, which warms before the oil does. Cold weather makes it take longer.",
});
