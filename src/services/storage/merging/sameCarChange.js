import { group, sort } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import { isSameName } from "../../../utils/vehicleName.js";

/** A change is dated when it is marked, unless the driver says otherwise, so two phones' dates differ a little. */
const SAME_MS = 3 * millisecondsInDay;

const msApart = (a, b) => Math.abs(a.atMs - b.atMs);

/**
 * Which of the changes `here` each arriving one is, as a map between them. The nearest in time are paired first and each
 * only once, since a roof box may go on and come off in one weekend, under one name.
 */
export const pairCarChanges = (arriving, here) => {
  const ofVehicle = group(here, ({ vehicleId }) => vehicleId);
  const alike = arriving.flatMap((change) =>
    (ofVehicle.get(change.vehicleId) ?? [])
      .filter((other) => msApart(change, other) < SAME_MS && isSameName(change.name, other.name))
      .map((other) => [change, other]),
  );
  const [pairs, taken] = [new Map(), new Set()];
  for (const [change, other] of sort(alike, (pair) => msApart(...pair))) {
    if (pairs.has(change) || taken.has(other)) continue;
    pairs.set(change, other);
    taken.add(other);
  }
  return pairs;
};
