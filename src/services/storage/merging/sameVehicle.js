import { bisector, group, sort } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import { MAX_NAME_LENGTH } from "../../../constants/vehicles.js";
import { isSameName } from "../../../utils/vehicleName.js";
import { pairFillUps } from "./sameFillUp.js";

/**
 * @typedef {object} Evidence
 * @property {(vehicle: object) => object[]} fillUpsOf For a vehicle of either side.
 * @property {(vehicle: object) => string | undefined} keeperOf The vehicle here that has an arriving one's last trip.
 */

const MAX_KM_A_DAY = 1500;
/** A fill-up may have been entered this much later than it was made. */
const LATE_DAYS = 2;
const SAME_DISPLACEMENT_L = 0.15;
const NUMBER_AT_END = / \(\d+\)$/;

const nearestInTime = bisector(({ atMs }) => atMs).center;

/** Its fill-ups that have an odometer reading, oldest first and as of no vehicle. */
const readingsOf = (vehicle, { fillUpsOf }) =>
  sort(fillUpsOf(vehicle), ({ atMs }) => atMs).flatMap((fillUp) =>
    fillUp.odometerKm === null ? [] : { ...fillUp, vehicleId: null },
  );

/** Whether most readings of one cannot be reached from the other's nearest. One that is mistyped decides nothing. */
const areOdometersApart = (some, others) => {
  const isOutOfReach = ({ atMs, odometerKm }) => {
    const nearest = others[nearestInTime(others, atMs)];
    const days = (atMs - nearest.atMs) / millisecondsInDay;
    const km = odometerKm - nearest.odometerKm;
    return (
      km > (Math.max(0, days) + LATE_DAYS) * MAX_KM_A_DAY ||
      km < (Math.min(0, days) - LATE_DAYS) * MAX_KM_A_DAY
    );
  };
  return others.length > 0 && 2 * some.filter(isOutOfReach).length > some.length;
};

const canBeOneCar = (a, b, evidence) =>
  !a.demo &&
  !b.demo &&
  a.fuelType === b.fuelType &&
  (a.displacementL === null ||
    b.displacementL === null ||
    Math.abs(a.displacementL - b.displacementL) < SAME_DISPLACEMENT_L) &&
  !areOdometersApart(readingsOf(a, evidence), readingsOf(b, evidence));

const shareAFillUp = (a, b, evidence) =>
  [...pairFillUps(readingsOf(a, evidence), readingsOf(b, evidence))].some(
    ([one, other]) => Math.abs(one.atMs - other.atMs) < LATE_DAYS * millisecondsInDay,
  );

/** What shows that an arriving vehicle is one that is here, the surest first. */
const SIGNS = [
  shareAFillUp,
  (a, b) => a.massClass === b.massClass && isSameName(a.name, b.name),
  (a, b) => a.massClass === b.massClass && isSameName(a.name, b.name.replace(NUMBER_AT_END, "")),
  (a, b, { keeperOf }) => keeperOf(a) === b.id,
];

/**
 * Which of the vehicles `here` each arriving one is, as a map between them. A sign that fits two is no sign, since trips
 * are more easily moved together than told apart.
 *
 * @param {Evidence} evidence
 */
export const pairVehicles = (arriving, here, evidence) => {
  let open = arriving.flatMap((a) => here.filter((b) => canBeOneCar(a, b, evidence)).map((b) => [a, b]));
  const pairs = new Map();
  for (const sign of SIGNS) {
    const fitting = open.filter(([a, b]) => sign(a, b, evidence));
    const [ofArriving, ofHere] = [0, 1].map((side) => group(fitting, (pair) => pair[side]));
    for (const [a, b] of fitting)
      if (ofArriving.get(a).length === 1 && ofHere.get(b).length === 1) pairs.set(a, b);
    const taken = new Set(pairs.values());
    open = open.filter(([a, b]) => !pairs.has(a) && !taken.has(b));
  }
  return pairs;
};

/** Gives each of the `arriving` vehicles that is new its name, with a number if a vehicle `here` has it. */
export const createNaming = (here, arriving) => {
  const taken = [...here, ...arriving].map(({ name }) => name);
  return ({ name }) => {
    if (!here.some((vehicle) => isSameName(vehicle.name, name))) return name;
    let free = name;
    for (let n = 2; taken.some((other) => isSameName(other, free)); n++)
      free = `${[...name].slice(0, MAX_NAME_LENGTH - ` (${n})`.length).join("")} (${n})`;
    taken.push(free);
    return free;
  };
};
