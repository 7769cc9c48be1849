import { median } from "../../utils/median.js";

/** Readings are whole numbers, and a forecourt has its length. */
export const SAME_PLACE_KM = 2;
/** What it costs to explain the readings: by a wrong one, by an odometer that began again, or by uneven fuel use. */
const COSTS = { stray: 1, restart: 1.5, unevenness: 0.45 };
const LONGEST_STRAY_RUN = 3;
/** A fill-up that was entered some trips late seems to follow more driving than it did. */
const MOST_RECORDED = 1.25;
/** The tank's level swamps so much fuel. */
const SLACK_L = 15;
const LONGEST_TANK_KM = 1500;
const ORDINARY_L_PER_KM = 0.08;

/** The stops that have a reading, each with the fuel and the recorded distance up to it. */
const readingsOf = (stops) => {
  let [litres, recordedKm] = [0, 0];
  const readings = [];
  for (const stop of stops) {
    litres += stop.litres;
    recordedKm += stop.leg.km + stop.leg.waitingKm;
    if (stop.odometerKm !== null) readings.push({ stop, km: stop.odometerKm, litres, recordedKm });
  }
  return readings;
};

const isPossible = (from, to) =>
  from.stop.odometer !== to.stop.odometer ||
  (to.km > from.km && to.recordedKm - from.recordedKm <= MOST_RECORDED * (to.km - from.km) + SAME_PLACE_KM);

/** The readings that are cheapest to believe, latest first, found by dynamic programming. In a tie the earlier stand. */
const believedReadings = (readings) => {
  const rates = readings.slice(1).map((to, i) => (to.litres - readings[i].litres) / (to.km - readings[i].km));
  const litresPerKm = median([ORDINARY_L_PER_KM, ...rates.filter((rate) => rate > 0 && rate < Infinity)]);
  const stepCost = (from, to) => {
    if (!isPossible(from, to)) return COSTS.restart;
    if (from.stop.odometer !== to.stop.odometer || from.stop.missed !== to.stop.missed) return 0;
    const [bought, needed] = [to.litres - from.litres, litresPerKm * (to.km - from.km)];
    return COSTS.unevenness * Math.abs(Math.log((bought + SLACK_L) / (needed + SLACK_L)));
  };
  // A chain's cost counts every reading as stray, less those that it holds.
  const chains = [];
  let best = null;
  readings.forEach((reading, i) => {
    const chain = { reading, cost: -COSTS.stray, before: null };
    for (let from = Math.max(0, i - 1 - LONGEST_STRAY_RUN); from < i; from++) {
      const cost = chains[from].cost + stepCost(readings[from], reading) - COSTS.stray;
      if (cost < chain.cost) Object.assign(chain, { cost, before: chains[from] });
    }
    chains.push(chain);
    if (!best || chain.cost < best.cost) best = chain;
  });
  const believed = [];
  for (let chain = best; chain; chain = chain.before) believed.push(chain.reading);
  return believed;
};

/** Takes from `stops` the readings that do not fit, starts a new odometer where one seems to begin, and notes both in `doubts`. */
export const checkOdometer = (stops, doubts) => {
  const believed = believedReadings(readingsOf(stops));
  const restarts = new Set(
    believed.filter((to, i) => believed[i + 1] && !isPossible(believed[i + 1], to)).map(({ stop }) => stop),
  );
  const kept = new Set(believed.map(({ stop }) => stop));
  let restartCount = 0;
  for (const stop of stops) {
    const isStray = stop.odometerKm !== null && !kept.has(stop);
    if (isStray || restarts.has(stop)) doubts.set(stop.ids[0], "odometer");
    if (isStray) {
      stop.mayBeMisdated = believed.some(({ km }) => Math.abs(km - stop.odometerKm) < LONGEST_TANK_KM);
      stop.odometerKm = null;
    }
    if (restarts.has(stop)) restartCount++;
    stop.odometer += restartCount;
  }
};
