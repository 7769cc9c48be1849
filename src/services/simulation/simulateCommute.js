import { randomNormal, randomUniform } from "d3-random";
import { KMH_PER_MS } from "../analysis/motion.js";
import { layOutCommute, roadOf } from "./commuteRoad.js";
import { createReceiver, randomFrom } from "./simulateDrive.js";
import { createEngine } from "./simulatedEngine.js";

const DRIVERS = {
  calm: { paceShare: 1, fastKmh: 0, surgeKmh: 0, accelMs2: 1.4, brakingMs2: 1.2, powerWPerKg: 16 },
  hurried: { paceShare: 1.06, fastKmh: 18, surgeKmh: 9, accelMs2: 2.3, brakingMs2: 3.5, powerWPerKg: 28 },
};
const FAST_ROAD_KMH = 90;
const SURGE_PERIOD_S = 32;
const JAM = { fromM: 11_300, toM: 13_100, kmh: 11, waveKmh: 8, waveS: 50 };
/** Looking for a place to park, the driver stays a gear too low. */
const LOW_GEAR = { lastM: 1500, fromRpm: 1800 };
const RED_LIGHT_S = [14, 26];
const PARKED_S = 6;
/** The driver starts to slow for a lower limit this far ahead. */
const SIGHT_M = 150;
const ARRIVED_M = 1.5;

const wave = (tS, periodS) => Math.sin((2 * Math.PI * tS) / periodS);

const wantedKmh = ({ road, driver, hasJam }, alongM, tS) => {
  if (hasJam && alongM > JAM.fromM - SIGHT_M && alongM < JAM.toM)
    return JAM.kmh + JAM.waveKmh * wave(tS, JAM.waveS);
  const limitKmh = Math.min(road.placeAt(alongM).limitKmh, road.placeAt(alongM + SIGHT_M).limitKmh);
  const hurryKmh = driver.fastKmh + driver.surgeKmh * wave(tS, SURGE_PERIOD_S);
  return limitKmh * driver.paceShare + (limitKmh > FAST_ROAD_KMH ? hurryKmh : 0);
};

/** Each second's `{ alongM, speedMs, accelMs2 }`, from parked to parked. */
const driveAlong = (day, random) => {
  const { road, driver } = day;
  const noise = randomNormal.source(random)();
  const redLightS = randomUniform.source(random)(...RED_LIGHT_S);
  const seconds = [];
  let [alongM, speedMs, wanderKmh] = [0, 0, 0];
  const take = (accelMs2) => {
    speedMs += accelMs2;
    alongM += speedMs - accelMs2 / 2;
    seconds.push({ alongM, speedMs, accelMs2 });
  };
  const stand = (waitS) => {
    for (let waitedS = 0; waitedS < waitS; waitedS++) take(-speedMs);
  };

  stand(PARKED_S);
  for (const stopM of [...road.lightsM, road.lengthM]) {
    while (stopM - alongM > ARRIVED_M + speedMs / 2) {
      wanderKmh = wanderKmh * 0.95 + noise() * 0.3;
      const towardsMs2 = ((wantedKmh(day, alongM, seconds.length) + wanderKmh) / KMH_PER_MS - speedMs) * 0.3;
      // v = √(2·a·d) is the fastest from which the car still stops at the line.
      const stoppableMs = Math.sqrt(2 * driver.brakingMs2 * Math.max(0, stopM - alongM - speedMs));
      const mostMs2 = Math.min(driver.accelMs2, driver.powerWPerKg / Math.max(1, speedMs));
      take(Math.min(stoppableMs - speedMs, Math.max(-driver.brakingMs2, Math.min(mostMs2, towardsMs2))));
    }
    stand(stopM === road.lengthM ? PARKED_S : redLightS());
  }
  return seconds;
};

/**
 * One day's drive of the same 22 km commute, or of another `road`, as rows of `{ tS, ...sample fields }`.
 * The same seed and circumstances give the same drive.
 */
export const simulateCommute = ({
  seed,
  startCoolantC,
  hasJam,
  isHurried,
  hasRoofBox,
  road = roadOf(layOutCommute()),
}) => {
  const random = randomFrom(seed);
  const locate = createReceiver(random);
  const runEngine = createEngine({ fuelType: "petrol", startCoolantC, hasRoofBox });
  const day = { road, hasJam, driver: DRIVERS[isHurried ? "hurried" : "calm"] };
  return driveAlong(day, random).map((driving, tS) => {
    const place = road.placeAt(driving.alongM);
    const lowestRpm = road.lengthM - driving.alongM < LOW_GEAR.lastM ? LOW_GEAR.fromRpm : undefined;
    return { tS, ...locate(place, driving.speedMs), ...runEngine(driving, place.gradePct, lowestRpm) };
  });
};
