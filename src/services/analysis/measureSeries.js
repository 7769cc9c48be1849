import { sum } from "d3-array";
import { classCar } from "../car/classCar.js";
import { litresOf } from "../car/estimate.js";
import { measureClimb } from "./measuring/climb.js";
import { checkEngine, measureWarmUp } from "./measuring/engineHealth.js";
import { classify, findRuns, findStops, totalByPart } from "./measuring/phases.js";
import { findHarshEvents, scoreDriving } from "./measuring/score.js";
import { sumTrip } from "./measuring/sumTrip.js";
import { SECONDS_PER_HOUR } from "./motion.js";
import { without } from "./runs.js";
import { accelerations, sumOver } from "./series.js";
import { SHORTEST_CONSUMPTION_KM } from "./standing.js";
import { sumDriving } from "./sumDriving.js";

const measureDistance = (speedKmh, { known, fuelled }, breakdown, gapKm) => {
  let sumKmh = 0;
  let maxSpeedKmh = 0;
  for (const { from, to } of known) {
    for (let t = from; t < to; t++) {
      const kmh = speedKmh[t];
      sumKmh += kmh;
      if (kmh > maxSpeedKmh) maxSpeedKmh = kmh;
    }
  }
  const distanceKm = sumKmh / SECONDS_PER_HOUR + gapKm;
  const hasFuel = breakdown.some(({ fuelL }) => fuelL !== null);
  const unfuelledKmh = hasFuel
    ? sum(without(known, fuelled), ({ from, to }) => sumOver(speedKmh, from, to))
    : sumKmh;
  const fuelledKm = Math.max(0, sumKmh - unfuelledKmh) / SECONDS_PER_HOUR;
  const fuelledL = sum(breakdown, ({ part, fuelL }) => (part === "gap" ? 0 : fuelL));
  return {
    distanceKm,
    maxSpeedKmh,
    fuelUsedL: hasFuel ? sum(breakdown, ({ fuelL }) => fuelL) : null,
    fuelShare: hasFuel ? distanceKm && fuelledKm / distanceKm : null,
    lPer100: fuelledKm >= SHORTEST_CONSUMPTION_KM ? (fuelledL / fuelledKm) * 100 : null,
  };
};

/** The spec's style cost: what uneven speed adds for a typical car of the mass class. */
const styleCostOf = (sums, { fuelType, massClass }) =>
  litresOf(classCar({ fuelType, massClass }), sums.causes.uneven);

/**
 * Everything that follows from speed, grade, fuel rate, rpm and coolant: five arrays of one value a second,
 * null where unknown. The Trip Report and the AI Report both rest on it. The series cannot show `gapKm`, the
 * distance across gaps, `carriedS`, the seconds of them that were a ferry or a tow, or the fuel's `source`. `pause` is
 * awaited between passes.
 */
export const measureSeries = async (
  series,
  vehicle,
  { gapKm = 0, carriedS = 0, source = "engine", pause = () => {} } = {},
) => {
  const { speedKmh, coolantC } = series;
  const runs = findRuns(series);
  const { standstills } = runs;
  const accelMs2 = accelerations(speedKmh);
  await pause();
  const part = classify(series, accelMs2, runs);
  await pause();
  const { breakdown, phases, phase } = totalByPart(part, series);
  const distance = measureDistance(speedKmh, runs, breakdown, gapKm);
  const events = { stops: findStops(speedKmh, standstills), harsh: findHarshEvents(speedKmh, accelMs2) };
  await pause();
  const totalOf = (name) => breakdown.find((total) => total.part === name) ?? { seconds: 0, fuelL: 0 };
  const gap = totalOf("gap");
  const idleS = totalOf("idle").seconds + totalOf("stopped").seconds;
  const { deductions, drivingScore } = scoreDriving(speedKmh, runs, {
    harshCount: events.harsh.length,
    idleShare: idleS && idleS / (speedKmh.length - gap.seconds),
  });
  await pause();
  const warmUp = measureWarmUp(coolantC);
  const { signals, engineChecks } = checkEngine(series, { standstills, warmUp }, vehicle);
  const { climbM, riseM } = measureClimb(series, runs.known);
  await pause();
  const stopCount = events.stops.length;
  const { sums, lessons, stretches } = await sumTrip(
    series,
    runs,
    { ...distance, gapKm, source, warmUp, climbM, riseM, stopCount },
    pause,
  );

  return {
    totals: {
      ...distance,
      durationS: speedKmh.length,
      gapS: gap.seconds,
      gapFuelL: gap.fuelL ?? 0,
      drivingScore,
      styleCostL: styleCostOf(sums, vehicle),
      idleS,
      stopCount,
      harshCount: events.harsh.length,
      climbM,
      coldStart: warmUp.coldStart,
      warmupS: warmUp.warmupS,
    },
    startCoolantC: warmUp.startC,
    deductions,
    phases,
    breakdown,
    sums: { ...sums, ...sumDriving(series, vehicle, { gapKm, carriedS }) },
    lessons,
    stretches,
    signals,
    engineChecks,
    events,
    perSecond: { accelMs2, phase, part },
  };
};
