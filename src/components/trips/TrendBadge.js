import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { quantityOf } from "./tripWords.js";

const TRENDS = {
  better: { word: "Better", tone: "good" },
  worse: { word: "Worse", tone: "warning" },
  same: { word: "Same", tone: "secondary" },
};

/** The arrow follows the figure as shown, so less fuel points down in L/100 km and up in mpg. */
export const TrendBadge = ({ comparison: { metric, value, average, trend } }) => {
  const { convert } = quantityOf(metric, useFormat());
  const { word, tone } = TRENDS[trend];
  const slope = convert(value) > convert(average) ? "arrow-top-right" : "arrow-bottom-right";
  return (
    <View style={styles.badge}>
      <Icon name={trend === "same" ? "arrow-right" : slope} size={16} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.word}>
        {word}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 2 },
  word: { fontWeight: "600" },
});
