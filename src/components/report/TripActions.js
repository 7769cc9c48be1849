import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { TripDataActions } from "../privacy/TripDataActions.js";
import { DeleteTripButton } from "./DeleteTripButton.js";
import { MoveTripButton } from "./MoveTripButton.js";

/** What can be done with any trip that has ended, with a report or without. */
export const TripActions = ({ trip }) => (
  <View style={{ gap: SPACE.small }}>
    <MoveTripButton trip={trip} />
    <TripDataActions trip={trip} hasRoute={trip.hasRoute} />
    <DeleteTripButton trip={trip} />
  </View>
);
