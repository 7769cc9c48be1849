import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { journeyTitle } from "../../services/wording/journey.js";
import { AppText } from "../AppText.js";
import { Touchable } from "../Touchable.js";

const LABEL = "Or the fast part of a journey";

/** One of the `journeys` in brief, or none. */
export const JourneyChips = ({ journeys, value, onChange }) => {
  const format = useFormat();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={LABEL} style={styles.chips}>
      <AppText variant="secondary" style={styles.label}>
        {LABEL}
      </AppText>
      {journeys.map((brief) => {
        const { id } = brief.journey;
        const chosen = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            style={[styles.chip, { backgroundColor: chosen ? palette.accentFill : palette.control }]}
          >
            <AppText variant="secondary" tone={chosen ? "onFill" : "text"} center>
              {journeyTitle(brief, format)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  label: { width: "100%" },
  chip: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: SPACE.medium,
    borderRadius: RADIUS.control,
  },
});
