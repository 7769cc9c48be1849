import { useState } from "react";
import { AppText } from "../components/AppText.js";
import { ImportBackupButton } from "../components/backup/ImportBackupButton.js";
import { Button, IconButton } from "../components/Button.js";
import { Page } from "../components/Page.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { RemoveVehicleModal, canRemove } from "../components/vehicles/RemoveVehicleModal.js";
import { SwipeToRemove } from "../components/vehicles/SwipeToRemove.js";
import { VehicleCard } from "../components/vehicles/VehicleCard.js";
import { useVehicles } from "../hooks/useVehicles.js";

const ARCHIVE = { label: "Archive", icon: "archive-outline", fill: "accentFill" };
const DELETE = { label: "Delete", icon: "trash-can-outline", fill: "dangerFill" };

const VehicleList = ({ vehicles, onSwipe }) => {
  const inUse = vehicles.filter((vehicle) => !vehicle.archived);
  const archived = vehicles.filter((vehicle) => vehicle.archived);
  const cardOf = (vehicle) =>
    canRemove(vehicle) ? (
      <SwipeToRemove
        key={vehicle.id}
        {...(vehicle.hasTrips ? ARCHIVE : DELETE)}
        onSwipe={() => onSwipe(vehicle)}
      >
        {(guard) => <VehicleCard vehicle={vehicle} guard={guard} />}
      </SwipeToRemove>
    ) : (
      <VehicleCard key={vehicle.id} vehicle={vehicle} />
    );
  return (
    <>
      {inUse.map(cardOf)}
      {inUse.length > 0 && (
        <AppText variant="caption" center>
          Swipe a vehicle to the left to delete or archive it.
        </AppText>
      )}
      {archived.length > 0 && <AppText variant="section">Archived</AppText>}
      {archived.map(cardOf)}
    </>
  );
};

export const VehiclesScreen = ({ navigation }) => {
  const stored = useVehicles();
  const [removal, setRemoval] = useState(null);
  const add = () => navigation.navigate("VehicleForm");
  return (
    <Page
      title="Vehicles"
      action={stored.data?.length ? <IconButton icon="plus" label="Add vehicle" onPress={add} /> : null}
    >
      <Loaded from={stored}>
        {(vehicles) =>
          vehicles.length ? (
            <VehicleList vehicles={vehicles} onSwipe={(vehicle) => setRemoval({ vehicle, visible: true })} />
          ) : (
            <EmptyState
              icon="car"
              title="Add your car"
              message="Its fuel type and size turn a drive into fuel figures."
            >
              <Button title="Add vehicle" icon="plus" onPress={add} />
              <ImportBackupButton />
            </EmptyState>
          )
        }
      </Loaded>
      {removal && (
        <RemoveVehicleModal {...removal} onClose={() => setRemoval({ ...removal, visible: false })} />
      )}
    </Page>
  );
};
