import { bisector, greatest, sum } from "d3-array";
import { addTo } from "../../utils/matrix.js";
import { litresOf } from "./estimate.js";
import { noTerms } from "./terms.js";

/** Stands beside the fuel sources, for litres that the model gave. */
export const ESTIMATE = "estimate";

/** The pump never stops at quite the same level, which swamps a smaller tank. */
const SMALLEST_TANK_L = 8;
/** What was not recorded is taken to be like what was. Odometers and GPS differ by a few per cent. */
const RECORDED_SHARE = { min: 0.6, max: 1.1 };
/** A tank speaks for each source that gave this much of its fuel. */
const SOURCE_SHARE = 0.25;
/** How far each kind of figure can truly be from the pump. A forgotten fill-up halves the ratio. */
const SENSOR_RATIO = { min: 0.72, max: 1.4 };
const MODEL_RATIO = { min: 0.68, max: 1.9 };
const isModel = (source) => source === ESTIMATE || source === "pressure";
/** Tanks agree when their ratios are within this factor. */
const AGREEMENT = 1.15;
/** So many tanks that agree are believed even beyond the limits above: the vehicle's details may be wrong. */
const CONVINCING_TANKS = 3;
export const FORGOTTEN_FACTOR = 1.5;

const startedBefore = bisector((trip) => trip.startedAt).left;

const sumRecorded = (trips, uncorrected) => {
  const recorded = { km: 0, terms: noTerms(), litresBySource: {} };
  const add = (source, litres) =>
    (recorded.litresBySource[source] = (recorded.litresBySource[source] ?? 0) + litres);
  for (const { sums } of trips) {
    if (!sums) continue;
    recorded.km += sums.km;
    if (sums.measured) add(sums.measured.source, sums.measured.fuelL);
    if (sums.unmeasured) addTo(recorded.terms, sums.unmeasured);
  }
  add(ESTIMATE, litresOf({ coefficients: uncorrected }, recorded.terms));
  return recorded;
};

const whyUnused = ({ km, litres, recordedShare, ratio, sources }) => {
  if (litres < SMALLEST_TANK_L || !(km > 0)) return "tooShort";
  if (recordedShare < RECORDED_SHARE.min) return "tooLittleRecorded";
  if (recordedShare > RECORDED_SHARE.max) return "odometer";
  const { min, max } = sources.some(isModel) ? MODEL_RATIO : SENSOR_RATIO;
  return ratio >= min && ratio <= max ? null : "implausible";
};

const measureTank = ([first, ...rest], trips, uncorrected) => {
  const last = rest[rest.length - 1];
  const own = trips.slice(startedBefore(trips, first.atMs), startedBefore(trips, last.atMs));
  const { km: recordedKm, terms, litresBySource } = sumRecorded(own, uncorrected);
  const appL = sum(Object.values(litresBySource));
  const km = last.odometerKm - first.odometerKm;
  const litres = sum(rest, (fillUp) => fillUp.litres);
  const recordedShare = km > 0 ? recordedKm / km : 0;
  const tank = {
    fillUpId: last.id,
    fromMs: first.atMs,
    toMs: last.atMs,
    km,
    litres,
    pumpLPer100: km > 0 ? (100 * litres) / km : null,
    appLPer100: recordedKm ? (100 * appL) / recordedKm : null,
    recordedShare,
    sources: Object.keys(litresBySource).filter(
      (name) => appL && litresBySource[name] >= SOURCE_SHARE * appL,
    ),
    ratio: appL && km > 0 ? (litres * Math.min(1, recordedShare)) / appL : null,
    estimatedTerms: terms,
  };
  return { ...tank, unused: whyUnused(tank) };
};

const agree = (a, b) => Math.max(a.ratio / b.ratio, b.ratio / a.ratio) <= AGREEMENT;

/** A forgotten fill-up leaves a tank that is far longer than a sound one, and seems to have burnt far less. */
const seemsToLackFillUp = (tank, tanks) =>
  tanks.some(
    (other) => tank.km >= FORGOTTEN_FACTOR * other.km && other.ratio >= FORGOTTEN_FACTOR * tank.ratio,
  );

/** The largest group that agrees. Among equals, the one that lacks no fill-up and asks for the least correction. */
const largestGroup = (tanks) => {
  const around = (tank) => tanks.filter((other) => agree(tank, other));
  const doubt = (tank) => Number(seemsToLackFillUp(tank, tanks)) + Math.tanh(Math.abs(Math.log(tank.ratio)));
  return tanks.length ? around(greatest(tanks, (tank) => around(tank).length - doubt(tank) / 2)) : [];
};

const consensus = (tanks) => {
  const plausible = largestGroup(tanks.filter(({ unused }) => !unused));
  const any = largestGroup(tanks);
  return plausible.length < 2 && any.length >= CONVINCING_TANKS ? any : plausible;
};

const canBeCompared = ({ unused, ratio }) => !unused || (unused === "implausible" && ratio !== null);

/** `[source, tanks]` for each source that has tanks to go by. */
export const tanksBySource = (tanks) => {
  const usable = tanks.filter(canBeCompared);
  return [...new Set(usable.flatMap((tank) => tank.sources))]
    .map((source) => [source, consensus(usable.filter((tank) => tank.sources.includes(source)))])
    .filter(([, own]) => own.length);
};

/** Each tank on its own. Fill-ups and trips are oldest first, and `uncorrected` prices what was not measured. */
export const cutTanks = (fillUps, trips, uncorrected) => {
  const fulls = fillUps.flatMap(({ full }, i) => (full ? i : []));
  return fulls.slice(1).map((last, n) => measureTank(fillUps.slice(fulls[n], last + 1), trips, uncorrected));
};

/** The last word on each tank, by whether it `agrees` with those that the corrections rest on. */
export const judgeTanks = (tanks, agrees) =>
  tanks.map((tank) =>
    canBeCompared(tank) ? { ...tank, unused: agrees(tank) ? null : (tank.unused ?? "disagrees") } : tank,
  );

/**
 * Any run of a vehicle's tanks, for a list. `trips` must cover them. Those too old to be among the car's own
 * are held against its corrections.
 * @returns {import("../shapes/car.js").Tank[]}
 */
export const measureTanks = ({ fillUps, trips, car }) =>
  judgeTanks(cutTanks(fillUps, trips, car.uncorrected), (tank) =>
    tank.sources.some((source) =>
      source in car.corrections ? agree(tank, { ratio: car.corrections[source] }) : !tank.unused,
    ),
  ).map((tank) => car.tanks.find(({ fillUpId }) => fillUpId === tank.fillUpId) ?? tank);
