import { bisectLeft, bisectRight, least } from "d3-array";
import { line } from "d3-shape";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { MIN_TARGET, RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { partRuns } from "./partRuns.js";
import { fitRoute, mergePins, placeHeads, roundDistance } from "./routeLayout.js";
import { END_RADIUS, PIN_RADIUS, RoutePin } from "./RoutePin.js";
import { letterOf } from "./StretchBand.js";
import { useChartWidth } from "./useChartWidth.js";

const MAP_HEIGHT = 216;
const FOOT_HEIGHT = 24;
const STEM = 30;

const trace = line().digits(1);

const endMark = (label, [x, y]) => ({ kind: "end", label, radius: END_RADIUS, x, y });

/** The route's points from the last before a stretch to the first after it. */
const pointsOf = ({ fromS, toS }, route, points) =>
  points.slice(Math.max(0, bisectRight(route.t, fromS) - 1), bisectLeft(route.t, toS) + 1);

const layOut = (route, stretches, width) => {
  const { place, pointsPerKm } = fitRoute(route, {
    width,
    height: MAP_HEIGHT,
    padding: STEM + END_RADIUS + 2,
  });
  const points = route.lat.map((lat, index) => place(lat, route.lon[index]));
  const lines = stretches.map((stretch) => pointsOf(stretch, route, points));
  const marks = [
    ...stretches.map((stretch, index) => {
      const [x, y] = lines[index][Math.floor(lines[index].length / 2)];
      return { kind: "stretch", stretch, label: letterOf(stretch), radius: PIN_RADIUS, x, y };
    }),
    endMark("Start", points[0]),
    endMark("End", points[points.length - 1]),
    ...mergePins(route.pins, place, STEM).map((pin) => ({
      ...pin,
      label: String(pin.count),
      radius: PIN_RADIUS,
    })),
  ];
  return { points, lines, pointsPerKm, pins: placeHeads(marks, points, STEM) };
};

/**
 * The route as a line coloured by phase, drawn with no map behind it and so with no network.
 * `onStretch` gets the one of the `stretches` whose pin is tapped.
 */
export const RouteChart = ({ route, stretches, onStretch, summary }) => {
  const palette = usePalette();
  const { distance } = useFormat();
  const { width, onLayout } = useChartWidth();
  const { points, lines, pointsPerKm, pins } = useMemo(
    () => layOut(route, stretches, width),
    [route, stretches, width],
  );
  const pointsPerUnit = pointsPerKm / distance.convert(1);
  const scaleUnits = roundDistance(width / pointsPerUnit);
  const footY = MAP_HEIGHT + FOOT_HEIGHT - SPACE.medium;
  const tap = Gesture.Tap()
    .enabled(Boolean(onStretch))
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const away = ({ headX, headY }) => Math.hypot(headX - x, headY - y);
      const nearest = least(
        pins.filter((pin) => pin.stretch && away(pin) < MIN_TARGET),
        away,
      );
      if (nearest) onStretch(nearest.stretch);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={onLayout}
        style={[styles.ground, { backgroundColor: palette.control }]}
      >
        <Svg width="100%" height={MAP_HEIGHT + FOOT_HEIGHT}>
          {lines.map((stretchPoints, index) => (
            <Path
              key={index}
              d={trace(stretchPoints)}
              fill="none"
              stroke={palette.fuel}
              strokeOpacity={0.35}
              strokeWidth={16}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {partRuns(route.part).map(({ part, from, to }) => (
            <Path
              key={from}
              d={trace(points.slice(from, to + 1))}
              fill="none"
              stroke={palette.parts[part]}
              strokeWidth={part === "gap" ? 2 : 4.5}
              strokeDasharray={part === "gap" ? [2, 5] : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {pins.map((pin, index) => (
            <RoutePin key={index} {...pin} />
          ))}
          <Path
            d={`M${SPACE.medium} ${footY - 5} v5 h${scaleUnits * pointsPerUnit} v-5`}
            fill="none"
            stroke={palette.secondary}
          />
          <ChartText x={SPACE.medium + scaleUnits * pointsPerUnit + 6} y={footY + 1}>
            {`${scaleUnits} ${distance.unit}`}
          </ChartText>
          <ChartText x={width - SPACE.medium} y={footY + 1} textAnchor="end">
            ↑ North
          </ChartText>
        </Svg>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.row, overflow: "hidden" },
});
