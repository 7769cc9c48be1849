import { Page } from "../components/Page.js";
import { Loaded } from "../components/StateView.js";
import { VehicleForm } from "../components/vehicles/VehicleForm.js";
import { useVehicles } from "../hooks/useVehicles.js";

export const VehicleFormScreen = ({ route }) => {
  const { vehicleId, ...presets } = route.params ?? {};
  return (
    <Page back title={vehicleId ? "Edit vehicle" : "Add vehicle"}>
      <Loaded from={useVehicles()}>
        {(vehicles) => (
          <VehicleForm
            key={vehicleId}
            vehicle={vehicles.find(({ id }) => id === vehicleId)}
            others={vehicles.filter(({ id }) => id !== vehicleId)}
            presets={presets}
          />
        )}
      </Loaded>
    </Page>
  );
};
