import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET, RADIUS, tintOf } from "../constants/theme.js";
import { useIsCramped } from "../hooks/useIsCramped.js";
import { usePalette } from "../hooks/usePalette.js";

/** Decoration only: the text beside it, or its button's label, carries the meaning. */
export const Icon = ({ name, size = 24, tone = "accentText", color }) => {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
};

/** An icon on a faintly tinted square. */
export const IconBadge = ({ name, tone = "accentText", size = MIN_TARGET }) => {
  const color = usePalette()[tone];
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: tintOf(color) }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
};

/** The badge at the left of a row. It gives its room to the words when they need it. */
export const RowBadge = (props) => (useIsCramped() ? null : <IconBadge {...props} />);

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.row, alignItems: "center", justifyContent: "center" },
});
