import * as fc from "fast-check";
import { MAX_LOG_LENGTH, createEventLog } from "./eventLog.js";

const openLog = (write) => {
  let text = "";
  const file = { read: () => text, write: write ?? ((all) => (text = all)) };
  return createEventLog({ file, clock: { now: () => new Date(2025, 5, 2, 8, 30).getTime() } });
};

test("the newest entry comes first, and a state is noted only when it changes", () => {
  const log = openLog();
  for (const value of ["recording", "recording", "idle"]) log.state("Recorder", value, "why");
  expect(log.read()).toBe(
    "06-02 08:30:00 Recorder: idle\n  why\n06-02 08:30:00 Recorder: recording\n  why\n",
  );
});

test("it stays within its size by dropping the oldest entries whole", () => {
  const log = openLog();
  for (let n = 0; n < 2000; n++) log.add(`entry ${n}\nand its end`);
  log.add("x".repeat(10 * MAX_LOG_LENGTH));
  expect(log.read().length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
  expect(log.read()).toMatch(/x\n.* entry 1999\n[^]* entry 14\d\d\n[^]*\n {2}and its end\n$/);
});

test("an error keeps its stack, without the folders", () => {
  const log = openLog();
  log.error("Analysis failed", new TypeError("Cannot read property 'kmh' of null"));
  expect(log.read()).toMatch(
    /Analysis failed: TypeError: Cannot read property 'kmh' of null\n {2}at .*\(eventLog.test.js:\d+/,
  );
});

test("an error that repeats a position, a name or an id is logged without them", () => {
  const degrees = fc.integer({ min: 1e6, max: 179e6 });
  const property = fc.property(
    degrees,
    fc.uuid(),
    fc.stringMatching(/^Zq[\w '"]{1,20}$/),
    (stored, id, name) => {
      const log = openLog();
      const secrets = [(stored / 1e6).toFixed(6), stored, id, "AA:BB:CC:00:00:01"];
      log.error("Failed", new Error(`Bad ${secrets.join(", ")} in ${JSON.stringify({ name })}`));
      expect(log.read()).toContain("Bad [number], [number], [id], [id] in {[text]}");
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([
  ["Unable to delete 'file:///data/user/0/app/cache/To%20Mum.gpx'", "Unable to delete '[file]"],
  ["ENOENT: /data/user/0/app/cache/To Mum (2).gpx: open failed", "ENOENT: [file]"],
  ["No access to content://downloads/To%20Mum.gpx", "No access to [file]"],
  ["The file “To Mum.gpx” couldn’t be opened", "The file [text] couldn’t be opened"],
])("an error that names a file is logged without the name: %s", (message, logged) => {
  const log = openLog();
  const stack = `Error: ${message}\n    at read (address at /var/Apps/A B.app/main.jsbundle:1:1234567)`;
  log.error("Uncaught", Object.assign(new Error(message), { stack }));
  expect(log.read()).toBe(`06-02 08:30:00 Uncaught: Error: ${logged}\n  at read (main.jsbundle:1:1234567)\n`);
});

test("a file that cannot be written is no failure", () => {
  const log = openLog(() => {
    throw new Error("ENOSPC");
  });
  expect(() => log.add("Launched")).not.toThrow();
});
