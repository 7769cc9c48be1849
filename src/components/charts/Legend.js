import { StyleSheet, View } from "react-native";
import { PART_LABELS } from "../../constants/phases.js";
import { SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";

export const Swatch = ({ color }) => <View style={[styles.swatch, { backgroundColor: color }]} />;

export const PartSwatch = ({ part }) => <Swatch color={usePalette().parts[part]} />;

export const LegendItem = ({ label, children }) => (
  <View style={styles.item}>
    {children}
    <AppText variant="caption">{label}</AppText>
  </View>
);

/** Names the colours of the `parts` that a chart shows; `children` are further `LegendItem`s. */
export const PartLegend = ({ parts, children }) => (
  <View style={styles.legend}>
    {Object.entries(PART_LABELS)
      .filter(([part]) => parts.includes(part))
      .map(([part, label]) => (
        <LegendItem key={part} label={label}>
          <PartSwatch part={part} />
        </LegendItem>
      ))}
    {children}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.medium, rowGap: 6 },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
