import { bisectLeft, bisectRight, least } from "d3-array";
import { useMemo } from "react";
import { MIN_TARGET } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { partRuns } from "./partRuns.js";
import { RouteGround, RouteLine, STEM, endMarksOf, fitToGround } from "./RouteGround.js";
import { mergePins, placeHeads } from "./routeLayout.js";
import { PIN_RADIUS, RoutePin } from "./RoutePin.js";
import { letterOf } from "./StretchBand.js";
import { useChartWidth } from "./useChartWidth.js";

/** The route's points from the last before a stretch to the first after it. */
const pointsOf = ({ fromS, toS }, route, points) =>
  points.slice(Math.max(0, bisectRight(route.t, fromS) - 1), bisectLeft(route.t, toS) + 1);

const layOut = (route, stretches, width) => {
  const { place, pointsPerKm } = fitToGround(route, width);
  const points = route.lat.map((lat, index) => place(lat, route.lon[index]));
  const lines = stretches.map((stretch) => pointsOf(stretch, route, points));
  const marks = [
    ...stretches.map((stretch, index) => {
      const [x, y] = lines[index][Math.floor(lines[index].length / 2)];
      return { kind: "stretch", stretch, label: letterOf(stretch), radius: PIN_RADIUS, x, y };
    }),
    ...endMarksOf(points),
    ...mergePins(route.pins, place, STEM).map((pin) => ({
      ...pin,
      label: String(pin.count),
      radius: PIN_RADIUS,
    })),
  ];
  return { points, lines, pointsPerKm, pins: placeHeads(marks, points, STEM) };
};

/** The route as a line coloured by phase. `onStretch` gets the one of the `stretches` whose pin is tapped. */
export const RouteChart = ({ route, stretches, onStretch, summary }) => {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const { points, lines, pointsPerKm, pins } = useMemo(
    () => layOut(route, stretches, width),
    [route, stretches, width],
  );
  const tap = ({ x, y }) => {
    const away = ({ headX, headY }) => Math.hypot(headX - x, headY - y);
    const nearest = least(
      pins.filter((pin) => pin.stretch && away(pin) < MIN_TARGET),
      away,
    );
    if (nearest) onStretch(nearest.stretch);
  };

  return (
    <RouteGround {...{ summary, width, onLayout, pointsPerKm }} onTap={onStretch && tap}>
      {lines.map((stretchPoints, index) => (
        <RouteLine
          key={index}
          points={stretchPoints}
          stroke={palette.fuel}
          strokeOpacity={0.35}
          strokeWidth={16}
        />
      ))}
      {partRuns(route.part).map(({ part, from, to }) => (
        <RouteLine
          key={from}
          points={points.slice(from, to + 1)}
          stroke={palette.parts[part]}
          strokeWidth={part === "gap" ? 2 : 4.5}
          strokeDasharray={part === "gap" ? [2, 5] : undefined}
        />
      ))}
      {pins.map((pin, index) => (
        <RoutePin key={index} {...pin} />
      ))}
    </RouteGround>
  );
};
