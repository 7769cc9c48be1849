import { FUEL_TYPES, ethanolBlend, litresPerFamilyLitre } from "../../../constants/vehicles.js";
import { median } from "../../../utils/median.js";
import { RICHEST_DIESEL_LAMBDA, airToFuelLh, isBurning } from "../fuelRate.js";
import { hasReadings, unknowns } from "../series.js";
import { sumAt } from "./work.js";

// What the engine burns, and whether its lambda can be believed. A mis-scaled lambda looks right now and then,
// so it is judged once for the trip.

/** Unscaled sensors stop just short of 2, which a diesel passes whenever it is not pulling hard. */
const isSaturated = (lambda) => lambda > 1.98 && lambda <= 2;
const isExact = (lambda) => lambda > 0.9 && lambda < 1.1;
/** Even a lean-burn engine comes back to the exact mix, to pull and to idle. */
const SPARK_SHARES = { burning: 0.5, exact: 0.05 };
/** A long cruise may never come back to it, but a diesel is at its leanest while it idles. */
const IDLES_EXACT = { share: 0.8, leastS: 3 };
const DIESEL_LAMBDA = { above: RICHEST_DIESEL_LAMBDA + 0.05, share: 0.8, leastSpread: 1.25 };
/** A diesel has no throttle: even at idle its manifold is at the air's pressure, and it breathes far more. */
const UNTHROTTLED = { idleKpa: { least: 85, most: 130 }, boost: 1.15, airPerNeed: 2.5, leastS: 10 };

const tallyLambda = ({ lambda, rpm }, { secondsAt }) => {
  let [readings, exact, burning, lean, saturated, least, most] = [0, 0, 0, 0, 0, Infinity, 0];
  for (let t = 0, { length } = lambda, leanAbove = DIESEL_LAMBDA.above; t < length; t++) {
    const value = lambda[t];
    if (value === null || rpm[t] === 0) continue;
    readings++;
    if (value < least) least = value;
    if (value > most) most = value;
    if (isExact(value)) exact++;
    else if (isBurning(value)) burning++;
    if (value <= leanAbove) continue;
    lean++;
    if (isSaturated(value)) saturated++;
  }
  const has = (count, share) => readings > 0 && count >= share * readings;
  const idlesExact = () => {
    const idle = secondsAt.standing.map((t) => lambda[t]).filter((value) => value !== null);
    return idle.filter(isExact).length >= Math.max(IDLES_EXACT.leastS, IDLES_EXACT.share * idle.length);
  };
  const findsExact = has(exact, SPARK_SHARES.exact) || idlesExact();
  return {
    fitsSpark: findsExact && has(exact + burning, SPARK_SHARES.burning),
    fitsDiesel: has(lean - saturated, DIESEL_LAMBDA.share),
    showsDiesel: !findsExact && has(lean, DIESEL_LAMBDA.share) && most >= DIESEL_LAMBDA.leastSpread * least,
  };
};

const breathesLikeDiesel = ({ mapKpa, mafGs }, work) => {
  const unloaded = ["standing", "coasting"]
    .map((effort) => sumAt(effort, work, [mapKpa, mafGs]))
    .find(({ seconds }) => seconds >= UNTHROTTLED.leastS);
  if (!unloaded) return false;
  const idleKpa = unloaded.a / unloaded.seconds;
  return (
    idleKpa >= UNTHROTTLED.idleKpa.least &&
    idleKpa <= UNTHROTTLED.idleKpa.most &&
    mapKpa.some((kpa) => kpa >= UNTHROTTLED.boost * idleKpa) &&
    // A petrol engine that throttles with its valves, or whose sensor reads high, takes in no more air than it burns.
    airToFuelLh(unloaded.b, FUEL_TYPES.petrol) > UNTHROTTLED.airPerNeed * unloaded.typicalLh
  );
};

/**
 * A car that was converted to LPG or E85 goes on counting the petrol that it would have burnt, and one that was built for
 * its fuel counts that. Its air flow shows which. Without it, an LPG car is taken for converted, and an E85 car for built.
 */
const litresPerCounted = ({ fuelRateLh, mafGs }, work, fuel) => {
  const times = litresPerFamilyLitre(fuel);
  if (times === 1) return 1;
  const both = ["pulling", "gentle", "standing"]
    .map((effort) => sumAt(effort, work, [fuelRateLh, mafGs]))
    .find(({ b: airGs }) => airGs > 0);
  const countsPetrol = both
    ? both.a * Math.sqrt(times) <= airToFuelLh(both.b, fuel)
    : fuel === FUEL_TYPES.lpg;
  return countsPetrol ? times : 1;
};

/**
 * The `burner` that the engine shows itself to be, and its `lambda`, unknown throughout if it is not believed.
 * `looksDiesel` is set for a vehicle that was saved with another fuel.
 */
export const judgeMixture = (engine, work, { fuelType, displacementL }) => {
  const { fitsSpark, fitsDiesel, showsDiesel } = tallyLambda(engine, work);
  const looksDiesel =
    fuelType !== "diesel" && !fitsSpark && (showsDiesel || breathesLikeDiesel(engine, work));
  const isDiesel = looksDiesel || fuelType === "diesel";
  const isBlend = !isDiesel && fuelType !== "lpg" && hasReadings(engine.ethanolPct);
  const ethanolPct = isBlend ? Math.round(median(engine.ethanolPct)) : null;
  const fuel = isBlend ? ethanolBlend(ethanolPct / 100) : FUEL_TYPES[isDiesel ? "diesel" : fuelType];
  return {
    burner: { fuel, displacementL, litresPerCounted: isBlend ? 1 : litresPerCounted(engine, work, fuel) },
    lambda: (isDiesel ? fitsDiesel : fitsSpark) ? engine.lambda : unknowns(engine.lambda.length),
    ethanolPct,
    looksDiesel,
  };
};
