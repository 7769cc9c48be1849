import { SECONDS_PER_HOUR } from "../motion.js";

/**
 * What `km` take at each of a `pair` of steady speeds, slower first:
 * litres = L/100 km × km / 100, time = km / speed, and a tank's reach = 100 × its litres / (L/100 km).
 * @param {import("../../shapes/steady.js").LoadedCurve} loaded With a `bySpeed`.
 * @returns {import("../../shapes/plan.js").Plan}
 */
export const planDrive = ({ bySpeed, vehicle: { tankL }, pricePerL }, { pair, km }) => {
  const litres = (lPer100) => (lPer100 * km) / 100;
  return {
    km,
    pricePerL,
    speeds: pair.map(bySpeed.at).map(({ kmh, lPer100, isMeasured }) => ({
      kmh,
      isMeasured,
      fuelL: litres(lPer100),
      seconds: (km / kmh) * SECONDS_PER_HOUR,
      tankKm: tankL ? (100 * tankL) / lPer100 : null,
    })),
    savedRangeL: bySpeed.saving(...pair).range.map(litres),
  };
};
