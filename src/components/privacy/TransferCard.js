import { exportEverything, importFromFile, stopTransfer } from "../../services/runtime/transfer.js";
import { useTransferStore } from "../../stores/transferStore.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout, ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { ProgressBar } from "../ProgressBar.js";

const TASKS = {
  export: { doing: "Exporting", failed: "Nothing was exported" },
  import: { doing: "Importing", failed: "The import did not go through" },
};

const addedInWords = ({ trips, vehicles, alreadyHere }) =>
  `Added ${countOf(trips, "trip")} and ${countOf(vehicles, "vehicle")}.` +
  (alreadyHere ? ` ${countOf(alreadyHere, "trip was", "trips were")} already here.` : "");

export const TransferCard = () => {
  const { task, share, added, error } = useTransferStore();
  const { doing, failed } = TASKS[task] ?? {};
  return (
    <Card title="Take your data with you">
      <AppText>
        With no backup, an export is the only way to a new phone. It holds your routes and has no password, so
        keep it somewhere private.
      </AppText>
      {added ? <Callout tone="good" title="Import finished" message={addedInWords(added)} /> : null}
      <ErrorCallout title={failed} error={error} />
      {share === undefined ? (
        <>
          <Button title="Export everything" icon="export-variant" onPress={exportEverything} />
          <Button title="Import an export" icon="import" kind="secondary" onPress={importFromFile} />
        </>
      ) : (
        <>
          <AppText variant="strong">{`${doing}… ${Math.floor(share * 100)}%`}</AppText>
          <ProgressBar share={share} label={doing} />
          <Button title="Stop" kind="plain" onPress={stopTransfer} />
        </>
      )}
    </Card>
  );
};
