import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { fastPartInWords } from "../../services/wording/plan.js";
import { RowCard } from "../InfoRow.js";

const TITLE = "Plan the fast part";

export const FastPartRow = ({ loaded: { journey, fastPart } }) => {
  const navigation = useNavigation();
  const detail = fastPartInWords(fastPart, useFormat());
  return (
    <RowCard
      icon="speedometer"
      title={TITLE}
      detail={detail}
      aria-label={`${TITLE}: ${detail}`}
      onPress={() =>
        navigation.navigate("SteadySpeed", { vehicleId: journey.vehicleId, journeyId: journey.id })
      }
    />
  );
};
