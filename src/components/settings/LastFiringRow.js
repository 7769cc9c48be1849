import { useFormat } from "../../hooks/useFormat.js";
import { FIRING_OUTCOMES } from "../../services/wording/recording.js";
import { usePreferenceStore } from "../../stores/preferenceStore.js";
import { RowCard } from "../InfoRow.js";

export const LastFiringRow = () => {
  const firing = usePreferenceStore((preferences) => preferences.lastFiring);
  const format = useFormat();
  return firing ? (
    <RowCard
      icon="history"
      title={`Last fired ${format.day(firing.atMs)}, ${format.time(firing.atMs)}`}
      detail={FIRING_OUTCOMES[firing.outcome]}
    />
  ) : (
    <RowCard icon="history" title="It has not fired yet" />
  );
};
