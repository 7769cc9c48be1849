import { useRef, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { deleteMyData } from "../../services/runtime/wipe.js";
import { Button } from "../Button.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { TextField } from "../Field.js";
import { SheetModal } from "../SheetModal.js";

const WORD = "DELETE";

export const DeleteDataButton = () => {
  const [asking, setAsking] = useState(false);
  const [typed, setTyped] = useState("");
  const agreed = useRef(false);
  const wipe = useAction(deleteMyData);
  const ask = () => {
    agreed.current = false;
    setTyped("");
    setAsking(true);
  };
  return (
    <>
      <Button title="Delete My Data" icon="trash-can-outline" kind="caution" busy={wipe.busy} onPress={ask} />
      {/* The next launch would finish the wipe, so nothing new may be recorded until it is done. */}
      <SheetModal visible={Boolean(wipe.error)} title="Not all was deleted" onHidden={wipe.run}>
        <ErrorCallout error={wipe.error} />
        <Button title="Finish deleting" kind="destructive" onPress={wipe.clearError} />
      </SheetModal>
      <ConfirmModal
        visible={asking}
        title="Delete all your data?"
        message="Every trip, route, journey, report, vehicle, fill-up, marked change and setting is erased from this phone. Your backup key goes too, so a locked backup then opens only with your own copy of the key. This cannot be undone."
        confirmTitle="Delete everything"
        destructive
        disabled={typed.trim().toUpperCase() !== WORD}
        onConfirm={() => (agreed.current = true)}
        onClose={() => setAsking(false)}
        // The wipe opens onboarding, which iOS would not show while this sheet is still up.
        onHidden={() => agreed.current && wipe.run()}
      >
        <Callout
          title="What is kept"
          message="Your unspent AI Report credits, the ids of your purchases, and that the free credits were given: no dates and no trips. Backups and shared files stay where you put them."
        />
        <TextField
          label={`Type ${WORD} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </ConfirmModal>
    </>
  );
};
