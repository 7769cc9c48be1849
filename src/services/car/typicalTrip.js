import { addTo, scaled } from "../../utils/matrix.js";
import { noTerms, steadyTerms } from "./terms.js";

/** 10 km, half in town with its pulling away, and half at 90 km/h. */
export const TYPICAL_KM = 10;
export const TYPICAL_TERMS = (() => {
  const town = noTerms();
  for (const accelMs2 of [0.6, 0, 0, -0.6]) addTo(town, steadyTerms(35, accelMs2));
  return addTo(scaled(town, TYPICAL_KM / 2 / 35 / 4), steadyTerms(90), TYPICAL_KM / 2 / 90);
})();
