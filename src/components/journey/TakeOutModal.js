import { useFormat } from "../../hooks/useFormat.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { whenOf } from "../trips/tripWords.js";

export const TAKE_OUT = "Not this journey";

export const TakeOutModal = ({ trip, ...sheet }) => {
  const format = useFormat();
  const takeOut = async () => {
    await storage.journeys.takeOut(trip.id);
    announce("Taken out of the journey");
  };
  return (
    <ConfirmModal
      title="Take it out of the journey?"
      message={`This trip (${whenOf(trip, format)}) stays in Trips, but stops counting for the journey. You can put it back from its report.`}
      confirmTitle="Take it out"
      onConfirm={takeOut}
      {...sheet}
    />
  );
};
