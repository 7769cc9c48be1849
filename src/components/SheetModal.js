import { useEffect, useRef } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FADE_MS } from "../constants/motion.js";
import { MAX_PAGE_WIDTH, RADIUS, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { useRecordingStore } from "../stores/recordingStore.js";
import { AppText } from "./AppText.js";

/**
 * A sheet that rises from the bottom. Without `onClose` only its own buttons dismiss it.
 * iOS shows one modal at a time, and one that closes dismisses whatever it has presented in its own place. So open a
 * second sheet, the share sheet or a picker from `onHidden`.
 */
export const SheetModal = ({ visible, title, onClose, onHidden, children }) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const timing = useReducedMotion() ? 1 : FADE_MS;
  const scroller = useRef(null);
  // A modal lies above every screen, so it must make way when a trip reopens by itself.
  const driving = useRecordingStore(({ state }) => state === "recording");

  useEffect(() => {
    if (visible && driving) onClose?.();
  }, [visible, driving, onClose]);

  // A new title is a new step, to be read from the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  return (
    <Modal
      isVisible={visible && !driving}
      aria-label={title}
      onBackButtonPress={onClose}
      // The library reports before iOS has dismissed the modal. React Native reports afterwards, but never on Android.
      {...{ [Platform.OS === "ios" ? "onDismiss" : "onModalHide"]: onHidden }}
      // The library's own backdrop reads element.ref, which React 19 logs as an error in a browser.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose?.()}
          style={[styles.backdrop, { backgroundColor: palette.backdrop }]}
        />
      }
      backdropOpacity={0.55}
      animationInTiming={timing}
      animationOutTiming={timing}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.dock, { paddingTop: insets.top + SPACE.page }]}>
        <View style={[styles.sheet, { backgroundColor: palette.card }]}>
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.hero }]}
          >
            <AppText variant="section">{title}</AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  dock: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_PAGE_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { padding: SPACE.hero, gap: SPACE.page },
});
