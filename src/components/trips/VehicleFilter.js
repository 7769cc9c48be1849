import { ScrollView, StyleSheet, View } from "react-native";
import { MIN_TARGET, SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { Touchable } from "../Touchable.js";

const ALL = { id: null, name: "All vehicles" };

export const VehicleFilter = ({ vehicles, vehicleId, onChange }) => {
  const palette = usePalette();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="radiogroup" aria-label="Filter by vehicle" style={styles.chips}>
        {[ALL, ...vehicles].map(({ id, name }) => {
          const chosen = id === vehicleId;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(id)}
              style={[styles.chip, { backgroundColor: chosen ? palette.accentFill : palette.control }]}
            >
              <AppText variant="strong" tone={chosen ? "onFill" : "text"} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: "row",
    gap: SPACE.small,
    paddingHorizontal: SPACE.page,
    paddingBottom: SPACE.small,
  },
  chip: {
    maxWidth: 220,
    justifyContent: "center",
    paddingHorizontal: SPACE.page,
    borderRadius: MIN_TARGET / 2,
  },
});
