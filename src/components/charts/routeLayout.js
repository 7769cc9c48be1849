import { extent, greatest, min, range } from "d3-array";
import { scaleLinear } from "d3-scale";
import { degreesEast, distanceM } from "../../utils/geo.js";

/** A route that barely moves is not magnified past this. */
const MIN_SPAN_KM = 0.2;

/**
 * Fits a route into a box, north up and at one scale both ways.
 * Gives `place(lat, lon)` as `[x, y]`, and the `pointsPerKm` of that scale.
 */
export const fitRoute = ({ lat, lon }, { width, height, padding }) => {
  const kmPerDegree = {
    north: distanceM(0, 0, 1, 0) / 1000,
    east: distanceM(lat[0], 0, lat[0], 1) / 1000,
  };
  const eastKm = (value) => degreesEast(lon[0], value) * kmPerDegree.east;
  const northKm = (value) => (value - lat[0]) * kmPerDegree.north;
  const [west, east] = extent(lon, eastKm);
  const [south, north] = extent(lat, northKm);
  const pointsPerKm = Math.min(
    (width - 2 * padding) / Math.max(MIN_SPAN_KM, east - west),
    (height - 2 * padding) / Math.max(MIN_SPAN_KM, north - south),
  );
  const place = (pointLat, pointLon) => [
    width / 2 + (eastKm(pointLon) - (west + east) / 2) * pointsPerKm,
    height / 2 - (northKm(pointLat) - (south + north) / 2) * pointsPerKm,
  ];
  return { place, pointsPerKm };
};

/** Pins of one kind that would overlap become one, which counts them all. */
export const mergePins = (pins, place, apart) => {
  const merged = [];
  for (const { kind, lat, lon, count } of pins) {
    const [x, y] = place(lat, lon);
    const near = merged.find((pin) => pin.kind === kind && Math.hypot(pin.x - x, pin.y - y) < apart);
    if (near) near.count += count;
    else merged.push({ kind, x, y, count });
  }
  return merged;
};

const HEAD_DIRECTIONS = range(12).map((hour) => [
  Math.sin((hour * Math.PI) / 6),
  -Math.cos((hour * Math.PI) / 6),
]);

/**
 * Gives each mark a `headX` and `headY`, `reach` away in the direction that is clearest of the route's
 * `points` and of the heads before it. A head keeps other heads its `radius` further off.
 */
export const placeHeads = (marks, points, reach) => {
  const taken = points.map(([x, y]) => ({ x, y, radius: 0 }));
  return marks.map((mark) => {
    const near = taken.filter(({ x, y }) => Math.abs(x - mark.x) + Math.abs(y - mark.y) < 4 * reach);
    const head = greatest(
      HEAD_DIRECTIONS.map(([dx, dy]) => ({ x: mark.x + dx * reach, y: mark.y + dy * reach })),
      ({ x, y }) => min(near, (other) => Math.hypot(other.x - x, other.y - y) - other.radius) ?? reach,
    );
    taken.push({ ...head, radius: mark.radius });
    return { ...mark, headX: head.x, headY: head.y };
  });
};

/** A round distance for a scale bar, a fraction of `span`. */
export const roundDistance = (span) => scaleLinear().domain([0, span]).ticks(5)[1];
