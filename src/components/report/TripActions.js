import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { LeaveJourneyButton } from "../journey/LeaveJourneyButton.js";
import { TripDataActions } from "../privacy/TripDataActions.js";
import { DeleteTripButton } from "./DeleteTripButton.js";
import { FoldCard } from "./FoldCard.js";
import { MoveTripButton } from "./MoveTripButton.js";

/** What can be done with any trip that has ended, with a report or without. */
export const TripActions = ({ trip }) => (
  <View style={styles.actions}>
    <FoldCard icon="dots-horizontal" title="More actions" label="More actions">
      <View style={styles.list}>
        <TripDataActions trip={trip} hasRoute={trip.hasRoute} />
        <MoveTripButton trip={trip} />
        <LeaveJourneyButton trip={trip} />
      </View>
    </FoldCard>
    <DeleteTripButton trip={trip} />
  </View>
);

const styles = StyleSheet.create({
  actions: { alignSelf: "stretch", gap: SPACE.medium },
  list: { gap: SPACE.small },
});
