// Usage: node doomedProcess.js FILE SEED SECOND. Records a scenario from that second on, until it is killed,
// and prints each second once the recorder has taken it.
import fs from "node:fs";
import { fixFromRow } from "../../src/services/simulation/playDrive.js";
import { RIG_START_MS, createRecorderRig } from "../lib/recorderRig.js";
import { openLater } from "./playScenario.js";
import { createScenario, engineOf } from "./scenario.js";

const [file, seed, fromS] = process.argv.slice(2);
const { rows, autoEndMin } = createScenario(Number(seed));
const rig = await createRecorderRig({ file });
await rig.clock.advanceTo(RIG_START_MS + fromS * 1000);
await rig.call("wake");
if (fromS === "0") await rig.start({ autoEndMin });

for (const row of rows.slice(Number(fromS))) {
  await rig.clock.advanceTo(RIG_START_MS + row.tS * 1000);
  if (row.rpm !== undefined) rig.adapter()?.onReading({ atMs: rig.clock.now(), ...engineOf(row) });
  const fix = fixFromRow(row, RIG_START_MS);
  await (fix ? rig.call("addFixes", [fix]) : rig.settle());
  // Unbuffered, so that what the parent has read was really said before the kill.
  fs.writeSync(1, `${row.tS}\n`);
}
await openLater(rig);
