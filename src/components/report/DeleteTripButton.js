import { useNavigation } from "@react-navigation/native";
import { titleOf } from "../../constants/tripTitles.js";
import { storage } from "../../services/runtime/storage.js";
import { tidyDemo } from "../../services/runtime/demo.js";
import { announce } from "../../stores/noticeStore.js";
import { ConfirmButton } from "../ConfirmButton.js";

export const DeleteTripButton = ({ trip }) => {
  const navigation = useNavigation();
  const remove = async () => {
    await storage.trips.remove(trip.id);
    navigation.goBack();
    announce("Trip deleted");
    if (trip.demo) await tidyDemo();
  };
  return (
    <ConfirmButton
      title="Delete trip"
      icon="trash-can-outline"
      kind="caution"
      question="Delete this trip?"
      message={`“${titleOf(trip)}”, its route and its reports are erased from this phone. This cannot be undone.`}
      confirmTitle="Delete"
      destructive
      onConfirm={remove}
    />
  );
};
