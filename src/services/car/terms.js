import { GRAVITY_MS2, KMH_PER_MS, ROTATING_MASS } from "../../constants/physics.js";

/**
 * A car's fuel rate in L/h is the sum of these terms, each times a coefficient of its own. They are worked out for
 * one fixed body, so a trip's totals serve any car. Stored totals follow this order and these definitions.
 * On real cars, each left out, none of these gained a quarter of a point: the square or root of power, pulling away in
 * a low gear, and friction that grows with speed. Coasting helps only where the readings show a fuel cut.
 */
export const TERM_NAMES = [
  "idling", // 1 while standing with the engine running
  "pulling", // 1 while the engine drives the wheels
  "rolling", // kW against the tyres, while pulling
  "drag", // kW against the air, while pulling
  "speeding", // kW into speed, while pulling
  "slope", // kW into height, while pulling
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
/** kW for each km/h, (km/h)³, km/h × m/s² and km/h × per cent of grade. */
const ROLLING_KW = rollingN / 1000 / KMH_PER_MS;
const DRAG_KW = dragN / 1000 / KMH_PER_MS ** 3;
export const SPEEDING_KW = (ROTATING_MASS * massKg) / 1000 / KMH_PER_MS;
export const SLOPE_KW = (massKg * GRAVITY_MS2) / 100_000 / KMH_PER_MS;
/** The throttle closes gradually: pulling fades into coasting over this much power below zero. */
const LIFT_OFF_KW = 2;

export const FULLY_WARM_C = 80;
const WARM_UP_S = 300;

/** The one cold-engine rule: extra fuel grows with each degree short of fully warm. 1 stands for 100 °C. */
export const coldness = (coolantC) => (coolantC < FULLY_WARM_C ? (FULLY_WARM_C - coolantC) / 100 : 0);

/** How much of its starting coldness an engine has left after so many seconds. */
const freshness = (seconds) => Math.exp(-seconds / WARM_UP_S);

/** Its sum over a run of seconds, which is a geometric series. */
export const freshnessOver = ({ from, to }) => (freshness(from) - freshness(to)) / (1 - freshness(1));

const NO_TERMS = TERM_NAMES.map(() => 0);
export const noTerms = () => NO_TERMS.slice();

/**
 * Adds some `runs` of seconds on the move to `terms`. The drive's three series hold one value a second, and a road
 * without `gradePct` is level. `powerKw` receives each second's power at the wheels:
 * P = (1.03·m·a + m·g·grade + rollingN + dragN·v²)·v / 1000.
 */
export const addMoving = (terms, { kmh, accelMs2, gradePct }, runs, powerKw) => {
  // The sums are local, since this runs three times over every trip, on an engine with no JIT.
  let [pulling, speed, cube, speeding, slope] = [0, 0, 0, 0, 0];
  let [seconds, braking] = [0, 0];
  for (const { from, to } of runs) {
    seconds += to - from;
    for (let t = from; t < to; t++) {
      const v = kmh[t];
      const squared = v * v;
      const accel = accelMs2[t];
      const grade = gradePct?.[t] ?? 0;
      const kw = (ROLLING_KW + DRAG_KW * squared + SPEEDING_KW * accel + SLOPE_KW * grade) * v;
      if (powerKw) powerKw[t] = kw;
      let pulled = v;
      if (kw > 0) {
        pulling++;
      } else {
        braking -= kw;
        if (kw <= -LIFT_OFF_KW) continue;
        const share = 1 + kw / LIFT_OFF_KW;
        pulling += share;
        pulled *= share;
      }
      speed += pulled;
      cube += pulled * squared;
      speeding += pulled * accel;
      slope += pulled * grade;
    }
  }
  terms[TERM.pulling] += pulling;
  terms[TERM.rolling] += ROLLING_KW * speed;
  terms[TERM.drag] += DRAG_KW * cube;
  terms[TERM.speeding] += SPEEDING_KW * speeding;
  terms[TERM.slope] += SLOPE_KW * slope;
  terms[TERM.coasting] += seconds - pulling;
  terms[TERM.braking] += braking;
  return terms;
};

/** The terms of one second at a speed, on a level road with a warm engine. Their price is L/h. */
export const steadyTerms = (kmh, accelMs2 = 0) =>
  addMoving(noTerms(), { kmh: [kmh], accelMs2: [accelMs2] }, [{ from: 0, to: 1 }]);
