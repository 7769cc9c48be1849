import { classCar } from "../../car/classCar.js";
import { REFERENCE_BODY, TERM, addMoving, noTerms } from "../../car/terms.js";
import { STANDING_KMH } from "../motion.js";
import { knownRuns } from "../runs.js";
import { accelerations, unknowns } from "../series.js";

const TYPICAL_IDLE_RPM = 700;
const PULLING_KW = 5;
/** A diesel has no throttle to pump against, so turning costs it less. */
const DIESEL_TURNING = 0.75;

/** What the car is doing in a second. `gentle` is too little work to expect anything of a sensor. */
export const EFFORT = { unknown: 0, standing: 1, coasting: 2, gentle: 3, pulling: 4 };

/**
 * The yardstick for an engine's sensors: what a typical car of the class, never this car's history, would be doing.
 * While its engine runs, L/h = idle L/h × rpm / 700 + litres a kWh × kW at the wheels.
 */
export const measureWork = ({ speedKmh, gradePct }, rpm, vehicle) => {
  // A hybrid is judged only while its engine runs, which is then a petrol engine.
  const engineOnly = { ...vehicle, fuelType: vehicle.fuelType === "hybrid" ? "petrol" : vehicle.fuelType };
  const car = classCar(engineOnly);
  const idleLh = car.coefficients[TERM.idling];
  // An engine size that was typed too large must not make a sound sensor look low.
  const leastIdleLh = Math.min(
    idleLh,
    classCar({ ...engineOnly, displacementL: null }).coefficients[TERM.idling],
  );
  const bodyShare = car.massKg / REFERENCE_BODY.massKg;
  const turningShare = car.family === "diesel" ? DIESEL_TURNING : 1;
  const powerKw = Array(speedKmh.length).fill(0);
  addMoving(
    noTerms(),
    { kmh: speedKmh, accelMs2: accelerations(speedKmh), gradePct },
    knownRuns(speedKmh),
    powerKw,
  );
  const effort = new Uint8Array(speedKmh.length);
  const expectedLh = unknowns(speedKmh.length);
  const leastLh = unknowns(speedKmh.length);

  for (let t = 0; t < speedKmh.length; t++) {
    const kmh = speedKmh[t];
    if (kmh === null) continue;
    const kw = bodyShare * powerKw[t];
    if (kmh < STANDING_KMH) effort[t] = EFFORT.standing;
    else effort[t] = kw <= 0 ? EFFORT.coasting : kw < PULLING_KW ? EFFORT.gentle : EFFORT.pulling;
    if (rpm[t] === 0) continue;
    const turning = (turningShare * (rpm[t] ?? TYPICAL_IDLE_RPM)) / TYPICAL_IDLE_RPM;
    const workLh = kw > 0 ? car.litresPerKwh * kw : 0;
    expectedLh[t] = idleLh * turning + workLh;
    leastLh[t] = leastIdleLh * turning + workLh;
  }
  return { effort, expectedLh, leastLh, speedKmh, gradePct };
};

/** The mean of the values in the seconds of one effort with the engine running, or null under `leastS` of them. */
export const meanAt = (wanted, values, { effort, expectedLh }, leastS) => {
  let sum = 0;
  let count = 0;
  for (let t = 0; t < values.length; t++) {
    if (effort[t] !== wanted || values[t] === null || expectedLh[t] === null) continue;
    sum += values[t];
    count++;
  }
  return count >= leastS ? sum / count : null;
};
