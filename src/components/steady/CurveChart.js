import { extent } from "d3-array";
import { area, line } from "d3-shape";
import { Circle, G, Path, Rect } from "react-native-svg";
import { tintOf } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { curveLines, fuelBins } from "../../services/analysis/steady/curveParts.js";
import { BIN_KMH } from "../../services/analysis/steady/steadyRules.js";
import { describeChart } from "../../services/wording/steady.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { Cursor } from "../charts/Cursor.js";
import { BAND_OPACITY, CurveLegend, strokeOf } from "./CurveLegend.js";

/** In mpg a band that nears 0 L would run off to infinity, so it is drawn down to this share of the figure. */
const LOWEST_DRAWN = 0.5;

const drawnBand = ({ range: [low, high], lPer100 }) => [Math.max(low, LOWEST_DRAWN * lPer100), high];

const Curve = ({ curve, lines, xOf, yOf, top, bottom }) => {
  const palette = usePalette();
  const along = (shape) => shape.x(({ kmh }) => xOf(kmh)).digits(1);
  const middle = along(line()).y(({ lPer100 }) => yOf(lPer100));
  const band = along(area())
    .y0((point) => yOf(drawnBand(point)[0]))
    .y1((point) => yOf(drawnBand(point)[1]));
  const column = (fromKmh, toKmh, color) => (
    <Rect
      key={fromKmh}
      x={xOf(fromKmh)}
      width={xOf(toKmh) - xOf(fromKmh)}
      y={top}
      height={bottom - top}
      fill={tintOf(color)}
    />
  );
  return (
    <>
      {curve.bins
        .filter((bin) => bin.electric)
        .map(({ fromKmh }) => column(fromKmh, fromKmh + BIN_KMH, palette.text))}
      {curve.tie ? column(curve.tie.fromKmh, curve.tie.toKmh, palette.good) : null}
      {lines.map(({ isMeasured, points }) => (
        <G key={points[0].kmh}>
          <Path d={band(points)} fill={palette.accent} fillOpacity={BAND_OPACITY} />
          <Path d={middle(points)} {...strokeOf(isMeasured, palette)} />
        </G>
      ))}
      {fuelBins(curve).map(({ fromKmh, kmh, lPer100 }) => (
        <Circle
          key={fromKmh}
          cx={xOf(kmh)}
          cy={yOf(lPer100)}
          {...(kmh === curve.bestKmh
            ? { r: 7, fill: palette.card, stroke: palette.good, strokeWidth: 3 }
            : { r: 3, fill: palette.accent })}
        />
      ))}
    </>
  );
};

/** A measured speed's dot is full, and an estimated one's hollow. */
const Mark = ({ point: { kmh, lPer100, isMeasured }, x, y }) => {
  const { speed, consumption } = useFormat();
  const { text, card } = usePalette();
  return (
    <>
      <Cursor at={speed.convert(kmh)} value={null} x={x} y={y} />
      <Circle
        cx={x(speed.convert(kmh))}
        cy={y(consumption.convert(lPer100))}
        r={4.5}
        fill={isMeasured ? text : card}
        stroke={text}
        strokeWidth={2}
      />
    </>
  );
};

/**
 * Draws a `LoadedCurve` with a `bySpeed`, or just the `curve` of a trip that has an answer. The former's `marksKmh` get a
 * cursor each, and `onScrub` gets the km/h under a finger. `isBrief` is as for `ChartFrame`.
 */
export const CurveChart = ({ loaded, height, isBrief, hasLegend = true, marksKmh = [], onScrub }) => {
  const format = useFormat();
  const { speed, consumption } = format;
  const { curve, bySpeed } = loaded;
  const lines = curveLines(loaded);
  const points = lines.flatMap((each) => each.points);
  const speeds = [
    ...curve.bins.flatMap(({ fromKmh }) => [fromKmh, fromKmh + BIN_KMH]),
    ...points.map(({ kmh }) => kmh),
  ];
  const better = consumption.convert(2) > consumption.convert(1) ? "lower" : "higher";
  return (
    <>
      <ChartFrame
        summary={describeChart(loaded, format)}
        height={height}
        isBrief={isBrief}
        x={{
          domain: extent(speeds, speed.convert),
          label: isBrief ? speed.unit : `Steady speed, ${speed.unit}`,
        }}
        y={{
          domain: extent(points.flatMap(drawnBand), consumption.convert),
          label: isBrief ? consumption.unit : `${consumption.unit}, ${better} is better`,
        }}
        onScrub={onScrub && ((shown) => onScrub(shown / speed.convert(1)))}
      >
        {({ x, y }) => {
          const xOf = (kmh) => x(speed.convert(kmh));
          const yOf = (value) => y(consumption.convert(value));
          const [bottom, top] = y.range();
          return (
            <>
              <Curve {...{ curve, lines, xOf, yOf, top, bottom }} />
              {marksKmh.map((kmh) => (
                <Mark key={kmh} point={bySpeed.at(kmh)} x={x} y={y} />
              ))}
            </>
          );
        }}
      </ChartFrame>
      {hasLegend ? <CurveLegend curve={curve} lines={lines} /> : null}
    </>
  );
};
