import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";

/** One of the two compared speeds, with buttons for whoever cannot drag. A missing handler disables its button. */
export const SpeedStepper = ({ name, kmh, lPer100, onDown, onUp }) => {
  const { speed, consumption } = useFormat();
  return (
    <View style={[styles.stepper, { backgroundColor: usePalette().control }]}>
      <IconButton icon="minus" label={`Lower the ${name} speed`} disabled={!onDown} onPress={onDown} />
      <View
        accessible
        role="group"
        aria-label={`The ${name} speed: ${speed(kmh)}, ${consumption(lPer100)}`}
        style={styles.reading}
      >
        <AppText variant="strong">{speed(kmh)}</AppText>
        <AppText variant="secondary">{consumption(lPer100)}</AppText>
      </View>
      <IconButton icon="plus" label={`Raise the ${name} speed`} disabled={!onUp} onPress={onUp} />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", padding: SPACE.tiny, borderRadius: RADIUS.row },
  reading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACE.medium,
  },
});
