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

describe("Android's build", () => {
  const resolve = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
  const { configuration, modules } = JSON.parse(execFileSync("npx", ["--no", "--", ...resolve]));
  // Gradle is given only these as projects. The rest come as prebuilt copies.
  const fromSource = modules
    .flatMap(({ projects }) => projects)
    .filter(({ name, publication }) => !publication || configuration.buildFromSource.includes(name));

  test.each(files)("compiles %s", (file) => {
    expect(fromSource.some(({ sourceDir }) => fs.realpathSync(file).startsWith(sourceDir))).toBe(true);
  });

  test("has every project that a library which we build from source depends on", () => {
    const needed = fromSource
      .filter(({ publication }) => publication)
      .flatMap(
        ({ sourceDir }) =>
          fs.readFileSync(`${sourceDir}/build.gradle`, "utf8").match(/(?<=project\(['"]:)[\w-]+/g) ?? [],
      );
    expect(needed).not.toEqual([]);
    expect(fromSource.map(({ name }) => name)).toEqual(expect.arrayContaining(needed));
  });
});
