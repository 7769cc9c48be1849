import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmModal } from "../ConfirmModal.js";

/** Only a vehicle that has trips and is archived already has nowhere further to go. */
export const canRemove = ({ archived, hasTrips }) => !(archived && hasTrips);

/** Deletes a vehicle that has no trips, and offers to archive one that has, together with the form's `edits`. */
export const RemoveVehicleModal = ({ vehicle: { id, name, hasTrips }, edits, onRemoved, ...sheet }) => {
  const remove = async () => {
    await (hasTrips
      ? storage.vehicles.update(id, { ...edits, archived: true })
      : storage.vehicles.remove(id));
    announce(hasTrips ? "Vehicle archived" : "Vehicle deleted");
    onRemoved?.();
  };
  const verb = hasTrips ? "Archive" : "Delete";
  return (
    <ConfirmModal
      {...sheet}
      title={`${verb} ${name}?`}
      message={
        hasTrips
          ? "It has trips, so it cannot be deleted. Archiving keeps them and takes the vehicle off the Record screen. You can unarchive it at any time."
          : "It has no trips, so nothing else is lost."
      }
      confirmTitle={verb}
      destructive={!hasTrips}
      onConfirm={remove}
    />
  );
};
