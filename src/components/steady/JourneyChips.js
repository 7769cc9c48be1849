import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { journeyTitle } from "../../services/wording/journey.js";
import { AppText } from "../AppText.js";
import { ChoiceChip } from "../ChoiceChip.js";

const LABEL = "Or the fast part of a journey";

/** One of the `journeys` in brief, or none. */
export const JourneyChips = ({ journeys, value, onChange }) => {
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={LABEL} style={styles.chips}>
      <AppText variant="secondary" style={styles.label}>
        {LABEL}
      </AppText>
      {journeys.map((brief) => (
        <ChoiceChip
          key={brief.journey.id}
          label={journeyTitle(brief, format)}
          chosen={brief.journey.id === value}
          onPress={() => onChange(brief.journey.id)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  label: { width: "100%" },
});
