import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { ChoiceChip } from "../ChoiceChip.js";

const ALL = { id: null, name: "All vehicles" };

export const VehicleFilter = ({ vehicles, vehicleId, onChange }) => (
  <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
    <View role="radiogroup" aria-label="Filter by vehicle" style={styles.chips}>
      {[ALL, ...vehicles].map(({ id, name }) => (
        <ChoiceChip key={id} label={name} chosen={id === vehicleId} onPress={() => onChange(id)} />
      ))}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: "row",
    gap: SPACE.small,
    paddingHorizontal: SPACE.page,
    paddingBottom: SPACE.small,
  },
});
