import { read } from "../../../test/readLogs.js";

const linesOf = (lineAt, count) => Array.from({ length: count }, (_, i) => `${lineAt(i)}\n`).join("");

it("stops reading a log at the row with which it passes 100 hours", async () => {
  let share = 0;
  const text = `Time (sec),Vehicle speed (km/h)\n${linesOf((second) => `${second},5`, 500_000)}`;
  await expect(read(text, { onProgress: (now) => (share = now) })).rejects.toThrow("more than 100 hours");
  expect(share).toBeLessThan(0.75);
});

it.each([
  [
    "names without end",
    `SECONDS;PID;VALUE;UNITS\n${linesOf((i) => `1;name ${i};2;`, 10_001)}`,
    "kinds of value",
  ],
  ["a tag without end", `<gpx><trk ${linesOf((i) => `a${i}="1"`, 200)}>`, "too many attributes"],
])("refuses %s", (_name, text, cause) => expect(read(text)).rejects.toThrow(cause));
