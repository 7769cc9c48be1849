import { useState } from "react";
import { useVehicles } from "../../hooks/useVehicles.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { Button } from "../Button.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { VehicleChoices } from "../vehicles/VehicleChoices.js";

const TITLE = "Move to another vehicle";

/** For a trip that was started with the wrong car chosen. It shows only when there is another to move it to. */
export const MoveTripButton = ({ trip, style }) => {
  const { data: vehicles = [] } = useVehicles();
  const [asking, setAsking] = useState(false);
  const [chosenId, setChosenId] = useState(null);
  const others = vehicles.filter(({ id, archived }) => id !== trip.vehicleId && !archived);
  const chosen = others.length === 1 ? others[0] : others.find(({ id }) => id === chosenId);
  const move = async () => {
    await storage.trips.move(trip.id, chosen.id);
    announce(`Moved to ${chosen.name}`);
  };
  return (
    <>
      {trip.demo || others.length === 0 ? null : (
        <Button
          title={TITLE}
          icon="car-arrow-right"
          kind="secondary"
          style={style}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmModal
        visible={asking}
        title={TITLE}
        message={`The trip is worked out again for the vehicle you choose, and no longer counts for ${trip.vehicleName}.`}
        confirmTitle="Move"
        disabled={!chosen}
        onConfirm={move}
        onClose={() => setAsking(false)}
      >
        <VehicleChoices vehicles={others} chosen={chosen} onChoose={setChosenId} />
      </ConfirmModal>
    </>
  );
};
