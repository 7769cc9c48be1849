import { useCallback, useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { countOf } from "../../utils/format.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { InfoRow } from "../InfoRow.js";

/** The way back from a list that went to the wrong vehicle, or was read by a wrong answer. */
export const LastImportCard = ({ vehicle }) => {
  const format = useFormat();
  const { data: last } = useStored(
    useCallback(({ fillUps }) => fillUps.lastImport(vehicle.id), [vehicle.id]),
  );
  const [asked, setAsked] = useState({ count: 0 });
  const fillUps = countOf(asked.count, "fill-up");
  const undo = async () => {
    await storage.fillUps.removeImport(vehicle.id, asked);
    announce(`Deleted ${fillUps}`);
  };
  return (
    <>
      {last ? (
        <Card>
          <InfoRow
            title="Last list of fill-ups"
            detail={`${countOf(last.count, "fill-up")}, imported on ${format.date(last.atMs)}`}
          />
          <Button
            title="Undo this import"
            kind="caution"
            onPress={() => setAsked({ ...last, visible: true })}
          />
        </Card>
      ) : null}
      <ConfirmModal
        visible={Boolean(asked.visible)}
        onClose={() => setAsked({ ...asked, visible: false })}
        title={`Delete ${fillUps}?`}
        message={`All that this import added to ${vehicle.name} goes, with any edits since. Other fill-ups stay.`}
        confirmTitle="Delete"
        destructive
        onConfirm={undo}
      />
    </>
  );
};
