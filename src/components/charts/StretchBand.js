import { G, Rect } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";

const MIN_WIDTH = 4;
const TAG = 16;

/** Stretches have letters, since a number on a pin is a count. */
export const letterOf = ({ number }) => String.fromCharCode("A".charCodeAt(0) + number - 1);

/** Shades a chart between `from` and `to` on its x axis, under a tag with the `letter` if it has one. */
export const StretchBand = ({ from, to, letter, x, y }) => {
  const palette = usePalette();
  const [bottom, top] = y.range();
  const middle = (x(from) + x(to)) / 2;
  const tagX = Math.max(middle, x.range()[0] + TAG / 2);
  const width = Math.max(MIN_WIDTH, x(to) - x(from));
  return (
    <G>
      <Rect
        x={middle - width / 2}
        y={top}
        width={width}
        height={bottom - top}
        fill={palette.fuel}
        opacity={0.2}
      />
      {letter ? (
        <>
          <Rect x={tagX - TAG / 2} y={top - TAG / 2} width={TAG} height={TAG} rx={4} fill={palette.warning} />
          <ChartText x={tagX} y={top + 4} textAnchor="middle" fontWeight="700" fill={palette.card}>
            {letter}
          </ChartText>
        </>
      ) : null}
    </G>
  );
};
