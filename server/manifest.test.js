import fs from "node:fs";
import path from "node:path";

const IMPORTED = /^(?:import|export|\}) .*?from "(.+)";$/gm;
const dependenciesOf = (file) => JSON.parse(fs.readFileSync(file)).dependencies;

const packagesBehind = (entry) => {
  const [files, packages] = [new Set([entry]), new Set()];
  for (const file of files)
    for (const [, name] of fs.readFileSync(file, "utf8").matchAll(IMPORTED))
      if (name.startsWith(".")) files.add(path.join(path.dirname(file), name));
      else if (!name.startsWith("node:")) packages.add(name.match(/^(@[^/]+\/)?[^/]+/)[0]);
  return [...packages].sort();
};

// After changing it, run `npm install --package-lock-only` in this folder.
test("the server's manifest lists just the packages that it imports, at the versions that these tests run on", () => {
  const own = dependenciesOf("server/package.json");
  expect(Object.keys(own)).toEqual(packagesBehind("server/start.js"));
  expect(dependenciesOf("package.json")).toMatchObject(own);
});
