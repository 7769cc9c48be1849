import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { ErrorBoundary } from "../ErrorBoundary.js";
import { TripFuelQuestion } from "../vehicles/TripFuelQuestion.js";
import { LastKnownFigures } from "./LastKnownFigures.js";
import { TripActions } from "./TripActions.js";
import { TripStory } from "./TripStory.js";

/** `stored` is what `loadReport` gives. A report that cannot be drawn can still be exported or deleted. */
export const TripReport = ({ stored }) => (
  <View style={{ gap: SPACE.medium }}>
    <TripFuelQuestion trip={stored.trip} />
    <ErrorBoundary>
      {stored.report ? <TripStory stored={stored} /> : <LastKnownFigures stored={stored} />}
    </ErrorBoundary>
    <TripActions trip={stored.trip} />
  </View>
);
