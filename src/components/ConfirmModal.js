import { View } from "react-native";
import { SPACE } from "../constants/theme.js";
import { useAction } from "../hooks/useAction.js";
import { AppText } from "./AppText.js";
import { Button } from "./Button.js";
import { ErrorCallout } from "./Callout.js";
import { SheetModal } from "./SheetModal.js";

/**
 * Asks before `onConfirm`. It closes when that succeeds, and stays open to show why when it fails.
 * `onCancel` is told of the cancel button, and not of a tap beside the sheet.
 */
export const ConfirmModal = ({
  message,
  confirmTitle,
  cancelTitle = "Cancel",
  destructive,
  disabled,
  onConfirm,
  onCancel,
  onClose,
  children,
  ...sheet
}) => {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  const dismiss = () => {
    confirm.clearError();
    onClose();
  };
  const cancel = () => {
    onCancel?.();
    dismiss();
  };
  return (
    <SheetModal onClose={confirm.busy ? undefined : dismiss} {...sheet}>
      {message ? <AppText>{message}</AppText> : null}
      {children}
      <ErrorCallout error={confirm.error} />
      <View style={{ gap: SPACE.small }}>
        <Button
          title={confirmTitle}
          kind={destructive ? "destructive" : "primary"}
          busy={confirm.busy}
          disabled={disabled}
          onPress={confirm.run}
        />
        <Button title={cancelTitle} kind="plain" disabled={confirm.busy} onPress={cancel} />
      </View>
    </SheetModal>
  );
};
