import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY, MIN_TARGET, PRESSED_OPACITY } from "../constants/theme.js";

/** Everything that can be tapped: a role, a thumb-sized target, and a sign that it was pressed. A busy one stays readable. */
export const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && !props["aria-busy"] && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
