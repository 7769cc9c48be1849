import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";

const TRENDS = {
  better: { word: "Less fuel", spoken: "Less fuel than usual", tone: "good", icon: "arrow-bottom-right" },
  worse: { word: "More fuel", spoken: "More fuel than usual", tone: "warning", icon: "arrow-top-right" },
  same: { word: "Usual fuel", spoken: "About the usual fuel", tone: "secondary", icon: "arrow-right" },
};

/**
 * The arrow follows the fuel, whatever the `lead` figure beside it: a consumption in any unit, or a score. A longer way
 * can take more fuel at a better consumption, so beside the consumption of another way it gives the litres.
 */
export const trendOf = ({ trend, way, differenceLPer100, km }, lead, format) => {
  if (!way?.isOther || lead.isScore || trend === "same") return TRENDS[trend];
  const word = `${format.fuel((Math.abs(differenceLPer100) * km) / 100)} ${trend === "worse" ? "more" : "less"}`;
  return { ...TRENDS[trend], word, spoken: `${word} than usual` };
};

export const TrendBadge = ({ trend: { word, tone, icon } }) => (
  <View style={styles.badge}>
    <Icon name={icon} size={16} tone={tone} />
    <AppText variant="caption" tone={tone} style={styles.word}>
      {word}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: { flexDirection: "row", alignItems: "center", gap: 2 },
  word: { fontWeight: "600" },
});
