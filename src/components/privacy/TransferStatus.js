import { useEffect } from "react";
import { View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useSpokenOnIos } from "../../hooks/useSpokenOnIos.js";
import { stopTransfer } from "../../services/runtime/transfer.js";
import { forgetTransferOutcome, isRunning, useTransferStore } from "../../stores/transferStore.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { ProgressBar } from "../ProgressBar.js";
import { outcomeOf } from "./transferWords.js";

const DOING = { backup: "Saving", export: "Exporting", import: "Importing", drives: "Importing" };

/** The backup, export or import that is running, or else how the last one ended and `children`, which start the next. */
export const TransferStatus = ({ children }) => {
  const transfer = useTransferStore();
  const format = useFormat();
  useEffect(() => forgetTransferOutcome, []);

  const { task, share } = transfer;
  const outcome = outcomeOf(transfer, format);
  // A failure announces itself.
  useSpokenOnIos(outcome?.tone !== "danger" && outcome?.title);
  if (isRunning(transfer)) {
    return (
      <>
        <AppText variant="strong">{`${DOING[task]}… ${Math.floor(share * 100)}%`}</AppText>
        <ProgressBar share={share} label={DOING[task]} />
        <Button title="Stop" kind="plain" onPress={stopTransfer} />
      </>
    );
  }
  return (
    <>
      {outcome ? (
        <View aria-live="polite">
          <Callout {...outcome} />
        </View>
      ) : null}
      {children}
    </>
  );
};
