import { useCallback } from "react";
import { useStored } from "../../hooks/useStored.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { countOf } from "../../utils/format.js";
import { ConfirmModal } from "../ConfirmModal.js";

/** What goes with a vehicle, in words. */
const loadBelongings = async (id) => {
  const rows = {
    "fill-up": await storage.fillUps.ofVehicle(id),
    "marked change": await storage.carChanges.ofVehicle(id),
  };
  return Object.entries(rows).flatMap(([noun, { length }]) => (length ? countOf(length, noun) : []));
};

const lossOf = (belongings = ["fill-ups", "marked changes"]) =>
  belongings.length
    ? `It has no trips. Its ${belongings.join(" and ")} will be deleted with it.`
    : "It has no trips, so nothing else is lost.";

/** Only a vehicle that has trips and is archived already has nowhere further to go. */
export const canRemove = ({ archived, hasTrips }) => !(archived && hasTrips);

/** Deletes a vehicle that has no trips, and offers to archive one that has, together with the form's `edits`. */
export const RemoveVehicleModal = ({
  vehicle: { id, name, hasTrips },
  edits,
  correctTrips,
  onRemoved,
  ...sheet
}) => {
  const { data: belongings } = useStored(useCallback(() => loadBelongings(id), [id]));
  const remove = async () => {
    await (hasTrips
      ? storage.vehicles.update(id, { ...edits, archived: true }, { correctTrips })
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
          : lossOf(belongings)
      }
      confirmTitle={verb}
      destructive={!hasTrips}
      onConfirm={remove}
    />
  );
};
