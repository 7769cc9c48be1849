import { measureFuel } from "./fuel.js";
import { judgeSilences } from "./silences.js";

/**
 * The engine's part of a clean trip, from what `readEngine` gave of the whole recording. `span` is the trip within it,
 * and `motion` the trip's `speedKmh`, `gradePct` and the phone's own `phoneKmh`. The `series` are rounded as the AI
 * payload is, so that figures worked out from that come out the same.
 */
export const measureEngine = async (wholeEngine, { from, to }, motion, vehicle, pause) => {
  const engine = Object.fromEntries(
    Object.entries(wholeEngine).map(([name, values]) => [name, values.slice(from, to)]),
  );
  const { fuelRateLh, fuel } = await measureFuel(engine, motion, vehicle, pause);
  const rpm = engine.rpm.map((value) => value && Math.round(value));
  const { switchedOff, mixed } = judgeSilences(engine.answered, motion);
  for (const t of switchedOff) {
    rpm[t] = 0;
    if (fuel.source) fuelRateLh[t] = 0;
  }
  // An adapter that was lost before the car moved leaves a phone-only trip, which must still say why.
  const wasLostEarly = fuel.missing === "phone" && wholeEngine.answered.includes(1);
  return {
    engine,
    series: { fuelRateLh, rpm, coolantC: engine.coolantC },
    mode: engine.answered.includes(1) ? "adapter" : "phone",
    mixed,
    fuel: wasLostEarly ? { ...fuel, missing: "adapterLost" } : fuel,
  };
};
