import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { AppText } from "./AppText.js";
import { Touchable } from "./Touchable.js";

/** `shape` is a key of `RADIUS`. With `onPress` the whole card is one button. */
export const Card = ({ title, shape = "tile", style, children, ...props }) => {
  const palette = usePalette();
  const Surface = props.onPress ? Touchable : View;
  const look = { backgroundColor: palette.card, boxShadow: palette.shadow, borderRadius: RADIUS[shape] };
  return (
    <Surface style={[styles.card, look, style]} {...props}>
      {title ? <AppText variant="section">{title}</AppText> : null}
      {children}
    </Surface>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACE.page, gap: SPACE.medium },
});
