import { StyleSheet, View } from "react-native";
import { usePalette } from "../hooks/usePalette.js";

/** `share` runs from 0 to 1. */
export const ProgressBar = ({ share, label, color }) => {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? palette.accent }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
