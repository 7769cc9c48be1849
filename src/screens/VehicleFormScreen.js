import { useCallback } from "react";
import { Page } from "../components/Page.js";
import { Loaded } from "../components/StateView.js";
import { VehicleForm } from "../components/vehicles/VehicleForm.js";
import { useStored } from "../hooks/useStored.js";

export const VehicleFormScreen = ({ route }) => {
  const vehicleId = route.params?.vehicleId;
  const load = useCallback(
    async (storage) => (vehicleId ? storage.vehicles.get(vehicleId) : null),
    [vehicleId],
  );
  const stored = useStored(load);
  return (
    <Page back title={vehicleId ? "Edit vehicle" : "Add vehicle"}>
      <Loaded from={stored}>{(vehicle) => <VehicleForm vehicle={vehicle} />}</Loaded>
    </Page>
  );
};
