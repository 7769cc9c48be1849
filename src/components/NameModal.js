import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { MAX_TITLE_LENGTH } from "../constants/vehicles.js";
import { isSameName } from "../utils/vehicleName.js";
import { ConfirmModal } from "./ConfirmModal.js";
import { TextField } from "./Field.js";

/**
 * Asks for the `name` of a trip or a journey. `onSave` gets null for one that shows nothing, which is then called
 * `unnamed`. Cancel drops what was typed. A sheet that is only dismissed keeps it, so a stray tap loses nothing.
 */
export const NameModal = ({ label, name, unnamed, placeholder, onSave, ...sheet }) => {
  const [typed, setTyped] = useState(null);
  // Only a link can lead away from under an open sheet.
  usePreventRemove(sheet.visible && typed !== null, () => {});
  const text = typed ?? name ?? "";
  const tidy = text.replace(/\s+/g, " ").trim();
  const fault =
    [...tidy].length > MAX_TITLE_LENGTH ? `Use at most ${MAX_TITLE_LENGTH} characters.` : undefined;
  const save = async () => {
    await onSave(isSameName(tidy, "") ? null : tidy);
    setTyped(null);
  };
  return (
    <ConfirmModal
      confirmTitle="Save"
      disabled={Boolean(fault)}
      onConfirm={save}
      onCancel={() => setTyped(null)}
      {...sheet}
    >
      <TextField
        label={label}
        value={text}
        onChangeText={setTyped}
        placeholder={placeholder}
        hint={`Left empty, it is called “${unnamed}”.`}
        error={fault}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
      />
    </ConfirmModal>
  );
};
