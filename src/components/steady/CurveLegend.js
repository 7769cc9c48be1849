import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { tintOf } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { BAND_CONFIDENCE } from "../../services/analysis/steady/steadyRules.js";
import { LegendItem, PartLegend } from "../charts/Legend.js";

export const BAND_OPACITY = 0.22;

/** A measured line is solid, and an estimated one dashed. */
export const strokeOf = (isMeasured, palette) => ({
  fill: "none",
  stroke: palette.accent,
  strokeWidth: 2.5,
  strokeLinejoin: "round",
  strokeDasharray: isMeasured ? undefined : "5 4",
});

/** `lines` are the `curveLines` that are drawn. */
export const CurveLegend = ({ curve, lines }) => {
  const palette = usePalette();
  const { percent } = useFormat();
  const stroke = (isMeasured) =>
    lines.some((line) => line.isMeasured === isMeasured) && (
      <Svg width={23} height={12}>
        <Path d="M0 6H23" {...strokeOf(isMeasured, palette)} />
      </Svg>
    );
  const swatch = (look) => <View style={[styles.swatch, look]} />;
  const column = (color) => swatch({ backgroundColor: tintOf(color), borderColor: color, borderWidth: 0.5 });
  const marks = {
    Measured: stroke(true),
    Estimated: stroke(false),
    [`${percent(BAND_CONFIDENCE)} sure`]: swatch({
      backgroundColor: palette.accent,
      opacity: 2 * BAND_OPACITY,
    }),
    Best: curve.bestKmh !== null && swatch([styles.ring, { borderColor: palette.good }]),
    "Too close to call": curve.tie && column(palette.good),
    "Mostly electric": curve.bins.some((bin) => bin.electric) && column(palette.text),
  };
  return (
    <PartLegend parts={[]}>
      {Object.entries(marks).map(([label, mark]) =>
        mark ? (
          <LegendItem key={label} label={label}>
            {mark}
          </LegendItem>
        ) : null,
      )}
    </PartLegend>
  );
};

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  ring: { borderRadius: 6, borderWidth: 2.5 },
});
