import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { FADE_MS } from "../../constants/motion.js";
import { usePalette } from "../../hooks/usePalette.js";

const SIZE = 176;
const STROKE = 12;
const RADIUS = (SIZE - STROKE) / 2;
/** The ring is open at the foot, where its caption says what it measures. */
const OPENING_RAD = Math.PI / 2;
const LENGTH = RADIUS * (2 * Math.PI - OPENING_RAD);
const END = { x: RADIUS * Math.sin(OPENING_RAD / 2), y: SIZE / 2 + RADIUS * Math.cos(OPENING_RAD / 2) };
const ARC = `M${SIZE / 2 - END.x} ${END.y} A${RADIUS} ${RADIUS} 0 1 1 ${SIZE / 2 + END.x} ${END.y}`;
const STROKE_LOOK = { d: ARC, fill: "none", strokeWidth: STROKE, strokeLinecap: "round" };
const FILLING = { duration: 4 * FADE_MS, easing: Easing.out(Easing.cubic) };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Fills to `share`, from 0 to 1, around its `children`. `summary` is spoken in place of them. */
export const ScoreRing = ({ share, summary, caption, children }) => {
  const palette = usePalette();
  const filled = useSharedValue(0);
  const filling = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));
  useEffect(() => filled.set(withTiming(share, FILLING)), [filled, share]);

  return (
    <View accessible role="img" aria-label={summary} style={styles.ring}>
      <Svg width={SIZE} height={END.y + STROKE}>
        <Path {...STROKE_LOOK} stroke={palette.line} />
        <AnimatedPath
          {...STROKE_LOOK}
          stroke={palette.accent}
          strokeDasharray={[LENGTH, 2 * LENGTH]}
          animatedProps={filling}
        />
      </Svg>
      <View style={styles.centre}>{children}</View>
      <View style={styles.caption}>{caption}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: "center" },
  centre: {
    position: "absolute",
    width: SIZE,
    height: SIZE - STROKE,
    alignItems: "center",
    justifyContent: "center",
  },
  caption: { marginTop: -2 * STROKE, width: 2 * (END.x - STROKE), alignItems: "center" },
});
