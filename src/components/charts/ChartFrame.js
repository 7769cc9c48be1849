import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { G, Line } from "react-native-svg";
import { MIN_TARGET } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { ChartText } from "./ChartText.js";
import { useChartWidth } from "./useChartWidth.js";

const MARGIN = { top: 26, right: 12, bottom: 40, left: 36 };
const BOTTOM_WITHOUT_AXIS = 8;
const BOTTOM_WHEN_BRIEF = 22;
const HALF_TICK_WITH_UNIT = 26;
const WIDTH_PER_TICK = 60;
const HEIGHT_PER_TICK = 32;
const DRAG_START = 6;

/** The two or three round figures that give an axis its scale. An axis from 0 leaves that out. */
const briefTicks = (scale) => {
  const ticksFor = (count) => scale.ticks(count).filter((tick) => tick !== 0 || scale.domain()[0] < 0);
  const ticks = [2, 3, 5].map(ticksFor).find(({ length }) => length > 1) ?? scale.ticks(1);
  return ticks.length > 3 ? ticks.filter((_, index) => index % 2 === 1) : ticks;
};

/**
 * Axes, grid and touch for a chart. `x` and `y` are `{ domain, label, ticks? }` in the units shown, and
 * `children({ x, y })` draws with the two scales. `summary` is spoken. `onScrub` gets the x under a finger.
 * `onTap` gets a tap first, with how far a thumb reaches along x, and returns true to keep it from scrubbing.
 * An `x` without a label draws no axis, for a chart that shares the one below it.
 * `isBrief` gives each axis few figures, and the label of `x`, which is then a unit, follows the last.
 */
export const ChartFrame = ({
  summary,
  height = 200,
  x: xAxis,
  y: yAxis,
  isBrief,
  onScrub,
  onTap,
  children,
}) => {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const [left, right] = [MARGIN.left, width - MARGIN.right];
  const bottom = height - (xAxis.label ? (isBrief ? BOTTOM_WHEN_BRIEF : MARGIN.bottom) : BOTTOM_WITHOUT_AXIS);
  const yTickCount = Math.round((bottom - MARGIN.top) / HEIGHT_PER_TICK);
  const x = scaleLinear(xAxis.domain, [left, right]).clamp(true);
  const y = scaleLinear(yAxis.domain, [bottom, MARGIN.top]).nice(2 * yTickCount);
  const ticksOf = (axis, scale, count) => axis.ticks ?? (isBrief ? briefTicks(scale) : scale.ticks(count));
  const xTicks = xAxis.label ? ticksOf(xAxis, x, (right - left) / WIDTH_PER_TICK) : [];

  const scrub = (event) => onScrub(x.invert(event.x));
  const reach = x.invert(left + MIN_TARGET / 2) - x.invert(left);
  const tap = (event) => onTap?.(x.invert(event.x), reach) || scrub(event);
  // Only a sideways drag scrubs, so the page still scrolls under a finger on the chart.
  const touch = Gesture.Race(
    Gesture.Pan()
      .enabled(Boolean(onScrub))
      .runOnJS(true)
      .activeOffsetX([-DRAG_START, DRAG_START])
      .onUpdate(scrub),
    Gesture.Tap().maxDistance(DRAG_START).enabled(Boolean(onScrub)).runOnJS(true).onStart(tap),
  );

  return (
    <GestureDetector gesture={touch} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        <Svg width="100%" height={height}>
          <ChartText x={0} y={12}>
            {yAxis.label}
          </ChartText>
          {ticksOf(yAxis, y, yTickCount).map((tick) => (
            <G key={tick}>
              <Line
                x1={left}
                x2={right}
                y1={y(tick)}
                y2={y(tick)}
                stroke={palette.line}
                strokeDasharray="3 4"
              />
              <ChartText x={left - 6} y={y(tick) + 4} textAnchor="end">
                {String(tick)}
              </ChartText>
            </G>
          ))}
          {xTicks.map((tick, index) => {
            const hasUnit = isBrief && index === xTicks.length - 1;
            return (
              <ChartText
                key={tick}
                x={hasUnit ? Math.min(x(tick), width - HALF_TICK_WITH_UNIT) : x(tick)}
                y={bottom + 18}
                textAnchor="middle"
              >
                {hasUnit ? `${tick} ${xAxis.label}` : String(tick)}
              </ChartText>
            );
          })}
          {isBrief ? null : (
            <ChartText x={(left + right) / 2} y={height - 4} textAnchor="middle">
              {xAxis.label}
            </ChartText>
          )}
          {children({ x, y })}
        </Svg>
      </View>
    </GestureDetector>
  );
};
