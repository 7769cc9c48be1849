import { distanceM } from "../../../utils/geo.js";

const apartM = (a, i, b, j) => distanceM(a.lat.at(i), a.lon.at(i), b.lat.at(j), b.lon.at(j));

export const sameEnds = (a, b) => {
  const nearM = Math.min(1000, Math.max(400, 50 * a.km));
  return Math.abs(Math.log2(a.km / b.km)) <= 1 && [0, -1].every((end) => apartM(a, end, b, end) <= nearM);
};

const follows = (a, b) =>
  a.lat.filter((_, i) => b.lat.some((__, j) => apartM(a, i, b, j) < 250)).length >= 0.85 * a.lat.length;

export const sameWay = (a, b) => follows(a, b) && follows(b, a);
