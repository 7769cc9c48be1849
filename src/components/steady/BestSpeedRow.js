import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { SPEED_COSTS } from "../../services/wording/steady.js";
import { CurveLink } from "./CurveLink.js";

const ONLY_ESTIMATED = { title: SPEED_COSTS, detail: "An estimate for this car" };

export const BestSpeedRow = ({ vehicle, guard }) => {
  const from = useVehicleCurve(vehicle.id);
  const words = from.data?.missingFuel && from.data.bySpeed ? ONLY_ESTIMATED : { title: "Best steady speed" };
  return <CurveLink {...words} vehicleId={vehicle.id} from={from} guard={guard} />;
};
