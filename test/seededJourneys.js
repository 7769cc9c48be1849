// Diaries of one journey whose every difference is known. Their trips are a few simulated ones, scaled, so thousands
// of diaries take seconds.
import { group, mean, range, sort } from "d3-array";
import { randomLcg, randomNormal } from "d3-random";
import { SIMULATED_CAR } from "../src/constants/vehicles.js";
import { analyseTrip } from "../src/services/analysis/analyseTrip.js";
import { explainJourney, usualOf } from "../src/services/analysis/choices/explainJourney.js";
import { READ } from "../src/services/analysis/choices/limits.js";
import { yearOf } from "../src/services/analysis/year/yearOf.js";
import { learnCar } from "../src/services/car/learnCar.js";
import { toColumns } from "../src/services/shapes/channels.js";
import { samplesFromDrive } from "../src/services/simulation/driveSamples.js";
import { simulateCommute } from "../src/services/simulation/simulateCommute.js";
import { scaled } from "../src/utils/matrix.js";
import { roadThrough } from "./diaries.js";

const MONDAY_MS = Date.UTC(2026, 0, 5);
const VEHICLE = { fuelType: "petrol", ...SIMULATED_CAR, pricePerL: 2 };
// prettier-ignore
const ROAD = roadThrough([[0, 0], [2, 0], [12, 0, 95], [14, 0]]);
// prettier-ignore
const TOWN = roadThrough(range(15).map((km) => [km, 0, 40]));
const DRIVES = { calm: {}, town: { road: TOWN }, hurried: { isHurried: true }, cold: { startCoolantC: 0 } };

const analyse = (options, phone) => {
  const rows = simulateCommute({ road: ROAD, seed: 1, startCoolantC: 85, ...options });
  return analyseTrip({ samples: toColumns(samplesFromDrive(rows, { phone })), vehicle: VEHICLE });
};

/** The sums of a drive that took `factor` times the fuel, of which the share `recorded` was recorded. */
const scaledSums = (sums, factor, recorded) => {
  const { km, measured, driven, unmeasured } = sums;
  return {
    ...sums,
    km: km * recorded,
    measured: measured && {
      ...measured,
      km: measured.km * recorded,
      fuelL: measured.fuelL * factor * recorded,
      lPer100: measured.lPer100 * factor,
    },
    driven: scaled(driven, factor * recorded),
    unmeasured: unmeasured && scaled(unmeasured, factor * recorded),
  };
};

/** The day of the nth drive of one who drives on weekdays. */
export const weekday = (n) => n + 2 * Math.floor(n / 5);

/**
 * Gives `explain(days, car)`, a car that is `known` and one known by its class. Each of the `days` is a trip:
 * `{ day, hour, way, factor, drive, phone, recorded }`, or any field of a stored one.
 */
export const createDiaries = async () => {
  const analyses = {};
  for (const [name, options] of Object.entries(DRIVES))
    analyses[name] = [await analyse(options, false), await analyse(options, true)];
  const known = learnCar({ vehicle: VEHICLE, lessons: analyses.cold[0].lessons });

  const tripOf = (
    { day, hour = 8, way = "a", factor = 1, drive = "calm", phone, recorded = 1, ...stored },
    n,
  ) => {
    const { sums, figures } = analyses[drive][phone ? 1 : 0];
    return {
      id: `trip-${n}`,
      startedAt: MONDAY_MS + (24 * day + hour) * 3_600_000,
      utcOffsetMin: 0,
      journeyId: "journey",
      wayId: way,
      distanceKm: figures.distanceKm * recorded,
      durationS: figures.durationS * recorded,
      sums: scaledSums(sums, factor, recorded),
      ...stored,
    };
  };
  const explain = (days, car = known) => {
    const trips = sort(days.map(tripOf), ({ startedAt }) => -startedAt);
    const latest = trips.slice(0, READ.latestTrips);
    const ways = sort(
      group(trips, ({ wayId }) => wayId),
      ([, own]) => own.at(-1).startedAt,
    ).map(([id, own]) => ({
      id,
      route: null,
      older: own.slice(0, READ.tripsOfWay).filter((trip) => !latest.includes(trip)),
    }));
    const recent = trips.toReversed();
    return {
      journey: { id: "journey", name: null },
      ...explainJourney({ latest, usual: usualOf(latest, car), ways, year: yearOf({ ...car, recent }), car }),
    };
  };
  return { explain, known, ofItsClass: learnCar({ vehicle: VEHICLE }) };
};

/** One day in ten has a jam, which adds four times the scatter on average, as on the real laps of a town. */
const JAMS = { share: 0.1, times: 4 };

const chanceOf = ({ seed, scatter, hasJams }) => {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const jam = () => (hasJams && random() < JAMS.share ? -JAMS.times * scatter * Math.log(1 - random()) : 0);
  return {
    random,
    normal,
    pick: (values) => values[Math.floor(random() * values.length)],
    luck: (share = 1) => Math.exp(share * scatter * normal()) + share * jam(),
  };
};

/** `count` weekdays that leave at about 8, with what `dayOf(n, chance)` says of each. Its `factor` is before luck. */
const seededDays = ({ count, dayOf }, chance) =>
  range(count).map((n) => {
    const { hour = 8, factor = 1, ...day } = dayOf(n, chance);
    // The phone's estimates miss the wind and the load, and so scatter less than the truth.
    const luck = chance.luck(day.phone ? 0.7 : 1);
    return { day: weekday(n), hour: hour + chance.normal() / 10, factor: factor * luck, ...day };
  });

/** The share of so many `diaries` of one `kind` whose page is as `holds` says. */
export const rateOf = (explain, kind, holds, { diaries, ...luck }) => {
  const chance = chanceOf(luck);
  return mean(range(diaries), () => Number(holds(explain(seededDays(kind, chance)), kind)));
};

const inTurn = (n) => (n % 2 ? "b" : "a");

/** No way is better than another in any of these, and no hour unless `hourMatters`. */
export const NO_DIFFERENCE = {
  "two ways, six trips each": { count: 12, dayOf: (n) => ({ way: inTurn(n) }) },
  "two ways, three trips each": { count: 6, dayOf: (n) => ({ way: inTurn(n) }) },
  "a way tried three times in 18": { count: 18, dayOf: (n) => ({ way: n % 6 === 5 ? "b" : "a" }) },
  "the same, and it scatters twice as much": {
    count: 18,
    dayOf: (n, { luck }) => (n % 6 === 5 ? { way: "b", factor: 1 + 1.2 * (luck() - luck()) } : {}),
  },
  "two hours": { count: 20, dayOf: (n) => ({ hour: n % 2 ? 7 : 8 }) },
  "three ways at three hours": {
    count: 40,
    dayOf: (n, { pick }) => ({ way: pick(["a", "b", "c"]), hour: pick([7, 8, 9]) }),
  },
  "two ways at any hour of any day": {
    count: 30,
    dayOf: (n, { pick, random }) => ({ day: n, way: pick(["a", "b"]), hour: 7 + 12 * random() }),
  },
  "a way mostly taken in the rush hour": {
    count: 20,
    hourMatters: true,
    dayOf: (n, { random }) => {
      const isRush = random() < (n % 2 ? 0.9 : 0.1);
      return { way: inTurn(n), hour: isRush ? 8 : 6.5, factor: isRush ? 1.2 : 1 };
    },
  },
  "one way in summer and one in winter": {
    count: 32,
    dayOf: (n) => (n < 12 ? { way: "a", factor: 1.1, drive: "cold" } : { way: "b", day: 168 + weekday(n) }),
  },
  "a way mostly taken from cold": {
    count: 12,
    dayOf: (n, { random }) => ({ way: inTurn(n), drive: random() < (n % 2 ? 0.9 : 0.1) ? "cold" : "calm" }),
  },
  "a later hour at weekends, on empty roads": {
    count: 24,
    dayOf: (n) => (n % 7 > 4 ? { day: n, hour: 10, factor: 0.88 } : { day: n }),
  },
  "hurried days": {
    count: 12,
    dayOf: (n, { random }) => ({ way: inTurn(n), drive: random() < 0.15 ? "hurried" : "calm" }),
  },
  "recordings begun late": {
    count: 12,
    dayOf: (n, { random }) => ({ way: inTurn(n), recorded: random() < 0.3 ? 0.92 : 1 }),
  },
  "a way mostly recorded by the phone alone": {
    count: 20,
    dayOf: (n, { random }) => {
      const phone = random() < (n % 4 ? 0.9 : 0.1);
      return { way: n % 4 ? "a" : "b", phone, factor: phone ? 0.88 : 1 };
    },
  },
};

const dearerB = (n, more) => ({ way: inTurn(n), factor: n % 2 ? 1.1 : 1, ...more });

/** Way "b" takes a tenth more, and each way has six trips. */
export const A_TENTH_MORE = {
  "in turn": { count: 12, dayOf: (n) => dearerB(n) },
  "six of one, then six of the other": { count: 12, dayOf: (n) => ({ ...dearerB(n < 6 ? 0 : 1) }) },
  "at two hours": { count: 12, dayOf: (n, { pick }) => dearerB(n, { hour: pick([7, 8]) }) },
  "by the phone alone": { count: 12, dayOf: (n) => dearerB(n, { phone: true }) },
};

/** The way or hour that a page calls better, if any. */
const claimOf = ({ choice }) =>
  ["change", "settled"].includes(choice.kind) && choice.about !== "pace" ? choice.about : null;

export const isFalseClaim = (page, { hourMatters }) =>
  claimOf(page) === "way" || (claimOf(page) === "hour" && !hourMatters);

export const findsWayA = (page) =>
  claimOf(page) === "way" && page.ways.find(({ id }) => id === "a").letter === page.choice.better.letter;
