import { createFuelModel } from "../fuelModel.js";
import { KMH_PER_MS, SECONDS_PER_HOUR, STANDING_KMH } from "../motion.js";
import { clamp, movingMean } from "../series.js";
import { FAST_KMH } from "./causeRules.js";
import { WARM_C } from "./engineHealth.js";
import { accelerations } from "./phases.js";
import { smoothDrive } from "./smoothDrive.js";

export { FAST_KMH };
const EASE_OFF_KMH = 10;
/** No light stays red for longer, so the rest of a standstill is a wait in which the engine could be off. */
const LONGEST_LIGHT_S = 120;
/** Belting up and manoeuvring, before the drive or after it. */
const SETTLING_S = 30;
/** The share of its fuel that an engine loses to being cold: this much a degree below warm, up to the limit. */
const COLD_LOSS = { sharePerC: 0.004, maxShare: 0.25 };
/** Bends, junctions and other drivers force some of the changes of speed. */
const AVOIDABLE_UNEVEN_SHARE = 0.5;
/** A trip that is mostly warm-up would have been cheaper joined to another. */
const MOSTLY_COLD_SHARE = 0.5;
const MAX_MODEL_SCALE = 1.3;
const SMALLEST_L = 0.001;
const SECONDS_PER_PASS = 6000;

const coldShare = (coolantC) =>
  coolantC === null || coolantC >= WARM_C
    ? 0
    : Math.min(COLD_LOSS.maxShare, (WARM_C - coolantC) * COLD_LOSS.sharePerC);

/** The first second of a standstill that is the driver's own wait, and the first after it. */
const waitWithin = ({ from, to }, length) => {
  if (from === 0) return { from, to: to - SETTLING_S };
  return { from: from + (to === length ? SETTLING_S : LONGEST_LIGHT_S), to };
};

const sumStanding = ({ fuelRateLh, coolantC }, { part, standstills }, model, modelled) => {
  const sums = { waitingLh: 0, waitingS: 0, trafficLh: 0, trafficS: 0, otherLh: 0 };
  for (const standstill of standstills) {
    const wait = waitWithin(standstill, part.length);
    const isEnd = standstill.from === 0 || standstill.to === part.length;
    for (let t = standstill.from; t < standstill.to; t++) {
      const isWait = t >= wait.from && t < wait.to;
      if (!isWait && !isEnd) sums.trafficS++;
      if (part[t] === "engineOff") continue;
      const lh = modelled ? model.idleLh : (fuelRateLh[t] ?? 0) * (1 - coldShare(coolantC[t]));
      if (isWait) {
        sums.waitingLh += lh;
        if (lh > 0) sums.waitingS++;
      } else if (isEnd) sums.otherLh += lh;
      else sums.trafficLh += lh;
    }
  }
  return sums;
};

/**
 * Takes the drive apart one cause at a time: as driven, then evened out, then on a level road, and of that
 * the braking and the speed. Each cause is the difference between two steps, so no fuel is counted twice.
 */
function* sumMoving({ speedKmh, gradePct, fuelRateLh, coolantC }, model, modelled) {
  // Noise in the speed would read as ceaseless speeding up and braking.
  const drivenKmh = movingMean(speedKmh, 1);
  const drivenMs2 = accelerations(drivenKmh);
  yield;
  const evenKmh = smoothDrive(drivenKmh).kmh;
  yield;
  const evenMs2 = accelerations(evenKmh);
  const { levelKw, slopeKw, movingLh, brakedLh } = model;
  const sums = { measured: 0, driven: 0, even: 0, level: 0, braked: 0, fast: 0, eased: 0 };
  const fast = { seconds: 0, sumKmh: 0, sumEasedKmh: 0, addedS: 0 };
  /** L/h for covering the same road in a second's worth of `kmh`, but at `slowerKmh`. */
  const steadyLh = (kmh, slowerKmh) => (movingLh(levelKw(slowerKmh / KMH_PER_MS, 0)) * kmh) / slowerKmh;

  for (let t = 0; t < speedKmh.length; t++) {
    if (t % SECONDS_PER_PASS === 0) yield;
    if (!(drivenKmh[t] >= STANDING_KMH) || (!modelled && fuelRateLh[t] === null)) continue;
    const kmh = evenKmh[t];
    const hillKw = slopeKw(drivenKmh[t] / KMH_PER_MS, gradePct[t] ?? 0);
    const evenKw = levelKw(kmh / KMH_PER_MS, evenMs2[t]);
    if (!modelled && speedKmh[t] >= STANDING_KMH)
      sums.measured += fuelRateLh[t] * (1 - coldShare(coolantC[t]));
    sums.driven += movingLh(levelKw(drivenKmh[t] / KMH_PER_MS, drivenMs2[t]) + hillKw);
    sums.even += movingLh(evenKw + hillKw);
    sums.level += movingLh(evenKw);
    sums.braked += brakedLh(evenKw);
    if (kmh <= FAST_KMH) continue;
    const easedKmh = Math.max(FAST_KMH, kmh - EASE_OFF_KMH);
    const heldLh = steadyLh(kmh, kmh);
    sums.fast += heldLh - steadyLh(kmh, FAST_KMH);
    sums.eased += heldLh - steadyLh(kmh, easedKmh);
    fast.seconds++;
    fast.sumKmh += kmh;
    fast.sumEasedKmh += easedKmh;
    fast.addedS += kmh / easedKmh - 1;
  }
  return { sums, fast };
}

const sumCold = ({ fuelRateLh, coolantC }, { firstT, coldStart, warmupS }) => {
  const cold = { lh: 0, seconds: 0 };
  if (!coldStart) return cold;
  for (let t = firstT; t < (warmupS ?? coolantC.length); t++) {
    if (fuelRateLh[t] === null || coolantC[t] === null) continue;
    cold.lh += fuelRateLh[t] * coldShare(coolantC[t]);
    cold.seconds++;
  }
  return cold;
};

const largestFirst = (items, field) =>
  items.filter((item) => item[field] >= SMALLEST_L).sort((a, b) => b[field] - a[field]);

/**
 * What added fuel beyond steady, level driving with a warm engine, and the changes that would save most.
 * With `measuredL`, the model only shares out what the car really burnt; without, every litre is the model's.
 */
export function* explainFuel(series, { part, standstills, warmUp, measuredL }, { fuelType, massClass }) {
  // The engine size is left out because the AI Report is not sent it, and the two must agree.
  const model = createFuelModel({ fuelType, massClass });
  const modelled = measuredL === null;
  const { sums, fast } = yield* sumMoving(series, model, modelled);
  yield;
  const standing = sumStanding(series, { part, standstills }, model, modelled);
  const cold = modelled ? { lh: 0, seconds: 0 } : sumCold(series, warmUp);

  const drivenLh = Math.max(0, sums.driven);
  const uneven = Math.max(0, sums.driven - sums.even);
  const hills = Math.max(0, sums.even - sums.level);
  // Downhill, the steps can add up to more than was burnt.
  const wholeLh = Math.max(drivenLh, uneven + hills + sums.braked + Math.max(0, sums.fast));
  const scale = wholeLh && clamp((modelled ? drivenLh : sums.measured) / wholeLh, 0, MAX_MODEL_SCALE);
  const litres = (lh) => lh / SECONDS_PER_HOUR;
  const scaled = (lh) => litres(lh * scale);

  const mostlyCold = cold.seconds >= MOSTLY_COLD_SHARE * part.length && fuelType !== "hybrid";
  const causes = [
    { kind: "uneven", fuelL: scaled(uneven), controllable: true },
    { kind: "speed", fuelL: scaled(sums.fast), controllable: true, seconds: fast.seconds },
    { kind: "waiting", fuelL: litres(standing.waitingLh), controllable: true, seconds: standing.waitingS },
    {
      kind: "stops",
      fuelL: scaled(sums.braked) + litres(standing.trafficLh),
      controllable: false,
      seconds: standing.trafficS,
    },
    { kind: "hills", fuelL: scaled(hills), controllable: false },
    { kind: "cold", fuelL: litres(cold.lh), controllable: mostlyCold, seconds: cold.seconds },
  ];
  const changes = [
    { kind: "smooth", savedL: scaled(uneven) * AVOIDABLE_UNEVEN_SHARE },
    {
      kind: "slower",
      savedL: scaled(sums.eased),
      fromKmh: fast.sumKmh / fast.seconds,
      toKmh: fast.sumEasedKmh / fast.seconds,
      addedS: Math.round(fast.addedS),
    },
    { kind: "switchOff", savedL: litres(standing.waitingLh), seconds: standing.waitingS },
    { kind: "combineTrips", savedL: mostlyCold ? litres(cold.lh) : 0 },
  ];
  return {
    modelled,
    totalL: measuredL ?? litres(drivenLh + standing.waitingLh + standing.trafficLh + standing.otherLh),
    causes: largestFirst(causes, "fuelL"),
    changes: largestFirst(changes, "savedL"),
  };
}
