import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../hooks/useFormat.js";
import { bestSpeedInBrief } from "../../services/wording/steady.js";
import { LinkRow } from "../InfoRow.js";

/** A row that gives the car's answer, or else the `detail`, and opens its screen. `from` is the result of `useVehicleCurve`. */
export const CurveLink = ({
  title,
  detail,
  vehicleId,
  from: { data, error },
  guard = (onPress) => onPress,
}) => {
  const navigation = useNavigation();
  const format = useFormat();
  const answer = detail ?? (data ? bestSpeedInBrief(data, format) : error ? "Could not be loaded" : "…");
  return (
    <LinkRow
      icon="speedometer"
      tone={data?.curve.bestKmh ? "good" : "secondary"}
      title={title}
      detail={answer}
      label={`${title}: ${answer}`}
      onPress={guard(() => navigation.navigate("SteadySpeed", { vehicleId }))}
    />
  );
};
