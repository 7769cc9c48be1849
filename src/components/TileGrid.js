import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Card } from "./Card.js";
import { IconBadge } from "./Icon.js";

/** Two columns of `tiles`, each `{ icon, tone, figure, label }`. */
export const TileGrid = ({ tiles }) => (
  <View style={styles.grid}>
    {tiles.map(({ icon, tone, figure, label }) => (
      <Card key={label} accessible role="group" aria-label={`${label}: ${figure}`} style={styles.tile}>
        <IconBadge name={icon} tone={tone} />
        <View>
          <AppText variant="figure" center>
            {figure}
          </AppText>
          <AppText variant="secondary" center>
            {label}
          </AppText>
        </View>
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.page },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.small,
  },
});
