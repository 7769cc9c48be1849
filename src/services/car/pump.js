import { greatest, sum } from "d3-array";
import { factorBetween } from "../../utils/factorBetween.js";
import { addTo, quadratic } from "../../utils/matrix.js";
import { remember } from "../../utils/remember.js";
import { RANGE_DEVIATIONS, litresOf } from "./estimate.js";
import { modelTanks } from "./tankEvidence.js";
import { ESTIMATE } from "./tanks.js";
import { SURE, foresee, weighEvidence } from "./weighEvidence.js";

/** How far the car may have changed since a tank that is too old to be judged with the others. */
const DRIFT_SPREAD = 0.1;
/** A tank speaks for each source that gave this much of its fuel. */
const SOURCE_SHARE = 0.25;
/** A source is corrected once its tanks leave no more than this of the variance that there was without them. */
const MOST_VARIANCE_LEFT = 0.5;
/** An odometer in the other unit looks just like a sensor that is this far out, or further. */
const LARGE_CORRECTION = 4 / 3;

const speaksFor = ({ shares }, source) => shares[source] >= SOURCE_SHARE;

/** For each of the model's sources, `isSettled` if some tank is sound, and its `factor` and `spread` if they tell enough. */
const correctSources = (model, evidence, { stands, chanceOf, meanOf, spreadOf }) =>
  model.sources.map((_, source) => {
    const speakers = evidence.flatMap((piece, i) => (speaksFor(piece, source) ? i : []));
    const believed = speakers.filter((i) => stands.isSound[i]);
    if (!believed.length || chanceOf(speakers) < SURE) return { isSettled: false };
    const none = model.sources.map(() => 0);
    const theirs = model.loadsOf(believed.reduce((total, i) => addTo(total, evidence[i].shares), [...none]));
    const varianceLeft = quadratic(stands.covariance, theirs) / quadratic(stands.prior, theirs);
    if (varianceLeft > MOST_VARIANCE_LEFT) return { isSettled: true };
    const own = model.loadsOf(none.map((_, i) => Number(i === source)));
    return {
      isSettled: true,
      factor: Math.exp(meanOf(own, believed)),
      spread: spreadOf(own, RANGE_DEVIATIONS),
    };
  });

/** @returns {import("../shapes/car.js").Car["largeCorrection"]} */
const findLarge = (corrections, { agreed, lastId }, teacher) => {
  const measured = Object.entries(corrections).filter(([source]) => source !== ESTIMATE || teacher);
  const [, factor = 1] = greatest(measured, ([, factor]) => factorBetween(factor, 1)) ?? [];
  if (factorBetween(factor, 1) <= LARGE_CORRECTION) return null;
  const word = agreed.find(({ agreedFactor }) => factorBetween(factor, agreedFactor) <= LARGE_CORRECTION);
  return { factor, isAgreed: Boolean(word), fillUpId: word?.id ?? lastId };
};

/** @returns {import("../shapes/car.js").Tank["verdict"]} */
const verdictOn = ({ km, driving }, { isBelieved, isSure, sources }) => {
  const counts = isBelieved && sources.some(({ factor }) => factor);
  if (driving.waitingKm && !(counts && isSure)) return "waiting";
  if (km === null) return counts ? "counts" : "noOdometer";
  if (!sources.length) return "tooShort";
  if (isBelieved && isSure) return counts ? "counts" : "tooLittleRecorded";
  if (!sources.some(({ isSettled }) => isSettled)) return "implausible";
  return isBelieved ? "disputed" : "disagrees";
};

/** Its verdict suggests a missed or mistyped fill-up. */
export const isSuspect = (tank) => ["implausible", "disputed", "disagrees"].includes(tank?.verdict);

/** @returns {import("../shapes/car.js").Tank} */
const describeTank = (tank, fit, judgement) => {
  const { fillUpIds, fromMs, toMs, km, litres, driving } = tank;
  const appL = litresOf(fit, driving.terms) + sum(Object.values(driving.measuredL));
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

/**
 * What a `logbook` says of a car whose model, before any correction, is `fit`: the `corrections` and `largeCorrection`
 * of a `Car`, and in `scaling` what `scaleFit` needs if estimates are corrected. `describe` makes a `Tank` of any of
 * the logbook's.
 */
export const readPump = (logbook, fit, teacher) => {
  if (!logbook.fitted.length) return { corrections: {}, largeCorrection: null };

  const model = modelTanks(logbook, fit, teacher);
  const pieceOf = remember(model.evidenceOf);
  const evidence = logbook.fitted.flatMap((tank) => pieceOf(tank) ?? []);
  const weighed = weighEvidence(model.unknowns, evidence);
  const bySource = correctSources(model, evidence, weighed);

  const judge = (piece) => {
    if (!piece) return { isFitted: false, isBelieved: false, sources: [] };
    const sources = bySource.filter((_, source) => speaksFor(piece, source));
    const i = evidence.indexOf(piece);
    if (i >= 0)
      return {
        isFitted: true,
        isBelieved: weighed.stands.isSound[i],
        isSure: weighed.chanceOf([i]) >= SURE,
        sources,
      };
    const { sound, wrong } = foresee(weighed.stands, {
      ...piece,
      variance: piece.variance + DRIFT_SPREAD ** 2,
    });
    return { isFitted: false, isBelieved: sound > wrong, isSure: true, sources };
  };
  const corrections = Object.fromEntries(
    bySource.flatMap(({ factor }, i) => (factor ? [[model.sources[i], factor]] : [])),
  );
  const largeCorrection = findLarge(corrections, logbook, teacher);
  const applied = largeCorrection?.isAgreed === false ? {} : corrections;
  return {
    describe: remember((tank) => describeTank(tank, fit, judge(pieceOf(tank)))),
    corrections: applied,
    largeCorrection,
    scaling: applied[ESTIMATE] && { ...bySource[0], terms: model.estimatedTerms },
  };
};

/** The consumption at the pump over the tanks that are used, or null with none. */
export const pumpConsumption = ({ tanks }) => {
  const used = tanks.filter(({ isUsed, km }) => isUsed && km);
  return used.length ? (100 * sum(used, ({ litres }) => litres)) / sum(used, ({ km }) => km) : null;
};
