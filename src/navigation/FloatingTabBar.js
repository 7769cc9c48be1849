import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText.js";
import { Icon } from "../components/Icon.js";
import { Touchable } from "../components/Touchable.js";
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";

const EDGE = 20;

/** It reports its height, so that pages can keep their content clear of it. */
export const FloatingTabBar = ({ state, descriptors, navigation, insets }) => {
  const palette = usePalette();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(EDGE, insets.bottom) }]}
    >
      <View style={[styles.capsule, { boxShadow: palette.shadow }]}>
        <BlurView tint={palette.isDark ? "dark" : "light"} intensity={60} style={styles.blur}>
          <View role="tablist" style={[styles.tabs, { backgroundColor: palette.tabBar }]}>
            {state.routes.map(({ key, name }, index) => {
              const selected = index === state.index;
              const tone = selected ? "accentText" : "secondary";
              return (
                <Touchable
                  key={key}
                  role="tab"
                  aria-label={name}
                  aria-selected={selected}
                  onPress={() => navigation.navigate(name)}
                  style={styles.tab}
                >
                  <Icon name={descriptors[key].options.icon} tone={tone} />
                  <AppText
                    variant="caption"
                    tone={tone}
                    maxFontSizeMultiplier={1.3}
                    style={selected && styles.selected}
                  >
                    {name}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </BlurView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: EDGE,
    right: EDGE,
    bottom: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  capsule: { width: "100%", maxWidth: MAX_PAGE_WIDTH - 2 * EDGE, borderRadius: RADIUS.sheet },
  blur: { borderRadius: RADIUS.sheet, overflow: "hidden" },
  tabs: { flexDirection: "row", paddingHorizontal: SPACE.tiny },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 10 },
  selected: { fontWeight: "600" },
});
