import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { TAKE_OUT, TakeOutModal } from "./TakeOutModal.js";

/** Takes out a trip that was matched wrongly, or puts it back. */
export const LeaveJourneyButton = ({ trip }) => {
  const [asking, setAsking] = useState(false);
  const putBack = useAction(async () => {
    await storage.journeys.putBack(trip.id);
    announce("Back in its journey");
  });
  return (
    <>
      {trip.leftJourney ? (
        <Button
          title="Put back in its journey"
          icon="undo"
          busy={putBack.busy}
          onPress={putBack.run}
          kind="secondary"
        />
      ) : null}
      {trip.journeyRepeats ? (
        <Button title={TAKE_OUT} icon="call-split" onPress={() => setAsking(true)} kind="secondary" />
      ) : null}
      <ErrorCallout title="It could not be put back" error={putBack.error} />
      <TakeOutModal trip={trip} visible={asking} onClose={() => setAsking(false)} />
    </>
  );
};
