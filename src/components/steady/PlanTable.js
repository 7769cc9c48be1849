import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";

/** Each speed's figures side by side, from `wordPlan`. With large text a row's label has a line of its own. */
export const PlanTable = ({ speeds, rows }) => {
  const rule = { borderTopColor: usePalette().line, borderTopWidth: 1 };
  const labelled = useIsCramped() ? styles.wholeLine : styles.label;
  const spoken = ({ label, each }) =>
    `${label}: ${speeds.map(({ title }, i) => `${each[i]} at ${title}`).join(", ")}`;
  return (
    <View>
      <View style={styles.row}>
        <View style={labelled} />
        {speeds.map(({ title, source }) => (
          <View key={title} accessible style={styles.cell}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{source}</AppText>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.label} accessible role="group" aria-label={spoken(row)} style={[styles.row, rule]}>
          <AppText variant="secondary" style={labelled}>
            {row.label}
          </AppText>
          {speeds.map(({ title }, i) => (
            <View key={title} style={styles.cell}>
              <AppText variant="secondary" tone="text">
                {row.each[i]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", paddingVertical: SPACE.small },
  label: { flex: 4 },
  wholeLine: { width: "100%" },
  cell: { flex: 5, alignItems: "flex-end" },
});
