import { cumsum } from "d3-array";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { FADE_MS } from "../../constants/motion.js";
import { usePalette } from "../../hooks/usePalette.js";

const SIZE = 172;
const STROKE = 12;
const GAP = 3;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, fill: "none", strokeWidth: STROKE };
const ROUND = 2 * Math.PI * CIRCLE.r;
const FILLING = { duration: 4 * FADE_MS, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Its round ends lie inside its share of the ring, so the smallest is a dot. */
const Arc = ({ from, share, color, filled }) => {
  const inset = share < 1 ? (STROKE + GAP) / 2 : 0;
  const start = from * ROUND + Math.min(inset, (share * ROUND) / 2);
  const length = Math.max(1, share * ROUND - 2 * inset);
  const filling = useAnimatedProps(() => {
    const drawn = filled.get() * ROUND - start;
    return { strokeDashoffset: Math.max(0, length - drawn) };
  });
  return (
    <AnimatedCircle
      {...CIRCLE}
      transform={`rotate(${(360 * start) / ROUND - 90} ${CIRCLE.cx} ${CIRCLE.cy})`}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[length, 2 * ROUND]}
      animatedProps={filling}
    />
  );
};

/** Fills with `arcs`, each `{ share, color }`, clockwise around its `children`. `summary` is spoken in place of them. */
export const HeroRing = ({ arcs, hasTrack, summary, children }) => {
  const palette = usePalette();
  const filled = useSharedValue(0);
  useEffect(() => filled.set(withTiming(1, FILLING)), [filled]);
  const ends = cumsum(arcs, ({ share }) => share);

  return (
    <View accessible role="img" aria-label={summary} style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        {hasTrack ? <Circle {...CIRCLE} stroke={palette.line} /> : null}
        {arcs.map((arc, index) => (
          <Arc key={index} {...arc} from={ends[index] - arc.share} filled={filled} />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignSelf: "center" },
  centre: { alignItems: "center", justifyContent: "center" },
});
