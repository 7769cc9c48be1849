import { StyleSheet, View } from "react-native";
import { PART_LABELS } from "../../constants/phases.js";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { DonutChart } from "../charts/DonutChart.js";
import { PartSwatch } from "../charts/Legend.js";
import { Icon } from "../Icon.js";
import { FoldCard } from "./FoldCard.js";
import { Sentence } from "./Sentence.js";

/** The legend follows the ring's order. `isFull` adds the amounts. */
const Breakdown = ({ finding: { title, basis, total, isWhole, slices }, isFull }) => {
  const format = useFormat();
  const palette = usePalette();
  const inWords = basis === "fuel" ? format.fuel : format.duration;
  const spoken = slices.map(({ part, share }) => `${PART_LABELS[part]} ${format.percent(share)}`);

  return (
    <View style={styles.chart}>
      <DonutChart
        slices={slices.map(({ part, share }) => ({ key: part, share, color: palette.parts[part] }))}
        summary={`${title}: ${spoken.join(", ")}.`}
      >
        {isFull ? (
          <AppText variant="strong" maxFontSizeMultiplier={1}>
            {inWords(total)}
          </AppText>
        ) : (
          <Icon name={basis === "fuel" ? "gas-station" : "clock-outline"} tone="secondary" size={28} />
        )}
        {isWhole ? null : (
          <AppText variant="caption" maxFontSizeMultiplier={1.2}>
            measured
          </AppText>
        )}
      </DonutChart>
      <View style={styles.legend}>
        {slices.map(({ part, size, share }) => (
          <View key={part} accessible style={styles.row}>
            <PartSwatch part={part} />
            <AppText variant="caption" tone="text" style={styles.name}>
              {PART_LABELS[part]}
            </AppText>
            {isFull ? <AppText variant="caption">{inWords(size)}</AppText> : null}
            <AppText variant="caption" tone="text" style={styles.share}>
              {format.percent(share)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

/** Fuel by phase, or time by phase for a trip with no fuel figures. */
export const BreakdownCard = ({ finding }) => (
  <FoldCard
    title={finding.title}
    takeaway={finding.text}
    chart={(open) => <Breakdown finding={finding} isFull={open} />}
  >
    <Sentence variant="secondary" text={finding.detail} />
  </FoldCard>
);

const styles = StyleSheet.create({
  chart: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.medium,
  },
  legend: { flexGrow: 1, flexBasis: 184, gap: 5 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  name: { flexGrow: 1 },
  share: { minWidth: 28, textAlign: "right", fontWeight: "600", fontVariant: ["tabular-nums"] },
});
