import { Circle, G, Line, Path } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";

export const PIN_RADIUS = 10;
const STEM = 20;
const DIAMOND = PIN_RADIUS + 3;

/** A stop is a disc above the route and a harsh event a diamond below it, so that neither hides the other. */
export const RoutePin = ({ kind, x, y, count }) => {
  const palette = usePalette();
  const isHarsh = kind === "harsh";
  const color = isHarsh ? palette.dangerFill : palette.text;
  const headY = y + (isHarsh ? STEM : -STEM);
  const head = { fill: color, stroke: palette.control, strokeWidth: 1.5, strokeLinejoin: "round" };
  return (
    <G>
      <Line x1={x} x2={x} y1={y} y2={headY} stroke={color} strokeWidth={1.5} />
      {isHarsh ? (
        <Path
          d={`M${x} ${headY - DIAMOND} l${DIAMOND} ${DIAMOND} l${-DIAMOND} ${DIAMOND} l${-DIAMOND} ${-DIAMOND}z`}
          {...head}
        />
      ) : (
        <Circle cx={x} cy={headY} r={PIN_RADIUS} {...head} />
      )}
      <ChartText
        x={x}
        y={headY + 4}
        textAnchor="middle"
        fontWeight="700"
        fill={isHarsh ? palette.onFill : palette.card}
      >
        {String(count)}
      </ChartText>
    </G>
  );
};
