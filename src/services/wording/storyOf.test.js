import { NO_FIX, analyse, change, drive, hop, steady, withEngine } from "../../../test/drives.js";
import { DAY_MS, SURGING, repeat } from "../../../test/series.js";
import { reportOfLast, storyOfLast } from "../../../test/stories.js";
import { FORMATS } from "../../utils/format.js";
import { storyOf } from "./storyOf.js";

const said = (findings) =>
  findings
    .flatMap(({ title, detail, text, caveat }) => [title, detail, text, caveat].filter(Boolean))
    .join(" ");
const kindsOf = (findings) => findings.map(({ kind }) => kind);
const rowsOf = ({ steps }) => steps[0].chart.groups.flatMap(({ rows }) => rows);

const LIGHTS = repeat(8, [...hop(45, 50), ...steady(0, 40)]).slice(0, -40);
const MOTORWAY = hop(130, 1200).map((kmh, t, all) => Math.min(kmh, 3 * t, 3 * (all.length - 1 - t)));
const OPEN_ROAD = hop(60, 600);
const JAMMED = [
  ...hop(60, 270),
  ...change(0, 12, 5),
  ...steady(12, 300),
  ...change(12, 0, 5),
  ...hop(60, 255),
];

/** A drive with an engine that burns for turning, for speed and for speeding up. */
const withFuel = (speeds, { factor = 1, readings } = {}) =>
  drive(
    speeds,
    withEngine((sample) => {
      const kmh = sample.gpsSpeedKmh;
      const gainKmh = (speeds[sample.t + 1] ?? kmh) - kmh;
      const workLh = kmh / 80 + (kmh / 68) ** 3 + (gainKmh * kmh) / 26;
      return { rpm: kmh ? 1800 : 800, fuelRateLh: factor * Math.max(0, 1 + workLh), ...readings?.(sample) };
    }),
  );
const afterFive = (usual, last, options) => storyOfLast([...Array(5).fill(usual), last], options);

describe("a first trip leads with what added most, and has one next step or none", () => {
  test.each([
    [
      "surging",
      SURGING,
      /^Surging and braking added the most fuel/,
      /^Lift off earlier Leaving a longer gap/,
    ],
    ["speed", MOTORWAY, /^High speed added/, /Averaging 120 km\/h instead of 130 km\/h/],
    [
      "a wait",
      [...steady(0, 900), ...hop(50, 200)],
      /^Long waits added/,
      /^Switch off while you wait From minute 0 to 15, /,
    ],
    ["red lights", LIGHTS, /^Slowing and stopping added.* 7 stops/, /^(Nothing to change|Lift off earlier)/],
    ["nothing", hop(70, 900), /^Nothing added much fuel/, /^Nothing to change/],
  ])("%s", async (_, speeds, answer, nextStep) => {
    const story = await storyOfLast([withFuel(speeds)]);
    expect(said(story.answer)).toMatch(answer);
    expect(said(story.nextStep)).toMatch(nextStep);
    expect(story.steps[0].chart.from.label).toBe("Steady driving");
    expect(story.limit).toEqual([]);
  });

  test("a long descent that its climbs used up is told", async () => {
    const rolling = drive(hop(60, 2400), (_, metres) => ({
      altM: 900 - metres / 150 + 130 * Math.sin(metres / 1270),
    }));
    expect((await storyOfLast([rolling])).answer[0].title).toMatch(
      /^The road fell 2\d\d m, but that saved no fuel/,
    );
  });

  test("a long descent is not called steady", async () => {
    const downhill = drive(hop(60, 1200), (_, metres) => ({ altM: 1500 - metres / 20 }));
    expect(said((await storyOfLast([downhill])).answer)).toMatch(/^The road fell (9\d\d|10\d\d) m/);
  });
});

describe("a later trip says why it differed", () => {
  test("a jam is the road's doing, and is given in minutes", async () => {
    const story = await afterFive(withFuel(OPEN_ROAD), withFuel(JAMMED));
    expect(said(story.answer)).toMatch(
      /^\d+% more fuel .* similar trips, mostly from crawling traffic\. You crawled for 5 min longer than usual\./,
    );
    expect(story.steps[0].chart.groups.map(({ owner }) => owner).slice(0, 2)).toEqual(["driver", "road"]);
  });

  test("the phone alone gives the same reason, as an estimate and without litres", async () => {
    const story = await afterFive(drive(OPEN_ROAD), drive(JAMMED));
    expect(story.answer[0].title).toMatch(/^An estimated \d+% more fuel .*, mostly from crawling/);
    expect(said([...story.answer, ...story.cause, ...story.nextStep])).not.toMatch(/\d L\b|idl/i);
    expect(story.steps[0].chart.from.figure).toBe("100%");
  });

  test("a small saving is advised once, and again only after a worse day", async () => {
    const dips = (count) =>
      withFuel([
        ...change(0, 60, 15),
        ...repeat(count, [...change(60, 35, 6), ...change(35, 60, 10), ...steady(60, 10)]),
        ...steady(60, 900 - 26 * count),
        ...change(60, 0, 15),
      ]);
    const [first, again, worse, better] = await Promise.all([
      storyOfLast([dips(4)]),
      afterFive(dips(4), dips(4)),
      afterFive(dips(0), dips(4)),
      afterFive(dips(10), dips(4)),
    ]);
    expect([first, again, worse, better].map(({ nextStep }) => nextStep[0].title)).toEqual([
      "Lift off earlier",
      "Nothing to change at the wheel",
      "Lift off earlier",
      "Keep it up",
    ]);
    expect([...again.change, ...better.change]).toEqual([]);
  });

  test("a count from trips of another length is given for this distance", async () => {
    const story = await afterFive(withFuel(LIGHTS), withFuel(hop(50, 800)));
    expect(story.answer[0].detail).toMatch(/^You had no stops, against a usual 1\d for the distance\./);
  });

  test("what the driving does not explain is shown as that, and earns a hint only when it lasts", async () => {
    const [usual, thirsty] = [withFuel(OPEN_ROAD), withFuel(OPEN_ROAD, { factor: 1.2 })];
    const once = await afterFive(usual, thirsty);
    expect(rowsOf(once)).toMatchObject([{ label: "Not explained", figure: "+20%" }]);
    expect(once.hint).toEqual([]);
    const { hint } = await storyOfLast([...Array(5).fill(usual), ...Array(3).fill(thirsty)]);
    expect(hint).toMatchObject([
      { text: expect.stringMatching(/^Since \d Jan 1970 .* 20% .*tyres/), caveat: expect.any(String) },
    ]);
  });

  test("trips on a hybrid's battery give no percentage in the thousands, before or after", async () => {
    const vehicle = { fuelType: "hybrid" };
    const electric = withFuel(OPEN_ROAD, { readings: ({ t }) => t > 30 && { rpm: 0, fuelRateLh: 0 } });
    const onBattery = await afterFive(withFuel(OPEN_ROAD), electric, { vehicle, units: "us" });
    expect(onBattery.answer[0].title).toBe("The battery did most of the work.");
    expect([...onBattery.cause, ...onBattery.nextStep]).toEqual([]);
    const onFuel = await afterFive(electric, withFuel(OPEN_ROAD), { vehicle });
    expect(said(onFuel.answer)).not.toMatch(/usual/);
    expect(said(onFuel.comparison)).toMatch(/no verdict .* not rest on 5 of these.* Your previous 5/);
  });

  test("a trip that is far from its usual gets no percentage", async () => {
    const story = await afterFive(withFuel(hop(60, 120)), withFuel([...steady(0, 1800), ...hop(60, 120)]));
    expect(said(story.answer)).toMatch(
      /^Several times the fuel of similar trips, for the distance\. .* Long waits with the engine running/,
    );
  });
});

describe("a trip with fuel for part of the way", () => {
  const partial = withFuel(OPEN_ROAD).map((sample, t) => (t < 150 ? sample : drive(OPEN_ROAD)[t]));

  test("gets no verdict, promises no comparison, and does not pass for whole", async () => {
    for (const story of [await storyOfLast([partial]), await afterFive(withFuel(OPEN_ROAD), partial)]) {
      expect(story.answer[0].title).toMatch(/^Fuel was measured for only 2\d% of the way/);
      expect(story.comparison[0].text).toMatch(/is not compared with others\.$/);
      expect(story.answer[0].text).toMatch(/The whole trip took an estimated [\d.]+ L\.$/);
      expect(story.phases[0].isWhole).toBe(false);
      expect(said(story.limit)).toMatch(/adapter was lost/);
    }
  });

  test("is named as skipped by the next comparison", async () => {
    const { comparison } = await storyOfLast([withFuel(OPEN_ROAD), partial, withFuel(OPEN_ROAD)]);
    expect(said(comparison)).toMatch(/It leaves out 1 trip.* Your previous trip/);
  });
});

test("money appears only with a price, and the next step has its worth over a year", async () => {
  const [unpriced, priced] = await Promise.all(
    [null, 2].map((pricePerL) => storyOfLast(Array(8).fill(withFuel(SURGING)), { vehicle: { pricePerL } })),
  );
  expect(said(Object.values(unpriced).flat())).not.toMatch(/€/);
  expect(priced.total[0].cost).toBeCloseTo(2 * priced.total[0].fuelL);
  for (const { text } of priced.cause) expect(text).toMatch(/\(€\d/);
  expect(priced.nextStep[0].detail).toMatch(/worth an estimated €\d+ in a year of [\d,]+00 km\./);
});

test("a report that the pump corrects says by how much, and its charts follow", async () => {
  const drives = Array(8).fill(withFuel(hop(90, 1200)));
  const plain = await storyOfLast(drives);
  const { fuelL, lPer100 } = plain.total[0];
  const fillUps = [0, 8].map((trips) => ({
    id: `after ${trips}`,
    atMs: (trips + 0.5) * DAY_MS,
    litres: 8 * fuelL * 1.1,
    odometerKm: (100 * trips * fuelL) / lPer100,
    full: true,
    cost: null,
  }));
  const corrected = await storyOfLast(drives, { fillUps });
  const factor = corrected.total[0].fuelL / fuelL;
  expect(factor).toBeGreaterThan(1.04);
  expect(said(corrected.limit)).toContain(
    `to ${Math.round(100 * (factor - 1))}% more fuel than the car reported`,
  );
  expect(corrected.phases[0].total).toBeCloseTo(corrected.total[0].fuelL);
  expect(corrected.timeline[0].peakLh).toBeCloseTo(factor * plain.timeline[0].peakLh);
});

test("US words hold no metric unit, and name the limit that was measured", async () => {
  const warming = withFuel(MOTORWAY, { readings: ({ t }) => ({ coolantC: Math.min(90, 20 + t / 9) }) });
  const story = await afterFive(withFuel(OPEN_ROAD), warming, { units: "us" });
  expect(said(Object.values(story).flat())).not.toMatch(/km|\d L\b|°C|\d m\b/);
  expect(said(story.cause)).toMatch(/Driving above 62 mph/);
});

test("a diesel's air flow appears once, as a ceiling", async () => {
  const story = await storyOfLast([drive(steady(60, 600), withEngine({ rpm: 1500, mafGs: 20 }))], {
    vehicle: { fuelType: "diesel" },
  });
  expect(said(Object.values(story).flat()).match(/(0\.99|1\.00) L.{8}/g)).toEqual([
    expect.stringMatching(/at most$/),
  ]);
  expect(kindsOf(story.limit)).toEqual(["noFuel"]);
});

describe("what is missing is said", () => {
  const withGap = (fromT, toT) => drive(OPEN_ROAD, ({ t }) => (t >= fromT && t < toT ? null : {}));

  test("a trip that was cut short", async () => {
    const { limit } = await storyOfLast([withFuel(OPEN_ROAD)], { endedBy: "interrupted" });
    expect(said(limit)).toMatch(/^This trip was cut short/);
  });

  test.each([
    [{ gaps: { km: 0.6, atStart: false, atEnd: true } }, /The end of this trip was not recorded.* 0\.6 km/],
    [{ gaps: { km: 0, uncountedKm: 0.4 } }, /^Recording was interrupted .* 0\.4 km .* not counted/],
    [
      { carried: { km: 28, seconds: 3600, gapS: 0 } },
      /ferry or a tow .* 28\.0 km in 1 h .* not counted as driving/,
    ],
    [
      { fuel: { source: "airflow", rejected: [{ source: "engine", why: "stuck" }] } },
      /fuel rate reading did not follow the driving.* comes from its air flow instead/,
    ],
    [
      { fuel: { source: "engine", rejected: [{ source: "engine", why: "stuck", partly: true }] } },
      /fuel rate reading was stuck for part of the way, and was not used there\. If this/,
    ],
    [{ fuel: { source: "airflow", rejected: [], looksDiesel: true } }, /behaves like a diesel/],
    [{ fuel: { missing: "adapterLost", rejected: [] } }, /adapter was lost before it could measure any fuel/],
  ])("what the cleaning found: %j", async (found, note) => {
    const stored = reportOfLast([await analyse(withFuel(OPEN_ROAD))]);
    const { limit } = storyOf({ ...stored, report: { ...stored.report, ...found } }, FORMATS.metric);
    expect(limit).toMatchObject([{ weight: "warning" }]);
    expect(said(limit)).toMatch(note);
  });

  test("a gap, with its time and distance", async () => {
    expect(said((await storyOfLast([withGap(200, 320)])).limit)).toMatch(/^2 min not recorded .* 2\.0 km/);
  });

  test("too little to say is followed by no cause, advice or verdict", async () => {
    const story = await afterFive(drive(OPEN_ROAD), withGap(100, 520));
    expect(story.answer[0].text).toBe("That is too little to say where the fuel went.");
    expect([...story.steps, ...story.cause, ...story.nextStep, ...story.stretch]).toEqual([]);
    expect(story.comparison[0].whyNot).toBe("partial");
  });

  test("a climb inside a gap is told apart from the climb that was recorded", async () => {
    const hill = ({ t }, metres) =>
      t > 150 && t < 300 ? null : { altM: 100 + Math.max(0, 80 - Math.abs(metres - 5500) / 40) };
    expect(said((await storyOfLast([drive(OPEN_ROAD, hill)])).hills)).toMatch(
      /The recorded part climbed 1\d m.* rose by at least 7\d m/,
    );
  });

  test("an adapter lost with no GPS to stand in does not claim the whole distance", async () => {
    const samples = withFuel(steady(60, 600)).flatMap((sample) =>
      sample.t > 200 && sample.t < 220 ? [] : { ...sample, ...NO_FIX },
    );
    expect(said((await storyOfLast([samples])).limit)).toMatch(/fuel is not counted/);
  });
});

test("every engine note has a caveat", async () => {
  const ailing = withFuel(hop(60, 1000), { readings: () => ({ coolantC: 35, voltageV: 11.5 }) });
  const { engine } = await storyOfLast([ailing], { faultCodes: [{ t: 0, code: "P0128" }] });
  expect(engine.map(({ title }) => title)).toEqual([
    "Fault codes",
    "Low voltage",
    "Slow warm-up",
    "Cold start",
  ]);
  for (const { caveat } of engine) expect(caveat).toMatch(/\w+ \w+/);
});
