import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { recorder } from "../../services/runtime/recorder.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { EmptyState } from "../StateView.js";
import { UNFINISHED } from "../trips/tripWords.js";
import { TripActions } from "./TripActions.js";

const lastKnown = (trip, format) => ({
  icon: "alert-circle-outline",
  title: "This report cannot be made again",
  message:
    `Its recording is damaged or too short. The trip stays in your list as ${format.distance(trip.distanceKm)} ` +
    `in ${format.duration(trip.durationS)}, and no other trip is compared with it.`,
});

/** Stands in for the report of a trip that has none. The report takes its place by itself. */
export const UnfinishedTrip = ({ trip }) => {
  const format = useFormat();
  const retry = useAction(() => recorder.retry(trip.id));
  return (
    <EmptyState
      {...(trip.cannotRemake ? lastKnown(trip, format) : (UNFINISHED[trip.state] ?? UNFINISHED.processing))}
    >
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
