import { endOfDay } from "date-fns/endOfDay";
import { useState } from "react";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { systemClock } from "../../services/device/clock.js";
import { storage } from "../../services/runtime/storage.js";
import { announce } from "../../stores/noticeStore.js";
import { carChangeFormSchema } from "../../utils/carChangeForm.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { ChosenField, DeleteButton, DiscardModal, TypedField } from "../DraftFields.js";
import { MomentField } from "../fillUps/MomentField.js";
import { NameChips } from "./NameChips.js";

/**
 * Edits `change`, or marks one on the vehicle, and then goes back. A new one is dated `atMs`, else this very moment, so
 * that the morning's trips stay those of the car as it was.
 */
export const CarChangeForm = ({ vehicleId, change, atMs }) => {
  const [openedMs] = useState(() => systemClock.now());
  const draft = useDraft(
    { name: change?.name ?? "", atMs: change?.atMs ?? atMs ?? openedMs },
    carChangeFormSchema(systemClock.now),
  );
  const save = useAction(() =>
    draft.submit(async (fields) => {
      if (change) await storage.carChanges.update(change.id, fields);
      else await storage.carChanges.add({ ...fields, vehicleId });
      announce(atMs ? "Saved under Vehicles" : "Change saved");
      draft.finish();
    }),
  );
  const remove = async () => {
    await storage.carChanges.remove(change.id);
    announce("Change deleted");
    draft.finish();
  };

  return (
    <>
      <TypedField draft={draft} name="name" label="What changed?" returnKeyType="done" />
      {change ? null : <ChosenField draft={draft} as={NameChips} name="name" />}
      <ChosenField
        draft={draft}
        as={MomentField}
        name="atMs"
        label="Date and time"
        latestMs={endOfDay(openedMs).getTime()}
      />
      <AppText variant="secondary">Trips that start from then on count as after the change.</AppText>
      <ErrorCallout title="The change was not saved" error={save.error} />
      <Button title="Save" busy={save.busy} disabled={draft.finished} onPress={save.run} />
      {change ? (
        <DeleteButton
          draft={draft}
          noun="change"
          message="The trips before and after it then count as one car’s. If you have undone the change, mark that as another instead."
          onDelete={remove}
        />
      ) : null}
      <DiscardModal draft={draft} />
    </>
  );
};
