// What runs on Hermes. It prints one line of JSON.
/* global initSqlJs */
import "./phoneGlobals.js";
import { run as timeAnalysis } from "../bench/analysis.bench.js";
import { driverOver } from "./memoryDriver.js";
import { playScenario } from "./scenario.js";

const main = async () => {
  const sqlite = await initSqlJs();
  const results = await playScenario(() => driverOver(sqlite));
  const times = [];
  await timeAnalysis((figure) => times.push(figure));
  return { results, times };
};

main().then(
  (outcome) => print(JSON.stringify(outcome)),
  (error) => print(JSON.stringify({ error: error.stack })),
);
