import { flatGroup, mode } from "d3-array";

/**
 * @typedef {object} Member A trip in its journey.
 * @property {string} id
 * @property {string} vehicleId This phone's, also for a trip that arrives.
 * @property {string} journeyId
 * @property {string} wayId
 * @property {number | null} distanceKm
 */

/** Two instruments can differ by this much in distance. */
const LEAST_SHARE_OF_LENGTH = 0.9;

/** A part of a drive has other ends than the whole, and so another journey. */
export const areAsLong = ({ distanceKm: a }, { distanceKm: b }) =>
  Math.min(a, b) >= LEAST_SHARE_OF_LENGTH * Math.max(a, b);

/** Each id, and the id of what it belongs to. */
const LEVELS = [
  ["journeyId", "vehicleId"],
  ["wayId", "journeyId"],
];

/**
 * The `arriving` members by their trips' ids, with the ids that their journeys and ways have on this phone. Each is
 * the one that most of its trips are in `here`. With none of them here it keeps its id, unless that is another's.
 *
 * @param {Member[]} arriving
 * @param {Member[]} here
 * @returns {Map<string, Member>}
 */
export const pairJourneys = (arriving, here, newId) => {
  const byId = (members) => new Map(members.map((member) => [member.id, member]));
  const [paired, hereById] = [arriving.map((member) => ({ ...member })), byId(here)];
  for (const [own, owner] of LEVELS) {
    const owners = new Map(here.map((member) => [member[own], member[owner]]));
    for (const [id, ownerId, members] of flatGroup(
      paired,
      (member) => member[own],
      (member) => member[owner],
    )) {
      const idsHere = members.flatMap((member) => {
        const same = hereById.get(member.id);
        return same?.[owner] === ownerId && areAsLong(same, member) ? same[own] : [];
      });
      const idHere = mode(idsHere) ?? ((owners.get(id) ?? ownerId) === ownerId ? id : newId());
      owners.set(idHere, ownerId);
      for (const member of members) member[own] = idHere;
    }
  }
  return byId(paired);
};
