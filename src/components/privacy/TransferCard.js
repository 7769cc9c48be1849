import { useFormat } from "../../hooks/useFormat.js";
import { importFromFile } from "../../services/runtime/transfer.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { ExportButton } from "./ExportButton.js";
import { TransferStatus } from "./TransferStatus.js";

export const TransferCard = () => {
  const format = useFormat();
  const lastExportAt = usePreferenceStore((preferences) => preferences.lastExportAt);
  return (
    <Card title="Take your data with you">
      <AppText>
        Trips are in no backup. An export saves them from a lost phone, and takes them to a new one.
      </AppText>
      <AppText variant="strong">
        {`Last export: ${lastExportAt ? format.date(lastExportAt) : "none yet"}`}
      </AppText>
      <TransferStatus>
        <ExportButton title="Export everything" />
        <Button title="Import an export" icon="import" kind="secondary" onPress={importFromFile} />
      </TransferStatus>
    </Card>
  );
};
