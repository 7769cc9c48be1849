import { useNavigation } from "@react-navigation/native";
import { MoreLink } from "../report/MoreLink.js";

/** A named journey can be reached by its only trip too, or its name could not be changed. */
export const hasJourneyPage = ({ journeyRepeats, journeyName }) => Boolean(journeyRepeats || journeyName);

/** A report that was opened from the journey's page goes back to it, so that the two never stack up. */
export const JourneyLink = ({ trip }) => {
  const navigation = useNavigation();
  return hasJourneyPage(trip) ? (
    <MoreLink
      title="This journey"
      onPress={() =>
        navigation.navigate("Journey", { journeyId: trip.journeyId, tripId: trip.id }, { pop: true })
      }
    />
  ) : null;
};
