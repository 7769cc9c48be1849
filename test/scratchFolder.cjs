const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

/** Jest's global set-up: one folder for every fake phone's files, removed when the run ends. */
module.exports = () => {
  process.env.TEST_SCRATCH = fs.mkdtempSync(path.join(os.tmpdir(), "fuel-tests-"));
  process.on("exit", () => fs.rmSync(process.env.TEST_SCRATCH, { recursive: true, force: true }));
};
