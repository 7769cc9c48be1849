import { WARM_C } from "../measuring/engineHealth.js";

const SIGNALS = {
  dtc_present: (codes) => ({
    text: `The car has stored ${codes.includes(",") ? "the fault codes" : "the fault code"} ${codes}. Some faults raise fuel use.`,
    caveat:
      "A code can be old or minor, and it names a symptom, not a part. A mechanic can tell you what it means.",
  }),
  coolant_slow: (celsius, format) => ({
    text: `The engine was still at only ${format.temperature(Number(celsius))} long after it should have been warm, which costs fuel. A thermostat that is stuck open does this.`,
    caveat:
      "So can very cold weather, the heater on full or a long descent. Have it checked only if it keeps happening.",
  }),
  high_idle_rpm: (rpm) => ({
    text: `The warm engine idled at about ${rpm} rpm, where most settle between 600 and 900. A fast idle burns more at every stop.`,
    caveat:
      "Air conditioning, a low battery or a diesel cleaning its filter raise it too. Have it checked only if it keeps happening.",
  }),
  low_voltage: (volts) => ({
    text: `The battery stayed at about ${volts} V with the engine running, which suggests that it was not being charged.`,
    caveat:
      "Adapters measure this roughly, and some cars pause charging to save fuel. A garage can test it in minutes.",
  }),
};

export const describeSignal = ({ kind, value }, format) => ({ kind, ...SIGNALS[kind](value, format) });

const warmUp = ({ trip, report: { startCoolantC }, format }) => {
  if (trip.coldStart === null) return null;
  const start = format.temperature(startCoolantC);
  const warm = format.temperature(WARM_C);
  const caveat = "Read from the coolant, which warms before the oil does. Cold weather makes it take longer.";
  if (startCoolantC >= WARM_C)
    return { kind: "warmUp", text: `The engine was already warm at the start, at ${start}.`, caveat };
  const began = `${trip.coldStart ? "Cold start" : "The engine started partly warm"}, at ${start}.`;
  const reached =
    trip.warmupS === null
      ? `It was not seen to reach ${warm}, where it runs efficiently.`
      : `It took ${format.duration(trip.warmupS)} to reach ${warm}, where it runs efficiently.`;
  return { kind: "warmUp", text: `${began} ${reached}`, caveat };
};

/** The signals first, since they may need acting on, then how the engine warmed up. */
export const describeEngine = (context) =>
  [...context.signals.map((signal) => describeSignal(signal, context.format)), warmUp(context)].filter(
    Boolean,
  );
