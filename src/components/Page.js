import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_PAGE_WIDTH, SPACE } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { AppText } from "./AppText.js";
import { IconButton } from "./Button.js";

/** The room that a page leaves under its content, for the floating tab bar or the home bar. */
export const useBottomClearance = () => {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + SPACE.page;
};

/** A screen's frame. A pushed screen sets `back`; a screen with its own list sets `scroll={false}`. */
export const Page = ({ title, back, action, scroll = true, children }) => {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: usePalette().page, paddingTop: top }]}
    >
      <View style={styles.column}>
        <View style={[styles.header, back && styles.headerWithBack]}>
          {back ? <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} /> : null}
          <AppText
            variant={back ? "section" : "title"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={styles.fill}
          >
            {title}
          </AppText>
          {action}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, alignSelf: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    paddingLeft: SPACE.page,
    paddingRight: SPACE.small,
  },
  headerWithBack: { paddingLeft: SPACE.tiny },
  content: { flexGrow: 1, gap: SPACE.page, paddingHorizontal: SPACE.page, paddingTop: SPACE.small },
});
