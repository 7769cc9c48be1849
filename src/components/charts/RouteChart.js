import { line } from "d3-shape";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { partRuns } from "./partRuns.js";
import { fitRoute, mergePins, placeHeads, roundDistance } from "./routeLayout.js";
import { END_RADIUS, PIN_RADIUS, RoutePin } from "./RoutePin.js";
import { useChartWidth } from "./useChartWidth.js";

const MAP_HEIGHT = 280;
const FOOT_HEIGHT = 24;
const STEM = 30;

const trace = line().digits(1);

const endMark = (label, [x, y]) => ({ kind: "end", label, radius: END_RADIUS, x, y });

const layOut = (route, width) => {
  const { place, pointsPerKm } = fitRoute(route, {
    width,
    height: MAP_HEIGHT,
    padding: STEM + END_RADIUS + 2,
  });
  const points = route.lat.map((lat, index) => place(lat, route.lon[index]));
  const marks = [
    endMark("Start", points[0]),
    endMark("End", points[points.length - 1]),
    ...mergePins(route.pins, place, STEM).map((pin) => ({
      ...pin,
      label: String(pin.count),
      radius: PIN_RADIUS,
    })),
  ];
  return { points, pointsPerKm, pins: placeHeads(marks, points, STEM) };
};

/** The route as a line coloured by phase, drawn with no map behind it and so with no network. */
export const RouteChart = ({ route, summary }) => {
  const palette = usePalette();
  const { distance } = useFormat();
  const { width, onLayout } = useChartWidth();
  const { points, pointsPerKm, pins } = useMemo(() => layOut(route, width), [route, width]);
  const pointsPerUnit = pointsPerKm / distance.convert(1);
  const scaleUnits = roundDistance(width / pointsPerUnit);
  const footY = MAP_HEIGHT + FOOT_HEIGHT - SPACE.medium;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={[styles.ground, { backgroundColor: palette.control }]}
    >
      <Svg width="100%" height={MAP_HEIGHT + FOOT_HEIGHT}>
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
  );
};

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.row, overflow: "hidden" },
});
