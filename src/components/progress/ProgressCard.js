import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { SPACE } from "../../constants/theme.js";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { loadProgressInBrief } from "../../services/trips/loadProgress.js";
import { weekInBrief } from "../../services/wording/progress.js";
import { sumInBrief } from "../../services/wording/sum.js";
import { RowCard } from "../InfoRow.js";
import { withUnitsAttached } from "../report/Sentence.js";

const IN_DOUBT = "The adapter's fuel figures are in doubt. Say which is right.";

const detailOf = (progress, format) =>
  progress.isSensorInDoubt ? IN_DOUBT : (sumInBrief(progress, format) ?? weekInBrief(progress, format));

/** The way to Progress from the top of Trips. It follows the vehicle of the newest of `trips`, the driver's own first. */
export const ProgressCard = ({ trips, showVehicle }) => {
  const { vehicleId, vehicleName } = trips.find(({ demo }) => !demo) ?? trips[0];
  const navigation = useNavigation();
  const format = useFormat();
  const calendar = useCalendar();
  const { data, error } = useStored(
    useCallback((storage) => loadProgressInBrief(storage, vehicleId, calendar), [vehicleId, calendar]),
  );
  const title = showVehicle ? `Progress of ${vehicleName}` : "Progress";
  const waiting = error ? "Could not be loaded" : "…";
  const detail = data ? detailOf(data, format) : waiting;
  return (
    <RowCard
      icon={data?.isSensorInDoubt ? "scale-unbalanced" : "chart-bar"}
      tone={data?.isSensorInDoubt ? "warning" : "good"}
      title={title}
      detail={withUnitsAttached(detail)}
      aria-label={`${title}. ${detail}`}
      style={{ marginBottom: SPACE.hero }}
      onPress={() => navigation.navigate("Progress", { vehicleId })}
    />
  );
};
