import { range, sort } from "d3-array";

/** Moves `places` along a line, in their order, until they are `gap` apart and between `low` and `high`. */
export const spreadApart = (places, gap, [low, high]) => {
  const spread = [];
  let free = low;
  sort(range(places.length), (index) => places[index]).forEach((index, rank) => {
    const roomForRest = gap * (places.length - 1 - rank);
    spread[index] = Math.max(free, Math.min(places[index], high - roomForRest));
    free = spread[index] + gap;
  });
  return spread;
};
