import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import { SPACE } from "../../constants/theme.js";
import { useAction } from "../../hooks/useAction.js";
import { useFormat } from "../../hooks/useFormat.js";
import { storage } from "../../services/runtime/storage.js";
import { averageField, averageValues } from "../../utils/averageField.js";
import { priceField } from "../../utils/fillUpForm.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { SheetModal } from "../SheetModal.js";
import { AverageField, questioningAverage } from "./AverageField.js";
import { PriceField } from "./PriceField.js";

const schemaFor = ({ vehicle, lacksAverage }, format) => {
  if (!lacksAverage)
    return z.object({
      pricePerL: priceField(format).refine(Boolean, "Enter the price as the pump shows it."),
    });
  const fields = z.object({
    averageLPer100: averageField(format).refine(Boolean, "Enter a figure. A rough one will do."),
    pricePerL: priceField(format).transform((price) => price ?? undefined),
  });
  return questioningAverage(fields, format, () => vehicle);
};

/** Asks in one step for what the `vehicle` lacks. What was typed stays when the sheet is closed. */
export const AskAverageModal = ({ vehicle, lacksAverage, lacksPrice, visible, onClose }) => {
  const format = useFormat();
  const form = useForm({
    defaultValues: { ...averageValues(null, format), pricePerL: "" },
    resolver: zodResolver(schemaFor({ vehicle, lacksAverage }, format)),
  });
  const save = useAction(
    form.handleSubmit(async (fields) => {
      await storage.vehicles.update(vehicle.id, fields);
      onClose();
    }),
  );
  const last = { returnKeyType: "done", onSubmitEditing: () => save.run() };
  return (
    <SheetModal
      visible={visible}
      title={lacksAverage ? `What does ${vehicle.name} usually use?` : "What does fuel cost?"}
      onClose={onClose}
    >
      {lacksAverage ? (
        <AverageField
          draft={form}
          vehicle={vehicle}
          label={`Average in ${format.consumption.unit}`}
          autoFocus
          {...(lacksPrice ? { next: "pricePerL" } : last)}
        />
      ) : null}
      {lacksPrice ? (
        <PriceField draft={form} isOptional={lacksAverage} autoFocus={!lacksAverage} {...last} />
      ) : null}
      <ErrorCallout title="It was not saved" error={save.error} />
      <View style={{ gap: SPACE.small }}>
        <Button title="Save" busy={save.busy} onPress={() => save.run()} />
        <Button title="Not now" kind="plain" onPress={onClose} />
      </View>
    </SheetModal>
  );
};
