import { line } from "d3-shape";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { partRuns } from "./partRuns.js";
import { fitRoute, mergePins, roundDistance } from "./routeLayout.js";
import { PIN_RADIUS, RoutePin } from "./RoutePin.js";
import { useChartWidth } from "./useChartWidth.js";

const MAP_HEIGHT = 260;
const FOOT_HEIGHT = 24;
const PADDING = 44;
const END_LABEL_GAP = 13;

const trace = line().digits(1);

const RouteEnd = ({ point: [x, y], label, leftwards, filled }) => {
  const palette = usePalette();
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={5}
        fill={filled ? palette.text : palette.control}
        stroke={palette.text}
        strokeWidth={2.5}
      />
      <ChartText
        x={x + (leftwards ? -END_LABEL_GAP : END_LABEL_GAP)}
        y={y + 4}
        textAnchor={leftwards ? "end" : "start"}
        fontWeight="600"
        fill={palette.text}
      >
        {label}
      </ChartText>
    </G>
  );
};

/** The route as a line coloured by phase, drawn with no map behind it and so with no network. */
export const RouteChart = ({ route, summary }) => {
  const palette = usePalette();
  const { distance } = useFormat();
  const { width, onLayout } = useChartWidth();
  const { place, pointsPerKm } = fitRoute(route, { width, height: MAP_HEIGHT, padding: PADDING });
  const points = route.lat.map((lat, index) => place(lat, route.lon[index]));
  const [start, end] = [points[0], points[points.length - 1]];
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
        {mergePins(route.pins, place, 2.4 * PIN_RADIUS).map((pin, index) => (
          <RoutePin key={index} {...pin} />
        ))}
        <RouteEnd point={start} label="Start" leftwards={start[0] <= end[0]} />
        <RouteEnd point={end} label="End" leftwards={start[0] > end[0]} filled />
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
