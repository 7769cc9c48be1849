import { greatest } from "d3-array";
import { factorBetween } from "../../../utils/factorBetween.js";
import { median } from "../../../utils/median.js";
import { ESTIMATE } from "../tanks.js";

/** An odometer in the other unit looks just like a sensor that is this far out, or further. So does a slipped digit. */
const LARGE_CORRECTION = 4 / 3;
/** With no typed average, fewer tanks than this could owe their middle value to a forgotten fill-up. */
const LEAST_TANKS = 3;

/** A logarithm that is known to within `spread` stands for a large correction, even at its nearer end. */
export const isLarge = (value, spread) => Math.abs(value) - spread > Math.log(LARGE_CORRECTION);

/** The furthest of the `corrections` that tanks give for measured fuel, if it is large. */
export const largeByTanks = (corrections, teacher, fillUpId) => {
  const measured = Object.entries(corrections).filter(([source]) => source !== ESTIMATE || teacher);
  const [, factor = 1] = greatest(measured, ([, factor]) => factorBetween(factor, 1)) ?? [];
  return isLarge(Math.log(factor), 0) ? { factor, by: "pump", fillUpId } : null;
};

/**
 * What the typed average and the tanks together make of a sensor that no tank corrects, if it is large. They are only
 * averages over driving that was hardly recorded, so anything less leaves the sensor alone.
 */
export const largeByAverages = ({ teacher, unrecordedSpread }, { average, evidence }) => {
  if (!teacher || (!average && evidence.length < LEAST_TANKS)) return null;
  const value = median(average ? [average, ...evidence] : evidence, ({ value }) => value);
  if (!isLarge(value, unrecordedSpread)) return null;
  return { factor: Math.exp(value), by: evidence.length ? "pump" : "average", fillUpId: null };
};

/**
 * A `large` correction with the driver's answer. A word for one of about its size agrees to it, whether it was given
 * on the vehicle or at one of the `agreed` fill-ups. A word for a factor of 1 refuses it. The vehicle's refusal was
 * of averages, so recorded tanks ask anew.
 * @returns {import("../../shapes/car.js").LargeCorrection}
 */
export const withAnswer = (large, { id, averageLPer100, agreedFactor }, agreed) => {
  const words = [...agreed, { id: null, agreedFactor }].filter((word) => word.agreedFactor);
  const agreement = words.find((word) => factorBetween(large.factor, word.agreedFactor) <= LARGE_CORRECTION);
  const refusal = words.find((word) => word.agreedFactor === 1 && (word.id || !large.fillUpId));
  const word = agreement ?? refusal;
  return {
    ...large,
    vehicleId: id,
    averageLPer100,
    isAgreed: Boolean(agreement),
    isRefused: !agreement && Boolean(refusal),
    fillUpId: word ? word.id : large.fillUpId,
  };
};
