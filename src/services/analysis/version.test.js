import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { parseSync } from "@babel/core";
import { ANALYSIS_VERSION } from "./version.js";

/**
 * The code that the current version stands for. Once a version is released, other code needs a higher one. Sample drives
 * would not do, since none reaches every rule.
 */
const FINGERPRINTS = { 4: "e0fd50de5669be3a" };

/** Each file that `file` rests on, as its tokens without comments or layout. */
const codeBehind = (file, found = new Map()) => {
  if (found.has(file)) return found;
  const text = fs.readFileSync(file, "utf8");
  const { tokens, program } = parseSync(text, { configFile: false, parserOpts: { tokens: true } });
  const isComment = ({ type }) => typeof type === "string";
  found.set(
    file,
    tokens.filter((token) => !isComment(token)).map(({ start, end }) => text.slice(start, end)),
  );
  for (const { source } of program.body) {
    if (source?.value.startsWith(".")) codeBehind(path.resolve(path.dirname(file), source.value), found);
  }
  return found;
};

test("a change to the analysis comes with a new ANALYSIS_VERSION, so that stored trips get it", () => {
  const code = codeBehind(path.resolve("src/services/analysis/analyseTrip.js"));
  const fingerprint = createHash("sha256")
    .update(JSON.stringify([...code.values()]))
    .digest("hex");
  expect(fingerprint.slice(0, 16)).toBe(FINGERPRINTS[ANALYSIS_VERSION]);
});
