import { useState } from "react";
import { FileChoice } from "../components/backup/FileChoice.js";
import { Button } from "../components/Button.js";
import { ErrorCallout } from "../components/Callout.js";
import { ConfirmModal } from "../components/ConfirmModal.js";
import { FailurePage } from "../components/FailurePage.js";
import { TransferStatus } from "../components/privacy/TransferStatus.js";
import { EmptyState, ErrorState } from "../components/StateView.js";
import { useAction } from "../hooks/useAction.js";
import { saveOrShare } from "../services/runtime/backups.js";
import { startAfresh } from "../services/runtime/wipe.js";
import { resetPreferences } from "../stores/preferenceStore.js";
import { explainError, isOutOfReach } from "../utils/errors.js";

const UnreadableSettings = ({ retry }) => {
  const reset = useAction(() => resetPreferences().then(retry));
  return (
    <EmptyState
      icon="cog-off-outline"
      tone="warning"
      title="Your settings could not be read"
      message="Your trips and credits are safe. After a reset, choose your units and how long routes are kept again."
    >
      <ErrorCallout error={reset.error} />
      <Button title="Try again" onPress={retry} />
      <Button title="Reset settings" kind="secondary" busy={reset.busy} onPress={reset.run} />
    </EmptyState>
  );
};

const UnopenedTrips = ({ error, retry }) => {
  const [asking, setAsking] = useState(false);
  return (
    <EmptyState
      icon="database-alert-outline"
      tone="danger"
      title="Your trips could not be opened"
      message={explainError(error)}
    >
      <TransferStatus>
        <Button title="Try again" onPress={retry} />
        <FileChoice title="Which kind of file?" confirmTitle="Save" write={saveOrShare}>
          {(ask) => (
            <Button
              title="Save what can be read"
              icon="content-save-outline"
              kind="secondary"
              onPress={ask}
            />
          )}
        </FileChoice>
        <Button title="Start afresh" icon="restart" kind="caution" onPress={() => setAsking(true)} />
      </TransferStatus>
      <ConfirmModal
        visible={asking}
        title="Start afresh?"
        message="Every trip and vehicle is erased from this phone. Your credits, settings and backup key stay. Save what can be read first, and import it afterwards."
        confirmTitle="Erase trips and vehicles"
        destructive
        onConfirm={() => startAfresh().then(retry)}
        onClose={() => setAsking(false)}
      />
    </EmptyState>
  );
};

const Problem = ({ error, retry }) => {
  if (error.part === "settings") return <UnreadableSettings retry={retry} />;
  if (error.part === "trips" && !isOutOfReach(error)) return <UnopenedTrips error={error} retry={retry} />;
  return <ErrorState title="The app could not start" error={error} onRetry={retry} />;
};

/** Stands in for the whole app when its launch fails. */
export const CannotOpenScreen = (failure) => (
  <FailurePage>
    <Problem {...failure} />
  </FailurePage>
);
