import { typedQuantity } from "./typedNumber.js";

/** In the driver's unit. */
const [LEAST, MOST] = [1, 20_000];

/** A drive's length, typed in the driver's unit, to km. */
export const distanceField = ({ distance }) => {
  const wanted = `Enter a distance from ${LEAST} to ${MOST} ${distance.unit}.`;
  return typedQuantity(distance, {
    noun: "distance",
    example: 400,
    missing: wanted,
    problemWith: (_km, shown) => (shown >= LEAST && shown <= MOST ? null : wanted),
  });
};
