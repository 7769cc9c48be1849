import { extent, least, range, sum } from "d3-array";
import { scaleLinear } from "d3-scale";
import { EASE_OFF_KMH } from "../measuring/causeRules.js";
import { SECONDS_PER_HOUR } from "../motion.js";

/** Speeds are compared in fives of the driver's unit. */
const SPEED_STEP = 5;
/** The fast road is the speed with `share` of the distance at or above it, and those close below. */
const FAST_ROAD = { share: 0.15, withinKmh: 25 };
/** A smaller difference in consumption is called none. */
const SAME_FUEL_SHARE = 0.02;
/** Keeps a speed that is round already from being rounded past itself. */
const ROUNDING = 1e-6;

export const fuelBins = (curve) => curve.bins.filter((bin) => !bin.electric);

export const bestBin = (curve) => curve.bins.find((bin) => bin.kmh === curve.bestKmh);

/** L/100 km as a function of km/h: straight between the bins, and never extended beyond them. */
export const consumptionOf = (curve) => {
  const bins = fuelBins(curve);
  return scaleLinear(
    bins.map((bin) => bin.kmh),
    bins.map((bin) => bin.lPer100),
  ).clamp(true);
};

/**
 * The round speeds from the slowest bin's to the fastest's, in km/h, for a curve with an answer. None lies beyond
 * what was driven, so a curve too short for two of them gives its own two ends.
 */
export const speedChoices = (curve, format) => {
  const stepKmh = SPEED_STEP / format.speed.convert(1);
  const ends = extent(fuelBins(curve), (bin) => bin.kmh);
  const steps = range(Math.ceil(ends[0] / stepKmh - ROUNDING), ends[1] / stepKmh + ROUNDING);
  return steps.length > 1 ? steps.map((step) => step * stepKmh) : ends;
};

const distanceKm = (bin) => (bin.kmh * bin.seconds) / SECONDS_PER_HOUR;

/** The fastest speed with `share` of the bins' distance at or above it. */
const speedAtShare = (bins, share) => {
  const enoughKm = share * sum(bins, distanceKm);
  return bins.filter((_, i) => sum(bins.slice(i), distanceKm) >= enoughKm).pop().kmh;
};

/** The middle speed on the fast road, so that neither the town nor a spell of overtaking names it. */
const cruisingKmh = (curve) => {
  const bins = fuelBins(curve);
  const slowestKmh = speedAtShare(bins, FAST_ROAD.share) - FAST_ROAD.withinKmh;
  const onFastRoad = bins.filter(({ kmh }) => kmh > slowestKmh);
  return speedAtShare(onFastRoad, 0.5);
};

const nearest = (choices, kmh) => least(choices, (choice) => Math.abs(choice - kmh));

/** The two speeds to compare first: the driver's own cruising speed, and one step of easing off below it. */
export const openingPair = (curve, format) => {
  const choices = speedChoices(curve, format);
  const faster = nearest(choices.slice(1), cruisingKmh(curve));
  return [nearest(choices.slice(0, choices.indexOf(faster)), faster - EASE_OFF_KMH), faster];
};

/** Moves whichever of two speeds is nearer to `kmh` there, to one of the `choices`. They never meet or cross. */
export const dragPair = ([slower, faster], kmh, choices) =>
  kmh < (slower + faster) / 2
    ? [nearest(choices.slice(0, choices.indexOf(faster)), kmh), faster]
    : [slower, nearest(choices.slice(choices.indexOf(slower) + 1), kmh)];

/**
 * What driving `km` at the slower speed saves (below 0: uses more) and adds. `isSame` when the difference is
 * too small to call. An hour saved by going faster takes `perHourL` = savedL / added hours.
 */
export const compareSpeeds = (curve, slowerKmh, fasterKmh, km) => {
  const [slowerL, fasterL] = [slowerKmh, fasterKmh].map((kmh) => (consumptionOf(curve)(kmh) * km) / 100);
  const savedL = fasterL - slowerL;
  const addedH = km / slowerKmh - km / fasterKmh;
  const isTied = Boolean(curve.tie) && slowerKmh >= curve.tie.fromKmh && fasterKmh <= curve.tie.toKmh;
  return {
    savedL,
    addedS: addedH * SECONDS_PER_HOUR,
    perHourL: savedL / addedH,
    isSame: isTied || Math.abs(savedL) < SAME_FUEL_SHARE * fasterL,
  };
};
