import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { SPACE } from "../../constants/theme.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { useToday } from "../../hooks/useToday.js";
import { loadWeek } from "../../services/trips/loadProgress.js";
import { weekInBrief } from "../../services/wording/progress.js";
import { RowCard } from "../InfoRow.js";
import { withUnitsAttached } from "../report/Sentence.js";

/** The way to Progress from the top of Trips. It follows the vehicle of the newest of `trips`, the driver's own first. */
export const ProgressCard = ({ trips, showVehicle }) => {
  const { vehicleId, vehicleName } = trips.find(({ demo }) => !demo) ?? trips[0];
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { data, error } = useStored(
    useCallback((storage) => loadWeek(storage, vehicleId, today), [vehicleId, today]),
  );
  const title = showVehicle ? `Progress of ${vehicleName}` : "Progress";
  const detail = data ? weekInBrief(data, format) : error ? "Could not be loaded" : "…";
  return (
    <RowCard
      icon="chart-bar"
      tone="good"
      title={title}
      detail={withUnitsAttached(detail)}
      aria-label={`${title}. ${detail}`}
      style={{ marginBottom: SPACE.hero }}
      onPress={() => navigation.navigate("Progress", { vehicleId })}
    />
  );
};
