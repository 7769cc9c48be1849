import { useNavigation } from "@react-navigation/native";
import { MoreLink } from "../report/MoreLink.js";

/** A report that was opened from the journey's page goes back to it, so that the two never stack up. */
export const JourneyLink = ({ trip: { id, journeyId, journeyRepeats } }) => {
  const navigation = useNavigation();
  return journeyRepeats ? (
    <MoreLink
      title="This journey"
      onPress={() => navigation.navigate("Journey", { journeyId, tripId: id }, { pop: true })}
    />
  ) : null;
};
