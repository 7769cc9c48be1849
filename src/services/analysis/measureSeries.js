import { explainFuel } from "./measuring/addedFuel.js";
import { totalClimbM } from "./measuring/climb.js";
import { engineSignals, measureWarmUp } from "./measuring/engineHealth.js";
import { accelerations, classify, findStandstills, findStops, totalByPart } from "./measuring/phases.js";
import { findHarshEvents, scoreDriving, unevenPoints } from "./measuring/score.js";
import { SECONDS_PER_HOUR } from "./motion.js";
import { finish } from "./series.js";

const SHORTEST_CONSUMPTION_KM = 1;
/** Fuel measured over less of the distance than this cannot explain the trip, so the model does. */
const EXPLAINING_SHARE = 0.5;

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
    explainsTrip: fuelledKmh >= EXPLAINING_SHARE * sumKmh,
    fuelUsedL: allLh === null ? null : allLh / SECONDS_PER_HOUR,
    fuelShare: allLh === null ? null : distanceKm && fuelledKm / distanceKm,
    lPer100: fuelledKm >= SHORTEST_CONSUMPTION_KM ? (fuelledLh / fuelledKmh) * 100 : null,
  };
};

/** `measureSeries`, yielding between its passes. `gapKm` is the distance across gaps, which the series cannot show. */
export function* measureInPasses(series, vehicle, gapKm = 0) {
  const { speedKmh, gradePct, coolantC } = series;
  const { explainsTrip, ...distance } = measureDistance(series, gapKm);
  const hasFuel = distance.fuelUsedL !== null;
  const accelMs2 = accelerations(speedKmh);
  const standstills = findStandstills(speedKmh);
  const { part, phase } = yield* classify(series, accelMs2, standstills);
  yield;
  const { breakdown, phases } = totalByPart(part, series, hasFuel);
  const events = { stops: findStops(speedKmh, standstills), harsh: findHarshEvents(speedKmh, accelMs2) };
  yield;
  const totalOf = (name) => breakdown.find((total) => total.part === name) ?? { seconds: 0, fuelL: 0 };
  const gap = totalOf("gap");
  const idleS = totalOf("idle").seconds + totalOf("stopped").seconds;
  const { deductions, drivingScore } = scoreDriving({
    harshCount: events.harsh.length,
    idleShare: idleS && idleS / (speedKmh.length - gap.seconds),
    uneven: unevenPoints(speedKmh),
  });
  yield;
  const warmUp = measureWarmUp(coolantC);
  const signals = engineSignals(series, part, vehicle);
  const climbM = totalClimbM(speedKmh, gradePct);
  yield;
  const measuredL = explainsTrip ? distance.fuelUsedL : null;
  const added = yield* explainFuel(series, { part, standstills, warmUp, measuredL }, vehicle);

  return {
    basis: hasFuel ? "fuel" : "time",
    totals: {
      ...distance,
      durationS: speedKmh.length,
      gapS: gap.seconds,
      gapFuelL: gap.fuelL ?? 0,
      drivingScore,
      styleCostL: added.causes.find(({ kind }) => kind === "uneven")?.fuelL ?? 0,
      idleS,
      stopCount: events.stops.length,
      harshCount: events.harsh.length,
      climbM,
      coldStart: warmUp.coldStart,
      warmupS: warmUp.warmupS,
    },
    startCoolantC: warmUp.startC,
    deductions,
    phases,
    breakdown,
    added,
    signals,
    events,
    perSecond: { accelMs2, phase, part },
  };
}

/**
 * Everything that follows from speed, grade, fuel rate, rpm and coolant: five arrays of one value a second,
 * null where unknown. The Trip Report and the AI Report both rest on it, so their figures agree.
 */
export const measureSeries = (series, vehicle) => finish(measureInPasses(series, vehicle));
