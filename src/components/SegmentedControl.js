import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../constants/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePalette } from "../hooks/usePalette.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** One of a few `options`, each `{ value, label }`. */
export const SegmentedControl = ({ label, options, value, onChange }) => {
  const palette = usePalette();
  const stacked = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !stacked && styles.row, { backgroundColor: palette.control }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !stacked && styles.share,
              chosen && { backgroundColor: palette.accentFill },
            ]}
          >
            <AppText variant="strong" tone={chosen ? "onFill" : "text"} center>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  share: { flex: 1 },
  track: { padding: 2, borderRadius: RADIUS.control + 2 },
  segment: { justifyContent: "center", paddingVertical: SPACE.small, borderRadius: RADIUS.control },
});
