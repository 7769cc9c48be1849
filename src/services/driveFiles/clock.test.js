import * as fc from "fast-check";
import { LOOK_ALIKES } from "../../../scripts/lib/lookAlikeLogs.js";
import { read } from "../../../test/readLogs.js";

const { torque, carScannerLong, carScannerWide, obdFusionSeconds, obdFusionStamps } = LOOK_ALIKES;
const MINUTE_MS = 60_000;
/** When a zone's clocks change, and its minutes east of UTC before and after. */
const CHANGES = {
  "summer time ends in Berlin": [Date.UTC(2025, 9, 26, 1), 120, 60],
  "summer time begins in Berlin": [Date.UTC(2025, 2, 30, 1), 60, 120],
  "summer time ends in Chicago": [Date.UTC(2025, 10, 2, 7), -300, -360],
  "summer time ends at midnight in Santiago": [Date.UTC(2025, 3, 6, 3), -180, -240],
  "summer time begins at midnight in Santiago": [Date.UTC(2025, 8, 7, 4), -240, -180],
};

const putPhoneIn = (offsetAt) =>
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    return -offsetAt(this.getTime());
  });
afterEach(() => jest.restoreAllMocks());

const rowsAt = (seconds) => seconds.map((tS, i) => ({ tS, wheelSpeedKmh: 20 + i, rpm: 1000 + i }));
const every = (stepS, fromS, toS) =>
  Array.from({ length: (toS - fromS) / stepS }, (_, i) => fromS + i * stepS);
const secondsRead = ({ drives }) =>
  drives.map((rows) => [
    ...new Set(rows.filter(({ wheelSpeedKmh }) => wheelSpeedKmh).map(({ tS }) => Math.floor(tS + 0.01))),
  ]);

describe.each(Object.entries(CHANGES))("when %s", (_name, [changeMs, before, after]) => {
  const offsetAt = (ms) => (ms < changeMs ? before : after);
  const startMs = changeMs - 5 * MINUTE_MS;
  const wallMs = startMs + before * MINUTE_MS;
  const onTheWall = (rows) =>
    rows.map((row) => ({ ...row, tS: row.tS + (offsetAt(startMs + row.tS * 1000) - before) * 60 }));
  const readWritten = ({ name, text }) => read(text, { name });

  describe.each(Object.entries({ torque, carScannerLong, carScannerWide, obdFusionStamps }))(
    "%s",
    (_, write) => {
      it("is one drive at its time, with a stop of 20 minutes across the change too", async () => {
        putPhoneIn(offsetAt);
        for (const seconds of [every(5, 0, 600), [...every(5, 0, 200), ...every(5, 1400, 1600)]]) {
          const log = await readWritten(write(onTheWall(rowsAt(seconds)), wallMs));
          expect([log.originMs, secondsRead(log)]).toEqual([startMs, [seconds]]);
        }
      });

      it("is one drive on a phone in another zone", async () => {
        putPhoneIn(() => 540);
        const seconds = [...every(5, 0, 600), ...every(5, 1800, 2000)];
        expect(secondsRead(await readWritten(write(onTheWall(rowsAt(seconds)), wallMs)))).toEqual([seconds]);
      });
    },
  );

  it.each(Object.entries({ carScannerLong, obdFusionSeconds }))(
    "seconds that run on in %s",
    async (_, write) => {
      putPhoneIn(offsetAt);
      const seconds = every(5, 0, 600);
      const log = await readWritten(write(rowsAt(seconds), wallMs));
      const fromStartS = (log.originMs - startMs) / 1000;
      expect(secondsRead(log).map((drive) => drive.map((s) => s + fromStartS))).toEqual([seconds]);
    },
  );
});

it("goes by Torque's Device Time where GPS Time keeps the old zone through a tunnel", async () => {
  const lines = ["02:59:58", "02:59:59", "02:00:00", "02:00:01"].map(
    (time) => `Sun Oct 26 02:59:58 GMT+02:00 2025,26-Oct-2025 ${time},50\n`,
  );
  const log = await read(`GPS Time,Device Time,Speed (OBD)(km/h)\n${lines.join("")}`);
  expect([log.originMs, secondsRead(log)]).toEqual([Date.UTC(2025, 9, 26, 0, 59, 58), [[0, 1, 2, 3]]]);
});

it("takes no stop of an hour by day for summer time", async () => {
  const seconds = [...every(1, 0, 60), ...every(1, 3660, 3700)];
  const { text } = torque(rowsAt(seconds), Date.UTC(2025, 5, 1, 11, 59));
  expect(secondsRead(await read(text))).toEqual([seconds]);
});

it("counts the days of a log that has only the time of day", async () => {
  const seconds = [0, 3 * 3600, 20 * 3600, 27 * 3600];
  const { name, text } = carScannerWide(rowsAt(seconds), Date.UTC(2025, 5, 1, 22));
  expect(secondsRead(await read(text, { name }))).toEqual([seconds]);
});

describe("a long log that is sorted by PID", () => {
  const pidOf = (line) => line.split(";")[1];
  const sorted = (text, sign, isByClock) => {
    const [header, ...lines] = text.trim().split("\r\n");
    if (isByClock) lines.sort((a, b) => a.split('"')[1] - b.split('"')[1]);
    return [header, ...lines.sort((a, b) => sign * pidOf(a).localeCompare(pidOf(b))), ""].join("\n");
  };
  // The height comes first in the alphabet, and is known only from the second minute.
  const rows = rowsAt(every(2, 0, 160)).map((row) => {
    return { ...row, lat: 50 + row.tS / 1e4, lon: 7 + row.tS / 1e4, altM: row.tS < 60 ? null : row.tS };
  });
  const bySecond = ({ originMs, drives }) =>
    drives.map((drive) => {
      const seconds = {};
      for (const { tS, ...row } of drive)
        Object.assign((seconds[Math.round(originMs / 1000 + tS)] ??= {}), row);
      return seconds;
    });

  it("gives the drive that it gives unsorted, across midnight too", () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.nat(86_399), fc.integer({ min: 86_250, max: 86_399 })),
        fc.constantFrom(1, -1),
        async (second, sign) => {
          const { name, text } = carScannerLong(rows, Date.UTC(2025, 5, 1) + second * 1000);
          expect(bySecond(await read(sorted(text, sign), { name }))).toEqual(
            bySecond(await read(text, { name })),
          );
        },
      ),
      { seed: 1, numRuns: 12 },
    ));

  it.each([1, -1])("gives it too when each PID's rows are sorted by their time of day", async (sign) => {
    const { name, text } = carScannerLong(rows, Date.UTC(2025, 5, 1, 23, 58, 20));
    expect(bySecond(await read(sorted(text, sign, true), { name }))).toEqual(
      bySecond(await read(text, { name })),
    );
  });

  it("is still two drives when another follows it, and so is an unsorted one with no header between", async () => {
    const { text } = carScannerLong(rows, Date.UTC(2025, 5, 1, 8));
    expect((await read(sorted(text, 1) + sorted(text, 1))).drives).toHaveLength(2);
    expect((await read(text + text.slice(text.indexOf("\n")))).drives).toHaveLength(2);
  });
});
