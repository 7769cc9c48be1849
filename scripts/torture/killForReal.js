import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";
import { fileURLToPath } from "node:url";
import { createRecorderRig } from "../lib/recorderRig.js";
import { inspect, tornWrites } from "./inspect.js";
import { isUnderWay } from "./playScenario.js";
import { createDice, createScenario } from "./scenario.js";

const SCRIPT = fileURLToPath(new URL("doomedProcess.js", import.meta.url));
const LIFE_S = [5, 120];
/** The second in hand dies with the process, and the next one starts a little later. */
const DOWN_S = [2, 20];

/** The process runs on while the signal is under way, so it dies at no particular statement. */
const live = async (args, killAfterS) => {
  const child = spawn(process.execPath, [SCRIPT, ...args], { stdio: ["ignore", "pipe", "inherit"] });
  const closed = once(child, "close");
  const seconds = [];
  for await (const line of readline.createInterface(child.stdout)) {
    if (seconds.push(Number(line)) === killAfterS) child.kill("SIGKILL");
  }
  const [code, signal] = await closed;
  if (code) throw new Error(`The recording process failed with exit code ${code}.`);
  return { seconds, wasKilled: signal === "SIGKILL" };
};

/** Records one seeded drive in a row of processes, each ended by SIGKILL. Resolves as `tortureTrip` does. */
export const killForReal = async (seed) => {
  const scenario = createScenario(seed);
  const { rows, adapter } = scenario;
  const { between } = createDice(seed + 3e6);
  const rig = await createRecorderRig({ adapter });
  const { storage } = rig;
  const owed = { fixes: new Set(), readings: new Set() };
  const faults = new Set();
  let kills = 0;
  try {
    for (let fromS = 0; ; kills++) {
      // With no connection left open, the next one has to recover what the dead process left in the log.
      await storage.connection.close();
      const { seconds, wasKilled } = await live([rig.file, seed, fromS], between(...LIFE_S));
      for (const t of seconds.filter((second) => isUnderWay(rows, second))) {
        owed.fixes.add(t);
        if (adapter && rows[t].rpm !== undefined) owed.readings.add(t);
      }
      owed.tripId ??= [...(await storage.trips.unfinished()), ...(await storage.trips.page())][0]?.id;
      const [{ integrity_check: verdict }] = await storage.connection.run((db) =>
        db.getAllAsync("PRAGMA integrity_check"),
      );
      if (verdict !== "ok") faults.add(`the database is damaged: ${verdict}`);
      for (const fault of await tornWrites(storage, owed.tripId)) faults.add(fault);
      if (!wasKilled) break;
      fromS = seconds.at(-1) + between(...DOWN_S);
    }
    return {
      faults: [...faults, ...(await inspect(rig, scenario, owed, true))],
      counts: [{ kills, fixes: owed.fixes.size, readings: owed.readings.size }],
    };
  } finally {
    await rig.dispose();
  }
};
