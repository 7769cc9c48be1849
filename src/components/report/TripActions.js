import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { TripDataActions } from "../privacy/TripDataActions.js";
import { DeleteTripButton } from "./DeleteTripButton.js";
import { MoveTripButton } from "./MoveTripButton.js";

/** What can be done with any trip that has ended, with a report or without. */
export const TripActions = ({ trip }) => (
  <View style={styles.grid}>
    <TripDataActions trip={trip} hasRoute={trip.hasRoute} style={styles.button} />
    <MoveTripButton trip={trip} style={styles.button} />
    <DeleteTripButton trip={trip} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
  button: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: SPACE.small },
});
