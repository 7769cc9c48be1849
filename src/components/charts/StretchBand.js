import { G, Rect } from "react-native-svg";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { spreadApart } from "./spreadApart.js";

const MIN_WIDTH = 4;
const TAG = 16;

/** Stretches have letters, since a number on a pin is a count. */
export const letterOf = ({ number }) => String.fromCharCode("A".charCodeAt(0) + number - 1);

/** Where the tags of `bands` stand on the scale `x`, so that none hides another on a long trip. */
export const tagPlaces = (bands, x) => {
  const [left, right] = x.range();
  const middles = bands.map(({ from, to }) => x((from + to) / 2));
  return spreadApart(middles, TAG + 1, [left + TAG / 2, right]);
};

/** Shades a chart between `from` and `to` on its x axis. With a `letter`, it has a tag at `tagX`. */
export const StretchBand = ({ from, to, letter, tagX, x, y }) => {
  const palette = usePalette();
  const [bottom, top] = y.range();
  const middle = (x(from) + x(to)) / 2;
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
