import { useState } from "react";
import { useWatch } from "react-hook-form";
import { FUEL_TYPES, MASS_CLASSES } from "../../constants/vehicles.js";
import { useAction } from "../../hooks/useAction.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useFormat } from "../../hooks/useFormat.js";
import { storage } from "../../services/runtime/storage.js";
import { CAR_DETAILS } from "../../services/storage/tripRows.js";
import { UNIT_WORDS } from "../../utils/units.js";
import { displacementField, vehicleFormSchema, vehicleFormValues } from "../../utils/vehicleForm.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { ChosenField, DiscardModal, TypedField } from "../DraftFields.js";
import { PickerField } from "../Field.js";
import { AverageField, questioningAverage } from "./AverageField.js";
import { CorrectTripsField } from "./CorrectTripsField.js";
import { PriceField } from "./PriceField.js";
import { RemoveVehicleModal, canRemove } from "./RemoveVehicleModal.js";

const FUEL_OPTIONS = Object.entries(FUEL_TYPES).map(([value, { label }]) => ({ value, label }));
const MASS_OPTIONS = Object.entries(MASS_CLASSES).map(([value, { label, example }]) => ({
  value,
  label: `${label} (${example})`,
}));

const detailsIn = (values) => ({
  ...values,
  displacementL: displacementField.safeParse(values.displacementL).data,
});

/** Edits `vehicle`, or adds one that starts from `presets`, and then goes back. `others` are the driver's other vehicles. */
export const VehicleForm = ({ vehicle: stored, others, presets }) => {
  // The form outlives the vehicle while its deletion sheet closes.
  const [vehicle] = useState(stored);
  const format = useFormat();
  const draft = useDraft(
    vehicleFormValues(vehicle ?? presets, format),
    questioningAverage(vehicleFormSchema(format, { vehicle, others }), format, detailsIn),
  );
  const details = detailsIn(useWatch({ control: draft.control }));
  const [correctTrips, setCorrectTrips] = useState(true);
  const [edits, setEdits] = useState({});

  const save = useAction(() =>
    draft.submit(async (fields, changes) => {
      if (!vehicle) await storage.vehicles.add(fields);
      else if (draft.isDirty) await storage.vehicles.update(vehicle.id, changes, { correctTrips });
      draft.finish();
    }),
  );
  const archive = () =>
    draft.submit((_fields, changes) => {
      setEdits(changes);
      draft.ask("remove");
    });

  return (
    <>
      <TypedField draft={draft} name="name" label="Name" placeholder="Blue Golf" autoCapitalize="words" />
      <ChosenField draft={draft} as={PickerField} name="fuelType" label="Fuel type" options={FUEL_OPTIONS} />
      <ChosenField
        draft={draft}
        as={PickerField}
        name="massClass"
        label="Mass class"
        options={MASS_OPTIONS}
      />
      <AverageField
        draft={draft}
        vehicle={details}
        label={`What it usually uses, in ${format.consumption.unit} (optional)`}
      />
      <PriceField draft={draft} />
      <TypedField
        draft={draft}
        name="displacementL"
        label="Engine size in litres (optional)"
        hint="Sharpens the estimates. Some cars need it for fuel figures."
        placeholder="1.6"
        inputMode="decimal"
      />
      <TypedField
        draft={draft}
        name="tankL"
        label={`Tank size in ${UNIT_WORDS[format.fuel.unit].name} (optional)`}
        hint="Catches a mistyped fill-up."
        inputMode="decimal"
      />
      {vehicle?.hasTrips && CAR_DETAILS.some(draft.isEdited) ? (
        <CorrectTripsField value={correctTrips} onChange={setCorrectTrips} />
      ) : null}
      <ErrorCallout title="The vehicle was not saved" error={save.error} />
      <Button title="Save" busy={save.busy} disabled={draft.finished} onPress={save.run} />
      {vehicle && canRemove(vehicle) ? (
        <>
          <Button
            title={vehicle.hasTrips ? "Archive vehicle" : "Delete vehicle"}
            kind="caution"
            onPress={vehicle.hasTrips ? archive : () => draft.ask("remove")}
          />
          <RemoveVehicleModal
            {...draft.sheet("remove")}
            vehicle={vehicle}
            edits={edits}
            correctTrips={correctTrips}
            onRemoved={draft.finish}
          />
        </>
      ) : null}
      <DiscardModal draft={draft} />
    </>
  );
};
