import { sum } from "d3-array";
import { sourcesOf } from "./pump/corrections.js";
import { readPrices } from "./prices.js";
import { SURE, foresee } from "./pump/weighEvidence.js";

/** How far the car may have changed since a tank that is too old to be judged with the others. */
const DRIFT_SPREAD = 0.1;

const TELLS_NOTHING = { isFitted: false, isBelieved: false, sources: [] };

/**
 * Whether a tank's `piece` of evidence is believed: by the fit if it is among the `evidence`, and else by how well the fit
 * foresees it. Its `sources` are those of these that it speaks for, each `{ isSettled, isCorrected }`.
 */
export const judgePiece = (piece, { evidence, weighed: { stands, chanceOf }, sources: all }) => {
  if (!piece) return TELLS_NOTHING;
  const sources = sourcesOf(piece).map((source) => all[source]);
  const i = evidence.indexOf(piece);
  if (i >= 0)
    return { isFitted: true, isBelieved: stands.isSound[i], isSure: chanceOf([i]) >= SURE, sources };
  const { sound, wrong } = foresee(stands, { ...piece, variance: piece.variance + DRIFT_SPREAD ** 2 });
  return { isFitted: false, isBelieved: sound > wrong, isSure: true, sources };
};

/** @returns {import("../shapes/car.js").Tank["verdict"]} */
const verdictOn = ({ km, driving }, { isBelieved, isSure, sources }) => {
  const counts = isBelieved && sources.some(({ isCorrected }) => isCorrected);
  if (driving.waitingKm && !(driving.km && counts && isSure)) return "waiting";
  if (km === null) return counts ? "counts" : "noOdometer";
  if (!sources.length) return "tooShort";
  if (isBelieved && isSure) return counts ? "counts" : "tooLittleRecorded";
  if (!sources.some(({ isSettled }) => isSettled)) return "implausible";
  return isBelieved ? "disputed" : "disagrees";
};

/** Its verdict suggests a missed or mistyped fill-up. */
export const isSuspect = (tank) => ["implausible", "disputed", "disagrees"].includes(tank?.verdict);

/** @returns {import("../shapes/car.js").Tank} */
export const describeTank = (tank, judgement, estimatedL) => {
  const { fillUpIds, fromMs, toMs, km, litres, driving } = tank;
  const appL = estimatedL + sum(Object.values(driving.measuredL));
  const verdict = verdictOn(tank, judgement);
  return {
    fillUpIds,
    fromMs,
    toMs,
    km,
    litres,
    verdict,
    pumpLPer100: km && (100 * litres) / km,
    appLPer100: driving.km ? (100 * appL) / driving.km : null,
    recordedShare: km && (driving.km + driving.waitingKm) / km,
    isUsed: judgement.isFitted && judgement.isBelieved && verdict !== "implausible",
  };
};

/** The `priceAt` and `rowOf` of a `Car`. They judge only the tanks and prices that they are asked about. */
export const judgeFillUps = ({ doubts, tankOf, paid }, describe, typedPerL) => {
  const tankAround = ({ id }) => (tankOf.has(id) ? describe(tankOf.get(id)) : null);
  const isInDoubt = (fillUp) => doubts.has(fillUp.id) || isSuspect(tankAround(fillUp));
  const { priceAt, hasOddPrice } = readPrices(paid, typedPerL, isInDoubt);
  const rowOf = (fillUp) => {
    const tank = tankAround(fillUp);
    return {
      fillUp,
      tank: tank?.fillUpIds.at(-1) === fillUp.id ? tank : null,
      isInTank: Boolean(tank),
      doubt: doubts.get(fillUp.id) ?? null,
      hasOddPrice: hasOddPrice(fillUp),
    };
  };
  return { priceAt, rowOf };
};

/** The consumption at the pump over the tanks that are used, or null with none. */
export const pumpConsumption = ({ tanks }) => {
  const used = tanks.filter(({ isUsed, km }) => isUsed && km);
  return used.length ? (100 * sum(used, ({ litres }) => litres)) / sum(used, ({ km }) => km) : null;
};
