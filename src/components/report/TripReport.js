import { View } from "react-native";
import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { ErrorBoundary } from "../ErrorBoundary.js";
import { TripDataActions } from "../privacy/TripDataActions.js";
import { DeleteTripButton } from "./DeleteTripButton.js";
import { TripStory } from "./TripStory.js";

/** `stored` is what `loadReport` gives. A report that cannot be drawn can still be exported or deleted. */
export const TripReport = ({ stored }) => (
  <>
    <ErrorBoundary>
      <TripStory stored={stored} />
    </ErrorBoundary>
    <View style={{ gap: SPACE.small }}>
      <TripDataActions trip={stored.trip} hasRoute={Boolean(stored.route)} />
      <DeleteTripButton trip={stored.trip} />
    </View>
    <AppText variant="caption" center>
      {DISCLAIMERS.estimates}
    </AppText>
  </>
);
