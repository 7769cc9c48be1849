import { quantileSorted } from "d3-array";

/**
 * The middle of the known values, or undefined if there are none. d3's own `median` fills a typed array
 * from a generator, which Hermes can leave empty (facebook/hermes#1881).
 */
export const median = (values, valueOf = (value) => value) =>
  quantileSorted(
    values
      .map(valueOf)
      .filter((value) => value != null && !Number.isNaN(value))
      .sort((a, b) => a - b),
    0.5,
  );
