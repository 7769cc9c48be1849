import { StyleSheet } from "react-native";
import { MIN_TARGET, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** One option of a radio group whose options the driver has named. */
export const ChoiceChip = ({ label, chosen, onPress }) => {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: chosen ? palette.accentFill : palette.control }]}
    >
      <AppText variant="strong" tone={chosen ? "onFill" : "text"} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: 220,
    justifyContent: "center",
    paddingHorizontal: SPACE.page,
    borderRadius: MIN_TARGET / 2,
  },
});
