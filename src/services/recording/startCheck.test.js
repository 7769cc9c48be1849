import * as fc from "fast-check";
import { movedBy } from "../../utils/geo.js";
import { judgeStart } from "./startCheck.js";

const NOW_MS = 1_000_000;
const HERE = { lat: 48, lon: 9 };

/** One fix a second up to now, with these reported speeds, from a phone that really moves at `trueKmh`. */
const fixes = (speeds, { trueKmh = 0, ...fields } = {}) =>
  speeds.map((speedKmh, i) => ({
    atMs: NOW_MS - (speeds.length - 1 - i) * 1000,
    ...movedBy(HERE, (trueKmh / 3.6) * i, 0),
    speedKmh,
    accuracyM: 5,
    ...fields,
  }));

test.each([
  ["a fresh speed below 3 km/h", fixes([2.9]), "parked"],
  ["0 km/h in one place", fixes([0, 0, 0]), "parked"],
  ["one spike of drift", fixes([0.4, 0, 1, 0.5, 6]), "parked"],
  ["steady drift that the position does not follow", fixes([3.5, 4, 3.2, 4.4, 3.6, 4]), "parked"],
  ["no speed, but eight seconds in one place", fixes(Array(9).fill(null)), "parked"],
  [
    "a stale first position 8 km away",
    [{ ...fixes([0, 0, 0, 0])[0], lat: 47.93 }, ...fixes([0, 0, 0])],
    "parked",
  ],
  ["40 km/h", fixes([40]), "moving"],
  ["creeping at 5 km/h", fixes([5, 5, 5, 5, 5, 5], { trueKmh: 5 }), "moving"],
  ["Android's 0 for unknown, at 50 km/h", fixes([50, 50, 0], { trueKmh: 50 }), "moving"],
  ["nothing but Android's 0, at 30 km/h", fixes([0, 0, 0, 0], { trueKmh: 30 }), "moving"],
  ["no speed, at 50 km/h", fixes([null, null, null], { trueKmh: 50 }), "moving"],
  ["no fix", [], "waiting"],
  ["a lone 0, which may mean unknown", fixes([0]), "waiting"],
  ["iOS's -1 for unknown", fixes([-3.6, -3.6, -3.6]), "waiting"],
  ["a fix from a minute ago", fixes([0.5], { atMs: NOW_MS - 60_000 }), "waiting"],
  ["a fix from a mast", fixes([0.5], { accuracyM: 1500 }), "waiting"],
])("%s", (_, recent, verdict) => {
  expect(judgeStart(recent, NOW_MS)).toBe(verdict);
});

test("a car that has just pulled up may start", () => {
  const arrival = [40, 30, 20, 10, 4, 0, 0, 0];
  let metres = 0;
  const recent = fixes(arrival).map((fix) => ({
    ...fix,
    ...movedBy(HERE, (metres += fix.speedKmh / 3.6), 0),
  }));
  expect(judgeStart(recent, NOW_MS)).toBe("parked");
});

test("a car at road speed is never taken for parked, whichever speeds go missing", () => {
  const reports = fc.array(fc.constantFrom("true", 0, null), { minLength: 1, maxLength: 15 });
  const property = fc.property(fc.integer({ min: 25, max: 200 }), reports, (trueKmh, speeds) => {
    const recent = fixes(
      speeds.map((speed) => (speed === "true" ? trueKmh : speed)),
      { trueKmh },
    );
    expect(judgeStart(recent, NOW_MS)).not.toBe("parked");
  });
  fc.assert(property, { seed: 1 });
});

test.each([-120, -7, 7, 120])(
  "with the phone's clock %i s ahead, fixes that keep coming decide",
  (aheadS) => {
    const arriving = (recent) => recent.map((fix) => ({ ...fix, arrivedMs: fix.atMs + aheadS * 1000 }));
    const judge = (recent) => judgeStart(arriving(recent), NOW_MS + aheadS * 1000);
    expect(judge(fixes(Array(5).fill(0)))).toBe("parked");
    expect(judge(fixes(Array(5).fill(40), { trueKmh: 40 }))).toBe("moving");
  },
);

test("old fixes that arrive together prove nothing", () => {
  const arrivedMs = NOW_MS + 120_000;
  expect(judgeStart(fixes(Array(10).fill(0), { arrivedMs }), arrivedMs)).toBe("waiting");
});
