import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { adaptersAreSimulated } from "../../services/runtime/adapter.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";

const MODES = {
  adapter: {
    label: adaptersAreSimulated ? "Simulated adapter" : "Adapter",
    icon: "bluetooth-connect",
    tone: "good",
  },
  connecting: { label: "Connecting to adapter", icon: "bluetooth", tone: "secondary" },
  phone: { label: "Phone only", icon: "cellphone", tone: "accentText" },
};

export const ModeBadge = ({ mode }) => {
  const { label, icon, tone } = MODES[mode];
  return (
    <View aria-live="polite" style={[styles.badge, { backgroundColor: tintOf(usePalette()[tone]) }]}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="strong" maxFontSizeMultiplier={1.3} tone={tone}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.hero,
  },
});
