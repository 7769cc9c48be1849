import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { useSpokenOnIos } from "../../hooks/useSpokenOnIos.js";
import { AUTO_END_RANGE_MIN, setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";
import { Card } from "../Card.js";

export const AutoEndCard = () => {
  const minutes = usePreferenceStore((preferences) => preferences.autoEndMin);
  const [stepped, setStepped] = useState(false);
  const delay = `${minutes} minutes`;
  useSpokenOnIos(stepped && delay);
  const step = (change) => () => {
    setStepped(true);
    setPreferences({ autoEndMin: minutes + change });
  };
  return (
    <Card title="Auto-end delay">
      <View style={[styles.stepper, { backgroundColor: usePalette().control }]}>
        <IconButton
          icon="minus"
          label="Shorter delay"
          disabled={minutes <= AUTO_END_RANGE_MIN.min}
          onPress={step(-1)}
        />
        <AppText variant="strong" aria-live="polite">
          {delay}
        </AppText>
        <IconButton
          icon="plus"
          label="Longer delay"
          disabled={minutes >= AUTO_END_RANGE_MIN.max}
          onPress={step(1)}
        />
      </View>
      <AppText variant="secondary">A trip ends by itself once the car has been parked this long.</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: 2,
    borderRadius: RADIUS.control,
  },
});
