import { degreesEast, distanceM } from "../../../utils/geo.js";

/**
 * @typedef {{ lat: number, lon: number }} Place
 *
 * @typedef {object} Outline All that a trip's journey is told by.
 * @property {number} km
 * @property {[Place, Place]} ends
 * @property {[Place, Place]} halves The mean position of each half of its length.
 * @property {boolean} isRound It ends so near its start that the ends do not say where it went.
 */

const ROUND_BELOW_SHARE = 0.25;
const NEAR = { share: 0.05, leastM: 400, mostM: 1000 };
/** A recording can begin late on any trip, but on a short one a few streets further is another errand. */
const SHORT = { share: 0.2, leastM: 250 };
/** The halves of a round trip move with every detour. */
const HALVES_FACTOR = 2;

/** How far apart the places of two trips of this length may be, in metres. */
export const reachOf = (km) => {
  const startM = Math.min(NEAR.mostM, Math.max(NEAR.leastM, NEAR.share * 1000 * km));
  const endM = Math.min(startM, Math.max(SHORT.leastM, SHORT.share * 1000 * km));
  return {
    startM,
    endM,
    halfM: Math.min(HALVES_FACTOR * startM, Math.max(endM, HALVES_FACTOR * NEAR.share * 1000 * km)),
  };
};

const between = (a, b) => distanceM(a.lat, a.lon, b.lat, b.lon);

/** mean = Σ (a segment's middle × its length) / Σ length. The segment that holds the halfway point counts for both. */
const halvesOf = ({ lat, lon }) => {
  const lengths = lat.slice(1).map((to, i) => distanceM(lat[i], lon[i], to, lon[i + 1]));
  const halfM = lengths.reduce((total, metres) => total + metres) / 2;
  const halves = [0, 1].map(() => ({ lat: lat[0], lon: lon[0] }));
  const add = (half, i, from, to) => {
    const [weight, at] = [((to - from) * lengths[i]) / halfM, (from + to) / 2];
    half.lat += weight * (lat[i] - lat[0] + at * (lat[i + 1] - lat[i]));
    half.lon += weight * (degreesEast(lon[0], lon[i]) + at * degreesEast(lon[i], lon[i + 1]));
  };
  let leftM = halfM;
  lengths.forEach((metres, i) => {
    if (!metres) return;
    const cut = Math.min(1, Math.max(0, leftM / metres));
    if (cut > 0) add(halves[0], i, 0, cut);
    if (cut < 1) add(halves[1], i, cut, 1);
    leftM -= metres;
  });
  return halves;
};

/**
 * @param {import("../../shapes/report.js").Route} route
 * @returns {Outline}
 */
export const outlineOf = (route, km) => {
  const ends = [0, -1].map((i) => ({ lat: route.lat.at(i), lon: route.lon.at(i) }));
  return { km, ends, halves: halvesOf(route), isRound: between(...ends) < ROUND_BELOW_SHARE * 1000 * km };
};

/** Whether its ends are near enough together to be within reach of those of a round trip twice as long. */
export const mayMatchRound = ({ km, ends }) =>
  between(...ends) < 2 * (ROUND_BELOW_SHARE * 1000 * km + reachOf(km).startM);

/** In metres, for the half that is further from its like. */
export const halvesApartM = (a, b) =>
  Math.max(between(a.halves[0], b.halves[0]), between(a.halves[1], b.halves[1]));

/**
 * How unlike two trips are, as the largest of their differences over what is allowed for it. Up to 1 they are one
 * journey. It is Infinity for the way back, and for a trip over twice as long.
 */
export const apart = (a, b) => {
  const doublings = Math.abs(Math.log2(a.km / b.km));
  if (!(doublings <= 1)) return Infinity;
  const { startM, endM, halfM } = reachOf(Math.min(a.km, b.km));
  const [starts, ends] = [between(a.ends[0], b.ends[0]), between(a.ends[1], b.ends[1])];
  const byEnds = Math.max(doublings, starts / startM, ends / endM);
  if (a.isRound || b.isRound) return Math.max(byEnds, halvesApartM(a, b) / halfM);
  const isWayBack = between(a.ends[0], b.ends[1]) + between(a.ends[1], b.ends[0]) < starts + ends;
  return isWayBack ? Infinity : byEnds;
};
