import { draftsOf } from "../../../server/draftsOf.js";
import { PETROL_CAR, analyse, drive, hop, steady, withEngine } from "../../../test/drives.js";
import { DAY_MS, SURGING } from "../../../test/series.js";
import { reportOfLast } from "../../../test/stories.js";
import { FORMATS } from "../../utils/format.js";
import { storyOf } from "../wording/storyOf.js";
import { currentReportOf, writtenReportOf } from "./currentReport.js";
import { buildPayload } from "./payload.js";
import { mapSections, sectionsSchema } from "./reply.js";

const SPEEDS = [...SURGING, ...steady(0, 600), ...hop(125, 600)];
const engineAt = ({ gpsSpeedKmh: kmh, t }) => {
  const workLh = kmh / 80 + (kmh / 68) ** 3 + (((SPEEDS[t + 1] ?? kmh) - kmh) * kmh) / 26;
  return { rpm: kmh ? 1800 : 800, fuelRateLh: Math.max(0, 1 + workLh), coolantC: 90 };
};
const WITH_ADAPTER = drive(SPEEDS, withEngine(engineAt));
const PHONE_ONLY = drive(SPEEDS);

/** What the server would answer, from a model that puts "Well:" before each draft. */
const writtenFor = async (analysis) => {
  const trip = { ...PETROL_CAR, ...analysis.figures };
  const drafts = await draftsOf(buildPayload({ ...analysis, trip }));
  const worded = mapSections(drafts, (item) => (item.draft ? { ...item, text: `Well: ${item.text}` } : item));
  return sectionsSchema.parse(JSON.parse(JSON.stringify(worded)));
};

const textsOf = (items) => items.map(({ text }) => text);
const reworded = (items) => textsOf(items).map((text) => `Well: ${text}`);
const allSaid = ({ sections, limits }) => textsOf([...Object.values(sections).flat(), ...limits]).join(" ");

/** Both reports of the last of `analyses`. */
const readBoth = (written, analyses, options, format = FORMATS.metric) => {
  const stored = reportOfLast(analyses, options);
  return { ai: currentReportOf(written, stored, format), story: storyOf(stored, format) };
};

let measured, unmeasured;
beforeAll(
  async () =>
    ([measured, unmeasured] = await Promise.all(
      [WITH_ADAPTER, PHONE_ONLY].map((samples) => analyse(samples)),
    )),
);

test.each(Object.keys(FORMATS))(
  "in %s units the model's words carry the amounts and costs of a trip that the pump has corrected since",
  async (units) => {
    const written = await writtenFor(measured);
    const { fuelUsedL, distanceKm } = measured.figures;
    const fillUps = [0, 8].map((trips) => ({
      id: `after ${trips}`,
      atMs: (trips + 0.5) * DAY_MS,
      litres: 8 * fuelUsedL * 1.15,
      odometerKm: trips * distanceKm,
      full: true,
      cost: 40,
    }));
    const { ai, story } = readBoth(written, Array(8).fill(measured), { fillUps }, FORMATS[units]);

    expect(story.total[0].fuelL).toBeGreaterThan(1.05 * fuelUsedL);
    const [total, usual, ...causes] = ai.sections.addedFuel;
    expect(textsOf([total, ...causes])).toEqual(reworded([...story.total, ...story.cause]));
    expect(total.text).toMatch(/It cost about €/);
    expect(usual.text).toContain(
      `5 earlier trips is ${FORMATS[units].consumption(story.comparison[0].average)}`,
    );
    expect(textsOf(ai.sections.changes)).toEqual(reworded(story.change));
    expect(allSaid(ai)).toMatch(/Corrected by your fill-ups/);
  },
);

test("the order is the Trip Report's, and an item that the server lacked is in the app's words", async () => {
  const written = await writtenFor(measured);
  expect(written.changes).toHaveLength(3);
  const { ai, story } = readBoth({ ...written, changes: written.changes.slice(1).reverse() }, [measured]);
  expect(textsOf(ai.sections.changes)).toEqual([story.change[0].text, ...reworded(story.change.slice(1))]);
});

test("a phone-only trip has shares until the car is known, then estimated litres, and never a running engine", async () => {
  const written = await writtenFor(unmeasured);
  const before = readBoth(written, [unmeasured]);
  expect(allSaid(before.ai)).not.toMatch(/\d L\b|engine (on|running)|idling/);
  expect(allSaid(before.ai)).toMatch(
    /Well: Long waits added an estimated \d+% of the fuel, if the engine ran/,
  );

  const stored = reportOfLast([measured, measured, measured, unmeasured]);
  const { sections } = currentReportOf(written, stored, FORMATS.metric);
  expect(sections.addedFuel[0].text).toMatch(/^The trip used an estimated \d/);
  expect(textsOf(sections.changes)).toEqual(reworded(storyOf(stored, FORMATS.metric).change));
  expect(sections.changes[0].text).toMatch(/an estimated [\d.]+ L/);
});

test.each(["pressure", "otherApp"])(
  "fuel from %s keeps its label, though the server took it for measured",
  async (source) => {
    const sums = { ...measured.sums, measured: { ...measured.sums.measured, source } };
    const { ai } = readBoth(await writtenFor(measured), [{ ...measured, sums }]);
    expect(
      allSaid(ai)
        .match(/(\w+) [\d.]+ L(?!\/)/g)
        .filter((words) => !words.startsWith("estimated")),
    ).toEqual([]);
    expect(ai.sections.addedFuel[0].text).toMatch(/^The trip used an estimated/);
  },
);

test("fuel for part of the way is not passed off as the trip's", async () => {
  const partial = await analyse(WITH_ADAPTER.map((sample, t) => (t < 950 ? sample : PHONE_ONLY[t])));
  const { ai } = readBoth(await writtenFor(partial), [partial]);
  expect(ai.sections.addedFuel[0].text).toMatch(/^Well: The \d\d% of the way that has fuel readings used/);
});

test("a ferry that took longer than the driving leaves the model its causes to word", async () => {
  const crossing = steady(20, 3 * SPEEDS.length);
  const shore = SPEEDS.length + crossing.length;
  const byFerry = await analyse(
    drive([...SPEEDS, ...crossing, ...SPEEDS], (sample) =>
      sample.t >= SPEEDS.length && sample.t < shore
        ? { wheelSpeedKmh: 0, rpm: 0, fuelRateLh: 0 }
        : withEngine(() => engineAt({ ...sample, t: sample.t % shore }))(sample),
    ),
  );
  expect(byFerry.figures.gapS).toBeGreaterThan(byFerry.figures.durationS / 2);
  const { ai, story } = readBoth(await writtenFor(byFerry), [byFerry]);
  expect(story.change).not.toEqual([]);
  expect(textsOf(ai.sections.changes)).toEqual(reworded(story.change));
});

test("a trip that is mostly missing has no causes, whatever the server made of the rest", async () => {
  const broken = await analyse(WITH_ADAPTER.filter(({ t }) => t < 230 || t > SPEEDS.length - 200));
  const { ai, story } = readBoth(await writtenFor(broken), [broken]);
  expect(story.answer[0].kind).toBe("mostlyMissing");
  expect(ai.sections.addedFuel.map(({ title }) => title)).toEqual(["This trip", story.answer[0].title]);
  expect(ai.sections.changes).toMatchObject([{ title: "Not known" }]);
});

test("a hint goes when the car is corrected to a hybrid, and fault codes never appear", async () => {
  const racing = drive(
    SPEEDS,
    withEngine((sample) => ({ ...engineAt(sample), rpm: 1800 })),
  );
  const codes = [{ t: 0, code: "P0128" }];
  const asPetrol = await analyse(racing, {}, codes);
  const written = await writtenFor(asPetrol);
  const hints = (analysis, vehicle) => readBoth(written, [analysis], { vehicle }).ai.sections.health;
  expect(hints(asPetrol).map(({ title }) => title)).toEqual(["High idle", "Warm start", "What was checked"]);
  const vehicle = { fuelType: "hybrid" };
  expect(textsOf(hints(await analyse(racing, vehicle, codes), vehicle))).toEqual([
    expect.stringMatching(/already warm/),
    expect.stringMatching(/^A hybrid runs its engine to its own plan/),
  ]);
});

test("a report from release 1.0.0 opens with today's figures, and can still be read as it was written", () => {
  const item = {
    title: "Traffic",
    text: "It added {fuel}, or {share}, in {stops}. You scored {score} with {harshEvents}, over {earlierTrips}.",
    amounts: {
      fuel: { kind: "fuel", value: 9.87 },
      share: { kind: "share", value: 0.004 },
      stops: { kind: "stops", value: 1 },
      score: { kind: "score", value: 80 },
      harshEvents: { kind: "harshEvents", value: 2 },
      earlierTrips: { kind: "earlierTrips", value: 5 },
    },
    caveat: "Maybe.",
  };
  const names = ["addedFuel", "inControl", "notInControl", "changes", "health"];
  const written = sectionsSchema.parse(Object.fromEntries(names.map((name) => [name, [item]])));
  const { ai, story } = readBoth(written, [measured]);
  expect(textsOf(ai.sections.addedFuel)).toEqual(textsOf([...story.total, ...story.cause]));
  expect(writtenReportOf(written, FORMATS.metric).sections.health[0].text).toBe(
    "It added 9.87 L, or under 1%, in 1 stop. You scored 80 out of 100 with 2 harsh events, over 5 earlier trips.",
  );
});
