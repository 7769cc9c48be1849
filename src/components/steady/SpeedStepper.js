import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { IconButton } from "../Button.js";

/** One of a plan's two speeds. A missing handler disables its button. */
export const SpeedStepper = ({ name, kmh, onDown, onUp }) => {
  const { speed } = useFormat();
  return (
    <View style={[styles.stepper, { backgroundColor: usePalette().control }]}>
      <IconButton icon="minus" label={`Lower the ${name} speed`} disabled={!onDown} onPress={onDown} />
      <View accessible role="group" aria-label={`The ${name} speed: ${speed(kmh)}`}>
        <AppText variant="strong" center>
          {speed.number(kmh)}
        </AppText>
        <AppText variant="caption" center>
          {speed.unit}
        </AppText>
      </View>
      <IconButton icon="plus" label={`Raise the ${name} speed`} disabled={!onUp} onPress={onUp} />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.control,
  },
});
