// Trips that are only a route, for tests and benchmarks that need many.
import { pairs, range, sum } from "d3-array";
import { toColumns } from "../src/services/shapes/channels.js";
import { packSamples } from "../src/services/storage/packing/packSamples.js";
import { degreesEast, movedBy } from "../src/utils/geo.js";
import { madeAnalysis } from "./madeAnalysis.js";

const ORIGIN = { lat: 51.2, lon: 7.3 };
const POINTS = 200;
const DAY_MS = 86_400_000;
const FIRST_MS = Date.UTC(2020, 0, 1, 8);

/** `{ route, km }` as the analysis would draw a drive through `corners`, each `[km east, km north]` of `origin`. */
export const routeThrough = (corners, origin = ORIGIN) => {
  const legs = pairs(corners, (from, to) => ({ from, to, km: Math.hypot(to[0] - from[0], to[1] - from[1]) }));
  const km = sum(legs, (leg) => leg.km);
  const places = range(POINTS).map((n) => {
    let [leftKm, i] = [(km * n) / (POINTS - 1), 0];
    while (i < legs.length - 1 && leftKm > legs[i].km) leftKm -= legs[i++].km;
    const { from, to } = legs[i];
    const metres = (axis) => 1000 * (from[axis] + ((to[axis] - from[axis]) * leftKm) / legs[i].km);
    return movedBy(origin, metres(1), metres(0));
  });
  const rounded = (degrees) => Number(degrees.toFixed(5));
  const [lat, lon] = [
    places.map((at) => rounded(at.lat)),
    places.map((at) => rounded(degreesEast(0, at.lon))),
  ];
  return { route: { lat, lon }, km };
};

/** At 60 km/h. */
export const analysisAlong = ({ route, km }) =>
  madeAnalysis({ route, figures: { distanceKm: km, durationS: Math.round(60 * km) } });

const packed = packSamples(
  toColumns(range(3).map((t) => ({ t, fixOffsetS: 0, lat: 1, lon: 1, gpsSpeedKmh: 0 }))),
);

/** Stores what `routeThrough` gave as a trip, unannounced, and gives its id. Its recording is of another place. */
export const addRoute = (storage, vehicle, drawn, day = 0, facts = {}) =>
  storage.reports.add({
    facts: { vehicle, originMs: FIRST_MS + day * DAY_MS, title: "Morning drive", endedBy: "stop", ...facts },
    faultCodes: [],
    packed,
    analysis: analysisAlong(drawn),
  });
