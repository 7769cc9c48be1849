import { StyleSheet, View } from "react-native";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";

/** The arrow follows the fuel, whatever the figure beside it: a consumption in any unit, or a score. */
export const TRENDS = {
  better: { word: "Less fuel", spoken: "Less fuel than usual", tone: "good", icon: "arrow-bottom-right" },
  worse: { word: "More fuel", spoken: "More fuel than usual", tone: "warning", icon: "arrow-top-right" },
  same: { word: "Usual fuel", spoken: "About the usual fuel", tone: "secondary", icon: "arrow-right" },
};

export const TrendBadge = ({ trend }) => {
  const { word, tone, icon } = TRENDS[trend];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} tone={tone} />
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
