import { least, range, sum } from "d3-array";
import { scaleLinear } from "d3-scale";
import { SECONDS_PER_HOUR } from "../motion.js";

/** Speeds are named in fives of the driver's unit. */
const SPEED_STEP = 5;
/** A trip's fast road is the speed with `share` of the distance at or above it, and those close below. */
const FAST_ROAD = { share: 0.15, withinKmh: 25 };
/** A realistic lower speed keeps up with the same road. Below the last row there is no room to ease off. */
const EASE_OFF = [
  { fromKmh: 110, byKmh: 20 },
  { fromKmh: 70, byKmh: 10 },
];

const stepKmh = (format) => SPEED_STEP / format.speed.convert(1);

/** The nearest speed that is round in the driver's unit, still in km/h. */
export const roundKmh = (kmh, format) => Math.round(kmh / stepKmh(format)) * stepKmh(format);

export const fuelBins = (curve) => curve.bins.filter((bin) => !bin.electric);

/** L/100 km as a function of km/h: straight between the bins, and never extended beyond them. */
export const consumptionOf = (curve) => {
  const bins = fuelBins(curve);
  return scaleLinear(
    bins.map((bin) => bin.kmh),
    bins.map((bin) => bin.lPer100),
  ).clamp(true);
};

/** The round speeds that a curve with an answer covers, slowest first, in km/h. */
export const speedChoices = (curve, format) => {
  const bins = fuelBins(curve);
  const [first, last] = [bins[0], bins[bins.length - 1]].map(({ kmh }) => Math.round(kmh / stepKmh(format)));
  return range(first, Math.max(first + 1, last) + 1).map((steps) => steps * stepKmh(format));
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

/** The round speed that `curve` mostly cruised at, and a realistic lower one, or null where there is none. */
const easeOff = (curve, format) => {
  const fromKmh = roundKmh(cruisingKmh(curve), format);
  const rule = EASE_OFF.find((row) => fromKmh >= row.fromKmh);
  return { fromKmh, toKmh: rule ? fromKmh - roundKmh(rule.byKmh, format) : null };
};

const nearest = (choices, kmh) => least(choices, (choice) => Math.abs(choice - kmh));

/** The two speeds to compare first: the driver's own cruising speed, and a realistic lower one. */
export const openingPair = (curve, format) => {
  const choices = speedChoices(curve, format);
  const { fromKmh, toKmh } = easeOff(curve, format);
  const faster = nearest(choices.slice(1), fromKmh);
  return [nearest(choices.slice(0, choices.indexOf(faster)), toKmh ?? fromKmh - 2 * stepKmh(format)), faster];
};

/** Moves whichever of two speeds is nearer to `kmh` there, to one of the `choices`. They never meet or cross. */
export const dragPair = ([slower, faster], kmh, choices) =>
  kmh < (slower + faster) / 2
    ? [nearest(choices.slice(0, choices.indexOf(faster)), kmh), faster]
    : [slower, nearest(choices.slice(choices.indexOf(slower) + 1), kmh)];

/** What driving `km` at the slower speed saves (below 0: uses more) and adds. */
export const compareSpeeds = (curve, slowerKmh, fasterKmh, km) => {
  const lPer100 = consumptionOf(curve);
  return {
    savedL: ((lPer100(fasterKmh) - lPer100(slowerKmh)) * km) / 100,
    addedS: (km / slowerKmh - km / fasterKmh) * SECONDS_PER_HOUR,
  };
};
