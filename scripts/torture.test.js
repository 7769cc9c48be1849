import { execFileSync } from "node:child_process";
import { createRecorderRig } from "./lib/recorderRig.js";
import { BREAKAGES } from "./torture/breakages.js";
import { tortureTrip } from "./torture/tortureTrip.js";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

test.each(SEEDS)("drive %i shows no fault under delays, repeats, drops and kills", async (seed) => {
  expect((await tortureTrip(seed)).faults).toEqual([]);
});

test.each([
  ["a killed trip is never resumed", "killed: location was off while the car drove"],
  ["no engine reading is stored", "prompt: an engine reading was lost"],
  ["there are no transactions", "killed: a kill tore a write apart"],
])("it notices when %s", async (name, fault) => {
  const faults = [];
  for (const seed of SEEDS) {
    if (!faults.includes(fault)) faults.push(...(await tortureTrip(seed, BREAKAGES[name])).faults);
  }
  expect(faults).toContain(fault);
});

test("a kill counts when it happens, and not when it is armed", async () => {
  const rig = await createRecorderRig();
  await rig.start();
  await rig.kill(1000);
  await rig.kill(2);
  expect(rig.kills).toBe(0);
  await rig.call("stop");
  await rig.kill();
  expect(rig.kills).toBe(1);
  await rig.dispose();
});

test("a drive survives processes that are really killed", () => {
  const printed = execFileSync(process.execPath, ["scripts/torture.js", "--sigkill", "1"], {
    encoding: "utf8",
  });
  expect(printed).toMatch(/ [1-9]\d* kills, 0 trips with a fault/);
});
