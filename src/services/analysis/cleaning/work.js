import { bisectLeft } from "d3-array";
import { classCar } from "../../car/classCar.js";
import { REFERENCE_BODY, addMoving, noTerms } from "../../car/terms.js";
import { STANDING_KMH } from "../motion.js";
import { knownRuns } from "../runs.js";
import { accelerations } from "../series.js";

// The yardstick for an engine's sensors: what a typical car of the class, never this car's history, would be doing.

const TYPICAL_IDLE_RPM = 700;
const PULLING_KW = 5;
/** A diesel has no throttle to pump against, so turning costs it less. */
const DIESEL_TURNING = 0.75;

/** `gentle` is too little work to expect anything of a sensor. */
export const EFFORTS = ["standing", "coasting", "gentle", "pulling"];
const WHOLE_TRIP = { from: 0, to: Infinity };

/** Sorts the seconds in which the engine may have run by their effort. */
export const measureWork = ({ speedKmh, gradePct }, rpm, vehicle) => {
  // A hybrid is judged only while its engine runs, which is then a petrol engine.
  const engineOnly = { ...vehicle, fuelType: vehicle.fuelType === "hybrid" ? "petrol" : vehicle.fuelType };
  const car = classCar(engineOnly);
  const bodyShare = car.massKg / REFERENCE_BODY.massKg;
  const known = knownRuns(speedKmh);
  const powerKw = Array(speedKmh.length).fill(0);
  addMoving(noTerms(), { kmh: speedKmh, accelMs2: accelerations(speedKmh), gradePct }, known, powerKw);

  const [standing, coasting, gentle, pulling] = [[], [], [], []];
  const pullingKw = PULLING_KW / bodyShare;
  for (const { from, to } of known) {
    for (let t = from; t < to; t++) {
      if (rpm[t] === 0) continue;
      const kw = powerKw[t];
      (speedKmh[t] < STANDING_KMH ? standing : kw >= pullingKw ? pulling : kw > 0 ? gentle : coasting).push(
        t,
      );
    }
  }
  const turningLh = ({ benchIdleLh }) =>
    (benchIdleLh * (car.family === "diesel" ? DIESEL_TURNING : 1)) / TYPICAL_IDLE_RPM;
  return {
    secondsAt: { standing, coasting, gentle, pulling },
    ...{ speedKmh, gradePct, rpm, powerKw },
    lhPerKw: bodyShare * car.litresPerKwh,
    lhPerRpm: turningLh(car),
    // An engine size that was typed too large must not make a sound sensor look low.
    leastLhPerRpm: Math.min(turningLh(car), turningLh(classCar({ ...engineOnly, displacementL: null }))),
  };
};

/**
 * Sums over the `seconds` of one effort, within a run, in which two series are both known: `a` and `b` of these, `rpm`
 * over the `revvedS` that have one, and what a typical car would burn, as `typicalLh` and at the least as `leastLh`:
 * L/h = idle L/h × rpm / 700 + litres a kWh × kW at the wheels.
 */
export const sumAt = (effort, work, [aValues, bValues], { from, to } = WHOLE_TRIP) => {
  const { rpm, powerKw } = work;
  const times = work.secondsAt[effort];
  let [seconds, sumA, sumB, revvedS, revs, kw] = [0, 0, 0, 0, 0, 0];
  for (let i = bisectLeft(times, from), end = bisectLeft(times, to); i < end; i++) {
    const t = times[i];
    const a = aValues[t];
    const b = bValues[t];
    if (a === null || b === null) continue;
    seconds++;
    sumA += a;
    sumB += b;
    kw += powerKw[t];
    if (rpm[t] === null) continue;
    revvedS++;
    revs += rpm[t];
  }
  const turned = revs + (seconds - revvedS) * TYPICAL_IDLE_RPM;
  const workLh = kw > 0 ? kw * work.lhPerKw : 0;
  const [typicalLh, leastLh] = [work.lhPerRpm, work.leastLhPerRpm].map((lh) => lh * turned + workLh);
  return { seconds, a: sumA, b: sumB, revvedS, rpm: revs, typicalLh, leastLh };
};
