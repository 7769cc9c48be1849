import { sum } from "d3-array";
import { factorBetween } from "../../utils/factorBetween.js";
import { median } from "../../utils/median.js";
import { readStops } from "../car/stops.js";
import { cutTanks } from "../car/tanks.js";
import { understandList } from "../driveFiles/fillUpLists/understandList.js";
import { pairFillUps, pairListed } from "../storage/merging/sameFillUp.js";
import { placeInDay } from "./placeInDay.js";

/** A tank this far from the others holds a forgotten fill-up or a slip. */
const ODD_TANK = 1.6;

const averageOf = (fillUps, tankL) => {
  const { stops } = readStops(
    fillUps.map((fillUp, id) => ({ ...fillUp, id })),
    [],
  );
  const tanks = cutTanks(stops, tankL).filter(({ km }) => km);
  const rateOf = ({ litres, km }) => litres / km;
  const usual = median(tanks, rateOf);
  const alike = tanks.filter((tank) => factorBetween(rateOf(tank), usual) < ODD_TANK);
  return (100 * sum(alike, ({ litres }) => litres)) / sum(alike, ({ km }) => km) || null;
};

/** Every one of `listed` at its moment, with the `twin` that it has `here`. */
const layOut = (listed, here, nowMs) => {
  const twins = pairListed(listed, here);
  const moments = placeInDay(listed, { here, twins, nowMs });
  return listed.map((fillUp) => ({ ...fillUp, atMs: moments.get(fillUp), twin: twins.get(fillUp) }));
};

/**
 * What saving a list would do to a vehicle that has the fill-ups `here`. It stores nothing.
 * @returns {import("../shapes/fillUpList.js").ListPreview}
 */
export const previewList = (list, { here, ...options }) => {
  const { vehicle, nowMs } = options;
  const countHere = (some) =>
    pairFillUps(
      some.map((fillUp) => ({ ...fillUp, vehicleId: vehicle.id })),
      here,
    ).size;
  const understood = understandList(list, { ...options, countHere });
  const laidOut = layOut(understood.fillUps, here, nowMs);
  return {
    list,
    ...understood,
    newCount: laidOut.filter(({ twin }) => !twin).length,
    lPer100: averageOf(laidOut, vehicle.tankL),
  };
};

/**
 * Adds those of a preview's `fillUps` that the vehicle lacks, all or none, and gives their count. One that is here stays
 * as it is, unless a missed fill-up lies between it and a new one.
 */
export const saveList = (storage, vehicleId, fillUps, nowMs) =>
  storage.fillUps.addLacking(vehicleId, (here) => {
    const laidOut = layOut(fillUps, here, nowMs);
    const [first] = laidOut;
    if (first && !(here[0]?.atMs < first.atMs)) first.follows = null;
    return {
      lacking: laidOut.filter(({ twin }) => !twin),
      afterMissed: laidOut.flatMap(({ twin, follows }, i) =>
        twin && follows && !twin.follows && i > 0 && !laidOut[i - 1].twin ? twin.id : [],
      ),
    };
  });
