import { extent } from "d3-array";
import { distanceM } from "../../utils/geo.js";
import { commonest } from "./chartData.js";
import { metresBetween } from "./cleaning/fixes.js";
import { MAX_BRIDGE_S } from "./motion.js";
import { roundTo } from "./series.js";

const ROUTE_POINTS = 200;
const MAX_GAPS_DRAWN = 25;
const MAX_PINS_OF_A_KIND = 20;
/** Pins closer than this share of the route's size would overlap on a phone. */
const PIN_SPACING = { share: 0.04, minM: 40 };
/** About a metre. */
const DEGREE_SCALE = 1e5;

const place = ({ lat, lon }) => ({ lat: roundTo(lat, DEGREE_SCALE), lon: roundTo(lon, DEGREE_SCALE) });

/** Merges each event into an earlier pin nearby, widening "nearby" until the pins are few enough. */
const mergePins = (kind, positions, spacingM) => {
  const pins = [];
  for (const position of positions) {
    const near = pins.find((pin) => metresBetween(pin, position) < spacingM);
    if (near) near.count++;
    else if (pins.length === MAX_PINS_OF_A_KIND) return mergePins(kind, positions, spacingM * 2);
    else pins.push({ kind, ...place(position), count: 1 });
  }
  return pins;
};

/** Positions evenly spaced along the road, and those on both sides of the longest holes in the track. */
const pickPoints = (positions, from, alongM) => {
  const along = (position) => alongM[position.t - from];
  const holes = [];
  for (let i = 1; i < positions.length; i++) {
    const seconds = positions[i].t - positions[i - 1].t;
    if (seconds > MAX_BRIDGE_S + 1) holes.push({ i, seconds });
  }
  holes.sort((a, b) => b.seconds - a.seconds);
  const edges = new Set(holes.slice(0, MAX_GAPS_DRAWN).flatMap(({ i }) => [i - 1, i]));
  edges.add(0).add(positions.length - 1);

  const spacingM = Math.max(1, along(positions[positions.length - 1]) - along(positions[0])) / ROUTE_POINTS;
  let nextM = 0;
  return positions.filter((position, i) => {
    if (along(position) < nextM && !edges.has(i)) return false;
    nextM = along(position) + spacingM;
    return true;
  });
};

/**
 * The line to draw and its pins, or null without positions. Point i was passed `t[i]` seconds into the trip,
 * and `part[i]` is how the road from there on was driven.
 */
export const buildRoute = ({ positions, positionAt }, from, alongM, { perSecond: { part }, events }) => {
  const inTrip = positions.filter(({ t }) => t >= from && t < from + part.length);
  const points = inTrip.length < 2 ? [] : pickPoints(inTrip, from, alongM);
  if (points.length < 2) return null;

  const [lat, lon] = ["lat", "lon"].map((axis) => points.map((point) => roundTo(point[axis], DEGREE_SCALE)));
  const [[south, north], [west, east]] = [extent(lat), extent(lon)];
  const spacingM = Math.max(PIN_SPACING.minM, PIN_SPACING.share * distanceM(south, west, north, east));
  const located = (seconds) =>
    seconds
      .filter((t) => Math.abs(positionAt[from + t].t - from - t) <= MAX_BRIDGE_S)
      .map((t) => positionAt[from + t]);
  // A stretch of road takes the colour of how it was driven, not of the wait at its end.
  const drivenPart = (a, b) => {
    const driven = [];
    for (let t = a; t < b; t++) if (part[t] === "gap" || alongM[t] > alongM[t - 1]) driven.push(part[t]);
    return driven.length ? commonest(driven, 0, driven.length) : part[a];
  };
  return {
    lat,
    lon,
    t: points.map(({ t }) => t - from),
    part: points.map((point, i) => drivenPart(point.t - from, (points[i + 1] ?? point).t - from)),
    pins: [
      ...mergePins("stop", located(events.stops), spacingM),
      ...mergePins("harsh", located(events.harsh.map(({ t }) => t)), spacingM),
    ],
  };
};
