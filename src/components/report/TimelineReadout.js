import { StyleSheet, View } from "react-native";
import { PART_LABELS } from "../../constants/phases.js";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { PartSwatch } from "../charts/Legend.js";

/** A screen reader swipes through the trip in this many steps. */
const SPOKEN_STEPS = 30;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The moment under the timeline's cursor. To a screen reader it is the slider that moves that cursor. */
export const TimelineReadout = ({ timeline: { stepS, speedKmh, fuelRateLh, part }, index, onChange }) => {
  const format = useFormat();
  const palette = usePalette();
  const time = format.elapsed(index * stepS);
  const doing = PART_LABELS[part[index]];
  const figures = [
    format.speed(speedKmh[index]),
    ...(fuelRateLh ? [format.fuelRate(fuelRateLh[index])] : []),
  ];
  const stride = Math.ceil(speedKmh.length / SPOKEN_STEPS);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Moment of the trip"
      aria-valuemin={0}
      aria-valuemax={speedKmh.length - 1}
      aria-valuenow={index}
      aria-valuetext={[time, doing, ...figures].join(", ")}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onChange(index + (nativeEvent.actionName === "increment" ? stride : -stride))
      }
      style={[styles.readout, { backgroundColor: palette.control }]}
    >
      <View style={styles.line}>
        <AppText variant="strong" style={styles.digits}>
          {figures.join("  ·  ")}
        </AppText>
        <AppText variant="secondary" style={styles.digits}>
          {time} in
        </AppText>
      </View>
      <View style={styles.doing}>
        <PartSwatch part={part[index]} />
        <AppText variant="secondary">{doing}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: {
    gap: 2,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.row,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.small,
  },
  doing: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: 6 },
  digits: { fontVariant: ["tabular-nums"] },
});
