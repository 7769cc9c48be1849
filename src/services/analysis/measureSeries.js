import { classCar } from "../car/classCar.js";
import { litresOf } from "../car/estimate.js";
import { totalClimbM } from "./measuring/climb.js";
import { engineChecks, engineSignals, measureWarmUp } from "./measuring/engineHealth.js";
import { accelerations, classify, findStandstills, findStops, totalByPart } from "./measuring/phases.js";
import { findHarshEvents, scoreDriving } from "./measuring/score.js";
import { sumTrip } from "./measuring/sumTrip.js";
import { SECONDS_PER_HOUR } from "./motion.js";
import { SHORTEST_CONSUMPTION_KM } from "./standing.js";
import { sumDriving } from "./sumDriving.js";

const measureDistance = ({ speedKmh, fuelRateLh }, gapKm) => {
  let sumKmh = 0;
  let maxSpeedKmh = 0;
  let fuelledKmh = 0;
  let fuelledLh = 0;
  let allLh = null;
  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    const lh = fuelRateLh[t];
    if (lh !== null) allLh += lh;
    if (kmh === null) continue;
    sumKmh += kmh;
    if (kmh > maxSpeedKmh) maxSpeedKmh = kmh;
    if (lh === null) continue;
    fuelledKmh += kmh;
    fuelledLh += lh;
  }
  const distanceKm = sumKmh / SECONDS_PER_HOUR + gapKm;
  const fuelledKm = fuelledKmh / SECONDS_PER_HOUR;
  return {
    distanceKm,
    maxSpeedKmh,
    fuelUsedL: allLh === null ? null : allLh / SECONDS_PER_HOUR,
    fuelShare: allLh === null ? null : distanceKm && fuelledKm / distanceKm,
    lPer100: fuelledKm >= SHORTEST_CONSUMPTION_KM ? (fuelledLh / fuelledKmh) * 100 : null,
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
  const { speedKmh, gradePct, coolantC } = series;
  const distance = measureDistance(series, gapKm);
  const hasFuel = distance.fuelUsedL !== null;
  const accelMs2 = accelerations(speedKmh);
  const standstills = findStandstills(speedKmh);
  await pause();
  const { part, phase } = classify(series, accelMs2, standstills);
  await pause();
  const { breakdown, phases } = totalByPart(part, series, hasFuel);
  const events = { stops: findStops(speedKmh, standstills), harsh: findHarshEvents(speedKmh, accelMs2) };
  await pause();
  const totalOf = (name) => breakdown.find((total) => total.part === name) ?? { seconds: 0, fuelL: 0 };
  const gap = totalOf("gap");
  const idleS = totalOf("idle").seconds + totalOf("stopped").seconds;
  const { deductions, drivingScore } = scoreDriving(speedKmh, {
    harshCount: events.harsh.length,
    idleShare: idleS && idleS / (speedKmh.length - gap.seconds),
  });
  await pause();
  const warmUp = measureWarmUp(coolantC);
  const signals = engineSignals(series, part, vehicle);
  const climbM = totalClimbM(speedKmh, gradePct);
  await pause();
  const stopCount = events.stops.length;
  const { sums, lessons, stretches } = await sumTrip(
    series,
    { ...distance, gapKm, source, standstills, warmUp, climbM, stopCount },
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
    engineChecks: engineChecks(series, { part, warmUp, signals }, vehicle),
    events,
    perSecond: { accelMs2, phase, part },
  };
};
