import { FUEL_TYPES } from "../../constants/vehicles.js";
import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { Button } from "../Button.js";
import { Callout, ErrorCallout } from "../Callout.js";

/** A diesel saved as petrol would read about twice its real fuel. `isDiesel` is the car's own word, or null. */
export const FuelTypeNotice = ({ vehicle, isDiesel }) => {
  const fuelType = isDiesel ? "diesel" : "petrol";
  const change = useAction(() => storage.vehicles.update(vehicle.id, { fuelType }));
  if (isDiesel == null || isDiesel === (vehicle.fuelType === "diesel")) return null;
  return (
    <Callout
      tone="warning"
      title={`This car says that it runs on ${fuelType}`}
      message={`It is saved as ${FUEL_TYPES[vehicle.fuelType].label.toLowerCase()}, which would make its fuel figures wrong.`}
    >
      <Button title={`Change to ${fuelType}`} busy={change.busy} onPress={change.run} />
      <ErrorCallout error={change.error} />
    </Callout>
  );
};
