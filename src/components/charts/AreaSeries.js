import { area } from "d3-shape";
import { useId } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";

/** A line over a fading wash, from `values` that lie `step` apart. It breaks wherever a value is null. */
export const AreaSeries = ({ values, step, start = 0, x, y, color }) => {
  const washId = `wash${useId().replace(/\W/g, "")}`;
  const shape = area()
    .defined((value) => value !== null)
    .x((_, index) => x(start + index * step))
    .y0(y.range()[0])
    .y1(y)
    .digits(1);
  return (
    <>
      <Defs>
        <LinearGradient id={washId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.35} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={shape(values)} fill={`url(#${washId})`} />
      <Path
        d={shape.lineY1().digits(1)(values)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
};
