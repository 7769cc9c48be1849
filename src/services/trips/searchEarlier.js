// Which earlier trips are read for a trip. Each `case` is `{ trip, car }`, and each search gives `{ trips, stale }`.
import { COMPARED_TRIPS, appraisalOf, comparableAmong, peersOf } from "../analysis/findUsual.js";
import { isComparable } from "../analysis/standing.js";

/** So many trips of a kind mostly hold five that compare. Where they don't, its search goes `far`. */
const NEAR_TRIPS = 12;

const holdsUsual = ({ trip, car }, trips) => {
  const peers = peersOf(trip, trips, car);
  return peers?.trips.length >= COMPARED_TRIPS && !peers.isLastResort;
};
const holdsComparable = ({ trip, car }, trips) => comparableAmong(trip, trips, car).length >= COMPARED_TRIPS;

const JUST_BEFORE = { kind: "any", far: 100, isEnough: holdsComparable };
const OF_JOURNEY = { kind: "journey", far: 40, isEnough: holdsUsual };
const OF_LIKE_LENGTH = { kind: "likeLength", far: 40, isEnough: holdsUsual };

const isCurrent = ({ sums }) => sums;
const canCompare = ({ trip, car }) => isComparable(appraisalOf(trip, car));

/**
 * For each case, the current `trips` of a kind, so that versions never mix. The near ones that are `stale` are to be
 * waited for, and the far ones are too many for that.
 */
const search = async (storage, cases, { kind, far, isEnough }) => {
  const read = async (some, count) => {
    const trips = some.map(({ trip }) => trip);
    const lists = trips.length ? await storage.trips.earlier(trips, count, kind) : [];
    return new Map(some.map((each, index) => [each, lists[index]]));
  };
  const near = await read(cases, NEAR_TRIPS);
  const isShort = (each) =>
    near.get(each).length === NEAR_TRIPS &&
    canCompare(each) &&
    !isEnough(each, near.get(each).filter(isCurrent));
  const further = await read(cases.filter(isShort), far);
  return new Map(
    [...near].map(([each, trips]) => [
      each,
      {
        trips: (further.get(each) ?? trips).filter(isCurrent),
        stale: trips.filter((trip) => !isCurrent(trip)),
      },
    ]),
  );
};

/** The trips just before one, for the comparison bar and for a rest that lasts. */
export const searchJustBefore = async (storage, each) =>
  (await search(storage, [each], JUST_BEFORE)).get(each);

/**
 * For each case, the candidates for its usual: its journey's trips or, if those give none, trips of a like length. The
 * list and the report both ask here, and so agree.
 */
export const searchCandidates = async (storage, cases) => {
  const comparable = cases.filter(canCompare);
  const ofJourney = await search(
    storage,
    comparable.filter(({ trip }) => trip.journeyId),
    OF_JOURNEY,
  );
  const needsMore = (each) => {
    const found = ofJourney.get(each);
    return !found || !peersOf(each.trip, found.trips, each.car);
  };
  const alike = await search(storage, comparable.filter(needsMore), OF_LIKE_LENGTH);
  return cases.map((each) => {
    const found = [ofJourney.get(each), alike.get(each)].filter(Boolean);
    return { trips: found.at(-1)?.trips ?? [], stale: found.flatMap(({ stale }) => stale) };
  });
};
