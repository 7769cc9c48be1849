import { degreesEast, distanceM } from "../../../utils/geo.js";
import { reachOf } from "./outline.js";

const POINTS_TRIED = 40;
const MOST_OFF_SHARE = 0.1;
const BESIDE_M = 150;
/** Of the trip's length. With more, a route that is mostly a gap would be beside every way, and make them one. */
const MOST_UNSEEN_SHARE = 0.05;
/** At most this share is passed over at each end, where a late start or another parking place is no other way. */
const MOST_END_SHARE = 0.3;

/** In metres east and north of `origin`. Far from it the scale is off, but alike for both routes. */
const flatten = ({ lat, lon }, origin) => {
  const [northM, eastM] = [distanceM(0, 0, 1, 0), distanceM(origin.lat, 0, origin.lat, 1)];
  return {
    x: lon.map((degrees) => degreesEast(origin.lon, degrees) * eastM),
    y: lat.map((degrees) => (degrees - origin.lat) * northM),
  };
};

/**
 * Between two points the road is unknown. It may turn a right angle, which takes it half their distance from the line.
 * That allows for a tunnel, a coarse log and the few points of a long trip alike.
 */
const isBeside = (east, north, { x, y }, j, mostUnseenM) => {
  const dx = x[j + 1] - x[j];
  const dy = y[j + 1] - y[j];
  const px = east - x[j];
  const py = north - y[j];
  const squared = dx * dx + dy * dy;
  // Most segments are far off, which is quick to tell: (BESIDE_M + 1.5 length)² ≤ 2 BESIDE_M² + 4.5 length².
  if (px * px + py * py > 2 * BESIDE_M * BESIDE_M + 4.5 * squared) return false;
  const at = Math.min(1, Math.max(0, (px * dx + py * dy) / (squared || 1)));
  return Math.hypot(px - at * dx, py - at * dy) <= BESIDE_M + Math.min(Math.sqrt(squared) / 2, mostUnseenM);
};

/** Whether nearly all of `a` lies beside `b`, in the same order. A route's points are evenly spaced along it. */
const follows = (a, b, km) => {
  const endShare = Math.min(MOST_END_SHARE, (reachOf(km).startM - BESIDE_M) / (1000 * km));
  const mostUnseenM = MOST_UNSEEN_SHARE * 1000 * km;
  const segments = b.x.length - 1;
  let [reached, offCount] = [0, 0];
  for (let n = 0; n < POINTS_TRIED; n++) {
    const i = Math.round((a.x.length - 1) * (endShare + ((1 - 2 * endShare) * n) / (POINTS_TRIED - 1)));
    // Further on, a round trip passes the same places on its way back.
    const last = Math.min(segments, reached + 1 + segments / 2);
    let j = reached;
    while (j < last && !isBeside(a.x[i], a.y[i], b, j, mostUnseenM)) j++;
    if (j < last) reached = j;
    else if (++offCount > MOST_OFF_SHARE * POINTS_TRIED) return false;
  }
  return true;
};

/**
 * Whether two trips of a journey about `km` long took one road.
 * @param {import("../../shapes/report.js").Route} first
 * @param {import("../../shapes/report.js").Route} second
 */
export const sameWay = (first, second, km) => {
  const origin = { lat: first.lat[0], lon: first.lon[0] };
  const [a, b] = [first, second].map((route) => flatten(route, origin));
  return follows(a, b, km) && follows(b, a, km);
};
