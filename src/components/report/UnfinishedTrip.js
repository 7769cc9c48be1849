import { useAction } from "../../hooks/useAction.js";
import { recorder } from "../../services/runtime/recorder.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { EmptyState } from "../StateView.js";
import { UNFINISHED } from "../trips/tripWords.js";
import { TripActions } from "./TripActions.js";

/** Stands in for the report of a trip that is not complete. The report takes its place by itself. */
export const UnfinishedTrip = ({ trip }) => {
  const retry = useAction(() => recorder.retry(trip.id));
  return (
    <EmptyState {...UNFINISHED[trip.state]}>
      {trip.state === "failed" ? (
        <>
          <ErrorCallout error={retry.error} />
          <Button title="Retry" icon="refresh" busy={retry.busy} onPress={retry.run} />
        </>
      ) : null}
      {trip.state === "recording" ? null : <TripActions trip={trip} />}
    </EmptyState>
  );
};
