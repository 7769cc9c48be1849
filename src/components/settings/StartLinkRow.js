import { hasRecordLink } from "../../services/device/recordLink.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { RowCard } from "../InfoRow.js";

export const StartLinkRow = ({ onPress }) => {
  const isOn = usePreferenceStore((preferences) => preferences.isLinkOn);
  const detail = isOn ? "On" : "Off";
  return hasRecordLink ? (
    <RowCard
      icon="car-connected"
      title="Start without taps"
      detail={detail}
      aria-label={`Start without taps: ${detail}`}
      onPress={onPress}
    />
  ) : null;
};
