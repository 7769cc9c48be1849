import { Circle, G, Line, Rect } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";

export const PIN_RADIUS = 10;
export const END_RADIUS = 20;

/** A disc for stops, a diamond for harsh moves, a square for a stretch or a way, a tag for an end. */
const LOOKS = {
  stop: { fill: "text", ink: "card", corner: PIN_RADIUS, turn: 0 },
  harsh: { fill: "dangerFill", ink: "onFill", corner: 3, turn: 45 },
  stretch: { fill: "warning", ink: "card", corner: 5, turn: 0 },
  way: { ink: "card", corner: 5, turn: 0 },
  end: { fill: "card", ink: "text", edge: "text", corner: 6, turn: 0 },
};

/** A labelled head on a stem that points at `x`, `y`. A way's pin brings its own `color`. */
export const RoutePin = ({ kind, label, color, radius, x, y, headX, headY }) => {
  const palette = usePalette();
  const { ink, corner, turn, ...look } = LOOKS[kind];
  const fill = color ?? palette[look.fill];
  const edge = look.edge ? palette[look.edge] : fill;
  return (
    <G>
      <Line x1={x} y1={y} x2={headX} y2={headY} stroke={edge} strokeWidth={1.25} />
      <Circle cx={x} cy={y} r={kind === "end" ? 4 : 2.5} fill={edge} />
      <Rect
        x={headX - radius}
        y={headY - PIN_RADIUS}
        width={2 * radius}
        height={2 * PIN_RADIUS}
        rx={corner}
        transform={`rotate(${turn} ${headX} ${headY})`}
        fill={fill}
        stroke={edge}
      />
      <ChartText x={headX} y={headY + 4} textAnchor="middle" fontWeight="700" fill={palette[ink]}>
        {label}
      </ChartText>
    </G>
  );
};
