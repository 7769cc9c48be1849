import { group, sum } from "d3-array";
import { addTo, scaled } from "../../../utils/matrix.js";

// At each change the car's size takes a step, whose logarithm is an unknown of the car's one fit. A `Place` says for
// each change which share of some driving came after it, so that
//
//   ln(fuel at one place / fuel at another) = (one − other) · steps

/** @typedef {number[]} Place */

/** Tyres and a service do little, a roof box a tenth and another fuel more. */
export const STEP_SPREAD = 0.1;

export const stepsBetween = (place, other) => addTo([...place], other, -1);

const meanPlace = (places, weightOf) =>
  scaled(
    places.reduce((total, place, i) => addTo(total, place, weightOf(i)), scaled(places[0], 0)),
    1 / sum(places, (_, i) => weightOf(i)),
  );

/** Each reading against the mean of its source's earlier ones. These are independent, and hold no sensor's error. */
const contrastsOf = (readings, inEra) =>
  [...group(readings, ({ source }) => source).values()].flatMap(([first, ...later]) => {
    let { value, variance } = first;
    let place = inEra(first.era);
    return later.map((reading) => {
      const steps = stepsBetween(inEra(reading.era), place);
      const contrast = { steps, value: reading.value - value, variance: variance + reading.variance };
      const share = variance / contrast.variance;
      [value, variance, place] = [
        value + share * contrast.value,
        (1 - share) * variance,
        addTo(place, steps, share),
      ];
      return contrast;
    });
  });

/**
 * Where all that is known of a car lies among its `changes`. The model's own size is that at `home`: the mean of the
 * adapter's `readings`, else of the `tanks` and the typed average. So a step with nothing on one side moves no figure.
 * The `contrasts` are what the readings say of the steps.
 * @param {{ readings: import("../teachCar.js").EraReading[], tanks: object[], average?: { era: number } }} known
 */
export const placeSteps = (changes, { readings, tanks, average }) => {
  const inEra = (era) => changes.map((_, i) => Number(era > i));
  /** Of an amount that is kept by era. */
  const ofAmounts = (byEra) => {
    const eras = Object.keys(byEra).filter((era) => byEra[era] > 0);
    return eras.length ? meanPlace(eras.map(Number).map(inEra), (i) => byEra[eras[i]]) : null;
  };
  const byTime = ({ fromMs, toMs }) =>
    changes.map(({ atMs }) => (atMs <= fromMs ? 1 : Math.max(0, (toMs - atMs) / (toMs - fromMs))));
  /** A change in the middle of a tank divides what was recorded by its trips. */
  const byTrips = (tank) => {
    const [timed, driven] = [byTime(tank), ofAmounts(tank.driving.eraKm)];
    return timed.map((share, i) => (driven && share > 0 && share < 1 ? driven[i] : share));
  };

  const ofAverage = inEra(average?.era ?? changes.length);
  const others = [...tanks.map(byTime), ...(average ? [ofAverage] : [])];
  const home = readings.length
    ? meanPlace(
        readings.map(({ era }) => inEra(era)),
        (i) => 1 / readings[i].variance,
      )
    : meanPlace(others.length ? others : [ofAverage], () => 1);
  return { home, inEra, ofAmounts, byTime, byTrips, ofAverage, contrasts: contrastsOf(readings, inEra) };
};
