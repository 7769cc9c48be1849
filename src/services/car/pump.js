import { sum } from "d3-array";
import { addTo, quadratic } from "../../utils/matrix.js";
import { remember } from "../../utils/remember.js";
import { litresOf } from "./estimate.js";
import { isLarge, largeByAverages, largeByTanks, withAnswer } from "./largeCorrection.js";
import { readSizes } from "./sizes.js";
import { placeSteps } from "./steps.js";
import { modelTanks } from "./tankEvidence.js";
import { ESTIMATE } from "./tanks.js";
import { usualDriving } from "./usualDriving.js";
import { SURE, foresee, weighEvidence } from "./weighEvidence.js";

/** How far the car may have changed since a tank that is too old to be judged with the others. */
const DRIFT_SPREAD = 0.1;
/** A tank speaks for each source that gave this much of its fuel. */
const SOURCE_SHARE = 0.25;
/** A source is corrected once its tanks leave no more than this of the variance that there was without them. */
const MOST_VARIANCE_LEFT = 0.5;

const speaksFor = ({ shares }, source) => shares[source] >= SOURCE_SHARE;

/** For each of the model's sources, `isSettled` if some tank is sound, and its `factor` and `loads` if they tell enough. */
const correctSources = (model, evidence, { stands, chanceOf, meanOf }) =>
  model.sources.map((_, source) => {
    const speakers = evidence.flatMap((piece, i) => (speaksFor(piece, source) ? i : []));
    const believed = speakers.filter((i) => stands.isSound[i]);
    if (!believed.length || chanceOf(speakers) < SURE) return { isSettled: false };
    const none = model.sources.map(() => 0);
    const theirs = model.loadsOf(none);
    for (const i of believed) addTo(theirs, model.loadsOf(evidence[i].shares, 0, evidence[i].steps));
    const varianceLeft = quadratic(stands.covariance, theirs) / quadratic(stands.prior, theirs);
    const isRecorded = believed.some((i) => evidence[i].isRecorded);
    if (!isRecorded || varianceLeft > MOST_VARIANCE_LEFT) return { isSettled: true };
    const own = model.loadsOf(none.map((_, i) => Number(i === source)));
    return { isSettled: true, factor: Math.exp(meanOf(own, believed)), loads: own };
  });

/**
 * How estimates are corrected by the typed average and the `believed` tanks, where too little of their driving was
 * recorded to tell θ from δ. A car that no adapter has taught is taken at their word, so the factor holds both.
 */
const scaleByAverages = (model, { meanOf }, believed, teacher) => {
  const loads = model.unknowns.map((_, i) => Number(i === 0 || (!teacher && i === model.sources.length)));
  return {
    factor: Math.exp(meanOf(loads, believed)),
    loads,
    mixSpread: teacher ? 0 : model.unrecordedSpread,
  };
};

/** @returns {import("../shapes/car.js").Tank["verdict"]} */
const verdictOn = ({ km, driving }, { isBelieved, isSure, sources }) => {
  const counts = isBelieved && sources.some(({ factor }) => factor);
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
 * What some `tanks` of a `logbook`, the `vehicle`'s typed average and the adapter's `readings` say of a car whose model,
 * before any correction, is `fit`: the `corrections` and `largeCorrection` of a `Car`, and its `sizes` by era.
 * `usesAverage` if estimates rest on the typed average. `describe` makes a `Tank` of any of the logbook's.
 */
export const readPump = (logbook, tanks, { fit, teacher, readings, changes, vehicle, recent }) => {
  if (!tanks.length && !vehicle.averageLPer100 && !changes.length)
    return { corrections: {}, largeCorrection: null };

  const places = placeSteps(changes, { readings, tanks, vehicle });
  const usual = usualDriving(tanks, recent);
  const model = modelTanks({ fit, teacher, usual, places, vehicle }, logbook.sources);
  const pieceOf = remember(model.evidenceOf);
  const telling = tanks.filter(pieceOf);
  const evidence = telling.map(pieceOf);
  const isFarFromSensor = teacher && model.average && isLarge(model.average.value, model.unrecordedSpread);
  const average = isFarFromSensor ? null : model.average;
  const given = average ? [...model.contrasts, average] : model.contrasts;
  const weighed = weighEvidence(model.unknowns, evidence, given);
  const bySource = correctSources(model, evidence, weighed);

  const isSettled = bySource.some(({ isSettled }) => isSettled);
  const believed = evidence.flatMap((_, i) => (isSettled && weighed.stands.isSound[i] ? i : []));
  const restsOnAverages = !bySource.some(({ factor }) => factor);
  const byAverages =
    restsOnAverages && (average || isSettled) && scaleByAverages(model, weighed, believed, teacher);
  if (byAverages && !teacher && bySource[0].isSettled) Object.assign(bySource[0], byAverages);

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
  const large =
    largeByTanks(corrections, teacher, logbook.lastId) ??
    (teacher && restsOnAverages ? largeByAverages(model, evidence) : null);
  const largeCorrection = large && withAnswer(large, vehicle, logbook.agreed);
  const isHeldBack = large && !largeCorrection.isAgreed;
  const areTanksHeard = isSettled && !isHeldBack;
  const heard = areTanksHeard ? believed : [];
  const sizesWith = (scaling) =>
    readSizes(areTanksHeard || !evidence.length ? weighed : weighEvidence(model.unknowns, [], given), {
      ...{ model, places, readings, scaling },
      believed: heard,
      tanks: heard.flatMap((i) => model.witnessOf(telling[i], evidence[i]) ?? []),
    });
  const judged = {
    describe: remember((tank) => describeTank(tank, fit, judge(pieceOf(tank)))),
    largeCorrection,
  };
  if (isHeldBack) return { ...judged, corrections: {}, sizes: sizesWith(null) };
  if (large && restsOnAverages) {
    const usesAverage = Boolean(model.average);
    return { ...judged, corrections: { [teacher]: large.factor }, sizes: sizesWith(null), usesAverage };
  }
  const scaling = corrections[ESTIMATE] ? bySource[0] : byAverages;
  return { ...judged, corrections, sizes: sizesWith(scaling), usesAverage: Boolean(average && byAverages) };
};

/** The consumption at the pump over the tanks that are used, or null with none. */
export const pumpConsumption = ({ tanks }) => {
  const used = tanks.filter(({ isUsed, km }) => isUsed && km);
  return used.length ? (100 * sum(used, ({ litres }) => litres)) / sum(used, ({ km }) => km) : null;
};
