// Simulated trips between places that are known, for all that rests on journeys.
import { pairs, range } from "d3-array";
import { toColumns } from "../src/services/shapes/channels.js";
import { STEP_M, roadOf } from "../src/services/simulation/commuteRoad.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateCommute } from "../src/services/simulation/simulateCommute.js";
import { takeIn } from "../src/services/trips/takeIn.js";
import { movedBy } from "../src/utils/geo.js";

const ORIGIN = { lat: 51.2, lon: 7.3 };
const MONDAY_MS = Date.UTC(2026, 0, 5);
const HOUR_MS = 3_600_000;

/** Each corner is `[km east, km north, the km/h of the stretch that leads to it]`, and has a traffic light. */
export const roadThrough = (corners, origin = ORIGIN) =>
  roadOf(
    pairs(corners).flatMap(([[fromEast, fromNorth], [toEast, toNorth, limitKmh = 50]], leg) => {
      const steps = Math.round((1000 * Math.hypot(toEast - fromEast, toNorth - fromNorth)) / STEP_M);
      return range(steps).map((step) => {
        const metres = (from, to) => 1000 * (from + ((to - from) * step) / steps);
        const place = movedBy(origin, metres(fromNorth, toNorth), metres(fromEast, toEast));
        return { ...place, heightM: 200, limitKmh, hasLight: leg > 0 && step === 0 };
      });
    }),
  );

// prettier-ignore
export const ROADS = {
  toWork: roadThrough([[0, 0], [1, 0], [5, 1, 100], [6, 1]]),
  toWorkByNorth: roadThrough([[0, 0], [1, 0], [3, 3, 100], [5, 1, 100], [6, 1]]),
  home: roadThrough([[6, 1], [5, 1], [1, 0, 100], [0, 0]]),
  errand: roadThrough([[0, 0], [-1, 0, 40], [-1, 1.5, 40]]),
};

/**
 * Stores a drive along a `road` with its report, unannounced, and gives its id. `alter` changes its rows, and the other
 * options are `simulateCommute`'s.
 */
export const addDrive = (
  storage,
  vehicle,
  road,
  { day, hour = 8, phone, alter = (rows) => rows, ...options },
) => {
  const rows = alter(simulateCommute({ road, seed: 24 * day + hour, startCoolantC: 85, ...options }));
  return takeIn(storage, {
    vehicle,
    originMs: MONDAY_MS + (24 * day + hour) * HOUR_MS,
    utcOffsetMin: 0,
    title: "Morning drive",
    samples: toColumns(samplesFromDrive(rows, { phone })),
  });
};
