import { useNavigation } from "@react-navigation/native";
import { latestEffectInWords } from "../../services/wording/carChanges.js";
import { LinkRow } from "../InfoRow.js";
import { lookOf } from "./effectLook.js";

const TITLE = "Changes to the car";

/** What a vehicle's latest change did, and the way to all of them. `from` is the result of `useLatestEffect`. */
export const CarChangesRow = ({
  vehicleId,
  from: { data: effects, error },
  guard = (onPress) => onPress,
}) => {
  const navigation = useNavigation();
  const latest = effects?.at(-1);
  const untold = effects ? "None marked" : error ? "Could not be loaded" : "…";
  const detail = latest ? latestEffectInWords(latest) : untold;
  return (
    <LinkRow
      {...lookOf(latest)}
      title={TITLE}
      detail={detail}
      label={`${TITLE}: ${detail}`}
      onPress={guard(() => navigation.navigate("CarChanges", { vehicleId }))}
    />
  );
};
