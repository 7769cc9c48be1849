import { fixFromRow } from "../../src/services/simulation/playDrive.js";
import { RIG_START_MS } from "../lib/recorderRig.js";
import { engineOf } from "./scenario.js";

// What the app owes is worked out from the drive and the kills alone, never from what the recorder makes of them.

/** After this long at this speed the car is driving beyond doubt. */
const UNDER_WAY = { kmh: 20, seconds: 12 };
/** The app need not resume a trip whose driving it has not heard for this long. */
const RESUME_S = 10 * 60 - UNDER_WAY.seconds;
/** An adapter's session reports it as lost after this long. */
const SILENCE_S = 10;
/** A reading may wait in memory for this long. */
const READING_WAIT_S = 25;

export const isUnderWay = (rows, t) =>
  t >= UNDER_WAY.seconds &&
  rows.slice(t - UNDER_WAY.seconds, t + 1).every((row) => row.gpsSpeedKmh >= UNDER_WAY.kmh);

/** The driver opens the app some time later, and looks at it for a minute. */
export const openLater = async (rig) => {
  await rig.settle();
  rig.runtime().lastStatement = null;
  rig.clock.freezeTimers(true);
  for (const waitS of [3600, 60]) {
    await rig.clock.advanceBy(waitS * 1000);
    await rig.call("wake");
  }
};

/**
 * Drives a scenario past a rig. Resolves to the seconds whose `fixes` and `readings` must have been stored, and
 * the `faults` seen on the way. `afterKill(tripId)` gives those that the database shows after a kill.
 */
export const playScenario = async (rig, { rows, adapter, autoEndMin, firings }, delivery, afterKill) => {
  const { tripId } = await rig.start({ autoEndMin, hasBoarded: firings.includes(0) });
  const owed = { tripId, fixes: new Set(), readings: new Set(), faults: new Set() };
  let [waiting, heard] = [[], []];
  let [drivingT, seenKills, isExcused] = [0, 0, false];

  const deliverDue = async () => {
    const due = waiting.filter(({ dueMs }) => dueMs <= rig.clock.now());
    if (!due.length) return;
    waiting = waiting.filter((entry) => !due.includes(entry));
    const life = rig.runtime();
    await rig.call(
      "addFixes",
      due.map(({ fix }) => fix),
    );
    if (life.isOver) return;
    for (const { tS } of due) {
      const isDriving = !isExcused && isUnderWay(rows, tS);
      if (isDriving || rig.status().state === "recording") owed.fixes.add(tS);
      if (isDriving) drivingT = Math.max(drivingT, tS);
      if (isDriving && adapter && !rig.adapter()) owed.faults.add("the adapter was not listened to");
    }
  };

  for (let tS = 0; tS < rows.length || waiting.length; tS++) {
    const nowMs = RIG_START_MS + tS * 1000;
    await rig.clock.advanceTo(nowMs);
    if (delivery.isDown?.(nowMs)) continue;
    if (rig.kills > seenKills) {
      [seenKills, heard] = [rig.kills, []];
      isExcused ||= tS - drivingT >= RESUME_S;
      for (const fault of await afterKill(tripId)) owed.faults.add(fault);
    }
    while (heard[0] <= tS - READING_WAIT_S) owed.readings.add(heard.shift());

    const row = rows[tS] ?? {};
    const isDriving = !isExcused && tS < rows.length && isUnderWay(rows, tS);
    if (isDriving && !rig.isLocationOn) owed.faults.add("location was off while the car drove");
    if (row.rpm !== undefined && rig.adapter()) {
      rig.adapter().onReading({ atMs: nowMs, ...engineOf(row) });
      if (isDriving) heard.push(tS);
    }
    const hasAnswered = rows.slice(Math.max(0, tS - SILENCE_S), tS + 1).some(({ rpm }) => rpm !== undefined);
    rig.adapter()?.onStatus(hasAnswered ? "live" : "lost");
    const fix = rig.isLocationOn && fixFromRow(row, RIG_START_MS);
    if (fix) waiting.push({ fix, tS, dueMs: nowMs + delivery.delayMs(nowMs) });
    if (fix && delivery.repeats?.()) waiting.push({ fix, tS, dueMs: waiting.at(-1).dueMs + 7000 });
    await deliverDue();
    if (tS > 0 && firings.includes(tS)) await rig.call("board", rig.vehicle.id);
    await rig.settle();
    await delivery.trouble(rig);
  }
  await openLater(rig);
  return owed;
};
