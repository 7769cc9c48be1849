// Usage: npm run check:endings -- FOLDER. Plays every drive file under FOLDER that has both GPS and wheel
// speed, phone-only, and holds the recorder's endings against the wheels. Exits 1 if any is wrong.
import fs from "node:fs";
import path from "node:path";
import { extent, group } from "d3-array";
import { DRIVING_KMH } from "../src/services/analysis/motion.js";
import { fixFromRow } from "../src/services/simulation/playDrive.js";
import { RIG_START_MS, createRecorderRig } from "./lib/recorderRig.js";
import { readDriveFile } from "./replay/driveFile.js";
import { createDice, driftingAt } from "./torture/scenario.js";

const AUTO_END_S = 300;
const PARKING_S = 600;
const TOLERANCE_S = 30;

const isDriving = (row) => row.wheelSpeedKmh >= DRIVING_KMH;

/** The seconds at which a trip ended. A new one is started whenever the car drives off with none to reopen. */
const playEndings = async (rows) => {
  const rig = await createRecorderRig();
  const bySecond = group(rows, ({ tS }) => Math.ceil(tS));
  const endings = [];
  await rig.start({ autoEndMin: AUTO_END_S / 60 });
  for (let t = 0, wasRecording = true; t <= rows.at(-1).tS; t++) {
    const due = bySecond.get(t) ?? [];
    await rig.clock.advanceTo(RIG_START_MS + t * 1000);
    if (!wasRecording && !rig.status().mayReopen && due.some(isDriving))
      await rig.start({ autoEndMin: AUTO_END_S / 60 });
    const fixes = due.flatMap((row) => fixFromRow(row, RIG_START_MS) ?? []);
    await (fixes.length ? rig.call("addFixes", fixes) : rig.settle());
    const isRecording = rig.status().state === "recording";
    if (wasRecording && !isRecording) endings.push(t);
    wasRecording = isRecording;
  }
  await rig.dispose();
  return endings;
};

/** Cuts the drive where the car last comes to rest, and parks it there. */
const withParking = (rows, seed) => {
  const lastDrivingS = rows.findLast(isDriving).tS;
  const restS = rows.find((row) => row.tS > lastDrivingS && row.wheelSpeedKmh === 0)?.tS ?? rows.at(-1).tS;
  const drive = rows.filter(({ tS }) => tS <= restS);
  const [place, dice] = [drive.findLast((row) => row.lat != null), createDice(seed)];
  const parking = Array.from({ length: PARKING_S }, (_, i) => ({
    tS: Math.ceil(restS) + 1 + i,
    ...driftingAt(place, dice),
  }));
  return { lastDrivingS, parkedRows: [...drive, ...parking] };
};

const [folder] = process.argv.slice(2);
if (!folder || !fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
  console.error("Usage: npm run check:endings -- FOLDER, a folder of drive files.");
  process.exit(1);
}

const totals = { drives: 0, hours: 0, endings: 0, whileDriving: 0, onTime: 0, lateness: [] };
const files = fs.readdirSync(folder, { recursive: true }).filter((name) => name.endsWith(".csv"));
for (const [index, name] of files.sort().entries()) {
  const rows = readDriveFile(path.join(folder, name)).sort((a, b) => a.tS - b.tS);
  if (!rows.some(isDriving) || !rows.some((row) => row.lat != null)) continue;

  const endings = await playEndings(rows);
  const wrong = endings.filter((t) =>
    rows.some((row) => isDriving(row) && row.tS <= t && row.tS > t - TOLERANCE_S),
  );
  const { lastDrivingS, parkedRows } = withParking(rows, index + 1);
  const latenessS = Math.round((await playEndings(parkedRows)).at(-1) - lastDrivingS - AUTO_END_S);
  const isOnTime = Math.abs(latenessS) <= TOLERANCE_S;

  totals.drives++;
  totals.hours += rows.at(-1).tS / 3600;
  totals.endings += endings.length;
  totals.whileDriving += wrong.length;
  totals.onTime += Number(isOnTime);
  totals.lateness.push(latenessS);
  for (const t of wrong) console.log(`${name}: a trip ended at ${t} s, while the wheels turned`);
  if (!isOnTime) console.log(`${name}: with parking added, it ended ${latenessS} s after the delay`);
}

console.log(`${totals.drives} drives, ${totals.hours.toFixed(1)} h`);
console.log(`As driven: ${totals.endings} trips ended by themselves, ${totals.whileDriving} at driving pace`);
console.log(
  `With parking added: ${totals.onTime} ended within ${TOLERANCE_S} s of the delay (${extent(totals.lateness).join(" to ")} s)`,
);
process.exitCode = totals.drives > 0 && totals.whileDriving === 0 && totals.onTime === totals.drives ? 0 : 1;
