import { StyleSheet, View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { AppText } from "./AppText.js";

/** A few figures side by side inside a card, each `{ label, figure }`. They wrap where the text is large. */
export const FigureRow = ({ figures }) => (
  <View style={styles.row}>
    {figures.map(({ label, figure }) => (
      <View key={label} accessible role="group" aria-label={`${label}: ${figure}`} style={styles.cell}>
        <AppText variant="figure">{figure}</AppText>
        <AppText variant="secondary">{label}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.medium },
  cell: { flexGrow: 1, maxWidth: "100%" },
});
