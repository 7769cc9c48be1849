// What runs on Hermes. It prints one line of JSON.
/* global initSqlJs */
import "./phoneGlobals.js";
import { fromByteArray } from "base64-js";
import { run as timeAnalysis } from "../bench/analysis.bench.js";
import { lockSample } from "./lockScenario.js";
import { driverOver } from "./memoryDriver.js";
import { playScenario } from "./scenario.js";

const main = async () => {
  const times = [];
  const report = (figure) => times.push(figure);
  const { key, bytes } = await lockSample(report);
  const sqlite = await initSqlJs();
  const results = await playScenario(() => driverOver(sqlite));
  await timeAnalysis(report);
  return { results, times, sample: { key, base64: fromByteArray(bytes) } };
};

main().then(
  (outcome) => print(JSON.stringify(outcome)),
  (error) => print(JSON.stringify({ error: error.stack })),
);
