import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_PAGE_WIDTH, SPACE } from "../constants/theme.js";
import { Button } from "./Button.js";
import { LogView } from "./LogView.js";

/** The frame of a failure that stands in for the whole app. Settings is out of reach then, so it offers the log. */
export const FailurePage = ({ children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const [showsLog, setShowsLog] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ marginTop: top }}
      contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
    >
      {showsLog ? null : children}
      <View style={styles.log}>
        <Button
          title={showsLog ? "Close the log" : "Troubleshooting log"}
          kind="plain"
          onPress={() => setShowsLog(!showsLog)}
        />
        {showsLog ? <LogView /> : null}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: "100%", maxWidth: MAX_PAGE_WIDTH, alignSelf: "center" },
  log: { gap: SPACE.page, padding: SPACE.page },
});
