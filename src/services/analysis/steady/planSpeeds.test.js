import { FORMATS } from "../../../utils/format.js";
import { dragPair, openingQuestion, pairAmong, speedChoices } from "./planSpeeds.js";

const { metric, us } = FORMATS;
const choicesIn = (format) => speedChoices({ reachKmh: [48, 161] }, format);

test("the speeds on offer are round in the driver's unit, and within the curve's reach", () => {
  const shown = (format) => choicesIn(format).map((kmh) => format.speed.convert(kmh).toFixed(1));
  expect(shown(metric).join(" ")).toMatch(/^50.0 55.0 .* 160.0$/);
  expect(shown(us).join(" ")).toMatch(/^30.0 35.0 .* 100.0$/);
});

test.each([
  [119, metric, [110, 120]],
  [119, us, [70, 75]],
  [190, metric, [155, 160]],
])("a fast part at %d km/h opens on that pace and a step below", (kmh, format, speeds) => {
  const { pair } = openingQuestion({ km: 20, kmh }, format);
  expect(pairAmong(choicesIn(format), pair).map(format.speed.round)).toEqual(speeds);
});

test("dragging moves the nearer speed, and the two never meet", () => {
  const choices = choicesIn(metric);
  expect(dragPair([110, 130], 78, choices)).toEqual([80, 130]);
  expect(dragPair([80, 130], 111, choices)).toEqual([80, 110]);
  expect(dragPair([80, 85], 500, choices)).toEqual([80, 160]);
  expect(dragPair([80, 85], 82.4, choices)).toEqual([80, 85]);
});
