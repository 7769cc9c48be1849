import { range } from "d3-array";
import { randomLcg } from "d3-random";
import { routeThrough } from "../../../../test/madeRoutes.js";
import { cellOf, cellsNear } from "./cells.js";
import { apart, outlineOf } from "./outline.js";
import { sameWay } from "./sameWay.js";

const ORIGINS = [
  ["in Germany", { lat: 51.2, lon: 7.3 }],
  ["across the date line", { lat: -16.8, lon: 179.99 }],
  ["on Svalbard", { lat: 78.2, lon: 15.6 }],
  ["across the equator and Greenwich", { lat: -0.01, lon: -0.01 }],
];

/** "0,0 1,2" as corners. */
const cornersOf = (text) => text.split(" ").map((corner) => corner.split(",").map(Number));
const outlined = ({ route, km }) => outlineOf(route, km);

const COMMUTE = "0,0 2,0 10,3 12,1";
const ERRAND = "0,0 0.5,0 0.5,0.5";
const LOOP = "0,0 4,0 4,4 0,4 0,0";
const HOLIDAY = "0,0 100,20 150,200 400,300";

describe.each(ORIGINS)("%s", (_, origin) => {
  const draw = (text) => routeThrough(cornersOf(text), origin);
  const judge = (a, b) => {
    if (apart(outlined(a), outlined(b)) > 1) return "another journey";
    return sameWay(a.route, b.route, a.km) ? "the same way" : "another way";
  };

  test.each([
    ["a commute begun 500 m late", "the same way", COMMUTE, "0.5,0 2,0 10,3 12,1"],
    ["a commute that parks two streets on", "the same way", COMMUTE, "0,0 2,0 10,3 12,1 12,0.6"],
    ["a commute on the other carriageway", "the same way", COMMUTE, "0,0 2,0.08 10,3.08 12,1"],
    ["a commute with a stop for fuel", "the same way", COMMUTE, "0,0 2,0 2,-0.3 2,0 10,3 12,1"],
    ["a commute by the ring road", "another way", COMMUTE, "0,0 2,0 5,6 10,3 12,1"],
    ["a commute that leaves the road for a quarter", "another way", COMMUTE, "0,0 2,0 7,1.9 9,1.4 10,3 12,1"],
    ["the commute home", "another journey", COMMUTE, "12,1 10,3 2,0 0,0"],
    ["a commute that goes on for 1.5 km", "another journey", COMMUTE, "0,0 2,0 10,3 12,1 13.5,1"],
    ["an outing that ends at work", "another journey", COMMUTE, "0,0 2,0 6,15 12,1"],
    ["an errand begun 300 m late", "the same way", ERRAND, "0.3,0 0.5,0 0.5,0.5"],
    ["an errand round the other side of the block", "another way", ERRAND, "0,0 0,0.5 0.5,0.5"],
    ["an errand to a shop 350 m further", "another journey", ERRAND, "0,0 0.5,0 0.5,0.85"],
    ["the way back from next door", "another journey", "0,0 0.24,0", "0.24,0 0,0"],
    ["a lap begun and ended 600 m on", "the same way", LOOP, "0.6,0 4,0 4,4 0,4 0,0 0.6,0"],
    ["a lap that cuts a corner", "another way", LOOP, "0,0 4,0 4,2 2,4 0,4 0,0"],
    ["a lap the other way round", "another journey", LOOP, "0,0 0,4 4,4 4,0 0,0"],
    ["another loop from home", "another journey", LOOP, "0,0 4,0 4,-4 0,-4 0,0"],
    ["a narrow loop the other way round", "another way", "0,0 5,0.4 5,-0.4 0,0", "0,0 5,-0.4 5,0.4 0,0"],
    ["the school run again", "the same way", "0,0 2,0 2,2 2,0 0,0", "0.05,0 2,0 2,2.1 2,0 0,0.03"],
    ["to the shop and back, not to school", "another journey", "0,0 2,0 2,2 2,0 0,0", "0,0 2,0 2,-2 2,0 0,0"],
    ["a long trip whose points fall elsewhere", "the same way", HOLIDAY, "0.9,0.2 100,20 150,200 400,300"],
    ["a long trip by the coast", "another way", HOLIDAY, "0,0 100,20 250,100 400,300"],
    ["a long trip to the next village", "another journey", HOLIDAY, "0,0 100,20 150,200 402,300"],
  ])("%s is %s", (_name, expected, usual, other) => {
    expect([judge(draw(usual), draw(other)), judge(draw(other), draw(usual))]).toEqual([expected, expected]);
  });

  test.each([
    ["a bend in it is", "the same way", "0,0 3,0 5,0.6 7,0 10,0"],
    ["a road far from it is", "another way", "0,0 3,0 5,2 7,0 10,0"],
  ])("beside a stretch without fixes, %s %s", (_name, expected, corners) => {
    const { lat, lon } = draw("0,0 10,0").route;
    const outside = (_degrees, i) => i < 60 || i > 140;
    const [whole, withGap] = [
      draw(corners),
      { route: { lat: lat.filter(outside), lon: lon.filter(outside) }, km: 10 },
    ];
    expect([judge(whole, withGap), judge(withGap, whole)]).toEqual([expected, expected]);
  });

  test("every trip that is near is filed in a cell that is looked in", () => {
    const random = randomLcg(7);
    const off = (km) => km * (2 * random() - 1);
    const near = range(400)
      .map(() => {
        const size = 0.3 * 200 ** random();
        const start = [off(3), off(3)];
        const corners = [0, 1, 1, random() ** 2].map((far) => start.map((km) => km + off(far * size)));
        const moved = corners.map((corner) => corner.map((km) => km + off(Math.min(0.9, 0.2 + size / 10))));
        return [corners, moved].map((each) => outlined(routeThrough(each, origin)));
      })
      .filter(([a, b]) => apart(a, b) <= 1);
    expect(near.filter(([a, b]) => a.isRound !== b.isRound).length).toBeGreaterThan(0);
    expect(near.length).toBeGreaterThan(150);
    const isFound = (a, b) => cellsNear(a).includes(cellOf(b));
    expect(near.filter(([a, b]) => !isFound(a, b) || !isFound(b, a))).toEqual([]);
  });
});
