import { max } from "d3-array";
import { G, Line, Rect } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartFrame } from "./ChartFrame.js";
import { ChartText } from "./ChartText.js";

const BAR_SHARE = 0.8;
const MAX_BAR_WIDTH = 72;
/** Even the lowest bar holds its figure. */
const MIN_BAR_HEIGHT = 22;
const HEIGHT = 140;

/** A bar a trip, and their `average` as a dashed line. `bars` are `{ name, value }` in metric, this trip's first. */
export const ComparisonChart = ({ bars, average, quantity, summary }) => {
  const palette = usePalette();
  const shown = quantity.convert;
  const top = max(bars, ({ value }) => shown(value)) || 1;
  return (
    <ChartFrame
      summary={summary}
      height={HEIGHT}
      x={{
        domain: [bars.length - 0.5, -0.5],
        ticks: [],
        label: "Dashed line: the earlier average",
      }}
      y={{ domain: [0, top], label: quantity.unit }}
    >
      {({ x, y }) => {
        const width = Math.min(MAX_BAR_WIDTH, (x(-0.5) - x(0.5)) * BAR_SHARE);
        const [left, right] = x.range();
        return (
          <>
            {bars.map(({ name, value }, tripsAgo) => {
              const height = Math.max(MIN_BAR_HEIGHT, y(0) - y(shown(value)));
              const label = { x: x(tripsAgo), textAnchor: "middle" };
              return (
                <G key={tripsAgo}>
                  <Rect
                    x={x(tripsAgo) - width / 2}
                    y={y(0) - height}
                    width={width}
                    height={height}
                    rx={6}
                    fill={tripsAgo ? palette.line : palette.accentFill}
                  />
                  <ChartText
                    {...label}
                    y={y(0) - 7}
                    fontWeight="600"
                    fill={palette[tripsAgo ? "text" : "onFill"]}
                  >
                    {quantity.number(value)}
                  </ChartText>
                  <ChartText {...label} y={y(0) + 17}>
                    {name}
                  </ChartText>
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
          </>
        );
      }}
    </ChartFrame>
  );
};
