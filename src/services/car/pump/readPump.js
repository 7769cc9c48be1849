import { remember } from "../../../utils/remember.js";
import { UNCORRECTED, chooseCorrecting, correctSources } from "./corrections.js";
import { isLarge, largeByAverages, largeByTanks, withAnswer } from "./largeCorrection.js";
import { readSizes } from "./sizes.js";
import { placeSteps } from "./steps.js";
import { averageEvidence, retypedEvidence, tankEvidence, witnessOf } from "./tankEvidence.js";
import { UNRECORDED_SPREADS, modelUnknowns } from "./unknowns.js";
import { usualDriving } from "./usualDriving.js";
import { judgePiece } from "../verdicts.js";
import { weighEvidence } from "./weighEvidence.js";

/** The `evidence` of the `telling` tanks, and what is `given`: the adapter's contrasts, and the average if it is taken. */
const gatherEvidence = (model, tanks, averages) => {
  const pieceOf = remember((tank) => tankEvidence(tank, model));
  const telling = tanks.filter(pieceOf);
  const average = averages.length ? averageEvidence(averages.at(-1).lPer100, model) : null;
  // An average that is far from a sensor is a question for the driver, and no evidence.
  const hasAverage = Boolean(average) && !(model.teacher && isLarge(average.value, model.unrecordedSpread));
  const contrasts = model.places.contrasts.map(({ steps, ...said }) => ({
    ...said,
    loads: model.loadsOn(steps),
    mistakes: [],
  }));
  const retyped = retypedEvidence(averages, model, { areAlone: !telling.length && !model.teacher });
  const given = hasAverage ? [...contrasts, ...retyped, average] : contrasts;
  return { pieceOf, telling, evidence: telling.map(pieceOf), average, hasAverage, given };
};

/** Tanks are `believed` only once they settle some source. */
const weighTanks = (model, gathered) => {
  const { evidence, given, hasAverage } = gathered;
  const weighed = weighEvidence(model.priors, evidence, given);
  const bySource = correctSources(model, gathered, weighed);
  const isSettled = bySource.some(({ isSettled }) => isSettled);
  const believed = evidence.flatMap((_, i) => (isSettled && weighed.stands.isSound[i] ? i : []));
  const proposed = chooseCorrecting(model, { bySource, weighed, believed, hasAverage });
  const sources = bySource.map(({ isSettled }, i) => ({
    isSettled,
    isCorrected: model.sources[i] in proposed.corrections,
  }));
  return { weighed, believed, proposed, sources };
};

/** A large correction waits for the driver's word. Averages correct a sensor only with that word. */
const afterAnswer = (proposed, large, { teacher, unrecordedSpread }, { average }) => {
  if (!large) return proposed;
  if (!large.isAgreed) return UNCORRECTED;
  if (proposed.basis === "tanks") return proposed;
  return {
    basis: "averages",
    corrections: { [teacher]: large.factor },
    scaling: null,
    usesAverage: Boolean(average),
    spread: Math.hypot(unrecordedSpread, UNRECORDED_SPREADS.tank),
  };
};

/**
 * What some `tanks` of a `logbook`, the typed `averages` and the adapter's `readings` say of a car whose model,
 * before any correction, is `fit`: the `corrections` and `largeCorrection` of a `Car`, and its `sizes` by era.
 * `usesAverage` if estimates rest on the typed average. `judge` takes any tank of the logbook.
 */
export const readPump = (logbook, tanks, known) => {
  const { fit, teacher, readings, changes, vehicle, averages, recent } = known;
  if (!tanks.length && !averages.length && !changes.length) return { corrections: {}, largeCorrection: null };

  const model = modelUnknowns({
    fit,
    teacher,
    usual: usualDriving(tanks, recent),
    places: placeSteps(changes, { readings, tanks, average: averages.at(-1) }),
    measured: logbook.sources,
    agreedFactor: vehicle.agreedFactor,
  });
  const gathered = gatherEvidence(model, tanks, averages);
  const { pieceOf, telling, evidence, given } = gathered;
  const { weighed, believed, proposed, sources } = weighTanks(model, gathered);

  const large =
    proposed.basis === "tanks"
      ? largeByTanks(proposed.corrections, teacher, logbook.lastId)
      : largeByAverages(model, gathered);
  const largeCorrection = large && withAnswer(large, vehicle, logbook.agreed);
  const correcting = afterAnswer(proposed, largeCorrection, model, gathered);

  // Tanks that settle nothing, or wait for the driver's word, tell no size. They do widen the range of an average.
  const heard = largeCorrection?.isAgreed === false ? [] : believed;
  const sizing =
    heard.length || correcting.scaling || !evidence.length ? weighed : weighEvidence(model.priors, [], given);
  const witnesses = heard.flatMap((i) => witnessOf(telling[i], evidence[i], model) ?? []);
  return {
    corrections: correcting.corrections,
    usesAverage: correcting.usesAverage,
    largeCorrection,
    sizes: readSizes(sizing, { model, readings, correcting, believed: heard, tanks: witnesses }),
    judge: remember((tank) => judgePiece(pieceOf(tank), { evidence, weighed, sources })),
  };
};
