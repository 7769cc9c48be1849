import { line } from "d3-shape";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { fitRoute, roundDistance } from "./routeLayout.js";
import { END_RADIUS } from "./RoutePin.js";

const MAP_HEIGHT = 216;
const FOOT_HEIGHT = 24;
/** How far a pin's head stands from the line. */
export const STEM = 30;

const trace = line().digits(1);

/** `fitRoute` for a ground of this `width`, with room for pins all round. */
export const fitToGround = (route, width) =>
  fitRoute(route, { width, height: MAP_HEIGHT, padding: STEM + END_RADIUS + 2 });

export const endMarksOf = (points) =>
  Object.entries({ Start: points[0], End: points[points.length - 1] }).map(([label, [x, y]]) => ({
    kind: "end",
    label,
    radius: END_RADIUS,
    x,
    y,
  }));

export const RouteLine = ({ points, ...stroke }) => (
  <Path d={trace(points)} fill="none" strokeLinecap="round" strokeLinejoin="round" {...stroke} />
);

/**
 * What routes are drawn on: a scale bar and north, with no map and so with no network. `width` and `onLayout` are
 * those of `useChartWidth`, and `onTap` gets the `{ x, y }` of a tap.
 */
export const RouteGround = ({ summary, width, onLayout, pointsPerKm, onTap, children }) => {
  const palette = usePalette();
  const { distance } = useFormat();
  const pointsPerUnit = pointsPerKm / distance.convert(1);
  const scaleUnits = roundDistance(width / pointsPerUnit);
  const footY = MAP_HEIGHT + FOOT_HEIGHT - SPACE.medium;
  const tap = Gesture.Tap()
    .enabled(Boolean(onTap))
    .runOnJS(true)
    .onStart((event) => onTap(event));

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
          {children}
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
