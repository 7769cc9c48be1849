import { Platform } from "react-native";
import { PERMISSION_WORDS } from "../../constants/permissionWords.js";
import { useAction } from "../../hooks/useAction.js";
import { askForLocation } from "../../services/device/locationAccess.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";

/** The way to the system's question after onboarding, with what the stores want said before it. */
export const AskForLocation = ({ onAnswered }) => {
  const { reason, proceed } = PERMISSION_WORDS[Platform.OS];
  const ask = useAction(() => askForLocation().finally(onAnswered));
  return (
    <>
      <AppText variant="secondary">{reason}</AppText>
      <ErrorCallout error={ask.error} />
      <Button title={proceed} busy={ask.busy} onPress={ask.run} />
    </>
  );
};
