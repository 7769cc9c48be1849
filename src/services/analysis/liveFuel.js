import { toColumns } from "../shapes/channels.js";
import { readChannels } from "./cleaning/engine.js";
import { judgeMixture } from "./cleaning/mixture.js";
import { judgeSources } from "./cleaning/sources.js";
import { isFlat } from "./cleaning/stuck.js";
import { measureWork } from "./cleaning/work.js";
import { FUEL_SOURCES, rateFrom } from "./fuelRate.js";
import { MAX_BRIDGE_S } from "./motion.js";
import { hasReadings, unknowns } from "./series.js";

/** The sources are judged on this much of the latest driving, so the cost does not grow with the trip. */
const WINDOW_S = 240;
const JUDGE_EVERY_S = 15;

const isCurrent = (values) => hasReadings(values.slice(-MAX_BRIDGE_S - 1));

const judge = (rows, vehicle) => {
  const engine = readChannels(toColumns(rows), vehicle);
  const speedKmh = engine.wheelSpeedKmh;
  const work = measureWork({ speedKmh, gradePct: unknowns(speedKmh.length) }, engine.rpm, vehicle);
  const mixture = judgeMixture(engine, work, vehicle);
  return {
    mixture,
    usesRpm: hasReadings(engine.rpm) || !speedKmh.some((kmh) => kmh > 0),
    verdicts: judgeSources(engine, work, mixture, vehicle),
  };
};

/** The fuel rate of the moment, from the sources that the report's own judgement believes so far. */
export const createLiveFuel = () => {
  let rows = [];
  let judged = null;
  let looksDiesel = false;
  /** The reading at which each source was found stuck. A long cruise cannot show that it still is. */
  const stuckAt = new Map();

  const review = (vehicle) => {
    const { mixture, usesRpm, verdicts } = judge(rows, vehicle);
    looksDiesel ||= mixture.looksDiesel;
    for (const { source, why, rates } of verdicts) {
      const latest = rows.filter((row) => row[source.channel] != null).pop()[source.channel];
      if (why === "stuck" && !(rates && isCurrent(rates))) stuckAt.set(source, latest);
      else if (!isFlat(latest, stuckAt.get(source), source)) stuckAt.delete(source);
    }
    return {
      t: rows[rows.length - 1].t,
      fuelType: vehicle.fuelType,
      burner: mixture.burner,
      usesRpm,
      usesLambda: hasReadings(mixture.lambda),
      rejected: verdicts.filter(({ why, rates }) => why && !rates).map(({ source }) => source),
    };
  };

  const isBelieved = (source, values) =>
    values[source.channel] != null &&
    !judged.rejected.includes(source) &&
    !isFlat(values[source.channel], stuckAt.get(source), source);

  return {
    /** One second's engine readings. The phone's speed stands in for the wheels'. */
    add: (t, reading, speedKmh) => {
      const last = rows[rows.length - 1];
      if (last && Math.abs(t - last.t) > WINDOW_S) [rows, judged] = [[], null];
      else if (t <= last?.t) return;
      rows.push({ wheelSpeedKmh: speedKmh, ...reading, t });
      while (t - rows[0].t > WINDOW_S) rows.shift();
    },

    /** L/h from the newest `values` of each channel, or null. */
    rateLh: (values, saved) => {
      if (!rows.length) return null;
      const vehicle = looksDiesel ? { ...saved, fuelType: "diesel" } : saved;
      const ageS = rows[rows.length - 1].t - judged?.t;
      // The first seconds bring each of the slower values, so they are all judged.
      const isFresh = ageS < (rows.length > JUDGE_EVERY_S ? JUDGE_EVERY_S : 1);
      if (!isFresh || judged.fuelType !== vehicle.fuelType) judged = review(vehicle);
      const moment = {
        ...values,
        speedKmh: values.wheelSpeedKmh,
        rpm: judged.usesRpm ? values.rpm : null,
        lambda: judged.usesLambda ? values.lambda : null,
      };
      for (const source of FUEL_SOURCES) {
        const lh = isBelieved(source, values) ? rateFrom(source, moment, judged.burner) : null;
        if (lh !== null) return lh;
      }
      return null;
    },
  };
};
