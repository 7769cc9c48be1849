import { useVehicleCurve } from "../../hooks/useVehicleCurve.js";
import { CurveLink } from "./CurveLink.js";

export const BestSpeedRow = ({ vehicle, guard }) => (
  <CurveLink
    title="Best steady speed"
    vehicleId={vehicle.id}
    from={useVehicleCurve(vehicle.id)}
    guard={guard}
  />
);
