import { StyleSheet, View } from "react-native";
import { RADIUS, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { originOf } from "./tripWords.js";

const Tag = ({ word }) => (
  <View style={[styles.tag, { backgroundColor: tintOf(usePalette().accentText) }]}>
    <AppText variant="caption" tone="accentText" style={styles.word}>
      {word}
    </AppText>
  </View>
);

/** Marks a trip that this app did not record on the road. */
export const OriginTag = ({ trip }) => (originOf(trip) ? <Tag word={originOf(trip)} /> : null);

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.control },
  word: { fontWeight: "600" },
});
