import { useState } from "react";
import { titleOf } from "../../constants/tripTitles.js";
import { defaultTripTitle } from "../../services/recording/tripTitle.js";
import { storage } from "../../services/runtime/storage.js";
import { onPhoneClock } from "../../utils/calendar.js";
import { IconButton } from "../Button.js";
import { NameModal } from "../NameModal.js";

export const RenameButton = ({ trip }) => {
  const [open, setOpen] = useState(false);
  const automatic = defaultTripTitle(onPhoneClock(trip.startedAt, trip.utcOffsetMin));
  // The journey's name is never copied into a trip, where it would outlast a change of it.
  const rename = (name) =>
    storage.trips.rename(trip.id, name && name !== trip.journeyName ? name : automatic);
  return (
    <>
      <IconButton icon="pencil-outline" label="Rename" onPress={() => setOpen(true)} />
      <NameModal
        visible={open}
        title="Rename trip"
        label="Trip name"
        name={titleOf(trip)}
        unnamed={trip.journeyName ?? automatic}
        onSave={rename}
        onClose={() => setOpen(false)}
      />
    </>
  );
};
