import { GRAVITY_MS2, KMH_PER_MS, ROTATING_MASS } from "../../constants/physics.js";

/**
 * A car's fuel rate in L/h is the sum of these terms, each times a coefficient of its own. They are worked out for
 * one fixed body, so a trip's totals serve any car. Stored totals follow this order and these definitions.
 */
export const TERM_NAMES = [
  "idling", // 1 while standing with the engine running
  "pulling", // 1 while the engine drives the wheels
  "rolling", // kW against the tyres, while pulling
  "drag", // kW against the air, while pulling
  "speeding", // kW into speed, while pulling
  "slope", // kW into height, while pulling
  "strain", // (kW / STRAIN_KW)², since a hard-worked engine changes down and runs rich
  "coasting", // 1 while moving without power
  "braking", // kW taken out of the car, of which a hybrid wins some back
  "cold", // `coldness` while the engine runs
  // Stand-ins for what the phone alone cannot see. They are priced by the car's habits.
  "standing", // 1 while standing with the engine's state unknown
  "starting", // `freshness` while the coolant is unknown
  "ends", // 1 for a trip whose idling before and after the drive was not seen
];
export const TERM = Object.fromEntries(TERM_NAMES.map((name, i) => [name, i]));

/** Road load is rollingN + dragN × (m/s)². */
export const REFERENCE_BODY = { massKg: 1701, rollingN: 160, dragN: 0.508 };
const { massKg, rollingN, dragN } = REFERENCE_BODY;
const ROLLING_KW = rollingN / 1000;
const DRAG_KW = dragN / 1000;
const SPEEDING_KW = (ROTATING_MASS * massKg) / 1000;
const SLOPE_KW = (massKg * GRAVITY_MS2) / 100_000;
export const STRAIN_KW = 20;
/** The throttle closes gradually: pulling fades into coasting over this much power below zero. */
const LIFT_OFF_KW = 2;

export const FULLY_WARM_C = 80;
const WARM_UP_S = 300;

/** The one cold-engine rule: extra fuel grows with each degree short of fully warm. 1 stands for 100 °C. */
export const coldness = (coolantC) => (coolantC < FULLY_WARM_C ? (FULLY_WARM_C - coolantC) / 100 : 0);

/** How much of its starting coldness an engine has left after so many seconds. */
export const freshness = (seconds) => Math.exp(-seconds / WARM_UP_S);

export const noTerms = () => TERM_NAMES.map(() => 0);

/** Two parts of the power below, on their own. */
export const speedingKw = (kmh, accelMs2) => (SPEEDING_KW * accelMs2 * kmh) / KMH_PER_MS;
export const slopeKw = (kmh, gradePct) => (SLOPE_KW * gradePct * kmh) / KMH_PER_MS;

/**
 * Adds one second of moving to `terms`, and gives the power at the wheels in kW:
 * P = (1.03·m·a + m·g·grade + rollingN + dragN·v²)·v / 1000.
 */
export const addMoving = (terms, kmh, accelMs2, gradePct) => {
  const ms = kmh / KMH_PER_MS;
  const rolling = ROLLING_KW * ms;
  const drag = DRAG_KW * ms * ms * ms;
  const speeding = SPEEDING_KW * accelMs2 * ms;
  const slope = SLOPE_KW * gradePct * ms;
  const kw = rolling + drag + speeding + slope;
  let pulling = 1;
  // Literal indexes: this runs three times for every second of a trip, on an engine with no JIT.
  if (kw > 0) terms[6] += (kw * kw) / (STRAIN_KW * STRAIN_KW);
  else {
    pulling = kw > -LIFT_OFF_KW ? 1 + kw / LIFT_OFF_KW : 0;
    terms[7] += 1 - pulling;
    terms[8] -= kw;
  }
  terms[1] += pulling;
  terms[2] += pulling * rolling;
  terms[3] += pulling * drag;
  terms[4] += pulling * speeding;
  terms[5] += pulling * slope;
  return kw;
};

/** The terms of a steady speed on a level road with a warm engine. Their price is L/h. */
export const steadyTerms = (kmh) => {
  const terms = noTerms();
  addMoving(terms, kmh, 0, 0);
  return terms;
};
