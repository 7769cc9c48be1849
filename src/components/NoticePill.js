import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NOTICE_MS, SPRING } from "../constants/motion.js";
import { RADIUS, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { dismissNotice, useNoticeStore } from "../stores/noticeStore.js";
import { AppText } from "./AppText.js";

const ABOVE_SCREEN = -120;

export const NoticePill = () => {
  const notice = useNoticeStore((state) => state.notice);
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const offset = useSharedValue(ABOVE_SCREEN);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(notice ? withSpring(0, SPRING) : ABOVE_SCREEN);
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice, offset]);

  return (
    <View role="status" style={[styles.layer, { top: top + SPACE.small }]}>
      {notice ? (
        <Animated.View style={[styles.pill, { backgroundColor: palette[`${notice.tone}Fill`] }, slide]}>
          <AppText variant="strong" tone="onFill" center>
            {notice.message}
          </AppText>
        </Animated.View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: SPACE.page,
    right: SPACE.page,
    alignItems: "center",
    pointerEvents: "none",
  },
  pill: { borderRadius: RADIUS.hero, paddingHorizontal: RADIUS.hero, paddingVertical: SPACE.medium },
});
