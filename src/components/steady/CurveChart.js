import { extent, pairs } from "d3-array";
import { area } from "d3-shape";
import { StyleSheet, View } from "react-native";
import { Circle, Line, Path, Rect } from "react-native-svg";
import { tintOf } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { consumptionOf, fuelBins } from "../../services/analysis/steady/compareSpeeds.js";
import { describeChart } from "../../services/wording/steady.js";
import { BAND_CONFIDENCE, BIN_KMH } from "../../services/analysis/steady/steadyRules.js";
import { ChartFrame } from "../charts/ChartFrame.js";
import { Cursor } from "../charts/Cursor.js";
import { LegendItem, PartLegend } from "../charts/Legend.js";

const BAND_OPACITY = 0.22;
/** In mpg a band that nears 0 L would run off to infinity, so it is drawn down to this share of the figure. */
const LOWEST_DRAWN = 0.5;

const drawnBand = ({ low, high, lPer100 }) => [Math.max(low, LOWEST_DRAWN * lPer100), high];

const Curve = ({ curve, xOf, yOf, top, bottom }) => {
  const palette = usePalette();
  const bins = fuelBins(curve);
  const band = area()
    .x((bin) => xOf(bin.kmh))
    .y0((bin) => yOf(drawnBand(bin)[0]))
    .y1((bin) => yOf(bin.high))
    .digits(1);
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
      <Path d={band(bins)} fill={palette.accent} fillOpacity={BAND_OPACITY} />
      {pairs(bins).map(([a, b]) => (
        <Line
          key={a.fromKmh}
          x1={xOf(a.kmh)}
          y1={yOf(a.lPer100)}
          x2={xOf(b.kmh)}
          y2={yOf(b.lPer100)}
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeDasharray={b.fromKmh - a.fromKmh > BIN_KMH ? "2 5" : undefined}
          strokeLinecap="round"
        />
      ))}
      {bins.map(({ fromKmh, kmh, lPer100 }) =>
        kmh === curve.bestKmh ? (
          <Circle
            key={fromKmh}
            cx={xOf(kmh)}
            cy={yOf(lPer100)}
            r={7}
            fill={palette.card}
            stroke={palette.good}
            strokeWidth={3}
          />
        ) : (
          <Circle key={fromKmh} cx={xOf(kmh)} cy={yOf(lPer100)} r={3} fill={palette.accent} />
        ),
      )}
    </>
  );
};

const CurveLegend = ({ curve }) => {
  const palette = usePalette();
  const hasUnmeasured = pairs(fuelBins(curve)).some(([a, b]) => b.fromKmh - a.fromKmh > BIN_KMH);
  const column = (color) => ({ backgroundColor: tintOf(color), borderColor: color, borderWidth: 0.5 });
  const items = [
    ["Best", [styles.ring, { borderColor: palette.good }]],
    [
      `${useFormat().percent(BAND_CONFIDENCE)} sure`,
      { backgroundColor: palette.accent, opacity: 2 * BAND_OPACITY },
    ],
    curve.tie && ["Too close to call", column(palette.good)],
    curve.bins.some((bin) => bin.electric) && ["Mostly electric", column(palette.text)],
    hasUnmeasured && ["Not measured", [styles.dotted, { borderColor: palette.accent }]],
  ];
  return (
    <PartLegend parts={[]}>
      {items.filter(Boolean).map(([label, look]) => (
        <LegendItem key={label} label={label}>
          <View style={[styles.swatch, look]} />
        </LegendItem>
      ))}
    </PartLegend>
  );
};

/** A curve that has an answer. `marksKmh` get a cursor each, and `onScrub` gets the km/h under a finger. `isBrief` is as for `ChartFrame`. */
export const CurveChart = ({ curve, height, isBrief, hasLegend = true, marksKmh = [], onScrub }) => {
  const format = useFormat();
  const palette = usePalette();
  const { speed, consumption } = format;
  const { bins } = curve;
  const better = consumption.convert(2) > consumption.convert(1) ? "lower" : "higher";
  const lPer100 = consumptionOf(curve);
  return (
    <>
      <ChartFrame
        summary={describeChart(curve, format)}
        height={height}
        isBrief={isBrief}
        x={{
          domain: extent(
            [bins[0].fromKmh, bins[bins.length - 1].fromKmh + BIN_KMH, ...marksKmh],
            speed.convert,
          ),
          label: isBrief ? speed.unit : `Steady speed, ${speed.unit}`,
        }}
        y={{
          domain: extent(fuelBins(curve).flatMap(drawnBand), consumption.convert),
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
              <Curve {...{ curve, xOf, yOf, top, bottom }} />
              {marksKmh.map((kmh) => (
                <Cursor
                  key={kmh}
                  at={speed.convert(kmh)}
                  value={consumption.convert(lPer100(kmh))}
                  color={palette.text}
                  {...{ x, y }}
                />
              ))}
            </>
          );
        }}
      </ChartFrame>
      {hasLegend ? <CurveLegend curve={curve} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  ring: { borderRadius: 6, borderWidth: 2.5 },
  dotted: { height: 0, borderWidth: 1, borderStyle: "dotted" },
});
