import { bisector, sum } from "d3-array";
import { addTo } from "../../utils/matrix.js";
import { median } from "../../utils/median.js";
import { litresOf } from "./estimate.js";
import { ESTIMATE, FORGOTTEN_FACTOR, cutTanks, judgeTanks, tanksBySource } from "./tanks.js";
import { noTerms } from "./terms.js";

/** Enough to outvote a mistake, and few enough to follow a sensor that drifts. */
const JUDGED_TANKS = 8;
/** What one tank's ratio is off by: the level at which the pump stops, and the driving that was not recorded. */
const TANK_SPREAD = 0.05;

const judgedFillUps = (fillUps) => {
  const fulls = fillUps.filter(({ full }) => full).slice(-JUDGED_TANKS - 1);
  return fulls.length > 1 ? fillUps.slice(fillUps.indexOf(fulls[0])) : [];
};

/** From when on the pump needs the vehicle's trips, or null if it needs none. */
export const pumpFromMs = (fillUps) => judgedFillUps(fillUps)[0]?.atMs ?? null;

/** factor = Σ pump litres / Σ (pump litres / ratio), so each tank counts by its size. */
const factorOf = (tanks) =>
  sum(tanks, ({ litres }) => litres) / sum(tanks, ({ litres, ratio }) => litres / ratio);

/** The latest tanks, the `corrections` that they agree on, and in `scaling` what they say of the model. */
export const readPump = (fillUps, trips, uncorrected) => {
  const tanks = cutTanks(judgedFillUps(fillUps), trips, uncorrected);
  const bySource = tanksBySource(tanks);
  const corrections = Object.fromEntries(bySource.map(([source, own]) => [source, factorOf(own)]));
  const estimated = new Map(bySource).get(ESTIMATE);
  const terms = estimated?.reduce((total, tank) => addTo(total, tank.estimatedTerms), noTerms());
  return {
    tanks: judgeTanks(tanks, (tank) => bySource.some(([, own]) => own.includes(tank))),
    corrections,
    scaling: estimated && {
      terms,
      litres: litresOf({ coefficients: uncorrected }, terms),
      factor: corrections[ESTIMATE],
      spread: TANK_SPREAD / Math.sqrt(estimated.length),
    },
  };
};

/** A slipped or dropped digit puts a price out by more than this factor, and no station does. */
const PRICE_AGREEMENT = 2;
/** A price is held against so many before it and after it. */
const PRICE_NEIGHBOURS = 2;

const factorBetween = (a, b) => Math.max(a / b, b / a);

export const pricesAgree = (a, b) => factorBetween(a, b) <= PRICE_AGREEMENT;

/**
 * The prices paid, oldest first. Of several, each needs a neighbour or the one typed for the vehicle to agree with
 * it. With none, the typed one holds for all time.
 */
export const pricesOf = (fillUps, { pricePerL }) => {
  const typed = pricePerL ? [{ atMs: 0, perL: pricePerL }] : [];
  const paid = fillUps
    .filter(({ cost, litres }) => cost > 0 && litres > 0)
    .map(({ atMs, cost, litres }) => ({ atMs, perL: cost / litres }));
  const believed = paid.filter((price, i) => {
    const near = paid.slice(Math.max(0, i - PRICE_NEIGHBOURS), i + PRICE_NEIGHBOURS + 1).concat(typed);
    return paid.length === 1 || near.some((other) => other !== price && pricesAgree(other.perL, price.perL));
  });
  return believed.length ? believed : typed;
};

const paidBy = bisector((price) => price.atMs).right;

/** The price at the last fill-up before a moment, else at the first after it. Null with no price. */
export const priceAt = ({ prices }, atMs) => prices[Math.max(0, paidBy(prices, atMs) - 1)]?.perL ?? null;

/**
 * The latest tanks' consumption at the pump, without those that look missed or mistyped. Null with none. A tank
 * with too little recorded can only be held against the others.
 */
export const pumpConsumption = ({ tanks }) => {
  const candidates = tanks.filter(({ unused }) => !unused || unused === "tooLittleRecorded");
  const typical = median(candidates, ({ pumpLPer100 }) => pumpLPer100);
  const sound = candidates.filter(
    ({ unused, pumpLPer100 }) => !unused || factorBetween(pumpLPer100, typical) < FORGOTTEN_FACTOR,
  );
  return sound.length ? (100 * sum(sound, ({ litres }) => litres)) / sum(sound, ({ km }) => km) : null;
};
