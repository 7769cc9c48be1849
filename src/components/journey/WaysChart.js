import { greatest, min } from "d3-array";
import { useMemo } from "react";
import { usePalette } from "../../hooks/usePalette.js";
import { RouteGround, RouteLine, STEM, endMarksOf, fitToGround } from "../charts/RouteGround.js";
import { placeHeads } from "../charts/routeLayout.js";
import { PIN_RADIUS, RoutePin } from "../charts/RoutePin.js";
import { useChartWidth } from "../charts/useChartWidth.js";

/** The one of a way's `points` that is furthest from all `others`, where its letter can mean no other way. */
const mostApart = (points, others) =>
  greatest(points, ([x, y]) => min(others, ([otherX, otherY]) => (otherX - x) ** 2 + (otherY - y) ** 2));

const layOut = (ways, isLettered, width) => {
  const all = (channel) => ways.flatMap(({ route }) => route[channel]);
  const { place, pointsPerKm } = fitToGround({ lat: all("lat"), lon: all("lon") }, width);
  const lines = ways.map(({ letter, route }) => ({
    letter,
    points: route.lat.map((lat, index) => place(lat, route.lon[index])),
  }));
  const pointsOf = (some) => some.flatMap(({ points }) => points);
  const ends = endMarksOf(lines[0].points);
  const letters = (isLettered ? lines : []).map((line) => {
    const others = pointsOf(lines.filter((other) => other !== line));
    const [x, y] = mostApart(line.points, [...others, ...ends.map((end) => [end.x, end.y])]);
    return { kind: "way", label: line.letter, radius: PIN_RADIUS, x, y };
  });
  return { lines, pointsPerKm, pins: placeHeads([...ends, ...letters], pointsOf(lines), STEM) };
};

/** Those of the `ways` that have a route, on one scale. Where they share a road, the first lies on top. */
export const WaysChart = ({ ways, summary }) => {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const { lines, pointsPerKm, pins } = useMemo(
    () =>
      layOut(
        ways.filter(({ route }) => route),
        ways.length > 1,
        width,
      ),
    [ways, width],
  );
  return (
    <RouteGround {...{ summary, width, onLayout, pointsPerKm }}>
      {[...lines].reverse().map(({ letter, points }) => (
        <RouteLine key={letter} points={points} stroke={palette.ways[letter]} strokeWidth={4} />
      ))}
      {pins.map((pin) => (
        <RoutePin key={pin.label} color={palette.ways[pin.label]} {...pin} />
      ))}
    </RouteGround>
  );
};
