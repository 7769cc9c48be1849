import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { rememberedKey } from "../../services/runtime/backupKey.js";
import { canSaveBackups, saveBackup } from "../../services/runtime/backups.js";
import { exportEverything } from "../../services/runtime/transfer.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { LinkRow } from "../InfoRow.js";
import { FoldCard } from "../report/FoldCard.js";
import { SheetModal } from "../SheetModal.js";
import { FileChoice } from "./FileChoice.js";
import { KeyGate } from "./KeyGate.js";
import { KeyView } from "./KeyView.js";

const KEY_IS_GONE = "This phone does not have the key any more. Locked files open only with your own copy.";

const ShowKey = () => {
  const [shown, setShown] = useState(null);
  const show = useAction(async () => {
    const backupKey = await rememberedKey();
    if (!backupKey) throw new Error(KEY_IS_GONE);
    setShown({ backupKey, visible: true });
  });
  const close = () => setShown({ ...shown, visible: false });
  return (
    <>
      <LinkRow icon="key-outline" title="Show my key" onPress={show.run} />
      <ErrorCallout error={show.error} />
      {shown ? (
        <SheetModal visible={shown.visible} title="Your backup key" onClose={close}>
          <KeyView backupKey={shown.backupKey} />
          <Button title="Done" onPress={close} />
        </SheetModal>
      ) : null}
    </>
  );
};

export const MoreOptionsCard = () => {
  const { hasKeptKey, backupFolder } = usePreferenceStore();
  return (
    <FoldCard title="More options" label="More options">
      {hasKeptKey ? <ShowKey /> : null}
      {backupFolder ? (
        <KeyGate>
          {(withKey) => (
            <LinkRow
              icon="folder-swap-outline"
              title="Save in another folder"
              onPress={() => withKey(() => saveBackup({ inOtherFolder: true }))}
            />
          )}
        </KeyGate>
      ) : null}
      {canSaveBackups ? (
        <FileChoice title="Which kind of backup?" confirmTitle="Save" write={saveBackup}>
          {(ask) => <LinkRow icon="tune-variant" title="Save unlocked, or without routes" onPress={ask} />}
        </FileChoice>
      ) : null}
      <FileChoice
        title="Share your data as a file"
        message="The app cannot tell whether it arrives, so it does not count as a backup."
        confirmTitle="Share"
        write={exportEverything}
      >
        {(ask) => <LinkRow icon="export-variant" title="Share a file" onPress={ask} />}
      </FileChoice>
    </FoldCard>
  );
};
