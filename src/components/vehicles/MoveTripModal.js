import { useState } from "react";
import { useVehicles } from "../../hooks/useVehicles.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { VehicleChoices } from "./VehicleChoices.js";

export const MOVE_TRIP = "Move to another vehicle";

/** The vehicles that a trip can be moved to. */
export const useOtherVehicles = (trip) => {
  const { data: vehicles = [] } = useVehicles();
  return trip.demo ? [] : vehicles.filter(({ id, archived }) => id !== trip.vehicleId && !archived);
};

export const MoveTripModal = ({ trip, vehicles, ...sheet }) => {
  const [chosenId, setChosenId] = useState(null);
  const chosen = vehicles.length === 1 ? vehicles[0] : vehicles.find(({ id }) => id === chosenId);
  const move = async () => {
    await storage.trips.move(trip.id, chosen.id);
    announce(`Moved to ${chosen.name}`);
  };
  return (
    <ConfirmModal
      {...sheet}
      title={MOVE_TRIP}
      message={`The trip is worked out again for the vehicle you choose, and no longer counts for ${trip.vehicleName}.`}
      confirmTitle="Move"
      disabled={!chosen}
      onConfirm={move}
    >
      <VehicleChoices vehicles={vehicles} chosen={chosen} onChoose={setChosenId} />
    </ConfirmModal>
  );
};
