import { FLOW_CHANNELS } from "../shapes/channels.js";

/** Flows are averaged, so that a trip's total uses every reply. */
const AVERAGED = [...FLOW_CHANNELS, "mapKpa"];

export const secondOf = (atMs) => Math.round(atMs / 1000);

/**
 * Merges replies into one reading a second, which holds only what was measured within half a second
 * of its `atMs`. Of a value that is not a flow, the measurement nearest to that moment is kept.
 */
export const createReadingMerger = (onReading) => {
  let reading = null;
  let weights = {};

  const flush = () => {
    const finished = reading;
    reading = null;
    weights = {};
    if (finished) onReading(finished);
  };

  const moveTo = (nowMs) => {
    if (reading && reading.atMs !== secondOf(nowMs) * 1000) flush();
  };

  const add = (field, value, atMs) => {
    moveTo(atMs);
    reading ??= { atMs: secondOf(atMs) * 1000 };
    if (AVERAGED.includes(field)) {
      const mean = reading[field] ?? 0;
      weights[field] = (weights[field] ?? 0) + 1;
      reading[field] = mean + (value - mean) / weights[field];
      return;
    }
    const nearness = -Math.abs(atMs - reading.atMs);
    if (weights[field] > nearness) return;
    weights[field] = nearness;
    reading[field] = value;
  };

  return { add, moveTo, flush };
};
