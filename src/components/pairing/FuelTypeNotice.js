import { FUEL_TYPES } from "../../constants/vehicles.js";
import { Callout } from "../Callout.js";

/** Shown where the car's own word about its fuel has changed the vehicle, or the driver has changed it back. */
export const FuelTypeNotice = ({ vehicle: { fuelType, saidFuelType } }) => {
  if (!saidFuelType) return null;
  const title = `This car says that it is a ${saidFuelType}${saidFuelType === "hybrid" ? "" : " car"}`;
  return (saidFuelType === "diesel") === (fuelType === "diesel") ? (
    <Callout
      title={title}
      message="Its fuel type was changed to match, for its earlier trips too. If that is wrong, change it back under Vehicles."
    />
  ) : (
    <Callout
      tone="warning"
      title={title}
      message={`You have it as ${FUEL_TYPES[fuelType].label}, and that stands. If the car is right, its fuel figures are wrong.`}
    />
  );
};
