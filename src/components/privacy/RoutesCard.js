import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useStored } from "../../hooks/useStored.js";
import { removeAllRoutes } from "../../services/runtime/routes.js";
import { storage } from "../../services/runtime/storage.js";
import { listExpiredRoutes } from "../../services/trips/removeRoutes.js";
import { setPreferences, usePreferenceStore } from "../../stores/preferenceStore.js";
import { useRouteStore } from "../../stores/routeStore.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { Card } from "../Card.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { SegmentedControl } from "../SegmentedControl.js";

const CHOICES = [
  { value: "always", label: "Always", meaning: "A route stays until you remove it." },
  {
    value: "month",
    label: "30 days",
    meaning:
      "A route is erased 30 days after its trip. A journey that you have not driven for that long starts afresh.",
  },
  {
    value: "never",
    label: "Not at all",
    meaning:
      "A route is erased once its trip is over. New trips are then compared with trips like them, and not by journey.",
  },
];

const countRoutes = async ({ privacy }) => (await privacy.summary()).routes;

export const RoutesCard = () => {
  const keepRoutes = usePreferenceStore((preferences) => preferences.keepRoutes);
  const { left, error } = useRouteStore();
  const { data: stored } = useStored(countRoutes);
  // The question keeps its words while its sheet sinks.
  const [question, setQuestion] = useState({ isOpen: false, count: 0 });
  const ask = (count, onConfirm) => setQuestion({ isOpen: true, count, onConfirm });

  const choose = useAction(async (choice) => {
    const keep = () => setPreferences({ keepRoutes: choice });
    const { length } = await listExpiredRoutes(storage, choice, Date.now());
    return length ? ask(length, keep) : keep();
  });

  return (
    <Card title="Keep routes">
      <SegmentedControl label="Keep routes" options={CHOICES} value={keepRoutes} onChange={choose.run} />
      <AppText variant="secondary">{CHOICES.find(({ value }) => value === keepRoutes)?.meaning}</AppText>
      <AppText variant="secondary">
        A journey holds no position or address: only its trips, and any name that you give it. The name is
        erased with its last trip.
      </AppText>
      <ErrorCallout title="Routes could not be removed" error={choose.error ?? error} />
      {left > 0 ? <AppText variant="strong">{`Removing routes… ${left} left`}</AppText> : null}
      {left === 0 && stored > 0 ? (
        <Button
          title="Remove all routes"
          icon="map-marker-off-outline"
          kind="caution"
          onPress={() => ask(stored, removeAllRoutes)}
        />
      ) : null}
      <ConfirmModal
        visible={question.isOpen}
        title={`Remove ${countOf(question.count, "route")} now?`}
        message="Their positions are erased from this phone. The trips keep their figures, charts and journeys, but a new trip can only join a journey that still has a route. This cannot be undone."
        confirmTitle="Remove"
        destructive
        onConfirm={question.onConfirm}
        onClose={() => setQuestion({ ...question, isOpen: false })}
      />
    </Card>
  );
};
