import { sum } from "d3-array";
import { addTo, quadratic } from "../../../utils/matrix.js";
import { ESTIMATE } from "../tanks.js";
import { UNRECORDED_SPREADS } from "./unknowns.js";
import { SURE } from "./weighEvidence.js";

/**
 * @typedef {object} Correcting What is done to a car's litres.
 * @property {"tanks" | "averages" | "nothing"} basis Tanks with recorded trips; else the typed average and tanks with
 * too few of those.
 * @property {Object<string, number>} corrections As a `Car` has them.
 * @property {{ factor: number, loads: number[] } | null} scaling Of estimates.
 * @property {{ factor: number, loads: number[] }} [unmixed] The same without the driver's mix, where `scaling` holds that.
 * @property {number} [spread] What is unsure of the litres beyond the fit, since they rest on the driver's mix of driving.
 * @property {boolean} usesAverage It rests on the typed average.
 */

/** @type {Correcting} */
export const UNCORRECTED = { basis: "nothing", corrections: {}, scaling: null, usesAverage: false };

/** A tank speaks for each source that gave this much of its fuel. */
const SOURCE_SHARE = 0.25;
/** Against nothing but a typed average, tanks need only be likelier than not: doubting them leaves a weaker figure. */
const LIKELY = 0.5;
/** A source is corrected once its tanks leave no more than this of the variance that there was without them. */
const MOST_VARIANCE_LEFT = 0.5;
/**
 * A few recorded trips may all be of one kind, and only a guess prices the rest by them. So a sensor, and the
 * estimates that it taught, stand until this much of a tank's driving is recorded, in one tank or over several.
 */
const LEAST_RECORDED_TANKS = 0.5;

/** The indexes of the sources that a piece of evidence speaks for. */
export const sourcesOf = ({ shares }) =>
  shares.flatMap((share, source) => (share >= SOURCE_SHARE ? source : []));

/** For each of the model's sources, `isSettled` if some tank is sound, and its `factor` and `loads` if they tell enough. */
export const correctSources = (model, { evidence, hasAverage }, { stands, chanceOf, meanOf }) =>
  model.sources.map((name, source) => {
    const speakers = evidence.flatMap((piece, i) => (sourcesOf(piece).includes(source) ? i : []));
    const believed = speakers.filter((i) => stands.isSound[i]);
    const needed = hasAverage && !model.teacher ? LIKELY : SURE;
    if (!believed.length || chanceOf(speakers) < needed) return { isSettled: false };
    const none = model.sources.map(() => 0);
    const theirs = model.loadsOf(none);
    for (const i of believed) addTo(theirs, model.loadsOf(evidence[i].shares, 0, evidence[i].steps));
    const varianceLeft = quadratic(stands.covariance, theirs) / quadratic(stands.prior, theirs);
    const recordedTanks = sum(believed, (i) => evidence[i].recordedShare);
    const isRecorded = recordedTanks > (name === ESTIMATE && !model.teacher ? 0 : LEAST_RECORDED_TANKS);
    if (!isRecorded || varianceLeft > MOST_VARIANCE_LEFT) return { isSettled: true };
    const own = model.loadsOf(none.map((_, i) => Number(i === source)));
    return { isSettled: true, factor: Math.exp(meanOf(own, believed)), loads: own };
  });

/**
 * How estimates are corrected by the typed average and the `believed` tanks, where too little of their driving was
 * recorded to tell θ from δ. A car that no adapter has taught is taken at their word, so the factor holds both.
 */
const scaleByAverages = ({ priors, sources, teacher }, { meanOf }, believed) => {
  const loads = priors.map((_, i) => Number(i === 0 || (!teacher && i === sources.length)));
  return {
    factor: Math.exp(meanOf(loads, believed)),
    loads,
  };
};

/**
 * A steady speed is no part of anybody's mix of driving, so its factor leaves out the share of δ that is only doubt
 * about that mix: ln factor = θ + δ × (δ's spread for a known mix / its spread)². With no trips that stays near the
 * class, and each trip brings it nearer to the averages' word. It is as unsure as θ.
 */
const scaleUnmixed = ({ priors, sources, unrecordedSpread }, { meanOf }, believed) => {
  const loads = priors.map((_, i) => Number(i === 0));
  const kept = (UNRECORDED_SPREADS.car / unrecordedSpread) ** 2;
  const withDelta = loads.map((load, i) => (i === sources.length ? kept : load));
  return { factor: Math.exp(meanOf(withDelta, believed)), loads };
};

/**
 * The best basis that there is, from what `correctSources` found and the `believed` pieces of the `weighed` evidence.
 * @returns {Correcting}
 */
export const chooseCorrecting = (model, { bySource, weighed, believed, hasAverage }) => {
  const [ofEstimates] = bySource;
  const factors = bySource.flatMap(({ factor }, i) => (factor ? [[model.sources[i], factor]] : []));
  if (factors.length) {
    const scaling = ofEstimates.factor ? ofEstimates : null;
    return { basis: "tanks", corrections: Object.fromEntries(factors), scaling, usesAverage: false };
  }
  if (!hasAverage && !believed.length) return UNCORRECTED;
  const scaling = scaleByAverages(model, weighed, believed);
  const corrections = ofEstimates.isSettled && !model.teacher ? { [ESTIMATE]: scaling.factor } : {};
  const ofMix = !model.teacher && {
    spread: model.unrecordedSpread,
    unmixed: scaleUnmixed(model, weighed, believed),
  };
  return { basis: "averages", corrections, scaling, ...ofMix, usesAverage: hasAverage };
};
