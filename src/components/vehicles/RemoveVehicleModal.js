import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmModal } from "../ConfirmModal.js";

/** Deletes a vehicle that has no trips, and offers to archive one that has. */
export const RemoveVehicleModal = ({ vehicle: { id, name, hasTrips }, onRemoved, ...sheet }) => {
  const remove = async () => {
    await (hasTrips ? storage.vehicles.update(id, { archived: true }) : storage.vehicles.remove(id));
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
