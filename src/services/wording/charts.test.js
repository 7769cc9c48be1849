import { FORMATS } from "../../utils/format.js";
import { wordComparison, wordHills } from "./charts.js";

test.each([
  [5, 0, "Your previous 5 trips averaged 6.1 L/100 km."],
  [5, 1, "Your previous 5 trips averaged 6.1 L/100 km, one on another road."],
  [5, 2, "Your previous 5 trips averaged 6.1 L/100 km, some on other roads."],
  [5, 5, "Your previous 5 trips averaged 6.1 L/100 km, all on other roads."],
  [1, 1, "Your previous trip averaged 6.1 L/100 km, on another road."],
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
