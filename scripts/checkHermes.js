// Bundles the services as for a release, plays drives on Hermes, and compares with Node.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { transformSync } from "@babel/core";
import { report } from "./bench/report.js";
import { differencesBetween } from "./hermes/differences.js";
import { isSampleWhole } from "./hermes/lockScenario.js";
import { playScenario } from "./hermes/scenario.js";
import { createNodeDriver } from "./lib/nodeStorage.js";

const { resolve } = createRequire(import.meta.url);
const ENGINES = { linux: "linux64-bin/hermes", darwin: "osx-bin/hermes", win32: "win64-bin/hermes.exe" };
/** Hermes 0.12 has no classes, and shares a loop's `let` between closures. It does have what is excluded here. */
const OLDER_SYNTAX = {
  targets: "ie 11",
  modules: false,
  exclude: ["transform-regenerator", "transform-typeof-symbol", "transform-exponentiation-operator"],
};
/** What sql.js expects of its host, besides random numbers. */
const SQLITE_HOST = `
  var self = globalThis, performance = { now: Date.now };
  var console = { log: print, error() {}, warn() {} };`;

const hermes = process.argv[2] ?? resolve(`hermes-engine-cli/${ENGINES[process.platform]}`);
const folder = fs.mkdtempSync(path.join(os.tmpdir(), "fuel-hermes-"));
const inFolder = (name) => path.join(folder, name);
const run = (command, ...words) => execFileSync(command, words, { encoding: "utf8", maxBuffer: 2 ** 28 });

/** It stays source, since this engine cannot read the bytecode that a release is compiled to. */
const writeProgram = () => {
  const [bundle, program] = ["services.js", "program.js"].map(inFolder);
  const release = ["--platform", "android", "--dev", "false", "--minify", "false"];
  const files = ["--entry-file", "scripts/hermes/entry.js", "--bundle-output", bundle];
  run(process.execPath, resolve("expo/bin/cli"), "export:embed", ...release, ...files);
  const parts = [resolve("sql.js/dist/sql-asm-memory-growth.js"), bundle].map((file) =>
    fs.readFileSync(file),
  );
  const { code } = transformSync([SQLITE_HOST, ...parts].join(";\n"), {
    ...{ configFile: false, babelrc: false, sourceType: "script", compact: true },
    presets: [["@babel/preset-env", OLDER_SYNTAX]],
  });
  fs.writeFileSync(program, code);
  return program;
};

try {
  const { results, times, sample, error } = JSON.parse(run(hermes, "-w", "-O", writeProgram()));
  if (error) throw new Error(`On Hermes: ${error}`);
  let databases = 0;
  const inNode = await playScenario(() => createNodeDriver(inFolder(`${++databases}.db`)));
  const differences = differencesBetween(results, JSON.parse(JSON.stringify(inNode)));

  // Timings are printed without their targets, so that a busy machine fails nothing.
  for (const { target, ...figure } of times) report(figure);
  for (const difference of differences.slice(0, 20)) console.log(`Hermes against Node at ${difference}`);
  console.log(`${results.reports.length} trips on Hermes: ${differences.length} differences from Node`);
  const opens = await isSampleWhole({ key: sample.key, bytes: Buffer.from(sample.base64, "base64") });
  console.log(`A file locked on Hermes ${opens ? "opens whole" : "holds other bytes"} in Node`);
  if (differences.length || !opens) process.exitCode = 1;
} finally {
  fs.rmSync(folder, { recursive: true });
}
