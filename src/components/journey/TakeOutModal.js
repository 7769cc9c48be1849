import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmModal } from "../ConfirmModal.js";

export const TAKE_OUT = "Not this journey";

export const TakeOutModal = ({ tripId, ...sheet }) => {
  const takeOut = async () => {
    await storage.journeys.takeOut(tripId);
    announce("Taken out of the journey");
  };
  return (
    <ConfirmModal
      title="Take this trip out?"
      message="It stays in Trips, and counts for nothing on this journey. You can put it back from its report."
      confirmTitle="Take it out"
      onConfirm={takeOut}
      {...sheet}
    />
  );
};
