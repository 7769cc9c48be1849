import { isDeepStrictEqual } from "node:util";
import { pick } from "../../src/services/storage/sql.js";
import { TRIP_FIGURES } from "../../src/services/storage/tripRows.js";
import { createRecorderRig } from "../lib/recorderRig.js";
import { PROMPT, killedDelivery, lateDelivery } from "./deliveries.js";
import { inspect, tornWrites } from "./inspect.js";
import { playScenario } from "./playScenario.js";
import { createDice, createScenario } from "./scenario.js";

const reportOf = async (storage, tripId) => {
  const { trip, ...parts } = (await storage.reports.get(tripId)) ?? {};
  return trip && { ...pick(trip, [...TRIP_FIGURES, "startedAt", "endedAt"]), ...parts };
};

const record = async (scenario, delivery, onBoot) => {
  const rig = await createRecorderRig({ adapter: scenario.adapter, onBoot });
  try {
    const owed = await playScenario(rig, scenario, delivery, (tripId) => tornWrites(rig.storage, tripId));
    return {
      faults: [...owed.faults, ...(await inspect(rig, scenario, owed, rig.kills > 0))],
      report: await reportOf(rig.storage, owed.tripId),
      counts: { kills: rig.kills, fixes: owed.fixes.size, readings: owed.readings.size },
    };
  } finally {
    await rig.dispose();
  }
};

/**
 * Records one seeded drive three times: promptly, late, and late with kills. Resolves to its `faults`, and each
 * run's `counts`. `breakage` is one of BREAKAGES.
 */
export const tortureTrip = async (seed, breakage) => {
  const scenario = createScenario(seed);
  const runs = {
    prompt: await record(scenario, PROMPT, breakage),
    late: await record(scenario, lateDelivery(createDice(seed + 1e6)), breakage),
    killed: await record(scenario, killedDelivery(createDice(seed + 2e6)), breakage),
  };
  const faults = Object.entries(runs).flatMap(([name, run]) =>
    run.faults.map((fault) => `${name}: ${fault}`),
  );
  if (!isDeepStrictEqual(runs.late.report, runs.prompt.report)) faults.push("late: the report differs");
  return { faults, counts: Object.values(runs).map(({ counts }) => counts) };
};
