import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SPACE, tintOf } from "../constants/theme.js";
import { usePalette } from "../hooks/usePalette.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { Touchable } from "./Touchable.js";

const KINDS = {
  primary: { fill: "accentFill", tone: "onFill" },
  destructive: { fill: "dangerFill", tone: "onFill" },
  secondary: { tinted: true, tone: "accentText" },
  caution: { tinted: true, tone: "danger" },
  plain: { tone: "accentText" },
};

export const Button = ({ title, icon, kind = "primary", busy, disabled, style, ...props }) => {
  const palette = usePalette();
  const { fill, tinted, tone } = KINDS[kind];
  const backgroundColor = tinted ? tintOf(palette[tone]) : palette[fill];
  return (
    <Touchable
      aria-label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, { backgroundColor }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText variant="strong" tone={tone} center>
        {title}
      </AppText>
    </Touchable>
  );
};

export const IconButton = ({ icon, label, tone, ...props }) => (
  <Touchable aria-label={label} style={styles.iconButton} {...props}>
    <Icon name={icon} size={26} tone={tone} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.small,
    minHeight: 48,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: "center", justifyContent: "center" },
});
