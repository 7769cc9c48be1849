import { randomInt, randomUniform } from "d3-random";
import { toColumns } from "../../src/services/shapes/channels.js";
import { samplesFromDrive } from "../../src/services/simulation/driveSamples.js";
import { randomFrom, simulateDrive } from "../../src/services/simulation/simulateDrive.js";
import { takeIn } from "../../src/services/trips/takeIn.js";
import { storyOf } from "../../src/services/wording/storyOf.js";
import { FORMATS } from "../../src/utils/format.js";
import { ROADS, addDrive } from "../../test/diaries.js";
import { openScratchStorage } from "../lib/nodeStorage.js";
import { readAiReport } from "./aiContradictions.js";
import { contradictionsIn } from "./contradictions.js";
import { loadReportsOf } from "./loadReports.js";

const TRIPS_OF_A_CAR = 16;

const within = (rows, from, to) => (row) => row.tS > from * rows.length && row.tS < to * rows.length;
const withoutEngine = ({ tS, lat, lon, altM, gpsSpeedKmh, accuracyM }) => ({
  tS,
  lat,
  lon,
  altM,
  gpsSpeedKmh,
  accuracyM,
});

/** What can befall a drive, each by a `size` between 0 and 1. */
const TWISTS = [
  (rows) => rows,
  (rows) => rows,
  (rows, size) => rows.filter((row) => !within(rows, 0.1, 0.1 + 0.8 * size)(row)),
  (rows, size) => rows.map((row) => (within(rows, size, 1)(row) ? withoutEngine(row) : row)),
  (rows, size) => rows.map((row) => ({ ...row, fuelRateLh: row.fuelRateLh * (0.7 + 0.8 * size) })),
  (rows, size) => rows.map((row) => ({ ...row, altM: row.altM - row.tS * size })),
  (rows, size) => {
    const waitS = Math.round(600 * size);
    const waiting = Array.from({ length: waitS }, (_, tS) => ({ ...rows[0], tS }));
    return [...waiting, ...rows.map((row) => ({ ...row, tS: row.tS + waitS }))];
  },
];

const seededDrives = (seed, fuelType) => {
  const random = randomFrom(seed);
  const [upTo, between] = [(count) => randomInt.source(random)(count)(), randomUniform.source(random)];
  return Array.from({ length: TRIPS_OF_A_CAR }, (_, day) => {
    const rows = simulateDrive({
      seed: 100 * seed + day,
      fuelType,
      durationS: 120 + upTo(1200),
      startCoolantC: between(-5, 90)(),
      haste: random(),
      swellPct: upTo(3),
    });
    const twisted = TWISTS[upTo(TWISTS.length)](rows, random());
    // Even seeds never have an adapter, so their car is never known.
    const phone = seed % 2 === 0 || random() < 0.3;
    return { name: `Seed ${seed}, day ${day}`, samples: samplesFromDrive(twisted, { phone }) };
  });
};

let scratch;
beforeAll(() => (scratch = openScratchStorage()));
afterAll(() => scratch.dispose());

const store = async ({ name, samples }, trip) => {
  const tripId = await takeIn(scratch.storage, { samples: toColumns(samples), title: name, ...trip });
  return tripId ? [tripId] : [];
};

const reportsOf = (seed, fuelType) =>
  loadReportsOf(
    scratch.storage,
    { fuelType, massClass: "medium", displacementL: null, pricePerL: seed % 3 ? 1.8 : null },
    seededDrives(seed, fuelType),
    store,
  );

test.each([
  [1, "petrol"],
  [2, "petrol"],
  [3, "diesel"],
  [4, "hybrid"],
  [5, "hybrid"],
  [7, "petrol"],
])("no report contradicts itself in any unit system: seed %i, %s", async (seed, fuelType) => {
  const reports = await reportsOf(seed, fuelType);
  expect(reports.length).toBeGreaterThan(TRIPS_OF_A_CAR / 2);
  const found = reports.flatMap((stored) =>
    contradictionsIn(stored).map((line) => `${stored.drive.name}, ${line}`),
  );
  expect(found).toEqual([]);

  // Agreement would be cheap if the app threw the model's words away.
  const causes = reports.flatMap((stored) => readAiReport(stored, FORMATS.us).sections.addedFuel.slice(2));
  expect(causes.filter(({ isReworded }) => isReworded).length).toBeGreaterThan(0.8 * causes.length);
});

const journeyReportsOf = (drives) =>
  loadReportsOf(
    scratch.storage,
    { fuelType: "petrol", massClass: "medium", pricePerL: 1.8 },
    drives.map((drive, day) => ({ day, ...drive })),
    async ({ road = ROADS.toWork, ...drive }, { vehicle }) => [
      await addDrive(scratch.storage, vehicle, road, drive),
    ],
  );

test.each([false, true])("nor does one on a journey with two ways, with phone alone %s", async (phone) => {
  const late = (rows) => rows.slice(25);
  const drives = [
    ...[{}, {}, {}, { isHurried: true }, { alter: late }, { road: ROADS.errand }],
    ...[{ road: ROADS.toWorkByNorth }, { road: ROADS.toWorkByNorth, isHurried: true }, { road: ROADS.home }],
  ];
  const reports = await journeyReportsOf(drives.map((drive) => ({ phone, ...drive })));
  expect(reports.flatMap((stored) => contradictionsIn(stored))).toEqual([]);

  // The server knows of no way, so the device puts it into the AI Report.
  const [change] = readAiReport(reports[6], FORMATS.metric).sections.changes;
  expect(change).toMatchObject({ title: "Take your usual way" });
  expect(JSON.stringify(reports[6].aiReport)).not.toMatch(/usual way|journey/);
});

describe("the search finds a contradiction that is put in", () => {
  let stored;
  beforeAll(async () => {
    stored = (await journeyReportsOf([{}, {}, { isHurried: true }])).pop();
  });
  const reword = (topic, from, to) => (story) =>
    (story[topic][0] = { ...story[topic][0], text: story[topic][0].text.replace(from, to) });

  test.each([
    ["exceeds its cause", reword("change", /save about \d/, "save about 9")],
    ["cost or save nothing", reword("nextStep", /about [\d.]+/, "about 0.00")],
    ["a peak is not the chart's", (story) => story.timeline[0].timeline.speedKmh.fill(50)],
    ["followed by a cause", reword("answer", /.*/, "That is too little to say.")],
    ["do not add up", (story) => (story.answer[0].title = "77% more fuel than usual on this journey.")],
    ["or not its steps'", (story) => (story.steps[0].chart.groups[0].rows[0].figure = "+77%")],
    ["ranks or prices the changes otherwise", reword("change", /save about \d/, "save about 9")],
    ["another total, or other causes", reword("total", /used \d/, "used 9")],
    [
      "skips its chart's largest bar",
      ({ steps: [{ steps, chart }] }) => {
        steps.push({ share: 0.7 });
        chart.groups[0].rows.push({ cause: "rest", figure: "+70%", text: "" });
      },
    ],
    ["blame stands above", (story) => (story.nextStep[0].title = "Nothing to change")],
    [
      "never at stake",
      (story) => {
        story.steps[0].chart.groups[0].rows.push({ cause: "waiting", size: -4, figure: "−4%", text: "" });
        story.nextStep[0].title = "Keep it up";
      },
    ],
    ["opens another stretch", (story) => (story.nextStep[0].stretch = { number: 3 })],
    ["the list and the report", (story) => (story.answer[0].title = "The battery did most of the work.")],
    ["are too long", reword("answer", /$/, " And so on.".repeat(20))],
    ["which usual it used", (story) => (story.answer[0].title = "5% more fuel than usual.")],
    ["not said to be of fuel", reword("answer", /.*/, "Your own driving added 5%.")],
    [
      "not the trip's less the usual",
      (story) => (story.answer[0].title = "9 L more than usual on this journey."),
    ],
    ["is called another", reword("answer", /.*/, "This way is 1 km shorter.")],
    [
      "the next step is another change",
      (story) => (story.answer[0].title = "5% more fuel, mostly from a way that is 2 km longer."),
    ],
    [
      "saves more than the other added",
      (story) =>
        story.change.push({ ...story.change[0], change: "usualWay", text: "It would save about 9 L." }),
    ],
    ["praise has no bar", (story) => (story.nextStep[0].title = "Keep it up")],
    ["beside other litres", (story) => (story.total[0].cost *= 2)],
    ["the name of a phase", (story) => (story.cause[0].title = "Climbing")],
  ])("%s", (rule, spoil) => {
    const tell = (...given) => {
      const story = structuredClone(storyOf(...given));
      spoil(story);
      return story;
    };
    expect(contradictionsIn(stored, tell)).toContainEqual(expect.stringContaining(rule));
  });

  test("the units change a claim", () => {
    const tell = (report, format) => ({
      ...storyOf(report, format),
      ...(format.units === "us" && { stretch: [] }),
    });
    expect(contradictionsIn(stored, tell)).toContainEqual(
      expect.stringContaining("us: the units change a claim"),
    );
  });
});
