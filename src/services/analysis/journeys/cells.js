import { cross } from "d3-array";
import { distanceM, movedBy } from "../../../utils/geo.js";
import { mayMatchRound, reachOf } from "./outline.js";

// A trip is filed under the two squares of a grid that hold its ends or, for a round trip, its halves. A square is over
// twice as wide as the furthest reach, so the corners of a reach touch every square that it covers.

const FURTHEST = reachOf(Infinity);
const GRIDS = { ends: 3 * FURTHEST.startM, halves: 3 * FURTHEST.halfM };
const METRES_A_DEGREE = distanceM(0, 0, 1, 0);
const CORNERS = cross([-1, 1], [-1, 1]);

/** Each row has a whole number of squares, so the date line is an edge like any other. */
const squareOf = ({ lat, lon }, sizeM) => {
  const height = sizeM / METRES_A_DEGREE;
  const row = Math.floor(lat / height);
  const poleward = (Math.abs(row) + 2) * height;
  const columns = Math.max(1, Math.floor((360 * distanceM(poleward, 0, poleward, 1)) / sizeM));
  return `${row},${Math.floor((((lon + 540) % 360) / 360) * columns)}`;
};

const squaresNear = (place, reachM, sizeM) =>
  new Set(CORNERS.map(([north, east]) => squareOf(movedBy(place, north * reachM, east * reachM), sizeM)));

const cellsOf = (outline, by, reachesM) =>
  cross(
    ...outline[by].map((place, i) => squaresNear(place, reachesM[i], GRIDS[by])),
    (first, second) => `${by} ${first} ${second}`,
  );

/** @param {import("./outline.js").Outline} outline */
export const cellOf = (outline) => cellsOf(outline, outline.isRound ? "halves" : "ends", [0, 0])[0];

/** The cells of all trips that can be the same journey as this one. */
export const cellsNear = (outline) => {
  const { startM, endM, halfM } = reachOf(outline.km);
  const byEnds = cellsOf(outline, "ends", [startM, endM]);
  return mayMatchRound(outline) ? [...byEnds, ...cellsOf(outline, "halves", [halfM, halfM])] : byEnds;
};
