import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { FUEL_TYPES, MASS_CLASSES } from "../../constants/vehicles.js";
import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { storage } from "../../services/runtime/storage.js";
import { vehicleFormSchema, vehicleFormValues } from "../../utils/vehicleForm.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { PickerField, TextField } from "../Field.js";
import { RemoveVehicleModal } from "./RemoveVehicleModal.js";

const FUEL_OPTIONS = Object.entries(FUEL_TYPES).map(([value, { label }]) => ({ value, label }));
const MASS_OPTIONS = Object.entries(MASS_CLASSES).map(([value, { label, example }]) => ({
  value,
  label: `${label} (${example})`,
}));

const TypedField = ({ control, name, ...props }) => (
  <Controller
    control={control}
    name={name}
    render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...props}
      />
    )}
  />
);

const ChosenField = ({ control, name, ...props }) => (
  <Controller
    control={control}
    name={name}
    render={({ field }) => <PickerField value={field.value} onChange={field.onChange} {...props} />}
  />
);

/** Adds a vehicle, or edits `vehicle`, and then goes back. */
export const VehicleForm = ({ vehicle: stored }) => {
  // The form outlives the vehicle while its deletion sheet closes.
  const [vehicle] = useState(stored);
  const navigation = useNavigation();
  const format = useFormat();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: vehicleFormValues(vehicle, format),
    resolver: zodResolver(vehicleFormSchema(format)),
  });
  const [question, setQuestion] = useState(null);
  const [settled, setSettled] = useState(false);
  const [leaving, setLeaving] = useState(false);

  usePreventRemove(formState.isDirty && !settled, () => setQuestion("discard"));
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);

  const save = useAction(
    handleSubmit(async (fields) => {
      await (vehicle ? storage.vehicles.update(vehicle.id, fields) : storage.vehicles.add(fields));
      setSettled(true);
      setLeaving(true);
    }),
  );
  // A sheet must be gone before its screen is.
  const sheet = (name) => ({
    visible: question === name,
    onClose: () => setQuestion(null),
    onHidden: () => setLeaving(settled),
  });

  return (
    <>
      <TypedField control={control} name="name" label="Name" placeholder="Blue Golf" autoCapitalize="words" />
      <ChosenField control={control} name="fuelType" label="Fuel type" options={FUEL_OPTIONS} />
      <ChosenField control={control} name="massClass" label="Mass class" options={MASS_OPTIONS} />
      <TypedField
        control={control}
        name="displacementL"
        label="Engine size in litres (optional)"
        hint="Sharpens the estimates. Some cars need it for fuel figures."
        placeholder="1.6"
        inputMode="decimal"
      />
      <TypedField
        control={control}
        name="tankL"
        label={`Tank size in ${format.units === "us" ? "gallons" : "litres"} (optional)`}
        inputMode="decimal"
      />
      <ErrorCallout title="The vehicle was not saved" error={save.error} />
      <Button title="Save" busy={save.busy} disabled={settled} onPress={() => save.run()} />
      {vehicle && !vehicle.archived ? (
        <>
          <Button
            title={vehicle.hasTrips ? "Archive vehicle" : "Delete vehicle"}
            kind="caution"
            onPress={() => setQuestion("remove")}
          />
          <RemoveVehicleModal {...sheet("remove")} vehicle={vehicle} onRemoved={() => setSettled(true)} />
        </>
      ) : null}
      <ConfirmModal
        {...sheet("discard")}
        title="Discard your changes?"
        confirmTitle="Discard"
        cancelTitle="Keep editing"
        destructive
        onConfirm={() => setSettled(true)}
      />
    </>
  );
};
