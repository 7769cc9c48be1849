import { useRef, useState } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { copyText } from "../../services/device/clipboard.js";
import { confirmKey } from "../../services/runtime/backupKey.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { SheetModal } from "../SheetModal.js";
import { KeyField } from "./KeyField.js";
import { KeyView } from "./KeyView.js";

const OLD_KEY_IS_GONE =
  "This phone has lost its key, so this is a new one. Keep the old one too, for your earlier backups.";
// After Delete My Data or a change of phone, the app cannot know of an earlier key.
const KEEP_ANY_OTHER = "If you had another key, keep that too. Older backups need it.";
const NOT_THE_KEY = "This is not the key that was shown. Look at it again, and correct your copy.";

/** Shows a new key, hides it, and asks for it back. `onKept` is called once it came back and the sheet has gone. */
export const KeepKeyModal = ({ backupKey, isReplacement, visible, onClose, onKept }) => {
  const [isChecking, setIsChecking] = useState(false);
  const [typed, setTyped] = useState("");
  const [isWrong, setIsWrong] = useState(false);
  const isOnClipboard = useRef(false);
  const isKept = useRef(false);

  const hideKey = () => {
    // Pasting the app's own copy straight back would prove nothing, and other apps could read it there.
    if (isOnClipboard.current) copyText("").catch(() => {});
    isOnClipboard.current = false;
    setIsChecking(true);
  };
  const edit = (text) => {
    setTyped(text);
    setIsWrong(false);
  };
  const check = useAction(async () => {
    isKept.current = await confirmKey(typed);
    if (isKept.current) onClose();
    else setIsWrong(true);
  });
  const finish = () => {
    setIsChecking(false);
    if (!isKept.current) return;
    isKept.current = false;
    setTyped("");
    onKept();
  };

  return (
    <SheetModal
      visible={visible}
      title={isChecking ? "Check your copy" : "Keep your backup key"}
      onClose={check.busy ? undefined : onClose}
      onHidden={finish}
    >
      {isChecking ? (
        <>
          <AppText>Enter the key from where you kept it. This phone then remembers it.</AppText>
          <KeyField
            value={typed}
            error={isWrong ? NOT_THE_KEY : undefined}
            onChangeText={edit}
            onSubmitEditing={check.run}
          />
          <ErrorCallout error={check.error} />
          <View style={{ gap: SPACE.small }}>
            <Button title="Confirm the key" busy={check.busy} disabled={!typed.trim()} onPress={check.run} />
            <Button title="Show the key again" kind="plain" onPress={() => setIsChecking(false)} />
          </View>
        </>
      ) : (
        <>
          {isReplacement ? <Callout tone="warning" message={OLD_KEY_IS_GONE} /> : null}
          <KeyView backupKey={backupKey} onCopied={() => (isOnClipboard.current = true)} />
          {isReplacement ? null : (
            <AppText variant="secondary" tone="secondary">
              {KEEP_ANY_OTHER}
            </AppText>
          )}
          <View style={{ gap: SPACE.small }}>
            <Button title="I have kept it" onPress={hideKey} />
            <Button title="Cancel" kind="plain" onPress={onClose} />
          </View>
        </>
      )}
    </SheetModal>
  );
};
