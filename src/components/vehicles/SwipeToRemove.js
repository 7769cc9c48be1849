import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";

/**
 * A swipe to the left calls `onSwipe`, and the row springs back. In a browser a mouse swipe also presses what
 * it began on, so `children(unlessSwiping)` wraps each of the row's press handlers.
 */
export const SwipeToRemove = ({ label, icon, fill, onSwipe, children }) => {
  const row = useRef(null);
  const swiping = useRef(false);
  const backgroundColor = usePalette()[fill];
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        row.current.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor }]}>
          <Icon name={icon} tone="onFill" />
          <AppText variant="secondary" tone="onFill">
            {label}
          </AppText>
        </View>
      )}
    >
      {children((onPress) => () => swiping.current || onPress())}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: { overflow: "visible" },
  action: {
    width: 96,
    margin: 1,
    marginLeft: SPACE.small,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
});
