import { movedBy } from "../../utils/geo.js";
import { partRuns } from "./partRuns.js";
import { fitRoute, mergePins, placeHeads, roundDistance } from "./routeLayout.js";

const BOX = { width: 300, height: 200, padding: 20 };

const drawn = (points) => {
  const { place } = fitRoute({ lat: points.map(({ lat }) => lat), lon: points.map(({ lon }) => lon) }, BOX);
  return points.map(({ lat, lon }) => place(lat, lon).map(Math.round));
};

test("a route keeps its shape far from the equator, north up and centred", () => {
  const start = { lat: 65, lon: 25 };
  expect(drawn([start, movedBy(start, 0, 1000), movedBy(start, 1000, 1000)])).toEqual([
    [70, 180],
    [230, 180],
    [230, 20],
  ]);
});

test("a route across the date line is drawn the short way", () => {
  const points = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));
  expect(drawn(points)).toEqual([
    [20, 100],
    [280, 100],
  ]);
});

test("a route of one point is drawn in the middle", () => {
  expect(drawn([{ lat: 48, lon: 11 }])).toEqual([[150, 100]]);
});

test("close pins merge only with their own kind, and keep the count", () => {
  const pin = (kind, lon, count) => ({ kind, lat: 0, lon, count });
  const pins = [pin("stop", 0, 1), pin("harsh", 1, 1), pin("stop", 5, 2), pin("stop", 50, 1)];
  expect(mergePins(pins, (lat, lon) => [lon, lat], 10).map(({ kind, count }) => [kind, count])).toEqual([
    ["stop", 3],
    ["harsh", 1],
    ["stop", 1],
  ]);
});

test("pins at one spot lean away from the road and from each other", () => {
  const road = Array.from({ length: 50 }, (_, index) => [0, -2 * index]);
  const mark = { x: 0, y: 0, radius: 10 };
  const heads = placeHeads([mark, mark, mark], road, 30).map(({ headX, headY }) => [headX, headY]);
  for (const [index, [x, y]] of heads.entries()) {
    const others = [...road, ...heads.slice(0, index)];
    expect(Math.min(...others.map(([otherX, otherY]) => Math.hypot(otherX - x, otherY - y)))).toBeGreaterThan(
      20,
    );
  }
});

test("the scale bar is a round distance", () => {
  expect([0.4, 23, 900].map(roundDistance)).toEqual([0.1, 5, 200]);
});

test("a line changes colour where its part changes", () => {
  expect(partRuns(["idle", "cruise", "cruise"])).toEqual([
    { part: "idle", from: 0, to: 1 },
    { part: "cruise", from: 1, to: 3 },
  ]);
});
