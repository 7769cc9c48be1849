import { sort, sum } from "d3-array";
import { StyleSheet, View } from "react-native";
import { PART_LABELS } from "../../constants/phases.js";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { DonutChart } from "../charts/DonutChart.js";
import { PartSwatch } from "../charts/Legend.js";
import { ChartCard } from "./ChartCard.js";

/** Fuel by phase, or time by phase for a trip with no fuel figures. The legend follows the ring's order. */
export const BreakdownCard = ({ report: { basis, breakdown }, takeaway }) => {
  const format = useFormat();
  const palette = usePalette();
  const cramped = useIsCramped();
  const [field, inWords] = basis === "fuel" ? ["fuelL", format.fuel] : ["seconds", format.duration];
  const total = sum(breakdown, (entry) => entry[field]);
  const slices = sort(
    breakdown.filter((entry) => entry[field] > 0),
    (entry) => -entry[field],
  ).map(({ part, [field]: amount }) => ({
    key: part,
    amount: inWords(amount),
    share: amount / total,
    label: format.percent(amount / total),
    color: palette.parts[part],
  }));
  const title = `Where the ${basis} went`;

  return (
    <ChartCard title={title} takeaway={takeaway}>
      <DonutChart
        slices={slices}
        summary={`${title}: ${slices.map(({ key, label }) => `${PART_LABELS[key]} ${label}`).join(", ")}.`}
      >
        <AppText variant={basis === "fuel" ? "figure" : "strong"} maxFontSizeMultiplier={1.1}>
          {inWords(total)}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.3}>
          in all
        </AppText>
      </DonutChart>
      <View>
        {slices.map(({ key, amount, label }) => (
          <View
            key={key}
            accessible
            style={[styles.row, cramped && styles.wrapped, { borderTopColor: palette.line }]}
          >
            <PartSwatch part={key} />
            <AppText style={cramped ? styles.nameOnOwnLine : styles.name}>{PART_LABELS[key]}</AppText>
            <AppText variant="secondary">{amount}</AppText>
            <AppText variant="strong" style={styles.share}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    paddingVertical: SPACE.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  wrapped: { flexWrap: "wrap", rowGap: 0 },
  name: { flex: 1 },
  nameOnOwnLine: { width: "85%" },
  share: { minWidth: 44, textAlign: "right", fontVariant: ["tabular-nums"] },
});
