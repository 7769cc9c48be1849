import { useAction } from "../../hooks/useAction.js";
import { openSystemSettings } from "../../services/device/systemSettings.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";

/** Leads to the system's settings, where there are any to lead to. */
export const SettingsButton = ({ title = "Open settings", page, ...buttonProps }) => {
  const open = useAction(() => openSystemSettings(page));
  return openSystemSettings ? (
    <>
      <Button title={title} icon="open-in-new" onPress={open.run} {...buttonProps} />
      <ErrorCallout title="Settings did not open" error={open.error} />
    </>
  ) : null;
};
