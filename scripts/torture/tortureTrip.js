import { isDeepStrictEqual } from "node:util";
import { fixFromRow } from "../../src/services/simulation/playDrive.js";
import { pick } from "../../src/services/storage/sql.js";
import { TRIP_FIGURES } from "../../src/services/storage/tripRows.js";
import { RIG_START_MS, createRecorderRig } from "../lib/recorderRig.js";
import { createDice, createScenario, engineOf } from "./scenario.js";

/** So much driving is well over both limits for discarding. */
const SURELY_KEPT = { kmh: 20, seconds: 65 };
const PROMPT = { delayMs: () => 0, trouble: async () => {} };

/** Fixes come in bunches, minutes late, twice or out of order, while timers freeze and the driver opens the app. */
const lateDelivery = ({ chance, between }) => {
  const isShuffled = chance(0.3);
  let holdUntilMs = 0;
  return {
    delayMs: (nowMs) => {
      if (nowMs > holdUntilMs && chance(0.05))
        holdUntilMs = nowMs + 1000 * between(2, chance(0.3) ? 280 : 20);
      return Math.max(0, holdUntilMs - nowMs) + (isShuffled ? 1000 * between(0, 4) : 0);
    },
    repeats: () => chance(0.05),
    trouble: async (rig) => {
      if (chance(0.01)) rig.clock.freezeTimers(chance(0.5));
      if (chance(0.01)) await rig.call("wake");
    },
  };
};

/** As late delivery, and the app is killed: between events or in the middle of a write, for seconds or for good. */
const killedDelivery = (dice) => {
  const { chance, between } = dice;
  const late = lateDelivery(dice);
  const killShare = chance(0.2) ? 0.2 : 0.01;
  let backAtMs = 0;
  return {
    ...late,
    isDown: (nowMs) => nowMs < backAtMs,
    trouble: async (rig, counts) => {
      await late.trouble(rig);
      const isEnding = rig.status().state !== "recording";
      if (!chance(isEnding ? 0.5 : killShare)) return;
      counts.kills++;
      if (chance(0.6)) return rig.kill(between(1, 25));
      await rig.kill();
      if (chance(0.1)) backAtMs = rig.clock.now() + 1000 * between(5, chance(0.3) ? 900 : 120);
    },
  };
};

const play = async (rig, { rows, autoEndMin }, delivery, counts) => {
  const { tripId } = await rig.start({ autoEndMin });
  const committed = new Set();
  let waiting = [];

  const deliverDue = async () => {
    const due = waiting.filter(({ dueMs }) => dueMs <= rig.clock.now());
    if (!due.length) return;
    waiting = waiting.filter((entry) => !due.includes(entry));
    const returned = await rig.call(
      "addFixes",
      due.map(({ fix }) => fix),
    );
    const isStored = returned && !rig.runtime().isOver && rig.status().state === "recording";
    if (isStored) for (const { fix } of due) committed.add((fix.atMs - RIG_START_MS) / 1000);
  };

  for (let tS = 0; tS < rows.length || waiting.length; tS++) {
    const nowMs = RIG_START_MS + tS * 1000;
    await rig.clock.advanceTo(nowMs);
    if (delivery.isDown?.(nowMs)) continue;
    const row = rows[tS] ?? {};
    if (row.rpm !== undefined) rig.adapter()?.onReading({ atMs: nowMs, ...engineOf(row) });
    const fix = rig.isLocationOn && fixFromRow(row, RIG_START_MS);
    if (fix) waiting.push({ fix, dueMs: nowMs + delivery.delayMs(nowMs) });
    if (fix && delivery.repeats?.()) waiting.push({ fix, dueMs: waiting.at(-1).dueMs + 7000 });
    await deliverDue();
    await rig.settle();
    await delivery.trouble(rig, counts);
  }

  // The driver opens the app some time later, and looks at it for a minute.
  await rig.settle();
  rig.runtime().lastStatement = null;
  rig.clock.freezeTimers(true);
  for (const waitS of [3600, 60]) {
    await rig.clock.advanceBy(waitS * 1000);
    await rig.call("wake");
  }
  return { tripId, committed };
};

const inspect = async (rig, { rows }, { tripId, committed }) => {
  const { storage } = rig;
  const faults = [];
  if ((await storage.trips.unfinished()).length || (await storage.recording.load()))
    faults.push("a trip is stuck");
  if (rig.isLocationOn || rig.adapter()) faults.push("location or the adapter was left on");
  if ((await storage.trips.page()).length > 1) faults.push("the trip was doubled");

  const stored = await storage.reports.get(tripId);
  if (!stored) {
    const drivingS = [...committed].filter((t) => rows[t].gpsSpeedKmh >= SURELY_KEPT.kmh).length;
    if (drivingS >= SURELY_KEPT.seconds) faults.push("a trip that was long enough was discarded");
    return { faults, report: null };
  }

  const samples = await storage.samples.read(tripId);
  const latAt = new Map(samples.t.map((t, i) => [t, samples.lat[i]]));
  if ([...committed].some((t) => latAt.get(t) == null)) faults.push("a committed sample was lost");
  const isElsewhere = (t, i) =>
    (samples.lat[i] !== null && !(Math.abs(samples.lat[i] - rows[t]?.lat) < 1e-6)) ||
    (samples.rpm[i] !== null && !(Math.abs(samples.rpm[i] - rows[t]?.rpm) < 1));
  if (samples.t.some(isElsewhere)) faults.push("a sample was doubled into another second");
  const { trip, ...parts } = stored;
  return { faults, report: { ...pick(trip, [...TRIP_FIGURES, "startedAt", "endedAt"]), ...parts } };
};

const record = async (scenario, delivery, counts) => {
  const rig = await createRecorderRig({ adapter: scenario.adapter });
  try {
    const played = await play(rig, scenario, delivery, counts);
    counts.samples += played.committed.size;
    return await inspect(rig, scenario, played);
  } finally {
    await rig.dispose();
  }
};

/** Records one seeded drive three times: promptly, late, and late with kills. Resolves to `{ faults, kills, samples }`. */
export const tortureTrip = async (seed) => {
  const scenario = createScenario(seed);
  const counts = { kills: 0, samples: 0 };
  const runs = {
    prompt: await record(scenario, PROMPT, counts),
    late: await record(scenario, lateDelivery(createDice(seed + 1e6)), counts),
    killed: await record(scenario, killedDelivery(createDice(seed + 2e6)), counts),
  };
  const faults = Object.entries(runs).flatMap(([name, run]) =>
    run.faults.map((fault) => `${name}: ${fault}`),
  );
  if (!isDeepStrictEqual(runs.late.report, runs.prompt.report)) faults.push("late: the report differs");
  return { faults, ...counts };
};
