import { change, hop, steady } from "../../../test/drives.js";
import { dips, fastRoad, withFuel } from "../../../test/fuelledDrives.js";
import { SURGING, repeat } from "../../../test/series.js";
import { storyOfLast } from "../../../test/stories.js";
import { FORMATS } from "../../utils/format.js";
import { trendOf } from "../analysis/findUsual.js";
import { ownDrivingOf } from "../analysis/findings/ownDriving.js";
import { againstUsual } from "../analysis/findings/usualFindings.js";
import { wordFinding } from "./wordFinding.js";

const said = ({ title, detail, text }) => [title, detail, text].filter(Boolean).join(" ");
const groupOf = ({ steps }, owner) => steps[0].chart.groups.find((group) => group.owner === owner).rows;

const afterThree = (usual, last) => storyOfLast([usual, usual, usual, last]);

describe("the answer names its chart's largest bar", () => {
  const NO_HISTORY = { explanation: { fuel: {}, usual: {} } };
  const answerFor = (shares, others) => {
    const steps = Object.entries(shares).map(([cause, share]) => ({
      cause,
      owner: cause === "rest" ? null : "road",
      share,
    }));
    const share = steps.reduce((total, step) => total + step.share, 0);
    const verdict = { by: "journey", trend: trendOf(share, 0.025), share, fuelL: null };
    const answer = againstUsual(verdict, steps, NO_HISTORY);
    return wordFinding({ ...answer, ...others }, FORMATS.metric);
  };

  test("when that is what the driving does not explain", () => {
    expect(answerFor({ rest: 0.27, stops: 0.25, hills: 0.08 })).toMatchObject({
      title:
        "60% more fuel than usual on this journey, mostly from more stop-and-go and something the app cannot see.",
      detail: expect.stringMatching(/^The car burnt 27% more fuel than the driving explains/),
    });
  });

  test("when it pushed the other way", () => {
    expect(answerFor({ crawling: -0.18, stops: 0.15, cold: 0.12 }).text).toBe(
      "Less crawling traffic made up for some of it.",
    );
  });

  test("and does not call the driving usual right after naming a smoother pace", () => {
    expect(answerFor({ uneven: -0.1 })).toMatchObject({
      title: expect.stringMatching(/a smoother pace\.$/),
      text: "",
    });
    expect(answerFor({ stops: -0.1 }).text).toBe("Your own driving was as usual.");
  });

  test("when it is only a small part of the difference", () => {
    expect(answerFor({ stops: 0.06, hills: 0.05, cold: 0.05, crawling: 0.05, rest: 0.04 }).title).toMatch(
      /^25% more .*, partly from more stop-and-go\.$/,
    );
  });

  test("and the next, when the two make up most of it together", () => {
    expect(answerFor({ stops: 0.05, hills: 0.04, cold: 0.03 }).title).toMatch(
      /, mostly from more stop-and-go and the hills\.$/,
    );
  });

  test("when the trip came out as usual", () => {
    expect(answerFor({ stops: 0.08, crawling: -0.07 }).text).toMatch(
      /^Less crawling traffic made up for more stop-and-go\./,
    );
  });

  test("when what the driving does not explain was cancelled", () => {
    expect(answerFor({ rest: 0.06, crawling: -0.05 }).text).toMatch(
      /^Something the app cannot see added some, and less crawling traffic saved some\./,
    );
  });

  test.each([
    [0.08, 0, "8% more fuel than usual on this journey, but within the normal range."],
    [0.2, 1.5, "20% more fuel than usual on this journey, but the recording is 1.5 km longer."],
  ])("when a difference of %p gets no verdict", (share, extraKm, title) => {
    const steps = [
      { cause: "crawling", owner: "road", share: 0.16 },
      { cause: "stops", owner: "road", share: -0.08 },
      { cause: "ends", owner: "road", share: share - 0.08 },
    ];
    const usual = { differenceLPer100: 10 * share, scatterLPer100: 0.9, way: { extraKm } };
    const stored = {
      explanation: { ...NO_HISTORY.explanation, usual: { ...NO_HISTORY.explanation.usual, ...usual } },
    };
    const answer = againstUsual({ by: "journey", trend: "same", share, fuelL: null }, steps, stored);
    expect(wordFinding(answer, FORMATS.metric)).toMatchObject({
      title,
      text: "Crawling traffic added some, and less stop-and-go saved some. Your own driving was as usual.",
    });
  });

  test("and on a hybrid names the battery first", () => {
    expect(answerFor({ rest: 0.4 }, { isHybrid: true }).detail).toMatch(
      /explains\. Charging the battery can do that/,
    );
  });

  test("on a first trip too", async () => {
    const speeds = [...hop(50, 100), ...steady(0, 20), ...hop(50, 100)];
    const charging = withFuel(speeds, ({ fuelRateLh }) => ({ fuelRateLh: 2 * fuelRateLh }));
    const story = await storyOfLast([charging], { vehicle: { fuelType: "hybrid" } });
    expect(groupOf(story, null)[0].size).toBeGreaterThan(groupOf(story, "road")[0].size);
    expect(story.answer[0].title).toBe("Something the app cannot see added the most fuel.");
  });
});

describe("blame", () => {
  test("comes with advice, also where the saving is a small share of the trip", async () => {
    const story = await afterThree(dips(0, 1800), dips(8, 1800));
    expect(story.answer[0].title).toMatch(/mostly from a less even pace/);
    expect(story.nextStep[0]).toMatchObject({ title: "Lift off earlier" });
    expect(story.nextStep[0].share).toBeLessThan(0.05);
  });

  test("is not given for a cent's worth", async () => {
    const story = await afterThree(dips(0, 120), dips(2, 120));
    expect(groupOf(story, "driver")[0].size).toBeGreaterThan(9);
    expect(story.answer[0].text).toMatch(/Your own part came to very little fuel\./);
    expect(story.nextStep[0].title).toBe("Little to gain");
  });
});

describe("praise is only for what was at stake", () => {
  const WAITING = [...hop(60, 300), ...steady(0, 600), ...hop(60, 300)];
  const swinging = (low, top) => [
    ...change(0, top, 12),
    ...repeat(40, [...change(top, low, 6), ...change(low, top, 8)]),
    ...change(top, 0, 12),
  ];
  const switchedOff = (_, kmh) => !kmh && { rpm: 0, fuelRateLh: 0 };

  test.each([
    ["a town trip after motorways", "road", "speed", withFuel(fastRoad(130, 400)), withFuel(hop(50, 900))],
    [
      "half as much motorway, driven as fast",
      "road",
      "speed",
      withFuel(fastRoad(130, 400)),
      withFuel([...fastRoad(130, 200), ...hop(50, 500)]),
    ],
    [
      "the same motorway, slower",
      "driver",
      "speed",
      withFuel(fastRoad(130, 400)),
      withFuel(fastRoad(100, 520)),
    ],
    [
      "an open road after the town",
      "road",
      "uneven",
      withFuel(swinging(30, 50)),
      withFuel(fastRoad(80, 300)),
    ],
    ["the same town, more evenly", "driver", "uneven", withFuel(swinging(30, 50)), withFuel(hop(40, 570))],
    ["no wait", "road", "waiting", withFuel(WAITING), withFuel(repeat(2, hop(60, 300)))],
    [
      "the same wait with the engine off",
      "driver",
      "waiting",
      withFuel(WAITING),
      withFuel(WAITING, switchedOff),
    ],
  ])("%s is the %s's doing", async (_, owner, cause, usual, last) => {
    const story = await afterThree(usual, last);
    expect(groupOf(story, owner).find((row) => row.cause === cause).size).toBeLessThan(-5);
    expect(/own driving took about \d+% less/.test(story.answer[0].text)).toBe(owner === "driver");
    expect(story.nextStep[0].title === "Keep it up").toBe(owner === "driver");
  });

  test("less surging in a queue is the traffic's doing", async () => {
    const queued = [...hop(40, 250), ...change(0, 10, 5), ...steady(10, 1200), ...change(10, 0, 5)];
    const story = await afterThree(withFuel(swinging(30, 50)), withFuel(queued));
    expect(groupOf(story, "road").find((row) => row.cause === "uneven").size).toBeLessThan(-15);
    expect(said(story.answer[0])).toMatch(/Your own driving was as usual\./);
    expect(story.nextStep[0].title).toBe("Nothing to change at the wheel");
  });
});

test("a little more speed is blamed on the usual way, and not on another", () => {
  const history = Array(11).fill({ km: 10, litres: { speed: 0.02 } });
  const usual = { by: "journey", history, tripIds: [1, 2, 3, 4, 5], usualLPer100: 6 };
  const verdictOn = (isOther) =>
    ownDrivingOf([{ cause: "speed", owner: "driver", share: 0.04 }], { ...usual, way: { isOther } }).verdict;
  expect([false, true].map(verdictOn)).toEqual(["worse", "ordinary"]);
});

test("the next step's moment is stretch A, though another cause has a costlier one", async () => {
  const spells = [SURGING.slice(0, 135), steady(50, 200), SURGING.slice(15, 135), change(50, 0, 15)].flat();
  const { nextStep, stretch } = await storyOfLast([withFuel([...spells, ...fastRoad(130, 400)])]);
  expect(nextStep[0]).toMatchObject({ change: "smooth", stretch: { number: 1, cause: "uneven" } });
  expect(stretch[1].fuelL).toBeGreaterThan(stretch[0].fuelL);
});

test.each([
  [2.9, 7500, "From minute 125 to 129,"],
  [3.1, 7500, "From 2 h 5 min to 2 h 9 min into the trip,"],
  [3.1, 10, "In the first 4 min,"],
])("a moment of a %d h trip is counted as its timeline's axis is", (hours, fromS, words) => {
  const moment = { fromS, toS: fromS + 240, tripS: hours * 3600, fuelL: 0.1, cost: null };
  expect(wordFinding({ kind: "stretch", cause: "waiting", ...moment }, FORMATS.metric).text).toContain(words);
});
