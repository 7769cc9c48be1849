import { pairs, sum } from "d3-array";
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

const isUnbroken = ({ stop: a }, { stop: b }) => a.odometer === b.odometer && a.missed === b.missed;

/** |ln(fuel bought / fuel needed)| between two readings, with `movedL` more bought. */
const unevenness = (from, to, litresPerKm, movedL = 0) =>
  Math.abs(
    Math.log((to.litres - from.litres + movedL + SLACK_L) / (litresPerKm * (to.km - from.km) + SLACK_L)),
  );

/** The readings that are cheapest to believe, found by dynamic programming. In a tie the earlier stand. */
const believedReadings = (readings) => {
  const rates = pairs(readings, (from, to) => (to.litres - from.litres) / (to.km - from.km));
  const litresPerKm = median([ORDINARY_L_PER_KM, ...rates.filter((rate) => rate > 0 && rate < Infinity)]);
  const stepCost = (from, to) => {
    if (!isPossible(from, to)) return COSTS.restart;
    return isUnbroken(from, to) ? COSTS.unevenness * unevenness(from, to, litresPerKm) : 0;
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
  return believed.reverse();
};

/** A stray reading may be right and its date wrong. Its fuel goes where the reading puts it, if that evens out the tanks. */
const placeFuel = ({ stop, km, litres }, believed) => {
  const fulls = believed.filter((reading) => reading.stop.full);
  const tanks = pairs(fulls).filter((ends) => isUnbroken(...ends) && isPossible(...ends));
  const byDate = tanks.find(([from, to]) => from.litres < litres && litres < to.litres);
  const byReading = tanks.find(([from, to]) => from.km < km && km < to.km);
  // The rate is taken over tanks whose total is the same wherever the fuel belongs.
  const others = byDate && byReading ? tanks : tanks.filter((ends) => ends !== byDate && ends !== byReading);
  if (byDate === byReading || !others.length) return;
  const total = (field) => sum(others, ([from, to]) => to[field] - from[field]);
  const litresPerKm = total("litres") / total("km");
  const change = (ends, movedL) =>
    ends ? unevenness(...ends, litresPerKm, movedL) - unevenness(...ends, litresPerKm) : 0;
  if (change(byDate, -stop.litres) + change(byReading, stop.litres) >= 0) return;
  if (byReading) byReading[1].stop.litres += stop.litres;
  Object.assign(stop, { litres: 0, full: false });
};

/** Takes from `stops` the readings that do not fit, starts a new odometer where one seems to begin, and notes both in `doubts`. */
export const checkOdometer = (stops, doubts) => {
  const readings = readingsOf(stops);
  const believed = believedReadings(readings);
  const kept = new Set(believed);
  const restarts = new Set(pairs(believed, (from, to) => !isPossible(from, to) && to.stop));
  for (const stray of readings.filter((reading) => !kept.has(reading))) {
    placeFuel(stray, believed);
    stray.stop.odometerKm = null;
    doubts.set(stray.stop.ids[0], "odometer");
  }
  let restartCount = 0;
  for (const stop of stops) {
    if (restarts.has(stop)) {
      doubts.set(stop.ids[0], "odometer");
      restartCount++;
    }
    stop.odometer += restartCount;
  }
};
