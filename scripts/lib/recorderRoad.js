import { movedBy } from "../../src/utils/geo.js";
import { createRecorderRig } from "./recorderRig.js";

const HOME = { lat: 48, lon: 9 };
const RAMP_S = 12;

/**
 * A recorder rig with a car on a road that runs due north. Each second can be shaped by options:
 * `fix` is false for no reception or a function that edits the fix, `hold` keeps fixes back until
 * `deliver()`, and `engine` is what the car answers (false for nothing).
 */
export const createRoad = async (options) => {
  const rig = await createRecorderRig(options);
  const held = [];
  let [corner, metres, lastKmh] = [null, 0, 0];
  const place = () => (corner ? movedBy(corner, 0, metres) : movedBy(HOME, metres, 0));

  const second = async (kmh, { fix = (own) => own, hold, engine = {} } = {}) => {
    metres += (lastKmh + kmh) / 7.2;
    lastKmh = kmh;
    await rig.clock.advanceBy(1000);
    const atMs = rig.systemMs();
    if (engine)
      rig.adapter()?.onReading({ atMs, wheelSpeedKmh: Math.round(kmh), rpm: 1500, fuelRateLh: 3, ...engine });
    if (fix && rig.isLocationOn) held.push(fix({ atMs, ...place(), altM: 300, speedKmh: kmh, accuracyM: 5 }));
    await (held.length && !hold ? road.deliver() : rig.settle());
  };

  const road = Object.assign(rig, {
    /** From here on the way leads due east. */
    turn: () => ([corner, metres] = [place(), 0]),
    takeHeld: () => held.splice(0),
    deliver: (fixes = road.takeHeld()) => rig.call("addFixes", fixes),
    keep: async (kmh, seconds, shape) => {
      for (let i = 0; i < seconds; i++) await second(kmh, shape);
    },
    reach: async (kmh, shape) => {
      const fromKmh = lastKmh;
      for (let i = 1; i <= RAMP_S; i++) await second(fromKmh + ((kmh - fromKmh) * i) / RAMP_S, shape);
    },
    /** Pulls away, holds 50 km/h and stops: 2.25 km in 174 s, the last two of them below driving pace. */
    leg: async (shape) => {
      await road.reach(50, shape);
      await road.keep(50, 150, shape);
      await road.reach(0, shape);
    },
    /** Time in which the app hears nothing, and the car keeps this speed. */
    silence: (seconds, kmh = 0) => {
      metres += (kmh / 3.6) * seconds;
      lastKmh = kmh;
      return rig.clock.advanceBy(seconds * 1000).then(rig.settle);
    },
    state: () => rig.status().state,
    trips: () => rig.storage.trips.page(),
    notices: async () => (await rig.storage.recording.takeNotices()).map(({ kind }) => kind),
  });
  return road;
};

/** For a test file: `begin(options)` gives a road with a trip under way, and every road is cleared away. */
export const roadsForTests = (afterEach) => {
  const roads = [];
  afterEach(() => Promise.all(roads.splice(0).map((road) => road.dispose())));
  const open = async (options) => {
    roads.push(await createRoad(options));
    return roads.at(-1);
  };
  const begin = async ({ autoEndMin = 5, frozen = false, ...options } = {}) => {
    const road = await open(options);
    road.clock.freezeTimers(frozen);
    road.tripId = (await road.start({ autoEndMin })).tripId;
    road.trip = () => road.storage.trips.get(road.tripId);
    road.samples = () => road.storage.samples.read(road.tripId);
    return road;
  };
  return { open, begin };
};
