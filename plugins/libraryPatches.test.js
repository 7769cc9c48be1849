import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { ANDROID_SOURCE, PATCHED_FILES } from "../test/fakePhone/androidSource.js";
import { parseNative, syntaxErrorsIn } from "../test/nativeSyntax.js";

const patches = fs.readdirSync("patches").map((name) => fs.readFileSync(`patches/${name}`, "utf8"));
const files = patches.flatMap((patch) => patch.match(/(?<=^\+\+\+ b\/).*/gm));

test("installing has applied every patch, and each names its upstream thread", () => {
  expect(files.sort()).toEqual(Object.values(PATCHED_FILES).sort());
  expect(Object.values(ANDROID_SOURCE)).toEqual([true, true, true]);
  for (const patch of patches) expect(patch).toMatch(/^\+.*https:\/\/github\.com\/expo\/expo\//m);
});

test.each(files)("%s still parses", (file) => {
  expect(syntaxErrorsIn(parseNative(file, fs.readFileSync(file, "utf8")))).toEqual([]);
});

test("Android builds the patched libraries from source, and not from their prebuilt copies", () => {
  const resolve = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
  const { configuration, modules } = JSON.parse(execFileSync("npx", ["--no", "--", ...resolve]));
  const projects = modules
    .filter(({ packageName }) => files.some((file) => file.startsWith(`node_modules/${packageName}/`)))
    .flatMap((module) => module.projects.map(({ name }) => name));
  expect(configuration.buildFromSource.sort()).toEqual(projects.sort());
});
