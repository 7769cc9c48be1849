import { useState } from "react";
import { IconButton } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { RefreshProgress } from "../components/trips/RefreshProgress.js";
import { TripList } from "../components/trips/TripList.js";
import { VehicleFilter } from "../components/trips/VehicleFilter.js";
import { useStored } from "../hooks/useStored.js";

const loadDrivenVehicles = async (storage) =>
  (await storage.vehicles.list()).filter(({ hasTrips }) => hasTrips);

export const TripsScreen = ({ navigation }) => {
  const { data: vehicles = [] } = useStored(loadDrivenVehicles);
  const [chosenId, setChosenId] = useState(null);
  const hasChoice = vehicles.length > 1;
  // A filter whose last trip was deleted would hide every other trip.
  const vehicleId = hasChoice && vehicles.some(({ id }) => id === chosenId) ? chosenId : null;
  return (
    <Page
      title="Trips"
      scroll={false}
      action={
        <IconButton
          icon="tray-arrow-down"
          label="Import drives"
          onPress={() => navigation.navigate("ImportDrives")}
        />
      }
    >
      {hasChoice ? <VehicleFilter vehicles={vehicles} vehicleId={vehicleId} onChange={setChosenId} /> : null}
      <RefreshProgress />
      <TripList key={vehicleId} vehicleId={vehicleId} showVehicle={hasChoice && !vehicleId} />
    </Page>
  );
};
