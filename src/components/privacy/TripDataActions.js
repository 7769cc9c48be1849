import { useRef, useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { storage } from "../../services/runtime/storage.js";
import { shareTripCsv } from "../../services/runtime/transfer.js";
import { announce } from "../../stores/noticeStore.js";
import { explainError } from "../../utils/errors.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { SegmentedControl } from "../SegmentedControl.js";

const POSITION_CHOICES = [
  { value: false, label: "Without positions" },
  { value: true, label: "With positions" },
];

export const TripDataActions = ({ trip, hasRoute }) => {
  const [question, setQuestion] = useState(null);
  const [withPositions, setWithPositions] = useState(false);
  const agreed = useRef(false);
  const share = useAction(() =>
    shareTripCsv(trip, { withPositions }).catch((error) => announce(explainError(error), "danger")),
  );
  const close = () => setQuestion(null);
  const askToExport = () => {
    agreed.current = false;
    setWithPositions(false);
    setQuestion("export");
  };
  const removeRoute = async () => {
    await storage.privacy.removeRoute(trip.id);
    announce("Route removed");
  };
  return (
    <>
      <Button
        title="Export as CSV"
        icon="file-delimited-outline"
        kind="secondary"
        busy={share.busy}
        onPress={askToExport}
      />
      {hasRoute ? (
        <Button
          title="Remove route"
          icon="map-marker-off-outline"
          kind="caution"
          onPress={() => setQuestion("route")}
        />
      ) : null}
      <ConfirmModal
        visible={question === "export"}
        title="Export this trip"
        message="One row a second, with speed, height and any engine readings, for a spreadsheet."
        confirmTitle="Export"
        onConfirm={() => (agreed.current = true)}
        onClose={close}
        onHidden={() => agreed.current && share.run()}
      >
        {hasRoute ? (
          <SegmentedControl
            label="Positions"
            options={POSITION_CHOICES}
            value={withPositions}
            onChange={setWithPositions}
          />
        ) : null}
        <AppText variant="secondary" tone={withPositions ? "warning" : undefined}>
          {withPositions
            ? "The file is not locked. Anyone who gets it can see where you drove, and where you set off and parked."
            : "The file holds no latitude or longitude, and heights count from the start."}
        </AppText>
      </ConfirmModal>
      <ConfirmModal
        visible={question === "route"}
        title="Remove this trip's route?"
        message="Every position of this trip is erased from this phone. Its figures and charts stay. This cannot be undone."
        confirmTitle="Remove"
        destructive
        onConfirm={removeRoute}
        onClose={close}
      />
    </>
  );
};
