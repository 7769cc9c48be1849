// Seeded diaries of one commute in traffic that changes from day to day, measured without the cleaning.
import { sum } from "d3-array";
import { randomNormal, randomPoisson, randomUniform } from "d3-random";
import { drivingFindingsOf } from "../src/services/analysis/findings/findingsOf.js";
import { randomFrom } from "../src/services/simulation/simulateDrive.js";
import { wordFinding } from "../src/services/wording/wordFinding.js";
import { change, steady } from "./drives.js";
import { historyOf, measure } from "./series.js";

export const TOWN = { km: 1.5, kmh: 50 };
export const COMMUTE = [TOWN, TOWN, { km: 7, kmh: 108 }, TOWN];
const DIP_KMH = 25;

const kmOf = (speeds) => sum(speeds) / 3600;

/** From one light to the next. Traffic forces slowdowns and queues, and a hurried driver adds slowdowns and speed. */
const legOf = ({ km, kmh: limitKmh }, { traffic, hasteKmh, dips }, random) => {
  const between = randomUniform.source(random);
  const wantedKmh = limitKmh + (limitKmh > TOWN.kmh ? hasteKmh : 0);
  const kmh = wantedKmh + randomNormal.source(random)(-4 * traffic, 0.03 * limitKmh)();
  const rampS = Math.round(kmh / 4);
  const speeds = change(0, kmh, rampS);
  const queueS = random() < traffic / 2 ? Math.round(between(60, 60 + 160 * km ** 0.5)()) : 0;
  if (queueS) speeds.push(...change(kmh, 12, rampS), ...steady(12, queueS), ...change(12, kmh, rampS));
  const dipCount = randomPoisson.source(random)(dips)();
  const dip = [...steady(kmh, 8), ...change(kmh, kmh - DIP_KMH, 6), ...change(kmh - DIP_KMH, kmh, 9)];
  for (let i = 0; i < dipCount && kmOf(speeds) + 2 * kmOf(dip) < km; i++) speeds.push(...dip);
  const stopping = change(kmh, 0, rampS);
  const leftS = Math.max(0, Math.round((3600 * (km - kmOf(speeds) - kmOf(stopping))) / kmh));
  return [
    ...speeds,
    ...steady(kmh, leftS),
    ...stopping,
    ...steady(0, Math.round(between(5, 20 + 50 * traffic)())),
  ];
};

/**
 * One day's trip. The commute can have a `detourKm` by another way, a recording that misses its first `lateKm`, a
 * `waitS` before it, a `gradePct`, and `thirst` times the fuel. `isPhone` measures none, and `isAlone` has no journey.
 * Another road has other `legs`. `hasteKmh` on fast legs and the mean count of `dips` on each set a style of their own.
 */
export const dayOf = async (random, day) => {
  const { detourKm = 0, lateKm = 0, waitS = 0, gradePct = 0, thirst = 1, isPhone, isAlone, isHurried } = day;
  const { legs = COMMUTE, hasteKmh = isHurried ? 20 : 0, dips = isHurried ? 2 : 1 } = day;
  const road = [{ ...legs[0], km: legs[0].km + detourKm - lateKm }, ...legs.slice(1)];
  const traffic = day.traffic ?? random();
  const speeds = [
    ...steady(0, 1 + waitS),
    ...road.flatMap((leg) => legOf(leg, { traffic, hasteKmh, dips }, random)),
  ];
  const fuelRateLh = (t, kmh) => {
    const gainKmh = (speeds[t + 1] ?? kmh) - kmh + 0.35 * gradePct;
    return thirst * Math.max(0, 1 + kmh / 80 + (kmh / 68) ** 3 + (gainKmh * kmh) / 26);
  };
  const engine = isPhone ? {} : { fuelRateLh, rpm: (_, kmh) => (kmh ? 1800 : 800), coolantC: 90 };
  return {
    ...(await measure(speeds, { ...engine, gradePct })),
    ...(!isAlone && { journeyId: "commute", wayId: detourKm ? `${detourKm} km more` : "usual" }),
    durationS: speeds.length,
    burntL: sum(speeds, (kmh, t) => fuelRateLh(t, kmh)) / 3600,
  };
};

export const diaryOf = (seed, days) => {
  const random = randomFrom(seed);
  return Promise.all(days.map((day) => dayOf(random, day)));
};

/** What each trip's report says first: a function of the format that gives its `answer`, `steps` and `nextStep`. */
export const reportsOf = (trips, vehicle) =>
  historyOf(trips, { vehicle }).explanations.map((explanation, i) => {
    const { totals, signals, ...report } = trips[i];
    const findings = drivingFindingsOf({ trip: totals, report, signals, explanation });
    return (format) =>
      Object.fromEntries(
        ["answer", "steps", "nextStep"].map((topic) => {
          const finding = findings.find((each) => each.topic === topic);
          return [topic, finding && { ...finding, ...wordFinding(finding, format) }];
        }),
      );
  });
