import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tintOf } from "../constants/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePalette } from "../hooks/usePalette.js";
import { useSpokenOnIos } from "../hooks/useSpokenOnIos.js";
import { explainError } from "../utils/errors.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

const ICONS = {
  accentText: "information-outline",
  good: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

/** Something that the driver should know, in place. `children` are what to do about it. */
export const Callout = ({ tone = "accentText", icon = ICONS[tone], title, message, children }) => {
  const isAlert = tone === "danger";
  useSpokenOnIos(isAlert && [title, message].filter(Boolean).join(". "));
  return (
    <View
      role={isAlert ? "alert" : undefined}
      style={[styles.callout, { backgroundColor: tintOf(usePalette()[tone]) }]}
    >
      {useIsCramped() ? null : <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.words}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {message ? (
          <AppText variant="secondary" tone="text">
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
};

export const ErrorCallout = ({ title, error }) =>
  error ? <Callout tone="danger" title={title} message={explainError(error)} /> : null;

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: SPACE.medium, padding: SPACE.medium, borderRadius: RADIUS.row },
  words: { flex: 1, gap: SPACE.tiny, justifyContent: "center" },
});
