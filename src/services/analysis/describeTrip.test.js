import { NO_FIX, PETROL_CAR, analyse, change, drive, hop, steady, withEngine } from "../../../test/drives.js";
import { legsOf, seriesOf } from "../../../test/steadySeries.js";
import { FORMATS } from "../../utils/format.js";
import { describeTrip } from "./describeTrip.js";
import { steadySentence } from "./steady/describeSteady.js";
import { measureSteady } from "./steady/tripCurve.js";

const wordsOf = async (samples, { vehicle, baseline = [], units = "metric", faultCodes } = {}) => {
  const { figures, report, signals } = await analyse(samples, vehicle, faultCodes);
  return describeTrip(
    { trip: { ...PETROL_CAR, ...vehicle, ...figures, baseline }, report, signals },
    FORMATS[units],
  );
};
const kindsOf = (notes) => notes.map(({ kind }) => kind);
const times = (count, speeds) => Array(count).fill(speeds).flat();

const LIGHTS = times(8, [...hop(45, 50), ...steady(0, 40)]).slice(0, -40);
const SURGING = [
  ...change(0, 50, 15),
  ...times(12, [...change(50, 90, 10), ...change(90, 50, 10)]),
  ...change(50, 0, 15),
];
const MOTORWAY = hop(130, 1200).map((kmh, t, all) => Math.min(kmh, 3 * t, 3 * (all.length - 1 - t)));
const engine = (readings) =>
  withEngine((sample) => ({
    rpm: 1800,
    fuelRateLh: 0.8 + sample.gpsSpeedKmh / 16,
    ...(readings?.(sample) ?? {}),
  }));

describe("a report leads with what mattered most, and ends with the best change", () => {
  test.each([
    [
      "surging",
      SURGING,
      /^Speeding up only to slow down again cost \d+% of the fuel, about 0\.\d\d L\.$/,
      /lift off early/,
    ],
    ["speed", MOTORWAY, /^Driving above 100 km\/h cost \d+% of the fuel/, /Holding 120 instead of 130 km\/h/],
    [
      "a wait",
      [...steady(0, 900), ...hop(50, 200)],
      /^Waiting with the engine running cost/,
      /switch the engine off/,
    ],
    ["nothing", hop(70, 900), /^A steady trip: about 9\d% of the fuel/, /keep driving it this way/],
  ])("%s", async (_, speeds, headline, advice) => {
    const words = await wordsOf(drive(speeds, engine()));
    expect(words.headline).toMatch(headline);
    expect(words.sentences.at(-1)).toMatch(advice);
    expect(words.notes).toEqual([]);
  });

  test("a short trip on a cold engine", async () => {
    const words = await wordsOf(
      drive(
        hop(50, 300),
        engine(({ t }) => ({ coolantC: Math.round(5 + t / 8) })),
      ),
    );
    expect(words.headline).toMatch(/^Warming up the cold engine cost/);
    expect(words.sentences.at(-1)).toMatch(/join short trips/);
    expect(words.engineNotes[0].text).toMatch(/^Cold start, at 5 °C/);
  });
});

test("red lights are put down to the route", async () => {
  const { headline, sentences } = await wordsOf(drive(LIGHTS, engine()));
  expect(headline).toMatch(/^Stop-and-go traffic/);
  expect(sentences[0]).toMatch(/7 stops.*not your driving/);
  expect(sentences.join(" ")).not.toMatch(/switch the engine off|gentl/);
});

test.each([
  ["lights", LIGHTS],
  ["surging", SURGING],
  ["speed", MOTORWAY],
])("with the phone alone, litres are estimates and never the headline: %s", async (_, speeds) => {
  const { headline, sentences, notes, takeaways } = await wordsOf(drive(speeds));
  expect(headline).toMatch(/mattered most: .*\d/);
  expect(headline).not.toMatch(/\d L\b/);
  const amounts = sentences.join(" ").match(/\w+ [\d.]+ L\b/g);
  expect(amounts.filter((amount) => !amount.startsWith("estimated"))).toEqual([]);
  expect(kindsOf(notes)).toEqual(["estimate"]);
  expect(JSON.stringify(takeaways)).not.toMatch(/idl/i);
});

test("US words hold no metric unit, and name round speeds", async () => {
  const baseline = [{ distanceKm: 40, lPer100: 9 }];
  const words = await wordsOf(
    drive(
      MOTORWAY,
      engine(({ t }) => ({ coolantC: 20 + t / 9 })),
    ),
    { units: "us", baseline },
  );
  expect(JSON.stringify(words)).not.toMatch(/km|\d L\b|°C|\d m\b/);
  expect(words.headline).toMatch(/^Driving above 60 mph/);
  expect(words.sentences.at(-1)).toMatch(/Holding 75 instead of 80 mph would save about 0\.\d+ gal/);
  expect(words.takeaways.comparison).toMatch(
    /^3\d% better than your previous trip: 3\d\.\d mpg against 26\.1 mpg\.$/,
  );
});

test("a diesel's air flow appears once, as a ceiling", async () => {
  const words = await wordsOf(drive(steady(60, 600), withEngine({ rpm: 1500, mafGs: 20 })), {
    vehicle: { fuelType: "diesel" },
  });
  expect(JSON.stringify(words).match(/0\.99 L.{8}|1\.00 L.{8}/g)).toEqual([
    expect.stringMatching(/at most$/),
  ]);
  expect(kindsOf(words.notes)).toEqual(["noFuel"]);
});

test("a gap and a lost adapter each say how much was covered", async () => {
  const edit = (sample) =>
    sample.t < 360 ? engine()(sample) : sample.t >= 420 && sample.t < 540 ? null : {};
  const { notes } = await wordsOf(drive(steady(60, 600), edit));
  expect(notes).toEqual([
    { kind: "gaps", text: expect.stringMatching(/80% was recorded.*battery/) },
    { kind: "mixed", text: expect.stringMatching(/60% of the distance/) },
  ]);
});

test("easing off has one price in a report, also when the car's curve sets it", async () => {
  const carCurve = measureSteady(seriesOf(legsOf({ 90: 5, 110: 6, 130: 7.5 })), PETROL_CAR).curve;
  const { figures, report, signals } = await analyse(drive(MOTORWAY, engine()));
  const stored = { trip: { ...PETROL_CAR, ...figures, baseline: [] }, report, signals };
  const advice = describeTrip(stored, FORMATS.metric, carCurve).sentences.at(-1);
  const [, speeds, litres] = steadySentence(report.steady, FORMATS.metric, carCurve).match(
    /at (.*) would.* about (.* L)/,
  );
  expect(advice).toContain(`Holding ${speeds} would save about ${litres}`);
});

test("a climb inside a gap is told apart from the climb that was recorded", async () => {
  const hill = ({ t }, metres) =>
    t > 150 && t < 300 ? null : { altM: 100 + Math.max(0, 80 - Math.abs(metres - 5500) / 40) };
  const { takeaways } = await wordsOf(drive(hop(60, 600), hill));
  expect(takeaways.elevation).toMatch(
    /rose by at least 7\d m.* The 1\d m climbed counts only the recorded part/,
  );
});

test("an adapter lost with no GPS to stand in does not claim the whole distance", async () => {
  const edit = (sample) => (sample.t > 200 && sample.t < 220 ? null : { ...engine()(sample), ...NO_FIX });
  const { notes } = await wordsOf(drive(steady(60, 600), edit));
  expect(notes.at(-1)).toEqual({ kind: "mixed", text: expect.stringMatching(/fuel is not counted/) });
});

test("every engine note has a caveat", async () => {
  const ailing = engine(() => ({ coolantC: 35, voltageV: 11.5 }));
  const { engineNotes } = await wordsOf(drive(hop(60, 1000), ailing), {
    faultCodes: [{ t: 0, code: "P0128" }],
  });
  expect(kindsOf(engineNotes)).toEqual(["dtc_present", "low_voltage", "coolant_slow", "warmUp"]);
  for (const { caveat } of engineNotes) expect(caveat).toMatch(/\w+ \w+/);
});
