import { analyse, hop } from "../../../../test/drives.js";
import { withFuel } from "../../../../test/fuelledDrives.js";
import { SURGING } from "../../../../test/series.js";
import { reportOfLast } from "../../../../test/stories.js";
import { FORMATS } from "../../../utils/format.js";
import { wordFuelRing } from "../../wording/figures.js";
import { fuelRingOf } from "./fuelRing.js";

const ROAD = withFuel(hop(60, 600));
const burning = (factor) => ROAD.map((sample) => ({ ...sample, fuelRateLh: factor * sample.fuelRateLh }));
const withoutEngine = ({ rpm, fuelRateLh, wheelSpeedKmh, coolantC, ...sample }) => sample;

const explanationOfLast = async (...drives) =>
  reportOfLast(await Promise.all(drives.map((samples) => analyse(samples)))).explanation;
const ringOfLast = async (...drives) => fuelRingOf(await explanationOfLast(...drives));
const sharesOf = ({ totalL, parts }) =>
  Object.fromEntries(parts.map(({ kind, fuelL }) => [kind, Number((fuelL / totalL).toFixed(2))]));

test.each([
  [1.25, { base: 0.8, over: 0.2 }, ["Similar trips", "Extra"]],
  [0.8, { used: 1, under: 0.25 }, ["Used", "Less than similar trips"]],
  [1.048, { base: 0.95, over: 0.05 }, ["Similar trips", "Extra"]],
  [1.01, { same: 1 }, ["As on similar trips"]],
])("a trip that burns %p times its usual is divided as %j", async (factor, shares, labels) => {
  const ring = await ringOfLast(ROAD, ROAD, burning(factor));
  expect(sharesOf(ring)).toEqual(shares);
  expect(wordFuelRing(ring, FORMATS.metric)).toMatchObject({ over: null, under: "litres", labels });
});

test("a first trip is divided into steady driving and what was added", async () => {
  const explanation = await explanationOfLast(withFuel(SURGING));
  const { against, parts } = fuelRingOf(explanation);
  const { steadyL } = explanation.added;
  expect(against).toBe("steady");
  expect(parts).toEqual([
    { kind: "base", fuelL: steadyL },
    { kind: "over", fuelL: explanation.fuel.measuredL - steadyL },
  ]);
});

test("a partly measured trip is divided into the measured and the estimated, with its range", async () => {
  const halfMeasured = ROAD.map((sample) => (sample.t < ROAD.length / 2 ? sample : withoutEngine(sample)));
  const explanation = await explanationOfLast(withFuel(SURGING), withFuel(hop(90, 1200)), halfMeasured);
  const ring = fuelRingOf(explanation);
  expect(sharesOf(ring)).toEqual({ base: expect.closeTo(0.5, 0), unmeasured: expect.closeTo(0.5, 0) });
  expect(wordFuelRing(ring, FORMATS.us)).toMatchObject({
    over: "about",
    under: "gallons",
    range: expect.stringMatching(/^[\d.]+ to [\d.]+ gal$/),
    labels: [`${FORMATS.us.fuel(explanation.fuel.measuredL)} measured`, "Estimated"],
  });
});

test("there is no ring of litres that are held back", async () => {
  expect(await ringOfLast(ROAD.map(withoutEngine))).toBeNull();
});
