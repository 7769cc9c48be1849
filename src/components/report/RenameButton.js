import { useState } from "react";
import { MAX_TITLE_LENGTH } from "../../constants/vehicles.js";
import { storage } from "../../services/runtime/storage.js";
import { IconButton } from "../Button.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { TextField } from "../Field.js";

const faultOf = (title) => {
  if (title.length === 0) return "Give the trip a name.";
  return [...title].length > MAX_TITLE_LENGTH ? `Use at most ${MAX_TITLE_LENGTH} characters.` : undefined;
};

/** Cancel drops what was typed. A sheet that is only dismissed keeps it, so a stray tap loses nothing. */
export const RenameButton = ({ trip }) => {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState(null);
  const title = (typed ?? trip.title).replace(/\s+/g, " ").trim();
  const fault = faultOf(title);
  return (
    <>
      <IconButton icon="pencil-outline" label="Rename" onPress={() => setOpen(true)} />
      <ConfirmModal
        visible={open}
        title="Rename trip"
        confirmTitle="Save"
        disabled={Boolean(fault)}
        onConfirm={() => storage.trips.rename(trip.id, title)}
        onCancel={() => setTyped(null)}
        onClose={() => setOpen(false)}
      >
        <TextField
          label="Trip name"
          value={typed ?? trip.title}
          onChangeText={setTyped}
          error={fault}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
        />
      </ConfirmModal>
    </>
  );
};
