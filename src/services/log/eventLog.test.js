import * as fc from "fast-check";
import { MAX_LOG_LENGTH, createEventLog } from "./eventLog.js";

const MORNING_MS = Date.UTC(2025, 5, 2, 8, 30);

const openLog = ({ write, text = "", now = () => MORNING_MS } = {}) => {
  const file = { read: () => text, write: write ?? ((all) => (text = all)) };
  return createEventLog({ file, clock: { now } });
};

test("the newest entry comes first, and a state is noted only when it changes", () => {
  const log = openLog();
  for (const value of ["recording", "recording", "idle"]) log.state("Recorder", value, "why");
  expect(log.read()).toBe("[+0 s] Recorder: idle\n  why\n[later] Recorder: recording\n  why\n");
});

test("it reads the same whenever things happened, and however long the long waits were", () => {
  const longWait = fc.integer({ min: 61_000, max: 1e9 });
  const property = fc.property(fc.integer({ min: 1e12, max: 4e12 }), longWait, (nowMs, tripMs) => {
    const log = openLog({ now: () => nowMs });
    log.add("Start: parked");
    nowMs += 4000;
    log.add("Adapter: live");
    nowMs += tripMs;
    const date = new Date(nowMs);
    log.error("Failed", `at ${nowMs}, ${date.toISOString()}, ${date.toString().slice(0, 24)}`);
    expect(log.read()).toBe(
      "[later] Failed: at [time], [time]Z, [time]\n[+4 s] Adapter: live\n[later] Start: parked\n",
    );
  });
  fc.assert(property, { seed: 1 });
});

test("entries from release 1.1.0 lose their times at the next launch", () => {
  const log = openLog({
    text: "06-02 08:50:10 Trip ended: stop\n06-02 08:30:00 Adapter: live\n  ATZ → OK\n",
  });
  log.add("Launched");
  expect(log.read()).toBe("[later] Launched\n[later] Trip ended: stop\n[later] Adapter: live\n  ATZ → OK\n");
});

test("it stays within its size by dropping the oldest entries whole", () => {
  const log = openLog();
  for (let n = 0; n < 2000; n++) log.add(`entry ${n}\nand its end`);
  log.add("x".repeat(10 * MAX_LOG_LENGTH));
  expect(log.read().length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
  expect(log.read()).toMatch(/x\n.* entry 1999\n[^]* entry 10\d\d\n[^]*\n {2}and its end\n$/);
});

test("an error keeps its stack, without the folders", () => {
  const log = openLog();
  log.error("Analysis failed", new TypeError("Cannot read property 'kmh' of null"));
  expect(log.read()).toMatch(
    /Analysis failed: TypeError: Cannot read property \[text\] of null\n {2}at .*\(eventLog.test.js:\d+/,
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
  ["Unable to delete 'file:///data/user/0/app/cache/To%20Mum.gpx'", "Unable to delete [text]"],
  ["ENOENT: /data/user/0/app/cache/To Mum (2).gpx: open failed", "ENOENT: [file]"],
  ["No access to content://downloads/To%20Mum.gpx", "No access to [file]"],
  ["The file “To Mum.gpx” couldn’t be opened", "The file [text] couldn’t be opened"],
])("an error that names a file is logged without the name: %s", (message, logged) => {
  const log = openLog();
  const stack = `Error: ${message}\n    at read (address at /var/Apps/A B.app/main.jsbundle:1:1234567)`;
  log.error("Uncaught", Object.assign(new Error(message), { stack }));
  expect(log.read()).toBe(`[later] Uncaught: Error: ${logged}\n  at read (main.jsbundle:1:1234567)\n`);
});

test.each([
  ["Cannot read property 'Weber' of undefined", "Cannot read property [text] of undefined"],
  ["It can't be set on string 'To Weber's surgery'", "It can't be set on string [text]"],
  ['Bad "Weber/Work/Home"', "Bad [text]"],
  ["Invalid prop `To Weber` supplied", "Invalid prop [text] supplied"],
  ["The value ‘To Weber’ isn't valid", "The value [text] isn't valid"],
])("an error that quotes a name is logged without it: %s", (message, logged) => {
  const log = openLog();
  log.error("Uncaught", message);
  expect(log.read()).toBe(`[later] Uncaught: ${logged}\n`);
});

test("a file that cannot be written is no failure", () => {
  const log = openLog({
    write: () => {
      throw new Error("ENOSPC");
    },
  });
  expect(() => log.add("Launched")).not.toThrow();
});
