import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { FADE_MS } from "../../constants/motion.js";
import { RADIUS, SPACE, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";

const HOLD_MS = 1500;
/** The fill tells how much longer to hold, so it runs under reduced motion too. */
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
const ACTIONS = [{ name: "activate" }];

/** A finger has to stay on it. A screen reader, a switch or a keyboard is deliberate already, and acts at once. */
export const StopButton = ({ onStop }) => {
  const palette = usePalette();
  const [held, setHeld] = useState(false);
  const share = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));

  const hold = (isDown) => {
    setHeld(isDown);
    share.set(isDown ? withTiming(1, FILLING) : withTiming(0, { duration: FADE_MS }));
  };

  return (
    <Pressable
      role="button"
      aria-label="Stop"
      accessibilityHint="Ends the trip"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onStop}
      onAccessibilityTap={onStop}
      // In a browser, a click that no pointer made has a detail of 0.
      onPress={({ nativeEvent }) => nativeEvent.detail === 0 && onStop()}
      delayLongPress={HOLD_MS}
      onLongPress={onStop}
      onPressIn={() => hold(true)}
      onPressOut={() => hold(false)}
      style={[styles.button, { backgroundColor: tintOf(palette.danger), borderColor: palette.danger }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette.dangerFill }, fill]} />
      <AppText variant="figure" tone="danger">
        Stop
      </AppText>
      <AppText variant="secondary" tone="text">
        {held ? "Keep holding" : "Press and hold"}
      </AppText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    padding: SPACE.page,
    borderWidth: 2,
    borderRadius: RADIUS.hero,
    overflow: "hidden",
    userSelect: "none",
  },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, opacity: 0.35 },
});
