import { DISCLAIMERS } from "../../constants/disclaimers.js";
import { BACKGROUND_LIMITS, LOCATION_BLOCKS } from "../../services/wording/recording.js";
import { useTripStart } from "../../hooks/useTripStart.js";
import { useRecordingStore } from "../../stores/recordingStore.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { SettingsButton } from "./SettingsButton.js";
import { StartCard } from "./StartCard.js";
import { VehicleChooser } from "./VehicleChooser.js";

/** Most Android phones restrict battery use and record well all the same, so that one is left to Settings. */
const isWorthAWarning = (limit) => limit !== "batteryOptimised";

export const StartPanel = ({ vehicles }) => {
  const { vehicle, chooseVehicle, start, cancel, waitingFor, error, refused, block, adapterBlock, limits } =
    useTripStart(vehicles);
  const mayReopen = useRecordingStore((status) => status.state === "watching" && status.mayReopen);
  const isUnsaved = useRecordingStore((status) => status.state === "processing" && Boolean(status.problem));
  return (
    <>
      {block ? (
        <Callout tone="danger" {...LOCATION_BLOCKS[block]}>
          <SettingsButton page={LOCATION_BLOCKS[block].page} />
        </Callout>
      ) : null}
      {isUnsaved ? (
        <Callout
          tone="danger"
          title="The end of your last trip is not saved yet"
          message="Free some space on the phone. It is saved when you come back to the app."
        />
      ) : null}
      <ErrorCallout title="The trip could not start" error={error} />
      <VehicleChooser
        vehicles={vehicles}
        chosen={vehicle}
        onChoose={chooseVehicle}
        disabled={Boolean(waitingFor)}
      />
      <StartCard
        mode={vehicle.adapterId && !adapterBlock ? "adapter" : "phone"}
        isBlocked={Boolean(block)}
        adapterBlock={adapterBlock}
        waitingFor={waitingFor}
        refused={refused}
        onStart={start}
        onCancel={cancel}
      />
      {limits.filter(isWorthAWarning).map((limit) => (
        <Callout key={limit} tone="warning" {...BACKGROUND_LIMITS[limit]}>
          {limit === "whileUsing" ? <SettingsButton /> : null}
        </Callout>
      ))}
      {mayReopen ? (
        <Callout
          icon="map-marker-radius-outline"
          message="Location stays on for a while and stores nothing. If you drive on, your last trip carries on."
        />
      ) : null}
      <Callout icon="shield-car" message={DISCLAIMERS.safety} />
    </>
  );
};
