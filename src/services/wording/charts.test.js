import { FORMATS } from "../../utils/format.js";
import { wordComparison, wordHills } from "./charts.js";

test.each([
  [5, 0, "The 5 before averaged 6.1 L/100 km."],
  [5, 2, "The 5 before, some on other roads, averaged 6.1 L/100 km."],
  [5, 5, "The 5 before, on other roads, averaged 6.1 L/100 km."],
  [1, 1, "The one before, on another road, averaged 6.1 L/100 km."],
])(
  "the comparison of %i trips, %i of them on other roads, gives no verdict",
  (count, otherRoadCount, text) => {
    const finding = { metric: "lPer100", value: 9, average: 6.1, earlier: Array(count), otherRoadCount };
    expect(wordComparison(finding, FORMATS.metric).text).toBe(text);
  },
);

test.each([
  [{ ending: "higher", climbM: 120, endM: 30 }, "The road climbed 120 m.", /ended 30 m higher/],
  [{ ending: "lower", climbM: 20, endM: -400 }, "The road ended 400 m lower than it began.", /climbed 20 m/],
])("a hilly road's line is about its climb or its fall, whichever is larger: %j", (road, text, detail) => {
  expect(wordHills({ shape: "hilly", ...road }, FORMATS.metric)).toMatchObject({
    text,
    detail: expect.stringMatching(detail),
  });
});
