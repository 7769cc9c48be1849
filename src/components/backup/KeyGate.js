import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { keyToKeep } from "../../services/runtime/backupKey.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { ErrorCallout } from "../Callout.js";
import { KeepKeyModal } from "./KeepKeyModal.js";

/** `children(withKey)`, where `withKey(write)` calls `write` once the driver has kept a key, and no sheet is up. */
export const KeyGate = ({ children }) => {
  const [question, setQuestion] = useState(null);
  const withKey = useAction(async (write) => {
    const isReplacement = usePreferenceStore.getState().hasKeptKey;
    const backupKey = await keyToKeep();
    if (backupKey) setQuestion({ backupKey, isReplacement, onKept: write, visible: true });
    else write();
  });
  return (
    <>
      {children(withKey.run)}
      <ErrorCallout title="No file was made" error={withKey.error} />
      {question ? (
        <KeepKeyModal {...question} onClose={() => setQuestion({ ...question, visible: false })} />
      ) : null}
    </>
  );
};
