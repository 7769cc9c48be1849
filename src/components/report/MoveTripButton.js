import { useState } from "react";
import { Button } from "../Button.js";
import { MOVE_TRIP, MoveTripModal, useOtherVehicles } from "../vehicles/MoveTripModal.js";

/** For a trip that was started with the wrong car chosen. It shows only when there is another to move it to. */
export const MoveTripButton = ({ trip }) => {
  const others = useOtherVehicles(trip);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {others.length === 0 ? null : (
        <Button title={MOVE_TRIP} icon="car-arrow-right" kind="secondary" onPress={() => setAsking(true)} />
      )}
      <MoveTripModal trip={trip} vehicles={others} visible={asking} onClose={() => setAsking(false)} />
    </>
  );
};
