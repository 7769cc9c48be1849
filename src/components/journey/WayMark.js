import { symbol, symbolCircle, symbolCross, symbolSquare, symbolTriangle } from "d3-shape";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";

const SHAPES = { A: symbolCircle, B: symbolSquare, C: symbolTriangle };
const SWATCH_SIZE = 18;

/** A way's shape in its colour, inside a chart. A way with no `letter` is a grey cross. */
export const WayMark = ({ letter, hollow, x, y, size = 10 }) => {
  const palette = usePalette();
  const color = palette.ways[letter] ?? palette.secondary;
  return (
    <Path
      d={symbol(SHAPES[letter] ?? symbolCross, Math.PI * (size / 2) ** 2)()}
      transform={`translate(${x} ${y})`}
      fill={hollow ? palette.card : color}
      stroke={color}
      strokeWidth={1.75}
      strokeLinejoin="round"
    />
  );
};

/** The same mark, beside words. */
export const WaySwatch = (props) => (
  <Svg aria-hidden width={SWATCH_SIZE} height={SWATCH_SIZE} style={{ flexShrink: 0 }}>
    <WayMark x={SWATCH_SIZE / 2} y={SWATCH_SIZE / 2} {...props} />
  </Svg>
);
