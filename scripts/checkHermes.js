// Bundles the services as for a release, plays drives on the phone's JavaScript engine, and compares with Node.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { report } from "./bench/report.js";
import { differencesBetween } from "./hermes/differences.js";
import { playScenario } from "./hermes/scenario.js";
import { createNodeDriver } from "./lib/nodeStorage.js";

const { resolve } = createRequire(import.meta.url);
const COMPILERS = { linux: "linux64-bin", darwin: "osx-bin" };
/** What sql.js expects of its host. Its randomness only names temporary files. */
const SQLITE_HOST = `
  var self = globalThis, performance = { now: Date.now }, crypto = { getRandomValues: (bytes) => bytes };
  console.error = console.warn = () => {};`;

const [hermes] = process.argv.slice(2);
if (!hermes) {
  console.error("Usage: npm run check:hermes -- PATH_OF_HERMES");
  process.exit(1);
}

const folder = fs.mkdtempSync(path.join(os.tmpdir(), "fuel-hermes-"));
const inFolder = (name) => path.join(folder, name);
const run = (command, ...words) => execFileSync(command, words, { encoding: "utf8", maxBuffer: 2 ** 28 });

const compile = () => {
  const [bundle, program, bytecode] = ["services.js", "program.js", "program.hbc"].map(inFolder);
  const release = ["--platform", "android", "--dev", "false", "--minify", "false"];
  const files = ["--entry-file", "scripts/hermes/entry.js", "--bundle-output", bundle];
  run(process.execPath, resolve("expo/bin/cli"), "export:embed", ...release, ...files);
  const parts = [resolve("sql.js/dist/sql-asm-memory-growth.js"), bundle].map((file) =>
    fs.readFileSync(file),
  );
  fs.writeFileSync(program, [SQLITE_HOST, ...parts].join(";\n"));
  const compiler = resolve(`hermes-compiler/hermesc/${COMPILERS[process.platform]}/hermesc`);
  run(compiler, "-w", "-O", "-emit-binary", "-out", bytecode, program);
  return bytecode;
};

try {
  const { results, times, error } = JSON.parse(run(hermes, compile()));
  if (error) throw new Error(`On Hermes: ${error}`);
  let databases = 0;
  const inNode = await playScenario(() => createNodeDriver(inFolder(`${++databases}.db`)));
  const differences = differencesBetween(results, JSON.parse(JSON.stringify(inNode)));

  // Timings are printed without their targets, so that a busy machine fails nothing.
  for (const { target, ...figure } of times) report(figure);
  for (const difference of differences.slice(0, 20)) console.log(`Hermes against Node at ${difference}`);
  console.log(`${results.reports.length} trips on Hermes: ${differences.length} differences from Node`);
  if (differences.length) process.exitCode = 1;
} finally {
  fs.rmSync(folder, { recursive: true });
}
