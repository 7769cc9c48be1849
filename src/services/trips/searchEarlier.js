// Which earlier trips are read for a trip. Each of the `cases` is `{ trip, car }`.
import { COMPARED_TRIPS, HABIT_TRIPS, appraisalOf, comparableAmong, peersOf } from "../analysis/findUsual.js";
import { isComparable } from "../analysis/standing.js";

/** So many trips mostly hold five that compare. Stale ones among them are waited for, and those further back left out. */
const NEAR_TRIPS = 12;
const FAR_TRIPS = { justBefore: 100, peers: 40 };

const isCurrent = ({ sums }) => sums;
const canCompare = ({ trip, car }) => isComparable(appraisalOf(trip, car));

/**
 * Reads each of the `counts` of trips of a `kind` in turn, until what `find` makes of the current ones `isEnough`.
 * @returns {Promise<Map<object, { found: *, stale: object[] }>>} By case.
 */
const search = async (storage, cases, { kind, counts, find, isEnough }) => {
  const results = new Map();
  let open = cases;
  for (const count of counts) {
    if (!open.length) break;
    const lists = await storage.trips.earlier(
      open.map(({ trip }) => trip),
      count,
      kind,
    );
    open = open.filter((each, index) => {
      const trips = lists[index];
      const found = find(each, trips.filter(isCurrent));
      results.set(each, { found, stale: trips.slice(0, NEAR_TRIPS).filter((trip) => !isCurrent(trip)) });
      return trips.length === count && !isEnough(each, found);
    });
  }
  return results;
};

const JUST_BEFORE = {
  kind: "any",
  counts: [NEAR_TRIPS, FAR_TRIPS.justBefore],
  find: (_, trips) => trips,
  isEnough: (each, trips) =>
    !canCompare(each) || comparableAmong(each.trip, trips, each.car).length >= COMPARED_TRIPS,
};

/** The trips just before one, for what does not depend on their roads. */
export const searchJustBefore = async (storage, each) => {
  const { found, stale } = (await search(storage, [each], JUST_BEFORE)).get(each);
  return { earlier: found, stale };
};

/** A way with so many trips is a journey's commonest, whatever came before them. */
const MAJORITY = HABIT_TRIPS / 2 + 1;

const holdsUsual = (_, peers) =>
  peers?.trips.length >= (peers?.by === "journey" ? MAJORITY : COMPARED_TRIPS) && !peers.isLastResort;

/**
 * For each case, its `peers`: among its journey's trips or, if those give none, among trips of a like length. The list
 * and the report both ask here, and so agree. `inBrief` reads no more than the usual itself needs.
 */
export const searchPeers = async (storage, cases, { inBrief } = {}) => {
  const among = (kind, some) =>
    search(storage, some.filter(canCompare), {
      kind,
      counts: [...(inBrief ? [MAJORITY] : []), NEAR_TRIPS, FAR_TRIPS.peers],
      find: ({ trip, car }, trips) => peersOf(trip, trips, car),
      isEnough: holdsUsual,
    });
  const ofJourney = await among(
    "journey",
    cases.filter(({ trip }) => trip.journeyId),
  );
  // A trip that waits for its report may be in no journey yet, and then is found only by its length.
  const looksOn = (each) => {
    const peers = ofJourney.get(each)?.found;
    return !peers || (each.car.awaitsTrips && !holdsUsual(each, peers));
  };
  const alike = await among("likeLength", cases.filter(looksOn));
  return cases.map((each) => {
    const results = [ofJourney.get(each), alike.get(each)].filter(Boolean);
    return {
      peers: results[0]?.found ?? results[1]?.found ?? null,
      stale: results.flatMap(({ stale }) => stale),
    };
  });
};
