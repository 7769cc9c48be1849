import { max, range } from "d3-array";
import { scaleBand, scaleLinear } from "d3-scale";
import { View } from "react-native";
import Svg, { G, Line, Rect } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { COMPARED_TRIPS } from "../../services/analysis/findUsual.js";
import { ChartText } from "./ChartText.js";
import { useChartWidth } from "./useChartWidth.js";

const HEIGHT = 96;
const FOOT = HEIGHT - 20;
/** Even the lowest bar holds its figure. */
const MIN_BAR_HEIGHT = 22;

/**
 * A bar a trip, and their `average` as a dashed line. `bars` are `{ name, value }` in metric, this trip's first, which
 * stands at the right. One with no name has no figure either.
 */
export const ComparisonChart = ({ bars, average, quantity, summary }) => {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const shown = quantity.convert;
  const used = (width * bars.length) / (COMPARED_TRIPS + 1);
  const x = scaleBand(range(bars.length), [(width + used) / 2, (width - used) / 2]).padding(0.2);
  const y = scaleLinear([0, max(bars, ({ value }) => shown(value)) || 1], [FOOT, 2]);
  const [right, left] = x.range();
  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <Svg width="100%" height={HEIGHT}>
        {bars.map(({ name, value }, tripsAgo) => {
          const height = Math.max(MIN_BAR_HEIGHT, FOOT - y(shown(value)));
          const label = { x: x(tripsAgo) + x.bandwidth() / 2, textAnchor: "middle" };
          return (
            <G key={tripsAgo}>
              <Rect
                x={x(tripsAgo)}
                y={FOOT - height}
                width={x.bandwidth()}
                height={height}
                rx={6}
                fill={tripsAgo ? palette.line : palette.accentFill}
              />
              {name ? (
                <>
                  <ChartText
                    {...label}
                    y={FOOT - 7}
                    fontWeight="600"
                    fill={palette[tripsAgo ? "text" : "onFill"]}
                  >
                    {quantity.number(value)}
                  </ChartText>
                  <ChartText {...label} y={HEIGHT - 3}>
                    {name}
                  </ChartText>
                </>
              ) : null}
            </G>
          );
        })}
        <Line
          x1={left}
          x2={right}
          y1={y(shown(average))}
          y2={y(shown(average))}
          stroke={palette.text}
          strokeWidth={1.5}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
};
