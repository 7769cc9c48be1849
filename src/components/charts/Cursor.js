import { Circle, Line } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";

/** Marks the scrubbed moment: a rule at `at`, with a dot on `value` where that is known. */
export const Cursor = ({ at, value, x, y, color }) => {
  const palette = usePalette();
  const [bottom, top] = y.range();
  return (
    <>
      <Line x1={x(at)} x2={x(at)} y1={top - 4} y2={bottom} stroke={palette.secondary} />
      {value === null ? null : (
        <Circle cx={x(at)} cy={y(value)} r={5.5} fill={color} stroke={palette.card} strokeWidth={2} />
      )}
    </>
  );
};
