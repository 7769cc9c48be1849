import { endOfDay } from "date-fns/endOfDay";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useFormat } from "../../hooks/useFormat.js";
import { readPrices } from "../../services/car/prices.js";
import { systemClock } from "../../services/device/clock.js";
import { storage } from "../../services/runtime/storage.js";
import { previewFillUp } from "../../services/trips/loadFillUps.js";
import { priceHint, questionsAbout } from "../../services/wording/pump.js";
import { announce } from "../../stores/noticeStore.js";
import {
  fillUpFormSchema,
  fillUpFormValues,
  firstDoubts,
  readingBefore,
  typedPricePerL,
} from "../../utils/fillUpForm.js";
import { believedPrice } from "../../utils/regions.js";
import { UNIT_WORDS } from "../../utils/units.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { ChosenField, DeleteButton, DiscardModal, TypedField } from "../DraftFields.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { FollowsField } from "./FollowsField.js";
import { MomentField } from "./MomentField.js";

const LEVELS = [
  { value: true, label: "Full tank" },
  { value: false, label: "Partial" },
];

/** Adds a fill-up to `vehicle`, or edits the one of its `fillUps` that has `fillUpId`, and then goes back. */
export const FillUpForm = ({ vehicle, fillUps, fillUpId }) => {
  // The form outlives the fill-up while its deletion sheet closes.
  const [{ fillUp, others, openedMs }] = useState(() => ({
    fillUp: fillUps.find(({ id }) => id === fillUpId),
    others: fillUps.filter(({ id }) => id !== fillUpId),
    openedMs: systemClock.now(),
  }));
  const format = useFormat();
  const draft = useDraft(
    fillUpFormValues(fillUp, format, openedMs),
    fillUpFormSchema({ format, vehicle, now: systemClock.now }),
  );
  const [questions, setQuestions] = useState([]);

  const questionsOn = async (entry) =>
    questionsAbout(
      await previewFillUp(storage, { ...entry, confirmed: false }, others),
      { before: readingBefore(others, entry.atMs), doubts: firstDoubts(entry, others, format) },
      format,
    );
  const save = useAction((confirmed) =>
    draft.submit(async (fields, changes) => {
      const entry = fillUp ? { ...fillUp, ...changes } : { ...fields, id: "draft", vehicleId: vehicle.id };
      const toAsk = confirmed ? [] : await questionsOn(entry);
      if (toAsk.length) {
        setQuestions(toAsk);
        return draft.ask("check");
      }
      if (fillUp) await storage.fillUps.update(fillUp.id, { ...changes, confirmed });
      else await storage.fillUps.add({ ...entry, confirmed });
      announce("Fill-up saved");
      draft.finish();
    }),
  );
  const remove = async () => {
    await storage.fillUps.remove(fillUp.id);
    announce("Fill-up deleted");
    draft.finish();
  };
  const typed = useWatch({ control: draft.control });
  const typedPerL = believedPrice(vehicle.pricePerL, format.money.currency.code);
  const lastPerL = readPrices(
    others.filter(({ cost }) => cost),
    typedPerL,
  ).priceAt(typed.atMs);
  const last = readingBefore(others, typed.atMs);

  return (
    <>
      <TypedField
        draft={draft}
        name="litres"
        next="odometerKm"
        label={`Amount in ${UNIT_WORDS[format.fuel.unit].name}`}
        inputMode="decimal"
        autoFocus={!fillUp}
      />
      <TypedField
        draft={draft}
        name="odometerKm"
        next="cost"
        label={`Odometer in ${UNIT_WORDS[format.distance.unit].name} (optional)`}
        hint={last && `Last time: ${format.odometer(last.odometerKm)}`}
        inputMode="decimal"
      />
      <TypedField
        draft={draft}
        name="cost"
        label={`Total paid in ${format.money.currency.code} (optional)`}
        hint={priceHint(typedPricePerL(typed, format), lastPerL, format)}
        inputMode="decimal"
        returnKeyType="done"
      />
      <ChosenField draft={draft} as={SegmentedControl} name="full" label="Filled to" options={LEVELS} />
      <ChosenField
        draft={draft}
        as={MomentField}
        name="atMs"
        label="Date and time"
        latestMs={endOfDay(openedMs).getTime()}
      />
      {others.length ? <ChosenField draft={draft} as={FollowsField} name="follows" /> : null}
      <ErrorCallout title="The fill-up was not saved" error={save.error} />
      <Button
        title="Save"
        busy={save.busy}
        disabled={draft.finished}
        onPress={() => save.run(Boolean(fillUp?.confirmed) && !draft.isDirty)}
      />
      {fillUp ? (
        <DeleteButton
          draft={draft}
          noun="fill-up"
          message="Corrections and costs are worked out again without it."
          onDelete={remove}
        />
      ) : null}
      {/* The large button is the safe answer. */}
      <ConfirmModal
        {...draft.sheet("check")}
        title="Is this right?"
        message={questions.join("\n\n")}
        confirmTitle="Change it"
        cancelTitle="Save as it is"
        onConfirm={() => {}}
        onCancel={() => draft.finished || save.run(true)}
      />
      <DiscardModal draft={draft} />
    </>
  );
};
