import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { RowBadge } from "./Icon.js";
import { withUnitsAttached } from "./report/Sentence.js";

const BADGE_SIZE = 32;

/** Two columns of `tiles`, each `{ icon, tone, figure, label, spoken? }`. */
export const TileGrid = ({ tiles }) => (
  <View style={styles.grid}>
    {tiles.map(({ icon, tone, figure, label, spoken = `${label}: ${figure}` }) => (
      <Card key={label} accessible role="group" aria-label={spoken} style={styles.tile}>
        <RowBadge name={icon} tone={tone} size={BADGE_SIZE} />
        <View style={styles.words}>
          <AppText variant="section" role={undefined} maxFontSizeMultiplier={1.6} style={styles.figure}>
            {withUnitsAttached(figure)}
          </AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    padding: SPACE.small + 2,
  },
  words: { flex: 1 },
  figure: { fontWeight: "700", fontVariant: ["tabular-nums"] },
});
