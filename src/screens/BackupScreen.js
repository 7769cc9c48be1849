import { BackupCard } from "../components/backup/BackupCard.js";
import { KeyQuestionCard } from "../components/backup/KeyQuestionCard.js";
import { MoreOptionsCard } from "../components/backup/MoreOptionsCard.js";
import { Page } from "../components/Page.js";
import { isRunning, useTransferStore } from "../stores/transferStore.js";

export const BackupScreen = () => {
  const keyQuestion = useTransferStore((transfer) => transfer.keyQuestion);
  const isBusy = useTransferStore(isRunning);
  return (
    <Page title="Backup and import" back>
      {keyQuestion ? <KeyQuestionCard question={keyQuestion} /> : <BackupCard />}
      {isBusy ? null : <MoreOptionsCard />}
    </Page>
  );
};
