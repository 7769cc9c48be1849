import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { letterOf } from "../charts/StretchBand.js";
import { Touchable } from "../Touchable.js";

/** A button for each stretch that the charts mark. */
export const StretchChips = ({ stretches, onStretch }) => {
  const palette = usePalette();
  return (
    <View style={styles.all}>
      <AppText variant="caption">Where your driving cost most</AppText>
      <View style={styles.chips}>
        {stretches.map((stretch) => (
          <Touchable
            key={stretch.number}
            aria-label={`Stretch ${letterOf(stretch)}: ${stretch.title}, ${stretch.figure}`}
            onPress={() => onStretch(stretch)}
            style={[styles.chip, { backgroundColor: tintOf(palette.warning) }]}
          >
            <AppText variant="strong" tone="warning">
              {letterOf(stretch)}
            </AppText>
            <AppText variant="secondary" tone="text">
              {stretches.length === 1 ? `${stretch.title} · ${stretch.figure}` : stretch.figure}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  all: { gap: SPACE.tiny },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
});
