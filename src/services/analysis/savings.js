import { dot } from "../../utils/matrix.js";
import { CAUSE_OWNERS } from "./measuring/causeRules.js";
import { clamp } from "./series.js";

export const OWN_CAUSES = Object.keys(CAUSE_OWNERS).filter((cause) => CAUSE_OWNERS[cause] === "driver");

/** Bends, junctions and other drivers force some of the changes of speed. */
const AVOIDABLE_UNEVEN_SHARE = 0.5;

/**
 * For each of the driver's causes, the change that cuts it, and the `savedL` of the litres that it added.
 * @param {Object<string, number>} addedL By cause.
 */
export const savingsOf = ({ causes, eased, easing, measures }, { coefficients }, addedL) => {
  const { uneven = 0, speed = 0, waiting = 0 } = addedL;
  return {
    uneven: { kind: "smooth", savedL: AVOIDABLE_UNEVEN_SHARE * uneven },
    speed: {
      kind: "slower",
      savedL: speed && speed * clamp(dot(coefficients, eased) / dot(coefficients, causes.speed), 0, 1),
      fromKmh: measures.speed.kmh,
      toKmh: easing.kmh,
      addedS: easing.addedS,
    },
    waiting: { kind: "switchOff", savedL: waiting, seconds: measures.waiting.seconds },
  };
};
