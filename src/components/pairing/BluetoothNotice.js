import { Button } from "../Button.js";
import { SettingsButton } from "../record/SettingsButton.js";
import { EmptyState } from "../StateView.js";

/** `page` is where in the system's settings the cure is. */
const NOTICES = {
  off: { title: "Turn on Bluetooth", page: "bluetooth" },
  denied: { title: "Allow Bluetooth", page: "app" },
  locationOff: { title: "Turn on Location", page: "location" },
  locationDenied: { title: "Allow precise location", page: "app" },
  unsupported: { title: "No Bluetooth here", isFinal: true },
  browser: { title: "No Bluetooth in a browser", isFinal: true },
};

/** Why a search cannot run, and what to do about it. */
export const BluetoothNotice = ({ error, onRetry }) => {
  const { title = "The search failed", page, isFinal } = NOTICES[error.kind] ?? {};
  return (
    <EmptyState
      icon="bluetooth-off"
      tone="warning"
      title={title}
      message={`${error.message} Trips are still recorded without an adapter.`}
    >
      {page ? <SettingsButton page={page} /> : null}
      {isFinal ? null : <Button title="Search again" kind="secondary" onPress={onRetry} />}
    </EmptyState>
  );
};
