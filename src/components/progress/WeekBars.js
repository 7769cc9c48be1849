import { max } from "d3-array";
import { G, Rect } from "react-native-svg";
import { tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { ChartText } from "../charts/ChartText.js";

const BAR_SHARE = 0.7;
const MAX_BAR_WIDTH = 48;
const LABEL_WIDTH = 52;
/** A week of no fuel still shows that it was driven. */
const MIN_BAR_HEIGHT = 2;

/**
 * A bar a week. `bars` are `{ value, ownShare, label, isEstimate }`, with a null value for a week without trips. An
 * estimated one is hollow.
 */
export const WeekBars = ({ bars, unit, chosen, onChoose, summary }) => {
  const palette = usePalette();
  const last = bars.length - 1;
  return (
    <ChartFrame
      summary={summary}
      height={190}
      x={{ domain: [-0.5, last + 0.5], ticks: [], label: "Week starting" }}
      y={{ domain: [0, max(bars, ({ value }) => value) || 1], label: unit }}
      onScrub={(at) => onChoose(Math.max(0, Math.min(last, Math.round(at))))}
    >
      {({ x, y }) => {
        const slot = x(0.5) - x(-0.5);
        const width = Math.min(MAX_BAR_WIDTH, slot * BAR_SHARE);
        const labelEvery = Math.ceil(LABEL_WIDTH / slot);
        const [bottom, top] = y.range();
        return bars.map(({ value, ownShare, label, isEstimate }, i) => {
          const height = Math.max(MIN_BAR_HEIGHT, bottom - y(value));
          const part = (color, fromShare, toShare) => (
            <Rect
              x={x(i) - width / 2}
              y={bottom - height * toShare}
              width={width}
              height={height * (toShare - fromShare)}
              rx={2}
              fill={isEstimate ? tintOf(color) : color}
              stroke={color}
              strokeWidth={1.5}
            />
          );
          return (
            <G key={i}>
              {i === chosen ? (
                <Rect
                  x={x(i) - slot / 2}
                  y={top}
                  width={slot}
                  height={bottom - top}
                  rx={4}
                  fill={tintOf(palette.secondary)}
                />
              ) : null}
              {value === null ? null : (
                <>
                  {part(palette.accent, ownShare, 1)}
                  {ownShare ? part(palette.fuel, 0, ownShare) : null}
                </>
              )}
              {(last - i) % labelEvery === 0 ? (
                <ChartText x={x(i)} y={bottom + 18} textAnchor="middle">
                  {label}
                </ChartText>
              ) : null}
            </G>
          );
        });
      }}
    </ChartFrame>
  );
};
